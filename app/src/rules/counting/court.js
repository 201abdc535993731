import { openCalendar, USUAL_WEEKEND } from './calendar.js';
import { CountError, requireOneOf } from './checkCount.js';
import { METHODS } from './methods/index.js';

const isWithin = (code, region) => `${code}-`.startsWith(`${region}-`);

/** Whether a method counts with this region's holidays. Plain counts with any. */
export const suitsMethod = (code, { regions }) => !regions || regions.some((region) => isWithin(code, region));

/** A method has a region of its own, which also stands for any wider one. */
const regionFor = (method, code) => {
  const [home] = method.regions ?? [];
  if (home && (!code || isWithin(home, code))) return home;
  if (code && !suitsMethod(code, method)) throw new CountError(`The region ${code} does not go with the rules of ${method.name}.`, 'region');
  return code;
};

/** The weekend of a method's courts today. */
export const weekendOf = (method) => method?.weekend?.(Infinity) ?? USUAL_WEEKEND;

/** The CountError of a working week, if it has one: a count looks for an open day, so there must be one. */
export const weekendFault = (weekend, method) => {
  if (new Set(weekend).size >= 7) return new CountError('The working week needs at least one day.', 'weekend', 'noWorkingDay');
  const closed = new Set([...(weekend ?? []), ...(method?.weekend ? weekendOf(method) : [])]);
  if (closed.size < 7) return undefined;
  return new CountError('These rules close the court at the weekend, so the working week needs at least one other day.', 'weekend', 'onlyWeekend');
};

/** { method, calendar } from their names. `holidaysOf` is that of holidays.js, and is needed only where there is a region. */
export const openCourt = ({ method: id, region, closedDays, weekend }, holidaysOf) => {
  requireOneOf(id, Object.keys(METHODS), 'method');
  const method = METHODS[id];
  const code = regionFor(method, region);
  const holidays = code && holidaysOf(code);
  if (code && !holidays) throw new CountError(`No holidays are known for the region ${code}.`, 'region');
  if (weekendFault(weekend, method)) throw weekendFault(weekend, method);
  const regional = code && {
    holidays,
    country: holidaysOf(code.split('-')[0]),
    national: method.nationalHolidays && holidaysOf(method.nationalHolidays),
    parts: method.hasLocalHolidays ? holidays.parts.map(holidaysOf) : [],
  };
  return { method, calendar: openCalendar({ ...regional, closedDays, weekend: weekend ?? weekendOf(method) }) };
};
