// Hermes goes on using the zone that the app started in for as long as it runs, which can be days after a flight. Intl asks the
// system, so it takes over from Date once the zone's name has changed. A "wall" time is ms whose UTC reading is the local clock's.
import { DAY_MS, MINUTE_MS } from './milliseconds';

const NUMERIC = { year: 'numeric', month: 'numeric', day: 'numeric', hour: 'numeric', minute: 'numeric' };

let clockAbroad = () => undefined;

/** Call once at launch, with a function that gives the name of the system's present zone. */
export const followZone = (readZone) => {
  let zone = readZone();
  let clock;
  clockAbroad = () => {
    const present = readZone();
    if (present !== zone) clock = new Intl.DateTimeFormat('en-US', { ...NUMERIC, calendar: 'gregory', hourCycle: 'h23' });
    zone = present;
    return clock;
  };
};

const offsetAt = (instant, clock) => {
  if (!clock) return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
  const [month, day, year, hour, minute] = clock.format(instant).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour, minute) - Math.floor(instant / MINUTE_MS) * MINUTE_MS;
};

export const toWall = (instant) => instant + offsetAt(instant, clockAbroad());

/** As with Date, a time that a clock change repeats is the earlier one, and one that it skips moves forward. */
export const fromWall = (wall) => {
  const clock = clockAbroad();
  const offsets = [wall - DAY_MS, wall + DAY_MS].map((near) => offsetAt(near, clock));
  return wall - (offsets.find((offset) => offsetAt(wall - offset, clock) === offset) ?? offsets[0]);
};
