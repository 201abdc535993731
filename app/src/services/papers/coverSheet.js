import { isOpen } from '../../rules/items';
import { lastDayOf } from '../../rules/items/days';
import { mayBePrinted } from '../../rules/sheet/items';
import { findPrevious, listEarlierNotes } from '../planner/hearings/chains';
import { getRecord, listWithCases } from '../planner/records';
import { findClientContact } from './clients';
import { listNotes, readPaper } from './readPaper';

/** [{ item, legalCase }], by date: the hearings still to come that a contact covers. */
export const listCovered = async (db, { contactId, today }) => {
  const clause = `WHERE item.key IN (SELECT key FROM lookups WHERE kind = 'coveredBy' AND value = ?) ORDER BY item.sortKey, item.id`;
  return (await listWithCases(db, clause, [contactId])).filter(
    ({ item, legalCase }) => isOpen(item) && lastDayOf(item) >= today && legalCase?.status === 'active'
  );
};

/** [{ note, item, legalCase }] that a cover sheet may carry: those of each hearing, of its earlier dates and of its case. None is private. */
export const listCoverNotes = async (db, subject) => {
  const found = [];
  for (const listing of await listCovered(db, subject)) {
    const { id, caseId } = listing.item;
    const notes = [...((await listEarlierNotes(db, [id]))[id] ?? []), ...(await listNotes(db, [caseId, id]))];
    found.push(...notes.filter(mayBePrinted).map((note) => ({ note, ...listing })));
  }
  return found;
};

/** Of the notes it has only those in `noteIds`. */
export const readCoverSheet = readPaper(async (db, { noteIds = [], ...subject }) => {
  const colleague = await getRecord(db, subject.contactId);
  if (!colleague) return null;
  const covered = await listCovered(db, subject);
  return {
    colleague,
    today: subject.today,
    covered: await Promise.all(covered.map(async (one) => ({ ...one, clientContact: await findClientContact(db, one.legalCase.id) }))),
    previous: await findPrevious(
      db,
      covered.map(({ item }) => item.id)
    ),
    notes: noteIds.length ? (await listCoverNotes(db, subject)).filter(({ note }) => noteIds.includes(note.id)) : [],
  };
});
