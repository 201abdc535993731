import { t } from '@lingui/core/macro';
import entity from '../entities/personalEntry';
import { describeHours, endOf, overnightEndOf } from '../meetings';
import { USUAL_MINUTES } from '../personalEntries';
import { isolate } from '../sheet/direction';
import { joinParts } from '../words/text';

/** While devices disagree on whether it is private, it is. */
export const isPrivate = (entry) => !entry.shared || Boolean(entry.conflicts?.shared);

/** All that may be said of it outside the planner. */
const outsideWordsOf = (entry) => (isPrivate(entry) ? { title: t`Busy` } : { title: entity.title(entry), place: entry.place });

/** "14:00 – 15:00", or "3 May 2027 – 7 May 2027"; nothing for one whole day. */
export const describeExtent = ({ date, time, durationMin = USUAL_MINUTES, lastDate }, formats) =>
  time ? describeHours({ date, time }, endOf({ date, time, durationMin }), formats) : lastDate && `${formats.date(date)} – ${formats.date(lastDate)}`;

const row = ({ item, time = item.time, continues }, { formats }) => ({
  untimed: continues ? t`Overnight` : t`All day`,
  title: entity.title(item),
  detail: joinParts(
    continues ? t`Continues until ${{ time: formats.time(overnightEndOf(item).time) }}` : describeExtent({ ...item, time }, formats),
    item.place
  ),
});

const tags = (item) =>
  [
    item.state === 'cancelled' && { label: t({ message: 'Cancelled', context: 'of a personal entry' }), tone: 'muted' },
    item.away && item.title && { label: t`Away`, tone: 'personalEntry', icon: 'bag-suitcase-outline' },
  ].filter(Boolean);

const sheetLine = ({ item }) => {
  const { title, place } = outsideWordsOf(item);
  return {
    kind: !isPrivate(item) && (item.away ? t`Away` : t`Personal`),
    untimed: t`All day`,
    title: isolate(title),
    place: isolate(place),
    state: item.state === 'cancelled' && t({ message: 'Cancelled', context: 'of a personal entry' }),
  };
};

const event = ({ item }) => {
  const { title, place = '' } = outsideWordsOf(item);
  return item.state !== 'cancelled' && { title, location: place };
};

export default { minutesTaken: ({ time, durationMin = USUAL_MINUTES }) => (time ? durationMin : 0), row, tags, sheetLine, event };
