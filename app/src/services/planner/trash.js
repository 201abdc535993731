import { parentIdOf } from '../../rules/entities';
import { writeRulesOf } from '../derived';
import { loadSlots } from '../store/slots';
import { getRecords } from './records';

const OUTERMOST = `SELECT data FROM records gone INDEXED BY recordsDeleted
  WHERE deletedAt IS NOT NULL AND entity NOT IN ('header', 'preferences', 'device')
    AND (parentId IS NULL OR EXISTS (SELECT 1 FROM live WHERE id = gone.parentId))
  ORDER BY deletedAt DESC LIMIT ? OFFSET ?`;

const followedBy = (record) => writeRulesOf(record.entity).follows?.(record);

const keepListed = async (db, records) => {
  const followed = await loadSlots(db, records.map(followedBy).filter(Boolean));
  const deletedIds = new Set(followed.filter(({ stored }) => stored.deletedAt).map(({ id }) => id));
  return records.filter((record) => writeRulesOf(record.entity).isListedWhenDeleted(record) && !deletedIds.has(followedBy(record)));
};

/**
 * [{ record, parent }] for all that is deleted and not yet purged, latest first. What lies under a deleted record, or follows one,
 * is listed once that one is back.
 */
export const listDeleted = async (db, limit) => {
  const listed = [];
  for (let offset = 0, page; listed.length < limit && (page = await db.records(OUTERMOST, [limit, offset])).length; offset += limit)
    listed.push(...(await keepListed(db, page)));
  const parents = await getRecords(db, listed.map(parentIdOf));
  return listed.slice(0, limit).map((record) => ({ record, parent: parents[parentIdOf(record)] }));
};
