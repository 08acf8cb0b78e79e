import { existsSync, mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { FileFolder, KeyValues } from '../ports';

/* Every call does its work at once, so that a run on virtual time is the same each time. */

export function openNodeFiles(folder: string): FileFolder {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const pathOf = (name: string) => join(folder, name);
  return {
    async write(name, bytes) {
      writeFileSync(pathOf(`${name}.part`), bytes, { flush: true });
      renameSync(pathOf(`${name}.part`), pathOf(name));
    },
    read: async (name) =>
      existsSync(pathOf(name)) ? new Uint8Array(readFileSync(pathOf(name))) : null,
    remove: async (name) => rmSync(pathOf(name), { force: true }),
    list: async () => readdirSync(folder),
  };
}

export function openNodeKeyValues(folder: string): KeyValues {
  const files = openNodeFiles(folder);
  return {
    get: (key) => files.read(key).then((bytes) => bytes && Buffer.from(bytes).toString()),
    set: (key, value) => files.write(key, Buffer.from(value)),
    remove: (key) => files.remove(key),
  };
}
