// Where documents' sealed chunks are kept, beside the store. Each is a file of its own, since they may arrive in any order.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Dirs, FileSystem } from 'react-native-file-access';

export const openVault = (storeName) => {
  // iOS keeps Library/planner out of the system's backups. Android has no such folder, and backs up nothing of the app.
  const root = `${Dirs.LibraryDir ?? Dirs.DocumentDir}/planner/${storeName}-files`;
  const folderOf = (id) => `${root}/${encodeURIComponent(id).replace(/\./g, '%2E')}`;
  return {
    /** Undefined for a chunk that is not there. */
    read: async (id, index) => {
      const path = `${folderOf(id)}/${index}`;
      return (await FileSystem.exists(path)) ? fromBase64(await FileSystem.readFile(path, 'base64')) : undefined;
    },
    write: async (id, index, bytes) => {
      // Android refuses to make a folder that exists. Any other fault shows in the writing.
      await FileSystem.mkdir(folderOf(id)).catch(() => {});
      await FileSystem.writeFile(`${folderOf(id)}/${index}`, toBase64(bytes), 'base64');
    },
    list: async () => ((await FileSystem.exists(root)) ? (await FileSystem.ls(root)).map(decodeURIComponent) : []),
    remove: (id) => FileSystem.unlink(folderOf(id)),
  };
};
