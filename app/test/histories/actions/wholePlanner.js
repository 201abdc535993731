import { backUpNow, listBackups, restoreBackup } from '../../../src/services/backup/cloudBackups';
import { restoreCopy, undoRestore } from '../../../src/services/backup/restore';
import { openBackupFile, saveBackupFile } from '../../planner';
import imports from './imports';

const RESTORES = { restores: true };

export default {
  backUp: ({ store, device }) => backUpNow(store, device.session).then(() => ({})),
  restore: async ({ store, device: { session }, choice }) => {
    const backups = await listBackups(session);
    return backups.length && restoreBackup(store, session, backups[choice % backups.length].id).then(() => RESTORES);
  },
  undoRestore: ({ store }) => undoRestore(store).then(() => RESTORES),

  // Stretching a passphrase takes as long as a whole history, so few have a file: the first call saves it, and the second restores it.
  useFile: async ({ store, world }) => {
    if (!world.hasFile) return undefined;
    if (!world.file) {
      world.file = await saveBackupFile(store);
      return {};
    }
    world.hasFile = false;
    return restoreCopy(store, await openBackupFile(store, world.file)).then(() => RESTORES);
  },

  ...imports,
};
