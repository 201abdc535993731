import { deletionsOf, includesEdit } from '../../rules/documents/document';
import { parentIdOf } from '../../rules/entities';
import { writeRulesOf } from '../derived';
import { loadSlots, selectFamily, selectSlots } from '../store/slots';
import { readPosition } from '../sync/position';
import { getRecords } from './records';

// During a download a parent may still be to come. Otherwise one that is missing has been purged.
const outermost = (isDownloading) => `gone INDEXED BY recordsDeleted WHERE deletedAt IS NOT NULL AND entity NOT IN ('preferences', 'device')
    AND (parentId IS NULL OR coalesce((SELECT deletedAt IS NULL FROM records WHERE id = gone.parentId), ${isDownloading}))
  ORDER BY deletedAt DESC LIMIT ? OFFSET ?`;

const followedBy = (record) => writeRulesOf(record.entity).follows?.(record);

/** The ids of those that went by taking something back, unless another deletion, of one or of anything under it, may know more. */
const findHidden = async (db, slots) => {
  const takenBack = slots.filter(
    ({ entity, stored, document }) => !writeRulesOf(entity).isListedWhenDeleted(stored) && deletionsOf(document).length === 1
  );
  const hidden = new Set();
  for (const slot of takenBack) {
    const [deletion] = deletionsOf(slot.document);
    if ((await selectFamily(db, [slot])).every(({ document }) => includesEdit(deletionsOf(document), deletion))) hidden.add(slot.id);
  }
  return hidden;
};

const keepListed = async (db, slots) => {
  const followed = (
    await loadSlots(
      db,
      slots.flatMap(({ stored }) => followedBy(stored) ?? [])
    )
  ).filter(({ stored }) => stored.deletedAt);
  const hidden = await findHidden(db, [...slots, ...followed]);
  const records = slots.filter(({ id }) => !hidden.has(id)).map(({ stored }) => stored);
  const comingFirst = new Set(followed.map(({ id }) => id).filter((id) => !hidden.has(id)));
  return records.filter((record) => !comingFirst.has(followedBy(record)));
};

/**
 * [{ record, parent }] for all that is deleted and not yet purged, latest first. What lies under a deleted record, or follows one,
 * is listed once that one is back.
 */
export const listDeleted = async (db, limit) => {
  const clause = outermost(Boolean((await readPosition(db)).lacking));
  const listed = [];
  for (let offset = 0, page; listed.length < limit && (page = await selectSlots(db, clause, [limit, offset])).length; offset += limit)
    listed.push(...(await keepListed(db, page)));
  const parents = await getRecords(db, listed.map(parentIdOf));
  return listed.slice(0, limit).map((record) => ({ record, parent: parents[parentIdOf(record)] }));
};
