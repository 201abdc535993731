import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';
import zip from 'lodash/zip';
import { numberPartsOf, searchTerms } from '../../rules/words/searchTerms';
import { squash } from '../../rules/words/text';
import { catchUpSearch } from '../derived/search';
import { addFormerWords } from './history';
import { getRecords, lookUp } from './records';

// In notes and items, a shorter start would match most of them and be slow to read.
const SHORTEST_START_IN_TEXT = 3;

// Words that lie apart are looked for in the cases that hold the rarest of them, so many matches at a time.
const LEADS = { aStep: 100, most: 2000 };

/** An FTS5 query for records that have every word typed, or '' when none is. */
export const matchWordStarts = (typed, shortest) => searchTerms(typed, shortest).join(' AND ');

const readMatching = (db, index, match, limit) =>
  db.records(`SELECT data FROM records WHERE key IN (SELECT rowid FROM ${index}Search(?) ORDER BY rowid DESC LIMIT +?) ORDER BY key DESC`, [
    match,
    limit,
  ]);

/** The newest records of 'case', 'contact' or all other 'text' that match an FTS5 query. */
export const findMatching = (store, index, match, limit) => catchUpSearch(store).then(() => readMatching(store, index, match, limit));

/** [{ caseId, record }]: each record under each case that it belongs to. A personal entry, or a note on one, has no case. */
const placeInCases = async (db, records) => {
  const parentIds = records.flatMap(({ parentId }) => parentId ?? []);
  const parents = parentIds.length ? await getRecords(db, parentIds) : {};
  const caseIdsOf = (record) => record?.caseIds ?? [record?.entity === 'case' ? record.id : record?.caseId];
  return records.flatMap((record) => caseIdsOf(record.parentId ? parents[record.parentId] : record).map((caseId) => ({ caseId, record })));
};

const MATCHING_KEYS = ['case', 'contact', 'text'].map((index) => `SELECT rowid FROM ${index}Search(?)`).join(' UNION ALL ');

const FIRST_MATCH_IN_CASES = `
  WITH cases (id) AS (SELECT value FROM json_each(?)),
  members (caseId, key, rank) AS MATERIALIZED (
    SELECT id, key, 0 FROM cases CROSS JOIN records USING (id)
    UNION ALL SELECT cases.id, key, key FROM cases CROSS JOIN records ON parentId = cases.id
    UNION ALL SELECT cases.id, note.key, note.key FROM cases CROSS JOIN records item ON item.parentId = cases.id
      CROSS JOIN records note ON note.parentId = item.id
    UNION ALL SELECT cases.id, key, key FROM cases CROSS JOIN lookups ON kind = 'contactOf' AND value = cases.id),
  matching AS (SELECT rowid FROM (${MATCHING_KEYS}) WHERE +rowid IN (SELECT key FROM members))
  SELECT caseId, data FROM (SELECT caseId, key, min(rank) FROM members WHERE +key IN matching GROUP BY caseId) CROSS JOIN records USING (key)`;

/** Those of the cases that hold every term somewhere, as [{ caseId, found }]. A term is its query for each of the three indexes. */
const keepHoldingAll = async (db, caseIds, terms) => {
  let kept = caseIds.map((caseId) => ({ caseId, found: [] }));
  for (const term of terms) {
    if (!kept.length) break;
    const matches = keyBy(await db.all(FIRST_MATCH_IN_CASES, [JSON.stringify(kept.map(({ caseId }) => caseId)), ...term]), 'caseId');
    kept = kept.filter(({ caseId }) => matches[caseId]).map(({ caseId, found }) => ({ caseId, found: [...found, JSON.parse(matches[caseId].data)] }));
  }
  return kept.map(({ caseId, found }) => ({ caseId, found: uniqBy(found, 'id').filter(({ id }) => id !== caseId) }));
};

