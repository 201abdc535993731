// What the search index is given of a text, and what it is asked. It finds the starts of words.
import { squash, wordsOf } from './text';

const MOST_TERMS = 12;

const PUNCTUATED = /[^\s.'’`-][.'’`-][^\s.'’`-]/;
const PHONE_NUMBER = /\d(?:[ ()./-]{0,2}\d){6,14}/g;
const ONLY_A_NUMBER = /^[\d\s()+./-]+$/;
// So many last digits tell a number, whatever country code or trunk prefix stands before them.
const TELLING_DIGITS = 8;

/** Every tail of a number, so that any part of it is the start of one. */
export const tailsOf = (number, shortest = 1) => {
  const characters = [...squash(number)];
  return characters.slice(0, characters.length - shortest + 1).map((_, index) => characters.slice(index).join(''));
};

/** A text's words, with "O’Brien" as "obrien" too, and the tails of its phone numbers. */
export const indexedWords = (text) =>
  [
    ...wordsOf(text),
    ...(PUNCTUATED.test(text) ? text.split(/[\s,;/]+/).filter((word) => PUNCTUATED.test(word)) : []).map(squash),
    ...(text.match(PHONE_NUMBER) ?? []).flatMap((number) => tailsOf(number, 3)),
  ].join(' ');

/**
 * An FTS5 query for each word typed, which finds the words that start with it. "24-26" finds both "24 2671" and "242671", and a
 * number typed in groups is one word. Words shorter than `shortest` must match whole. They hold only letters and digits, so none
 * is syntax.
 */
export const searchTerms = (typed, shortest = 1) => {
  const start = (word) => (word.length < shortest ? `"${word}"` : `"${word}"*`);
  const term = (words) => {
    const joined = words.join('');
    const apart = [...words.slice(0, -1).map((word) => `"${word}"`), start(words[words.length - 1])].join(' AND ');
    const ending = /^\d+$/.test(joined) && joined.length > TELLING_DIGITS ? [start(joined.slice(-TELLING_DIGITS))] : [];
    return `(${[...new Set([start(joined), apart, ...ending])].join(' OR ')})`;
  };
  return (ONLY_A_NUMBER.test(typed) ? [typed] : typed.split(/\s+/))
    .map((part) => wordsOf(part).slice(0, MOST_TERMS))
    .filter((words) => words.length)
    .slice(0, MOST_TERMS)
    .map(term);
};
