import { plural, t } from '@lingui/core/macro';
import { MINUTES_A_DAY } from '../calendar/dates';

/** Minutes in words: "1 day 2 hours", "45 minutes". */
export const describeSpan = (span) => {
  const [days, hours, minutes] = [Math.floor(span / MINUTES_A_DAY), Math.floor((span % MINUTES_A_DAY) / 60), span % 60];
  return [
    days && plural(days, { one: '# day', other: '# days' }),
    hours && plural(hours, { one: '# hour', other: '# hours' }),
    minutes && plural(minutes, { one: '# minute', other: '# minutes' }),
  ]
    .filter(Boolean)
    .join(' ');
};

/** From one written date to another, or the first alone. */
export const describeRange = (first, last) => (last ? t`${first} to ${last}` : first);

export const describeReminder = (offsetMin) => {
  if (offsetMin === undefined || offsetMin === null) return t`None`;
  return offsetMin ? t`${{ span: describeSpan(offsetMin) }} before` : t`At the time`;
};
