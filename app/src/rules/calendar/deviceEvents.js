// What the device's calendar and reminder list should hold for an item. Notes, outcomes and minutes are never among it.
import { kindOf } from '../items';
import { momentsOf } from '../items/days';
import { joinParts } from '../words/text';
import { addDays, daysBetween, instantOf, wallClockAt } from './dates';
import { headlineOf } from './reminders';

const MARK = /Legal Case Planner ([0-9a-f-]{36}\/\d+)/;

/** Each entry carries its mark in its notes, by which the planner tells its own entries from the user's. */
export const notesFor = (mark) => `Make changes in the planner: any made here are replaced.\nLegal Case Planner ${mark}`;
export const markIn = (notes) => notes?.match(MARK)?.[1];
export const recordIdOf = (mark) => mark.split('/')[0];

/** One entry for each date that the item may be on. `startsAt` is an instant, so a change of zone changes a timed entry. */
export const entriesOf = ({ item, legalCase }) => {
  const event = kindOf(item).event({ item, legalCase });
  if (!event) return [];
  const archivedOn = legalCase?.status === 'archived' && wallClockAt(legalCase.archivedAt).date;
  return momentsOf(item)
    .map(({ date, time }, index) => ({
      mark: `${item.id}/${index}`,
      title: joinParts(headlineOf(item), legalCase?.title),
      ...event,
      date,
      time,
      startsAt: time && instantOf({ date, time }),
      minutes: kindOf(item).minutesTaken(item),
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
