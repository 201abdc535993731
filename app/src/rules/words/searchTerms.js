// What the search index is given of a text, and what it is asked. It finds the starts of words.
import { barest, otherSpellings, spellOut } from './spellings';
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

/** The runs of digits in a case's number, without leading zeros: "1:24-cv-00712" has 1, 24 and 712. */
export const numberPartsOf = (number = '') => (number.match(/\d+/g) ?? []).map((digits) => digits.replace(/^0+(?=\d)/, ''));

/** A text's words, with "O’Brien" as "obrien" and "Müller" as "mueller" too, and the tails of its phone numbers. */
export const indexedWords = (text, words = wordsOf(text)) =>
  [
    ...words,
    ...otherSpellings(text, words),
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
  const term = (part) => {
    const words = wordsOf(part).slice(0, MOST_TERMS);
    const joined = words.join('');
    const apart = [...words.slice(0, -1).map((word) => `"${word}"`), start(words[words.length - 1])].join(' AND ');
    const ending = /^\d+$/.test(joined) && joined.length > TELLING_DIGITS ? [start(joined.slice(-TELLING_DIGITS))] : [];
    // Only as whole words, or "guest" would find Gustav.
    const respelt = [barest(joined), squash(spellOut(part))].filter((word) => word && word !== joined).map((word) => `"${word}"`);
    return `(${[...new Set([start(joined), apart, ...ending, ...respelt])].join(' OR ')})`;
  };
  return (ONLY_A_NUMBER.test(typed) ? [typed] : typed.split(/\s+/))
    .filter((part) => wordsOf(part).length)
    .slice(0, MOST_TERMS)
    .map(term);
};
