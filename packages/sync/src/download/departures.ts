import { JOB_TABLES } from '@field-service/domain';
import { noticeDepartures, type Removals } from '../notices/jobNews';
import { rebase, touchScopes } from '../overlay/overlay';
import { column, LIST, list, type Reader, type Transaction } from '../db/db';

/** Records the jobs that the server says have left this user's list. */
export async function recordDepartures(tx: Transaction, page: Removals): Promise<void> {
  const { removedJobIds, reassignedJobIds } = page;
  if (!removedJobIds?.length) return;
  await noticeDepartures(tx, page);
  await tx.run(
    `INSERT OR REPLACE INTO departures SELECT id, id IN ${LIST} FROM jobs WHERE id IN ${LIST}`,
    [list(reassignedJobIds ?? []), list(removedJobIds)],
  );
  touchScopes(tx, removedJobIds);
}

/** Records the jobs that a fresh pass did not send. */
export async function recordUnsentJobs(tx: Transaction): Promise<void> {
  const removedJobIds = await column(
    tx,
    'SELECT id FROM jobs WHERE generation < ? AND id NOT IN (SELECT jobId FROM departures)',
    [tx.state.generation],
  );
  await recordDepartures(tx, { removedJobIds });
  tx.touch('jobs');
  tx.touchJobs('all');
}

/** The departed jobs that hold no unsent change, file or draft, and that are not on screen. */
export function freeToLeave(db: Reader, openJobIds: Iterable<string>): Promise<string[]> {
  return column(
    db,
    `SELECT jobId FROM departures AS gone WHERE jobId NOT IN ${LIST}
       AND NOT EXISTS (SELECT 1 FROM changes WHERE scope = gone.jobId AND confirmed = 0)
       AND NOT EXISTS (SELECT 1 FROM uploads WHERE jobId = gone.jobId AND state <> 'done')
       AND NOT EXISTS (SELECT 1 FROM drafts WHERE jobId = gone.jobId)`,
    [list(openJobIds)],
  );
}

/** Only for the end of a pass: in the middle of one, a customer may be ahead of their job. */
export async function removeDeparted(tx: Transaction, openJobIds: Iterable<string>): Promise<void> {
  const jobIds = await freeToLeave(tx, openJobIds);
  if (jobIds.length > 0) {
    const ids = [list(jobIds)];
    await rebase(tx, new Set(jobIds), async () => {
      for (const table of [...JOB_TABLES, 'earlierVisits', 'departures']) {
        await tx.run(`DELETE FROM ${table} WHERE jobId IN ${LIST}`, ids);
      }
      await tx.run(`DELETE FROM jobs WHERE id IN ${LIST}`, ids);
    });
  } else if (!tx.state.mayHoldOrphans) {
    return;
  }
  await tx.run('DELETE FROM customers WHERE id NOT IN (SELECT customerId FROM jobs)');
  await tx.run(
    `DELETE FROM orders WHERE customerId NOT IN (SELECT id FROM customers)
       AND NOT EXISTS (SELECT 1 FROM jobs WHERE jobs.id = orders.jobId)`,
  );
  tx.setState({ mayHoldOrphans: false });
}
