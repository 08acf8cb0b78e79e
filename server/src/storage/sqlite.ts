import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, type SqliteStatement } from 'kysely';
import { closeSync, openSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { transact, type Database } from './db';
import { Busy, codeOf } from './outages';
import { EachRow } from './rowSources';
import { checkpointingWhenIdle } from './idleCheckpoints';
import type { Schema } from './schema';
import { SEND_PATIENCE_MS, WriterLine } from './writerLine';

const READERS = 4;
const CACHED_STATEMENTS = 300;
const BUSY_TIMEOUT_MS = 5000;
/** For a new file. Each page of a commit is two calls to the system, so larger ones halve its time. */
const PAGE_BYTES = 8192;
/** For a writer that is never idle. At SQLite's default of 1,000, most full batches would wait for one. */
const CHECKPOINT_PAGES = 4000;
/** Ids are random, so a large import writes all over its indexes. Memory is taken only as needed. */
const WRITER_CACHE_KIB = 64 * 1024;
const LOCK_POLL_MS = 20;
const LOCK_WAIT_MS = 120_000;

function runEach(statement: Sqlite.Statement, { rows }: EachRow): Sqlite.RunResult {
  const changes = rows.reduce((sum, row) => sum + statement.run(...row).changes, 0);
  return { changes, lastInsertRowid: 0 };
}

function kyselyOver(connection: Sqlite.Database): Kysely<Schema> {
  const statements = new Map<string, SqliteStatement>();
  const prepare = (text: string) => {
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size === CACHED_STATEMENTS) statements.clear();
      const prepared = connection.prepare(text);
      // better-sqlite3 binds arguments twice as fast as the items of an array.
      statement = {
        reader: prepared.reader,
        all: (params) => prepared.all(...params),
        run: (params) =>
          params[0] instanceof EachRow ? runEach(prepared, params[0]) : prepared.run(...params),
        iterate: (params) => prepared.iterate(...params),
      };
      statements.set(text, statement);
    }
    return statement;
  };
  return new Kysely({
    dialect: new SqliteDialect({ database: { prepare, close: () => connection.close() } }),
  });
}

/** SQLite's own busy wait would stop the whole process while a command holds the lock. */
async function beginWhenFree(run: (statement: string) => Promise<unknown>, patienceMs: number) {
  const deadlineMs = performance.now() + patienceMs;
  do {
    try {
      return await run('begin immediate');
    } catch (error) {
      if (!codeOf(error).startsWith('SQLITE_BUSY')) throw error;
    }
    await sleep(LOCK_POLL_MS);
  } while (performance.now() < deadlineMs);
  throw new Busy();
}

function database(connections: Sqlite.Database[], afterWrite = () => {}): Database {
  const [writer, ...others] = connections.map(kyselyOver);
  if (!writer) throw new Error('A database needs a connection');
  const readers = others.length > 0 ? others : [writer];
  const free = [...readers];
  const waiting: ((reader: Kysely<Schema>) => void)[] = [];
  const line = new WriterLine();
  const opened: Database = {
    // A read takes the first reader to come free, so none is left queueing behind a large page.
    async read(work) {
      const reader =
        free.pop() ?? (await new Promise<Kysely<Schema>>((take) => waiting.push(take)));
      try {
        return await transact(reader, 'sqlite', (run) => run('begin'), work);
      } finally {
        const next = waiting.shift();
        if (next) next(reader);
        else free.push(reader);
      }
    },
    glance: (work) => opened.read(work),
    write: (work, { kind } = {}) =>
      line.join(kind === 'send' ? SEND_PATIENCE_MS : LOCK_WAIT_MS, (leftMs) =>
        transact(writer, 'sqlite', (run) => beginWhenFree(run, leftMs), work).finally(afterWrite),
      ),
    async close() {
      // Each waits for the work ahead of it. The writer goes last, and folds in the log.
      await line.join(Infinity, async () => {});
      await opened.read(async () => {});
      for (const kysely of [...others, writer]) await kysely.connection().execute(async () => {});
      for (const connection of connections.toReversed()) connection.close();
    },
  };
  return opened;
}

export function openSqliteFile(path: string): Database {
  // SQLite gives its log files the mode of the database file.
  closeSync(openSync(path, 'a', 0o600));
  const writer = new Sqlite(path, { timeout: BUSY_TIMEOUT_MS });
  writer.pragma(`page_size = ${PAGE_BYTES}`);
  writer.pragma('journal_mode = WAL');
  writer.pragma('synchronous = FULL');
  writer.pragma('busy_timeout = 0');
  // A statement of many rows keeps a journal of its own, which would otherwise be a file.
  writer.pragma('temp_store = MEMORY');
  writer.pragma(`cache_size = -${WRITER_CACHE_KIB}`);
  writer.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  const readers = Array.from(
    { length: READERS },
    () => new Sqlite(path, { readonly: true, timeout: BUSY_TIMEOUT_MS }),
  );
  return database([writer, ...readers], checkpointingWhenIdle(writer));
}

/** One connection serves reads and writes in turn. `image` is an earlier `serialize()`. */
export function openSqliteMemory(image?: Buffer): Database & { serialize(): Promise<Buffer> } {
  const connection = new Sqlite(image ?? ':memory:');
  const opened = database([connection]);
  return { ...opened, serialize: () => opened.read(async () => connection.serialize()) };
}
