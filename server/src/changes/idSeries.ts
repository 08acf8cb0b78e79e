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
  const named = new Set(ids.map(seriesOf).filter((series) => series !== null));
  if (named.size === 0) return () => false;
  const known = await db.values(
    ['series', 'userId'],
    db.rowsWith('idSeries', companyId, 'series', named),
  );
  const owners = new Map(known.map(([series, owner]) => [series, owner]));
  const fresh = [...named].filter((series) => !owners.has(series));
  await db.upsert(
    'idSeries',
    fresh.map((series) => ({ companyId, series, userId })),
    { key: ['companyId', 'series'], update: () => false },
  );
  if (known.every(([, owner]) => owner === userId)) return () => false;
  return (id) => (owners.get(seriesOf(id)) ?? userId) !== userId;
}
