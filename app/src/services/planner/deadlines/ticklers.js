// Advance dates and days of review: see rules/deadlines/ticklers.js.
import minBy from 'lodash/minBy';
import sortBy from 'lodash/sortBy';
import { addDays } from '../../../rules/calendar/dates';
import { advanceDateOf, isAdvanceDone, MOST_DAYS_BACK } from '../../../rules/deadlines/ticklers';
import { dueDateOf } from '../../../rules/entities/deadline';
import { readCourts } from '../../counts/courts';
import { listWithCases, lookUp } from '../records';

/** The listings, with the `advanceDate` of each that has one. */
export const withAdvanceDates = async (db, listings) => {
  if (!listings.some(({ item }) => item.advanceDays)) return listings;
  const courtOf = await readCourts(db);
  const dated = async (listing) => ({ ...listing, advanceDate: advanceDateOf(listing.item, await courtOf(listing.legalCase)) });
  return Promise.all(listings.map((listing) => (listing.item.advanceDays ? dated(listing) : listing)));
};

const FILED = 'item.key IN (SELECT key FROM lookups WHERE kind = ? AND value BETWEEN ? AND ?)';

/** The ticklers from one day to another, outside the archive, but for those of deadlines that are not `dueAfter` a day. */
export const listTicklersBetween = async (db, { from, to, dueAfter = from }) => {
  const advances = await listWithCases(db, `WHERE ${FILED} AND +item.sortKey >= ?`, [
    'advance',
    from,
    addDays(to, MOST_DAYS_BACK),
    addDays(dueAfter, 1),
  ]);
  const reviews = await listWithCases(db, `WHERE ${FILED}`, ['review', from, to]);
  const ticklers = [
    ...(await withAdvanceDates(db, advances)).map(({ advanceDate, ...listing }) => ({
      ...listing,
      date: advanceDate,
      done: isAdvanceDone(listing.item),
    })),
    ...reviews.map(({ item, legalCase }) => ({ item, legalCase: item.entity === 'case' ? item : legalCase, date: item.reviewOn, done: false })),
  ];
  const isWanted = ({ legalCase, date }) => legalCase?.status === 'active' && from <= date && date <= to;
  return sortBy(ticklers.filter(isWanted), ['item.date', 'date', 'item.id']);
};

/** Those of one day. Today also has those that were missed, for as long as their deadline is still to come. */
export const listTicklers = async (db, { date, today }) =>
  (await listTicklersBetween(db, { from: date === today ? '' : date, to: date, dueAfter: date })).filter(
    (tickler) => tickler.date === date || !tickler.done
  );

/** The tick is for the due date as it stands, so a deadline that moves has its advance date to come again. */
export const setAdvanceDone = (draft, shown, done) => draft.update(shown, { advanceDoneFor: done ? dueDateOf(shown) : null });

/** For a case or a to-do; with null, it has been reviewed. */
export const setReviewOn = (draft, shown, reviewOn) => draft.update(shown, { reviewOn });

/** The first day on which a case, or a to-do in it, is to be reviewed; null if there is none. */
export const firstReviewIn = (caseId) =>
  `(SELECT min(reviewed.data ->> 'reviewOn') FROM lookups CROSS JOIN records reviewed USING (key) WHERE kind = 'reviewInCase' AND value = ${caseId})`;

/** The record that has that day, or null. */
export const readFirstReview = async (db, caseId) => minBy(await lookUp(db, 'reviewInCase', caseId), 'reviewOn') ?? null;
