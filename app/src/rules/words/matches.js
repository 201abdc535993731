// Says where a search matched.
import truncate from 'lodash/truncate';
import { describeEntity } from '../entities';
import { indexedWords } from './searchTerms';
import { otherSpellings } from './spellings';
import { joinParts, squash, wordsOf } from './text';

const CASE_FIELDS = {
  title: 'title',
  number: 'case number',
  reference: 'our reference',
  client: 'client',
  opposingParty: 'opposing party',
  court: 'court',
  judge: 'judge',
  ourSide: 'our side',
  stage: 'stage',
};
const FOUND_BY_ANY_PART = ['number', 'reference'];
const EXCERPT = { before: 4, after: 12, length: 300 };

const startsAWord = (text, wanted) => ` ${indexedWords(text ?? '')}`.includes(` ${wanted}`);

const wantedIn = (typed) => [...wordsOf(typed), ...otherSpellings(typed), ...typed.split(/\s+/).map(squash)].filter(Boolean);

/** For each word typed, the first field that has it. */
const inCase = (legalCase, wanted) => {
  const has = (name, word) => (FOUND_BY_ANY_PART.includes(name) ? squash(legalCase[name]).includes(word) : startsAWord(legalCase[name], word));
  const names = Object.keys(CASE_FIELDS);
  const matched = wanted.map((word) => names.find((name) => has(name, word)));
  return names.filter((name) => matched.includes(name)).map((name) => (name === 'title' ? 'title' : `${CASE_FIELDS[name]}: ${legalCase[name]}`));
};

/** The words around the first that was searched for. */
const excerptOf = (text, wanted) => {
  const parts = text.trim().split(/\s+/);
  const first = Math.max(
    0,
    parts.findIndex((part) => wanted.some((word) => startsAWord(part, word)))
  );
  const from = Math.max(0, first - EXCERPT.before);
  const to = first + EXCERPT.after;
  const excerpt = `${from ? '…' : ''}${parts.slice(from, to).join(' ')}${to < parts.length ? '…' : ''}`;
  return truncate(excerpt, { length: EXCERPT.length, omission: '…' });
};

/** The values that make up a record's search text, kept apart. */
const textOf = (record) => {
  const { fields, searchText } = describeEntity(record.entity);
  return joinParts(...Object.keys(fields).map((name) => searchText({ [name]: record[name] })?.trim()));
};

const inRecord = (record, wanted, formats) => {
  const { label } = describeEntity(record.entity);
  const name = record.date ? `${label} of ${formats.date(record.date)}` : label;
  const onlyFormerly = wanted.some((word) => startsAWord(record.formerWords, word) && !startsAWord(textOf(record), word));
  if (onlyFormerly) return `History of ${name}: ${excerptOf(record.formerWords, wanted)}`;
  return `${name}: ${record.entity === 'contact' ? joinParts(record.name, record.role, record.phone) : excerptOf(textOf(record), wanted)}`;
};

/** For a result of `searchCases`: "Found in hearing of 5 Mar 2027: Adjourned for the report". */
export const describeMatch = ({ legalCase, found }, typed, formats) => {
  const wanted = wantedIn(typed);
  const places = [...found.map((record) => inRecord(record, wanted, formats)), ...(legalCase ? inCase(legalCase, wanted) : [])];
  return `Found in ${places.join('; ') || 'the case'}`;
};
