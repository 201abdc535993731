import { MINUTES_A_DAY } from '../calendar/dates';
import { plural } from './text';

/** Minutes in words: "1 day 2 hours", "45 minutes". */
export const describeSpan = (minutes) =>
  Object.entries({ day: Math.floor(minutes / MINUTES_A_DAY), hour: Math.floor((minutes % MINUTES_A_DAY) / 60), minute: minutes % 60 })
    .filter(([, count]) => count)
    .map(([unit, count]) => plural(count, unit))
    .join(' ');

export const describeReminder = (offsetMin) => {
  if (offsetMin === undefined || offsetMin === null) return 'None';
  return offsetMin ? `${describeSpan(offsetMin)} before` : 'At the time';
};
