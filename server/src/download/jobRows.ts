import { JOB_TABLES } from '@field-service/domain';
import { columnNames, selectValues, type RowFilter } from '../storage/records';
import type { RecordTable } from '../storage/schema';
import type { TableRow } from './page';
import type { JobToSend, Move } from './scope';

type Source = readonly [table: RecordTable, by: RowFilter['by'], jobKey: 'jobId' | 'customerId'];

/** All that travels with a job. */
const SOURCES: readonly Source[] = [
  ['jobs', 'id', 'jobId'],
  ...JOB_TABLES.map((table): Source => [table, 'jobId', 'jobId']),
  ['orders', 'jobId', 'jobId'],
  ['customers', 'id', 'customerId'],
  ['orders', 'customerId', 'customerId'],
];

/** For each job, all of its rows, or only the newer ones where the phone holds it already. */
export async function rowsOfJobs(
  move: Move,
  jobs: readonly JobToSend[],
): Promise<(job: JobToSend) => TableRow[]> {
  const found = new Map<string, TableRow[]>();
  for (const held of [0, 1]) {
    const group = jobs.filter((job) => job.held === held);
    const after = held ? (move.since?.version ?? 0) : 0;
    for (const [table, by, jobKey] of SOURCES) {
      const values = new Set(group.map((job) => job[jobKey]));
      const names = columnNames(table);
      const filter = { by, values, after };
      const place = names.indexOf(by);
      for (const row of await selectValues(move.db, move.companyId, table, filter, names)) {
        const key = `${held}${row[place]}`;
        const rows = found.get(key);
        if (rows) rows.push([table, row]);
        else found.set(key, [[table, row]]);
      }
    }
  }
  return ({ held, jobId, customerId }) => [
    ...(found.get(`${held}${jobId}`) ?? []),
    ...(found.get(`${held}${customerId}`) ?? []),
  ];
}
