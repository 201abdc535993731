// From a file's events to each time that they take place, on the clock of one zone.
import { t } from '@lingui/core/macro';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import sortedIndex from 'lodash/sortedIndex';
import { FIRST_DATE, LAST_DATE } from '../../calendar/dates';
import { DAY_MS, MINUTE_MS } from '../../calendar/milliseconds';
import { instantAtWall } from '../../calendar/zone';
import { Refusal } from '../../refusal';
import { numeral } from '../../words/phrases';
import { MOST_EVENTS, readMoment, tooLarge } from './events';
import { followRule, placeInSeries } from './repeats';
import { findZones } from './zones';

const MOST_OF_A_REPEAT = 5000;
// Dates that are past, or whose repeat is left out, take time too.
const MOST_WORKED_OUT = 4 * MOST_EVENTS;
const ENDLESS_MS = 731 * DAY_MS;
// A place's midnight in UTC is up to ten hours after ours, or thirteen before.
const HALF_THE_WORLD_MS = 13.5 * 60 * MINUTE_MS;

const dateAt = (wall) => new Date(wall).toISOString().slice(0, 10);
const midnightOf = (wall) => Math.floor(wall / DAY_MS) * DAY_MS;
const convert = (wall, from, to) => (from && to && from !== to ? ((instant) => instant + to(instant))(instantAtWall(wall, from)) : wall);

/** Another moment of an event, such as its end or a date left out, as a wall on the clock of its `start`. */
const onClockOf = (start, { wall, isDate, zone }, { named, shown }) => {
  if (!start.isDate) return isDate ? wall : convert(wall, named.get(zone), named.get(start.zone) ?? shown);
  // Exchange gives whole days as its user's midnight, in UTC.
  return midnightOf(zone === 'UTC' ? wall + HALF_THE_WORLD_MS : wall);
};

const lastWallOf = ({ until }, start, zones) => {
  const moment = readMoment(until);
  // A second before some midnight is the end of the day before it.
  if (start.isDate && until.endsWith('59:59Z')) return onClockOf(start, moment, zones) - DAY_MS;
  return onClockOf(start, moment, zones) + (moment.isDate ? DAY_MS - 1 : 0);
};

const lengthOf = ({ start, end, length = 0 }, zones) => Math.max(end ? onClockOf(start, end, zones) - start.wall : length, 0);

/** { date, time, lastDate, minutes }. What runs from midnight to midnight is whole days, and has no `time`. */
const place = (event, wall, zones) => {
  const [length, own] = [lengthOf(event, zones), zones.named.get(event.start.zone)];
  const [from, to] = [wall, wall + length].map((each) => convert(each, own, zones.shown));
  const days = { date: dateAt(from), lastDate: dateAt(Math.max(from, to - 1)) };
  if (event.start.isDate || (length && from % DAY_MS === 0 && to % DAY_MS === 0)) return days;
  return { ...days, time: new Date(from).toISOString().slice(11, 16), minutes: Math.round((to > from ? to - from : length) / MINUTE_MS) };
};

/** { walls, endsOn }: every start of an event, before any is moved or left out. `endsOn` is where a repeat with no end was cut. */
function* listStarts({ start, rules, extraDates }, zones, { today, fromToday, onDate }) {
  const now = Date.parse(today);
  const walls = new Set([start.wall, ...extraDates.map((moment) => onClockOf(start, moment, zones))]);
  const add = (wall) => {
    if (onDate() > MOST_WORKED_OUT) throw new Error('Too many dates');
    if (fromToday && wall < now - 366 * DAY_MS) return;
    if (walls.add(wall).size > MOST_OF_A_REPEAT) throw new Refusal(t`It repeats over ${{ most: numeral(MOST_OF_A_REPEAT) }} times.`);
  };
  let endsOn;
  for (const rule of rules) {
    const horizon = midnightOf(Math.max(now, start.wall)) + ENDLESS_MS + DAY_MS - 1;
    const stated = rule.until ? lastWallOf(rule, start, zones) : Date.parse(LAST_DATE);
    // Some programs write "for ever" as a year that nobody will see.
    const isEndless = !rule.count && stated > horizon + 10 * ENDLESS_MS;
    if (isEndless) endsOn = dateAt(horizon);
    yield* followRule(rule, start.wall, isEndless ? horizon : stated, add);
  }
  return { walls: [...walls].sort((one, other) => one - other), endsOn };
}

