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

  // The first call saves a backup file, and later ones restore it.
  useFile: async ({ store, world }) => {
    if (world.file) return restoreCopy(store, await openBackupFile(store, world.file)).then(() => RESTORES);
    world.file = await saveBackupFile(store);
    return {};
  },

  ...imports,
};
