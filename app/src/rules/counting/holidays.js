// The app loads this file only once a region is chosen.
import { toDay } from './days.js';
import { NAMES, REGIONS, SERIES } from './holidayTable.js';

export const REGION_CODES = Object.keys(REGIONS);

const parentOf = (code) => code.split('-').slice(0, -1).join('-');

const unpack = (region) => {
  const [place, firstYear, lastYear, pairs] = REGIONS[region];
  const [names, doubtful] = [new Map(), new Map()];
  for (const [, index, series] of pairs.matchAll(/(\d+):(\d+)/g)) {
    const [list, name] = NAMES[index].startsWith('?') ? [doubtful, NAMES[index].slice(1)] : [names, NAMES[index]];
    let day = 0;
    for (const gap of SERIES[series].split(' ')) list.set((day += parseInt(gap, 36)), name);
  }
  const [first, last] = [toDay(`${firstYear}-01-01`), toDay(`${lastYear}-12-31`)];
  const parts = REGION_CODES.filter((code) => code.startsWith(`${region}-`));
  return { region, place, names, doubtful, parts, covers: (day) => day >= first && day <= last };
};

const unpacked = new Map();

/**
 * { region, place, names, doubtful, parts, covers(day) } for this region, or else the nearest around it that is known. `names` is a
 * Map by day, and `doubtful` one of the days that may or may not close its courts. `parts` are the codes of the regions within it.
 */
export const holidaysOf = (code) => {
  if (!code) return undefined;
  if (!Array.isArray(REGIONS[code])) return holidaysOf(parentOf(code));
  if (!unpacked.has(code)) unpacked.set(code, unpack(code));
  return unpacked.get(code);
};
