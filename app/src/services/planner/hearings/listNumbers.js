import { groupByCourt, isInCourt } from '../../../rules/calendar/courtList';
import { isCalledOff } from '../../../rules/items';
import { listDay } from '../diary/agenda';
import { getRecords } from '../records';
import { putBack } from '../undo';

/** [{ title, listings }] for each court room, with the hearings of a day that can be given a list number. */
export const listToNumber = async (db, date) =>
  groupByCourt(
    (await listDay(db, date)).filter((listing) => isInCourt(listing) && !isCalledOff(listing.item) && listing.legalCase?.status !== 'archived')
  );

/** `numbers` is by hearing id. Returns what `undoListNumbers` needs. */
export const setListNumbers = async (draft, hearings, numbers) => {
  const before = hearings.filter(({ id, listNumber = null }) => numbers[id] !== listNumber);
  for (const hearing of before) await draft.update(hearing, { listNumber: numbers[hearing.id] });
  const ids = before.map(({ id }) => id);
  return { before, after: await getRecords(draft, ids) };
};

export const undoListNumbers = (draft, change) => putBack(draft, change, ['listNumber']);
