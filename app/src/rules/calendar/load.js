// How full a day is, and what else must be known of it before anything is booked there.
import upperFirst from 'lodash/upperFirst';
import { describeClosed } from '../deadlines/courts';
import { describeEntity } from '../entities';
import { ITEM_KINDS } from '../items';
import { plural } from '../words/text';
import { addDays } from './dates';

const FULL_DAY_MINUTES = 7 * 60;
const NEARLY_FULL = 0.75;

/** "Away", or "Away: Annual leave" where it has a title of its own. */
const describeAbsence = ({ title }) => (title ? `Away: ${title}` : 'Away');

const labelOfClosed = ({ name, weekend, recess }) => (recess ? upperFirst(name) : (name ?? (weekend ? 'Weekend' : 'Closed')));

/** [{ label, tone, icon }] for a closed day and for absences. A weekend that is nothing more needs no remark unless `withWeekend`. */
export const remarksOf = ({ closed, absences = [] }, { withWeekend } = {}) => [
  ...(closed && (withWeekend || closed.name || !closed.weekend) ? [{ label: labelOfClosed(closed), tone: 'warning', icon: 'bank-off-outline' }] : []),
  ...absences.map((absence) => ({ label: describeAbsence(absence), tone: absence.entity, icon: 'bag-suitcase-outline' })),
];

const countsBy = (countOf) =>
  Object.keys(ITEM_KINDS)
    .map((entity) => ({ entity, count: countOf(entity) }))
    .filter(({ count }) => count > 0);

export const countKinds = (listings) => countsBy((entity) => listings.filter(({ item }) => item.entity === entity).length);

/**
 * A day in a calendar: { date, counts, fullness, isWeekend, remarks, absenceIds }, from its row of `countDays`. `counts` is
 * [{ entity, count }] without absences, and `fullness` runs from 0 to 1.
 */
export const sumUpDay = ({ date, row = {}, closed, absences: all }) => {
  const absences = all.filter((absence) => absence.date <= date && date <= absence.lastDate);
  return {
    date,
    counts: countsBy((entity) => (row[entity] ?? 0) - absences.filter((absence) => absence.entity === entity).length),
    fullness: Math.min(1, (row.minutes ?? 0) / FULL_DAY_MINUTES),
    isWeekend: Boolean(closed?.weekend),
    remarks: remarksOf({ closed, absences }),
    absenceIds: absences.map(({ id }) => id),
  };
};

export const pluralOf = (entity) => `${describeEntity(entity).label.replace(/y$/, 'ie')}s`;

/** "2 hearings, 1 meeting" */
export const describeCounts = (counts) => counts.map(({ entity, count }) => plural(count, describeEntity(entity).label, pluralOf(entity))).join(', ');

const describeLoad = ({ counts, fullness, remarks }) =>
  [describeCounts(counts) || 'nothing scheduled', fullness >= NEARLY_FULL && 'a full day', ...remarks.map(({ label }) => label)]
    .filter(Boolean)
    .join(', ');

/** All that a day of `sumUpDay` shows, in words. */
export const nameOfDay = (day, { formats, today }) => `${day.date === today ? 'Today, ' : ''}${formats.longDate(day.date)}: ${describeLoad(day)}`;

/** The remarks of consecutive days, each once with the days that it runs over: [{ label, tone, icon, from, to }]. */
export const runsOfRemarks = (days) => {
  const runs = [];
  for (const { date, remarks } of days) {
    for (const remark of remarks) {
      const run = !remark.isTickler && runs.find(({ label, to }) => label === remark.label && to >= addDays(date, -1));
      if (run) run.to = date;
      else runs.push({ ...remark, from: date, to: date });
    }
  }
  return runs;
};

/** The sentences that warn of booking an item where `readDayHolds` says. A closed day matters only to an item of a case. */
export const warningsOf = ({ from, to, closed, absences }, { caseId }) => {
  const titles = absences.map(({ title }) => title).filter(Boolean);
  return [
    caseId && closed && `${from === to ? 'That' : 'The first'} day is ${describeClosed(from, closed)}.`,
    absences.length > 0 && `You are away ${from === to ? 'that day' : 'in those days'}${titles.length ? ` (${titles.join(', ')})` : ''}.`,
  ].filter(Boolean);
};
