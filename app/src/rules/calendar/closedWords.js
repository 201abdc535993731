// Each takes a date and what `closedOn` gives for it.
import { select, t } from '@lingui/core/macro';
import { weekdayOf } from './dates';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];

const dayOf = (date, isWeekend) => (isWeekend ? WEEKDAYS[weekdayOf(date)] : 'other');

export const fallsOnClosed = (date, { name, weekend }) => {
  if (name) return t`Falls on ${name}`;
  const day = dayOf(date, weekend);
  return select(day, {
    sunday: 'Falls on a Sunday',
    monday: 'Falls on a Monday',
    tuesday: 'Falls on a Tuesday',
    wednesday: 'Falls on a Wednesday',
    thursday: 'Falls on a Thursday',
    friday: 'Falls on a Friday',
    saturday: 'Falls on a Saturday',
    other: 'Falls on a closed day',
  });
};

export const thatDayIsClosed = (date, { name, weekend }) => {
  if (name) return t`That day is ${name}.`;
  const day = dayOf(date, weekend);
  return select(day, {
    sunday: 'That day is a Sunday.',
    monday: 'That day is a Monday.',
    tuesday: 'That day is a Tuesday.',
    wednesday: 'That day is a Wednesday.',
    thursday: 'That day is a Thursday.',
    friday: 'That day is a Friday.',
    saturday: 'That day is a Saturday.',
    other: 'That day is a closed day.',
  });
};

export const firstDayIsClosed = (date, { name, weekend }) => {
  if (name) return t`The first day is ${name}.`;
  const day = dayOf(date, weekend);
  return select(day, {
    sunday: 'The first day is a Sunday.',
    monday: 'The first day is a Monday.',
    tuesday: 'The first day is a Tuesday.',
    wednesday: 'The first day is a Wednesday.',
    thursday: 'The first day is a Thursday.',
    friday: 'The first day is a Friday.',
    saturday: 'The first day is a Saturday.',
    other: 'The first day is a closed day.',
  });
};
