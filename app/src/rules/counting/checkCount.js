import { isDate } from './days.js';
import { SERVICES } from './methods/index.js';

/** A count that cannot be made. `field` names the input at fault, and the app words it by its `code` and `values`. */
export class CountError extends Error {
  constructor(message, field, code = 'unknown', values = {}) {
    super(message);
    this.name = 'CountError';
    Object.assign(this, { field, code, values });
  }
}

/** Each unit with the most of it that is counted. */
export const UNITS = { days: 3650, 'court-days': 1000, 'clear-days': 3650, weeks: 520, months: 600, years: 50 };

const YEARS = ['1900', '2199'];

export const requireInRange = (date, field) => {
  if (date.slice(0, 4) < YEARS[0] || date.slice(0, 4) > YEARS[1])
    throw new CountError(`The count must stay within the years ${YEARS.join(' to ')}.`, field, 'outOfRange', { first: YEARS[0], last: YEARS[1] });
};

export const requireOneOf = (value, known, field) => {
  if (!known.includes(value)) throw new CountError(`The ${field} must be one of: ${known.join(', ')}.`, field);
};

/** What is wrong with an amount, given as a number or as typed, if anything. */
export const amountFault = (amount, unit) =>
  /^\s*\d+\s*$/.test(amount) && Number(amount) <= UNITS[unit]
    ? undefined
    : `Enter from 0 to ${UNITS[unit].toLocaleString('en')} ${unit.replace('-', ' ')}.`;

export const requireDate = (date, field) => {
  if (!isDate(date))
    throw new CountError(date ? `The ${field} must be a date, as YYYY-MM-DD.` : 'Choose the day to count from.', field, date ? 'notADate' : 'noDate');
  requireInRange(date, field);
};

/** The count with its amount as a number, or a CountError. */
export const checkCount = ({ start, amount, unit, direction, service, served }) => {
  requireOneOf(unit, Object.keys(UNITS), 'unit');
  requireOneOf(direction, ['forward', 'backward'], 'direction');
  requireOneOf(service || 'none', SERVICES, 'service');
  requireOneOf(served || 'paper', ['paper', 'summons', 'own'], 'served');
  requireDate(start, 'start');
  if (amountFault(amount, unit)) throw new CountError(amountFault(amount, unit), 'amount', 'amount', { unit });
  return { start, amount: Number(amount), unit, direction, service: service || 'none', served: served || 'paper' };
};
