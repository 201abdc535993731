import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';
import { describeEntity } from '../entities';
import { isOpen, kindOf } from '../items';
import { momentsOf } from '../items/days';
import { joinParts } from '../words/text';
import { addMinutes, instantOf, momentKey } from './dates';

export const UNTIMED_DEADLINE_AT = '09:00';

/** An item in a few words, for use outside the app: "Deadline: File the reply". */
export const headlineOf = (item) => {
  const title = truncate(describeEntity(item.entity).title(item).replace(/\s+/g, ' '), { length: 200, omission: '…' });
  const kind = upperFirst(describeEntity(item.entity).label);
  const headline = title === kind ? title : `${kind}: ${title}`;
  return momentsOf(item).length > 1 ? `(Check the date) ${headline}` : headline;
};

const ringsAt = ({ date, time }, offsetMin) => addMinutes({ date, time: time ?? UNTIMED_DEADLINE_AT }, -offsetMin);

export const isTooLateToRemind = (moment, offsetMin, now = Date.now()) => instantOf(ringsAt(moment, offsetMin)) <= now;

/** One reminder for each date that an item may be on. Its id holds the wall-clock time, so it outlasts a change of zone. */
export const remindersOf = ({ item, legalCase }, formats) => {
  if (!isOpen(item)) return [];
  const offsets = kindOf(item).reminderOffsets(item);
  return momentsOf(item).flatMap((moment) =>
    offsets.map((offsetMin) => {
      const rings = ringsAt(moment, offsetMin);
      return {
        id: `${item.id} ${momentKey(rings)}`,
        at: instantOf(rings),
        title: headlineOf(item),
        body: joinParts(formats.moment(moment), item.place, legalCase?.title),
        item: { entity: item.entity, id: item.id },
      };
    })
  );
};
