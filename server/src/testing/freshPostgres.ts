import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** The URL of a schema that nothing else uses. */
export async function freshPostgres() {
  const schema = `test_${randomUUID().slice(0, 8)}`;
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(`create schema ${schema}`).finally(() => client.end());
  return `${process.env.TEST_POSTGRES_URL}?options=-c%20search_path%3D${schema}`;
}
