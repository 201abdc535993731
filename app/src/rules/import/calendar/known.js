// Which of a file's dates the planner has from an earlier import.
import sortBy from 'lodash/sortBy';
import { daysBetween } from '../../calendar/dates';
import { isOpen } from '../../items';
import { squash } from '../../words/text';

// A date that its repeat has lost and a new one are the same, moved, only if they lie this close.
const MOST_DAYS_MOVED = 31;

/** What each occurrence is remembered by, in `importedAs`. */
const keysOf = ({ uid, occurrences = [] }) => {
  const counts = new Map();
  return occurrences.map(({ slot }) => {
    counts.set(slot, (counts.get(slot) ?? 0) + 1);
    return `${uid}|${slot}${counts.get(slot) > 1 ? `|${counts.get(slot)}` : ''}`;
  });
};

const KEY = /^(.*)\|([\d-]{10}|)(\|\d+)?$/s;

/** Gives each of `fresh` that takes the place of one of `dropped` that one's item: first on the same day, then in order. Gives the others. */
const pairUp = ({ fresh, dropped }) => {
  const left = new Set(dropped);
  const pair = (occurrence, one) => one && left.delete(one) && Object.assign(occurrence, { item: one.item });
  const byDay = new Map(dropped.map((one) => [one.date, one]));
  for (const occurrence of fresh) pair(occurrence, byDay.get(occurrence.date));
  const [waiting, others] = [fresh.filter(({ item }) => !item), [...left]].map((some) => sortBy(some, 'date'));
  for (let at = 0, other = 0; at < waiting.length && other < others.length;) {
    const days = daysBetween(others[other].date, waiting[at].date);
    if (Math.abs(days) <= MOST_DAYS_MOVED) pair(waiting[at++], others[other++]);
    else if (days > 0) other++;
    else at++;
  }
  return [...left];
};

/**
 * For each event { occurrences, dropped }. Each occurrence gets its `key` and, where one of `earlier` is it, that `item`.
 * "This and following" ends a repeat and starts another of the same name, whose dates so take the place of those that the first
 * has lost. `dropped` are the items still ahead whose place none takes.
 */
export function* findKnown(events, earlier, { today, fromToday }) {
  const [byKey, byUid] = [new Map(), new Map()];
  for (const item of earlier) {
    // The source of the planner's own export or invitation.
    byKey.set(item.id, item);
    for (const key of item.importedAs ?? []) {
      const [, uid, slot] = KEY.exec(key) ?? [];
      byKey.set(key, item);
      byUid.set(uid, (byUid.get(uid) ?? new Map()).set(item, slot || item.date));
    }
    yield;
  }

  const [known, inFile] = [[], new Set()];
  for (const placed of events) {
    const occurrences = keysOf(placed).map((key, at) => ({ ...placed.occurrences[at], key, item: byKey.get(key) ?? byKey.get(placed.uid) }));
    occurrences.forEach(({ item }) => inFile.add(item));
    yield known.push({ occurrences, dropped: [] });
  }

  const byName = new Map();
  const nameByUid = new Map(events.map(({ uid, event }) => [uid.split('@')[0], squash(event.summary)]));
  for (const [index, { uid, event, problem }] of events.entries()) {
    // Google names the new repeat after the old one, which tells even when its title has changed.
    const name = nameByUid.get(uid.replace(/_R\d{8}.*/, '')) ?? squash(event.summary);
    if (!byName.has(name)) byName.set(name, { fresh: [], dropped: [] });
    const { fresh, dropped } = byName.get(name);
    for (const occurrence of known[index].occurrences) if (!occurrence.item && !occurrence.isCancelled) fresh.push(occurrence);
    // A file with only some dates of a repeat, as an invitation's update is, says nothing of the others.
    for (const [item, date] of (!problem && !event.replaces && byUid.get(uid)) || []) {
      if (inFile.has(item) || (fromToday && (date < today || item.date < today))) continue;
      inFile.add(item);
      dropped.push({ item, date, index });
    }
    yield;
  }
  for (const namesakes of byName.values()) {
    if (namesakes.dropped.length)
      for (const { item, index } of pairUp(namesakes)) if (item.date >= today && isOpen(item)) known[index].dropped.push(item);
    yield;
  }
  return known;
}
