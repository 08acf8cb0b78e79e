import { Refusal, type LoginReply, type LoginRequest, type User } from '@field-service/domain';
import { listDevices } from '../devices/devices';
import { storeSighting, type DeviceReport, type Sighting } from '../devices/sightings';
import { instantOf, sha256, type Services } from '../services';
import type { Db } from '../storage/db';
import { Busy } from '../storage/outages';
import { officeIds, selectCompany, selectRecord } from '../storage/records';
import { newSecret } from './callers';
import { endSignInsWhere, findSignIn } from './endings';
import { lendToken } from './lentTokens';
import { knowsMark, lineageOf } from './lineage';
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

/** Notes the phone that has just signed in, and returns the user's others that have work waiting. */
async function admitDevice(services: Services, db: Db, user: User, sighting: Sighting) {
  const id =
    sighting.deviceId && (await storeSighting(db, sighting, { leftAt: null, lostAt: null }));
  const own = await listDevices(services, db, { companyId: user.companyId, userId: user.id });
  return own.filter((device) => device.id !== id && device.waiting);
}

export async function signIn(
  services: Services,
  request: LoginRequest,
  report: DeviceReport,
): Promise<LoginReply> {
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
    const sighting = { ...report, refreshHash, at: instantOf(services) };
    return {
      ...(await issueAccessToken(services, db, refreshHash)),
      refreshToken,
      user,
      company,
      lineage: await lineageOf(db, companyId),
      ...(request.mark && { knowsMark: await knowsMark(db, companyId, request.mark) }),
      waitingElsewhere: await admitDevice(services, db, user, sighting),
    };
  });
  if (!reply)
    throw new Refusal('bad_credentials', 'The company code, username or password is wrong.');
  return reply;
}

type Renewal = { accessToken: string; serverTime: string; lineage: string } | { lost: boolean };

/** A phone whose sign-in has ended is still heard, so the office learns of the work that it holds. */
async function renew(services: Services, db: Db, refreshHash: string, report: DeviceReport) {
  const renewed = await db.query
    .updateTable('signIns')
    .set({ expiresAt: instantOf(services, REFRESH_LIFE_MS) })
    .where('refreshHash', '=', refreshHash)
    .where('expiresAt', '>', instantOf(services))
    .returning('companyId')
    .executeTakeFirst();
  if (report.deviceId) await storeSighting(db, { ...report, refreshHash, at: instantOf(services) });
  if (!renewed) return { lost: (await findSignIn(db, refreshHash))?.lost === 1 };
  const lineage = await lineageOf(db, renewed.companyId);
  return { ...(await issueAccessToken(services, db, refreshHash)), lineage };
}

/** A phone whose token runs out during an import must still be able to download. */
async function renewWithoutWriting(services: Services, db: Db, refreshHash: string) {
  const serverTime = instantOf(services);
  const signIn = await findSignIn(db, refreshHash);
  if (!signIn || signIn.expiresAt <= serverTime) return { lost: signIn?.lost === 1 };
  const accessToken = newSecret(services);
  lendToken(services, sha256(accessToken), refreshHash);
  return { accessToken, serverTime, lineage: await lineageOf(db, signIn.companyId) };
}

/** The refresh token is not rotated, so neither a lost reply nor a restore signs anybody out. */
export function refreshSignIn(
  services: Services,
  refreshToken: string,
  report: DeviceReport,
): Promise<Renewal> {
  const { storage } = services;
  const refreshHash = sha256(refreshToken);
  return storage
    .write((db) => renew(services, db, refreshHash, report), { kind: 'send' })
    .catch((error: unknown) => {
      if (!(error instanceof Busy)) throw error;
      return storage.read((db) => renewWithoutWriting(services, db, refreshHash));
    });
}

export async function endSignIns(db: Db, companyId: string, userId: string): Promise<void> {
  await lockAccount(db, userId);
  await endSignInsWhere(db, { companyId, userId });
}
