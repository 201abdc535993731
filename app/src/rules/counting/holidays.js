// The app loads this file only once a region is chosen.
import { toDay } from './days.js';
import { NAMES, REGIONS, SERIES } from './holidayTable.js';

const parentOf = (code) => code.split('-').slice(0, -1).join('-');

const unpack = (region) => {
  const [, firstYear, lastYear, pairs] = REGIONS[region];
  const names = new Map();
  for (const [, name, series] of pairs.matchAll(/(\d+):(\d+)/g)) {
    let day = 0;
    for (const gap of SERIES[series].split(' ')) names.set((day += parseInt(gap, 36)), NAMES[name]);
  }
  const [first, last] = [toDay(`${firstYear}-01-01`), toDay(`${lastYear}-12-31`)];
  return { region, names, covers: (day) => day >= first && day <= last };
};

const unpacked = new Map();

/** { region, names, covers(day) } for this region, or else the nearest around it that is known. `names` is a Map by day. */
export const holidaysOf = (code) => {
  if (!code) return undefined;
  if (!Array.isArray(REGIONS[code])) return holidaysOf(parentOf(code));
  if (!unpacked.has(code)) unpacked.set(code, unpack(code));
  return unpacked.get(code);
};

/** "Bayern, Germany", or `alone` "Bayern". A region that is not known goes by its code. */
export const nameOfRegion = (code, { alone } = {}) => {
  const [name = code] = REGIONS[code] ?? [];
  return alone || !parentOf(code) ? name : `${name}, ${nameOfRegion(parentOf(code))}`;
};

export const REGION_CODES = Object.keys(REGIONS);
