const ACCENTS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f]/g;
const PLAIN_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th', ς: 'σ' };
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
const BEYOND_ASCII = /[\u0080-\uffff]/;
const ASCII_WORD = /[a-z0-9]+/g;
// Chinese and Japanese are written without spaces, so each of their characters counts as a word.
const WORD = /[\u3040-\u30ff\u3400-\u9fff]|(?:(?![\u3040-\u30ff\u3400-\u9fff])[\p{L}\p{M}\p{N}])+/gu;

/** Text without case or accents, for comparing and sorting. */
export const fold = (text = '') =>
  BEYOND_ASCII.test(text)
    ? text
        .normalize('NFKD')
        .toLowerCase()
        .replace(ACCENTS, '')
        .replace(SPECIAL_LETTERS, (letter) => PLAIN_LETTERS[letter])
    : text.toLowerCase();

export const wordsOf = (text) => {
  const folded = fold(text ?? '');
  return folded.match(BEYOND_ASCII.test(folded) ? WORD : ASCII_WORD) ?? [];
};

/** What two spellings of one name or number share: "Roe, Inc." and "ROE INC" give the same. */
export const squash = (text) => wordsOf(text).join('');

/** The parts that have a value, on one line. */
export const joinParts = (...parts) => parts.filter(Boolean).join(' · ');
