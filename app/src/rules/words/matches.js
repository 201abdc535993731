import truncate from 'lodash/truncate';
import { squash, wordsOf } from './text';

const CASE_FIELDS = { title: 'title', number: 'case number', client: 'client', opposingParty: 'opposing party', court: 'court', judge: 'judge' };
const EXCERPT = { before: 4, after: 12, length: 300 };

const startsAWord = (text, wanted) => wordsOf(text).some((word) => word.startsWith(wanted));

/** Where a search matched in a case: for each word typed, the first field that has it. */
export const describeCaseMatch = (legalCase, typed) => {
  const has = (name, word) => (name === 'number' ? squash(legalCase.number).includes(word) : startsAWord(legalCase[name], word));
  const names = Object.keys(CASE_FIELDS);
  const matched = wordsOf(typed).map((word) => names.find((name) => has(name, word)));
  const describe = (name) => (name === 'title' ? 'title' : `${CASE_FIELDS[name]}: ${legalCase[name]}`);
  return `Found in ${names
    .filter((name) => matched.includes(name))
    .map(describe)
    .join('; ')}`;
};

/** The words of a note around the first that was searched for. */
export const describeNoteMatch = ({ text }, typed) => {
  const [wanted] = wordsOf(typed);
  const parts = text.split(/\s+/);
  const found = Math.max(
    0,
    parts.findIndex((part) => startsAWord(part, wanted))
  );
  const from = Math.max(0, found - EXCERPT.before);
  const to = found + EXCERPT.after;
  const excerpt = `${from ? '…' : ''}${parts.slice(from, to).join(' ')}${to < parts.length ? '…' : ''}`;
  return `Found in a note: ${truncate(excerpt, { length: EXCERPT.length, omission: '…' })}`;
};
