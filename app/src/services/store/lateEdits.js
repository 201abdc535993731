import keyBy from 'lodash/keyBy';
import reject from 'lodash/reject';
import { newDocument, winnerOf } from '../../rules/documents/document';
import { carryLateEdits } from '../../rules/documents/merged';
import { PREFERENCES_ID } from '../../rules/entities/preferences';
import { loadSlots, queueSlots, saveSlots, selectSlots } from './slots';

const heirIdOf = ({ document }) => winnerOf(document, 'merge')[0];

// The preferences have one id on every device, and are made when first needed. Any other record that is missing is still to come.
const unmadeHeir = (id, { entity, document }) => id === PREFERENCES_ID && { id, entity, document: newDocument(undefined, document.createdAt) };

/** They go on through an heir that was merged in its turn, deleted or not. */
const passOn = async (tx, stamp, slots) => {
  const merged = slots.filter(({ stored }) => stored.mergedInto);
  if (!merged.length) return;
  const heirs = keyBy(await loadSlots(tx, merged.map(heirIdOf)), 'id');
  const changed = new Set();
  for (const slot of merged) {
    const heir = (heirs[heirIdOf(slot)] ??= unmadeHeir(heirIdOf(slot), slot));
    const document = heir && carryLateEdits(heir.document, slot);
    if (heir && document !== heir.document) changed.add(Object.assign(heir, { document }));
  }
  await saveSlots(tx, [...changed]);
  await queueSlots(tx, [...changed], stamp);
  await passOn(tx, stamp, [...changed]);
};

/** Passes what was edited on a record during its merge on to the one that it was merged into. Looks at saved `slots`, or with none at all. */
export const passOnLateEdits = async (tx, stamp, slots) =>
  passOn(tx, stamp, reject(slots ?? (await selectSlots(tx, 'WHERE id IN (SELECT id FROM merges)')), 'stored.deletedAt'));
