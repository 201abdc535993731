// The deadlines that are out of step. Whether one is hangs on its anchor, its case, the rules and the closed days, so each is checked
// again when one of those changes, by the same rules that the screens use.
import chunk from 'lodash/chunk';
import { dateOfAnchor, deadlineAbove, faultOf, nextInChain, whyNoDate } from '../../rules/deadlines/ties';
import { isLive } from '../../rules/documents/record';
import deadlineEntity, { isTied } from '../../rules/entities/deadline';
import { isInDoubt } from '../../rules/items/days';
import { findOutOfStep } from '../counts/anchors';
import { COURT_SETTINGS, readCourts } from '../counts/courts';
import { forRows, IN_LIST } from '../store/sql';

const CHECKED_AT_ONCE = 100;

const rules = ({ countingMethod, countingRegion }) => countingMethod && `${countingMethod} ${countingRegion}`;

/** All that a check reads of each kind of live record. A change to anything else costs no query. */
const FACTS = {
  case: (record) => (record.status === 'archived' ? record.status : rules(record)),
  hearing: (record) => `${whyNoDate(record)} ${nextInChain(record)} ${dateOfAnchor(record)} ${isInDoubt(record)}`,
  deadline: (record) =>
    isTied(record)
      ? JSON.stringify([
          record.caseId,
          record.count,
          record.date,
          record.working,
          deadlineEntity.sortKey(record),
          record.snoozedUntil,
          record.snoozedOver,
          isInDoubt(record),
        ])
      : JSON.stringify([dateOfAnchor(record), record.working, isInDoubt(record)]),
  closedDay: (record) => `${record.date} ${record.lastDate} ${record.kind} ${record.everyCourt} ${rules(record)}`,
  preferences: (record) => (record.countingMethod || record.weekend) && `${rules(record)} ${record.weekend}`,
};

// A deleted hearing leads back to the one before it, so it matters too whether it is here at all.
const factsOf = (record) => (isLive(record) ? FACTS[record.entity]?.(record) : record?.previousId);

const wasOrIsTied = ({ entity, before, after }) => entity === 'deadline' && [before, after].some((record) => record && isTied(record));

// Any deadline of a circle may close or open it, for all the others.
const mayChangeCircle = ({ before, after }) => {
  const [was, is] = [before, after].map((record) => (isLive(record) ? deadlineAbove(record) : undefined));
  return was !== is;
};

const keysToCheck = async (tx, changed) => {
  const of = (...entities) => changed.filter(({ entity }) => entities.includes(entity));
  const farReaching = [...of('hearing'), ...of('deadline').filter(mayChangeCircle)];
  const caseIds = [...of('case').map(({ id }) => id), ...farReaching.map(({ before, after }) => (after ?? before).caseId)];
  // A move on another device can leave a deadline in another case than its anchor.
  const anchorIds = of('hearing', 'deadline').flatMap(({ id, before, after }) => [id, (after ?? before).chainId ?? id]);
  const rows = of(...COURT_SETTINGS).length
    ? await tx.all(`SELECT key FROM lookups WHERE kind = 'tiedInCase'`)
    : await tx.all(
        `SELECT key FROM lookups WHERE kind = 'tiedInCase' AND value ${IN_LIST}
         UNION ALL SELECT key FROM lookups WHERE kind = 'tiedTo' AND value ${IN_LIST}`,
        [JSON.stringify(caseIds), JSON.stringify(anchorIds)]
      );
  return [...new Set([...rows, ...changed.filter(wasOrIsTied)].map(({ key }) => key))];
};

const check = async (tx, keys, courtOf) => {
  const rows = await tx.all(
    `SELECT item.key, item.id, item.data AS item, owner.data AS owner
     FROM live item LEFT JOIN live owner ON owner.id = item.parentId WHERE item.key ${IN_LIST}`,
    [keys]
  );
  const keyOf = new Map(rows.map(({ id, key }) => [id, key]));
  const listings = rows.map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner) }));
  const found = (await findOutOfStep(tx, listings, courtOf)).map(({ deadline, ...fault }) => [
    keyOf.get(deadline.id),
    deadlineEntity.sortKey(deadline),
    (deadline.snoozedOver === faultOf(fault) && deadline.snoozedUntil) || '',
  ]);
  await tx.all(`DELETE FROM outOfStep WHERE key ${IN_LIST}`, [keys]);
  await forRows(tx, found, (values) => `INSERT OR FAIL INTO outOfStep ${values}`);
};

const update = async (tx, changes) => {
  const changed = changes.filter(({ before, after }) => factsOf(before) !== factsOf(after));
  const keys = changed.length ? await keysToCheck(tx, changed) : [];
  if (!keys.length) return;
  const courtOf = await readCourts(tx);
  for (const some of chunk(keys, CHECKED_AT_ONCE)) await check(tx, JSON.stringify(some), courtOf);
};

export default {
  schema: [
    // `snoozedUntil` is '' unless the deadline was snoozed over the fault that it has now.
    `CREATE TABLE outOfStep (key INTEGER PRIMARY KEY, sortKey TEXT NOT NULL, snoozedUntil TEXT NOT NULL)`,
    `CREATE INDEX outOfStepInOrder ON outOfStep (sortKey, key, snoozedUntil)`,
  ],
  entities: ['deadline'],
  update,
};
