import once from 'lodash/once';
import { wallClockAt } from '../rules/calendar/dates';
import { ENTITIES } from '../rules/entities';
import * as file from '../services/backup/backupFile';
import * as cloud from '../services/backup/cloudBackups';
import { BACKUP_TOPIC } from '../services/backup/copies';
import { previewRestore, previewUndo } from '../services/backup/preview';
import * as restore from '../services/backup/restore';
import { noteFileSaved, readBackupStatus } from '../services/backup/status';
import { saveFile, withPickedFile } from '../services/platform/files';
import { takeTurn } from '../services/sync/turns';
import { readDeviceName, withSession, withStoreAndSession } from './cloudAccount';
import { queryHook, withStore } from './core/queries';

export const useBackupStatus = queryHook(readBackupStatus, { reads: [BACKUP_TOPIC, ...ENTITIES.keys()] });

/** It takes its turn among the syncs, so that it neither doubles an automatic backup nor outlasts a sign-out. */
export const backUpNow = withStoreAndSession((store, session) => takeTurn(store, (signal) => cloud.backUpNow(store, session, { signal })));

export const listBackups = withSession(cloud.listBackups);

export const fetchBackup = withStoreAndSession(cloud.fetchBackup);

/** False on cancel. */
export const saveBackupFile = withStore(async (store, { passphrase }) => {
  const at = store.now();
  const device = await readDeviceName();
  const saved = await saveFile({
    name: `planner-backup-${wallClockAt(at).date}.lcpbackup`,
    type: 'application/octet-stream',
    fill: (append) => file.writeBackupFile(store, { passphrase, device }, append),
  });
  if (saved) await noteFileSaved(store, at);
  return saved;
});

/** `{ name, header }`, or null on cancel. */
export const pickBackupFile = () =>
  withPickedFile({ maxBytes: Infinity }, async (picked) => ({ name: picked.name, header: await withStore(file.fetchBackupFile)(picked) }));

export const { unlockBackupFile } = file;

/** What restoring `copy` would do; without one, what "Undo restore" would. */
export const preview = withStore((store, copy, options) =>
  copy ? previewRestore(store, copy, wallClockAt().date, options) : previewUndo(store, wallClockAt().date, options)
);

export const restoreCopy = withStore(restore.restoreCopy);

export const undoRestore = withStore(restore.undoRestore);

/** Once a launch, when no restore can be under way yet. A failure only leaves the tidying to the next launch. */
export const tidyCopies = once(() => withStore(restore.tidyCopies)().catch(() => {}));
