// A copy is a snapshot kept on this device, `{ id, key }`: the safety copy, or a backup fetched so as to restore it.
import { letOthersRun } from '../letOthersRun';
import { readMeta } from '../store/meta';
import { cutShort, damaged, partsOf } from './parts';

export const LAST_RESTORE = 'lastRestore';

export const addPart = (tx, id, part, data) => tx.all('INSERT INTO backupParts VALUES (?, ?, ?)', [id, part, data]);

/** Drops every copy but the safety copy of the last restore. */
export const dropSpareCopies = async (tx) =>
  tx.all('DELETE FROM backupParts WHERE snapshotId IS NOT ?', [(await readMeta(tx, LAST_RESTORE))?.copy.id ?? null]);

/** Keeps the parts that `fetchParts(keep)` hands over in order, so that no restore waits for a network or a file. */
export const fetchCopy = async (store, copy, fetchParts) => {
  await store.transaction(dropSpareCopies);
  let part = 0;
  try {
    await fetchParts((data) => store.transaction((tx) => addPart(tx, copy.id, part++, data)));
  } catch (error) {
    await store.transaction(dropSpareCopies);
    throw error;
  }
  return copy;
};

/** Hands `visit` the records, a part at a time, and returns the snapshot's summary. */
export const readCopy = async (db, copy, visit) => {
  const { open } = await partsOf(copy);
  const readPart = (part) => db.get('SELECT data FROM backupParts WHERE snapshotId = ? AND part = ?', [copy.id, part]);
  for (let part = 0; ; part++) {
    const row = await readPart(part);
    if (!row) throw cutShort();
    const { records, summary } = open(part, row.data);
    if (summary) {
      if (await readPart(part + 1)) throw damaged();
      return summary;
    }
    await visit(records);
    await letOthersRun();
  }
};
