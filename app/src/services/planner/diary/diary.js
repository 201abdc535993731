// What the Agenda's pages and the date picker read.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import max from 'lodash/max';
import { isCourtList, isInCourt } from '../../../rules/calendar/courtList';
import { addDays, datesFrom } from '../../../rules/calendar/dates';
import { sumUpDay } from '../../../rules/calendar/load';
import { takingPlace } from '../../../rules/calendar/spread';
import { remarkOnCritical } from '../../../rules/deadlines/critical';
import { remarkOnTicklers } from '../../../rules/deadlines/ticklers';
import { dueDateOf } from '../../../rules/entities/deadline';
import { describeHolidayGap, readClosedDays } from '../deadlines/closedDays';
import { listCritical } from '../deadlines/deadlines';
import { listTicklersBetween } from '../deadlines/ticklers';
import { findPrevious } from '../hearings/chains';
import { countDays, findNextOpenDay, listDays, listFirstOfDays, readDay } from './agenda';
import { listAbsences } from './personalEntries';

/**
 * { from, to, days, gap }, with each day as `sumUpDay` gives it, and a `gap` where the holidays are not known. `caseId` picks that
 * case's closed days; `exceptId` is not counted.
 */
export const readLoads = async (db, { from, to, caseId, exceptId }) => {
  const [counts, closedDays, gap, absences] = await Promise.all([
    countDays(db, from, to, exceptId),
    readClosedDays(db, { from, to, caseId }),
    describeHolidayGap(db, { from, to, caseId }),
    listAbsences(db, { from, to }),
  ]);
  const rows = keyBy(counts, 'day');
  const others = absences.filter(({ id }) => id !== exceptId);
  return { from, to, gap, days: datesFrom(from, to).map((date) => sumUpDay({ date, row: rows[date], closed: closedDays[date], absences: others })) };
};

const withPreviousDates = async (db, listings) => {
  const ids = listings.filter(isInCourt).map(({ item }) => item.id);
  const previous = await findPrevious(db, ids);
  return listings.map((listing) => ({ ...listing, previousDate: previous[listing.item.id]?.date }));
};

/** { date, listings, next }. An empty day has the listing that comes `next`, after it and after `today`. */
export const readDayPage = async (db, { date, today }) => {
  const day = await readDay(db, date);
  if (isCourtList(day.listings)) return { ...day, listings: await withPreviousDates(db, day.listings) };
  if (day.listings.length) return day;
  return { ...day, next: (await findNextOpenDay(db, max([date, addDays(today, -1)])))?.listings[0] ?? null };
};

/** { date, closed, gap }. It is apart from the day's page, so that a launch does not wait for the holidays to load. */
export const readHoliday = async (db, date) => {
  const range = { from: date, to: date };
  const [closedDays, gap] = await Promise.all([readClosedDays(db, range), describeHolidayGap(db, range)]);
  return { date, closed: closedDays[date], gap };
};

const MOST_TICKLERS_NAMED = { week: 2, month: 1 };

const readLoadsWithTicklers = async (db, range, mostNamed) => {
  const [loads, ticklers] = await Promise.all([readLoads(db, range), listTicklersBetween(db, range)]);
  const byDay = groupBy(ticklers, 'date');
  return { ...loads, days: loads.days.map((day) => ({ ...day, remarks: [...day.remarks, ...remarkOnTicklers(byDay[day.date], mostNamed)] })) };
};

/** `readLoads`, where each day also remarks on its critical deadlines, advance dates and reviews. */
export const readMonth = async (db, { from, to }) => {
  const [loads, critical] = await Promise.all([
    readLoadsWithTicklers(db, { from, to }, MOST_TICKLERS_NAMED.month),
    listCritical(db, addDays(from, -1), to),
  ]);
  const isCritical = ({ date }) => critical.some(({ item }) => dueDateOf(item) === date);
  return { ...loads, days: loads.days.map((day) => (isCritical(day) ? { ...day, remarks: [remarkOnCritical(), ...day.remarks] } : day)) };
};

/** `readLoads`, where each day remarks on its advance dates and reviews, and has the `listings` that will take place: all of them, or the first `each` of every kind. */
export const readSpread = async (db, { from, to, each }) => {
  const readListings = async () =>
    each ? listFirstOfDays(db, { from, to, each }) : mapValues(keyBy(await listDays(db, { from, to }), 'date'), 'listings');
  const mostNamed = MOST_TICKLERS_NAMED[each ? 'month' : 'week'];
  const [loads, listings] = await Promise.all([readLoadsWithTicklers(db, { from, to }, mostNamed), readListings()]);
  return { ...loads, days: loads.days.map((day) => ({ ...day, listings: takingPlace(listings[day.date], day.absenceIds) })) };
};
