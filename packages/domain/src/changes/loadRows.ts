import { entryIds } from '../history/entries';
import type { Company, JobTable, Row, TableName } from '../records/tables';
import { bookingIds } from './bookedCopies';
import { needsOf, targetOf, type CheckedChange } from './change';
import { FOLLOW_UP_TABLES, isFollowed } from './followUp';
import type { ChangeKind } from './kind';
import { RowSet } from './rowSet';

/** One company's stored rows. Each call may name any number of ids. */
export interface RowSource {
  byIds<Table extends TableName>(table: Table, ids: string[]): Promise<Row<Table>[]>;
  byJobs<Table extends JobTable>(table: Table, jobIds: string[]): Promise<Row<Table>[]>;
}

/** What the rows are for: the server's verdict, a user's save, or a replay over a download. */
export type Purpose = 'server' | 'entry' | 'replay';

function note<Key>(wanted: Map<Key, Set<string>>, key: Key, id: string): void {
  const ids = wanted.get(key);
  if (ids) ids.add(id);
  else wanted.set(key, new Set([id]));
}

/** A batch asks the same of a few kinds a thousand times. */
function onceEach<Value>(find: (kind: ChangeKind) => Value): (kind: ChangeKind) => Value {
  const known = new Map<ChangeKind, Value>();
  return (kind) => {
    if (!known.has(kind)) known.set(kind, find(kind));
    return known.get(kind) as Value;
  };
}

export const tablesWritten = onceEach((kind): readonly TableName[] => [
  kind.table,
  'history',
  ...(kind.writes ?? []),
]);

const tablesAlwaysRead = onceEach((kind): readonly JobTable[] => [
  ...(kind.jobTables ?? []),
  ...(tablesWritten(kind).some(isFollowed) ? FOLLOW_UP_TABLES : []),
]);

/** The tables from which a change needs all of its job's rows: for itself, and for what follows it. */
export function tablesRead({ kind, payload }: CheckedChange): readonly JobTable[] {
  const more = kind.jobTablesFor?.(payload);
  return more?.length ? [...more, ...tablesAlwaysRead(kind)] : tablesAlwaysRead(kind);
}

/** Reads all that a run of changes declares, in at most two queries a table, all asked at once. */
export async function loadRows(
  source: RowSource,
  company: Company | Promise<Company>,
  changes: readonly CheckedChange[],
  purpose: Purpose,
): Promise<RowSet> {
  const byId = new Map<TableName, Set<string>>();
  const byJob = new Map<JobTable, Set<string>>();
  for (const change of changes) {
    const { jobId, kind } = change;
    for (const { table, id } of [targetOf(change), ...needsOf(change)]) note(byId, table, id);
    if (jobId === null) continue;
    note(byId, 'jobs', jobId);
    if (purpose === 'replay') note(byId, 'history', entryIds.ofChange(change.id));
    if (purpose === 'server' && kind.table === 'history') {
      for (const id of bookingIds(change, change.entityId)) note(byId, 'history', id);
    }
    for (const table of tablesRead(change)) note(byJob, table, jobId);
    if (purpose === 'entry') for (const table of kind.entryTables ?? []) note(byJob, table, jobId);
  }
  byId.delete('company');

  const rows = new RowSet();
  const found = await Promise.all([
    ...Array.from(byJob, ([table, jobIds]) => source.byJobs(table, [...jobIds])),
    ...Array.from(byId, ([table, ids]) => source.byIds(table, [...ids])),
  ]);
  rows.hold('company', await company);
  [...byJob.keys(), ...byId.keys()].forEach((table, index) => {
    for (const row of found[index] ?? []) rows.hold(table, row);
  });
  return rows;
}
