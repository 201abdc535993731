import { toHex } from '@exodus/bytes/hex.js';
import { t } from '@lingui/core/macro';
import filter from 'lodash/filter';
import reject from 'lodash/reject';
import { newDocument } from '../../rules/documents/document';
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { Refusal } from '../../rules/refusal';
import { digest } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';
import { selectSlots } from '../store/slots';
import { requireWhole } from '../sync/position';
import { readCopy } from './copies';
import { RECORDS_A_STEP } from './parts';

const AFTER_EVERY_ID = '\uffff';
const IN_RANGE = `WHERE id > ? AND id <= ? AND entity != '${NOT_BACKED_UP}' ORDER BY id LIMIT ${RECORDS_A_STEP + 1}`;

const staleRefusal = () =>
  Object.assign(new Refusal(t`Your planner has changed meanwhile, so nothing was restored. Look through the list again first.`), { isStale: true });

const emptySlotFor = ({ id, entity, parent, createdAt }) => ({ id, entity, document: newDocument(parent, createdAt) });

/**
 * Walks a copy and the store side by side, both in the order of ids, and asks `planFor(slot, wanted)` of each record in either.
 * `visit` gets the answers in batches, as [{ slot, plan }], with an empty slot for a record that the store lacks.
 * The copy's deleted records count as missing from it, and then go to `visitDeleted`. `onProgress` hears the share that is done.
 *
 * Returns the copy's `summary`, and a `fingerprint` of the records that differ. Given the one that was `previewed`, it refuses any other.
 */
export const compareWithCopy = async (db, copy, { planFor, visit, visitDeleted, onProgress, previewed }) => {
  await requireWhole(db);
  let [afterId, fingerprint] = ['', 'none'];

  const report = async (pairs) => {
    const differences = pairs
      .map(([slot, wanted]) => ({ slot: slot ?? emptySlotFor(wanted), plan: planFor(slot, wanted) }))
      .filter(({ plan }) => plan);
    if (!differences.length) return;
    fingerprint = toHex(await digest(fingerprint + JSON.stringify(differences.map(({ slot }) => [slot.id, slot.document.seen]))));
    await visit(differences);
  };

  const compareThrough = async (lastId, records) => {
    const unmatched = new Map(records.map((record) => [record.id, record]));
    for (let more = true; more;) {
      const slots = await selectSlots(db, IN_RANGE, [afterId, lastId]);
      more = slots.length > RECORDS_A_STEP;
      afterId = more ? slots[slots.length - 1].id : lastId;
      await report(slots.map((slot) => [slot, unmatched.get(slot.id)]));
      for (const { id } of slots) unmatched.delete(id);
      if (more) await letOthersRun();
    }
    await report([...unmatched.values()].map((wanted) => [undefined, wanted]));
  };

  const summary = await readCopy(db, copy, async (records, share) => {
    await compareThrough(records[records.length - 1].id, reject(records, 'deletedAt'));
    await visitDeleted?.(filter(records, 'deletedAt'));
    onProgress?.(share);
  });
  await compareThrough(AFTER_EVERY_ID, []);
  if (previewed && previewed !== fingerprint) throw staleRefusal();
  return { summary, fingerprint };
};
