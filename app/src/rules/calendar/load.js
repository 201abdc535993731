// How full a day is, and what else must be known of it before anything is booked there.
import { select, t } from '@lingui/core/macro';
import { sayDayIs, sayFirstDayIs } from '../deadlines/words/closedDays';
import { describeEntity } from '../entities';
import { ITEM_KINDS } from '../items';
import { withLabel } from '../words/phrases';
import { addDays } from './dates';

const FULL_DAY_MINUTES = 7 * 60;
const NEARLY_FULL = 0.75;

/** "Away", or "Away: Annual leave" where it has a title of its own. */
const describeAbsence = ({ title }) => (title ? t`Away: ${title}` : t`Away`);

const labelOfClosed = ({ name, weekend }) => name ?? (weekend ? t`Weekend` : t({ message: 'Closed', context: 'a court, on a day' }));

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

/** "Hearings", for a kind of item. */
export const nameOfMany = (entity) => select(entity, { hearing: 'Hearings', meeting: 'Meetings', deadline: 'Deadlines', other: 'Personal entries' });

/** "2 hearings, 1 meeting" */
export const describeCounts = (counts) => counts.map(({ entity, count }) => describeEntity(entity).counted(count)).join(', ');

const describeLoad = ({ counts, fullness, remarks }) =>
  [describeCounts(counts) || t`nothing scheduled`, fullness >= NEARLY_FULL && t`a full day`, ...remarks.map(({ label }) => label)]
    .filter(Boolean)
    .join(', ');

/** All that a day of `sumUpDay` shows, in words. */
export const nameOfDay = (day, { formats, today }) => {
  const date = formats.longDate(day.date);
  return withLabel(day.date === today ? t`Today, ${date}` : date, describeLoad(day));
};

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

const warnOfAbsences = (absences, isOneDay) => {
  const titles = absences.flatMap(({ title }) => title || []).join(', ');
  if (isOneDay) return titles ? t`You are away that day (${titles}).` : t`You are away that day.`;
  return titles ? t`You are away in those days (${titles}).` : t`You are away in those days.`;
};

/** The sentences that warn of booking an item where `readDayHolds` says. A closed day matters only to an item of a case. */
export const warningsOf = ({ from, to, closed, absences }, { caseId }) =>
  [caseId && closed && (from === to ? sayDayIs : sayFirstDayIs)(from, closed), absences.length > 0 && warnOfAbsences(absences, from === to)].filter(
    Boolean
  );
