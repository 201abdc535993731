// What the device's calendar and reminder list should hold for an item. Notes, outcomes and minutes are never among it.
import { t } from '@lingui/core/macro';
import { kindOf } from '../items';
import { describeDayOf, momentsOf } from '../items/days';
import { joinParts } from '../words/text';
import { hoursOf } from './clashes';
import { addDays, daysBetween, instantOf, wallClockAt } from './dates';
import { headlineOf } from './reminders';

const MARK = /Legal Case Planner ([0-9a-f-]{36}\/\d+)/;

const lineOf = (mark) => `Legal Case Planner ${mark}`;

/** Each event carries its mark in its notes, by which the planner tells its own events from the user's. */
export const notesFor = (mark) => [t`Make changes in the planner: any made here are replaced.`, lineOf(mark)].join('\n');
export const markIn = (notes) => notes?.match(MARK)?.[1];
export const recordIdOf = (mark) => mark.split('/')[0];

/** Whole days in a row make one event, with a `lastDate`. A day with a time is an event of its own, and says which day it is. */
const stretchesOf = (days) => {
  const stretches = [];
  for (const day of days.filter(({ continues }) => !continues)) {
    const { date, time, dayNumber } = day;
    const last = stretches[stretches.length - 1];
    if (!time && dayNumber > 1 && last && !last.time && addDays(last.lastDate ?? last.date, 1) === date) last.lastDate = date;
    else stretches.push({ date, time, part: time && describeDayOf(day) });
  }
  return stretches;
};

const minutesFrom = (item, time) => {
  const { start, end } = hoursOf({ ...item, time }, time) ?? {};
  return time ? end - start : kindOf(item).minutesTaken({ ...item, time });
};

/**
 * One event for each date that the item may be on, or each stretch of its `days` when it takes several. `startsAt` is an instant,
 * so a change of zone changes a timed event.
 */
export const eventsOf = ({ item, legalCase }, days) => {
  const event = kindOf(item).event({ item, legalCase });
  if (!event) return [];
  const archivedOn = legalCase?.status === 'archived' && wallClockAt(legalCase.archivedAt).date;
  return (days.some(({ dayNumber }) => dayNumber) ? stretchesOf(days) : momentsOf(item))
    .map(({ date, time, lastDate, part }, index) => ({
      mark: `${item.id}/${index}`,
      title: joinParts(headlineOf(item, event.title), legalCase?.title, part),
      location: event.location,
      date,
      time,
      lastDate,
      startsAt: time && instantOf({ date, time }),
      minutes: minutesFrom(item, time),
    }))
    .filter(({ date }) => !archivedOn || date < archivedOn);
};

const LONGEST_GAP = 7;
// iOS cuts a search of the calendar short after four years.
const LONGEST_SPAN = 1000;

/** A few [first, last] runs of days that cover these days, with room for any difference of zone. */
export const spansCovering = (days) => {
  const spans = [];
  for (const day of [...new Set(days)].sort()) {
    const span = spans[spans.length - 1];
    if (span && daysBetween(span[1], day) <= LONGEST_GAP && daysBetween(span[0], day) <= LONGEST_SPAN) span[1] = day;
    else spans.push([day, day]);
  }
  return spans.map(([first, last]) => [addDays(first, -2), addDays(last, 3)]);
};
