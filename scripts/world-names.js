// Writes the names of currencies and countries in each translation's language, from Node's Intl.DisplayNames, which Hermes lacks.
const fs = require('node:fs');
const path = require('node:path');
const iso4217 = require('currency-codes/data');
const { locales, sourceLocale } = require('../lingui.config');

const { CURRENCIES: currencyByCountry } = require(path.join(require.resolve('react-native-localize'), '../constants.js'));

const namesOf = (language, type, codes) => {
  const names = new Intl.DisplayNames(language, { type, fallback: 'none' });
  return Object.fromEntries(codes.map((code) => [code, names.of(code)]));
};

const namesIn = (language) => ({
  currencies: namesOf(
    language,
    'currency',
    iso4217.map(({ code }) => code)
  ),
  countries: namesOf(language, 'region', Object.keys(currencyByCountry)),
});

const names = Object.fromEntries(locales.filter((language) => language !== sourceLocale).map((language) => [language, namesIn(language)]));
fs.writeFileSync(path.join(__dirname, '../app/src/rules/words/worldNames.json'), `${JSON.stringify({ currencyByCountry, names }, null, 2)}\n`);
