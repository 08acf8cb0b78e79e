import type { Column } from './column';
import { TABLE_NAMES, tables, type Row, type TableName } from './tables';

/** What both SQLite and PostgreSQL can bind: booleans are 0 or 1, and JSON is text. */
export type StoredValue = string | number | null;
export type StoredRow = Record<string, StoredValue>;
export type NamedColumn = Column & { name: string };

const columns = Object.fromEntries(
  TABLE_NAMES.map((table) => [
    table,
    Object.entries<Column>(tables[table]).map(([name, column]) => ({ name, ...column })),
  ]),
) as Record<TableName, NamedColumn[]>;

/** Rows start as copies of these. V8 makes a slow dictionary of an object given 20 fields one by one. */
const blankRows = Object.fromEntries(
  TABLE_NAMES.map((table) => [
    table,
    Object.fromEntries(columns[table].map(({ name }) => [name, null])),
  ]),
);

export function columnsOf(table: TableName): readonly NamedColumn[] {
  return columns[table];
}

export function toStoredValue({ type }: Column, value: unknown): StoredValue {
  // A row from before a column was added lacks it.
  if (value === null || value === undefined) return null;
  if (type === 'boolean') return value ? 1 : 0;
  return type === 'json' ? JSON.stringify(value) : (value as StoredValue);
}

export function fromStoredValue({ type }: Column, value: unknown): unknown {
  if (value === null || value === undefined) return null;
  if (type === 'boolean') return value === 1;
  return type === 'json' ? JSON.parse(value as string) : value;
}

function convert(table: TableName, row: object, by: (column: Column, value: unknown) => unknown) {
  const converted: Record<string, unknown> = { ...blankRows[table] };
  for (const column of columns[table]) {
    converted[column.name] = by(column, (row as Record<string, unknown>)[column.name]);
  }
  return converted;
}

export function toStoredRow<Table extends TableName>(table: Table, row: Row<Table>): StoredRow {
  return convert(table, row, toStoredValue) as StoredRow;
}

/** In the order of `columnsOf`. */
export function toStoredValues<Table extends TableName>(
  table: Table,
  row: Row<Table>,
): StoredValue[] {
  return columns[table].map((column) => toStoredValue(column, row[column.name as keyof Row]));
}

/** Keeps only the record's own fields, so a side's private columns never leak. */
export function fromStoredRow<Table extends TableName>(table: Table, stored: object): Row<Table> {
  return convert(table, stored, fromStoredValue) as Row<Table>;
}

/** From values in the order of `columnsOf`. Any that follow those are left out. */
export function fromStoredValues<Table extends TableName>(
  table: Table,
  values: readonly StoredValue[],
): Row<Table> {
  const row: Record<string, unknown> = { ...blankRows[table] };
  let index = 0;
  for (const column of columns[table]) {
    const value = values[index++];
    if (value !== null) row[column.name] = fromStoredValue(column, value);
  }
  return row as Row<Table>;
}
