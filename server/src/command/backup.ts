import { Refusal } from '@field-service/domain';
import Sqlite from 'better-sqlite3';
import type { Command } from 'commander';
import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { announceRestore } from '../changes/restores';
import type { Services } from '../services';
import { DATABASE_FILE, FILES_FOLDER } from '../storage/openStorage';
import {
  DEFAULT_DATA,
  existingDatabaseFile,
  usingServices,
  withStorageOptions,
  type StorageOptions,
} from './storage';

/** In a backup's folder, until a server first starts on it. */
const BACKUP_NOTE = 'from-a-backup';

function backUp(target: string, options: StorageOptions): void {
  if (options.database) {
    throw new Refusal(
      'invalid',
      `For PostgreSQL, run pg_dump and then copy the "${FILES_FOLDER}" folder in --data.`,
    );
  }
  const source = existingDatabaseFile(options);
  if (existsSync(target) && readdirSync(target).length > 0) {
    throw new Refusal('invalid', `${target} is not empty. Name a new folder for the backup.`);
  }
  mkdirSync(target, { recursive: true });
  const partial = join(target, `${DATABASE_FILE}.part`);
  const database = new Sqlite(source, { readonly: true });
  database.prepare('vacuum into ?').run(partial);
  database.close();
  // A file is stored before its row says so and never changes, so copying files second misses none.
  const files = join(options.data ?? DEFAULT_DATA, FILES_FOLDER);
  if (existsSync(files)) {
    cpSync(files, join(target, FILES_FOLDER), {
      recursive: true,
      filter: (path) => !path.endsWith('.part'),
    });
  }
  writeFileSync(join(target, BACKUP_NOTE), '', { mode: 0o600 });
  renameSync(partial, join(target, DATABASE_FILE));
  console.log(`Backed up to ${target}. To restore, copy it and serve the copy with --data.`);
}

/** For a server that is starting on this folder. */
export async function noticeBackupCopy(services: Services, data: string): Promise<void> {
  if (!existsSync(join(data, BACKUP_NOTE))) return;
  await announceRestore(services);
  rmSync(join(data, BACKUP_NOTE), { force: true });
}

export function addBackup(program: Command): void {
  withStorageOptions(
    program.command('backup').description('copy the embedded database and the files'),
  )
    .argument('<dir>', 'a new or empty folder')
    .action(backUp);
  withStorageOptions(
    program
      .command('restored')
      .description('say that the database was put back by other means, such as pg_restore'),
  ).action(async (options: StorageOptions) => {
    if (!options.database) existingDatabaseFile(options);
    await usingServices(options, announceRestore);
    console.log('Needs attention now names the phones that have not been back.');
  });
}
