const EXTENSION = /\s*(?:ext\w*\.?|x|#)\s*(\d+)\s*$/i;
// In "+44 (0)20…" the zero is dialled only from inside the country.
const TRUNK_ZERO = /^(\s*(?:\+|00)\d+\s*)\(0\)/;
const NUMBER = /\+?[\d\s()./\u2010-\u2015-]*\d/g;
const FEWEST_DIGITS = 3;
const MOST_DIGITS = 17;

const dialled = (written) => written.replace(/[^\d+]/g, '');

/** The `tel:` address of the first number in what was typed, or undefined when there is none. A comma pauses before an extension. */
export const phoneAddress = (phone = '') => {
  const [, extension] = EXTENSION.exec(phone) ?? [];
  const numbers = phone.replace(EXTENSION, '').replace(TRUNK_ZERO, '$1').match(NUMBER) ?? [];
  const first = numbers.find((written) => dialled(written).length >= FEWEST_DIGITS);
  if (!first) return undefined;
  // A slash parts either an area code from its number or, in what is too long for one number, two numbers.
  const number = dialled(dialled(first).length > MOST_DIGITS ? first.split('/')[0] : first);
  return extension ? `tel:${number},${extension}` : `tel:${number}`;
};

/** Escaped, so that nothing in the address becomes a subject or another recipient. */
export const mailAddress = (email) => `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
