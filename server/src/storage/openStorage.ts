import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Database } from './db';
import { folderFiles, memoryFiles, type FileFolder } from './fileFolder';
import { migrate } from './migrations/migrate';
import { Outage } from './outages';
import { openSqliteFile, openSqliteMemory } from './sqlite';

/** Inside the data folder. */
export const DATABASE_FILE = 'field-service.db';
export const FILES_FOLDER = 'files';

export type StorageLocation = { data: string; database?: string | undefined } | 'memory';

export interface Storage extends Database {
  files: FileFolder;
}

async function connect(location: StorageLocation): Promise<Storage> {
  if (location === 'memory') return { ...openSqliteMemory(), files: memoryFiles() };
  const { data, database } = location;
  mkdirSync(data, { recursive: true, mode: 0o700 });
  return {
    // Imported late, since the driver is slow to load and most shops never use it.
    ...(database
      ? (await import('./postgres')).openPostgres(database)
      : openSqliteFile(join(data, DATABASE_FILE))),
    files: folderFiles(join(data, FILES_FOLDER)),
  };
}

/** Opens the database and the files, creating or upgrading them if need be. */
export async function openStorage(location: StorageLocation): Promise<Storage> {
  const storage = await connect(location);
  try {
    await migrate({ ...storage, write: (work) => storage.write(work, { kind: 'bulk' }) });
    return storage;
  } catch (error) {
    await storage.close();
    // Whoever starts the server needs the database's own words.
    throw error instanceof Outage ? error.cause : error;
  }
}
