import type { SyncPorts } from '@field-service/sync';
import { Directory, File, Paths } from 'expo-file-system';
import { v4 as uuid } from 'uuid';

const UNFINISHED = '.unfinished';

/** Files live under documents, which the system never empties, and no full path is ever stored. */
export const openFiles: SyncPorts['openFiles'] = async (folderName) => {
  const folder = new Directory(Paths.document, 'files', folderName);
  folder.create({ intermediates: true, idempotent: true });
  for (const entry of folder.list()) if (entry.name.endsWith(UNFINISHED)) entry.delete();

  return {
    async write(name, bytes) {
      const draft = new File(folder, uuid() + UNFINISHED);
      try {
        draft.write(bytes);
        await draft.move(new File(folder, name), { overwrite: true });
      } catch (error) {
        if (draft.exists) draft.delete();
        throw error;
      }
    },
    async read(name) {
      const file = new File(folder, name);
      return file.exists ? file.bytes() : null;
    },
    async remove(name) {
      const file = new File(folder, name);
      if (file.exists) file.delete();
    },
    async list() {
      return folder
        .list()
        .map(({ name }) => name)
        .filter((name) => !name.endsWith(UNFINISHED));
    },
  };
};
