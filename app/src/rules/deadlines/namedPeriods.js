// Between the named periods of a method and the forms that offer them.
import { t } from '@lingui/core/macro';
import map from 'lodash/map';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import { PERIODS, servicesOf } from '../counting/namedPeriod.js';
import { joinParts, wordsOf } from '../words/text';
import { namedIn, periodAsTyped, periodFrom } from './period';
import { describeLength } from './words/lengths';
import { labelOfService, wordsOfMethod } from './words/methods';
import { wordLabel } from './words/periods';

/** The dates beside its start that a named period may ask for. */
export const OTHER_DATES = ['capStart', 'copyApplied', 'copyReady'];

/** [{ name, event, label }] of those that this one asks for. Periods that ask for the same day have the same `event`. */
export const otherDatesOf = ({ cap, excludesCopyTime }) =>
  [
    cap && { name: 'capStart', event: cap.trigger, label: wordLabel(cap.trigger) },
    excludesCopyTime && { name: 'copyApplied', event: 'copyApplied', label: t`Copy applied for on` },
    excludesCopyTime && { name: 'copyReady', event: 'copyReady', label: t`Copy ready on` },
  ].filter(Boolean);

/** Those of them in `values` that are given, and that this period asks for. */
export const otherDatesIn = (values, period = {}) => pickBy(pick(values, map(otherDatesOf(period), 'name')));

const searchTextOf = ({ name, rule, also }) => `${name} ${rule} ${also}`;

const hasWords = (text, typed) => wordsOf(typed).every((word) => wordsOf(text).some((each) => each.startsWith(word)));

/** The periods that have each word typed in their name, rule or other words. Those that have them in their name come first. */
export const findPeriods = ({ periods }, typed) => {
  const wanted = wordsOf(typed);
  const found = periods.filter((period) => hasWords(searchTextOf(period), typed));
  // "File the notice of appeal" and "Berufungsfrist" say more than a name does.
  const isSaid = ({ name }) => wordsOf(name.replace(/\(.*/, '')).every((word) => wanted.some((each) => each.startsWith(word)));
  return found.length ? sortBy(found, ({ name }) => !hasWords(name, typed)) : periods.filter(isSaid);
};

/** "1 month · § 517 ZPO" */
export const describeNamed = (period) => {
  if (period.setByCourt) return joinParts(t`Set by the court`, period.rule);
  const span = describeLength(period);
  return joinParts(period.direction === 'backward' ? t`${span} before` : span, period.rule);
};

/** What was typed only to find a period gives way to its name. Words of the user's own stay. */
export const descriptionFor = (period, { description, period: former }) =>
  description === PERIODS.get(former)?.name || hasWords(searchTextOf(period), description) ? period.name : description;

/** Where the manner of service fixes the day of service, the day asked for is that of sending. */
export const labelOfTrigger = ({ trigger, direction }, manner) =>
  direction === 'forward' && manner?.served && !manner.adds
    ? (manner.trigger ?? t({ message: 'Sent on', comment: 'Labels a date' }))
    : wordLabel(trigger);

/** [{ value, label }] of the manners of service that have an effect on a period. */
export const serviceOptionsOf = (period, method) => {
  const { namedServices } = wordsOfMethod(method.id);
  return servicesOf(period, method).map((value) => ({ value, label: namedServices?.[value] ?? labelOfService(value, method) }));
};

/** The dates in a form by what they are the days of, if they were given for a named period: the one chosen, or the one saved last. */
const eventsIn = (values) => {
  const period = namedIn(values) ?? namedIn(values.lastPeriod ?? {});
  const asked = period && [{ name: 'start', event: period.trigger }, ...otherDatesOf(period)];
  return asked && Object.fromEntries(asked.map(({ name, event }) => [event, values[name]]));
};

/** The start that suits a period, from the form's present `values`. It is never a day that the user did not give, as that could be late. */
const startFor = (period, values, { hearings, today }) => {
  const { from, start, hearingId, kind, direction } = values;
  const events = eventsIn(values);
  const own = direction === period.direction && (start !== today || kind) && period.kind !== 'limitation' && start;
  const typed = (from === 'date' && (events ? events[period.trigger] : own)) || '';
  const hearing = hearings.find(({ id }) => id === hearingId);
  if (period.staysWithFirstDate) return { from: 'date', start: typed || (from === 'hearing' && hearing && !hearing.previousId ? hearing.date : '') };
  if (period.direction === 'backward') return hearings.length && !typed ? { from: 'hearing' } : { from: 'date', start: typed };
  // What happened at a hearing stays on its day, and a day ahead is no trigger yet.
  if (from === 'hearing' && hearing?.date <= today && period.kind !== 'limitation') return { from: 'date', start: hearing.date };
  return { from: 'date', start: typed };
};

/** What choosing a period makes of the fields of a deadline's form. */
export const fieldsOfChoice = (period, values, context) => ({
  isCounted: true,
  ...periodAsTyped({ ...pick(period, 'amount', 'unit', 'direction'), period: period.id, answer: values.answer }),
  ...startFor(period, values, context),
  ...Object.fromEntries(otherDatesOf(period).map(({ name, event }) => [name, eventsIn(values)?.[event] ?? ''])),
  companions: [],
  ...(period.critical && { critical: true }),
});

/** And what choosing a period of one's own does. */
export const FIELDS_OF_OWN = { isCounted: true, period: null, lastPeriod: null, variant: null, service: null, companions: [] };

/** A period as the line of a set. It takes of `count` what it would itself have asked. */
const lineOf = (period, key, method, count = {}) => ({
  key,
  description: period.name,
  critical: period.critical,
  ...periodFrom({
    ...pick(count, 'from', 'start', 'answer'),
    period: period.id,
    amount: period.amount,
    variant: period.variants.find(({ id }) => id === count.variant)?.id,
    service: servicesOf(period, method).find((id) => id === count.service),
  }),
  ...otherDatesIn(count, period),
});

/** The sets that come with a method, in the shape of the user's own. */
export const setsOf = (method) =>
  method.sets.map(({ id, name, periods }) => {
    const { trigger, direction, staysWithFirstDate } = PERIODS.get(periods[0]);
    const lines = periods.map((period, key) => lineOf(PERIODS.get(period), key, method));
    return { id, name, trigger, lines, isOfRules: true, needsDate: direction === 'forward' || staysWithFirstDate };
  });

/** The lines for the periods that go with that of a count, from the same trigger. */
export const companionsOf = (count, method) =>
  (method.sets.find(({ periods }) => periods.includes(count?.period))?.periods ?? [])
    .filter((id) => id !== count.period)
    .map((id, key) => lineOf(PERIODS.get(id), key, method, count));
