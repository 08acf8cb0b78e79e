import type { TableName } from '@field-service/domain';
import { rebase, scopeOf } from '../overlay/overlay';
import { dropStaleJobRows } from '../overlay/staleRows';
import { LIST, list, type Topic, type Transaction } from '../db/db';
import { putRows, type Records } from '../db/rows';
import { entriesOf } from './page';

const TOPICS: Partial<Record<TableName, Topic>> = {
  customers: 'jobs',
  orders: 'jobs',
  products: 'catalogue',
  spareParts: 'catalogue',
  priceList: 'catalogue',
};
/** Rows that show on jobs without belonging to one. */
const SHOWN_ON_JOBS: readonly TableName[] = ['customers', 'orders', 'products'];

function scopesOf(records: Records): Set<string> {
  const scopes = new Set<string>();
  for (const [table, rows] of entriesOf(records)) {
    for (const row of rows) {
      const scope = scopeOf(table, row);
      if (scope !== null) scopes.add(scope);
    }
  }
  return scopes;
}

async function admitJobs(tx: Transaction, { jobs = [] }: Records): Promise<void> {
  if (jobs.length === 0) return;
  const jobIds = jobs.map(({ id }) => id);
  await tx.run(`DELETE FROM departures WHERE jobId IN ${LIST}`, [list(jobIds)]);
  await dropStaleJobRows(tx, jobIds);
  const longestJobMs = jobs.reduce(
    (longest, job) =>
      Math.max(longest, Date.parse(job.scheduledEnd) - Date.parse(job.scheduledStart)),
    tx.state.longestJobMs,
  );
  tx.setState({ longestJobMs });
}

/**
 * Stores the server's rows beneath this phone's unconfirmed changes. `alongside` is more work on
 * the server's rows of the given scopes, so that nothing is replayed twice.
 */
export function storeRecords(
  tx: Transaction,
  records: Records,
  alongside?: { scopes: Iterable<string>; run(): Promise<void> },
): Promise<void> {
  return rebase(tx, new Set([...scopesOf(records), ...(alongside?.scopes ?? [])]), async () => {
    for (const [table, rows] of entriesOf(records)) {
      await putRows(tx, table, rows, 'server');
      const topic = TOPICS[table];
      if (topic) tx.touch(topic);
      if (SHOWN_ON_JOBS.includes(table)) tx.touchJobs('all');
    }
    await admitJobs(tx, records);
    await alongside?.run();
  });
}
