import { t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { daysBetween } from '../calendar/dates';
import { describeEntity } from '../entities';
import setEntity, { lineDescription } from '../entities/deadlineSet';
import { workOut } from './courts';
import { addFault, dateFault, startAsTyped, startFault, startFrom } from './form';
import { OTHER_DATES, otherDatesIn, otherDatesOf } from './namedPeriods';
import { namedIn, PERIOD_FIELDS, periodAsTyped, periodFrom } from './period';
import { startOf } from './ties';
import { describeAmountFault } from './words/faults';
import { wordLabel } from './words/periods';

export const describeCircle = () => t`These deadlines would count from each other in a circle. Choose another start.`;

/** The lines that `line` counts from, nearest first. It is among them itself only in a circle. */
const linesAbove = (line, lines) => {
  const above = new Set();
  const parentOf = ({ fromKey }) => lines.find(({ key }) => key === fromKey);
  for (let next = parentOf(line); next && !above.has(next); next = parentOf(next)) above.add(next);
  return [...above];
};

export const lineAsTyped = ({ key, description = '', critical = false, fromKey = null, trigger = '', ...period }) => ({
  key,
  description,
  critical,
  fromKey,
  trigger,
  ...periodAsTyped(period),
});

export const lineFrom = ({ key, description, critical, fromKey, trigger, ...typed }) => ({
  key,
  description,
  critical,
  ...periodFrom(typed),
  ...(fromKey === null ? pickBy({ trigger: trigger.trim() }) : { fromKey }),
});

const typedLines = z
  .array(z.looseObject({}))
  .superRefine((lines, context) =>
    lines.forEach((line, index) => {
      addFault(context, { field: 'description', message: lineDescription.safeParse(line.description).error?.issues[0].message }, index);
      addFault(context, { field: 'amount', message: describeAmountFault(line.amount, line.unit) }, index);
      addFault(context, { field: 'trigger', message: setEntity.fields.trigger.safeParse(line.trigger).error?.issues[0].message }, index);
      addFault(context, { field: 'fromKey', message: linesAbove(line, lines).includes(line) && describeCircle() }, index);
    })
  )
  .transform((lines) => lines.map(lineFrom));

export const setFormSchema = z.object({ ...pick(setEntity.fields, 'name', 'trigger'), lines: typedLines.pipe(setEntity.fields.lines) });

const isFromStart = ({ trigger, fromKey }) => !trigger && fromKey === undefined;

/** The events other than its start that a set's lines count from. */
export const otherTriggersOf = ({ lines }) => uniq(lines.flatMap(({ trigger }) => trigger ?? []));

/** [{ name, label }] of the dates beside its start that a set's named periods ask for. */
export const otherDatesOfSet = ({ lines }) =>
  uniqBy(
    lines.filter(isFromStart).flatMap((line) => otherDatesOf(namedIn(line) ?? {})),
    'name'
  );

/** The fields that apply a set: its start, a date for each other trigger, and what may be asked of each line. */
export const applyingAsTyped = (set, { anchor, hearings }, today) => ({
  ...startAsTyped({ hearings, anchor: anchor ?? hearings.find(({ purpose }) => purpose && purpose === set.trigger) }, today),
  // The day of an event is never taken to be today, which could be late.
  ...((set.trigger || set.lines.some(({ period }) => period)) && { start: '' }),
  ...(set.needsDate && { from: 'date' }),
  answer: null,
  ...Object.fromEntries(otherDatesOfSet(set).map(({ name }) => [name, ''])),
  triggers: otherTriggersOf(set).map(() => ''),
  lines: set.lines.map(periodAsTyped),
});

/** It gives { start, choices }. */
export const applyFormSchema = z
  .looseObject({})
  .superRefine((values, context) => {
    addFault(context, startFault(values));
    for (const field of OTHER_DATES) addFault(context, { field, message: values[field] && dateFault(values[field]) });
    values.triggers.forEach((date, field) => addFault(context, { field, message: dateFault(date) }, 'triggers'));
    values.lines.forEach(({ amount, unit }, index) =>
      addFault(context, { field: 'amount', message: describeAmountFault(amount, unit) }, 'lines', index)
    );
  })
  .transform((values) => ({
    start: startFrom(values),
    choices: { ...pick(values, 'answer', 'triggers', OTHER_DATES), lines: values.lines.map(periodFrom) },
  }));

const PERIOD = Object.keys(PERIOD_FIELDS);

/**
 * [{ line, index, count, working }] for a set that starts on `date`, which is that of `anchor` if it has one. Each comes after the line
 * that it counts from. It may throw a CountError.
 */
export const planSet = (set, { date, anchor, choices = {} }, court) => {
  const { lines } = set;
  const planned = new Map();
  for (const line of [...lines].sort((one, other) => linesAbove(one, lines).length - linesAbove(other, lines).length)) {
    const index = lines.indexOf(line);
    const start = choices.triggers?.[otherTriggersOf(set).indexOf(line.trigger)];
    const period = choices.lines?.[index] ?? pick(line, PERIOD, OTHER_DATES);
    const otherDates = isFromStart(line) && otherDatesIn(choices, namedIn(period));
    const count = { ...period, ...otherDates, ...pickBy({ answer: choices.answer }), ...(start && { from: 'date', start }) };
    const above = planned.get(line.fromKey);
    planned.set(line.key, { line, index, count, working: workOut(count, above?.working.date ?? start ?? date, court, above ?? anchor) });
  }
  return [...planned.values()];
};

const nameOfTrigger = ({ deadline, anchor }) => {
  const name = anchor ? describeEntity(anchor.entity).title(anchor) : wordLabel(namedIn(deadline.count)?.trigger);
  return truncate(name ?? t`Start of “${{ description: deadline.description }}”`, { length: 80 });
};

/**
 * { start, trigger, lines } from a case's deadlines, given as [{ deadline, anchor }]. The start is the day that most of them count from,
 * or else that of `otherwise`. Counted ones keep their counts and their triggers, and the rest are so many days from the start.
 */
export const linesFrom = (deadlines, otherwise, { question }) => {
  const keyOf = (id) => deadlines.findIndex(({ deadline }) => deadline.id === id);
  const sources = deadlines.map(({ deadline, anchor }) => {
    const { count } = deadline;
    const fromKey = count?.from === 'deadline' ? keyOf(count.fromId) : -1;
    return { deadline, anchor, fromKey, start: count && fromKey < 0 ? (startOf(count, anchor) ?? deadline.working?.start) : undefined };
  });
  const starts = sources.flatMap((source) => source.start ?? []);
  const triggers = new Map();
  for (const day of uniq(starts)) {
    const name = nameOfTrigger(sources.find((source) => source.start === day));
    triggers.set(day, [...triggers.values()].includes(name) ? `${name} (${triggers.size + 1})` : name);
  }
  const start = maxBy(Object.entries(countBy(starts)), 1)?.[0] ?? otherwise.date;
  // What was true of this matter need not be of the next. Counting back, a manner of service only makes a date earlier.
  const periodOf = ({ count }) =>
    omit(pick(count, PERIOD), [!question?.isOfEachDeadline && 'answer', ...(count.direction === 'forward' ? ['service', 'served'] : [])]);
  const lines = sources.map(({ deadline, fromKey, start: day }, key) => {
    const line = { key, ...pick(deadline, 'description', 'critical') };
    if (fromKey >= 0) return { ...line, ...periodOf(deadline), fromKey };
    if (day) return { ...line, ...periodOf(deadline), ...(day !== start && { trigger: triggers.get(day) }) };
    const days = daysBetween(start, deadline.date);
    return { ...line, amount: Math.abs(days), unit: 'days', direction: days < 0 ? 'backward' : 'forward' };
  });
  return { start, trigger: triggers.get(start) ?? otherwise.purpose, lines };
};
