// A court is the method and the calendar that hold for a case: { method, calendar, holidayNames?, problem? }.
import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import minBy from 'lodash/minBy';
import { addDays } from '../calendar/dates';
import { CountError } from '../counting/checkCount.js';
import { count as runCount } from '../counting/count.js';
import { openCourt } from '../counting/court.js';
import { toDay } from '../counting/days.js';
import { METHODS } from '../counting/methods/index.js';
import { KINDS } from '../counting/ownPeriod.js';
import { nameOfHoliday, nameOfRecess, recessNamed } from './words/closedDays';

const PLAIN = { method: 'plain' };

/** Counts as told, and knows only Saturday and Sunday. */
const PLAIN_COURT = openCourt(PLAIN);

const rulesOf = (record) =>
  record?.countingMethod && { method: record.countingMethod, region: record.countingRegion ?? METHODS[record.countingMethod]?.regions?.[0] };

const isSame = (one, other) => one.method === other.method && one.region === other.region;

export const hasOwnRules = (legalCase, preferences) => Boolean(rulesOf(legalCase)) && !isSame(rulesOf(legalCase), rulesOf(preferences) ?? PLAIN);

/**
 * What `openCourt` needs for a case, or with none for the usual court. The working week is the usual court's alone, and so is a
 * closed day that names no other: one court's closing must not lengthen the time in another.
 */
export const setupFor = (legalCase, { preferences, closedDays }) => {
  const usual = rulesOf(preferences) ?? PLAIN;
  const rules = rulesOf(legalCase) ?? usual;
  return {
    ...rules,
    weekend: isSame(rules, usual) ? preferences?.weekend : undefined,
    closedDays: closedDays.filter((closed) => closed.everyCourt || isSame(rulesOf(closed) ?? usual, rules)),
  };
};

/** Rules that a later release chose leave the days plain and the counting refused, rather than done by other rules. */
export const courtFrom = (setup, { holidaysOf, holidayNamesOf } = {}) => {
  try {
    return { ...openCourt(setup, holidaysOf), holidayNames: holidayNamesOf?.(setup.region) };
  } catch (error) {
    if (!(error instanceof CountError)) throw error;
    return { ...PLAIN_COURT, problem: error };
  }
};

/** The closed day that a working's date was moved on from, if it was. */
const unmovedEndOf = ({ date, steps }) => {
  const moved = findLast(steps, { step: 'moved', date });
  return moved?.from < date ? moved.from : undefined;
};

/** Whether two of these readings that agree on `other` give different dates. */
const differBeside = (readings, other) => readings.some((one) => readings.some((each) => each[other] === one[other] && each.date !== one.date));

/**
 * The working of a count from the date `start`, which is that of `anchor` if it has one, or a CountError. Where the date hangs on a
 * question that the count leaves open, this is the earliest date, and its last step is 'unasked'.
 */
export const workOut = (count, start, court, anchor) => {
  const { method, calendar, problem } = count.method === PLAIN.method ? PLAIN_COURT : court;
  if (problem) throw new CountError(problem.message, 'amount', problem.code);
  const answers = Object.keys(method.question?.answers ?? { [method.id]: true });
  const kinds = count.kind || count.period || method.id === PLAIN.method ? [count.kind] : KINDS;
  const unmovedStart = anchor?.working?.date === start ? unmovedEndOf(anchor.working) : undefined;
  const readings = (answers.includes(count.answer) ? [count.answer] : answers).flatMap((answer) =>
    kinds.map((kind) => ({ answer, kind, ...runCount({ ...count, kind, start, unmovedStart }, METHODS[answer], calendar) }))
  );
  const { date, steps } = minBy(readings, 'date');
  const about = [differBeside(readings, 'answer') && 'kind', differBeside(readings, 'kind') && 'answer'].filter(Boolean);
  return {
    method: method.id,
    ...(calendar.region && { region: calendar.region }),
    start,
    date,
    steps: about.length ? [...steps.filter(({ step }) => count.kind || step !== 'kind'), { step: 'unasked', date, about }] : steps,
  };
};

/** { working }, or { error } where the count cannot be made. */
export const tryCount = (...args) => {
  try {
    return { working: workOut(...args) };
  } catch (error) {
    if (!(error instanceof CountError)) throw error;
    return { error };
  }
};

/** Those of 'kind' and 'answer' that a working's date hangs on, and that its count leaves open. */
export const questionsOf = (working) => working?.steps.find(({ step }) => step === 'unasked')?.about ?? [];

/** { name?, weekend } for a day on which the court is closed. It may be so only `perhaps`, or for a `recess`, in which urgent matters go on. */
export const closedOn = (date, { method, calendar, holidayNames }) => {
  const { open, name, holiday, perhaps: doubt, closure, weekend } = calendar.on(toDay(date));
  if (holiday || closure) return { name: holiday ? nameOfHoliday(name, holidayNames) : name, weekend };
  const recess = !open && method.recess && recessNamed(method.recess(date));
  if (recess) return { name: nameOfRecess(recess), weekend, recess };
  const perhaps = nameOfHoliday(doubt, holidayNames);
  if (perhaps) return { name: t`${{ holiday: perhaps }} (unconfirmed)`, weekend, perhaps };
  return weekend ? { name, weekend } : undefined;
};

/** [before, after]: the nearest days on which the court is open. */
export const openDaysAround = (date, court) =>
  [-1, 1].map((step) => {
    let day = date;
    while (closedOn(day, court)) day = addDays(day, step);
    return day;
  });

/** The year of the first of these dates for which the holidays of the court's region are not known, if any. */
export const unknownYearOf = (dates, { calendar }) => calendar.region && dates.find((date) => !calendar.covers(toDay(date)))?.slice(0, 4);

export const describeHolidayGap = (dates, court) => {
  const year = unknownYearOf(dates, court);
  return year && t`Holidays for ${year} are not known`;
};
