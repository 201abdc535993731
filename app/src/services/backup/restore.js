import { toBase64 } from '@exodus/bytes/base64.js';
import { toHex } from '@exodus/bytes/hex.js';
import { t } from '@lingui/core/macro';
import { v4 as uuid } from 'uuid';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { newDocument } from '../../rules/documents/document';
import { applyPlan, planRestore, restoreStamp, UNDO_DAYS } from '../../rules/documents/restore';
import { holdsRecords } from '../../rules/documents/snapshot';
import { undoPlanner } from '../../rules/documents/undoRestore';
import { deviceRecordId } from '../../rules/entities/device';
import { addsLines } from '../../rules/history/lines';
import { writeHistory } from '../../rules/history/write';
import { Refusal } from '../../rules/refusal';
import { randomBytes } from '../cloud/sealing';
import { hasPassed, markTime } from '../store/age';
import { queueSlots, saveSlots } from '../store/slots';
import { nextStamp } from '../store/stamps';
import { findStrayDeletions } from '../sync/pull/movedAway';
import { compareWithCopy } from './compare';
import { addPart, readRestores, readSummary, writeRestores } from './copies';
import { pagesIn } from './pages';
import { writeSnapshot } from './snapshot';
import { restoreTraces } from './traces';

const UNDO_MS = UNDO_DAYS * DAY_MS;

/** The maker of a restore's edits. Releases up to 1.1.0 show this name in Needs review. */

// eslint-disable-next-line lingui/no-unlocalized-strings -- stored
const EDITOR = { name: ['Restored backup'], deleted: [false] };

/** An item that needs no `fields` written may still lack lines of History that the copy has. */
const withLines = (planFor) => (slot, wanted) => {
  const fields = planFor(slot, wanted);
  return (fields || (slot && addsLines(wanted?.history, slot))) && { fields, restored: wanted?.history };
};

/** Returns the stamp of its edits, and how many records they changed. */
const writeDifferences = async (tx, copy, planFor, { now, cause, ...options }) => {
  const action = await nextStamp(tx, now);
  const stamp = restoreStamp(toHex(randomBytes(6)), (await readSummary(tx, copy)).createdAt, action.at);
  const moved = [];
  const write = async (differences) => {
    const slots = differences.map(({ slot, plan: { fields, restored } }) => {
      const document = fields ? applyPlan(slot.document, fields, stamp) : slot.document;
      return { ...slot, document: writeHistory(slot, document, { stamp: action, cause, restored }) };
    });
    moved.push(...slots.filter(({ stored }, index) => stored && differences[index].plan.fields?.parent));
    await saveSlots(tx, slots);
    await queueSlots(tx, slots, action);
  };

  let changed = 0;
  const visit = (differences) => {
    changed += differences.filter(({ plan }) => plan.fields).length;
    return write(differences);
  };
  const visitDeleted = (deleted) => restoreTraces(tx, deleted, { by: stamp.by, action });
  await compareWithCopy(tx, copy, { planFor: withLines(planFor), visit, visitDeleted, ...options });
  // A deleted record that has just lost the case that it went with would be spared by the next pull, though the copy lacks it.
  const orphans = (await findStrayDeletions(tx, moved)).filter(({ slot }) => slot.stored.deletedAt);
  await write(orphans.map(({ slot }) => ({ slot, plan: { fields: { deleted: [true] } } })));
  const editor = { id: deviceRecordId(stamp.by), entity: 'device', document: newDocument(undefined, stamp.at) };
  if (changed) await write([{ slot: editor, plan: { fields: EDITOR } }]);
  return { stamp, changed };
};

/**
 * Makes the planner equal a fetched copy, in one transaction that first takes a safety copy. Returns how many records changed.
 * `options` are `onProgress` and `previewed`, as `compareWithCopy` takes them.
 */
export const restoreCopy = (store, copy, options) =>
  store.transaction(async (tx) => {
    const now = store.now();
    const safetyCopy = { name: uuid(), id: uuid(), key: toBase64(randomBytes(32)) };
    const { counts } = await writeSnapshot(pagesIn(tx), safetyCopy, { createdAt: now }, (part, data) => addPart(tx, safetyCopy, part, data));
    const files = (await tx.all('SELECT file FROM attachments WHERE deletedAt IS NULL')).map(({ file }) => file);
    const { stamp, changed } = await writeDifferences(tx, copy, planRestore, { now, cause: 'restore', ...options });

    const { last, earlier } = await readRestores(tx);
    const made = { at: now, mark: await markTime(tx, now), stamp, copy: safetyCopy, files, wasEmpty: !holdsRecords(counts) };
    // A restore that changed nothing must not cost the user the undo of the one before.
    await writeRestores(tx, changed ? { last: made, earlier: last && !last.wasEmpty ? [last, ...earlier] : earlier } : { last, earlier });
    return changed;
  });

/** Drops what a closed preview has left behind, and the safety copies whose time has surely passed. */
export const tidyCopies = (store) =>
  store.transaction(async (tx) => {
    const now = store.now();
    const stillKept = async (restores) => {
      const kept = [];
      for (const restore of restores) {
        // One made by 1.0.0 starts to age here.
        const mark = restore.mark ?? (await markTime(tx, now));
        if (!(await hasPassed(tx, mark, UNDO_MS, now))) kept.push({ ...restore, mark });
      }
      return kept;
    };
    const { last, earlier } = await readRestores(tx);
    await writeRestores(tx, { last: (await stillKept(last ? [last] : []))[0], earlier: await stillKept(earlier) });
  });

/** `{ copy, planFor }` of the undo of the last restore. */
export const planUndo = async (db) => {
  const { last } = await readRestores(db);
  if (!last) throw new Refusal(t`There is no restore to undo.`);
  const { survey, plan } = undoPlanner(last.stamp);
  await compareWithCopy(db, last.copy, { planFor: survey });
  return { copy: last.copy, planFor: plan };
};

/** Takes back what the last restore wrote and nobody has worked on since. Returns how many records changed. */
export const undoRestore = (store, options) =>
  store.transaction(async (tx) => {
    const { copy, planFor } = await planUndo(tx);
    const { changed } = await writeDifferences(tx, copy, planFor, { now: store.now(), cause: 'undoRestore', ...options });
    await writeRestores(tx, { earlier: (await readRestores(tx)).earlier });
    return changed;
  });
