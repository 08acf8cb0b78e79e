import { Refusal, type LoginReply, type LoginRequest } from '@field-service/domain';
import { instantOf, sha256, type Services } from '../services';
import type { Db } from '../storage/db';
import { officeIds, selectCompany, selectRecord } from '../storage/records';
import { newSecret, unauthenticated, type UserCaller } from './callers';
import { lockAccount, recordFailure, requireAttemptsLeft } from './throttle';

const ACCESS_LIFE_MS = 3_600_000;
const REFRESH_LIFE_MS = 90 * 24 * 3_600_000;

export async function passwordHashOf(
  db: Db,
  companyId: string,
  userId: string,
): Promise<string | null> {
  const stored = await db.query
    .selectFrom('passwords')
    .select('hash')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return stored?.hash ?? null;
}

async function issueAccessToken(services: Services, { query }: Db, refreshHash: string) {
  const accessToken = newSecret(services);
  const serverTime = instantOf(services);
  const expiresAt = instantOf(services, ACCESS_LIFE_MS);
  await query.deleteFrom('accessTokens').where('expiresAt', '<=', serverTime).execute();
  await query
    .insertInto('accessTokens')
    .values({ hash: sha256(accessToken), refreshHash, expiresAt })
    .execute();
  return { accessToken, serverTime };
}

export async function signIn(services: Services, request: LoginRequest): Promise<LoginReply> {
  const { storage, passwords } = services;
  const companyId = officeIds.company(request.companyCode);
  const userId = officeIds.user({ code: request.companyCode }, request.username);
  const hash = await storage.read(async (db) => {
    await requireAttemptsLeft(services, db, userId);
    return passwordHashOf(db, companyId, userId);
  });
  // An unknown account costs one hash too, so that the time taken does not give it away.
  const matches = hash
    ? await passwords.verify(hash, request.password)
    : await passwords.hash(request.password).then(() => false);

  const reply = await storage.write(async (db) => {
    await lockAccount(db, userId);
    await requireAttemptsLeft(services, db, userId);
    const [company, user] = [
      await selectCompany(db, companyId),
      await selectRecord(db, companyId, 'users', userId),
    ];
    const isCurrent = hash === (await passwordHashOf(db, companyId, userId));
    if (!matches || !isCurrent || !company || !user?.active) {
      await recordFailure(services, db, userId);
      return null;
    }
    const refreshToken = newSecret(services);
    const refreshHash = sha256(refreshToken);
    const expiresAt = instantOf(services, REFRESH_LIFE_MS);
    await db.query
      .insertInto('signIns')
      .values({ refreshHash, companyId, userId, expiresAt })
      .execute();
    return { ...(await issueAccessToken(services, db, refreshHash)), refreshToken, user, company };
  });
  if (!reply)
    throw new Refusal('bad_credentials', 'The company code, username or password is wrong.');
  return reply;
}

/** The refresh token is not rotated, so neither a lost reply nor a restore signs anybody out. */
export function refreshSignIn(services: Services, refreshToken: string) {
  const refreshHash = sha256(refreshToken);
  return services.storage.write(async (db) => {
    const { numUpdatedRows } = await db.query
      .updateTable('signIns')
      .set({ expiresAt: instantOf(services, REFRESH_LIFE_MS) })
      .where('refreshHash', '=', refreshHash)
      .where('expiresAt', '>', instantOf(services))
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw unauthenticated();
    return issueAccessToken(services, db, refreshHash);
  });
}

export async function signOut({ storage }: Services, { refreshHash }: UserCaller): Promise<void> {
  await storage.write(({ query }) =>
    query.deleteFrom('signIns').where('refreshHash', '=', refreshHash).execute(),
  );
}

export async function endSignIns(db: Db, companyId: string, userId: string): Promise<void> {
  await lockAccount(db, userId);
  await db.query
    .deleteFrom('signIns')
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .execute();
}
