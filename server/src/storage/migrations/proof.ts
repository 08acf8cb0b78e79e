import type { Db } from '../db';
import { addColumns, type Migration } from './shapes';

/** A serial that was refused before the upgrade may be retried after it, and must lose to these. */
async function stampSerials({ query }: Db): Promise<void> {
  const entries = await query
    .selectFrom('history')
    .select(['companyId', 'subjectId', 'authorId', 'createdAt', 'detail'])
    .where('kind', '=', 'serial')
    .whereRef('subjectId', '<>', 'jobId')
    .orderBy('arrival')
    .execute();
  const lines = new Map<string, { companyId: string; id: string | null; stamps: object[] }>();
  for (const { companyId, subjectId: id, authorId: by, createdAt: at, detail } of entries) {
    const line = lines.get(`${companyId} ${id}`) ?? { companyId, id, stamps: [] };
    lines.set(`${companyId} ${id}`, line);
    const { serials } = JSON.parse(detail as string) as { serials: { unit: number }[] };
    for (const { unit } of serials) line.stamps[unit] = { at, by };
  }
  for (const { companyId, id, stamps } of lines.values()) {
    await query
      .updateTable('orderLines')
      .set({ serialStamps: JSON.stringify(stamps) })
      .where('companyId', '=', companyId)
      .where('id', '=', id)
      .execute();
  }
}

/** What a signature was given for, and when each serial was set. */
export const proof: Migration = async (db) => {
  await addColumns(db, 'company', { terms: 'text' });
  await addColumns(db, 'jobs', { rebookedAt: 'text', reopenedAt: 'text' });
  await addColumns(db, 'orderLines', { serialStamps: 'text' });
  await addColumns(db, 'signatures', { statement: 'text' });
  await stampSerials(db);
};
