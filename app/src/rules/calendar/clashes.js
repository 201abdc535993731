import { plural, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { describeEntity } from '../entities';
import { isOpen, kindOf } from '../items';
import { lastDayOf } from '../items/days';
import { joinParts } from '../words/text';
import { isCourtList, venueOf } from './courtList';
import { MINUTES_A_DAY, minutesOf } from './dates';

const NAME = { length: 70, omission: '…' };
const SITTING_DAY = { start: '09:00', end: '17:00' };

// What an item that is still being typed counts as.
const UNSTATED_MINUTES = 60;

// On a court list, a matter with no duration is a mention. An hour each would have it clash with every other.
const MENTION_MINUTES = 15;

// Anything shorter is one matter among others on a morning's list.
const TRIAL_MINUTES = 180;

const isTrial = (item) => lastDayOf(item) > item.date || item.durationMin >= TRIAL_MINUTES;

const sitsAllDay = (item) => kindOf(item)?.inCourt && !item.durationMin && isTrial(item);

/** { start, end } in minutes of its day, or undefined when it has no time. A trial of several days with no duration fills each. */
export const hoursOf = (item, time, minutes = kindOf(item).minutesTaken(item)) => {
  const start = time || sitsAllDay(item) ? minutesOf(time ?? SITTING_DAY.start) : undefined;
  return start === undefined ? undefined : { start, end: Math.max(start + minutes, sitsAllDay(item) ? minutesOf(SITTING_DAY.end) : 0) };
};

const spanOf = (listing, hours, daysAfter, crowded) => {
  const { item } = listing;
  const start = hours.start + daysAfter * MINUTES_A_DAY;
  const end = hours.end + daysAfter * MINUTES_A_DAY;
  const isMention = crowded && !item.durationMin && !sitsAllDay(item);
  return { listing, start, end, inCourt: kindOf(item)?.inCourt, endInCourt: isMention ? start + MENTION_MINUTES : end };
};

const venueIn = (span) => (span.venue ??= venueOf(span.listing));

// Two trials cannot wait their turn. Only a room that both name shows that they are heard together.
const mayTakeTurns = (one, other) =>
  venueIn(one) === venueIn(other) && (Boolean(one.listing.item.room) || ![one, other].every(({ listing }) => isTrial(listing.item)));

const clash = (one, other) =>
  one.inCourt && other.inCourt
    ? one.start < other.endInCourt && other.start < one.endInCourt && !mayTakeTurns(one, other)
    : one.start < other.end && other.start < one.end;

const takesTime = ({ item, legalCase, cover }) => !cover && isOpen(item) && kindOf(item).minutesTaken(item) > 0 && legalCase?.status !== 'archived';

export const passesMidnight = ({ item, time }) => hoursOf(item, time)?.end > MINUTES_A_DAY;

const spansAround = (listings, { before = [], after = [] }, crowded) => {
  const spans = new Map();
  const add = (day, daysAfter) => {
    for (const listing of day) {
      const { item, time, continues, since } = listing;
      const hours = !spans.has(item.id) && takesTime(listing) && hoursOf(item, continues ? since : time);
      if (hours) spans.set(item.id, spanOf(listing, hours, continues ? daysAfter - 1 : daysAfter, crowded));
    }
  };
  add(listings, 0);
  add(before, -1);
  add(after, 1);
  return [...spans.values()];
};

/** A listing in a few words: what it is, and in which case. */
export const nameOf = ({ item, legalCase }) => joinParts(describeEntity(item.entity).title(item), legalCase?.title);

/**
 * For each item among a day's listings that clashes, by id: a `rival` ({ item, legalCase }), whether that `isPersonal`, how many
 * `others` there are, and whether all are called in other courts for the `sameSlot`. `neighbours` ({ before, after }) holds listings
 * of the days on either side. What is finished, untimed, covered or archived takes up no time, and those in one court room wait their turn.
 */
export const findOverlaps = (listings, neighbours = {}) => {
  const spans = spansAround(listings, neighbours, isCourtList(listings)).sort((one, other) => one.start - other.start);
  const note = (span, other) => {
    const sameSlot = Boolean(span.inCourt && other.inCourt) && span.start === other.start;
    // One of another time or kind is the easier to overlook, and so is the one to name.
    if (!span.found || (span.found.sameSlot && !sameSlot)) span.found = { rival: other.listing, sameSlot, others: span.found?.others ?? -1 };
    span.found.others += 1;
  };
  spans.forEach((span, index) => {
    for (let next = index + 1; spans[next]?.start < span.end; next++) {
      if (!clash(span, spans[next])) continue;
      note(span, spans[next]);
      note(spans[next], span);
    }
  });
  const describe = ({ rival, others, sameSlot }) => ({
    rival: { item: rival.item, legalCase: rival.legalCase },
    isPersonal: !rival.item.caseId,
    others,
    sameSlot,
  });
  return new Map(spans.filter(({ found }) => found).map(({ listing, found }) => [listing.item.id, describe(found)]));
};

/** The listings that `candidate` ({ item, legalCase }, whose item need not be whole yet) would clash with on their day. */
export const findClashes = (candidate, listings, neighbours = {}) => {
  const { item, legalCase } = candidate;
  const hours = hoursOf(item, item.time, item.durationMin ?? UNSTATED_MINUTES);
  if (!hours || legalCase?.status === 'archived') return [];
  const crowded = isCourtList(listings);
  const own = spanOf(candidate, hours, 0, crowded);
  return spansAround(listings, neighbours, crowded)
    .filter((span) => span.listing.item.id !== item.id && clash(own, span))
    .map(({ listing }) => listing);
};

/** "Overlaps Trial · Smith v. Roe and 2 others". What has no case is not named on paper. */
export const describeOverlaps = ({ rival, others, isPersonal }, { onPaper } = {}) => {
  if (onPaper && isPersonal) {
    return others
      ? plural(others, { one: 'Overlaps another engagement and # other', other: 'Overlaps another engagement and # others' })
      : t`Overlaps another engagement`;
  }
  const name = truncate(nameOf(rival), NAME);
  return others ? plural(others, { one: `Overlaps ${name} and # other`, other: `Overlaps ${name} and # others` }) : t`Overlaps ${name}`;
};
