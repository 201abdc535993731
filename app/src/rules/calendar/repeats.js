// A series is one ordinary record for each date. Each has a place, `seriesWeek`, from which its id derives, so two devices that
// repeat the same record make the same ones, and at worst disagree on their dates.
import { t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';
import findLast from 'lodash/findLast';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import omitBy from 'lodash/omitBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';
import { describeEntity } from '../entities';
import { date as dateRule, flag, optional } from '../entities/fields';
import { seriesFields } from '../entities/parts/series';
import { Refusal } from '../refusal';
import { addDays, addMonths, daysBetween, momentKey, monthBounds } from './dates';

const MOST_MONTHS = 24;

export const WHEN = ['date', 'time', 'lastDate'];

export const REPEATS = {
  weekly: { name: () => t`Every week`, weeks: 1 },
  fortnightly: { name: () => t`Every two weeks`, weeks: 2 },
  monthly: { name: () => t`Every month`, weeks: 4 },
};

export const repeatSchema = z.object({ repeat: seriesFields.repeat, repeatUntil: optional(dateRule) });

/** A form's schema with the fields that start a series, and the one that carries a change to those that follow. */
export const withRepeats = (schema) => schema.extend({ ...repeatSchema.shape, following: flag });

/** A month too short for the day has it on its last. */
export const dateAfter = (date, weeks, repeat) =>
  repeat === 'monthly' ? addMonths(date, Math.round(weeks / REPEATS.monthly.weeks)) : addDays(date, weeks * 7);

/** The dates of `item` once it starts on `date`. A range keeps its length. */
export const startingOn = (item, date) => ({ date, ...(item.lastDate && { lastDate: addDays(date, daysBetween(item.date, item.lastDate)) }) });

/** The values that a user gives an item of a series, the empty ones as null. */
export const ownValuesOf = (item) => {
  const { fields, quiet } = describeEntity(item.entity);
  const names = Object.keys(fields).filter((name) => name !== 'state' && !quiet.includes(name));
  return Object.fromEntries(names.map((name) => [name, item[name] ?? null]));
};

const isScheduled = ({ state }) => state === 'scheduled';

const isAfter = (one, other) => (momentKey(one) === momentKey(other) ? one.seriesWeek > other.seriesWeek : momentKey(one) > momentKey(other));

/** By their dates as they now stand. */
export const followersOf = (item, members) =>
  sortBy(
    members.filter((member) => member.id !== item.id && member.entity === item.entity && isAfter(member, item)),
    momentKey
  );

const pendingAfter = (item, { members }) => followersOf(item, members).filter(({ state }) => state !== 'held');

/** Why `item` cannot repeat so, as a Refusal. */
export const faultOfRepeat = (item, { repeat, repeatUntil }) => {
  if (!repeat) return undefined;
  if (item.lastDate && daysBetween(item.date, item.lastDate) >= REPEATS[repeat].weeks * 7) {
    return new Refusal(t`It lasts too long to repeat this often.`, 'repeat');
  }
  if (!repeatUntil) return new Refusal(t`Choose the date to repeat it until.`, 'repeatUntil');
  if (repeatUntil > addMonths(item.date, MOST_MONTHS)) return new Refusal(t`Choose a date at most two years after this one.`, 'repeatUntil');
  const soonest = item.seriesId ? item.date : dateAfter(item.date, REPEATS[repeat].weeks, repeat);
  return repeatUntil < soonest ? new Refusal(t`That is too soon for it to repeat. Choose a later date.`, 'repeatUntil') : undefined;
};

/** The one that a longer series counts on from: the last still in its place or, if a short month pulled that in, the one before. */
const patternOf = (item, { members, deleted }) => {
  const isInPlace = ({ movedAlone, repeat }) => !movedAlone && repeat === item.repeat;
  const sources = [members.filter(isScheduled), members, deleted].map((some) => some.filter(isInPlace));
  const [last, previous = last] = [...(sources.find(({ length }) => length) ?? [item])].reverse();
  const isPulledIn = item.repeat === 'monthly' && last.date === monthBounds(last.date)[1];
  return isPulledIn ? maxBy([last, previous], ({ date }) => date.slice(8)) : last;
};

/**
 * What the series says at its end, apart from when. An imported date does not know what was changed on it alone, so a value counts only
 * if two dates in a row have it, or it was given to those that follow.
 */
const valuesOfSeries = (item, { members, changes }) => {
  const sources = [members.filter(isScheduled), members, [item]].find(({ length }) => length);
  const said = sources.map((member) => ({
    ...omit(ownValuesOf(member), WHEN),
    ...member.ofSeries,
    ...(member.conflicts?.shared && { shared: false }),
    caseId: member.caseId,
  }));
  const passedOn = Object.assign({}, ...changes.map(({ values }) => values));
  const counts = (name) => (values, index) => [passedOn, said[index - 1] ?? values].some((other) => isEqual(other[name], values[name]));
  return mapValues(said[0], (_, name) => findLast(said, counts(name))[name]);
};

/** What a date that was cut off takes of its series' `values` as it comes back. What its user gave it stays. */
const onReturn = (former, values, { changes }) => {
  const isOwnText = (name) => typeof former[name] === 'string' && !changes.some(({ was }) => was[name] === former[name]);
  const isOwn = (name) =>
    WHEN.includes(name) ? former.movedAlone || !isScheduled(former) : name !== 'repeat' && (name in (former.ofSeries ?? {}) || isOwnText(name));
  return { date: former.date, ...omitBy(values, (_, name) => isOwn(name)) };
};

const placeAt = (pattern, seriesWeek, repeat) => ({ seriesWeek, date: dateAfter(pattern.date, seriesWeek - pattern.seriesWeek, repeat) });

const placesAfter = (pattern, { repeat, repeatUntil }) => {
  const places = [];
  const next = ({ seriesWeek }) => placeAt(pattern, seriesWeek + REPEATS[repeat].weeks, repeat);
  for (let place = next(pattern); place.date <= repeatUntil; place = next(place)) places.push(place);
  return places;
};

/** { add, leftOut } for the empty `places` of a series. */
const fill = (places, { item, series, pattern }, { repeat, repeatUntil }) => {
  const shared = { ...pick(ownValuesOf(pattern), WHEN), ...valuesOfSeries(item, series), seriesId: item.seriesId ?? item.id, repeat };
  const formers = keyBy(sortBy(series.deleted, ['leftOut', 'deletedAt']), 'seriesWeek');
  const filled = places.map(({ seriesWeek, date }) => {
    const values = { ...shared, ...startingOn(pattern, date), seriesWeek };
    const former = formers[seriesWeek];
    const isSame = former && (former.repeat === repeat || former.date === date);
    return isSame ? { former, values: onReturn(former, values, series) } : { values };
  });
  const due = filled.filter(({ values: { seriesWeek, date } }) => date <= repeatUntil && (date > item.date || seriesWeek > item.seriesWeek));
  const [leftOut, add] = partition(sortBy(due, 'values.date'), 'former.leftOut');
  return { add, leftOut: leftOut.map(({ former }) => former) };
};

const changeEnd = (item, series, rule) => {
  const pattern = patternOf(item, series);
  const taken = [item, ...series.members].map(({ seriesWeek }) => seriesWeek);
  const vacated = series.deleted.filter(({ repeat, seriesWeek }) => repeat === rule.repeat && !taken.includes(seriesWeek));
  const places = [
    ...vacated.map(({ seriesWeek }) => placeAt(pattern, seriesWeek, rule.repeat)),
    ...placesAfter(pattern, rule).filter(({ seriesWeek }) => seriesWeek > Math.max(...taken)),
  ];
  return {
    ...fill(uniqBy(places, 'seriesWeek'), { item, series, pattern }, rule),
    change: [],
    remove: pendingAfter(item, series).filter(({ date }) => date > rule.repeatUntil),
  };
};

const changeRhythm = (item, series, rule) => {
  const { repeat } = rule;
  const followers = followersOf(item, series.members);
  const ownWeek = item.seriesWeek ?? 0;
  // One that was moved past others counts on from the last of their places.
  const pattern = { ...item, seriesWeek: Math.max(ownWeek, ...difference(series.members, followers).map(({ seriesWeek }) => seriesWeek)) };
  const places = placesAfter(pattern, rule);
  const wanted = keyBy(places, 'seriesWeek');
  const remove = pendingAfter(item, series).filter(({ seriesWeek }) => !wanted[seriesWeek]);
  const redate = (member) => isScheduled(member) && !member.movedAlone && startingOn(member, wanted[member.seriesWeek].date);
  return {
    ...fill(differenceBy(places, followers, 'seriesWeek'), { item, series, pattern }, rule),
    change: [
      { item, values: { seriesId: item.seriesId ?? item.id, seriesWeek: ownWeek, repeat, movedAlone: pattern.seriesWeek > ownWeek || null } },
      ...difference(followers, remove).map((member) => ({ item: member, values: { repeat, ...redate(member) } })),
    ],
    remove,
  };
};

/**
 * What makes `item` repeat by `rule` from now on, given what `readSeries` read: { add: [{ values, former }], change: [{ item, values }],
 * remove: [item], leftOut: [item] }. With no `repeat`, the series ends here. One that was held is left as it is.
 */
export const planRepeat = (item, { members = [], deleted = [], changes = [] }, rule) => {
  const isAlike = ({ entity }) => entity === item.entity;
  const series = { members: members.filter(isAlike), deleted: deleted.filter(isAlike), changes };
  if (!rule.repeat) return { add: [], change: [], remove: pendingAfter(item, series), leftOut: [] };
  const keepsRhythm = [item, ...pendingAfter(item, series)].every(({ repeat }) => repeat === rule.repeat);
  return (keepsRhythm ? changeEnd : changeRhythm)(item, series, rule);
};
