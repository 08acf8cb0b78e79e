import type { Backlog } from '@field-service/domain';
import { instantOf, type Services } from '../services';
import type { Db } from '../storage/db';
import type { Schema } from '../storage/schema';

type SignIn = Schema['signIns'];

/** So far back that no wrong clock brings a sign-in to life again. */
const ENDED = new Date(0).toISOString();

/** The rows stay: they verify rescue files, and tell a lost phone that it was signed out. */
export function endSignInsWhere({ query }: Db, which: Partial<SignIn>, more: Partial<SignIn> = {}) {
  return query
    .updateTable('signIns')
    .set({ expiresAt: ENDED, ...more })
    .where(({ and }) => and(which))
    .execute();
}

export const findSignIn = ({ query }: Db, refreshHash: string) =>
  query.selectFrom('signIns').selectAll().where('refreshHash', '=', refreshHash).executeTakeFirst();

/**
 * The user's own sign-out. Their phone leaves the office's list, unless it has work waiting. A live
 * sign-in is removed outright, so that nothing left on a shared device can sign a file as them.
 */
export function signOut(
  services: Services,
  refreshHash: string,
  backlog: Backlog | null,
): Promise<void> {
  return services.storage.write(async (db) => {
    const now = instantOf(services);
    const signIn = await findSignIn(db, refreshHash);
    await db.query
      .deleteFrom('signIns')
      .where('refreshHash', '=', refreshHash)
      .where('expiresAt', '>', now)
      .execute();
    if (!signIn?.deviceId) return;
    const { companyId, userId, deviceId } = signIn;
    const later = db.query
      .selectFrom('signIns')
      .select('refreshHash')
      .where(({ and }) => and({ companyId, userId, deviceId }))
      .where('expiresAt', '>', now);
    await db.query
      .updateTable('devices')
      .set({ leftAt: now, ...backlog })
      .where('companyId', '=', companyId)
      .where('id', '=', deviceId)
      .where('lostAt', 'is', null)
      .where(({ not, exists }) => not(exists(later)))
      .execute();
  });
}
