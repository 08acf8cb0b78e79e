import { Refusal } from '@field-service/domain';
import Sqlite from 'better-sqlite3';
import type { Command } from 'commander';
import { cpSync, existsSync, mkdirSync, readdirSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE, FILES_FOLDER } from '../storage/openStorage';
import {
  DEFAULT_DATA,
  existingDatabaseFile,
  withStorageOptions,
  type StorageOptions,
} from './storage';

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
  renameSync(partial, join(target, DATABASE_FILE));
  console.log(`Backed up to ${target}. To restore, copy it and serve the copy with --data.`);
}

export function addBackup(program: Command): void {
  withStorageOptions(
    program.command('backup').description('copy the embedded database and the files'),
  )
    .argument('<dir>', 'a new or empty folder')
    .action(backUp);
}
