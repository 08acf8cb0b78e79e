import { memoryFiles } from '../storage/fileFolder';
import { migrate } from '../storage/migrations/migrate';
import { openSqliteMemory } from '../storage/sqlite';

/** In-memory storage that can be backed up and put back under a running server. */
export async function restorableStorage() {
  let database = openSqliteMemory();
  let files = new Map();
  await migrate(database);
  return {
    read: (work) => database.read(work),
    glance: (work) => database.glance(work),
    write: (work) => database.write(work),
    close: () => database.close(),
    get files() {
      return memoryFiles(files);
    },
    backUp: async () => ({ image: await database.serialize(), files: new Map(files) }),
    async restore(backup) {
      const old = database;
      database = openSqliteMemory(backup.image);
      files = new Map(backup.files);
      await old.close();
    },
  };
}
