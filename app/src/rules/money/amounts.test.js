import fc from 'fast-check';
import { readAmount, writeAmount } from './amounts';
import { findCurrencies } from './currencySearch';
import { CURRENCIES, formatMoney } from './money';

const localeOf = (tag) => ({ tag, decimalSeparator: new Intl.NumberFormat(tag).formatToParts(0.5).find(({ type }) => type === 'decimal').value });
const read = (typed, currency, tag) => readAmount(typed, currency, localeOf(tag));

test.each([
  ['1,500.00', 'USD', 'en-US', 150000],
  ['1,500', 'USD', 'en-US', 150000],
  [' $ 19.9', 'USD', 'en-US', 1990],
  ['$20', 'CAD', 'en-GB', 2000],
  ['.5', 'GBP', 'en-GB', 50],
  ['200.', 'GBP', 'en-GB', 20000],
  ['1.500', 'EUR', 'de-DE', 150000],
  ['1.500,5 €', 'EUR', 'de-DE', 150050],
  ['12.50', 'EUR', 'de-DE', 1250],
  ['1 500,00 eur', 'EUR', 'fr-FR', 150000],
  ['1’500.25', 'CHF', 'de-CH', 150025],
  ['12,34,567.89', 'INR', 'en-IN', 123456789],
  ['１，５００', 'JPY', 'ja-JP', 1500],
  ['1500.00', 'JPY', 'en-US', 1500],
  ['1.500', 'KWD', 'en-US', 1500],
  ['١٬٥٠٠٫٢٥', 'EGP', 'ar-EG', 150025],
  ['1,000,000,000.00', 'USD', 'en-US', 1e11],
  ['Rs. 500/-', 'INR', 'en-IN', 50000],
  ['Rs.500', 'INR', 'en-IN', 50000],
  ['Rs.1,50,000/-', 'PKR', 'en-PK', 15000000],
  ['KSh 500/=', 'KES', 'en-KE', 50000],
  ['50.-', 'CHF', 'de-CH', 5000],
  ['Fr. 1’250.–', 'CHF', 'de-CH', 125000],
  ['1.500,- €', 'EUR', 'en-GB', 150000],
  ['1.500.-', 'EUR', 'de-DE', 150000],
])('“%s” %s in %s is %d minor units', (typed, currency, tag, amountMinor) => expect(read(typed, currency, tag)).toBe(amountMinor));

test.each([
  ['1.500', 'USD', 'en-US', 'could mean thousands or decimals. Type 1500 or 1.50.'],
  ['1,500', 'EUR', 'de-DE', 'could mean thousands or decimals'],
  ['1,500', 'KWD', 'en-US', 'could mean thousands or decimals'],
  ['1,50,0', 'USD', 'en-US', 'out of place'],
  ['12 34', 'USD', 'en-US', 'out of place'],
  ['0.125', 'USD', 'en-US', 'USD has 2 decimal places'],
  ['10.5', 'JPY', 'en-US', 'JPY has no decimal places'],
  ['-30', 'USD', 'en-US', 'no minus sign'],
  ['30-', 'USD', 'en-US', 'no minus sign'],
  ['-50.-', 'CHF', 'de-CH', 'no minus sign'],
  ['Rs. 500/-', 'USD', 'en-US', 'The currency is USD'],
  ['(30)', 'USD', 'en-US', 'no minus sign'],
  ['€30', 'USD', 'en-US', 'The currency is USD'],
  ['15k', 'USD', 'en-US', 'only the number'],
  ['1e3', 'USD', 'en-US', 'only the number'],
  ['0.00', 'USD', 'en-US', 'above zero'],
  ['', 'USD', 'en-US', 'Enter an amount.'],
  ['1000000000.01', 'USD', 'en-US', '$1,000,000,000.00 or less'],
])('“%s” %s in %s is refused: %s', (typed, currency, tag, reason) => expect(() => read(typed, currency, tag)).toThrow(reason));

const TAGS = ['en-US', 'en-GB', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'es-ES', 'pt-BR', 'sv-SE', 'ja-JP', 'ar-EG', 'fa-IR', 'bn-BD'];
const amounts = fc.oneof(fc.integer({ min: 1, max: 2e6 }), fc.integer({ min: 1, max: 1e11 }));
const currencies = fc.oneof(fc.constantFrom(...CURRENCIES.map(({ code }) => code)), fc.constantFrom('JPY', 'KWD'));
const forAnyMoney = (check) => fc.assert(fc.property(amounts, currencies, fc.constantFrom(...TAGS), check), { seed: 6, numRuns: 1500 });

test('an amount opened for editing is saved unchanged', () =>
  forAnyMoney((amountMinor, currency, tag) => read(writeAmount(amountMinor, currency, localeOf(tag)), currency, tag) === amountMinor));

test('an amount typed as the planner shows it is read exactly', () =>
  forAnyMoney((amountMinor, currency, tag) => read(formatMoney(amountMinor, currency, tag), currency, tag) === amountMinor));

test('an amount written for another locale is read exactly or refused', () =>
  forAnyMoney((amountMinor, currency, tag) => {
    // Three decimals after the other locale's mark are refused; none is ever taken for thousands.
    try {
      return read(writeAmount(amountMinor, currency, localeOf('de-DE')), currency, tag) === amountMinor;
    } catch (error) {
      return error.message.includes('could mean thousands or decimals');
    }
  }));

test('each currency is shown with its own decimals', () => {
  expect([formatMoney(1500, 'JPY', 'en'), formatMoney(1500, 'KWD', 'en'), formatMoney(-1, 'IQD', 'en'), formatMoney(-0, 'USD', 'en')]).toEqual([
    '¥1,500',
    'KWD\u00a01.500',
    '-IQD\u00a00.001',
    '$0.00',
  ]);
});

test.each([
  ['£', 'GBP'],
  ['₹', 'INR'],
  ['Rs', 'INR'],
  ['$', 'USD'],
  ['zł', 'PLN'],
  ['india', 'INR'],
  ['Switzerland', 'CHF'],
  ['new zeal', 'NZD'],
  ['UK', 'GBP'],
  ['germany', 'EUR'],
  ['yen', 'JPY'],
  ['all', 'ALL'],
])('a search for “%s” finds %s first', (search, code) => expect(findCurrencies(search)[0].code).toBe(code));
