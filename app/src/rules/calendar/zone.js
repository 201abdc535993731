// Hermes goes on using the zone that the app started in for as long as it runs, which can be days after a flight. Intl asks the
// system, so it takes over from Date once the zone's name has changed. A "wall" time is ms whose UTC reading is a clock's.
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import memoize from 'lodash/memoize';
import { DAY_MS, MINUTE_MS } from './milliseconds';

const NUMERIC = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric', hourCycle: 'h23' };

const offsetsOfClock = (options) => {
  // Hermes on iOS takes the calendar from the tag alone.
  const clock = new Intl.DateTimeFormat('en-US-u-ca-gregory', { ...NUMERIC, ...options });
  return (instant) => {
    const [month, day, year, hour, minute] = clock.format(instant).match(/\d+/g).map(Number);
    return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
  };
};

/** A function that gives the ms by which a named zone is ahead of UTC at an instant. Throws for a name that the system lacks. */
const offsetsIn = memoize((timeZone) => offsetsOfClock({ timeZone }));

export const isKnownZone = memoize((timeZone) => Boolean(timeZone) && !isError(attempt(offsetsIn, timeZone)));

const offsetsAtHome = (instant) => -new Date(instant).getTimezoneOffset() * MINUTE_MS;

let offsetsOfDevice = () => offsetsAtHome;

/** Call once at launch, with a function that gives the name of the system's present zone. */
export const followZone = (readZone) => {
  let zone = readZone();
  let offsets = offsetsAtHome;
  offsetsOfDevice = () => {
    const present = readZone();
    if (present !== zone) offsets = offsetsOfClock();
    zone = present;
    return offsets;
  };
};

/** A device may call its own zone by a name that Intl lacks. */
const offsetsOf = (zone) => (isKnownZone(zone) ? offsetsIn(zone) : offsetsOfDevice());

/** As with Date, a time that a clock change repeats is the earlier one, and one that it skips moves forward. */
export const instantAtWall = (wall, offsetAt) => {
  const offsets = [wall - DAY_MS, wall + DAY_MS].map((near) => offsetAt(near));
  return wall - (offsets.find((offset) => offsetAt(wall - offset) === offset) ?? offsets[0]);
};

/** These two go by the device's clock, unless given a `zone`. */
export const toWall = (instant, zone) => instant + offsetsOf(zone)(instant);

export const fromWall = (wall, zone) => instantAtWall(wall, offsetsOf(zone));
