// A listing is an item on one day: { item, legalCase, date, time, continues, dayNumber, dayCount }. `time` is the item's time on that
// day, which differs from `item.time` under a conflict. `continues` marks the end of an item from the evening before. `legalCase` is
// null when the case is deleted or has not arrived yet, and undefined for an item that has none. A hearing's `cover` is the contact
// who covers it, for as long as that contact is there.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { findClashes, findOverlaps, passesMidnight } from '../../../rules/calendar/clashes';
import { inDayOrder } from '../../../rules/calendar/courtList';
import { addDays, datesFrom } from '../../../rules/calendar/dates';
import { isCalledOff, isOpen, ITEM_KINDS, kindOf } from '../../../rules/items';
import { daysOf, isMidRange, lastDayOf, sittingDays } from '../../../rules/items/days';
import { readAsJson } from '../../store/sql';
import { readClosedDays } from '../deadlines/closedDays';
import { getRecord } from '../records';
import { listAbsences } from './personalEntries';

/** An item's `daysOf`, less the days in the middle of a trial on which its court is closed. */
export const listDaysOf = async (db, item) => {
  const kind = kindOf(item);
  const days = (kind?.daysOf ?? daysOf)(item);
  if (!kind?.inCourt || !days.some(isMidRange)) return days;
  const dates = days.filter(isMidRange).map(({ date }) => date);
  return sittingDays(days, await readClosedDays(db, { from: min(dates), to: max(dates), caseId: item.caseId }));
};

const LISTING = ['json_quote(day)', 'json_quote(time)', 'continues', 'item', `coalesce(owner, 'null')`];

const selectListings = async (db, source, params) => {
  const query = `SELECT day, agenda.time, continues, item.data AS item, owner.data AS owner
    FROM (${source}) agenda CROSS JOIN records item USING (key) LEFT JOIN live owner ON owner.id = agenda.caseId`;
  const listings = [];
  const spreads = new Map();
  for (const [date, time, continues, item, owner] of await readAsJson(db, LISTING, query, params)) {
    const listing = { item, legalCase: item.caseId && owner, date, time: time || undefined, continues: continues === 1 };
    if (item.coveredById && !isCalledOff(item)) listing.cover = await getRecord(db, item.coveredById);
    if (!spreads.has(item.id) && kindOf(item).daysOf(item).length > 1) spreads.set(item.id, keyBy(await listDaysOf(db, item), 'date'));
    const spread = spreads.get(item.id);
    if (!spread) listings.push(listing);
    else if (spread[date]) listings.push({ ...spread[date], ...listing });
  }
  return listings;
};

const byDay = (listings) => mapValues(groupBy(listings, 'date'), inDayOrder);

const listBetween = async (db, from, to, fromTime = '') =>
  byDay(await selectListings(db, 'SELECT * FROM agenda WHERE (day, time) >= (?, ?) AND day <= ?', [from, fromTime, to]));

/** What a day holds, untimed items first and then by time, in the same order on every device. */
export const listDay = async (db, date) => (await listBetween(db, date, date))[date] ?? [];

// An item with a duration is listed on the morning that it runs into. One that only counts as an hour is not.
const LAST_HOUR = '23:00';

const neighboursOf = (days, date) => ({ before: days[addDays(date, -1)], after: days[addDays(date, 1)] });

/** [{ date, listings }] for every day from `from` to `to`. A listing that clashes has `overlaps`: see `findOverlaps`. */
export const listDays = async (db, { from, to }) => {
  const days = await listBetween(db, addDays(from, -1), to, LAST_HOUR);
  if (days[to]?.some(passesMidnight)) days[addDays(to, 1)] = await listDay(db, addDays(to, 1));
  return datesFrom(from, to).map((date) => {
    const listings = days[date] ?? [];
    const overlaps = findOverlaps(listings, neighboursOf(days, date));
    for (const listing of listings) listing.overlaps = overlaps.get(listing.item.id);
    return { date, listings };
  });
};

/** { date, listings } */
export const readDay = async (db, date) => (await listDays(db, { from: date, to: date }))[0];

/** { [date]: listings }: of what will take place, at least the first `each` of every kind on each day, and every critical deadline. */
export const listFirstOfDays = async (db, { from, to, each }) =>
  byDay(
    await selectListings(
      db,
      `SELECT * FROM (SELECT *, rank() OVER (PARTITION BY day, entity ORDER BY time) AS place FROM agenda WHERE day BETWEEN ? AND ? AND counted)
       WHERE place <= ? OR key IN (SELECT key FROM lookups WHERE kind = 'critical' AND value <= ?)`,
      [from, to, each, to]
    )
  );

