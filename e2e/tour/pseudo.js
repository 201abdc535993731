// A pseudo-locale: the English catalogue in Cyrillic letters, so that any Latin word on show has come from somewhere else.
const mapValues = require('lodash/mapValues');
const { TENANTS } = require('../../app/src/rules/sample');
const { catalogueOf } = require('../steps/language');

const shift = (letter) => String.fromCharCode(letter.charCodeAt(0) + 'а'.charCodeAt(0) - 'a'.charCodeAt(0));

const disguise = (tokens) =>
  [tokens].flat().map((token) => {
    if (typeof token === 'string') return token.replace(/[a-z]/gi, shift);
    const [name, type, branches] = token;
    return branches ? [name, type, mapValues(branches, (branch, key) => (key === 'offset' ? branch : disguise(branch)))] : token;
  });

const pseudoCatalogue = () => mapValues(catalogueOf('en'), disguise);

/** Serves `messages` in place of a language's catalogue, at the planner's first launch. */
const serveCatalogue = (page, language, messages) =>
  page.route(`**/assets/${language}-*.js`, (route) =>
    route.fulfill({ contentType: 'text/javascript', body: `export default ${JSON.stringify({ messages })}` })
  );

const namesOfDates = (locale) => {
  const days = Array.from({ length: 12 }, (_, month) => new Date(2027, month, 1));
  const styles = ['long', 'short'].flatMap((style) => [{ month: style }, { weekday: style }, { weekday: style, day: 'numeric', month: style }]);
  return styles.flatMap((style) =>
    days.flatMap((day) =>
      day
        .toLocaleDateString(locale, style)
        .toLowerCase()
        .match(/\p{L}+/gu)
    )
  );
};

const NOT_FROM_A_CATALOGUE = [
  /\S+@\S+|https?:\S+|\S+\.(pdf|csv|ics|lcpbackup)\b/g,
  /\b[A-Z]+-\d+|\b\w{4}(-\w{4}){7}\b/g,
  /\b(EUR|Euro|Deutsch|English|Español|Français|Italiano|Chrom\w+|Letter|Linux|PDF|UTC|Europe\/London)\b/g,
  /\{\w+\}/g,
  /Berufung\S*|ZPO|BGB|Deutschland|Tag der Deutschen Einheit/g,
  new RegExp(TENANTS.join('|'), 'g'),
];

/** Gives `untranslated(texts)`: those with a Latin word that is not the locale's name for a month or a day. */
const untranslatedIn = (locale) => {
  const known = new Set(namesOfDates(locale));
  const wordsOf = (text) => NOT_FROM_A_CATALOGUE.reduce((rest, same) => rest.replace(same, ' '), text).match(/\p{Script=Latin}{2,}/gu) ?? [];
  return (texts) => texts.filter((text) => wordsOf(text).some((word) => !known.has(word.toLowerCase())));
};

module.exports = { pseudoCatalogue, serveCatalogue, untranslatedIn };
