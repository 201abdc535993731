// Müller is also written Mueller and Muller; Sørensen, Soerensen and Sorensen; Åberg, Aaberg and Aberg; Đorđe, Djordje and Dorde.
import { wordsOf } from './text';

const SPELT_OUT = { ä: 'ae', ö: 'oe', ő: 'oe', ø: 'oe', ü: 'ue', ű: 'ue', å: 'aa', đ: 'dj' };
const MARKED = new RegExp(`[${Object.keys(SPELT_OUT).join('')}]`, 'g');
// Only where a pair can stand for one letter: not in "Quentin", and not at the end of "Monroe".
const PAIRS = /que|[aou]e(?=[a-z])|aa|dj/g;
const MAY_BE_RESPELT = new RegExp(`[\\u0080-\\uffff]|${PAIRS.source}`, 'i');
// Shorter words have too many unrelated neighbours: "does" and "dos".
const SHORTEST = 5;

/** What all the spellings of a folded word come down to. */
export const barest = (word) => (word.length < SHORTEST ? word : word.replace(PAIRS, (pair) => (pair === 'que' ? pair : pair[0])));

export const spellOut = (text) =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(MARKED, (letter) => SPELT_OUT[letter]);

/** The other spellings of a text's `words`. */
export const otherSpellings = (text, words = wordsOf(text)) => {
  if (!MAY_BE_RESPELT.test(text)) return [];
  const speltOut = spellOut(text);
  const ways = [words.map(barest), speltOut === text.toLowerCase() ? [] : wordsOf(speltOut)];
  return ways.flatMap((others) => others.filter((other, index) => other !== words[index]));
};
