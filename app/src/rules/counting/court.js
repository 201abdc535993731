import { openCalendar } from './calendar.js';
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

/** { method, calendar } from their names. `holidaysOf` is that of holidays.js, and is needed only where there is a region. */
export const openCourt = ({ method: id, region, closedDays, weekend }, holidaysOf) => {
  requireOneOf(id, Object.keys(METHODS), 'method');
  const method = METHODS[id];
  const code = regionFor(method, region);
  const holidays = code && holidaysOf(code);
  if (code && !holidays) throw new CountError(`No holidays are known for the region ${code}.`, 'region');
  if (new Set(weekend).size >= 7) throw new CountError('The working week needs at least one day.', 'weekend');
  const national = method.nationalHolidays && holidaysOf(method.nationalHolidays);
  return { method, calendar: openCalendar({ holidays: holidays || undefined, national, closedDays, weekend }) };
};
