import { holdsRecords } from '../../rules/documents/snapshot';
import { countRecords } from '../planner/records';
import { readMeta, writeMeta } from '../store/meta';
import { dropSpareCopies, LAST_RESTORE } from './copies';
import { readLastRestore } from './restore';

const CLOUD = 'cloudBackups';
const FILE = 'backupFileSavedAt';

/** `{ lastAt, failures, error }` of an account's backups, as far as this device knows. */
const readCloudStatus = async (db, userId) => {
  const status = await readMeta(db, CLOUD);
  return status && status.userId === userId ? status : { userId, lastAt: null, failures: 0 };
};

/** `change(status)` gives the values that change. An idle sync calls this, so it writes only when there is news. */
export const noteCloudStatus = async (store, { userId }, change) => {
  const before = await readCloudStatus(store, userId);
  const after = { ...before, ...change(before) };
  if (JSON.stringify(before) === JSON.stringify(after)) return;
  await store.transaction(async (tx) => {
    await writeMeta(tx, CLOUD, after);
    tx.announce('backup');
  });
};

export const noteFileSaved = (store, at) =>
  store.transaction(async (tx) => {
    await writeMeta(tx, FILE, at);
    tx.announce('backup');
  });

export const readBackupStatus = async (store, userId) => ({
  cloud: await readCloudStatus(store, userId),
  fileSavedAt: await readMeta(store, FILE),
  restoredAt: (await readLastRestore(store, store.now()))?.at,
  hasRecords: holdsRecords(await countRecords(store)),
});

/** For when the planner's records are removed from this device: the safety copy holds them too. */
export const forgetBackups = async (tx) => {
  for (const name of [CLOUD, FILE, LAST_RESTORE]) await writeMeta(tx, name, undefined);
  await dropSpareCopies(tx);
  tx.announce('backup');
};
