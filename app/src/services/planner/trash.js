import { parentIdOf } from '../../rules/entities';
import { TOMBSTONE_MS } from '../sync/purge';
import { getRecords } from './records';

/**
 * [{ record, parent }] for what was deleted in the last 90 days, latest first. What lies under a deleted record, or follows a
 * deleted hearing, is listed once that one is back; a hearing that went by undoing its postponement is not listed.
 */
export const listDeleted = async (store, limit) => {
  const records = await store.records(
    `SELECT data FROM records gone INDEXED BY recordsDeleted
     WHERE deletedAt > ? AND entity NOT IN ('header', 'preferences', 'device') AND data ->> 'undone' IS NOT 1
       AND NOT EXISTS (SELECT 1 FROM records WHERE id IN (gone.parentId, gone.data ->> 'previousId') AND deletedAt IS NOT NULL)
     ORDER BY deletedAt DESC LIMIT ?`,
    [store.now() - TOMBSTONE_MS, limit]
  );
  const parents = await getRecords(store, records.map(parentIdOf));
  return records.map((record) => ({ record, parent: parents[parentIdOf(record)] }));
};
