// Which item an event may be, where no earlier import joins the two. `context` is that of plan.js.
import pick from 'lodash/pick';
import { isOpen } from '../../items';
import { canMove } from '../chains';
import { differences } from '../changes';
import { IMPORTED_KINDS } from './items';
import { offerFor, saidOf } from './update';

/** An item that the planner has on that day, and that no other event is. */
export const findTwin = (occurrence, kind, legalCase, { itemsOn, taken }) =>
  itemsOn(occurrence.date, kind, legalCase?.id).find((item) => !taken.has(item.id) && IMPORTED_KINDS[kind].isTwin(item, occurrence));

/** Gives `isListed(item)`: whether the file has an event of the item's case, not cancelled, at a time that may be the item's. */
export function* indexListed(known, named) {
  const listed = new Set();
  for (const [index, { occurrences }] of known.entries()) {
    const [legalCase] = named[index].cases;
    for (const { date, time, isCancelled } of legalCase ? occurrences : [])
      if (!isCancelled) listed.add([legalCase.id, date, time].join()).add([legalCase.id, date, undefined].join());
    yield;
  }
  return ({ caseId, date, time }) => listed.has([caseId, date, time].join());
}

/** A hearing at another time of that day may be a second one, or the same one moved. Gives it, moved, once the user has ticked the move. */
export const offerMove = (occurrence, legalCase, context, tell) => {
  const when = pick(occurrence, 'date', 'time');
  const mayMove = (item) => isOpen(item) && !context.isListed(item) && canMove(item, when, context.itemsOf(legalCase.id));
  const hearing = context.itemsOn(occurrence.date, 'hearing', legalCase.id).find((item) => !context.taken.has(item.id) && mayMove(item));
  if (!hearing) return undefined;
  const move = differences(hearing, saidOf(hearing, occurrence, context, tell).values).find(({ field }) => field === 'when');
  return offerFor(hearing, context)({ ...move, excludes: occurrence.key }) ? hearing : undefined;
};
