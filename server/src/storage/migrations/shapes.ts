import { sql, type ColumnDefinitionBuilder } from 'kysely';
import type { Db } from '../db';

/* Released migrations are built on these, so what each one makes never changes. */

/** `bigint` also holds booleans as 0 and 1, and `text` holds JSON. */
type ColumnType = 'text' | 'bigint' | 'float8';
type Columns = Record<string, ColumnType | { required: ColumnType }>;

export type Migration = (db: Db) => Promise<void>;

export const required = (type: ColumnType) => ({ required: type });

function definitions({ engine }: Db, columns: Columns) {
  return Object.entries(columns).map(([name, column]) => {
    const isOptional = typeof column === 'string';
    const type = isOptional ? column : column.required;
    // Text sorts by bytes on both engines.
    const engineType = type === 'text' && engine === 'postgres' ? sql`text collate "C"` : type;
    const build = (builder: ColumnDefinitionBuilder) => (isOptional ? builder : builder.notNull());
    return [name, engineType, build] as const;
  });
}

export async function createTable(db: Db, name: string, key: string[], columns: Columns) {
  let table = db.query.schema.createTable(name);
  for (const column of definitions(db, columns)) table = table.addColumn(...column);
  if (key.length > 0) table = table.addPrimaryKeyConstraint(`${name}_pkey`, key as never[]);
  await table.execute();
}

export async function addColumns(db: Db, table: string, columns: Record<string, ColumnType>) {
  for (const column of definitions(db, columns)) {
    await db.query.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  }
}

export function createIndex(db: Db, name: string, table: string, columns: string[]) {
  return db.query.schema.createIndex(name).on(table).columns(columns).execute();
}

/** A table of `records/tables.ts`, with its id and the columns that the server keeps beside it. */
export function createRecordTable(db: Db, name: string, columns: Columns) {
  return createTable(db, name, ['companyId', 'id'], {
    companyId: required('text'),
    id: required('text'),
    ...columns,
    version: required('bigint'),
    arrival: required('bigint'),
  });
}

/** Records that belong to one job, and are downloaded with it. */
export async function createJobTable(db: Db, name: string, columns: Columns) {
  await createRecordTable(db, name, { jobId: required('text'), ...columns });
  await createIndex(db, `${name}ByJob`, name, ['companyId', 'jobId', 'version']);
}

/** Records that every phone of a company holds. */
export async function createSharedTable(db: Db, name: string, columns: Columns) {
  await createRecordTable(db, name, columns);
  await createIndex(db, `${name}ByVersion`, name, ['companyId', 'version', 'id']);
}
