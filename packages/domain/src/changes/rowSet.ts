import { JOB_TABLES, type JobTable, type Row, type TableName } from '../records/tables';

export type Write = { [Table in TableName]: { table: Table; row: Row<Table> } }[TableName];

export function write<Table extends TableName>(table: Table, row: Row<Table>): Write {
  return { table, row } as Write;
}

/** A write, with the row that it replaced: null when the row is new. */
export type Edit = {
  [Table in TableName]: { table: Table; row: Row<Table>; before: Row<Table> | null };
}[TableName];

export type RowReader = Pick<RowSet, 'get' | 'ofJob' | 'carried'>;

const jobTables = new Set<TableName>(JOB_TABLES);
export const isJobTable = (table: TableName): table is JobTable => jobTables.has(table);

function inner<Key, Value>(maps: Map<Key, Map<string, Value>>, key: Key): Map<string, Value> {
  let map = maps.get(key);
  if (!map) maps.set(key, (map = new Map<string, Value>()));
  return map;
}

/** The rows that a run of changes reads and writes, in memory, so that storage works in sets. */
export class RowSet {
  /**
   * By job, what its balance has beyond the sum of these rows: on a phone, what this release cannot
   * account for, and on the server, the lines that were left unread.
   */
  readonly carried = new Map<string, number>();
  private readonly byId = new Map<TableName, Map<string, Row>>();
  private readonly byJob = new Map<TableName, Map<string, Map<string, Row>>>();
  /** For each written row, what it was before: null when it is new. */
  private readonly originals = new Map<TableName, Map<string, Row | null>>();

  get<Table extends TableName>(table: Table, id: string): Row<Table> | undefined {
    return this.byId.get(table)?.get(id) as Row<Table> | undefined;
  }

  /** Complete only for tables that were loaded by job. */
  ofJob<Table extends JobTable>(table: Table, jobId: string): Row<Table>[] {
    return [...(this.byJob.get(table)?.get(jobId)?.values() ?? [])] as Row<Table>[];
  }

  /** Takes in a row as it is stored. */
  hold<Table extends TableName>(table: Table, row: Row<Table>): void {
    inner(this.byId, table).set(row.id, row);
    if (isJobTable(table)) {
      inner(inner(this.byJob, table), (row as Row<JobTable>).jobId).set(row.id, row);
    }
  }

  /** Takes in all of some jobs' rows. Any that were held already take their place in this order. */
  holdAfresh<Table extends JobTable>(table: Table, rows: readonly Row<Table>[]): void {
    for (const row of rows) {
      this.byJob.get(table)?.get(row.jobId)?.delete(row.id);
      this.hold(table, row);
    }
  }

  put({ table, row }: Write): Edit {
    const before = this.get(table, row.id) ?? null;
    const originals = inner(this.originals, table);
    if (!originals.has(row.id)) originals.set(row.id, before);
    this.hold(table, row);
    return { table, row, before } as Edit;
  }

  writtenTables(): TableName[] {
    return [...this.originals.keys()];
  }

  /** Each written row once, as it now stands, in the order of first writing. */
  written<Table extends TableName>(table: Table): { row: Row<Table>; before: Row<Table> | null }[] {
    return Array.from(this.originals.get(table) ?? [], ([id, before]) => ({
      row: this.get(table, id) as Row<Table>,
      before: before as Row<Table> | null,
    }));
  }
}

/** The rows as they were before these edits, which must be the latest that were put. */
export function rowsBefore(rows: RowReader, edits: readonly Edit[]): RowReader {
  function get<Table extends TableName>(table: Table, id: string) {
    const first = edits.find((edit) => edit.table === table && edit.row.id === id);
    return first ? ((first.before ?? undefined) as Row<Table> | undefined) : rows.get(table, id);
  }
  return {
    carried: rows.carried,
    get,
    ofJob: (table, jobId) => rows.ofJob(table, jobId).flatMap(({ id }) => get(table, id) ?? []),
  };
}
