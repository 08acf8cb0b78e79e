import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { transact, type Database } from './db';
import type { Schema } from './schema';

const CONNECTIONS_PER_POOL = 8;
const CONNECT_TIMEOUT_MS = 30_000;

function connect(connectionString: string): Kysely<Schema> {
  const types = new pg.TypeOverrides();
  // Every integer that is stored is a safe one, and pg would otherwise return it as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max: CONNECTIONS_PER_POOL,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

/** Readers have a pool of their own, so writers queueing behind an import starve no download. */
export function openPostgres(url: string): Database {
  const [readers, writers] = [connect(url), connect(url)];
  return {
    read: (work) =>
      transact(
        readers,
        'postgres',
        (run) => run('begin isolation level repeatable read read only'),
        work,
      ),
    write: (work) =>
      transact(writers, 'postgres', (run) => run('begin isolation level read committed'), work),
    close: async () => void (await Promise.all([readers.destroy(), writers.destroy()])),
  };
}
