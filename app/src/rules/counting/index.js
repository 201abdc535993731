// Counts a deadline as a court would. This folder imports nothing from outside itself, so Node runs it as it stands.
import { CountError, requireOneOf } from './checkCount.js';
import { count } from './count.js';
import { openCourt } from './court.js';
import { isDate } from './days.js';
import { holidaysOf } from './holidays.js';
import { METHODS } from './methods/index.js';

export { CountError };

const asClosedDay = (given) => {
  const closed = { kind: 'closed', ...(typeof given === 'string' ? { date: given } : given) };
  if (![closed.date, closed.lastDate ?? closed.date].every(isDate)) throw new CountError('A closed day must be a date, as YYYY-MM-DD.', 'closedDays');
  return closed;
};

/** [{ id, name, rule }]: the named periods of a method, one for each deadline. */
export const periodsOf = (method) => {
  requireOneOf(method, Object.keys(METHODS), 'method');
  return METHODS[method].periods.map(({ id, name, rule }) => ({ id, name, rule }));
};

/**
 * `countDeadline({ method, region, period, start, service })` gives `{ date, steps }`, or throws a CountError. A count of one's own has
 * `amount`, `unit`, `direction` and `kind` in place of `period`.
 * It also takes a court's own `closedDays` and `weekend`. docs/counting.md lists the values of each.
 */
export const countDeadline = ({ method = 'plain', region, closedDays = [], weekend, ...input }) => {
  const code = region?.trim().toUpperCase();
  const court = openCourt({ method, region: code, closedDays: closedDays.map(asClosedDay), weekend }, holidaysOf);
  const { date, steps } = count(input, court.method, court.calendar);
  const isWider = code?.startsWith(`${court.calendar.region}-`);
  return { date, steps: isWider ? [...steps, { step: 'widerRegion', date, region: court.calendar.region }] : steps };
};
