import { toBase64 } from '@exodus/bytes/base64.js';
import chunk from 'lodash/chunk';
import { v4 as uuid } from 'uuid';
import { Refusal } from '../../rules/refusal';
import { applyPlan, planRestore, planUndo, SEQS_OF_A_RESTORE, vouchFor } from '../../rules/restore';
import { randomBytes } from '../cloud/sealing';
import { Draft } from '../store/draft';
import { queueEntries, saveEntries, selectEntries } from '../store/entries';
import { readMeta, writeMeta } from '../store/meta';
import { IN_LIST } from '../store/sql';
import { compareWithCopy } from './compare';
import { addPart, dropSpareCopies, LAST_RESTORE } from './copies';
import { pagesIn } from './pages';
import { writeSnapshot } from './snapshot';

// Well inside the 90 days for which the tombstones that an undo revives are kept.
export const UNDO_DAYS = 30;
const UNDO_MS = UNDO_DAYS * 24 * 60 * 60 * 1000;

const UNTOUCHED_ABOVE = `
  WITH RECURSIVE above(key) AS (
    SELECT key FROM changeLog JOIN live USING (key) WHERE seq = ?
    UNION
    SELECT earlier.key FROM above JOIN records below USING (key)
      JOIN live earlier ON earlier.id IN (below.parentId, iif(below.entity = 'hearing', below.data ->> 'previousId', NULL)))
  SELECT key FROM above LEFT JOIN changeLog USING (key) WHERE seq IS NOT ?`;

/** Returns the stamp of its edits, and how many records they changed. */
const writeDifferences = async (tx, copy, planFor, now) => {
  await tx.all('UPDATE device SET seq = seq + ?', [SEQS_OF_A_RESTORE]);
  const { stamp } = await Draft.open(tx, now);
  const save = async (entries) => {
    await saveEntries(tx, entries);
    await queueEntries(tx, entries, stamp);
  };

  let changed = 0;
  await compareWithCopy(tx, copy, planFor, async (differences) => {
    changed += differences.length;
    await save(differences.map(({ entry, plan }) => ({ ...entry, document: applyPlan(entry.document, plan, stamp) })));
  });

  // Like any edit, these vouch for their ancestors and earlier hearings; but not for deleted ones, which the snapshot lacks.
  for (const rows of chunk(await tx.all(UNTOUCHED_ABOVE, [stamp.seq, stamp.seq]), 1000)) {
    const entries = await selectEntries(tx, `WHERE key ${IN_LIST}`, [JSON.stringify(rows.map(({ key }) => key))]);
    await save(entries.map((entry) => ({ ...entry, document: vouchFor(entry.document, stamp) })));
  }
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
    const safetyCopy = { id: uuid(), key: toBase64(randomBytes(32)) };
    await writeSnapshot(pagesIn(tx), safetyCopy, { createdAt: at }, (part, data) => addPart(tx, safetyCopy.id, part, data));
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
