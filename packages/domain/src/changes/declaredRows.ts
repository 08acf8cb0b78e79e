import type { TableName } from '../records/tables';
import type { RowRef } from './kind';
import type { RowReader } from './rowSet';

interface Declared {
  /** Who declared it, for the error. */
  by: string;
  jobId: string | null;
  /** Tables in which all of the job's rows may be read. */
  tables: readonly TableName[];
  refs: readonly RowRef[];
}

/** A row that was never loaded looks like one that does not exist, so reading one is a bug. */
export function declaredRows(rows: RowReader, { by, jobId, tables, refs }: Declared): RowReader {
  const undeclared = (table: TableName) => new Error(`${by} reads ${table} without declaring it`);
  return {
    carried: rows.carried,
    get(table, id) {
      const isDeclared =
        tables.includes(table) ||
        (table === 'jobs' && id === jobId) ||
        refs.some((ref) => ref.table === table && ref.id === id);
      if (!isDeclared) throw undeclared(table);
      return rows.get(table, id);
    },
    ofJob(table, id) {
      if (id !== jobId || !tables.includes(table)) throw undeclared(table);
      return rows.ofJob(table, id);
    },
  };
}
