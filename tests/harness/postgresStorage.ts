import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { memoryFiles } from '../../server/src/storage/fileFolder';
import { migrate } from '../../server/src/storage/migrations/migrate';
import { openPostgres } from '../../server/src/storage/postgres';

/** A schema of its own on PostgreSQL, which can be backed up and put back under a running server. */
export async function restorablePostgres() {
  const schema = `run_${randomUUID().slice(0, 8)}`;
  const database = openPostgres(
    `${process.env.TEST_POSTGRES_URL}?options=-c%20search_path%3D${schema}`,
  );
  const run = async (statement) =>
    (await database.write(({ query }) => statement.execute(query))).rows;
  await run(sql`create schema ${sql.id(schema)}`);
  await migrate(database);
  const named = await run(sql`select tablename from pg_tables where schemaname = ${schema}`);
  const tables = named.map(({ tablename }) => sql.id(tablename));
  let files = new Map();

  return {
    ...database,
    get files() {
      return memoryFiles(files);
    },
    async backUp() {
      const dumps = [];
      for (const table of tables) {
        const [{ rows }] = await run(sql`select json_agg(t)::text as rows from ${table} t`);
        dumps.push({ table, rows });
      }
      return { dumps, files: new Map(files) };
    },
    async restore(backup) {
      for (const { table, rows } of backup.dumps) {
        await run(sql`delete from ${table}`);
        await run(
          sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${rows})`,
        );
      }
      files = new Map(backup.files);
    },
    async close() {
      await run(sql`drop schema ${sql.id(schema)} cascade`);
      await database.close();
    },
  };
}
