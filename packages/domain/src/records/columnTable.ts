import type { Column } from './column';
import { columnsOf } from './stored';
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

function fits(column: Column, value: unknown): boolean {
  return value === null ? column.nullable : typeof value === JS_TYPE[column.type];
}

export function toColumnTable<Table extends TableName>(
  table: Table,
  rows: readonly Row<Table>[],
): ColumnTable {
  return Object.fromEntries(
    columnsOf(table).map(({ name }) => [name, rows.map((row) => row[name as keyof typeof row])]),
  );
}

/** Null unless every field is there, whole and of its type. Unknown fields are left out. */
export function fromColumnTable<Table extends TableName>(
  table: Table,
  columnTable: Record<string, unknown>,
): Row<Table>[] | null {
  if (!Array.isArray(columnTable.id)) return null;
  const rows = columnTable.id.map((): Record<string, unknown> => ({}));
  for (const column of columnsOf(table)) {
    const values = columnTable[column.name];
    if (!Array.isArray(values) || values.length !== rows.length) return null;
    if (!values.every((value) => fits(column, value))) return null;
    rows.forEach((row, index) => (row[column.name] = values[index]));
  }
  return rows as Row<Table>[];
}
