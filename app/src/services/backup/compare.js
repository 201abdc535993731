import { newDocument } from '../../rules/documents/document';
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { letOthersRun } from '../platform/letOthersRun';
import { selectEntries } from '../store/entries';
import { readCopy } from './copies';

const PAGE = 1000;
const AFTER_EVERY_ID = '\uffff';

/**
 * Walks a copy and the store side by side, both in the order of ids, and hands `visit` the differences in batches:
 * [{ entry, plan }], where a record that the store lacks has a new, empty entry. Returns the copy's summary.
 */
export const compareWithCopy = async (db, copy, planFor, visit) => {
  let afterId = '';

  const report = (pairs) =>
    visit(
      pairs
        .map(([entry, wanted]) => ({
          entry: entry ?? { id: wanted.id, entity: wanted.entity, document: newDocument(wanted.parent, wanted.createdAt) },
          plan: planFor(entry, wanted),
        }))
        .filter(({ plan }) => plan)
    );

  const compareThrough = async (lastId, records) => {
    const unmatched = new Map(records.map((record) => [record.id, record]));
    for (let more = true; more;) {
      const entries = await selectEntries(db, `WHERE id > ? AND id <= ? AND entity != ? ORDER BY id LIMIT ${PAGE}`, [afterId, lastId, NOT_BACKED_UP]);
      more = entries.length === PAGE;
      afterId = more ? entries[PAGE - 1].id : lastId;
      await report(entries.map((entry) => [entry, unmatched.get(entry.id)]));
      for (const { id } of entries) unmatched.delete(id);
      await letOthersRun();
    }
    await report([...unmatched.values()].map((wanted) => [undefined, wanted]));
  };

  const summary = await readCopy(db, copy, (records) => compareThrough(records[records.length - 1].id, records));
  await compareThrough(AFTER_EVERY_ID, []);
  return summary;
};
