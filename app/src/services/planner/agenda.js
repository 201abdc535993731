import { findClashes, findOverlaps, passesMidnight } from '../../rules/calendar/clashes';
import { addDays } from '../../rules/calendar/dates';
import { isCalledOff } from '../../rules/items';

/**
 * What a day holds, untimed items first and then by time: [{ item, legalCase, time, continues }]. `time` is the item's time on
 * this day, which differs from `item.time` under a conflict. `continues` marks the end of an item from the evening before.
 * `legalCase` is null when the case is deleted or has not arrived yet.
 */
export const listDay = async (db, day, fromTime = '') =>
  (
    await db.all(
      `SELECT agenda.time, agenda.continues, item.data AS item, owner.data AS owner
       FROM agenda JOIN records item USING (key) LEFT JOIN live owner ON owner.id = agenda.caseId
       WHERE day = ? AND agenda.time >= ? ORDER BY agenda.time, agenda.key`,
      [day, fromTime]
    )
  ).map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner), time: row.time || undefined, continues: row.continues === 1 }));

// An item with a duration is listed on the morning that it runs into. A hearing without one is not, yet counts as an hour.
const LAST_HOUR = '23:00';

const listWithNeighbours = async (db, day, candidate = {}) => {
  const [entries, before] = await Promise.all([listDay(db, day), listDay(db, addDays(day, -1), LAST_HOUR)]);
  const runsOn = passesMidnight(candidate) || entries.some(({ item, time }) => passesMidnight({ time, durationMin: item.durationMin }));
  return { entries, before, after: runsOn ? await listDay(db, addDays(day, 1)) : [] };
};

/** { date, entries }, where each entry of `listDay` also says whether it `overlaps` another. */
export const readDay = async (db, date) => {
  const { entries, ...neighbours } = await listWithNeighbours(db, date);
  const overlapping = findOverlaps(entries, neighbours);
  return { date, entries: entries.map((entry) => ({ ...entry, overlaps: overlapping.has(entry.item.id) })) };
};

/** For a form: what else is on `date`, and the `clashes` that an item at `time` would have. */
export const readDayHolds = async (db, { date, exceptId, ...candidate }) => {
  const { entries, ...neighbours } = await listWithNeighbours(db, date, candidate);
  const isOther = ({ item }) => item.id !== exceptId && !isCalledOff(item);
  return { date, entries: entries.filter(isOther), clashes: findClashes(candidate, entries, neighbours).filter(isOther) };
};

/** [{ day, hearing, meeting, deadline }] for the days that have any. Postponed and cancelled items are not counted. */
export const countDays = (db, from, to) =>
  db.all(
    `SELECT day, sum(entity = 'hearing') AS hearing, sum(entity = 'meeting') AS meeting, sum(entity = 'deadline') AS deadline
     FROM agenda WHERE day BETWEEN ? AND ? AND counted GROUP BY day`,
    [from, to]
  );
