import { t } from '@lingui/core/macro';
import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import range from 'lodash/range';
import { addDays, daysBetween, MINUTES_A_DAY, minutesOf } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';

/** The most days that one item can cover. */
export const MOST_DAYS = 731;

const rivalsOf = (item, field) => (item.conflicts?.[field]?.slice(1) ?? []).map(({ value }) => valuesOfField(item.entity, field, value));

/** Every date and time that an item may be on: its own, then any that another device gave it meanwhile. */
export const momentsOf = (item) => [{ date: item.date, time: item.time }, ...rivalsOf(item, describeEntity(item.entity).dateField)];

/** Whether devices disagree on when, or whether, it takes place. */
export const isInDoubt = (item) => Boolean(item.dispute) || momentsOf(item).length > 1;

/** The day that it ends on, and the latest while devices disagree. A `lastDate` that its date has been moved past counts for nothing. */
export const lastDayOf = (item) =>
  item.lastDate || item.conflicts ? max([item.date, item.lastDate, ...rivalsOf(item, 'lastDate').map(({ lastDate }) => lastDate)]) : item.date;

const spread = ({ date, time, lastDate }) => {
  if (!(lastDate > date)) return [{ date, time }];
  const dayCount = Math.min(daysBetween(date, lastDate) + 1, MOST_DAYS);
  return range(dayCount).map((index) => ({ date: addDays(date, index), time, dayNumber: index + 1, dayCount }));
};

/** Whether a day of `daysOf` lies between an item's first and last. Those two were chosen; a court may be closed on any other. */
export const isMidRange = ({ dayNumber, dayCount, chosen }) => dayNumber > 1 && dayNumber < dayCount && !chosen;

/** The days of rival versions of one item, each date once. One that any of them starts or ends on is `chosen`. */
export const mergeDays = (days) =>
  Object.values(groupBy(days, 'date')).map(([first, ...others]) =>
    isMidRange(first) && others.some((day) => !isMidRange(day)) ? { ...first, chosen: true } : first
  );

/**
 * [{ date, time, continues, since, dayNumber, dayCount }], the days that an item is shown on: each from its date to its last, those
 * that another device gave it meanwhile, and the morning after, where it `continues` `since` a time of the evening before. Only an
 * item of several days numbers them.
 */
export const daysOf = (item) => {
  const runsOn = ({ time }) => time && minutesOf(time) + (item.durationMin ?? 0) > MINUTES_A_DAY;
  if (!item.conflicts && !item.lastDate && !runsOn(item)) return [{ date: item.date, time: item.time }];
  const [own, ...rivals] = momentsOf(item);
  const starts = [{ ...own, lastDate: lastDayOf(item) }, ...rivals].flatMap(spread);
  const mornings = starts.filter(runsOn).map(({ date, time }) => ({ date: addDays(date, 1), continues: true, since: time }));
  return mergeDays([...starts, ...differenceBy(mornings, starts, 'date')]);
};

/** Whether a trial that is listed over a day sits on it, from what `closedOn` gives. An urgent one goes on in a recess. */
export const maySit = (closed) => !closed || Boolean(closed.recess && !closed.weekend);

/** Of an item's `daysOf`, those on which a court sits, numbered anew. `closedDays` is { [date]: closed }. */
export const sittingDays = (days, closedDays) => {
  const kept = days.filter((day) => !isMidRange(day) || maySit(closedDays[day.date]));
  const ranges = groupBy(kept, ({ date, dayNumber }) => dayNumber && addDays(date, -dayNumber));
  return Object.values(ranges).flatMap((sitting) =>
    sitting.map((day, index) => (day.dayNumber ? { ...day, dayNumber: index + 1, dayCount: sitting.length } : day))
  );
};

/** "Day 2 of 4", for a listing of an item that takes several days. */
export const describeDayOf = ({ dayNumber, dayCount }) => dayNumber && t`Day ${dayNumber} of ${dayCount}`;
