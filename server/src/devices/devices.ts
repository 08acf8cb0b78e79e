import { Refusal, type ListedDevice } from '@field-service/domain';
import { endSignInsWhere } from '../accounts/endings';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';

/** As long as a sign-in lasts unused. */
const LISTED_MS = 90 * 24 * 3_600_000;

/** The phones that are in use, and any other that last said it had work waiting. */
export function selectDevices(services: Services, { query }: Db, companyId: string) {
  return query
    .selectFrom('devices')
    .innerJoin('users', (join) =>
      join.onRef('users.companyId', '=', 'devices.companyId').onRef('users.id', '=', 'userId'),
    )
    .select(['devices.id', 'username', 'model', 'appVersion', 'lastHeardAt'])
    .select(['waiting', 'oldestWaitingAt', 'lostAt'])
    .where('devices.companyId', '=', companyId)
    .where((row) =>
      row('waiting', '>', 0).or(
        row('leftAt', 'is', null).and('lastHeardAt', '>', instantOf(services, -LISTED_MS)),
      ),
    )
    .orderBy('lastHeardAt')
    .orderBy('devices.id');
}

/** The longest silent come first. */
export async function listDevices(
  services: Services,
  db: Db,
  { companyId, userId }: { companyId: string; userId?: string },
): Promise<ListedDevice[]> {
  const all = selectDevices(services, db, companyId).select(({ exists, selectFrom }) =>
    exists(
      selectFrom('signIns')
        .select('refreshHash')
        .whereRef('signIns.companyId', '=', 'devices.companyId')
        .whereRef('signIns.userId', '=', 'devices.userId')
        .whereRef('deviceId', '=', 'devices.id')
        .where('expiresAt', '>', instantOf(services)),
    ).as('signedIn'),
  );
  const devices = await (userId ? all.where('userId', '=', userId) : all).execute();
  return devices.map((device) => ({ ...device, signedIn: Boolean(device.signedIn) }));
}

/** Ends this phone's sign-ins alone, and with them the trust in its rescue files. */
export function signOutDevice(services: Services, companyId: string, id: string): Promise<void> {
  return services.storage.write(async (db) => {
    await endSignInsWhere(db, { companyId, deviceId: id }, { lost: 1 });
    const { numUpdatedRows } = await db.query
      .updateTable('devices')
      .set({ lostAt: instantOf(services) })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new Refusal('not_found', 'There is no such phone.');
  });
}
