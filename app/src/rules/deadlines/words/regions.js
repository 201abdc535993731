// The app loads this file only once a region is chosen.
import { i18n } from '@lingui/core';
import { HOLIDAYS, PLACES, TRANSLATIONS } from '../../counting/holidayNames.js';
import { REGIONS } from '../../counting/holidayTable.js';

export { holidaysOf, REGION_CODES } from '../../counting/holidays.js';

/** "Bayern, Germany", or `alone` "Bayern". A region that is not known goes by its code. */
export const nameOfRegion = (code, { alone } = {}) => {
  const name = PLACES[code]?.[i18n.locale] ?? REGIONS[code]?.[0] ?? code;
  const parent = code.split('-').slice(0, -1).join('-');
  return alone || !parent ? name : `${name}, ${nameOfRegion(parent)}`;
};

/** { [English name]: { [language]: name } } for the holidays of a region's country. */
export const holidayNamesOf = (code) => Object.fromEntries((HOLIDAYS[code.split('-')[0]] ?? []).map((index) => TRANSLATIONS[index]));
