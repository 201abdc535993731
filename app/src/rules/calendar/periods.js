// A period is { from, to }, with both days in it. None is all time.
import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { date } from '../entities/fields';
import { Refusal } from '../refusal';
import { daysBetween, FIRST_DATE, LAST_DATE } from './dates';

const runsBackwards = () => t`The last day cannot be before the first.`;

/** Refuses a `lastDate` that lies before its `date`, or, in the words `tooLong`, one that makes more than `mostDays`. */
export const requireRange = ({ date: first, lastDate }, mostDays, tooLong) => {
  if (!lastDate) return;
  if (lastDate < first) throw new Refusal(runsBackwards(), 'lastDate');
  if (daysBetween(first, lastDate) >= mostDays) throw new Refusal(tooLong, 'lastDate');
};

/** The days of a period that is none. */
export const ALL_TIME = { from: FIRST_DATE, to: LAST_DATE };

export const yearPeriod = (year) => ({ from: `${year}-01-01`, to: `${year}-12-31` });

/** "All time", "2027", or "1 Mar 2027 – 5 Apr 2027". */
export const describePeriod = (period, formats) => {
  if (!period) return t`All time`;
  const year = period.from.slice(0, 4);
  const whole = yearPeriod(year);
  if (period.from === whole.from && period.to === whole.to) return year;
  return period.from === period.to ? formats.date(period.from) : `${formats.date(period.from)} – ${formats.date(period.to)}`;
};

export const periodSchema = (mostDays = Infinity) =>
  z
    .object({ from: date, to: date })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: runsBackwards })
    .refine(({ from, to }) => daysBetween(from, to) < mostDays, {
      path: ['to'],
      error: () => plural(mostDays, { one: 'Choose up to # day.', other: 'Choose up to # days.' }),
    });
