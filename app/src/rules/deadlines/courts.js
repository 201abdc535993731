// A court is the method and the calendar that hold for a case: { method, calendar, problem? }.
import minBy from 'lodash/minBy';
import { addDays, weekdayOf } from '../calendar/dates';
import { CountError } from '../counting/checkCount.js';
import { openCourt } from '../counting/court.js';
import { toDay } from '../counting/days.js';
import { count as runCount } from '../counting/engine.js';
import { METHODS } from '../counting/methods/index.js';
import { WEEKDAYS } from '../entities/preferences';

const PLAIN = { method: 'plain' };

/** Counts as told, and knows only Saturday and Sunday. */
const PLAIN_COURT = openCourt(PLAIN);

const rulesOf = (record) =>
  record?.countingMethod && { method: record.countingMethod, region: record.countingRegion ?? METHODS[record.countingMethod]?.regions?.[0] };

const isSame = (one, other) => one.method === other.method && one.region === other.region;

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
    closedDays: closedDays.filter((closed) => isSame(rulesOf(closed) ?? usual, rules)),
  };
};

/** Rules that a later release chose leave the days plain and the counting refused, rather than done by other rules. */
export const courtFrom = (setup, holidaysOf) => {
  try {
    return openCourt(setup, holidaysOf);
  } catch (error) {
    if (!(error instanceof CountError)) throw error;
    return { ...PLAIN_COURT, problem: 'This version of the planner does not know these counting rules. Update it, or choose others.' };
  }
};

/**
 * The working of a count from the date `start`, or a CountError. Where the date hangs on the question of the rules, and the count
 * has no answer to it, this is the earlier date, and its last step is 'unasked'.
 */
export const workOut = (count, start, court) => {
  const { method, calendar, problem } = count.method === PLAIN.method ? PLAIN_COURT : court;
  if (problem) throw new CountError(problem, 'amount');
  const answers = Object.keys(method.question?.answers ?? { [method.id]: true });
  const results = (answers.includes(count.answer) ? [count.answer] : answers).map((id) => runCount({ ...count, start }, METHODS[id], calendar));
  const { date, steps } = minBy(results, 'date');
  const isInDoubt = results.some((result) => result.date !== date);
  return {
    method: method.id,
    ...(calendar.region && { region: calendar.region }),
    start,
    date,
    steps: isInDoubt ? [...steps, { step: 'unasked', date }] : steps,
  };
};

/** { working }, or { error } where the count cannot be made. */
export const tryCount = (count, start, court) => {
  try {
    return { working: workOut(count, start, court) };
  } catch (error) {
    if (!(error instanceof CountError)) throw error;
    return { error };
  }
};

export const needsAnswer = (working) => working.steps.some(({ step }) => step === 'unasked');

/** { name?, weekend } for a day on which the court is closed. */
export const closedOn = (date, { calendar }) => {
  const { name, holiday, closure, weekend } = calendar.on(toDay(date));
  return holiday || closure || weekend ? { name, weekend } : undefined;
};

/** "Good Friday", "a Sunday" or "a closed day", from what `closedOn` gives. */
export const describeClosed = (date, { name, weekend }) => name ?? (weekend ? `a ${WEEKDAYS[weekdayOf(date)]}` : 'a closed day');

/** [before, after]: the nearest days on which the court is open. */
export const openDaysAround = (date, court) =>
  [-1, 1].map((step) => {
    let day = date;
    while (closedOn(day, court)) day = addDays(day, step);
    return day;
  });

/** A sentence, where the holidays of the court's region are not known for one of these dates. */
export const describeHolidayGap = (dates, { calendar }) => {
  const unknown = calendar.region && dates.find((date) => !calendar.covers(toDay(date)));
  return unknown ? `Holidays for ${unknown.slice(0, 4)} are not known` : undefined;
};
