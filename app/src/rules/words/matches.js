// Says where a search matched.
import { select, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { describeEntity } from '../entities';
import { withLabel } from './phrases';
import { indexedWords } from './searchTerms';
import { otherSpellings } from './spellings';
import { joinParts, squash, wordsOf } from './text';

const CASE_FIELDS = {
  title: () => t({ message: 'title', comment: 'Where a search matched: in a case’s title' }),
  number: (text) => t`case number: ${text}`,
  reference: (text) => t`our reference: ${text}`,
  client: (text) => t`client: ${text}`,
  opposingParty: (text) => t`opposing party: ${text}`,
  court: (text) => t`court: ${text}`,
  judge: (text) => t`judge: ${text}`,
  ourSide: (text) => t`our side: ${text}`,
  stage: (text) => t`stage: ${text}`,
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
  return names.filter((name) => matched.includes(name)).map((name) => CASE_FIELDS[name](legalCase[name]));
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

const nameDated = (entity, date) =>
  select(entity, {
    hearing: `hearing of ${date}`,
    meeting: `meeting of ${date}`,
    deadline: `deadline of ${date}`,
    personalEntry: `personal entry of ${date}`,
    ledgerEntry: `ledger entry of ${date}`,
    other: `record of ${date}`,
  });

const nameUndated = (entity) =>
  select(entity, { case: 'case', todo: 'to-do', note: 'note', attachment: 'document', contact: 'contact', other: 'record' });

const nameHistory = (entity, date) =>
  select(entity, {
    hearing: `History of hearing of ${date}`,
    meeting: `History of meeting of ${date}`,
    deadline: `History of deadline of ${date}`,
    personalEntry: `History of personal entry of ${date}`,
    todo: 'History of to-do',
    other: 'History',
  });

const inRecord = (record, wanted, formats) => {
  const date = record.date && formats.date(record.date);
  const name = date ? nameDated(record.entity, date) : nameUndated(record.entity);
  const onlyFormerly = wanted.some((word) => startsAWord(record.formerWords, word) && !startsAWord(textOf(record), word));
  if (onlyFormerly) return withLabel(nameHistory(record.entity, date), excerptOf(record.formerWords, wanted));
  return withLabel(name, record.entity === 'contact' ? joinParts(record.name, record.role, record.phone) : excerptOf(textOf(record), wanted));
};

/** For a result of `searchCases`: "Found in hearing of 5 Mar 2027: Adjourned for the report". */
export const describeMatch = ({ legalCase, found }, typed, formats) => {
  const wanted = wantedIn(typed);
  const places = [...found.map((record) => inRecord(record, wanted, formats)), ...(legalCase ? inCase(legalCase, wanted) : [])];
  if (!places.length) return t`Found in the case`;
  return t({
    message: `Found in ${{ places: places.join('; ') }}`,
    comment: 'A list of labels follows, such as “client: Roe; note: …”. They are not declined, so “Found: …” may read better.',
  });
};
