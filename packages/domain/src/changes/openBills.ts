import type { ChargeLine, Company, TableName } from '../records/tables';
import { totalsOf } from './balances';
import type { CheckedChange } from './change';
import { loadRows, tablesRead, type RowSource } from './loadRows';
import type { RowSet } from './rowSet';
import { rules } from './rules';

/*
 * The commonest charge goes on a job that is unfinished, unsigned and without discounts. No rule
 * acts on such an open bill, so all that the server needs of its earlier lines is their sum, which
 * the job's balance holds already.
 */

export interface ServerRows extends RowSource {
  /** Those of these jobs' lines that are discounts, or that the office booked. */
  oddLines(jobIds: string[]): Promise<ChargeLine[]>;
}

const LINE_TABLES = ['chargeLines', 'orderLines'] as const;
const holdsLines = (table: TableName) => LINE_TABLES.some((each) => each === table);
const rulesAfterALine = rules.filter(({ watches }) => watches.includes('chargeLines'));

/** The jobs whose lines these changes need for nothing but adding to them. */
function onlyAddedTo(changes: readonly CheckedChange[]): Set<string> {
  const [added, read] = [new Set<string>(), new Set<string>()];
  for (const change of changes) {
    if (change.jobId === null) continue;
    if (change.kind.onlyAddsLine?.(change.payload)) added.add(change.jobId);
    else if (tablesRead(change).some(holdsLines)) read.add(change.jobId);
  }
  for (const jobId of read) added.delete(jobId);
  return added;
}

function withoutLinesOf(jobIds: ReadonlySet<string>, source: RowSource): RowSource {
  return {
    byIds: (table, ids) => source.byIds(table, ids),
    byJobs: (table, ids) =>
      source.byJobs(table, holdsLines(table) ? ids.filter((id) => !jobIds.has(id)) : ids),
  };
}

async function holdLines(rows: RowSet, source: RowSource, jobIds: string[]): Promise<void> {
  const [chargeLines, orderLines] = await Promise.all([
    source.byJobs('chargeLines', jobIds),
    source.byJobs('orderLines', jobIds),
  ]);
  rows.holdAfresh('chargeLines', chargeLines);
  rows.holdAfresh('orderLines', orderLines);
}

/** As `loadRows`, but the lines of an open bill are carried as one sum. */
export async function loadServerRows(
  source: ServerRows,
  company: Company,
  changes: readonly CheckedChange[],
): Promise<RowSet> {
  const jobIds = onlyAddedTo(changes);
  const [rows, oddLines] = await Promise.all([
    loadRows(withoutLinesOf(jobIds, source), company, changes, 'server'),
    source.oddLines([...jobIds]),
  ]);
  for (const line of oddLines) rows.hold('chargeLines', line);

  const watchedJobIds: string[] = [];
  for (const jobId of jobIds) {
    const job = rows.get('jobs', jobId);
    if (!job) continue;
    const isOpen = rulesAfterALine.every((rule) => rule.concerns?.(job, rows) === false);
    if (isOpen) rows.carried.set(jobId, job.outstandingBalance - totalsOf(rows, jobId).balance);
    else watchedJobIds.push(jobId);
  }
  await holdLines(rows, source, watchedJobIds);
  return rows;
}
