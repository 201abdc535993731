// The order of a day's listings, and how a crowded day in court is set out.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { describeEntity } from '../entities';
import { isOpen, ITEM_KINDS, kindOf } from '../items';
import { fold, joinParts, squash, wordsOf } from '../words/text';

const MOST_WITHOUT_A_LIST = 6;
const KIND_NAMES = Object.keys(ITEM_KINDS);

export const isInCourt = ({ item }) => Boolean(kindOf(item).inCourt);

export const isCourtList = (listings) => listings.filter(isInCourt).length > MOST_WITHOUT_A_LIST;

/** Sorts "No. 9" before "No. 10". No locale takes part, as two devices may not share one. */
const natural = (text = '') => fold(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const compare = (one, other) => (one < other ? -1 : Number(one > other));

// From what every device holds alike: the order in which records arrived differs.
const tieBreak = ({ item, legalCase }) => {
  const place = kindOf(item).inCourt ? [legalCase?.court, item.room, item.listNumber ? 0 : 1, item.listNumber] : [];
  return [KIND_NAMES.indexOf(item.entity), natural([...place, legalCase?.title, describeEntity(item.entity).title(item)].join('\t')), item.id].join(
    '\t'
  );
};

/** One day's listings: untimed ones first, then by time, kind, court, room, list number (those without one last) and name. */
export const inDayOrder = (listings) => {
  const keyOf = memoize(tieBreak);
  return [...listings].sort((one, other) => compare(one.time ?? '', other.time ?? '') || compare(keyOf(one), keyOf(other)));
};

/** What tells one court room from another. A case with no court named is only known to be where it is itself. */
export const venueOf = ({ item, legalCase }) => `${squash(legalCase?.court) || item.caseId} ${squash(item.room)}`;

/** Whether nothing more is to be done for it on its day. */
export const isDone = ({ item }) => !isOpen(item);

/** { recorded, total }, of those that are heard in court. */
export const progressOf = (listings) => {
  const heard = listings.filter(isInCourt);
  return { recorded: heard.filter(isDone).length, total: heard.length };
};

const wordsToFilter = ({ item, legalCase }) => {
  const { title, number, court, judge, client, opposingParty } = legalCase ?? {};
  return [describeEntity(item.entity).title(item), item.room, item.place, item.listNumber, title, number, court, judge, client, opposingParty];
};

/** The listings that hold every word typed, in any of their names and numbers. */
export const filterListings = (listings, typed) => {
  const wanted = wordsOf(typed);
  if (!wanted.length) return listings;
  return listings.filter((listing) => {
    const held = wordsToFilter(listing).map(squash).join(' ');
    return wanted.every((word) => held.includes(word));
  });
};

/** [{ title, listings }] for each court room, in the order of its own list. What is not heard in court comes first, not to be missed. */
export const groupByCourt = (listings) => {
  const elsewhere = listings.filter((listing) => !isInCourt(listing));
  const rooms = Object.values(groupBy(listings.filter(isInCourt), ({ item, legalCase }) => `${squash(legalCase?.court)} ${squash(item.room)}`));
  const groups = rooms.map((heard) => {
    const [{ item, legalCase }] = heard;
    return {
      title: joinParts(legalCase?.court ?? t`No court named`, item.room),
      listings: sortBy(heard, ({ item: { listNumber } }) => listNumber && natural(listNumber)),
    };
  });
  return [...(elsewhere.length ? [{ title: t`Out of court`, listings: elsewhere }] : []), ...sortBy(groups, ({ title }) => natural(title))];
};

/** Listings by time, where hearings that are called for one time in several courts follow one { slot, courts } that says so. */
export const markSlots = (listings) =>
  Object.values(groupBy(listings, ({ time }) => `at ${time}`)).flatMap((slot) => {
    const rivals = slot.filter((listing) => listing.overlaps && listing.time && isInCourt(listing));
    const courts = uniqBy(rivals, venueOf).length;
    if (courts < 2) return slot;
    return [{ slot: slot[0].time, courts }, ...slot.map((listing) => (rivals.includes(listing) ? { ...listing, inSlot: true } : listing))];
  });
