import { holdsRecords } from '../../rules/documents/snapshot';
import { countRecords } from '../planner/records';
import { readMeta, writeMeta } from '../store/meta';
import { BACKUP_TOPIC, readRestores, writeRestores } from './copies';

const CLOUD = 'cloudBackups';
const FILE = 'backupFileSavedAt';

export const NO_FAILURE = { failures: 0, error: undefined, failedAt: undefined, refused: undefined };

/** `{ lastAt, failures, error, failedAt, refused }` of an account's backups, as far as this device knows. */
export const readCloudStatus = async (db, userId) => {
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
    tx.announce(BACKUP_TOPIC);
  });
};

export const noteFileSaved = (store, at) =>
  store.transaction(async (tx) => {
    await writeMeta(tx, FILE, at);
    tx.announce(BACKUP_TOPIC);
  });

/** Null when no file was ever saved. */
export const readFileSavedAt = async (db) => (await readMeta(db, FILE)) ?? null;

export const readBackupStatus = async (store, userId) => ({
  cloud: await readCloudStatus(store, userId),
  fileSavedAt: await readFileSavedAt(store),
  restores: await readRestores(store),
  hasRecords: holdsRecords(await countRecords(store)),
});

/** For when the planner's records are removed from this device: the safety copies hold them too. */
export const forgetBackups = async (tx) => {
  for (const name of [CLOUD, FILE]) await writeMeta(tx, name, undefined);
  await writeRestores(tx, {});
};
