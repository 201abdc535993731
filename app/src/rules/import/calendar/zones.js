// Each zone is `offsetOf(instant)`, the ms by which its clocks are ahead of UTC.
import memoize from 'lodash/memoize';
import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import { DAY_MS } from '../../calendar/milliseconds';
import { isKnownZone, toWall } from '../../calendar/zone';
import { propertiesOf, readMoment } from './events';
import { followRule } from './repeats';

// Exchange starts its rules in 1601. Years that no diary needs are not worked out.
const [FIRST_YEAR, LAST_WALL] = [1980, Date.UTC(2100, 0)];
const MOST_CHANGES = 2000;
const LONGEST_NAME = 100;
const NAMES_OF_UTC = /^(z|utc|gmt|etc\/(utc|gmt)|tzone:\/\/microsoft\/utc)$/i;

const UTC = () => 0;

/** Asking the system is slow on a phone, so it is asked for each midnight, and for the hour only on a day when the clocks change. */
const systemZone = (name) => {
  const exactly = (instant) => toWall(instant, name) - instant;
  const atMidnight = memoize((day) => exactly(day * DAY_MS));
  return (instant) => {
    const day = Math.floor(instant / DAY_MS);
    return atMidnight(day) === atMidnight(day + 1) ? atMidnight(day) : exactly(instant);
  };
};

const offsetIn = (written) => {
  const [, sign, hours, minutes] = /^([+-])(\d\d):(\d\d)/.exec(written);
  return Number(`${sign}1`) * (hours * 60 + Number(minutes)) * 60000;
};

function* definedZone([, , periods]) {
  const changes = [];
  for (const period of periods) {
    const { value, text, moments } = propertiesOf(period);
    const [before, offset] = [offsetIn(text('tzoffsetfrom')), offsetIn(text('tzoffsetto'))];
    const add = (wall) => {
      if (changes.push({ at: wall - before, before, offset }) > MOST_CHANGES) throw new Error('Too many changes');
    };
    const [{ wall }] = moments('dtstart');
    [wall, ...moments('rdate').map((moment) => moment.wall)].forEach(add);
    const rule = value('rrule');
    if (!rule) continue;
    const start = rule.count ? wall : Math.max(wall, new Date(wall).setUTCFullYear(FIRST_YEAR));
    yield* followRule(rule, start, rule.until ? Math.min(readMoment(rule.until).wall + DAY_MS, LAST_WALL) : LAST_WALL, add);
  }
  changes.sort((one, other) => one.at - other.at);
  const { before } = changes[0];
  return (at) => changes[sortedLastIndexBy(changes, { at }, 'at') - 1]?.offset ?? before;
}

/** The system's rules for a zone that it knows by name, as they are kept up to date; else the file's. A bare "IST" is no name. */
function* findZone(name, definition) {
  if (NAMES_OF_UTC.test(name)) return UTC;
  // Some programs put their own name before it: /mozilla.org/20050126_1/America/New_York.
  const [systemName] = /[A-Z][A-Za-z]+\/[\w/+-]+$/.exec(name.slice(-LONGEST_NAME)) ?? [];
  if (isKnownZone(systemName)) return systemZone(systemName);
  try {
    return definition && (yield* definedZone(definition));
  } catch {
    return undefined;
  }
}

/**
 * { shown, named, unknown }: the zone `timeZone`, a Map of those that the events name, and the names among them that neither the
 * system nor the file explains. `answers` gives the zone that the user took each of those for.
 */
export function* findZones({ events, zones }, timeZone, answers = {}) {
  const shown = systemZone(timeZone);
  const named = new Map(Object.entries({ UTC, [timeZone]: shown }));
  const unknown = [];
  for (const { start, end, replaces, extraDates = [], exceptions = [] } of events) {
    for (const { zone } of [start, end, replaces, ...extraDates, ...exceptions].filter(Boolean)) {
      if (!zone || named.has(zone)) continue;
      const found = yield* findZone(zone, zones.get(zone.replace(/\\/g, '')));
      if (!found) unknown.push(zone);
      named.set(zone, found ?? (typeof answers[zone] === 'string' ? systemZone(answers[zone]) : undefined));
    }
    yield;
  }
  return { shown, named, unknown };
}
