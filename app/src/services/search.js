import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { getRecords, matchWordStarts } from './records';

// In notes, a shorter start would match most of them and be slow to read.
const SHORTEST_START_IN_NOTES = 3;

/** The newest records of an entity that match an FTS5 query. */
export const findMatching = (db, entity, match, limit) =>
  db.records(`SELECT data FROM records WHERE key IN (SELECT rowid FROM ${entity}Search(?) ORDER BY rowid DESC LIMIT ?) ORDER BY key DESC`, [
    match,
    limit,
  ]);

const casesOfNotes = async (db, notes) => {
  const parents = await getRecords(
    db,
    notes.map(({ parentId }) => parentId)
  );
  return notes.map((note) => ({ caseId: parents[note.parentId]?.caseId ?? note.parentId, note }));
};

/**
 * { results, more }. A result is { legalCase }, with the `contact` or `note` that matched when the case itself did not. Cases that
 * match come first, and among those the active ones. `more` tells that a higher limit may find more.
 */
export const searchCases = async (db, { typed, limit }) => {
  const match = matchWordStarts(typed);
  if (!match) return { results: [], more: false };

  const direct = sortBy(await findMatching(db, 'case', match, limit), 'status').map((legalCase) => ({ legalCase }));
  if (direct.length === limit) return { results: direct, more: true };

  const [contacts, notes] = await Promise.all([
    findMatching(db, 'contact', match, limit),
    findMatching(db, 'note', matchWordStarts(typed, SHORTEST_START_IN_NOTES), limit),
  ]);
  const leads = [...contacts.flatMap((contact) => contact.caseIds.map((caseId) => ({ caseId, contact }))), ...(await casesOfNotes(db, notes))];
  const cases = await getRecords(
    db,
    leads.map(({ caseId }) => caseId)
  );
  const indirect = leads.filter(({ caseId }) => cases[caseId]).map(({ caseId, ...found }) => ({ legalCase: cases[caseId], ...found }));
  return { results: uniqBy([...direct, ...indirect], 'legalCase.id'), more: contacts.length === limit || notes.length === limit };
};
