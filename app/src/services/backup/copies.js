// A copy is a snapshot `{ id, key }` kept on this device under a `name`: the safety copy, or a backup fetched so as to restore it.
import { v4 as uuid } from 'uuid';
import { letOthersRun } from '../platform/letOthersRun';
import { readMeta } from '../store/meta';
import { cutShort, damaged, partsOf } from './parts';

export const LAST_RESTORE = 'lastRestore';

export const addPart = (tx, { name }, part, data) => tx.all('INSERT INTO backupParts VALUES (?, ?, ?)', [name, part, data]);

/** Drops every copy but the safety copy of the last restore. */
export const dropSpareCopies = async (tx) =>
  tx.all('DELETE FROM backupParts WHERE copy IS NOT ?', [(await readMeta(tx, LAST_RESTORE))?.copy.name ?? null]);

/** Keeps the parts that `fetchParts(keep)` hands over in order, so that no restore waits for a network or a file. */
export const fetchCopy = async (store, snapshot, fetchParts) => {
  // A name of its own, because a fetch of the same snapshot that the user walked away from may still be under way.
  const copy = { ...snapshot, name: uuid() };
  await store.transaction(dropSpareCopies);
  let part = 0;
  try {
    await fetchParts((data) => store.transaction((tx) => addPart(tx, copy, part++, data)));
  } catch (error) {
    await store.transaction((tx) => tx.all('DELETE FROM backupParts WHERE copy = ?', [copy.name]));
    throw error;
  }
  return copy;
};

/** Hands `visit` the records, a part at a time, and returns the snapshot's summary. */
export const readCopy = async (db, copy, visit) => {
  const { open } = await partsOf(copy);
  const readPart = (part) => db.get('SELECT data FROM backupParts WHERE copy = ? AND part = ?', [copy.name, part]);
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
