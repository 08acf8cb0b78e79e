import { columnsOf, fromStoredValues, toStoredValue } from '@field-service/domain';
import type { Company, Row, RowSource, TableName } from '@field-service/domain';
import type { SqlValue } from '../ports';
import { LIST, list, type Reader, type Transaction } from './db';
import { packed } from './packed';

/** Far below SQLite's limit of 32,766, and about where larger statements stop being faster. */
const PARAMS_PER_STATEMENT = 2000;

/** Writes many rows with few statements: one at a time is fifty times slower on expo-sqlite. */
export async function insertMany<Item>(
  tx: Transaction,
  statement: (values: string) => string,
  items: readonly Item[],
  toValues: (item: Item) => SqlValue[],
): Promise<void> {
  const [first] = items;
  if (first === undefined) return;
  const width = toValues(first).length;
  const tuple = `(${Array<string>(width).fill('?').join(',')})`;
  const rowsPerStatement = Math.floor(PARAMS_PER_STATEMENT / width);
  for (let start = 0; start < items.length; start += rowsPerStatement) {
    const chunk = items.slice(start, start + rowsPerStatement);
    const params: SqlValue[] = [];
    for (const item of chunk) params.push(...toValues(item));
    await tx.run(statement(Array<string>(chunk.length).fill(tuple).join(',')), params);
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
      const values = columns.map((each) => toStoredValue(each, row[each.name as keyof Row]));
      values.push(generation);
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
