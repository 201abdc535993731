import Holidays from 'date-holidays';
import CORRECTIONS, { isLeftOut, PARTS_IN_DOUBT, RENAMED, USUAL_YEARS } from './corrections.mjs';

const DAY_MS = 86400000;
const library = new Holidays();

const within = (path, names) => Object.entries(names ?? {}).map(([code, name]) => ({ path: [...path, code], name }));

/** [{ code, name, path }]: each country, followed by its states and their regions. */
export const listRegions = () =>
  within([], library.getCountries('en'))
    .flatMap((country) => [
      country,
      ...within(country.path, library.getStates(...country.path, 'en')).flatMap((state) => [
        state,
        ...within(state.path, library.getRegions(...state.path, 'en')),
      ]),
    ])
    .map((region) => ({ ...region, code: region.path.join('-').toUpperCase() }))
    .filter(({ code }) => !isLeftOut(code))
    .map((region) => ({ ...region, code: RENAMED[region.code] ?? region.code }));

export const yearsOf = ({ path }) => CORRECTIONS[path[0]]?.years ?? USUAL_YEARS;

/** The whole days that a holiday closes. One that starts at sunset is dated by the day after; half a day closes nothing. */
const daysOf = ({ date, start, end }) => {
  const first = Date.parse(date.slice(0, 10)) / DAY_MS + (date.slice(11, 19) === '00:00:00' ? 0 : 1);
  return Array.from({ length: Math.floor((end - start) / DAY_MS + 0.1) }, (_, index) => first + index);
};

/** A Map from day number to name, of a region's public holidays as corrected. The name of a day in doubt starts with "?". */
export const holidaysOf = ({ path }, [first, last]) => {
  const corrections = path.map((_, depth) => CORRECTIONS[path.slice(0, depth + 1).join('-')] ?? {});
  const only = Object.assign({}, ...corrections.map((each) => each.only));
  const calendar = new Holidays(...path, { types: ['public'], languages: ['en'] });
  for (const [rule, name] of corrections.flatMap(({ add = {} }) => Object.entries(add))) {
    if (!calendar.setHoliday(rule, { name, type: 'public', substitute: rule.includes(' if ') }))
      throw new Error(`The library does not take the rule "${rule}".`);
  }
  const national = path.length > 1 && PARTS_IN_DOUBT.includes(path[0]) && holidaysOf({ path: [path[0]] }, [first, last]);
  const sure = corrections.findLast((each) => each.sure)?.sure ?? (() => !national);
  const days = new Map();
  for (let year = first; year <= last; year++) {
    for (const holiday of calendar.getHolidays(year, 'en')) {
      const name = holiday.name.replace(' (substitute day)', '');
      if ([only[holiday.rule], only[name]].some((holds) => holds && !holds(year))) continue;
      const label = holiday.substitute ? `${name} (observed)` : name;
      for (const day of daysOf(holiday)) {
        if (!days.has(day)) days.set(day, (national && national.has(day)) || sure(label, year) ? label : `?${label}`);
      }
    }
  }
  return days;
};
