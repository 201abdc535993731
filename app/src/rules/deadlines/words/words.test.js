import fs from 'node:fs';
import path from 'node:path';
import { i18n } from '@lingui/core';
import mapValues from 'lodash/mapValues';
import { amountFault, UNITS } from '../../counting/checkCount.js';
import { CHOICES, METHODS } from '../../counting/methods/index.js';
import { PERIODS, resolvePeriod } from '../../counting/namedPeriod.js';
import { createFormats } from '../../words/formats';
import { inLanguage, LANGUAGES, loadLanguage } from '../../words/languages';
import { closedOn, courtFrom, workOut } from '../courts';
import { wordWorking } from '../working';
import { describeAmountFault, describeFault } from './faults';
import { withService, wordsOfMethod } from './methods';
import { askLengthSet, wordLabel, wordNote } from './periods';
import * as regions from '../../counting/regions.js';
import { SENTENCES } from './steps';

const foundIn = (files, pattern) =>
  files.flatMap((file) => [...fs.readFileSync(path.join(__dirname, '../../counting', file), 'utf8').matchAll(pattern)].map(([, code]) => code));

const casesOf = ({ id, variants }) => [{ period: id }, ...variants.map((variant) => ({ period: id, variant: variant.id }))];

afterEach(() => jest.restoreAllMocks());

describe('no code of rules/counting lacks words', () => {
  test.each(Object.keys(METHODS))('the method %s', (id) => {
    const { name, hint, services, noService, serviceHint, served, question } = METHODS[id];
    expect({ services: {}, namedServices: {}, served: {}, ...wordsOfMethod(id) }).toEqual({
      name,
      hint,
      noService,
      serviceHint,
      services: mapValues(services, 'label'),
      namedServices: mapValues(services, 'namedLabel'),
      served: Object.fromEntries(served.map((each) => [each.id, each.label])),
      question: question?.text,
      answers: question?.answers,
    });
  });

  test('manners of service, after a period', () => {
    jest.spyOn(i18n, '_').mockReturnValue('worded');
    expect(CHOICES.flatMap(({ services }) => Object.keys(services)).filter((service) => withService('', service) !== 'worded')).toEqual([]);
  });

  test('the notes of periods, and the lengths that courts set', () => {
    for (const named of [...PERIODS.values()].flatMap(casesOf)) {
      const { note, setByCourt, unit } = resolvePeriod(named);
      expect([named, note && wordNote(named)]).toEqual([named, note]);
      expect(setByCourt && askLengthSet({ unit })).toBe(setByCourt && `How many ${unit} the court set`);
    }
  });

  test('the triggers and variants of courts that do not work in English', () => {
    jest.spyOn(i18n, '_').mockReturnValue('worded');
    const periods = ['germany', 'france', 'italy', 'spain'].flatMap((id) => METHODS[id].periods.flatMap(casesOf).map(resolvePeriod));
    const labels = periods.flatMap(({ trigger, cap, usual, variantLabel }) => [trigger, cap?.trigger, usual, variantLabel]);
    expect([...new Set(labels)].filter((label) => label && wordLabel(label) !== 'worded')).toEqual([
      'Matière contentieuse',
      'Référé, gracieux, compétence',
      'Juge de l’exécution',
      'Procédure collective',
      'Référé',
      'Dommage corporel',
      'Rito semplificato',
      'Circolazione di veicoli',
    ]);
  });

  test('steps', () => {
    const steps = foundIn(['engine.js', 'count.js'], /(?:note\(|step: |step: \w+ \? )'(\w+)(?=')/g);
    expect(new Set([...steps, 'outsideText', 'unasked'])).toEqual(new Set(Object.keys(SENTENCES)));
  });

  test('refusals', () => {
    const codes = foundIn(['checkCount.js', 'count.js', 'court.js'], /new CountError\([^;]*?,\s+(?:field|'\w+'),\s+([^;{]*)/g).flatMap((text) =>
      text.match(/(?<=')\w+(?=')/g)
    );
    expect(codes).toEqual(expect.arrayContaining(['outOfRange', 'noDate', 'copyTooEarly', 'onlyWeekend']));
    for (const code of codes) expect(describeFault({ code, values: { unit: 'days', method: 'italy' } })).toMatch(/^[A-Z].+\.$/);
    for (const unit of Object.keys(UNITS)) expect(describeAmountFault('x', unit)).toBe(amountFault('x', unit));
  });
});

describe('holidays and regions', () => {
  beforeAll(() => Promise.all(Object.keys(LANGUAGES).map(loadLanguage)));

  const courtIn = (region) => courtFrom({ method: 'plain', region }, regions);

  test.each([
    ['de', 'DE-BY', '2028-10-03', 'Tag der Deutschen Einheit'],
    ['de', 'AT', '2027-10-26', 'Nationalfeiertag'],
    ['fr', 'DE', '2027-03-29', 'Lundi de Pâques'],
    ['it', 'IT', '2027-06-02', 'Festa della Repubblica'],
    ['es', 'ES', '2027-03-26', 'Viernes Santo'],
    ['de', 'US', '2028-06-19', 'Juneteenth'],
  ])('in %s, the holiday of %s on %s is %s', (language, region, date, name) => {
    expect(inLanguage(language, () => closedOn(date, courtIn(region)).name)).toBe(name);
  });

  test('a region is named with its country', () => {
    expect(['en', 'de', 'fr'].map((language) => regions.nameOfRegion('DE-BY', { language }))).toEqual([
      'Bayern, Germany',
      'Bayern, Deutschland',
      'Bayern, Allemagne',
    ]);
  });

  test('a working is stored alike in two languages, and each names its holidays', () => {
    const court = courtFrom({ method: 'germany', region: 'DE' }, regions);
    const count = () => workOut({ period: 'de-berufung' }, '2027-02-26', court);
    const working = inLanguage('de', count);
    expect(working).toEqual(count());
    const moved = () => wordWorking(working, createFormats({ tag: 'en-GB' }), court)[1].text;
    expect(moved()).toMatch(/Good Friday.*Easter Monday/);
    expect(inLanguage('de', moved)).toMatch(/Karfreitag.*Ostermontag/);
  });
});
