import { columnsOf, fromStoredValues, toStoredValue } from '@field-service/domain';
import type { Company, Row, RowSource, TableName } from '@field-service/domain';
import type { SqlValue } from '../ports';
import { LIST, list, type Reader, type Transaction } from './db';
import { packed } from './packed';
import { isSearched, plainTextOf } from './plainText';

export type Records = { [Table in TableName]?: Row<Table>[] };

/** About where larger statements stop being faster. */
const ROWS_PER_STATEMENT = 200;

/** Binding is most of an insert's cost, so a null, 0 or 1 that a whole column holds is written in. */
function literalOf(rows: readonly SqlValue[][], column: number): string | null {
  const value = rows[0]?.[column];
  const isPlain = value === null || value === 0 || value === 1;
  return isPlain && rows.every((row) => row[column] === value) ? String(value) : null;
}

/** Writes many rows with few statements: one at a time is fifty times slower on expo-sqlite. */
export async function insertMany<Item>(
  tx: Transaction,
  statement: (values: string) => string,
  items: readonly Item[],
  toValues: (item: Item) => SqlValue[],
): Promise<void> {
  const rows = items.map(toValues);
  // A few rows keep to the one statement that is prepared already.
  const literals = (rows[0] ?? []).map((_, column) =>
    rows.length > ROWS_PER_STATEMENT ? literalOf(rows, column) : null,
  );
  const tuple = `(${literals.map((literal) => literal ?? '?').join()})`;
  const bound = literals.flatMap((literal, column) => (literal === null ? column : []));
  const textsByCount: Record<number, string> = {};
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_PER_STATEMENT);
    const count = chunk.length;
    const text = (textsByCount[count] ??= statement(Array<string>(count).fill(tuple).join()));
    const params = Array<SqlValue>(count * bound.length);
    let place = 0;
    for (const row of chunk) for (const column of bound) params[place++] = row[column] ?? null;
    await tx.run(text, params);
  }
}

/** Only the server's word renews a row's generation: local work says nothing of what it holds. */
export function putRows(
  tx: Transaction,
  table: TableName,
  rows: readonly Row[],
  origin: 'server' | 'device',
): Promise<void> {
  const columns = columnsOf(table);
  const names = [...columns.map(({ name }) => name), 'generation'];
  const hasPlainText = isSearched(table);
  if (hasPlainText) names.push('plainText');
  const updates = names
    .filter((name) => name !== 'id' && (origin === 'server' || name !== 'generation'))
    .map((name) => `"${name}" = excluded."${name}"`);
  const { generation } = tx.state;
  return insertMany(
    tx,
    (values) =>
      `INSERT INTO ${table} ("${names.join('","')}") VALUES ${values}
       ON CONFLICT (id) DO UPDATE SET ${updates.join(',')}`,
    rows,
    (row) => {
      const values = Array<SqlValue>(names.length);
      let place = 0;
      for (const each of columns)
        values[place++] = toStoredValue(each, row[each.name as keyof Row]);
      values[place++] = generation;
      if (hasPlainText) values[place] = plainTextOf(table, row);
      return values;
    },
  );
}

/** The expression for a row's values, as `fromStoredValues` takes them. */
export function valuesOf(table: TableName): string {
  return `json_array(${columnsOf(table)
    .map(({ name }) => `"${name}"`)
    .join()})`;
}

/** `clauses` is all that follows the table's name, such as a join, WHERE and ORDER BY. */
export async function selectRows<Table extends TableName>(
  db: Reader,
  table: Table,
  clauses = '',
  params: readonly SqlValue[] = [],
): Promise<Row<Table>[]> {
  const query = `SELECT ${table}.* FROM ${table} ${clauses}`;
  const found = await packed<SqlValue[]>(db, valuesOf(table), query, params);
  return found.map((values) => fromStoredValues(table, values));
}

export function rowSource(db: Reader): RowSource {
  return {
    byIds: (table, ids) => selectRows(db, table, `WHERE id IN ${LIST}`, [list(ids)]),
    byJobs: (table, jobIds) => selectRows(db, table, `WHERE jobId IN ${LIST}`, [list(jobIds)]),
  };
}

/** Signing in stores the company and the user before anything else can run. */
export async function ownRow<Table extends 'company' | 'users'>(
  db: Reader,
  table: Table,
): Promise<Row<Table>> {
  const id = table === 'company' ? db.owner.companyId : db.owner.userId;
  const [row] = await selectRows(db, table, 'WHERE id = ?', [id]);
  if (!row) throw new Error('The signed-in account is missing from the database');
  return row;
}

export const ownCompany = (db: Reader): Promise<Company> => ownRow(db, 'company');
