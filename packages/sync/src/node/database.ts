import Database from 'better-sqlite3';
import type { SqlDatabase } from '../ports';
import { CONNECTION_PRAGMAS } from '../db/pragmas';

const CACHED_STATEMENTS = 200;

export function openNodeDatabase(path: string): SqlDatabase {
  const connection = new Database(path);
  connection.exec(CONNECTION_PRAGMAS);
  const statements = new Map<string, Database.Statement>();
  const prepared = (sql: string) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (statement = connection.prepare(sql)));
    }
    return statement;
  };
  // better-sqlite3 binds arguments twice as fast as the items of an array.
  return {
    exec: async (sql) => void connection.exec(sql),
    run: async (sql, params) => void prepared(sql).run(...params),
    all: async <T>(sql: string, params: readonly unknown[]) => prepared(sql).all(...params) as T[],
    close: async () => void connection.close(),
  };
}
