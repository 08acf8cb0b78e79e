import { Refusal, type Role } from '@field-service/domain';
import { sql, type Nullable } from 'kysely';
import { instantOf, sha256, type Services } from '../services';
import { compiledOnce, type Slots } from '../storage/compiledOnce';
import type { Schema } from '../storage/schema';
import { borrowerOf } from './lentTokens';

const KEY_PREFIX = 'fsk_';
const SECRET_BYTES = 32;
const DEVICE_FACTS = [
  'model',
  'appVersion',
  'lastHeardAt',
  'waiting',
  'oldestWaitingAt',
  'awaitedSince',
] as const;

export interface UserCaller {
  kind: 'user';
  companyId: string;
  userId: string;
  username: string;
  role: Role;
  /** Names the sign-in that the token belongs to. */
  refreshHash: string;
  /** What is on record about the phone of that sign-in. */
  device?: Nullable<Pick<Schema['devices'], (typeof DEVICE_FACTS)[number]>>;
}

export type Caller = UserCaller | { kind: 'key'; companyId: string };

/** Hex, so that no secret starts with a dash, which a command would take for an option. */
export const newSecret = (services: Services): string =>
  services.randomBytes(SECRET_BYTES).toString('hex');

export const unauthenticated = () => new Refusal('unauthenticated', 'Sign in to continue.');

export const seesAllJobs = (caller: Caller): boolean =>
  caller.kind === 'key' || caller.role === 'dispatcher';

const userWithToken = compiledOnce((query, slot: Slots<'hash' | 'borrower' | 'now'>) => {
  const storedOwner = query
    .selectFrom('accessTokens')
    .select('refreshHash')
    .where('hash', '=', slot('hash'))
    .where('expiresAt', '>', slot('now'));
  return query
    .selectFrom('signIns')
    .innerJoin('users', (join) =>
      join
        .onRef('users.companyId', '=', 'signIns.companyId')
        .onRef('users.id', '=', 'signIns.userId'),
    )
    .leftJoin('devices', (join) =>
      join
        .onRef('devices.companyId', '=', 'signIns.companyId')
        .onRef('devices.id', '=', 'signIns.deviceId'),
    )
    .select(['signIns.companyId', 'signIns.userId', 'username', 'role', 'signIns.refreshHash'])
    .select(DEVICE_FACTS)
    .where('signIns.refreshHash', '=', sql<string>`coalesce(${slot('borrower')}, ${storedOwner})`)
    .where('signIns.expiresAt', '>', slot('now'))
    .where('active', '=', 1)
    .compile();
});

/** Only reads, so that a download never waits for a writer. */
export async function identify(services: Services, token: string): Promise<Caller> {
  const hash = sha256(token);
  const caller = await services.storage.glance(async (db): Promise<Caller | undefined> => {
    if (token.startsWith(KEY_PREFIX)) {
      const key = await db.query
        .selectFrom('apiKeys')
        .select('companyId')
        .where('hash', '=', hash)
        .executeTakeFirst();
      return key && { kind: 'key', ...key };
    }
    const borrower = borrowerOf(services, hash);
    const user = await userWithToken(db, { hash, borrower, now: instantOf(services) });
    if (!user) return undefined;
    const { companyId, userId, username, role, refreshHash, ...device } = user;
    return { kind: 'user', companyId, userId, username, role, refreshHash, device };
  });
  if (!caller) throw unauthenticated();
  return caller;
}

/** The key is shown this once: only its hash is stored. */
export async function createApiKey(services: Services, companyId: string): Promise<string> {
  const key = KEY_PREFIX + newSecret(services);
  const row = { hash: sha256(key), companyId, createdAt: instantOf(services) };
  await services.storage.write(({ query }) => query.insertInto('apiKeys').values(row).execute());
  return key;
}

/** Revokes one key, or all of the company's. Returns how many. */
export function revokeApiKeys(
  services: Services,
  companyId: string,
  key?: string,
): Promise<number> {
  return services.storage.write(async ({ query }) => {
    const keys = query.deleteFrom('apiKeys').where('companyId', '=', companyId);
    const named = key === undefined ? keys : keys.where('hash', '=', sha256(key));
    return Number((await named.executeTakeFirst()).numDeletedRows);
  });
}
