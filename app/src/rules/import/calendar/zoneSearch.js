import zones from '@vvo/tzdb/raw-time-zones.json';
import sortBy from 'lodash/sortBy';
import { isKnownZone } from '../../calendar/zone';
import { wordsOf } from '../../words/text';
import { translateCountry } from '../../words/world';

const MOST_FOUND = 7;
const SAY_NOTHING = ['time', 'standard', 'daylight', 'zone'];

const spoken = (...texts) => ` ${wordsOf(texts.join(' ')).join(' ')} `;

const ZONES = zones.map((zone) => ({
  ...zone,
  words: spoken(zone.name, zone.alternativeName, zone.countryName, zone.countryCode, zone.abbreviation, ...zone.mainCities),
}));

/** A zone that was renamed may be known to an older phone only by another of its names. */
const usableName = ({ name, group }) => [name, ...group].find((each) => isKnownZone(each));

/** Outlook names a zone as "(UTC-05:00) Eastern Time (US & Canada)": its offset and each of its words count. */
const likeHint = (hint) => {
  const [, sign, hours, minutes] = /([+-])(\d\d?):?(\d\d)/.exec(hint) ?? [];
  const offset = Number(`${sign}1`) * (hours * 60 + Number(minutes));
  const words = wordsOf(hint).filter((word) => !SAY_NOTHING.includes(word) && !/\d/.test(word));
  const scoreOf = (zone) =>
    words.filter((word) => zone.words.includes(` ${word} `)).length + (zone.rawOffsetInMinutes === offset ? 2 : 0) + zone.mainCities.length / 10;
  return sortBy(ZONES, (zone) => -scoreOf(zone)).filter((zone) => scoreOf(zone) >= 1);
};

const titleOf = ({ name, alternativeName, countryCode, countryName }) => {
  const country = translateCountry(countryCode);
  return country ? `${name}, ${country}` : `${alternativeName}, ${countryName}`;
};

/** [{ name, title, cities }] by the starts of words: a city, a country or the zone's name. */
export const searchZones = (search, hint = '') => {
  const typed = wordsOf(search);
  const isTyped = ({ words, countryCode }) => typed.every((word) => (words + spoken(translateCountry(countryCode))).includes(` ${word}`));
  const found = typed.length ? ZONES.filter(isTyped) : likeHint(hint);
  return found
    .slice(0, MOST_FOUND)
    .map((zone) => ({ name: usableName(zone), title: titleOf(zone), cities: zone.mainCities.join(', ') }))
    .filter(({ name }) => name);
};
