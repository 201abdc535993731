// Amounts as people type them. Digits are moved as text, so no amount passes through a fraction.
import { plural, t } from '@lingui/core/macro';
import { MOST_MINOR_UNITS } from '../entities/ledgerEntry';
import { Refusal } from '../refusal';
import { describeCurrency, formatMoney } from './money';

// Arabic, Persian, Devanagari and Bengali keypads have digits of their own.
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef]/g;
const ZEROS = [0x9e6, 0x966, 0x6f0, 0x660];
const NUMBER = /[.,]?\d(?:[\d.,' ]*\d)?[.,]?/;
// In threes, or as in India in twos above the thousands.
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d\d)+,\d{3}$/;

const toPlain = (text) =>
  text
    .normalize('NFKC')
    .replace(OTHER_DIGITS, (digit) => digit.charCodeAt(0) - ZEROS.find((zero) => zero <= digit.charCodeAt(0)))
    .replace(/[\u200e\u200f\u061c]/g, '')
    .replace(/\u066b/g, '.')
    .replace(/[’\u066c]/g, "'");

// "50.-" and "500/-" say that there are no cents.
const NO_CENTS = /^(.*\d) ?(?:([.,]) ?[-–—]{1,2}|\/[-–=])(?=\D*$)/;

/** Without the dot of "Rs." or the dash of "50.-", which would pass for a decimal point and a minus sign. */
const withoutFlourishes = (text) =>
  text.replace(/([\p{L}\p{M}])\./gu, '$1 ').replace(NO_CENTS, (_, number, mark = '') => (number.includes(mark) ? number : number + mark));

const refuse = (message) => {
  throw new Refusal(message, 'amount');
};

const signOf = (text) => text.replace(/[\d\s.,']/g, '').toUpperCase();

/** The currency's own code or symbol may stand beside the number. Anything else might be another currency, or "k" for thousands. */
const isOwnSign = (sign, currency, tag) =>
  sign === currency ||
  describeCurrency(currency).symbols.some((symbol) => signOf(toPlain(symbol)) === sign) ||
  [tag, 'en'].some((each) => [sign, sign.replace(/^\$$/, `${currency.slice(0, 2)}$`)].includes(signOf(toPlain(formatMoney(0, currency, each)))));

/** The amount as its field shows it for editing, with no grouping. */
export const writeAmount = (amountMinor, currency, { decimalSeparator }) => {
  const { digits } = describeCurrency(currency);
  const all = String(amountMinor).padStart(digits + 1, '0');
  return digits ? `${all.slice(0, -digits)}${decimalSeparator}${all.slice(-digits)}` : all;
};

/** [whole, decimals], still with the marks that group the whole part. */
const splitAtDecimals = (number, { digits }, decimalMark) => {
  const [, whole, mark, decimals] = /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (!mark || whole.includes(mark)) return [number, ''];
  if (!GROUPED.test(number)) return [whole, decimals];
  // One mark before three digits: thousands, or decimals? It takes both the locale and the currency to tell.
  if (mark === decimalMark && digits === 3) return [whole, decimals];
  if (mark !== decimalMark && digits !== 3) return [number, ''];
  const asThousands = `${whole}${decimals}`;
  const asDecimals = digits ? `${whole}${decimalMark}${decimals.slice(0, digits)}` : whole;
  return refuse(t`“${number}” could mean thousands or decimals. Type ${asThousands} or ${asDecimals}.`);
};

/** Minor units from what was typed in `locale` ({ tag, decimalSeparator }), or a Refusal that says why it cannot be read for sure. */
export const readAmount = (typed, currency, locale) => {
  const text = withoutFlourishes(toPlain(typed ?? '').trim());
  const [number] = NUMBER.exec(text) ?? refuse(t`Enter an amount.`);
  const rest = text.replace(number, '');
  if (/[-−–(]/.test(rest)) refuse(t`Enter the amount with no minus sign, and choose Income or Expense.`);
  if (/\d/.test(rest) || (signOf(rest) && !isOwnSign(signOf(rest), currency, locale.tag)))
    refuse(t`Enter only the number. The currency is ${currency}.`);

  const { digits } = describeCurrency(currency);
  const [whole, decimals] = splitAtDecimals(number, { digits }, toPlain(locale.decimalSeparator));
  if (/\D/.test(whole) && !GROUPED.test(whole))
    refuse(t`The separators in “${number}” are out of place. Type it like ${{ example: writeAmount(1500 * 10 ** digits, currency, locale) }}.`);
  if (/[1-9]/.test(decimals.slice(digits)))
    refuse(
      digits
        ? plural(digits, { one: `${currency} has # decimal place.`, other: `${currency} has # decimal places.` })
        : t`${currency} has no decimal places.`
    );

  const amountMinor = Number(whole.replace(/\D/g, '') + decimals.slice(0, digits).padEnd(digits, '0'));
  if (!amountMinor) refuse(t`Enter an amount above zero.`);
  if (amountMinor > MOST_MINOR_UNITS) refuse(t`Enter ${{ most: formatMoney(MOST_MINOR_UNITS, currency, locale.tag) }} or less.`);
  return amountMinor;
};
