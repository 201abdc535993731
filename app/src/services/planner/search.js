import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { wordsOf } from '../../rules/words/text';
import { getRecords } from './records';

// In notes, a shorter start would match most of them and be slow to read.
const SHORTEST_START_IN_NOTES = 3;

const MOST_SEARCH_TERMS = 12;

/**
 * An FTS5 query for records that have a word starting with each word typed, or '' when none is. "24-26" finds both "24 2671" and
 * "242671". Words shorter than `shortest` must match whole. Words hold only letters and digits, so none is syntax.
 */
export const matchWordStarts = (typed, shortest = 1) => {
  const start = (word) => (word.length < shortest ? `"${word}"` : `"${word}"*`);
  const term = (words) => {
    if (words.length === 1) return start(words[0]);
    const apart = [...words.slice(0, -1).map((word) => `"${word}"`), start(words[words.length - 1])];
    return `(${start(words.join(''))} OR ${apart.join(' AND ')})`;
  };
  return typed
    .split(/\s+/)
    .map((part) => wordsOf(part).slice(0, MOST_SEARCH_TERMS))
    .filter((words) => words.length)
    .slice(0, MOST_SEARCH_TERMS)
    .map(term)
    .join(' AND ');
};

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
