import { CONNECTION_PRAGMAS, type SqlDatabase, type SqlParam } from '@field-service/sync';
import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

const CACHED_STATEMENTS = 100;

/** Preparing and finalising are each a trip to another thread, so statements are kept for reuse. */
function statementRunner(db: SQLiteDatabase) {
  const statements = new Map<string, SQLiteStatement>();
  return async <Row>(sql: string, params: readonly SqlParam[]): Promise<Row[]> => {
    const statement = statements.get(sql) ?? (await db.prepareAsync(sql));
    statements.delete(sql);
    try {
      // Reading to the end leaves no statement open, which would stop the next commit.
      const rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
      statements.set(sql, statement);
      const [leastUsed] = statements;
      if (leastUsed && statements.size > CACHED_STATEMENTS) {
        statements.delete(leastUsed[0]);
        await leastUsed[1].finalizeAsync();
      }
      return rows;
    } catch (error) {
      // Finalising a statement that failed throws the same error again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  };
}

/** Opens a connection whose every commit is on disk before it returns. */
export async function connect(fileName: string, platformPragmas: string): Promise<SqlDatabase> {
  const db = await openDatabaseAsync(fileName, { useNewConnection: true });
  try {
    await db.execAsync(`${platformPragmas}; ${CONNECTION_PRAGMAS}`);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  const all = statementRunner(db);
  return {
    exec: (sql) => db.execAsync(sql),
    run: async (sql, params) => void (await all(sql, params)),
    all,
    close: () => db.closeAsync(),
  };
}
