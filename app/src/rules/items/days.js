import max from 'lodash/max';
import range from 'lodash/range';
import uniqBy from 'lodash/uniqBy';
import { addDays, daysBetween, MINUTES_A_DAY, minutesOf } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';

/** The most days that one item can cover. */
export const MOST_DAYS = 731;

const rivalsOf = (item, field) => (item.conflicts?.[field]?.slice(1) ?? []).map(({ value }) => valuesOfField(item.entity, field, value));

/** Every date and time that an item may be on: its own, then any that another device gave it meanwhile. */
export const momentsOf = (item) => [{ date: item.date, time: item.time }, ...rivalsOf(item, describeEntity(item.entity).dateField)];

/** The day that it ends on, and the latest while devices disagree. A `lastDate` that its date has been moved past counts for nothing. */
export const lastDayOf = (item) => max([item.date, item.lastDate, ...rivalsOf(item, 'lastDate').map(({ lastDate }) => lastDate)]);

const spread = ({ date, time, lastDate }) => {
  if (!(lastDate > date)) return [{ date, time }];
  const dayCount = Math.min(daysBetween(date, lastDate) + 1, MOST_DAYS);
  return range(dayCount).map((index) => ({ date: addDays(date, index), time, dayNumber: index + 1, dayCount }));
};

/**
 * [{ date, time, continues, dayNumber, dayCount }], the days that an item is shown on: each from its date to its last, those that
 * another device gave it meanwhile, and the morning after when it runs past midnight. Only an item of several days numbers them.
 */
export const daysOf = (item) => {
  const [own, ...rivals] = momentsOf(item);
  const starts = [{ ...own, lastDate: lastDayOf(item) }, ...rivals].flatMap(spread);
  const overnight = starts.filter(({ time }) => time && minutesOf(time) + (item.durationMin ?? 0) > MINUTES_A_DAY);
  return uniqBy([...starts, ...overnight.map(({ date }) => ({ date: addDays(date, 1), continues: true }))], 'date');
};

/** Whether a day of `daysOf` lies between an item's first and last. Those two were chosen; a court may be closed on any other. */
export const isMidRange = ({ dayNumber, dayCount }) => dayNumber > 1 && dayNumber < dayCount;

/** Of an item's `daysOf`, those on which a court sits, numbered anew. `closedDays` is { [date]: anything }. */
export const sittingDays = (days, closedDays) => {
  const kept = days.filter((day) => !(isMidRange(day) && closedDays[day.date]));
  const numbered = kept.filter(({ dayNumber }) => dayNumber);
  return kept.map((day) => (day.dayNumber ? { ...day, dayNumber: numbered.indexOf(day) + 1, dayCount: numbered.length } : day));
};

/** "Day 2 of 4", for a listing of an item that takes several days. */
export const describeDayOf = ({ dayNumber, dayCount }) => dayNumber && `Day ${dayNumber} of ${dayCount}`;
