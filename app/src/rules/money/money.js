// Money is a whole number of a currency's minor units. It becomes a fraction only to be displayed.
import iso4217 from 'currency-codes/data';
import usualSymbols from 'currency-symbol-map/map';
import memoize from 'lodash/memoize';

// Metals, bond units and test codes, which nobody bills in.
const NOT_MONEY = /^X(?!AF|CD|CG|OF|PF)/;

// eslint-disable-next-line lingui/no-unlocalized-strings -- symbols
const OTHER_SYMBOLS = { CHF: ['Fr.', 'SFr.'], INR: ['Rs.'], CNY: ['RMB', '元'], JPY: ['円'] };

/** [{ code, name, digits, symbols, countries }] */
export const CURRENCIES = iso4217
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency, digits, countries }) => ({
    code,
    name: currency,
    digits,
    symbols: [usualSymbols[code] ?? code, ...(OTHER_SYMBOLS[code] ?? [])],
    countries,
  }));

/** A code that is newer than our list has two decimals, as ISO 4217 gives nearly all. */
export const describeCurrency = memoize((code) => CURRENCIES.find((known) => known.code === code) ?? { code, name: code, digits: 2, symbols: [] });

const formatFor = memoize(
  (currency, localeTag) => {
    // Left to itself, Intl rounds away decimals that some currencies have.
    const { digits } = describeCurrency(currency);
    return new Intl.NumberFormat(localeTag, { style: 'currency', currency, minimumFractionDigits: digits, maximumFractionDigits: digits });
  },
  (...args) => args.join()
);

export const formatMoney = (amountMinor, currency, localeTag) =>
  formatFor(currency, localeTag).format(amountMinor / 10 ** describeCurrency(currency).digits || 0);

/** What a ledger entry adds to its balance. */
export const signedAmount = ({ type, amountMinor }) => (type === 'expense' ? -amountMinor : amountMinor);
