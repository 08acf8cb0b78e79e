import { randomUUID } from 'node:crypto';
import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Names are made by the server from ids and hashes, never from a user's text. */
export interface FileFolder {
  /** Resolves once the whole file is on disk. No reader ever sees part of one. */
  write(name: string, bytes: Buffer): Promise<void>;
  read(name: string): Promise<Buffer | null>;
}

export function folderFiles(folder: string): FileFolder {
  return {
    async write(name, bytes) {
      const path = join(folder, name);
      const partial = `${path}.${randomUUID()}.part`;
      await mkdir(dirname(path), { recursive: true, mode: 0o700 });
      try {
        await writeFile(partial, bytes, { mode: 0o600, flush: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
      // The new name must survive a power cut too. Windows cannot sync a folder, and need not.
      if (process.platform === 'win32') return;
      const parent = await open(dirname(path));
      await parent.sync().finally(() => parent.close());
    },
    read: (name) =>
      readFile(join(folder, name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
  };
}

export function memoryFiles(files = new Map<string, Buffer>()): FileFolder {
  return {
    write: async (name, bytes) => void files.set(name, bytes),
    read: async (name) => files.get(name) ?? null,
  };
}
