import sortBy from 'lodash/sortBy';
import { fold, wordsOf } from '../words/text';
import { translateCountriesOf, translateCurrency } from '../words/world';
import { CURRENCIES } from './money';

const MOST_USED = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'INR'];

// What people call a country that ISO 4217 has under its formal name.

// eslint-disable-next-line lingui/no-unlocalized-strings -- only searched
const ALSO_IN = { GBP: ['UK', 'England', 'Scotland', 'Wales'], USD: ['USA'], AED: ['UAE'], KRW: ['South Korea'], VND: ['Vietnam'] };

const asSymbol = (text) => fold(text).replace(/[\s.]/g, '');

/** The currencies that have this code, symbol, name or country, the likeliest first. One that was found by its `country` names it. */
export const findCurrencies = (search) => {
  const [symbol, wanted] = [asSymbol(search), wordsOf(search)];
  const hasWords = (text) => wanted.length > 0 && wanted.every((word) => wordsOf(text).some((each) => each.startsWith(word)));
  const isWhole = (text) => wordsOf(text).join() === wanted.join();

  const found = CURRENCIES.flatMap((currency) => {
    const { code, symbols } = currency;
    const name = translateCurrency(code) ?? currency.name;
    const countries = [...translateCountriesOf(code), ...currency.countries, ...(ALSO_IN[code] ?? [])].filter(hasWords);
    const country = countries.find(isWhole) ?? countries[0];
    const ways = [fold(code) === symbol, symbols.map(asSymbol).includes(symbol), country && isWhole(country), hasWords(`${code} ${name}`), country];
    const rank = symbol ? ways.findIndex(Boolean) : 0;
    return rank < 0 ? [] : { ...currency, rank, country: country?.replace(/ \(the\)$/i, '') };
  });
  // Units of account, which share a country with its real money, have no symbol.
  return sortBy(found, [
    'rank',
    ({ code }) => (MOST_USED.includes(code) ? MOST_USED.indexOf(code) : Infinity),
    ({ code, symbols }) => !symbols.some((each) => each !== code),
  ]);
};