/**
 * What is still to happen or be done in active cases on these days, each on the first of them that it falls on. One that also takes
 * other days `runsBeyond`.
 */
export const listOpenBetween = async (db, { from, to }) => {
  const source = 'SELECT * FROM agenda WHERE day BETWEEN ? AND ? AND +open AND +caseId IS NOT NULL';
  const listings = (await selectListings(db, source, [from, to])).filter(({ legalCase }) => legalCase?.status !== 'archived');
  const firsts = uniqBy(sortBy(listings, ['date', 'time', 'item.id']), 'item.id');
  return firsts.map((listing) => ({ ...listing, runsBeyond: listing.item.date < from || lastDayOf(listing.item) > to }));
};

/** { date, listings } of the first day after `date` that holds anything still to happen or be done, with only that; or null. */
export const findNextOpenDay = async (db, date) => {
  const next = await db.get('SELECT day FROM agenda WHERE day > ? AND open ORDER BY day LIMIT 1', [date]);
  if (!next) return null;
  const listings = (await listDay(db, next.day)).filter(({ item, continues }) => !continues && isOpen(item));
  return listings.length ? { date: next.day, listings } : findNextOpenDay(db, next.day);
};

/**
 * For an item that is being timed ({ entity, id, caseId, date, time, durationMin, lastDate, room, coveredById }, all optional but the date): the
 * other `listings` of its days, its `clashes` among them, the `absences` that it falls in, and whether its day is `closed`.
 */
export const readDayHolds = async (db, item) => {
  const dates = (await listDaysOf(db, item)).filter(({ continues }) => !continues).map(({ date }) => date);
  const [from, to] = [dates[0], dates[dates.length - 1]];
  const [days, legalCase, cover, absences, closedDays] = await Promise.all([
    listBetween(db, addDays(from, -1), addDays(to, 1), LAST_HOUR),
    getRecord(db, item.caseId),
    getRecord(db, item.coveredById),
    listAbsences(db, { from, to }),
    readClosedDays(db, { from, to: from, caseId: item.caseId }),
  ]);
  const eachOnce = (listingsOn) => uniqBy(dates.flatMap(listingsOn), 'item.id');
  return {
    from,
    to,
    listings: eachOnce((date) => days[date] ?? []).filter((other) => other.item.id !== item.id && !isCalledOff(other.item)),
    clashes: cover ? [] : eachOnce((date) => findClashes({ item, legalCase }, days[date] ?? [], neighboursOf(days, date))),
    absences: cover ? [] : absences.filter(({ id }) => id !== item.id),
    closed: closedDays[from],
  };
};

const COUNTS = Object.keys(ITEM_KINDS).map((entity) => `count(*) FILTER (WHERE entity = '${entity}') AS ${entity}`);

/** [{ day, minutes, and a count for each kind }] for the days that have any. What is called off is not counted, nor is `exceptId`. */
export const countDays = async (db, from, to, exceptId) => {
  const where = `day BETWEEN ? AND ? AND counted ${exceptId ? 'AND key IS NOT (SELECT key FROM records WHERE id = ?)' : ''}`;
  const params = exceptId ? [from, to, exceptId] : [from, to];
  const [days, unsure] = await Promise.all([
    db.all(`SELECT day, sum(minutes) AS minutes, ${COUNTS} FROM agenda WHERE ${where} GROUP BY day`, params),
    db.all(
      `SELECT day, minutes, data FROM agenda INDEXED BY agendaIfSitting CROSS JOIN records USING (key) WHERE ifSitting = 1 AND ${where}`,
      params
    ),
  ]);
  if (!unsure.length) return days;

  for (const [data, rows] of Object.entries(groupBy(unsure, 'data'))) {
    const item = JSON.parse(data);
    const sitting = keyBy(await listDaysOf(db, item), 'date');
    for (const { day, minutes } of rows.filter((row) => !sitting[row.day])) {
      const counts = days.find((each) => each.day === day);
      counts[item.entity] -= 1;
      counts.minutes -= minutes;
    }
  }
  return days.filter((counts) => Object.keys(ITEM_KINDS).some((entity) => counts[entity]));
};
