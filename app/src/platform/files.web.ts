import { createStore, del, get, keys, promisifyRequest } from 'idb-keyval';

import type * as Phone from './files';

export const openFiles: typeof Phone.openFiles = async (folderName) => {
  const folder = createStore(`files-${folderName}`, 'files');
  return {
    write: (name, bytes) =>
      folder('readonly', ({ transaction: { db } }) => {
        // By default a browser reports a commit before it has reached the disk.
        const write = db.transaction('files', 'readwrite', { durability: 'strict' });
        write.objectStore('files').put(bytes, name);
        return promisifyRequest<undefined>(write);
      }),
    read: async (name) => (await get<Uint8Array>(name, folder)) ?? null,
    remove: (name) => del(name, folder),
    list: () => keys<string>(folder),
  };
};
