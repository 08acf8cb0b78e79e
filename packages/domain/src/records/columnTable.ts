import { columnsOf, fromStoredValue, type StoredValue } from './stored';
import type { Row, TableName } from './tables';

/** Rows as one array per field, which compresses better than an object per row. */
export type ColumnTable = Record<string, unknown[]>;

const JS_TYPE = {
  text: 'string',
  integer: 'number',
  real: 'number',
  boolean: 'boolean',
  json: 'object',
} as const;

/** From each row's stored values, in the order of `columnsOf`. Any that follow those are left out. */
export function toColumnTable(table: TableName, rows: readonly StoredValue[][]): ColumnTable {
  return Object.fromEntries(
    columnsOf(table).map((column, index) => [
      column.name,
      rows.map((values) => fromStoredValue(column, values[index])),
    ]),
  );
}

/**
 * Null unless every field is whole and of its type. Unknown fields are left out, and a nullable
 * field that was not sent, as by a server that has no such column, is null.
 */
export function fromColumnTable<Table extends TableName>(
  table: Table,
  columnTable: Record<string, unknown>,
): Row<Table>[] | null {
  if (!Array.isArray(columnTable.id)) return null;
  const rows = columnTable.id.map((): Record<string, unknown> => ({}));
  for (const column of columnsOf(table)) {
    const values = columnTable[column.name] ?? rows.map(() => null);
    if (!Array.isArray(values) || values.length !== rows.length) return null;
    const { name, nullable } = column;
    const type = JS_TYPE[column.type];
    let index = 0;
    for (const row of rows) {
      const value: unknown = values[index++];
      if (value === null ? !nullable : typeof value !== type) return null;
      row[name] = value;
    }
  }
  return rows as Row<Table>[];
}
