import { columnsOf, fromStoredRow, fromStoredValues, Refusal } from '@field-service/domain';
import type { Company, Row, ServerRows, StoredValue, TableName } from '@field-service/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from './db';
import { quickDerivedId } from './quickDerivedId';
import type { RecordTable } from './schema';

/** Company codes and usernames ignore case and outer spaces. */
export const plainName = (name: string): string => name.trim().toLowerCase();

/** The office's ids follow from its own keys, so an import into a restored database repeats them. */
export const officeIds = {
  company: (code: string) => quickDerivedId(plainName(code)),
  user: ({ code }: Pick<Company, 'code'>, name: string) =>
    quickDerivedId(plainName(code), 'users', plainName(name)),
  record: ({ code }: Company, table: TableName, ...keys: string[]) =>
    quickDerivedId(plainName(code), table, ...keys),
};

export interface RowFilter {
  by: 'id' | 'jobId' | 'customerId' | 'number';
  values: Iterable<string>;
  /** Only rows written after this version. */
  after?: number;
  /** Only rows that meet this condition. */
  only?: RawBuilder<unknown>;
}

export const columnNames = (table: TableName): string[] => columnsOf(table).map(({ name }) => name);

/** Any columns of the matching rows, in the order of the rows' first writing. */
export async function selectValues(
  db: Db,
  companyId: string,
  table: RecordTable,
  filter: RowFilter,
  columns: readonly string[],
): Promise<StoredValue[][]> {
  const values = [...filter.values];
  if (values.length === 0) return [];
  // The plus keeps SQLite off the index by version, which would read the whole company's news.
  const after = filter.after ? sql`and +version > ${filter.after}` : sql``;
  const only = filter.only ? sql`and (${filter.only})` : sql``;
  const rows = await db.values(
    [...columns, 'arrival'],
    sql`${db.rowsWith(table, companyId, filter.by, values)} ${after} ${only}`,
  );
  // SQLite would copy each whole row in order to sort it, which doubles the time of the read.
  const arrival = columns.length;
  rows.sort((a, b) => Number(a[arrival]) - Number(b[arrival]));
  for (const row of rows) row.pop();
  return rows;
}

export async function selectRecords<Table extends RecordTable>(
  db: Db,
  companyId: string,
  table: Table,
  filter: RowFilter,
): Promise<Row<Table>[]> {
  const found = await selectValues(db, companyId, table, filter, columnNames(table));
  return found.map((values) => fromStoredValues(table, values));
}

export async function selectRecord<Table extends RecordTable>(
  db: Db,
  companyId: string,
  table: Table,
  id: string,
): Promise<Row<Table> | null> {
  return (await selectRecords(db, companyId, table, { by: 'id', values: [id] }))[0] ?? null;
}

export function rowSource(db: Db, companyId: string): ServerRows {
  const select = <Table extends TableName>(table: Table, filter: RowFilter) =>
    selectRecords(db, companyId, table as RecordTable, filter) as Promise<Row<Table>[]>;
  return {
    byIds: (table, values) => select(table, { by: 'id', values }),
    byJobs: (table, values) => select(table, { by: 'jobId', values }),
    oddLines: (values) =>
      select('chargeLines', {
        by: 'jobId',
        values,
        only: sql`category = 'discount' or "authorId" is null`,
      }),
  };
}

export async function selectCompany(db: Db, id: string): Promise<Company | null> {
  const stored = await db.query
    .selectFrom('company')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return stored ? fromStoredRow('company', stored) : null;
}

export async function requireCompany(db: Db, id: string): Promise<Company> {
  const company = await selectCompany(db, id);
  if (!company) throw new Refusal('not_found', 'There is no such company.');
  return company;
}
