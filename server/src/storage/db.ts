import { Refusal, type StoredRow, type StoredValue } from '@field-service/domain';
import { CompiledQuery, sql, type Kysely, type RawBuilder } from 'kysely';
import { isOutage, Outage } from './outages';
import { ROW_SOURCES } from './rowSources';
import type { Schema } from './schema';

export type Engine = 'sqlite' | 'postgres';

/** One connection, inside one transaction. */
export class Db {
  constructor(
    readonly query: Kysely<Schema>,
    readonly engine: Engine,
  ) {}

  /**
   * Whether a column has one of any number of values, sent as one parameter. PostgreSQL would treat
   * a subquery as a join, and for a company too new for its statistics read every row for each value.
   */
  isIn(column: string, values: Iterable<string>): RawBuilder<boolean> {
    const all = [...values];
    return this.engine === 'sqlite'
      ? sql`${sql.id(column)} in (select value from json_each(${JSON.stringify(all)}))`
      : sql`${sql.id(column)} = any(${all}::text[])`;
  }

  /**
   * Some columns of a query's rows, in the query's order. The database packs them into one JSON
   * text, which is over three times faster than having the driver build each row.
   */
  async values(columns: readonly string[], query: RawBuilder<unknown>): Promise<StoredValue[][]> {
    const names = `"${columns.join('","')}"`;
    const packed =
      this.engine === 'sqlite'
        ? `json_group_array(json_array(${names}))`
        : `json_agg(json_build_array(${names}))::text`;
    const { rows } = await sql<{
      packed: string | null;
    }>`select ${sql.raw(packed)} as packed from (${query}) as found`.execute(this.query);
    return JSON.parse(rows[0]?.packed ?? '[]') as StoredValue[][];
  }

  /**
   * Writes rows of one shape in sets. A row whose `key` is there already gets only its `update`
   * columns. The SQL is put together here because Kysely's tree for each value costs more than
   * the write itself.
   */
  async upsert(
    table: keyof Schema,
    rows: readonly StoredRow[],
    conflict: { key: readonly string[]; update: (column: string) => boolean },
  ): Promise<void> {
    if (!rows[0]) return;
    const names = Object.keys(rows[0]);
    const updates = names
      .filter((name) => !conflict.key.includes(name) && conflict.update(name))
      .map((name) => `"${name}" = excluded."${name}"`);
    const ending = `on conflict ("${conflict.key.join('","')}") do ${
      updates.length > 0 ? `update set ${updates.join(',')}` : 'nothing'
    }`;
    const [source, params] = ROW_SOURCES[this.engine](names, rows);
    const text = `insert into "${table}" ("${names.join('","')}") ${source} ${ending}`;
    await this.query.executeQuery(CompiledQuery.raw(text, params));
  }
}

export type Work<Result> = (db: Db) => Promise<Result>;

export interface WriteOptions {
  /** A `send` throws `Busy` sooner than wait behind `bulk` work, which waits as long as it must. */
  kind?: 'send' | 'bulk';
  /** The company whose lock the work takes, if it takes one. */
  companyId?: string;
}

export interface Database {
  /** Sees one snapshot throughout, and never waits for a writer. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** A read of one statement that runs very often: it needs no transaction, and is planned once. */
  glance<Result>(work: Work<Result>): Promise<Result>;
  /** Resolves once the work is on disk. A throw rolls it all back. */
  write<Result>(work: Work<Result>, options?: WriteOptions): Promise<Result>;
  close(): Promise<void>;
}

export async function transact<Result>(
  kysely: Kysely<Schema>,
  engine: Engine,
  begin: (run: (statement: string) => Promise<unknown>) => Promise<unknown>,
  work: Work<Result>,
): Promise<Result> {
  // The driver gives a lost connection no code, so it is known by the step that fails.
  let isConnected = false;
  try {
    return await kysely.connection().execute(async (connection) => {
      const run = (statement: string) => connection.executeQuery(CompiledQuery.raw(statement));
      await begin(run);
      isConnected = true;
      try {
        const result = await work(new Db(connection, engine));
        await run('commit');
        return result;
      } catch (error) {
        // A lost connection or a full disk has rolled back already. The first error is the news.
        await run('rollback').catch(() => (isConnected = false));
        throw error;
      }
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    throw !isConnected || isOutage(error) ? new Outage(error) : error;
  }
}
