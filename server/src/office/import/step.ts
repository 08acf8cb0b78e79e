import { columnsOf, write, type Row, type RowSet, type TableName } from '@field-service/domain';
import type { Commit } from '../../storage/commit';
import { selectRecords, type RowFilter } from '../../storage/records';
import type { RecordTable } from '../../storage/schema';
import type { Issues, Path } from './issues';
import type { ImportKey, ImportRecord } from './schemas';

export type Tally = 'created' | 'updated' | 'unchanged';

export interface Entry<Key extends ImportKey> {
  record: ImportRecord<Key>;
  path: Path;
}

export interface ImportOptions {
  dryRun?: boolean | undefined;
  /** A spreadsheet is a person's work, so what may be a slip in it is refused. */
  isFromFile?: boolean;
  /** Takes a file's new key even if it differs from a known one only by leading zeros. */
  allowSimilarKeys?: boolean | undefined;
  /** Sets a password even if the user has had it before. */
  allowPastPasswords?: boolean;
  onProgress?: ((done: number, total: number) => void) | undefined;
}

/** A few thousand records of one kind, on their way into a commit. */
export interface Chunk<Key extends ImportKey> {
  entries: Entry<Key>[];
  commit: Commit;
  issues: Issues;
  options: ImportOptions;
  /** What is put here is stored when the step returns. */
  rows: RowSet;
  count(tally: Tally): void;
}

/** A field that is given, even as null, replaces the stored one. */
export const given = <Value>(value: Value | undefined, stored: Value): Value =>
  value === undefined ? stored : value;

export function compare<Table extends TableName>(
  table: Table,
  before: Row<Table> | undefined,
  row: Row<Table>,
): Tally {
  if (!before) return 'created';
  const isSame = columnsOf(table).every(({ name, type }) => {
    const [a, b] = [before[name as 'id'], row[name as 'id']];
    return a === b || (type === 'json' && JSON.stringify(a) === JSON.stringify(b));
  });
  return isSame ? 'unchanged' : 'updated';
}

export function putIfChanged<Table extends TableName>(
  rows: RowSet,
  table: Table,
  row: Row<Table>,
): Tally {
  const tally = compare(table, rows.get(table, row.id), row);
  if (tally !== 'unchanged') rows.put(write(table, row));
  return tally;
}

/** Reads stored rows into the chunk's row set. */
export async function load<Table extends RecordTable>(
  { commit, rows }: Pick<Chunk<ImportKey>, 'commit' | 'rows'>,
  table: Table,
  by: RowFilter['by'],
  values: readonly (string | null | undefined)[],
): Promise<Row<Table>[]> {
  const filter = { by, values: new Set(values.flatMap((value) => value ?? [])) };
  const found = await selectRecords(commit.db, commit.company.id, table, filter);
  for (const row of found) rows.hold(table, row);
  return found;
}
