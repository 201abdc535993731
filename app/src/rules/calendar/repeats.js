// A series is one ordinary record for each date. Each has a place, `seriesWeek`, from which its id derives, so two devices that
// repeat the same record make the same ones, and at worst disagree on their dates.
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import { describeEntity } from '../entities';
import { date as dateRule, flag, optional } from '../entities/fields';
import { seriesFields } from '../entities/parts/series';
import { Refusal } from '../refusal';
import { addDays, addMonths, daysBetween, monthBounds } from './dates';

const MOST_MONTHS = 24;

export const REPEATS = {
  weekly: { label: 'Every week', weeks: 1 },
  fortnightly: { label: 'Every two weeks', weeks: 2 },
  monthly: { label: 'Every month', weeks: 4 },
};

export const repeatSchema = z.object({ repeat: seriesFields.repeat, repeatUntil: optional(dateRule) });

/** A form's schema with the fields that start a series, and the one that carries a change to those that follow. */
export const withRepeats = (schema) => schema.extend({ ...repeatSchema.shape, following: flag });

/** A month too short for the day has it on its last. */
const dateAfter = (date, weeks, repeat) =>
  repeat === 'monthly' ? addMonths(date, Math.round(weeks / REPEATS.monthly.weeks)) : addDays(date, weeks * 7);

/** The dates of `item` once it starts on `date`. A range keeps its length. */
const startingOn = (item, date) => ({ date, ...(item.lastDate && { lastDate: addDays(date, daysBetween(item.date, item.lastDate)) }) });

/** The values that a user gives an item of a series, the empty ones as null. */
const ownValuesOf = (item) => {
  const { fields, quiet } = describeEntity(item.entity);
  const names = Object.keys(fields).filter((name) => name !== 'state' && !quiet.includes(name));
  return Object.fromEntries(names.map((name) => [name, item[name] ?? null]));
};

export const followersOf = (item, series) => series.filter(({ seriesWeek }) => seriesWeek > item.seriesWeek);

/** Why `item` cannot repeat so, as a Refusal. */
export const faultOfRepeat = (item, { repeat, repeatUntil }) => {
  if (!repeat) return undefined;
  if (item.lastDate && daysBetween(item.date, item.lastDate) >= REPEATS[repeat].weeks * 7) {
    return new Refusal('It lasts too long to repeat this often.', 'repeat');
  }
  if (!repeatUntil) return new Refusal('Choose the date to repeat it until.', 'repeatUntil');
  if (repeatUntil > addMonths(item.date, MOST_MONTHS)) return new Refusal('Choose a date at most two years after this one.', 'repeatUntil');
  const soonest = item.seriesId ? item.date : dateAfter(item.date, REPEATS[repeat].weeks, repeat);
  return repeatUntil < soonest ? new Refusal('That is too soon for it to repeat. Choose a later date.', 'repeatUntil') : undefined;
};

/** The one that a longer series carries on from: the last still in its place or, if a short month pulled that in, the one before. */
const patternOf = (item, series) => {
  const inPlace = series.filter(({ movedAlone, repeat }) => !movedAlone && repeat === item.repeat).slice(-2);
  const last = inPlace[inPlace.length - 1] ?? item;
  const isPulledIn = item.repeat === 'monthly' && last.date === monthBounds(last.date)[1];
  return isPulledIn ? maxBy([last, ...inPlace], ({ date }) => date.slice(8)) : last;
};

const placesAfter = (pattern, { repeat, repeatUntil }) => {
  const places = [];
  const step = REPEATS[repeat].weeks;
  for (let weeks = step; dateAfter(pattern.date, weeks, repeat) <= repeatUntil; weeks += step) {
    places.push({ seriesWeek: (pattern.seriesWeek ?? 0) + weeks, date: dateAfter(pattern.date, weeks, repeat) });
  }
  return places;
};

/**
 * What makes `item` repeat by `rule` from now on, given its `series` in order: { add: [values], change: [{ item, values }],
 * remove: [item] }. With no `repeat`, the series ends here. One that was held is left as it is.
 */
export const planRepeat = (item, series, rule) => {
  const { repeat } = rule;
  const followers = followersOf(item, series);
  const pending = followers.filter(({ state }) => state !== 'held');
  if (!repeat) return { add: [], change: [], remove: pending };

  const seriesId = item.seriesId ?? item.id;
  const copyOf = (pattern, { seriesWeek, date }) => ({ ...ownValuesOf(pattern), ...startingOn(pattern, date), seriesId, seriesWeek, repeat });

  if ([item, ...followers].every((member) => member.repeat === repeat)) {
    const pattern = patternOf(item, series);
    const last = followers[followers.length - 1] ?? item;
    const later = placesAfter(pattern, rule).filter(({ seriesWeek }) => seriesWeek > last.seriesWeek);
    return { add: later.map((place) => copyOf(pattern, place)), change: [], remove: pending.filter(({ date }) => date > rule.repeatUntil) };
  }

  const places = placesAfter(item, rule);
  const [wanted, present] = [keyBy(places, 'seriesWeek'), keyBy(followers, 'seriesWeek')];
  const staying = followers.filter(({ seriesWeek, state }) => wanted[seriesWeek] || state === 'held');
  const redate = (member) => member.state === 'scheduled' && !member.movedAlone && startingOn(member, wanted[member.seriesWeek].date);
  return {
    add: places.filter(({ seriesWeek }) => !present[seriesWeek]).map((place) => copyOf(item, place)),
    change: [
      { item, values: { seriesId, seriesWeek: item.seriesWeek ?? 0, repeat, movedAlone: null } },
      ...staying.map((member) => ({ item: member, values: { repeat, ...redate(member) } })),
    ],
    remove: pending.filter(({ seriesWeek }) => !wanted[seriesWeek]),
  };
};

const WHEN = ['date', 'time', 'lastDate'];

const changesTo = (shown, values) => {
  const before = ownValuesOf(shown);
  return pickBy(values, (value, name) => name in before && !isEqual(value ?? null, before[name]));
};

/** Whether giving a `member` these `values` would replace any of its words. */
export const hasOtherText = (member, values) =>
  Object.keys(changesTo(member, values)).some((name) => typeof member[name] === 'string' && !WHEN.includes(name));

export const movesIt = (shown, values) => WHEN.some((name) => name in changesTo(shown, values));

/** What a later `member` takes when `shown` is given `values` with those that follow. One that was moved alone keeps its date and time. */
export const carryOver = (shown, values, member) => {
  const changes = changesTo(shown, values);
  const carried = pickBy(changes, (_, name) => !WHEN.includes(name));
  for (const name of describeEntity(shown.entity).sets.filter((set) => set in changes)) {
    const isDropped = (id) => shown[name].includes(id) && !changes[name].includes(id);
    carried[name] = [...new Set([...member[name], ...changes[name].filter((id) => !shown[name].includes(id))])].filter((id) => !isDropped(id));
  }
  if (!movesIt(shown, values)) return carried;
  // Its length goes with its time: a whole day has none.
  if (member.movedAlone) return pickBy(carried, (value, name) => name !== 'durationMin' || (value && member.time));

  const moved = { ...shown, ...changes };
  const onPattern = member.repeat === shown.repeat && dateAfter(moved.date, member.seriesWeek - shown.seriesWeek, shown.repeat);
  const date = changes.date ? onPattern || addDays(member.date, daysBetween(shown.date, moved.date)) : member.date;
  return { ...carried, ...pick(changes, 'time', 'lastDate'), ...startingOn(moved, date) };
};
