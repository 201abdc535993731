// Closed days in words. The sentences take a date and what `closedOn` gives for it.
import { i18n } from '@lingui/core';
import { select, t } from '@lingui/core/macro';
import findKey from 'lodash/findKey';
import { weekdayOf } from '../../calendar/dates';
import { RECESSES } from '../../counting/methods/spain.js';

const WEEKDAYS = [
  () => t({ message: 'Sunday', context: 'within a sentence' }),
  () => t({ message: 'Monday', context: 'within a sentence' }),
  () => t({ message: 'Tuesday', context: 'within a sentence' }),
  () => t({ message: 'Wednesday', context: 'within a sentence' }),
  () => t({ message: 'Thursday', context: 'within a sentence' }),
  () => t({ message: 'Friday', context: 'within a sentence' }),
  () => t({ message: 'Saturday', context: 'within a sentence' }),
];

export const weekdayInSentence = (date) => WEEKDAYS[weekdayOf(date)]();

/** 'august' or 'christmas', for the name of a recess. */
export const recessNamed = (name) => findKey(RECESSES, (each) => each === name);

export const nameOfRecess = (recess) => (recess === 'august' ? t`The August recess` : t`The Christmas recess`);

/** From its English name, where the `holidayNames` of its region have it in this language. */
export const nameOfHoliday = (name, holidayNames) => holidayNames?.[name]?.[i18n.locale] ?? name;

const kindOf = ({ name, weekend, recess }) => recess ?? (name ? 'named' : weekend ? 'weekend' : 'closed');

const ofClosedDay = (write) => (date, closed) => write({ kind: kindOf(closed), name: closed.name, weekday: weekdayInSentence(date) });

export const sayFallsOn = ofClosedDay(({ kind, name, weekday }) =>
  select(kind, {
    weekend: `Falls on a ${weekday}`,
    august: 'Falls on the August recess',
    christmas: 'Falls on the Christmas recess',
    closed: 'Falls on a closed day',
    other: `Falls on ${name}`,
  })
);

export const sayDateFallsOn = ofClosedDay(({ kind, name, weekday }) =>
  select(kind, {
    weekend: `This date falls on a ${weekday}.`,
    august: 'This date falls on the August recess.',
    christmas: 'This date falls on the Christmas recess.',
    closed: 'This date falls on a closed day.',
    other: `This date falls on ${name}.`,
  })
);

export const sayProposalFallsOn = ofClosedDay(({ kind, name, weekday }) =>
  select(kind, {
    weekend: `Proposed date falls on a ${weekday}`,
    august: 'Proposed date falls on the August recess',
    christmas: 'Proposed date falls on the Christmas recess',
    closed: 'Proposed date falls on a closed day',
    other: `Proposed date falls on ${name}`,
  })
);

export const sayDayIs = ofClosedDay(({ kind, name, weekday }) =>
  select(kind, {
    weekend: `That day is a ${weekday}.`,
    august: 'That day is the August recess.',
    christmas: 'That day is the Christmas recess.',
    closed: 'That day is a closed day.',
    other: `That day is ${name}.`,
  })
);

export const sayFirstDayIs = ofClosedDay(({ kind, name, weekday }) =>
  select(kind, {
    weekend: `The first day is a ${weekday}.`,
    august: 'The first day is the August recess.',
    christmas: 'The first day is the Christmas recess.',
    closed: 'The first day is a closed day.',
    other: `The first day is ${name}.`,
  })
);
