import { seriesOf } from '@field-service/domain';
import type { Db } from '../storage/db';
import type { Author } from './arrival';

/**
 * A series of ids belongs to whoever first sends one of them, which is before any colleague can
 * have seen it. Returns a test for the ids, among these, that are somebody else's to use.
 */
export async function claimSeries(
  db: Db,
  { companyId, userId }: Author,
  ids: readonly string[],
): Promise<(id: string) => boolean> {
  const named = new Set(ids.flatMap((id) => seriesOf(id) ?? []));
  if (named.size === 0) return () => false;
  const known = await db.query
    .selectFrom('idSeries')
    .select(['series', 'userId'])
    .where('companyId', '=', companyId)
    .where(db.isIn('series', named))
    .execute();
  const owners = new Map(known.map((each) => [each.series, each.userId]));
  const fresh = [...named].filter((series) => !owners.has(series));
  await db.upsert(
    'idSeries',
    fresh.map((series) => ({ companyId, series, userId })),
    { key: ['companyId', 'series'], update: () => false },
  );
  return (id) => (owners.get(seriesOf(id) ?? '') ?? userId) !== userId;
}
