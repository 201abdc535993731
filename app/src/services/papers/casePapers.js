import reject from 'lodash/reject';
import { isWithdrawn } from '../../rules/hearings';
import { ITEM_KINDS } from '../../rules/items';
import { mayBePrinted } from '../../rules/sheet/items';
import { getRecord, getRecords } from '../planner/records';
import { IN_LIST } from '../store/sql';
import { listNotes, readPaper } from './readPaper';

const listItems = (db, caseId) =>
  db.records(`SELECT data FROM live WHERE parentId = ? AND entity ${IN_LIST} ORDER BY sortKey, id`, [
    caseId,
    JSON.stringify(Object.keys(ITEM_KINDS)),
  ]);

/** [{ note, item }] that a case's history may carry: its own notes, which have no item, and its items'. None is private. */
export const listHistoryNotes = async (db, caseId) => {
  const items = new Map((await listItems(db, caseId)).map((item) => [item.id, item]));
  return (await listNotes(db, [caseId, ...items.keys()])).filter(mayBePrinted).map((note) => ({ note, item: items.get(note.parentId) }));
};

const isHearing = ({ entity }) => entity === 'hearing';

/** The items that a case's history has only when they are ticked, latest first. */
export const listHistoryExtras = async (db, caseId) => reject(await listItems(db, caseId), isHearing).reverse();

/**
 * The case's hearings, and of all else only what `itemIds` and `noteIds` name. A withdrawn date is left out, and its notes go under
 * the first date of its chain. A note on any other item that is left out goes with the case's own.
 */
export const readCaseHistory = readPaper(async (db, { caseId, today, itemIds = [], noteIds = [] }) => {
  const legalCase = await getRecord(db, caseId);
  if (!legalCase) return null;
  const all = await listItems(db, caseId);
  const items = all.filter((item) => (isHearing(item) ? !isWithdrawn(item) : itemIds.includes(item.id)));
  const notes = noteIds.length ? await listNotes(db, [caseId, ...all.map(({ id }) => id)]) : [];
  const shownUnder = new Map([...items.map(({ id }) => [id, id]), ...all.filter(isWithdrawn).map(({ id, chainId }) => [id, chainId])]);
  return {
    legalCase,
    today,
    items,
    notes: notes.filter(({ id }) => noteIds.includes(id)).map((note) => ({ ...note, parentId: shownUnder.get(note.parentId) ?? caseId })),
    contacts: await getRecords(
      db,
      items.flatMap((item) => item.attendeeIds ?? [])
    ),
  };
});
