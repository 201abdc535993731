import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import { toTrace } from '../../rules/documents/traces';
import { addsLines } from '../../rules/history/lines';
import { writeHistory } from '../../rules/history/write';
import { loadSlots, queueSlots, saveSlots } from '../store/slots';
import { TOMBSTONE_MS } from '../sync/purge';

/** Brings in the History of a copy's `deleted` records, unless it is due to be purged. `by` is the restore's editor. */
export const restoreTraces = async (tx, deleted, { by, action }) => {
  const held = keyBy(await loadSlots(tx, map(deleted, 'id')), 'id');
  const slots = deleted.flatMap((record) => {
    const { id, entity, deletedAt, history } = record;
    const slot = held[id];
    if (!slot) return action.at - deletedAt < TOMBSTONE_MS ? { id, entity, document: toTrace(record, by) } : [];
    return addsLines(history, slot) ? { ...slot, document: writeHistory(slot, slot.document, { stamp: action, restored: history }) } : [];
  });
  await saveSlots(tx, slots);
  await queueSlots(tx, slots, action);
};
