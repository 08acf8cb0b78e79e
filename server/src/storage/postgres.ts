import { Kysely, PostgresDialect, type PostgresPool, type PostgresPoolClient } from 'kysely';
import { hash } from 'node:crypto';
import pg from 'pg';
import { Db, transact, type Database, type Work } from './db';
import { Busy, codeOf, isOutage, Outage } from './outages';
import type { Schema } from './schema';
import { SEND_PATIENCE_MS, WriterLine } from './writerLine';

const CONNECTIONS = { readers: 8, writers: 8, bulkWriters: 4 };
const LOCK_NOT_AVAILABLE = '55P03';
const CONNECT_TIMEOUT_MS = 30_000;

function connect(connectionString: string, max: number): pg.Pool {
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
  return pool;
}

const kyselyOver = (pool: PostgresPool) =>
  new Kysely<Schema>({ dialect: new PostgresDialect({ pool }) });

/** Runs each statement by itself under a name, so that a connection keeps its plan. */
function preparing(pool: pg.Pool): PostgresPool {
  const query = (text: string, values: unknown[]) =>
    pool.query({ name: hash('sha1', text), text, values }).catch((error: unknown) => {
      throw error instanceof pg.DatabaseError && !isOutage(error) ? error : new Outage(error);
    });
  const client = { query, release() {} } as unknown as PostgresPoolClient;
  return { connect: async () => client, end: async () => {} };
}

const BEGIN_WRITE = 'begin isolation level read committed';

/**
 * No company can use up the connections. Reads, bulk work and other writes each have a pool, a
 * company's commits take one connection at a time, and only bulk work waits long for a lock.
 */
export function openPostgres(url: string): Database {
  const pools = {
    readers: connect(url, CONNECTIONS.readers),
    writers: connect(url, CONNECTIONS.writers),
    bulkWriters: connect(url, CONNECTIONS.bulkWriters),
  };
  const readers = kyselyOver(pools.readers);
  const writers = kyselyOver(pools.writers);
  const bulkWriters = kyselyOver(pools.bulkWriters);
  const glancing = new Db(kyselyOver(preparing(pools.readers)), 'postgres');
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
    glance: (work) => work(glancing),
    write(work, { kind, companyId } = {}) {
      const patienceMs = kind === 'bulk' ? Infinity : SEND_PATIENCE_MS;
      if (!companyId) return write(work, patienceMs);
      const line = lines.get(companyId) ?? new WriterLine();
      lines.set(companyId, line);
      return line.join(patienceMs, (leftMs) => write(work, leftMs));
    },
    close: async () => void (await Promise.all(Object.values(pools).map((pool) => pool.end()))),
  };
}
