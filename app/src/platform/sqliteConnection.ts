import type { SqlDatabase } from '@field-service/sync';
import { openDatabaseAsync } from 'expo-sqlite';

/** Opens a connection whose every commit is on disk before it returns. */
export async function connect(fileName: string, platformPragmas: string): Promise<SqlDatabase> {
  const db = await openDatabaseAsync(fileName, { useNewConnection: true });
  try {
    await db.execAsync(`${platformPragmas}; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL`);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  return {
    exec: (sql) => db.execAsync(sql),
    async run(sql, params) {
      await db.runAsync(sql, [...params]);
    },
    all: (sql, params) => db.getAllAsync(sql, [...params]),
    close: () => db.closeAsync(),
  };
}
