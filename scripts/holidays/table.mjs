// Writes the app's table of holidays from date-holidays. Run it after updating that package or corrections.mjs: it takes a few minutes.
// The library itself is 1.5 MB of script that needs up to 60 ms for one year of one region, so a phone is given its answers.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { holidaysOf, listRegions, yearsOf } from './regions.mjs';

const FILE = new URL('../../app/src/rules/counting/holidayTable.js', import.meta.url);
const { version } = createRequire(import.meta.url)('date-holidays/package.json');

const names = new Map();
const series = new Map();
const placeIn = (list, value) => list.get(value) ?? list.set(value, list.size).size - 1;

const asGaps = (days) => days.map((day, index) => (day - (days[index - 1] ?? 0)).toString(36)).join(' ');

const pack = (holidays) => {
  const byName = new Map();
  for (const [day, name] of [...holidays].sort(([one], [other]) => one - other)) byName.set(name, [...(byName.get(name) ?? []), day]);
  return [...byName].map(([name, days]) => `${placeIn(names, name)}:${placeIn(series, asGaps(days))}`).join(' ');
};

const quoted = (text) => `'${text.replace(/['\\]/g, '\\$&')}'`;
const lines = (values) => [...values].map((value) => `  ${value},\n`).join('');

const regions = listRegions().map((region) => {
  const years = yearsOf(region);
  return `${quoted(region.code)}: [${quoted(region.name)}, ${years.join(', ')}, ${quoted(pack(holidaysOf(region, years)))}]`;
});

fs.writeFileSync(
  FILE,
  `/*! @license CC-BY-SA-4.0
 * Holidays adapted from date-holidays ${version} by commenthol and contributors, https://github.com/commenthol/date-holidays,
 * whose data draws on Wikipedia and names its sources. Changed: public holidays only, worked out by year, and corrected for courts.
 * This file is under the same licence: https://creativecommons.org/licenses/by-sa/4.0/
 */
// Written by scripts/holidays/table.mjs.

/** { code: [name, first year, last year, 'name:series …'] }, where each pair gives places in the two lists below. */
// prettier-ignore
export const REGIONS = {\n${lines(regions)}};

/** One that starts with "?" may or may not close the courts. */
// prettier-ignore
export const NAMES = [\n${lines([...names.keys()].map(quoted))}];

/** Days since 1970, each as its distance from the one before, in base 36. */
// prettier-ignore
export const SERIES = [\n${lines([...series.keys()].map(quoted))}];
`
);
