// expo-sqlite's API over a real SQLite file, in the folder where a phone keeps it.
const { join } = require('node:path');
const disk = require('./disk');

// Loaded once per test file: a native addon cannot be set up again after `jest.resetModules()`.
const Database = (globalThis.sqliteAddon ??= require('better-sqlite3'));

exports.openDatabaseAsync = async (name) => {
  const db = new Database(join(disk.folder('Documents/SQLite'), name));
  disk.connections.add(db);
  const query = async (sql, params) => {
    const statement = db.prepare(sql);
    if (statement.reader) return Array.from(statement.all(...params), (row) => ({ ...row }));
    statement.run(...params);
    return [];
  };
  return {
    execAsync: async (sql) => void db.exec(sql),
    prepareAsync: async (sql) => ({
      async executeAsync(params) {
        const rows = await query(sql, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
    closeAsync: async () => void db.close(),
  };
};
