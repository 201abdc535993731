import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import { z } from 'zod';
import { daysBetween } from '../calendar/dates';
import { amountFault } from '../counting/checkCount.js';
import setEntity, { lineDescription } from '../entities/deadlineSet';
import { workOut } from './courts';
import { addFault, startFault, startFrom } from './form';
import { periodAsTyped, periodFrom } from './period';
import { startOf } from './ties';

export const CIRCLE = 'These deadlines would count from each other in a circle. Choose another start.';

/** The lines that `line` counts from, nearest first. It is among them itself only in a circle. */
const linesAbove = (line, lines) => {
  const above = new Set();
  const parentOf = ({ fromKey }) => lines.find(({ key }) => key === fromKey);
  for (let next = parentOf(line); next && !above.has(next); next = parentOf(next)) above.add(next);
  return [...above];
};

export const lineAsTyped = ({ key, description = '', critical = false, fromKey = null, ...period }) => ({
  key,
  description,
  critical,
  fromKey,
  ...periodAsTyped(period),
});

export const lineFrom = ({ key, description, critical, fromKey, ...typed }) => ({
  key,
  description,
  critical,
  ...periodFrom(typed),
  ...(fromKey !== null && { fromKey }),
});

const typedLines = z
  .array(z.looseObject({}))
  .superRefine((lines, context) =>
    lines.forEach((line, index) => {
      addFault(context, { field: 'description', message: lineDescription.safeParse(line.description).error?.issues[0].message }, index);
      addFault(context, { field: 'amount', message: amountFault(line.amount, line.unit) }, index);
      addFault(context, { field: 'fromKey', message: linesAbove(line, lines).includes(line) && CIRCLE }, index);
    })
  )
  .transform((lines) => lines.map(lineFrom));

export const setFormSchema = z.object({ name: setEntity.fields.name, lines: typedLines.pipe(setEntity.fields.lines) });

export const applyFormSchema = z
  .looseObject({})
  .superRefine((values, context) => addFault(context, startFault(values)))
  .transform(startFrom);

const PERIOD = ['amount', 'unit', 'direction', 'service'];

/** [{ line, count, working }] for a set that starts on `date`, each after the line that it counts from. It may throw a CountError. */
export const planSet = ({ lines }, { date, answer }, court) => {
  const planned = new Map();
  for (const line of [...lines].sort((one, other) => linesAbove(one, lines).length - linesAbove(other, lines).length)) {
    const count = { ...pick(line, PERIOD), ...(answer && { answer }) };
    planned.set(line.key, { line, count, working: workOut(count, planned.get(line.fromKey)?.working.date ?? date, court) });
  }
  return [...planned.values()];
};

/**
 * { start, lines } from a case's deadlines, given as [{ deadline, anchor }]. The start is the day that most of them count from, or
 * else `otherwise`. Those that count from it, or from one another, keep their counts, and the rest are so many days from it.
 */
export const linesFrom = (deadlines, otherwise) => {
  const keyOf = (id) => deadlines.findIndex(({ deadline }) => deadline.id === id);
  const sources = deadlines.map(({ deadline, anchor }) => {
    const count = deadline.count;
    const fromKey = count?.from === 'deadline' ? keyOf(count.fromId) : -1;
    return { deadline, count, fromKey, start: count && fromKey < 0 ? startOf(count, anchor) : undefined };
  });
  const start = maxBy(Object.entries(countBy(sources.flatMap((source) => source.start ?? []))), 1)?.[0] ?? otherwise;
  const lines = sources.map(({ deadline, count, fromKey, ...source }, key) => {
    const line = { key, ...pick(deadline, 'description', 'critical') };
    if (fromKey >= 0) return { ...line, ...pick(count, PERIOD), fromKey };
    if (source.start === start) return { ...line, ...pick(count, PERIOD) };
    const days = daysBetween(start, deadline.date);
    return { ...line, amount: Math.abs(days), unit: 'days', direction: days < 0 ? 'backward' : 'forward' };
  });
  return { start, lines };
};
