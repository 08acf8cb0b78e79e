import { MONEY_TABLES, totalsOf, type CheckedChange, type RowSet } from '@field-service/domain';
import { column, LIST, list, type Reader } from '../db/db';

/*
 * A later server may add a job up by a rule that this app lacks. Whatever its balance holds beyond
 * this app's own sum is carried, so unsent work moves the server's figure and never replaces it.
 */

const HOLDS_LOST_ROW = MONEY_TABLES.map(
  (table) =>
    `EXISTS (SELECT 1 FROM ${table} WHERE jobId = jobs.id AND generation < jobs.generation)`,
).join(' OR ');

/** Call it before the changes are applied. Only kinds that load a job's money use the result. */
export function noteCarried(rows: RowSet, changes: readonly CheckedChange[]): void {
  for (const { jobId } of changes) {
    const job = jobId === null || rows.carried.has(jobId) ? undefined : rows.get('jobs', jobId);
    if (job) rows.carried.set(job.id, job.outstandingBalance - totalsOf(rows, job.id).balance);
  }
}

/** After a restore a job may keep a row that the server has lost. That difference is no new rule. */
export async function dropCarriedOfLostRows(db: Reader, { carried }: RowSet): Promise<void> {
  if (db.state.generation === 0) return;
  const sql = `SELECT id FROM jobs WHERE id IN ${LIST} AND (${HOLDS_LOST_ROW})`;
  for (const jobId of await column(db, sql, [list(carried.keys())])) carried.delete(jobId);
}
