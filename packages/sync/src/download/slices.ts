import { CATALOGUE_TABLES, columnsOf, JOB_TABLES, TABLE_NAMES } from '@field-service/domain';
import type { Row, TableName } from '@field-service/domain';
import type { Records } from '../db/rows';
import type { Fetched } from './page';

/** A save or a screen waits for at most one slice, so this bounds how long a download blocks it. */
const SLICE_VALUES = 7000;
const WITH_JOBS: readonly TableName[] = ['jobs', ...JOB_TABLES];
const BEFORE_JOBS = TABLE_NAMES.filter(
  (table) => ![...WITH_JOBS, ...CATALOGUE_TABLES].includes(table),
);

type Slice = Partial<Record<TableName, Row[]>>;

function rowsByJob(records: Records): Iterable<[TableName, Row][]> {
  const byJob = new Map<string, [TableName, Row][]>();
  for (const table of WITH_JOBS) {
    for (const row of records[table] ?? []) {
      const jobId = ('jobId' in row && row.jobId) || row.id;
      const rows = byJob.get(jobId);
      if (rows) rows.push([table, row]);
      else byJob.set(jobId, [[table, row]]);
    }
  }
  return byJob.values();
}

/**
 * Cuts a page into parts that can commit apart; the cursor commits with the `last`. A job's rows
 * are never parted. Nor are the jobs that open a pass: asked for again they might be other jobs,
 * and the server would never name the ones that were stored already.
 */
export function slicesOf({ reply: { records }, pass, opensPass }: Fetched) {
  // The page that opens a fresh pass starts a new generation, which all of its rows must carry.
  if (opensPass && pass.fresh) return { earlier: [], last: records };
  const earlier: Slice[] = [];
  let last: Slice = {};
  let size = 0;
  const cutIfFull = () => {
    if (size < SLICE_VALUES) return;
    earlier.push(last);
    [last, size] = [{}, 0];
  };
  const add = (table: TableName, row: Row) => {
    (last[table] ??= []).push(row);
    size += columnsOf(table).length;
  };
  const addTable = (table: TableName, mayCut: boolean) => {
    for (const row of records[table] ?? []) {
      if (mayCut) cutIfFull();
      add(table, row);
    }
  };

  for (const table of CATALOGUE_TABLES) addTable(table, true);
  for (const table of BEFORE_JOBS) addTable(table, !opensPass);
  for (const rows of rowsByJob(records)) {
    if (!opensPass) cutIfFull();
    for (const [table, row] of rows) add(table, row);
  }
  return { earlier: earlier as Records[], last: last as Records };
}
