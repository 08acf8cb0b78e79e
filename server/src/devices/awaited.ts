import { instantOf, type Services } from '../services';
import type { Commit } from '../storage/commit';
import type { Db } from '../storage/db';
import { selectDevices } from './devices';
import { UNFINISHED } from './silence';

/** No phone keeps sent work for longer, so after this there is nothing left to wait for. */
const AWAITED_MS = 30 * 24 * 3_600_000;

/** After a restore any phone may hold work that the server has lost, until it has synced again. */
export async function awaitDevices({ db, company, now }: Commit): Promise<void> {
  await db.query
    .updateTable('devices')
    .set({ awaitedSince: now })
    .where('companyId', '=', company.id)
    .execute();
}

/** Those with jobs to do who have no phone on record. They may have signed in after the backup. */
async function usersWithUnknownPhones({ query }: Db, companyId: string, restoredAt: string) {
  const withJobs = query
    .selectFrom('jobs')
    .select('assigneeId')
    .where('companyId', '=', companyId)
    .where('status', 'in', UNFINISHED);
  const withPhones = query
    .selectFrom('devices')
    .select('userId')
    .where('companyId', '=', companyId)
    .where((row) =>
      row('lastHeardAt', '>=', restoredAt).or(row.and({ leftAt: null, lostAt: null })),
    );
  const users = await query
    .selectFrom('users')
    .select('displayName')
    .where('companyId', '=', companyId)
    .where('id', 'in', withJobs)
    .where('id', 'not in', withPhones)
    .orderBy('displayName')
    .execute();
  return users.map(({ displayName }) => displayName);
}

/** Null when there has been no restore lately, or everyone is back. */
export async function awaitedSinceRestore(services: Services, db: Db, companyId: string) {
  const { restoredAt } = await db.query
    .selectFrom('counters')
    .select('restoredAt')
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  if (!restoredAt || restoredAt < instantOf(services, -AWAITED_MS)) return null;
  const devices = await selectDevices(services, db, companyId)
    .select('displayName')
    .where('awaitedSince', 'is not', null)
    .where('lostAt', 'is', null)
    .execute();
  const unknownUsers = await usersWithUnknownPhones(db, companyId, restoredAt);
  return devices.length + unknownUsers.length > 0 ? { restoredAt, devices, unknownUsers } : null;
}
