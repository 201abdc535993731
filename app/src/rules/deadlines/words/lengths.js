import { plural, select } from '@lingui/core/macro';
import { withService } from './methods';

const LENGTHS = {
  days: (amount) => plural(amount, { one: '# day', other: '# days' }),
  'calendar-days': (amount) => plural(amount, { one: '# calendar day', other: '# calendar days' }),
  'court-days': (amount) => plural(amount, { one: '# court day', other: '# court days' }),
  'clear-days': (amount) => plural(amount, { one: '# clear day', other: '# clear days' }),
  weeks: (amount) => plural(amount, { one: '# week', other: '# weeks' }),
  months: (amount) => plural(amount, { one: '# month', other: '# months' }),
  years: (amount) => plural(amount, { one: '# year', other: '# years' }),
};

/** "16 court days" */
export const describeLength = ({ amount, unit }) => LENGTHS[unit]?.(amount) ?? `${amount} ${unit}`;

const onTheDay = ({ from, date, name }) =>
  select(from, {
    date: `On the day of ${date}`,
    hearing: 'On the day of the hearing',
    deadline: 'On the day of the deadline',
    anotherDeadline: 'On the day of another deadline',
    hearingOf: `On the day of the hearing of ${date}`,
    deadlineOf: `On the day of the deadline of ${date}`,
    deletedHearing: 'On the day of a deleted hearing',
    deletedDeadline: 'On the day of a deleted deadline',
    start: 'On the day of the start',
    other: `On the day of “${name}”`,
  });

const after = (length, { from, date, name }) =>
  select(from, {
    date: `${length} after ${date}`,
    hearing: `${length} after the hearing`,
    deadline: `${length} after the deadline`,
    anotherDeadline: `${length} after another deadline`,
    hearingOf: `${length} after the hearing of ${date}`,
    deadlineOf: `${length} after the deadline of ${date}`,
    deletedHearing: `${length} after a deleted hearing`,
    deletedDeadline: `${length} after a deleted deadline`,
    start: `${length} after the start`,
    other: `${length} after “${name}”`,
  });

const before = (length, { from, date, name }) =>
  select(from, {
    date: `${length} before ${date}`,
    hearing: `${length} before the hearing`,
    deadline: `${length} before the deadline`,
    anotherDeadline: `${length} before another deadline`,
    hearingOf: `${length} before the hearing of ${date}`,
    deadlineOf: `${length} before the deadline of ${date}`,
    deletedHearing: `${length} before a deleted hearing`,
    deletedDeadline: `${length} before a deleted deadline`,
    start: `${length} before the start`,
    other: `${length} before “${name}”`,
  });

/** "16 court days before the hearing". `start` is { from, date? } for one of the starts above, or else { name }. */
export const describePeriod = (period, start) => {
  if (!period.amount) return onTheDay(start);
  return (period.direction === 'forward' ? after : before)(describeLength(period), start);
};

export const describeWithService = (period, start) => withService(describePeriod(period, start), period.service);