/** Each is { event, slot, series, isCancelled } and its `place`. `slot` tells it from the event's others, wherever it is moved. */
function* listOccurrences({ main, changes }, zones, choices) {
  const anchor = (main ?? changes[0]).start;
  const isRepeat = Boolean(main?.rules.length || main?.extraDates.length || changes.length);
  const { walls, endsOn } = main ? yield* listStarts(main, zones, choices) : { walls: [] };
  const wallOf = (moment) => onClockOf(anchor, moment, zones);
  const among = (moments) => {
    const marks = new Set(moments.map((moment) => (moment.isDate ? dateAt(moment.wall) : wallOf(moment))));
    return (wall) => marks.has(wall) || marks.has(dateAt(wall));
  };
  const [isLeftOut, isChanged] = [among(main?.exceptions ?? []), among(changes.map(({ replaces }) => replaces))];
  const inherit = (change) => ({ ...main, ...pickBy(change), end: change.end, length: change.length ?? (main && lengthOf(main, zones)) });
  const lasting = sortBy(
    changes.filter(({ andLater }) => andLater),
    ({ replaces }) => wallOf(replaces)
  );
  const lastingFrom = lasting.map(({ replaces }) => wallOf(replaces));

  const occurrences = [];
  const add = (event, original, wall, more) => {
    const series = main?.rules.length === 1 && !main.extraDates.length && placeInSeries(main.rules[0], anchor.wall, original);
    const slot = isRepeat ? dateAt(original) : '';
    occurrences.push({ event, slot, series, isCancelled: event.isCancelled, ...place(event, wall, zones), ...more });
  };
  for (const wall of walls) {
    const change = lasting[sortedIndex(lastingFrom, wall) - 1];
    const moved = change ? change.start.wall + wall - wallOf(change.replaces) : wall;
    if (!isChanged(wall)) yield add(change ? inherit(change) : main, wall, moved, isLeftOut(wall) && { isCancelled: true });
  }
  for (const change of changes) {
    // A date that was moved and then deleted may leave its change behind. Only a later revision outweighs the exclusion.
    const wasDeleted = isLeftOut(wallOf(change.replaces)) && change.sequence <= main.sequence;
    yield add(inherit(change), wallOf(change.replaces), change.start.wall, { isMoved: true, ...(wasDeleted && { isCancelled: true }) });
  }
  return { occurrences: occurrences.sort((one, other) => one.date.localeCompare(other.date)), endsOn };
}

/** [{ main, changes, problem }]: each event with the changes to single dates of it. Of two copies, the later revision stands. */
function* gather(events) {
  const byUid = new Map();
  for (const event of events) {
    const uid = event.uid || `${event.summary} ${event.start?.wall}`;
    if (!byUid.has(uid)) byUid.set(uid, { uid, revisions: new Map() });
    const family = byUid.get(uid);
    const { summary, start, replaces, sequence, problem } = event;
    const known = family.revisions.get(replaces?.wall);
    if (problem) family.damaged = event;
    else if (!known || sequence > known.sequence) family.revisions.set(replaces?.wall, { sequence, copies: new Map() });
    // Some feeds give different events one UID.
    if (!problem && !(sequence < known?.sequence)) family.revisions.get(replaces?.wall).copies.set(`${summary} ${start?.wall}`, event);
    yield;
  }
  const groups = [];
  for (const { uid, revisions, damaged } of byUid.values()) {
    const all = [...revisions.values()].flatMap(({ copies }) => [...copies.values()]);
    const changes = all.filter(({ replaces }) => replaces).map((change) => ({ ...change, start: change.start ?? change.replaces }));
    const [main, ...others] = all.filter(({ replaces }) => !replaces);
    if (damaged) groups.push({ uid, main: main ?? damaged, changes: [], problem: damaged.problem });
    else groups.push({ uid, main, changes });
    others.forEach((other) => groups.push({ uid: `${uid} ${other.summary} ${other.start?.wall}`, main: other, changes: [] }));
    yield;
  }
  return groups;
}

function* expand(group, zones, choices) {
  if (group.problem) return { problem: group.problem };
  if (group.main && !group.main.start) return { problem: group.main.isCancelled ? undefined : t`It has no date.`, occurrences: [] };
  try {
    const { occurrences, endsOn } = yield* listOccurrences(group, zones, choices);
    const held = occurrences.filter(({ date, lastDate }) => date >= FIRST_DATE && lastDate <= LAST_DATE);
    if (!held.length) return { problem: t`Its date is not between ${{ first: FIRST_DATE.slice(0, 4) }} and ${{ last: LAST_DATE.slice(0, 4) }}.` };
    return { occurrences: held.filter(({ lastDate }) => !choices.fromToday || lastDate >= choices.today), endsOn };
  } catch (error) {
    return { problem: error instanceof Refusal ? error.message : t`Its dates cannot be worked out. Add them yourself.` };
  }
}

/**
 * { unknownZones, events }, with no `events` until each unknown zone has its answer in `zoneAnswers`. Each of them is
 * { uid, event, occurrences, endsOn } or { event, problem }.
 */
export function* placeEvents(calendar, { timeZone, zoneAnswers, ...choices }) {
  const zones = yield* findZones(calendar, timeZone, zoneAnswers);
  if (zones.unknown.some((name) => !zones.named.get(name))) return { unknownZones: zones.unknown };
  const events = [];
  let [count, workedOut] = [0, 0];
  const onDate = () => workedOut++;
  for (const group of yield* gather(calendar.events)) {
    const expanded = yield* expand(group, zones, { ...choices, onDate });
    if ((count += expanded.occurrences?.length ?? 0) > MOST_EVENTS || workedOut > MOST_WORKED_OUT)
      throw tooLarge(t`With its repeats, this calendar has over ${{ most: numeral(MOST_EVENTS) }} dates.`);
    yield events.push({ uid: group.uid, event: group.main ?? group.changes[0], ...expanded });
  }
  return { unknownZones: zones.unknown, events };
}
