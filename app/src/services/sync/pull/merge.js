import partition from 'lodash/partition';
import { mergeDocuments } from '../../../rules/documents/document';
import { documentToText } from '../../../rules/documents/documentText';
import { breaksRules } from '../../../rules/documents/fitness';
import { yieldToAccount } from '../../../rules/documents/restore';
import { loadSlots, queueSlots, saveSlots } from '../../store/slots';
import { IN_LIST, storeWarily } from '../../store/sql';
import { separateFromClones } from '../../upgrade/clones';
import { watchArrivals } from '../arrivals';
import { keepAside } from '../keptAside';

/** A record that then holds more than the server's copy is queued, and any other is not. Gives the slots that changed. */
const mergeReadable = async (tx, given, context) => {
  const ids = given.map(({ id }) => id);
  const locals = new Map((await loadSlots(tx, ids)).map((slot) => [slot.id, slot]));
  for (const row of given) row.local = locals.get(row.id);
  // A row that waited for its turn may find a later version of itself here.
  const rows = context.mayBeOvertaken ? given.filter(({ version, local }) => !(local?.version > version)) : given;
  for (const { local, document } of rows) if (local) local.document = yieldToAccount(local.document, document);
  await separateFromClones(tx, rows, context.stamp);
  const noteArrivals = await watchArrivals(tx, rows, context.lastKeyBefore);

  const [changed, ahead, level] = [[], [], []];
  for (const { id, entity, version, document, text, local } of rows) {
    if (!local) {
      changed.push({ id, entity, version, document, text });
      continue;
    }
    const slot = { ...local, version, document: mergeDocuments(document, local.document) };
    if (version !== local.version || text !== documentToText(local.document)) changed.push(slot);
    (slot.document === document ? level : ahead).push(slot);
  }
  await saveSlots(tx, changed);
  await noteArrivals();
  await queueSlots(tx, ahead, context.stamp);
  if (level.length) await tx.all(`DELETE FROM changeLog WHERE key ${IN_LIST}`, [JSON.stringify(level.map(({ key }) => key))]);
  await tx.all(`DELETE FROM keptAside WHERE +id ${IN_LIST} AND version <= (SELECT version FROM records WHERE id = keptAside.id)`, [
    JSON.stringify(ids),
  ]);
  return changed;
};

/** Merges rows that `readRow` has read into the store, and keeps aside those that it could not. Gives the slots that changed. */
export const mergeRows = async (tx, rows, context) => {
  const [readable, unreadable] = partition(rows, 'document');
  await keepAside(tx, unreadable);
  if (!context.warily) return mergeReadable(tx, readable, context);

  const changed = [];
  await storeWarily(tx, readable, {
    store: async (some) => changed.push(...(await mergeReadable(tx, some, context))),
    isUnfit: breaksRules,
    onUnfit: (row) => keepAside(tx, [{ ...row, reason: 'damaged' }]),
  });
  return changed;
};
