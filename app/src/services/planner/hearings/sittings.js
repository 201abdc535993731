// When a hearing sits: from its date and time, on each day that the court is open, up to its last day.
import { addDays, daysBetween } from '../../../rules/calendar/dates';
import { requireRange } from '../../../rules/calendar/periods';
import { checkValues } from '../../../rules/entities/checkValues';
import { MOST_DAYS } from '../../../rules/items/days';
import { readClosedDays } from '../deadlines/closedDays';

export const SITTING = ['date', 'time', 'lastDate'];

export const checkSitting = ({ date, time, lastDate }) => {
  const sitting = checkValues('hearing', { date, time, lastDate: lastDate === date ? null : lastDate }, { partial: true });
  requireRange(sitting, MOST_DAYS, 'Choose a last day within two years of the first.');
  return sitting;
};

const openDaysAfter = async (db, { caseId, date, span }) => {
  const closed = await readClosedDays(db, { from: date, to: addDays(date, span), caseId });
  return Array.from({ length: span }, (_, index) => addDays(date, index + 1)).filter((day) => !closed[day]);
};

// Room for the weekends, and for a court's vacation that the new dates run into.
const SPARE_DAYS = 90;

/** The sitting of `hearing` once it starts at `to`. Unless `to` gives it another last day, it keeps its number of sitting days. */
export const moveSitting = async (db, hearing, { date, time, lastDate = hearing.lastDate }) => {
  if (!lastDate || lastDate !== hearing.lastDate) return checkSitting({ date, time, lastDate });
  const start = checkSitting({ date, time });
  const { caseId } = hearing;
  const span = daysBetween(hearing.date, lastDate);
  if (span <= 0) return start;
  if (date === hearing.date) return { ...start, lastDate };
  const between = await openDaysAfter(db, { caseId, date: hearing.date, span: span - 1 });
  const open = await openDaysAfter(db, { caseId, date, span: span + SPARE_DAYS });
  return checkSitting({ date, time, lastDate: open[between.length] ?? addDays(date, span) });
};
