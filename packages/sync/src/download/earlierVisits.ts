import type { EarlierVisit } from '@field-service/domain';
import { LIST, list, type Query, type Transaction } from '../db/db';
import { packed } from '../db/packed';
import { insertMany } from '../db/rows';
import type { Page } from './page';

export async function storeEarlierVisits(tx: Transaction, page: Page): Promise<void> {
  const sent = Object.entries(page.earlierVisits ?? {});
  const jobIds = [...(page.records.jobs ?? []).map(({ id }) => id), ...sent.map(([id]) => id)];
  if (jobIds.length === 0) return;
  await tx.run(`DELETE FROM earlierVisits WHERE jobId IN ${LIST}`, [list(jobIds)]);
  await insertMany(
    tx,
    (values) => `INSERT INTO earlierVisits (jobId, visits) VALUES ${values}`,
    sent.filter(([, visits]) => visits.length > 0),
    ([jobId, visits]) => [jobId, JSON.stringify(visits)],
  );
  tx.touchJobs(jobIds);
}

/** The last jobs on the same item, whoever did them, latest first. Watch the job. */
export const earlierVisits =
  (jobId: string): Query<EarlierVisit[]> =>
  async (db) => {
    const [visits] = await packed<EarlierVisit[]>(
      db,
      'json(visits)',
      'SELECT visits FROM earlierVisits WHERE jobId = ?',
      [jobId],
    );
    return visits ?? [];
  };
