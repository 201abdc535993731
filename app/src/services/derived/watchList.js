// The hearings that may need attention. Whether one does hangs on its case, so no index of a single record could pass over those in
// archived cases. One in dispute is in Needs review instead.
import { isLive } from '../../rules/documents/record';
import { IN_LIST } from '../store/sql';

/** All that the lists read of each kind of live record. A change to anything else costs no query. */
const FACTS = {
  case: ({ status }) => (status === 'archived' ? status : undefined),
  hearing: ({ caseId, state, postponedToId, dispute, date, time, lastDate, snoozedUntil }) =>
    state === 'scheduled' || (state === 'postponed' && !postponedToId)
      ? [caseId, state, !dispute, date, time, lastDate, snoozedUntil].join()
      : undefined,
};

const factsOf = (record) => (isLive(record) ? FACTS[record.entity]?.(record) : undefined);

const IN_CASES = `SELECT key FROM live WHERE parentId ${IN_LIST} AND entity = 'hearing' AND +status IN ('scheduled', 'undated')`;

const ADD = `
  INSERT OR FAIL INTO watchList
  SELECT item.key, item.status, max(item.sortKey, coalesce(item.data ->> 'lastDate', '')), coalesce(item.data ->> 'snoozedUntil', '')
  FROM live item LEFT JOIN live owner ON owner.id = item.parentId
  WHERE item.key ${IN_LIST} AND +item.entity = 'hearing' AND +item.status IN ('scheduled', 'undated')
    AND item.data -> 'dispute' IS NULL AND owner.status IS NOT 'archived'`;

const update = async (tx, changes) => {
  const changed = changes.filter(({ before, after }) => factsOf(before) !== factsOf(after));
  if (!changed.length) return;
  const caseIds = changed.filter(({ entity }) => entity === 'case').map(({ id }) => id);
  const inCases = caseIds.length ? await tx.all(IN_CASES, [JSON.stringify(caseIds)]) : [];
  const keys = JSON.stringify([...changed.filter(({ entity }) => entity === 'hearing'), ...inCases].map(({ key }) => key));
  await tx.all(`DELETE FROM watchList WHERE key ${IN_LIST}`, [keys]);
  await tx.all(ADD, [keys]);
};

export default {
  schema: [
    // `endsOn` is a hearing's last day, with its time if it has only the one.
    `CREATE TABLE watchList (key INTEGER PRIMARY KEY, status TEXT NOT NULL, endsOn TEXT NOT NULL, snoozedUntil TEXT NOT NULL)`,
    `CREATE INDEX watchListInOrder ON watchList (status, endsOn, snoozedUntil)`,
  ],
  entities: ['hearing'],
  update,
};
