import partition from 'lodash/partition';
import { mergeDocuments } from '../../rules/documents/document';
import { documentToText } from '../../rules/documents/documentText';
import { forSlots, forgetSlots, loadSlots, queueSlots, saveSlots } from '../store/slots';
import { forRows, IN_LIST } from '../store/sql';
import { lastStamp } from '../store/stamps';
import { noteArrivals } from './arrivals';
import { readOwnIds, separateFromCopies } from './clones';
import { keepAside, readRow } from './keptAside';
import { movePosition, readPosition } from './position';
import { dropStagedPull, readStagedPull, takeStagedPage } from './staging';
import { vouchForWanted } from './vouching';

/** Merges readable rows into the store. A record that then holds more than the server's copy is queued, and any other is not. */
const mergeRows = async (tx, rows, context) => {
  const ids = rows.map(({ id }) => id);
  const locals = new Map((await loadSlots(tx, ids)).map((slot) => [slot.id, slot]));
  for (const row of rows) row.local = locals.get(row.id);
  await separateFromCopies(tx, rows, context);
  await noteArrivals(tx, rows, context.lastKeyBefore);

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
  await queueSlots(tx, ahead, context.stamp);
  await tx.all(`DELETE FROM changeLog WHERE key ${IN_LIST}`, [JSON.stringify(level.map(({ key }) => key))]);
  await tx.all(`DELETE FROM keptAside WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
};

/** A well-formed document can still hold what no record can, such as a hearing without a date. */
const isBadContent = (error) => error instanceof TypeError || error instanceof RangeError || /constraint|bind/i.test(error.message);

/** Halves the rows until it has found those that cannot be stored. */
const mergeRowsWarily = async (tx, rows, context) => {
  await tx.all('SAVEPOINT wary');
  try {
    await mergeRows(tx, rows, context);
  } catch (error) {
    if (!isBadContent(error)) throw error;
    await tx.all('ROLLBACK TO wary');
    context.ownIds = await readOwnIds(tx);
    const half = rows.length / 2;
    if (rows.length === 1) await keepAside(tx, [{ ...rows[0], reason: 'damaged' }]);
    else for (const part of [rows.slice(0, half), rows.slice(half)]) await mergeRowsWarily(tx, part, context);
  }
  await tx.all('RELEASE wary');
};

const noteOnServer = (tx, merged) =>
  forRows(
    tx,
    merged.filter(({ local }) => local).map(({ local }) => [local.key]),
    (values) => `INSERT OR IGNORE INTO keysOnServer ${values}`
  );

/** After a pull from 0: the server lost these records if its epoch changed, and otherwise purged their tombstones. */
const settleMissing = async (tx, { stamp, lastKeyBefore }, epochChanged) => {
  const missing = 'key <= ? AND key NOT IN keysOnServer AND id NOT IN (SELECT id FROM keptAside)';
  if (epochChanged) await forSlots(tx, missing, [lastKeyBefore], (slots) => queueSlots(tx, slots, stamp));
  else await forSlots(tx, `${missing} AND key NOT IN (SELECT key FROM changeLog)`, [lastKeyBefore], (slots) => forgetSlots(tx, slots));
  await tx.all('DELETE FROM keysOnServer');
};

const applyPages = async (tx, { store, wire, onProgress }, merge) => {
  const { epoch, known, since, from, count } = await readStagedPull(tx);
  const { lastKeyBefore } = await tx.get('SELECT coalesce(max(key), 0) AS lastKeyBefore FROM records');
  const position = await readPosition(tx);
  const epochChanged = epoch !== position.epoch;
  const rolledBack = epochChanged || position.rolledBack;
  const context = { stamp: await lastStamp(tx, store.now()), ownIds: await readOwnIds(tx), lastKeyBefore, rolledBack };
  if (from === 0) await tx.all('DELETE FROM keptAside');

  for (let done = 0, rows; (rows = await takeStagedPage(tx));) {
    wire.throwIfStopped();
    const [readable, unreadable] = partition(rows.map(readRow), 'document');
    await merge(tx, readable, context);
    await keepAside(tx, unreadable);
    if (from === 0) await noteOnServer(tx, readable);
    onProgress({ step: 'saving', done: (done += rows.length), total: count });
  }

  if (from === 0) await settleMissing(tx, context, epochChanged);
  if (count) await vouchForWanted(tx, context.stamp);
  await dropStagedPull(tx);
  await movePosition(tx, { epoch, known, since, rolledBack });
};

/** Applies a complete staged pull in one transaction, so that the store never shows a part of it. */
export const applyStagedPull = (run) =>
  run.store
    .transaction((tx) => applyPages(tx, run, mergeRows))
    .catch((error) => (isBadContent(error) ? run.store.transaction((tx) => applyPages(tx, run, mergeRowsWarily)) : Promise.reject(error)));
