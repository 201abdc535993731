// When a hearing sits: from its date and time, on each day that the court is open, up to its last day.
import { t } from '@lingui/core/macro';
import { addDays, daysBetween } from '../../../rules/calendar/dates';
import { requireRange } from '../../../rules/calendar/periods';
import { checkValues } from '../../../rules/entities/checkValues';
import { isCutShort } from '../../../rules/hearings/trials';
import { maySit, MOST_DAYS } from '../../../rules/items/days';
import { readClosedDays } from '../deadlines/closedDays';

export const SITTING = ['date', 'time', 'lastDate'];

export const checkSitting = ({ date, time, lastDate }) => {
  const sitting = checkValues('hearing', { date, time, lastDate: lastDate === date ? null : lastDate }, { partial: true });
  requireRange(sitting, MOST_DAYS, t`Choose a last day within two years of the first.`);
  return sitting;
};

const openDaysAfter = async (db, { caseId, date, span }) => {
  const closed = await readClosedDays(db, { from: date, to: addDays(date, span), caseId });
  return Array.from({ length: span }, (_, index) => addDays(date, index + 1)).filter((day) => maySit(closed[day]));
};

// Room for the weekends, and for a court's vacation that the new dates run into.
const SPARE_DAYS = 90;

/** How many days a trial sits after `date`, up to `lastDate`, which counts even if the court is closed. */
const countDaysAfter = async (db, { caseId, date, lastDate }) =>
  lastDate > date ? (await openDaysAfter(db, { caseId, date, span: daysBetween(date, lastDate) - 1 })).length + 1 : 0;

/** How many days of a hearing are still to be sat. */
const countDaysLeft = async (db, hearing) => {
  const { caseId, date, lastDate = date, listedUntil } = hearing;
  return isCutShort(hearing) ? countDaysAfter(db, { caseId, date: lastDate, lastDate: listedUntil }) : 1 + (await countDaysAfter(db, hearing));
};

/** The sitting of the days that `hearing` has left, once they start at `to`, which may give them another last day. */
export const moveSitting = async (db, hearing, { date, time, lastDate = hearing.lastDate }) => {
  const isAsGiven = (lastDate ?? undefined) !== hearing.lastDate || (date === hearing.date && !isCutShort(hearing));
  if (isAsGiven) return checkSitting({ date, time, lastDate });
  const start = checkSitting({ date, time });
  const moreDays = (await countDaysLeft(db, hearing)) - 1;
  if (moreDays < 1) return start;
  const open = await openDaysAfter(db, { caseId: hearing.caseId, date, span: 2 * moreDays + SPARE_DAYS });
  return checkSitting({ date, time, lastDate: open[moreDays - 1] ?? addDays(date, moreDays) });
};
