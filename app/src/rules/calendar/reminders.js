// What the device notifies of. A reminder is { id, at, title, body }, with the `item` or the `date` of the sheet that a tap opens.
// Its id holds the wall-clock time, so it outlasts a change of zone. A `discreet` one names nothing that the user typed,
// and a private entry is always told of so. A `critical` one is of a critical deadline.
import { plural, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import uniqBy from 'lodash/uniqBy';
import { describeEntity } from '../entities';
import { isOpen, kindOf } from '../items';
import { describeDayOf, isInDoubt, momentsOf } from '../items/days';
import { isPrivate } from '../items/personalEntry';
import { isSample } from '../sample';
import { andMore, withLabel } from '../words/phrases';
import { joinParts } from '../words/text';
import { addDays, addMinutes, instantOf, MINUTES_A_DAY, momentKey } from './dates';
import { countKinds, describeCounts } from './load';

export const UNTIMED_DEADLINE_AT = '09:00';

const MOST_SUMMED_UP = 4;

const kindNameOf = (item) => describeEntity(item.entity).name();

const isUnnamed = (item, discreet) => discreet || (item.entity === 'personalEntry' && isPrivate(item));

const shortTitleOf = (record, length) => truncate(describeEntity(record.entity).title(record).replace(/\s+/g, ' '), { length, omission: '…' });

const withKind = (item) => {
  const [kind, title] = [kindNameOf(item), shortTitleOf(item, 200)];
  return title === kind ? title : withLabel(kind, title);
};

/** An item in a few words, for use outside the app: "Deadline: File the reply", or other `words`, marked while its date is in doubt. */
export const headlineOf = (item, words = withKind(item)) =>
  [isInDoubt(item) && t`(Check the date)`, isSample(item) && t`Sample:`, words].filter(Boolean).join(' ');

const ringsAt = ({ date, time }, offsetMin) => addMinutes({ date, time: time ?? UNTIMED_DEADLINE_AT }, -offsetMin);

export const isTooLateToRemind = (moment, offsetMin, now = Date.now()) => instantOf(ringsAt(moment, offsetMin)) <= now;

/** [{ moment, offsetMin, rings }]: when a record's reminders come, for each date that it may be on. */
export const ringsOf = (record) => {
  if (!kindOf(record) || !isOpen(record)) return [];
  const all = kindOf(record)
    .reminderOffsets(record)
    .flatMap((offsetMin) => momentsOf(record).map((moment) => ({ moment, offsetMin, rings: ringsAt(moment, offsetMin) })));
  return uniqBy(all, ({ rings }) => momentKey(rings));
};

const describeLead = (offsetMin) => {
  const days = offsetMin / MINUTES_A_DAY;
  return days > 1 && Number.isInteger(days) && plural(days, { one: 'In # day', other: 'In # days' });
};

export const remindersOf = ({ item, legalCase }, { formats, discreet }) =>
  ringsOf(item).map(({ moment, offsetMin, rings }) => ({
    id: `${item.id} ${momentKey(rings)}`,
    at: instantOf(rings),
    title: headlineOf(item, isUnnamed(item, discreet) ? kindNameOf(item) : undefined),
    body: joinParts(
      item.critical && t`Critical`,
      describeLead(offsetMin),
      formats.moment(moment),
      ...(isUnnamed(item, discreet) ? [] : [item.place, legalCase?.title])
    ),
    item: { entity: item.entity, id: item.id },
    ...(item.critical && { critical: true }),
  }));

/** The reminder that sums up a day's open listings at `time` on the evening before. */
export const summaryOf = ({ date, listings, time }, { formats, discreet }) => {
  const lineOf = (listing) => {
    const { item, legalCase } = listing;
    const words = isUnnamed(item, discreet) ? kindNameOf(item) : joinParts(shortTitleOf(item, 60), legalCase && shortTitleOf(legalCase, 60));
    return joinParts(listing.time && formats.time(listing.time), headlineOf(item, words), describeDayOf(listing));
  };
  const rest = listings.length - MOST_SUMMED_UP;
  const rings = { date: addDays(date, -1), time };
  return {
    id: `evening ${momentKey(rings)}`,
    at: instantOf(rings),
    title: t`Tomorrow, ${{ date: formats.weekdayAndDate(date) }}: ${{ counts: describeCounts(countKinds(listings)) }}`,
    body: [...listings.slice(0, MOST_SUMMED_UP).map(lineOf), ...(rest > 0 ? [andMore(rest)] : [])].join('\n'),
    date,
  };
};
