// The app loads this file only once a region is chosen.
import { HOLIDAYS, PLACES, TRANSLATIONS } from './holidayNames.js';
import { REGIONS } from './holidayTable.js';

export { holidaysOf, REGION_CODES } from './holidays.js';

/** "Bayern, Germany", or `alone` "Bayern". A region that is not known goes by its code. */
export const nameOfRegion = (code, { alone, language } = {}) => {
  const name = PLACES[code]?.[language] ?? REGIONS[code]?.[0] ?? code;
  const parent = code.split('-').slice(0, -1).join('-');
  return alone || !parent ? name : `${name}, ${nameOfRegion(parent, { language })}`;
};

/** { [English name]: { [language]: name } } for the holidays of a region's country. */
export const holidayNamesOf = (code) => Object.fromEntries((HOLIDAYS[code.split('-')[0]] ?? []).map((index) => TRANSLATIONS[index]));
