import { JOB_TABLES } from '@field-service/domain';
import { columnNames, selectValues, type RowFilter } from '../storage/records';
import type { RecordTable } from '../storage/schema';
import { earlierVisitsOf } from './earlierVisits';
import type { JobParcel, TableRow } from './page';
import type { JobToSend, Move } from './placements';

type Source = readonly [table: RecordTable, by: RowFilter['by'], jobKey: 'jobId' | 'customerId'];

/** All the rows that travel with a job. */
const SOURCES: readonly Source[] = [
  ['jobs', 'id', 'jobId'],
  ...JOB_TABLES.map((table): Source => [table, 'jobId', 'jobId']),
  ['orders', 'jobId', 'jobId'],
  ['customers', 'id', 'customerId'],
  ['orders', 'customerId', 'customerId'],
];

/** The rows written after a version, by the id of their job or customer. */
async function rowsAfter(move: Move, jobs: readonly JobToSend[], after: number) {
  const found = new Map<unknown, TableRow[]>();
  if (jobs.length === 0) return found;
  const read = SOURCES.map(([table, by, jobKey]) => {
    const filter = { by, values: new Set(jobs.map((job) => job[jobKey])), after };
    return selectValues(move.db, move.companyId, table, filter, columnNames(table));
  });
  const bySource = await Promise.all(read);
  SOURCES.forEach(([table, by], index) => {
    const place = columnNames(table).indexOf(by);
    for (const row of bySource[index] ?? []) {
      const rows = found.get(row[place]);
      if (rows) rows.push([table, row]);
      else found.set(row[place], [[table, row]]);
    }
  });
  return found;
}

/** For each job, all of its rows, or only the newer ones where the phone holds it already. */
export async function parcelsOf(
  move: Move,
  jobs: readonly JobToSend[],
): Promise<(job: JobToSend) => JobParcel> {
  const [whole, newer, visits] = await Promise.all([
    rowsAfter(
      move,
      jobs.filter(({ held }) => !held),
      0,
    ),
    rowsAfter(
      move,
      jobs.filter(({ held }) => held),
      move.since?.version ?? 0,
    ),
    earlierVisitsOf(
      move.db,
      move.companyId,
      jobs.map(({ jobId }) => jobId),
    ),
  ]);
  return ({ held, jobId, customerId }) => {
    const found = held ? newer : whole;
    const rows = [...(found.get(jobId) ?? []), ...(found.get(customerId) ?? [])];
    // An empty list is worth sending only to replace one that the phone may hold.
    const isNews = held || visits.get(jobId)?.length;
    return { jobId, rows, earlierVisits: isNews ? visits.get(jobId) : undefined };
  };
}
