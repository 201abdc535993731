// Counts a deadline as a court would. This folder imports nothing from outside itself, so Node runs it as it stands.
import { CountError } from './checkCount.js';
import { openCourt } from './court.js';
import { isDate } from './days.js';
import { count } from './engine.js';
import { holidaysOf } from './holidays.js';

export { CountError };

const asClosedDay = (given) => {
  const closed = { kind: 'closed', ...(typeof given === 'string' ? { date: given } : given) };
  if (![closed.date, closed.lastDate ?? closed.date].every(isDate)) throw new CountError('A closed day must be a date, as YYYY-MM-DD.', 'closedDays');
  return closed;
};

/**
 * `countDeadline({ method, region, start, amount, unit, direction, service })` gives `{ date, steps }`, or throws a CountError.
 * It also takes a court's own `closedDays` and `weekend`. docs/counting.md lists the values of each.
 */
export const countDeadline = ({ method = 'plain', region, closedDays = [], weekend, ...input }) => {
  const code = region?.trim().toUpperCase();
  const court = openCourt({ method, region: code, closedDays: closedDays.map(asClosedDay), weekend }, holidaysOf);
  const { date, steps } = count(input, court.method, court.calendar);
  const isWider = code?.startsWith(`${court.calendar.region}-`);
  return { date, steps: isWider ? [...steps, { step: 'widerRegion', date, region: court.calendar.region }] : steps };
};
