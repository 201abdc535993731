import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as uuid } from 'uuid';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { applyPlan, planRestore, planUndo, SEQS_OF_A_RESTORE, UNDO_DAYS, vouchFor } from '../../rules/documents/restore';
import { holdsRecords } from '../../rules/documents/snapshot';
import { Refusal } from '../../rules/refusal';
import { randomBytes } from '../cloud/sealing';
import { countRecords } from '../planner/records';
import { letOthersRun } from '../platform/letOthersRun';
import { queueEntries, saveEntries, selectEntries } from '../store/entries';
import { readMeta, writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { nextStamp } from '../store/stamps';
import { compareWithCopy } from './compare';
import { addPart, dropSpareCopies, LAST_RESTORE } from './copies';
import { pagesIn } from './pages';
import { writeSnapshot } from './snapshot';

const UNDO_MS = UNDO_DAYS * DAY_MS;

const UNTOUCHED_ABOVE = `
  WHERE id IN (SELECT parentId FROM live WHERE key ${IN_LIST} UNION SELECT data ->> 'previousId' FROM live WHERE key ${IN_LIST} AND entity = 'hearing')
    AND +deletedAt IS NULL AND NOT EXISTS (SELECT 1 FROM changeLog WHERE changeLog.key = records.key AND seq = ?)`;

const saveEdited = async (tx, entries, stamp) => {
  await saveEntries(tx, entries);
  await queueEntries(tx, entries, stamp);
};

/** Like any edits, these vouch for their ancestors and earlier hearings; but not for deleted ones, which the snapshot lacks. */
const vouchAbove = async (tx, stamp) => {
  const editedAfter = (key) => tx.all('SELECT key FROM changeLog WHERE key > ? AND seq = ? ORDER BY key LIMIT 1000', [key, stamp.seq]);
  for (let page = await editedAfter(0); page.length; page = await editedAfter(page[page.length - 1].key)) {
    for (let level = page; level.length;) {
      const keys = JSON.stringify(level.map(({ key }) => key));
      level = await selectEntries(tx, UNTOUCHED_ABOVE, [keys, keys, stamp.seq]);
      for (const entry of level) entry.document = vouchFor(entry.document, stamp);
      await saveEdited(tx, level, stamp);
    }
    await letOthersRun();
  }
};

/** Returns the stamp of its edits, and how many records they changed. */
const writeDifferences = async (tx, copy, planFor, now) => {
  await tx.all('UPDATE device SET seq = seq + ?', [SEQS_OF_A_RESTORE]);
  const stamp = await nextStamp(tx, now);
  const heldRecords = holdsRecords(await countRecords(tx));
  let changed = 0;
  await compareWithCopy(tx, copy, planFor, async (differences) => {
    changed += differences.length;
    const entries = differences.map(({ entry, plan }) => ({ ...entry, document: applyPlan(entry.document, plan, stamp) }));
    await saveEdited(tx, entries, stamp);
  });
  // In a planner that was empty, every record has just been written.
  if (heldRecords) await vouchAbove(tx, stamp);
  return { stamp, changed };
};

const setLastRestore = async (tx, lastRestore) => {
  await writeMeta(tx, LAST_RESTORE, lastRestore);
  await dropSpareCopies(tx);
  tx.announce('backup');
};

/** Makes the planner equal a fetched copy, in one transaction that first takes a safety copy. Returns how many records changed. */
export const restoreCopy = (store, copy) =>
  store.transaction(async (tx) => {
    const at = store.now();
    const safetyCopy = { name: uuid(), id: uuid(), key: toBase64(randomBytes(32)) };
    await writeSnapshot(pagesIn(tx), safetyCopy, { createdAt: at }, (part, data) => addPart(tx, safetyCopy, part, data));
    const { stamp, changed } = await writeDifferences(tx, copy, planRestore, at);
    // A restore that changed nothing must not cost the user the undo of the one before.
    await (changed ? setLastRestore(tx, { at, stamp, copy: safetyCopy }) : dropSpareCopies(tx));
    return changed;
  });

/** `{ at, stamp, copy }` of the restore that can be undone, or null. */
export const readLastRestore = async (db, now) => {
  const lastRestore = await readMeta(db, LAST_RESTORE);
  return lastRestore && now - lastRestore.at < UNDO_MS ? lastRestore : null;
};

/** Drops what a closed preview or an expired undo has left behind. */
export const tidyCopies = (store) =>
  store.transaction(async (tx) => {
    if (!(await readLastRestore(tx, store.now()))) await writeMeta(tx, LAST_RESTORE, undefined);
    await dropSpareCopies(tx);
  });

export const requireLastRestore = async (db, now) => {
  const lastRestore = await readLastRestore(db, now);
  if (!lastRestore) throw new Refusal('There is no restore to undo.');
  return lastRestore;
};

/** Takes back what the last restore wrote and nobody has changed since. Returns how many records changed. */
export const undoRestore = (store) =>
  store.transaction(async (tx) => {
    const { copy, stamp } = await requireLastRestore(tx, store.now());
    const { changed } = await writeDifferences(tx, copy, planUndo(stamp), store.now());
    await setLastRestore(tx, undefined);
    return changed;
  });
