// The records that this store holds and a pull from 0 did not bring. The server lost them if its epoch changed, and otherwise they
// were deleted so long ago that it has purged their tombstones.
import partition from 'lodash/partition';
import { addPurgedDeletion, editDocument } from '../../../rules/documents/document';
import { parentIdOf } from '../../../rules/entities';
import { forgetSlots, forSlots, idsAbove, queueSlots, saveSlots } from '../../store/slots';
import { IN_LIST } from '../../store/sql';
import { nextStamp } from '../../store/stamps';

const UNCONFIRMED = '+id IN unconfirmed AND id NOT IN (SELECT id FROM keptAside)';
const GONE = `+deletedAt IS NULL AND version > 0 AND ${UNCONFIRMED}`;

export const doubtAll = async (tx) => {
  await tx.all('INSERT OR IGNORE INTO unconfirmed SELECT id FROM records');
  await tx.all('DELETE FROM keptAside');
};

export const confirmRows = async (tx, rows) => {
  const ids = rows.filter(({ local }) => local).map(({ id }) => id);
  if (ids.length) await tx.all(`DELETE FROM unconfirmed WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
};

/** They build on no version of the server's any more. */
const sendAnew = async (tx, slots, stamp) => {
  await tx.all(`UPDATE records SET version = 0 WHERE id ${IN_LIST}`, [JSON.stringify(slots.map(({ id }) => id))]);
  await queueSlots(tx, slots, stamp);
};

/** Of the records that are gone, those with work in or under them that their deleter never saw, and all that hangs together with those. */
const findWanted = async (tx) => {
  const neighbours = new Map();
  const links = [];
  await forSlots(tx, GONE, [], (slots) => {
    for (const slot of slots) {
      neighbours.set(slot.id, []);
      links.push(...idsAbove(slot).map((above) => [slot.id, above]));
    }
  });
  if (!neighbours.size) return new Set();
  for (const [below, above] of links.filter(([, id]) => neighbours.has(id))) {
    neighbours.get(below).push(above);
    neighbours.get(above).push(below);
  }

  const worked = await tx.all(`SELECT id FROM records WHERE ${GONE} AND (key IN (SELECT key FROM changeLog) OR EXISTS (
    SELECT 1 FROM records child WHERE child.parentId = records.id
      AND iif(child.deletedAt IS NULL, child.version = 0 OR child.id NOT IN unconfirmed, child.key IN (SELECT key FROM changeLog))))`);
  const wanted = new Set(worked.map(({ id }) => id));
  for (const id of wanted) for (const neighbour of neighbours.get(id)) wanted.add(neighbour);
  return wanted;
};

/** The outermost of them are put up for review, as if their deletion had arrived. The vouch outlives that one, should it ever. */
const keepWanted = async (tx, slots, wanted, { purgedThrough }, stamp) => {
  const outermost = slots.filter(({ stored }) => !wanted.has(parentIdOf(stored)));
  for (const slot of outermost) slot.document = editDocument(addPurgedDeletion(slot.document, purgedThrough), stamp, { deleted: false }, () => false);
  await saveSlots(tx, outermost);
  await sendAnew(tx, slots, stamp);
};

/** Tombstones are left to this device's own purge. */
export const settleUnconfirmed = async (tx, pull, { now, stamp, epochChanged }) => {
  if (!(await tx.get('SELECT 1 FROM unconfirmed LIMIT 1'))) return;
  if (epochChanged) {
    await forSlots(tx, UNCONFIRMED, [], (slots) => sendAnew(tx, slots, stamp));
    return;
  }
  const wanted = await findWanted(tx);
  const vouch = wanted.size && (await nextStamp(tx, now));
  await forSlots(tx, GONE, [], async (slots) => {
    const [kept, unwanted] = partition(slots, ({ id }) => wanted.has(id));
    if (kept.length) await keepWanted(tx, kept, wanted, pull, vouch);
    await forgetSlots(tx, unwanted);
  });
};
