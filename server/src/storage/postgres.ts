import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { transact, type Database, type Work } from './db';
import { Busy, codeOf } from './outages';
import type { Schema } from './schema';
import { SEND_PATIENCE_MS, WriterLine } from './writerLine';

const CONNECTIONS = { readers: 8, writers: 8, bulkWriters: 4 };
const LOCK_NOT_AVAILABLE = '55P03';
const CONNECT_TIMEOUT_MS = 30_000;

function connect(connectionString: string, max: number): Kysely<Schema> {
  const types = new pg.TypeOverrides();
  // Every integer that is stored is a safe one, and pg would otherwise return it as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    max,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({ dialect: new PostgresDialect({ pool }) });
}

const BEGIN_WRITE = 'begin isolation level read committed';

/**
 * No company can use up the connections. Reads, bulk work and other writes each have a pool, a
 * company's commits take one connection at a time, and only bulk work waits long for a lock.
 */
export function openPostgres(url: string): Database {
  const readers = connect(url, CONNECTIONS.readers);
  const writers = connect(url, CONNECTIONS.writers);
  const bulkWriters = connect(url, CONNECTIONS.bulkWriters);
  const lines = new Map<string, WriterLine>();

  function write<Result>(work: Work<Result>, patienceMs: number) {
    if (patienceMs === Infinity)
      return transact(bulkWriters, 'postgres', (run) => run(BEGIN_WRITE), work);
    const begin = `${BEGIN_WRITE}; set local lock_timeout = ${Math.max(1, Math.round(patienceMs))}`;
    return transact(writers, 'postgres', (run) => run(begin), work).catch((error: unknown) => {
      throw codeOf(error) === LOCK_NOT_AVAILABLE ? new Busy() : error;
    });
  }

  return {
    read: (work) =>
      transact(
        readers,
        'postgres',
        (run) => run('begin isolation level repeatable read read only'),
        work,
      ),
    write(work, { kind, companyId } = {}) {
      const patienceMs = kind === 'bulk' ? Infinity : SEND_PATIENCE_MS;
      if (!companyId) return write(work, patienceMs);
      const line = lines.get(companyId) ?? new WriterLine();
      lines.set(companyId, line);
      return line.join(patienceMs, (leftMs) => write(work, leftMs));
    },
    close: async () =>
      void (await Promise.all([readers, writers, bulkWriters].map((pool) => pool.destroy()))),
  };
}
