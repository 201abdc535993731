import { i18n } from '@lingui/core';
import { createFormats } from '../../words/formats';
import { inLanguage, LANGUAGES, loadLanguage } from '../../words/languages';
import { courtFrom, workOut } from '../courts';
import { wordWorking } from '../working';
import { describeLength } from './lengths';
import * as regions from '../../counting/regions.js';

const inEachLanguage = async (write) => {
  const written = {};
  for (const language of Object.keys(LANGUAGES)) {
    await loadLanguage(language);
    written[language] = inLanguage(language, () => write(language));
  }
  return written;
};

const NUMBERS = [0, 1, 2, 1001];

// As CLDR gives them. Both engines run the same polyfill, so their agreeing would prove nothing.
const FORMS = {
  de: 'other one other other',
  en: 'other one other other',
  es: 'other one other other',
  fr: 'one one other other',
  it: 'other one other other',
};

export const pluralRules = () =>
  inEachLanguage((language) => {
    const forms = NUMBERS.map((count) => i18n._('{count, plural, one {one} other {other}}', { count })).join(' ');
    if (language in FORMS && forms !== FORMS[language]) throw new Error(`The plural forms of ${language} came out as "${forms}".`);
    return NUMBERS.map((amount) => describeLength({ amount, unit: 'days' }));
  });

const COUNTS = [
  ['germany', 'DE-BY', { period: 'de-berufung' }, '2027-04-27'],
  ['spain', 'ES', { period: 'es-apelacion' }, '2027-07-20'],
  ['italy', 'IT', { period: 'it-appello', answer: 'italy' }, '2027-07-20'],
  ['california', 'US-CA', { period: 'ca-motion', service: 'mail' }, '2027-07-20'],
];

export const workings = () =>
  inEachLanguage((tag) =>
    COUNTS.map(([method, region, count, start]) => {
      const court = courtFrom({ method, region }, regions);
      return wordWorking(workOut(count, start, court), createFormats({ tag }), court);
    })
  );
