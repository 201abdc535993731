// Where a case stands: what its lawyer needs when the client rings.
import { addDays } from '../../rules/calendar/dates';
import { isOpen } from '../../rules/items';
import { lastDayOf } from '../../rules/items/days';
import { getNextItem } from './cases';

// More than a case has under way on one day.
const LOOKED_BACK = 20;

/** The latest of a case's hearings and meetings that is over by `today`, or only of those of one `entity`. Or null. */
const getLastItem = async (db, { caseId, today, entity = null }) => {
  const latest = await db.records(
    `SELECT data FROM live WHERE parentId = ? AND entity IN ('hearing', 'meeting') AND entity = coalesce(?, entity) AND sortKey < ?
       AND data ->> 'state' IS NOT iif(entity = 'meeting', 'cancelled', 'withdrawn') ORDER BY sortKey DESC LIMIT ${LOOKED_BACK}`,
    [caseId, entity, addDays(today, 1)]
  );
  return latest.find((item) => !isOpen(item) || lastDayOf(item) < today) ?? null;
};

const getMinutes = async (db, id) =>
  (
    await db.get(`SELECT data ->> 'text' AS text FROM live WHERE parentId = ? AND entity = 'note' AND data ->> 'isMinutes' ORDER BY sortKey DESC`, [
      id,
    ])
  )?.text;

/**
 * A case's `overdue` deadlines, after the critical ones that are overdue or due today; its records that are `disputed`; its `next` item and `nextHearing`, as
 * `getNextItem` gives them; and its `last` item, with any `minutes`, and `lastHearing`.
 */
export const readStanding = async (db, { caseId, today }) => {
  const [overdue, disputed, next, nextHearing, last, lastHearing] = await Promise.all([
    db.records(
      `SELECT data FROM live WHERE parentId = ? AND entity = 'deadline' AND +status = 'open' AND sortKey < ?
         AND (sortKey < ? OR data ->> 'critical') ORDER BY data ->> 'critical' IS NOT 1, sortKey`,
      [caseId, addDays(today, 1), today]
    ),
    db.records(`SELECT data FROM live WHERE review = 1 AND ? IN (+id, +parentId) AND data ->> '$.dispute.isAllAsked' IS NOT 1 ORDER BY sortKey`, [
      caseId,
    ]),
    getNextItem(db, { caseId, today }),
    getNextItem(db, { caseId, today, entity: 'hearing' }),
    getLastItem(db, { caseId, today }),
    getLastItem(db, { caseId, today, entity: 'hearing' }),
  ]);
  const minutes = last && (await getMinutes(db, last.id));
  return { overdue, disputed, next: next?.date >= today ? next : null, nextHearing, last, minutes, lastHearing };
};
