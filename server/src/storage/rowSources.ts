import type { StoredValue } from '@field-service/domain';

/** The part of an insert that gives its rows, and that part's parameters. */
type RowSource = (
  names: readonly string[],
  rows: readonly StoredValue[][],
) => [sql: string, params: unknown[]];

/** As the only parameter of an SQLite statement, it has the statement run once for each row. */
export class EachRow {
  constructor(readonly rows: readonly StoredValue[][]) {}
}

/** A statement of many rows would copy each page that it touches into a journal of its own. */
const sqlite: RowSource = (names, rows) => [
  `values (${names.map(() => '?').join()})`,
  [new EachRow(rows)],
];

/** An array for each column: planning a statement with a parameter for each value is slow. */
const postgres: RowSource = (names, rows) => {
  const arrays: StoredValue[][] = [];
  const selected = names.map((_, column) => {
    const values = rows.map((row) => row[column] ?? null);
    const sample = values.find((value) => value !== null);
    if (sample === undefined) return 'null';
    // Every stored integer is exact as a float8, which the insert turns back into a bigint.
    return `unnest($${arrays.push(values)}::${typeof sample === 'number' ? 'float8' : 'text'}[])`;
  });
  return [`select ${selected.join()}`, arrays];
};

export const ROW_SOURCES = { sqlite, postgres };
