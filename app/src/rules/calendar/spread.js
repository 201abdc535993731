// How Week and Month set out a day's listings, where there is room for only a few words of each.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';
import { isCalledOff, isOpen, kindOf } from '../items';
import { describeDayOf, isInDoubt } from '../items/days';
import { hoursOf } from './clashes';
import { isDone, isInCourt } from './courtList';
import { MINUTES_A_DAY } from './dates';

const OFFICE_HOURS = { from: 8, to: 18 };

/** Of a day's listings, those that will take place. Its absences are shown with the day itself. */
export const takingPlace = (listings = [], absenceIds) => listings.filter(({ item }) => !isCalledOff(item) && !absenceIds.includes(item.id));

/**
 * At most `most` of them, in their order. The kinds take turns, so that a long court list never hides a deadline. A critical one
 * goes first, and what is covered or over comes last.
 */
export const firstFew = (listings, most) => {
  if (listings.length <= most) return listings;
  const kinds = Object.values(groupBy(listings, ({ item }) => `${item.entity} ${isOpen(item)}`));
  const kept = new Set(
    sortBy(
      zip(...kinds)
        .flat()
        .filter(Boolean),
      [isDone, ({ cover }) => Boolean(cover), ({ item }) => !item.critical]
    ).slice(0, most)
  );
  return listings.filter((listing) => kept.has(listing));
};

export const COVER_MARK = { tone: 'personalEntry', icon: 'account-switch-outline' };

/** A day whose remarks also say how many of its hearings each colleague covers. */
export const withCover = (day) => {
  const hearings = day.listings.filter(isInCourt);
  const shares = Object.values(
    groupBy(
      hearings.filter(({ cover }) => cover),
      'cover.id'
    )
  );
  const remarks = shares.map((share) => ({
    label: t`${{ name: share[0].cover.name }} covers ${{ count: share.length }} of ${{ total: hearings.length }}`,
    ...COVER_MARK,
  }));
  return { ...day, remarks: [...day.remarks, ...remarks] };
};

const warnOf = ({ item, overlaps }, tone, today) => {
  if (item.conflicts || isInDoubt(item)) return t`Needs review`;
  if (item.critical && isOpen(item) && item.date >= today) return t`Critical`;
  if (tone === 'danger') return t`Overdue`;
  return overlaps && t`Overlaps`;
};

/** { title, subtitle, part, time, tone, warning, covered }: a listing in one line. `tone` is its kind's, unless it is at risk, covered or over. */
export const glanceAt = (listing, { formats, today }) => {
  const { item, time, cover } = listing;
  const { title, subtitle, tone } = kindOf(item).row(listing, { formats, today, inDay: true });
  const openTone = (item.critical && 'danger') || (cover ? COVER_MARK.tone : item.entity);
  return {
    title,
    subtitle,
    part: describeDayOf(listing),
    time: time && formats.time(time),
    tone: tone === 'danger' ? tone : isOpen(item) ? openTone : 'muted',
    warning: warnOf(listing, tone, today),
    covered: cover && t`Covered by ${{ name: cover.name }}`,
  };
};

/** [timed, untimed], where each timed one is { listing, start, end } in minutes, and lasts `leastMinutes` or more. */
export const splitByHours = (listings, leastMinutes) => {
  const [timed, untimed] = partition(listings, ({ item, time, continues }) => !continues && hoursOf(item, time));
  const spans = timed.map((listing) => {
    const { start, end } = hoursOf(listing.item, listing.time);
    return { listing, start, end: Math.max(Math.min(end, MINUTES_A_DAY), start + leastMinutes) };
  });
  return [sortBy(spans, 'start'), untimed];
};

/** { from, to }: the whole hours that hold the office day and all of these spans. */
export const hoursAround = (spans) => ({
  from: Math.min(OFFICE_HOURS.from, ...spans.map(({ start }) => Math.floor(start / 60))),
  to: Math.max(OFFICE_HOURS.to, ...spans.map(({ end }) => Math.ceil(end / 60))),
});

/**
 * Sets spans that are in order of start side by side: [{ listings, start, end, lane, lanes }]. Where more than `mostLanes` would
 * lie abreast, all that touch each other become one block.
 */
export const intoLanes = (spans, mostLanes) => {
  const clusters = [];
  for (const span of spans) {
    if (!(clusters[clusters.length - 1]?.end > span.start)) clusters.push({ start: span.start, end: 0, laneEnds: [], spans: [] });
    const cluster = clusters[clusters.length - 1];
    const free = cluster.laneEnds.findIndex((end) => end <= span.start);
    const lane = free < 0 ? cluster.laneEnds.length : free;
    cluster.laneEnds[lane] = span.end;
    cluster.end = Math.max(cluster.end, span.end);
    cluster.spans.push({ ...span, lane });
  }
  return clusters.flatMap(({ start, end, laneEnds: { length: lanes }, spans: members }) =>
    lanes > mostLanes
      ? { listings: members.map(({ listing }) => listing), start, end, lane: 0, lanes: 1 }
      : members.map(({ listing, ...place }) => ({ listings: [listing], ...place, lanes }))
  );
};
