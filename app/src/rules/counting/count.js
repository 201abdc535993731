// Turns what was asked into the rules that hold for it and each way in which it can be read. The earliest reading is the answer.
import { checkCount, CountError, requireDate, requireOneOf } from './checkCount.js';
import { monthsOn, toDate, toDay } from './days.js';
import { runCount } from './engine.js';
import { resolvePeriod, servicesOf } from './namedPeriod.js';
import { KINDS, rulesFor, servicesFor, unitsFor } from './ownPeriod.js';

const withServices = (rules, ids) => ({ ...rules, services: Object.fromEntries(ids.map((id) => [id, rules.services[id]])) });

const given = (details) => Object.fromEntries(Object.entries(details).filter(([, value]) => value));

/** With no kind, it is counted as told, by the rules of civil procedure. */
const ownTask = ({ kind, ...asked }, method) => {
  const input = checkCount(asked);
  if (!kind) return { input, rules: method };
  requireOneOf(kind, KINDS, 'kind');
  const period = { ...input, kind };
  const units = unitsFor(method, period);
  const inDays = { unit: units[0], amount: input.amount * (input.unit === 'weeks' ? 7 : 1) };
  return {
    input,
    rules: withServices(rulesFor(method, period), servicesFor(method, period)),
    others: units.includes(input.unit) ? [] : [{ changes: inDays, why: { step: 'oddUnit', date: input.start, unit: input.unit } }],
    notes: kind === 'civil' ? [] : [{ step: 'kind', kind }],
  };
};

const copyDaysOf = ({ copyApplied, copyReady, start }) => {
  if (!copyApplied || !copyReady) return 0;
  requireDate(copyApplied, 'copyApplied');
  requireDate(copyReady, 'copyReady');
  if (copyReady < copyApplied) throw new CountError('The copy cannot be ready before it was applied for.', 'copyReady', 'copyTooEarly');
  return Math.max(0, toDay(copyReady) - Math.max(toDay(copyApplied), toDay(start)));
};

const capReading = ({ cap, rule }, capStart) => {
  requireDate(capStart, 'capStart');
  const start = toDate(monthsOn(toDay(capStart), cap.startsAfterMonths ?? 0).day);
  return { changes: { ...cap.length, start, service: 'none' }, why: { step: 'capped', date: start, from: capStart, rule: cap.rule ?? rule } };
};

const namedTask = (asked, method, calendar) => {
  const { variants } = method.periods.find(({ id }) => id === asked.period) ?? {};
  if (!variants)
    throw new CountError(`The rules of ${method.name} have no such period. Choose another.`, 'period', 'noSuchPeriod', { method: method.id });
  if (asked.variant && !variants.some(({ id }) => id === asked.variant))
    throw new CountError('This period has no such variant.', 'variant', 'noSuchVariant');
  const period = resolvePeriod(asked);
  const { id, unit, direction, rule, unseen, isFormer, isOutside, holds } = period;
  const amount = period.setByCourt ? (asked.amount ?? period.amount) : period.amount;
  const input = checkCount({ start: asked.start, service: asked.service, amount, unit, direction });
  const rules = withServices({ ...rulesFor(method, period), ...period.rules }, servicesOf(period, method));
  // A copy that is applied for once the time has run out brings none of it back.
  const hasCopyTime = period.excludesCopyTime && asked.copyApplied <= runCount(input, { ...rules, forward: {} }, calendar).date;
  return {
    input: { ...input, copyDays: hasCopyTime ? copyDaysOf(asked) : 0 },
    rules,
    others: period.cap && asked.capStart ? [capReading(period, asked.capStart)] : [],
    notes: [
      given({ step: 'period', period: id, variant: asked.variant, rule, unseen }),
      ...(isFormer || isOutside ? [{ step: isFormer ? 'formerText' : 'outsideText', ...holds }] : []),
    ],
  };
};

/**
 * { date, steps } for a named period or a count of one's own, or a CountError. `unmovedStart` is for a start that is itself the end
 * of a period: the closed day that it was moved off.
 */
export const count = ({ unmovedStart, ...asked }, method, calendar) => {
  const { input, rules, others = [], notes = [] } = (asked.period ? namedTask : ownTask)(asked, method, calendar);
  if (unmovedStart) requireDate(unmovedStart, 'unmovedStart');
  const unmoved = { changes: { start: unmovedStart }, why: { step: 'unmovedStart', date: unmovedStart, from: input.start, unsettled: true } };
  let earliest = runCount(input, rules, calendar);
  for (const { changes, why } of unmovedStart && !method.chainsFromMovedDay ? [...others, unmoved] : others) {
    const { date, steps } = runCount({ ...input, ...changes }, rules, calendar);
    if (date < earliest.date) earliest = { date, steps: [why, ...steps] };
  }
  const { date, steps } = earliest;
  return { date, steps: [...steps, ...notes.map((note) => ({ ...note, date }))] };
};
