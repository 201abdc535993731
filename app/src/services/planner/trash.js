import { isTrace } from '../../rules/documents/traces';
import { parentIdOf } from '../../rules/entities';
import { writeRulesOf } from '../derived';
import { loadSlots, selectSlots } from '../store/slots';
import { readPosition } from '../sync/position';
import { getRecords } from './records';

// What went because the step that made it was taken back, no user deleted. It is listed only as the way to something that one did.
const BY_USER = `deletedAt IS NOT NULL AND deletedAt IS NOT data ->> 'undoneAt'`;
const ABOVE_THOSE = `WITH RECURSIVE above (id) AS (
  SELECT parentId FROM records child WHERE ${BY_USER} AND deletedAt != (SELECT deletedAt FROM records WHERE id = child.parentId)
  UNION SELECT parentId FROM above JOIN records USING (id)) SELECT id FROM above`;

// During a download a parent may still be to come. Otherwise one that is missing has been purged.
const outermost = (isDownloading) => `gone INDEXED BY recordsDeleted WHERE deletedAt IS NOT NULL AND entity NOT IN ('preferences', 'device')
    AND (${BY_USER} OR id IN (${ABOVE_THOSE}))
    AND (parentId IS NULL OR coalesce((SELECT deletedAt IS NULL FROM records WHERE id = gone.parentId), ${isDownloading}))
  ORDER BY deletedAt DESC LIMIT ? OFFSET ?`;

const followedBy = (record) => writeRulesOf(record.entity).follows?.(record);

const keepListed = async (db, slots) => {
  const records = slots.filter(({ document }) => !isTrace(document)).map(({ stored }) => stored);
  const followed = await loadSlots(db, records.map(followedBy).filter(Boolean));
  const comingFirst = followed.filter(({ stored }) => stored.deletedAt).map(({ id }) => id);
  return records.filter((record) => !comingFirst.includes(followedBy(record)));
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
