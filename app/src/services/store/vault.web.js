// In IndexedDB, since a page can write to the browser's file system only from Safari 26.
import { promisifyRequest } from 'idb-keyval';
import once from 'lodash/once';
import uniq from 'lodash/uniq';

const CHUNKS = 'chunks';

export const openVault = (storeName) => {
  const open = once(() => {
    const opening = indexedDB.open(`${storeName}-files`);
    opening.onupgradeneeded = () => opening.result.createObjectStore(CHUNKS);
    return promisifyRequest(opening);
  });

  const run = async (mode, ask) => {
    // Left to itself, a browser reports a write before it has reached the disk.
    const transaction = (await open()).transaction(CHUNKS, mode, { durability: 'strict' });
    const request = ask(transaction.objectStore(CHUNKS));
    await promisifyRequest(transaction);
    return request.result;
  };

  return {
    read: (id, index) => run('readonly', (chunks) => chunks.get([id, index])),
    write: (id, index, bytes) => run('readwrite', (chunks) => chunks.put(bytes, [id, index])),
    list: async () => uniq((await run('readonly', (chunks) => chunks.getAllKeys())).map(([id]) => id)),
    remove: (id) => run('readwrite', (chunks) => chunks.delete(IDBKeyRange.bound([id, 0], [id, Infinity]))),
  };
};