/** { term, count } of the term with the fewest matches, or of the first with so few that one step reads them all. */
const findRarest = async (db, terms) => {
  let rarest = { count: Infinity };
  for (const term of terms) {
    const { count } = await db.get(`SELECT count(*) AS count FROM (${MATCHING_KEYS} LIMIT ${LEADS.most})`, term);
    if (count < rarest.count) rarest = { term, count };
    if (count <= LEADS.aStep) break;
  }
  return rarest;
};

const findApart = async (db, typed, { except, wanted }) => {
  const inNames = searchTerms(typed);
  if (inNames.length < 2 || wanted <= 0) return [];
  const terms = zip(inNames, inNames, searchTerms(typed, SHORTEST_START_IN_TEXT));
  const rarest = await findRarest(db, terms);

  const tried = new Set(except);
  const results = [];
  for (let offset = 0; offset < rarest.count && results.length < wanted; offset += LEADS.aStep) {
    const leads = await db.records(`SELECT data FROM records WHERE key IN (${MATCHING_KEYS} LIMIT ${LEADS.aStep} OFFSET ?)`, [
      ...rarest.term,
      offset,
    ]);
    const caseIds = uniq((await placeInCases(db, leads)).map(({ caseId }) => caseId)).filter((id) => id && !tried.has(id));
    caseIds.forEach((id) => tried.add(id));
    results.push(...(await keepHoldingAll(db, caseIds, [...without(terms, rarest.term), rarest.term])));
  }
  return results;
};

/** The cases whose number or reference is what was typed, and those in which it is one whole part of that. */
const findByNumber = async (db, typed, limit) => {
  const whole = squash(typed);
  const exact = [...(await lookUp(db, 'number', whole, limit)), ...(await lookUp(db, 'reference', whole, limit))];
  return [exact, /^\d+$/.test(typed) ? await lookUp(db, 'numberPart', numberPartsOf(typed)[0], limit) : []];
};

/**
 * { results, more }. A result is { legalCase, found }, where `found` lists the contacts, items or notes that matched when the case
 * itself did not; a personal entry has no `legalCase`. Cases that match come first, by exact number and then active before archived;
 * then what holds every word, then cases that hold the words in different places. `more` tells that a higher limit may find more.
 */
export const searchCases = async (db, { typed, limit }) => {
  const match = matchWordStarts(typed);
  if (!match) return { results: [], more: false };

  const ranks = [...(await findByNumber(db, typed, limit)), await findMatching(db, 'case', match, limit)];
  const direct = uniqBy(
    ranks.flatMap((cases) => sortBy(cases, 'status')),
    'id'
  )
    .slice(0, limit)
    .map((legalCase) => ({ legalCase, found: [] }));
  if (direct.length === limit) return { results: direct, more: true };

  const [contacts, texts] = await Promise.all([
    readMatching(db, 'contact', match, limit),
    readMatching(db, 'text', matchWordStarts(typed, SHORTEST_START_IN_TEXT), limit),
  ]);
  const directIds = direct.map(({ legalCase }) => legalCase.id);
  const whole = (await placeInCases(db, [...contacts, ...texts]))
    .filter(({ caseId }) => !directIds.includes(caseId))
    .map(({ caseId, record }) => ({ caseId, found: [record] }));
  const wanted = limit - direct.length - whole.length;
  const apart = await findApart(db, typed, { except: [...directIds, ...whole.map(({ caseId }) => caseId)], wanted });

  const leads = [...whole, ...apart];
  await addFormerWords(
    db,
    leads.flatMap(({ found }) => found)
  );
  const caseIds = leads.flatMap(({ caseId }) => caseId ?? []);
  const cases = caseIds.length ? await getRecords(db, caseIds) : {};
  const indirect = leads.filter(({ caseId }) => !caseId || cases[caseId]).map(({ caseId, found }) => ({ legalCase: cases[caseId], found }));
  return { results: [...direct, ...indirect], more: contacts.length === limit || texts.length === limit || apart.length >= wanted };
};
