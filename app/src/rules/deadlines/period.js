// A period is what a count and a line of a deadline set have in common.
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { amountFault, UNITS } from '../counting/checkCount.js';
import { PERIODS, resolvePeriod } from '../counting/namedPeriod.js';

const said = z.string().optional();

export const PERIOD_FIELDS = {
  amount: z.int().min(0),
  unit: z.enum(Object.keys(UNITS)),
  direction: z.enum(['forward', 'backward']),
  service: said,
  // The id of a named period, which then decides the length, and that of its variant.
  period: said,
  variant: said,
  // Of a period of one's own: see rules/counting/ownPeriod.js.
  kind: said,
  served: said,
  // The user's, to the question of the rules.
  answer: said,
};

/** The description of the period that a count or a form names, if any. */
export const namedIn = ({ period, variant, from, start }) =>
  PERIODS.has(period) ? resolvePeriod({ period, variant, start: from === 'date' ? start : undefined }) : undefined;

const USUALLY_SERVED = 'paper';

/** A form's fields as a period to store, or undefined while its number is not a valid one. */
export const periodFrom = (values) => {
  const named = namedIn(values);
  const { unit, direction } = named ?? values;
  const amount = named && !named.setByCourt ? named.amount : values.amount;
  if (amountFault(amount, unit)) return undefined;
  const own = !named && { kind: values.kind, served: direction === 'forward' && values.served !== USUALLY_SERVED && values.served };
  return { amount: Number(amount), unit, direction, ...pickBy({ ...pick(values, 'period', 'variant', 'service', 'answer'), ...own }) };
};

export const periodAsTyped = ({ amount = '', unit = 'days', direction = 'forward', ...more }) => ({
  amount: String(amount),
  unit,
  direction,
  ...Object.fromEntries(['service', 'period', 'variant', 'kind', 'answer'].map((name) => [name, more[name] ?? null])),
  served: more.served ?? (more.service ? USUALLY_SERVED : null),
});
