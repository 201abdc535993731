import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isCalledOff, kindOf } from '../items';
import { momentsOf } from '../items/days';
import { USUAL_MINUTES } from '../items/hearing';
import { MINUTES_A_DAY, minutesOf } from './dates';

/** Minutes from the start of the day in question, which lies `daysAfter` days before this time's own. */
const spanOf = ({ time, durationMin }, daysAfter = 0) => {
  const start = daysAfter * MINUTES_A_DAY + minutesOf(time);
  return { start, end: start + (durationMin ?? USUAL_MINUTES) };
};

export const passesMidnight = ({ time, durationMin }) => Boolean(time) && spanOf({ time, durationMin }).end > MINUTES_A_DAY;

const takesTime = ({ item, legalCase }) => kindOf(item).minutesTaken(item) > 0 && !isCalledOff(item) && legalCase?.status !== 'archived';

const spansOf = (entries, daysAfter) =>
  entries.filter(takesTime).flatMap((entry) => {
    const durationMin = kindOf(entry.item).minutesTaken(entry.item);
    const { time } = entry.continues ? momentsOf(entry.item).find((moment) => passesMidnight({ ...moment, durationMin })) : entry;
    return time ? { entry, ...spanOf({ time, durationMin }, entry.continues ? daysAfter - 1 : daysAfter) } : [];
  });

const spansAround = (entries, { before = [], after = [] } = {}) =>
  uniqBy([...spansOf(entries, 0), ...spansOf(before, -1), ...spansOf(after, 1)], 'entry.item.id');

/**
 * The ids of the items that overlap another, among the entries of `listDay`. `neighbours` ({ before, after }) holds entries of the
 * days on either side, for overlaps across midnight. Deadlines and untimed, called-off or archived items take up no time.
 */
export const findOverlaps = (entries, neighbours) => {
  const ids = new Set();
  let lastToEnd;
  for (const span of sortBy(spansAround(entries, neighbours), 'start')) {
    if (lastToEnd?.end > span.start) ids.add(lastToEnd.entry.item.id).add(span.entry.item.id);
    if (!lastToEnd || span.end > lastToEnd.end) lastToEnd = span;
  }
  return ids;
};

/** The entries that a new item ({ time, durationMin }) on their day would overlap. */
export const findClashes = (candidate, entries, neighbours) => {
  if (!candidate.time) return [];
  const { start, end } = spanOf(candidate);
  return spansAround(entries, neighbours)
    .filter((span) => span.start < end && start < span.end)
    .map(({ entry }) => entry);
};
