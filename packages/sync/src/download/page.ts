import { columnsOf, fromColumnTable, JOB_TABLES, TABLE_NAMES } from '@field-service/domain';
import type { DownloadReply, Row, TableName } from '@field-service/domain';
import type { Records } from '../db/rows';
import { notOurApi } from '../transport/failure';

/** A save or a screen waits for at most one slice, so this bounds how long a download blocks it. */
const SLICE_VALUES = 28_000;
const WITH_JOBS: readonly TableName[] = ['jobs', ...JOB_TABLES];
const BEFORE_JOBS: readonly TableName[] = ['company', 'users', 'customers', 'orders'];
const AFTER_JOBS = TABLE_NAMES.filter((table) => ![...WITH_JOBS, ...BEFORE_JOBS].includes(table));

export type Page = Omit<DownloadReply, 'records' | 'company'> & { records: Records };

export function entriesOf(records: Records): [TableName, Row[]][] {
  return Object.entries(records) as [TableName, Row[]][];
}

/** Throws unless every table is whole. Tables that this release does not know are left out. */
export function readPage({ records: columns, company, ...reply }: DownloadReply): Page {
  const records: Partial<Record<TableName, Row[]>> = company ? { company: [company] } : {};
  for (const table of TABLE_NAMES) {
    const sent = columns[table];
    if (!sent) continue;
    const rows = fromColumnTable(table, sent);
    if (!rows) throw notOurApi();
    records[table] = rows;
  }
  return { ...reply, records: records as Records };
}

/** Cuts a page into parts that can commit one by one. A job's rows are never parted. */
export function slicesOf(records: Records): Records[] {
  let slice: Partial<Record<TableName, Row[]>> = {};
  const slices = [slice];
  let size = 0;
  const makeRoom = () => {
    if (size < SLICE_VALUES) return;
    slices.push((slice = {}));
    size = 0;
  };
  const add = (table: TableName, row: Row) => {
    (slice[table] ??= []).push(row);
    size += columnsOf(table).length;
  };
  const addSingly = (table: TableName) => {
    for (const row of records[table] ?? []) {
      makeRoom();
      add(table, row);
    }
  };

  const byJob = new Map<string, [TableName, Row][]>();
  for (const table of WITH_JOBS) {
    for (const row of records[table] ?? []) {
      const jobId = ('jobId' in row && row.jobId) || row.id;
      const rows = byJob.get(jobId);
      if (rows) rows.push([table, row]);
      else byJob.set(jobId, [[table, row]]);
    }
  }
  BEFORE_JOBS.forEach(addSingly);
  for (const rows of byJob.values()) {
    makeRoom();
    for (const [table, row] of rows) add(table, row);
  }
  AFTER_JOBS.forEach(addSingly);
  return slices as Records[];
}
