// How imported dates fit among a case's hearings.
import findLast from 'lodash/findLast';
import sortBy from 'lodash/sortBy';
import { momentKey } from '../calendar/dates';
import { isLater, isUndated } from '../hearings';

/** Whether an item may take another date or time: a hearing in dispute may not, nor go before the one that was postponed to it. */
export const canMove = (item, when, others) => {
  const earlier = !item.relisted && others.find(({ id }) => id === item.previousId);
  return !item.dispute && (!earlier || isLater({ date: when.date ?? item.date, time: when.time ?? item.time }, earlier));
};

const counts = (item) => item.entity === 'hearing' && (['scheduled', 'held'].includes(item.state) || isUndated(item));

/**
 * Links a case's first new date to the hearing before it, where that has had its day and has no result, or waits for a date.
 * `planned` are the case's new records, one of which so gets the `leader` that it follows; `items` are its live ones.
 */
export const linkToLastHearing = (planned, items, today) => {
  const hearings = sortBy(items.filter(counts), momentKey);
  const leader = findLast(hearings, (hearing) => hearing.date <= today || isUndated(hearing));
  if (!leader || planned.some((each) => each.leader) || leader.state === 'held' || leader.nextHearing || leader.dispute) return;
  const isAfterIt = ({ entity, values }) => entity === 'hearing' && !values.state && values.date > (leader.lastDate ?? leader.date);
  const [first] = sortBy(planned.filter(isAfterIt), ({ values }) => momentKey(values));
  const others = [...hearings, ...planned.filter(({ entity }) => entity === 'hearing').map(({ values }) => values)];
  if (first && !others.some(({ date }) => date > leader.date && date < first.values.date)) first.leader = leader.id;
};
