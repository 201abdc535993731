import { t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';

const EXTENSION = /[\s,(]*(?:\bext[a-z]*\.?:?|(?<![a-z])x|#)\s*(\d{1,6})(?![\d-])\)?/gi;
// In "+44 (0)20…" the zero is dialled only from inside the country.
const TRUNK_ZERO = /((?:\+|\b00)\d+\s*)\(0\)/g;
// Brackets that hold no area code, and hours such as "24h", "24/7" or "9-5pm".
const REMARK = /\((?!\+?[\d ]+\)[\s.-]*\d)[^()]*\)|(?<![\d.-])(?:24\/7|(?:\d\d?(?::\d\d)?-)?\d\d?(?::\d\d|\s*(?:h|hrs?|hours|uhr|[ap]m)))\b/gi;
// After a number that is whole, "9-5" and "2nd line" are remarks too.
const AFTERWORD = /(?<=-\d{4} )\d\d?-\d\d?\b|\b\d(?:st|nd|rd|th)\b/gi;
const NUMBER = /\(?\+?\d[\d ()./\u00a0\u2010-\u2015-]*(?:#\d+)?/g;
// Beside a whole number, a short one is a room or a year.
const FEWEST_DIGITS = { alone: 3, beside: 5 };

const dialled = (written) => written.replace(/[^\d+#]/g, '');

/** Whether it is more than the codes of a country and an area. */
const isWhole = (written) => dialled(written).replace(/^(\+|00)\d\d/, '').length >= 7;

/** "555-0134 555-0178": two whole numbers of one shape, with nothing but a space or a dash to part them. */
const splitPair = (written) => {
  const [, shape] = /^(\S.*\S)(?: +| - )\1$/.exec(written.replace(/\d/g, '1')) ?? [];
  return shape && isWhole(shape) ? [written.slice(0, shape.length), written.slice(-shape.length)] : written;
};

/** A slash parts an area code from its number, or two numbers, or a number from another ending for it: "555-0134/35". */
const splitAtSlashes = (run) => {
  const [first, ...pieces] = run.split('/').map((piece) => piece.replace(/^\s+|\D+$/g, ''));
  const numbers = [first];
  for (const piece of pieces.filter(Boolean)) {
    const last = numbers.pop();
    if (isWhole(last)) numbers.push(last, isWhole(piece) ? piece : last.slice(0, -piece.length) + piece);
    else numbers.push(`${last}/${piece}`);
  }
  return numbers;
};

/** [{ written, address }]: each number in what was typed, with its `tel:` address. A comma in that pauses before an extension. */
export const phoneNumbers = (phone = '') => {
  const runs = phone.replace(EXTENSION, '#$1').replace(TRUNK_ZERO, '$1').replace(REMARK, ';').replace(AFTERWORD, ';').match(NUMBER) ?? [];
  const numbers = runs.flatMap(splitAtSlashes).flatMap(splitPair);
  const fewest = FEWEST_DIGITS[numbers.some(isWhole) ? 'beside' : 'alone'];
  return uniqBy(numbers, dialled)
    .filter((written) => dialled(written).length >= fewest)
    .map((written) => ({
      written: written.replace(/(.*)#(.*)/, (_, number, extension) => t`${number} ext. ${extension}`),
      address: `tel:${dialled(written).replace('#', ',')}`,
    }));
};

/** Escaped, so that nothing in the address becomes a subject or another recipient. */
export const mailAddress = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
