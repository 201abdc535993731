import uniqBy from 'lodash/uniqBy';
import { addDays, MINUTES_A_DAY, minutesOf } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';

/** Every date and time that an item may be on: its own, then any that another device gave it meanwhile. */
export const momentsOf = (item) => {
  const { dateField } = describeEntity(item.entity);
  const rivals = item.conflicts?.[dateField]?.slice(1) ?? [];
  return [{ date: item.date, time: item.time }, ...rivals.map(({ value }) => valuesOfField(item.entity, dateField, value))];
};

/** The days that an item is shown on: each of its dates, and the morning after when it runs past midnight. */
export const daysOf = (item) => {
  const starts = momentsOf(item);
  const overnight = starts.filter(({ time }) => time && minutesOf(time) + (item.durationMin ?? 0) > MINUTES_A_DAY);
  return uniqBy([...starts, ...overnight.map(({ date }) => ({ date: addDays(date, 1), continues: true }))], 'date');
};
