// Writes the names of holidays and regions in the catalogues' languages. Run it after table.mjs, or after adding a language.
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { NAMES, REGIONS } from '../../app/src/rules/counting/holidayTable.js';
import { listRegions } from './regions.mjs';

const require = createRequire(import.meta.url);
const { version } = require('date-holidays/package.json');
const { data } = require('date-holidays/data');

const FILE = new URL('../../app/src/rules/counting/holidayNames.js', import.meta.url);
const LANGUAGES = require('../../lingui.config.js').locales.filter((language) => language !== 'en');
const OBSERVED = ' (observed)';

/** { [language]: name }, without those that the English serves for. */
const inEach = (english, nameIn) =>
  Object.fromEntries(LANGUAGES.map((language) => [language, nameIn(language)]).filter(([, name]) => name && name !== english));

const hasAny = ([, names]) => Object.keys(names).length > 0;

const partsOf = (place) => ({ ...place?.states, ...place?.regions });

/** The names of each day of a place, of the place whose days it takes over, and of its parts. */
const daysIn = (place) => [
  ...Object.values(place.days ?? {}).map((day) => ({ ...data.names[day?._name]?.name, ...day?.name })),
  ...(place._days ? daysIn({ days: [place._days].flat().reduce((within, key) => within?.[key], data.holidays)?.days }) : []),
  ...Object.values(partsOf(place)).flatMap(daysIn),
];

const SHARED = Object.values(data.names).map(({ name }) => name);

const namesInTable = (country) =>
  Object.entries(REGIONS)
    .filter(([code]) => code.split('-')[0] === country)
    .flatMap(([, [, , , pairs]]) => [...pairs.matchAll(/(\d+):/g)].map(([, index]) => NAMES[index].replace(/^\?/, '')));

// By country, as one English name may stand for several days: Germany's "National Holiday" is not Austria's.
const translationsOf = (country) => {
  const days = [...daysIn(data.holidays[country]), ...SHARED];
  const translate = (english, language) => {
    const name = days.find((day) => day.en === english.replace(OBSERVED, '') && day[language])?.[language];
    const inLieu = english.endsWith(OBSERVED) && data.names.substitutes.name[language];
    return name && inLieu ? `${name} (${inLieu})` : name;
  };
  return [...new Set(namesInTable(country))].map((english) => [english, inEach(english, (language) => translate(english, language))]).filter(hasAny);
};

const nameOfPlace = ([country, ...parts], language) =>
  parts.length
    ? parts.reduce((place, code) => partsOf(place)[code], data.holidays[country])?.names?.[language]
    : new Intl.DisplayNames(language, { type: 'region', fallback: 'none' }).of(country);

const regions = listRegions();
const places = regions.map(({ code, name, path }) => [code, inEach(name, (language) => nameOfPlace(path, language))]).filter(hasAny);

const translations = new Map();
const placeOf = (text) => translations.get(text) ?? translations.set(text, translations.size).size - 1;
const holidays = regions
  .filter(({ path }) => path.length === 1)
  .map(({ code }) => [code, translationsOf(code).map((entry) => placeOf(JSON.stringify(entry)))]);

const lines = (values) => [...values].map((value) => `  ${value},\n`).join('');
const keyed = (entries) => lines(entries.map(([key, value]) => `"${key}": ${JSON.stringify(value)}`));

fs.writeFileSync(
  FILE,
  `/*! @license CC-BY-SA-4.0
 * Names adapted from date-holidays ${version} by commenthol and contributors, https://github.com/commenthol/date-holidays.
 * Those of countries are from the Unicode CLDR. This file is under https://creativecommons.org/licenses/by-sa/4.0/
 */
// Written by scripts/holidays/names.mjs.

/** { code: { language: name } } */
// prettier-ignore
export const PLACES = {\n${keyed(places)}};

/** { country: places in the list below } */
// prettier-ignore
export const HOLIDAYS = {\n${keyed(holidays)}};

/** [name in holidayTable.js, { language: name }] */
// prettier-ignore
export const TRANSLATIONS = [\n${lines(translations.keys())}];
`
);
