import { METHODS } from '../counting/methods/index.js';
import { PERIODS } from '../counting/namedPeriod.js';
import { dateIn, lengthIn } from './dueInWords';
import { carriedOver, countFrom, startingValues } from './form';
import { fieldsOfChoice, serviceOptionsOf } from './namedPeriods';

const today = '2027-03-02';

test.each([
  ['germany', 'civil', 'forward', 'Reports in 6 weeks', '6 weeks'],
  ['germany', 'civil', 'forward', 'Stellungnahme binnen 3 Wochen', '3 weeks'],
  ['germany', 'civil', 'forward', 'Reply 3 court days', ''],
  ['germany', 'civil', 'forward', 'Bundle 7 days before trial', ''],
  ['germany', 'civil', 'backward', 'Bundle 7 days before trial', '7 days'],
  ['germany', 'civil', 'backward', 'Reports in 6 weeks', ''],
  ['germany', 'civil', 'backward', 'Bundle 1 month and 7 days before trial', ''],
  ['germany', 'civil', 'forward', 'Reports in 2 to 3 weeks', ''],
  ['germany', 'civil', 'forward', 'Exhibit 2 in 3 weeks', '3 weeks'],
  ['spain', 'civil', 'forward', 'Subsanar en 10 días', '10 court-days'],
  ['spain', 'civil', 'forward', 'Subsanar en 10 días hábiles', '10 court-days'],
  ['spain', 'civil', 'forward', 'Pagar en 10 días naturales', ''],
  ['spain', 'limitation', 'forward', 'Demandar en 20 días hábiles', ''],
  ['plain', 'civil', 'forward', 'Antwort binnen 10 Werktagen', ''],
  ['germany', 'civil', 'backward', 'Schriftsatz 3 Werktage vorher', ''],
  ['plain', 'civil', 'forward', 'Réponse sous 10 jours ouvrés', ''],
  ['france', 'civil', 'backward', 'Pièces 10 jours ouvrés avant', ''],
  ['france', 'civil', 'forward', 'Pourvoi dans 10 jours francs', ''],
  ['plain', 'civil', 'backward', 'Convoquer 15 jours francs avant', '15 clear-days'],
  ['france', 'civil', 'forward', 'Rapport entre 2 et 3 semaines', ''],
  ['italy', 'civil', 'backward', 'Notifica 20 giorni liberi prima', '20 clear-days'],
  ['italy', 'civil', 'forward', 'Memoria entro 20 giorni liberi', ''],
  ['spain', 'limitation', 'forward', 'Demandar en 10 días', '10 days'],
])('under %s, for a %s count %s, "%s" gives the length "%s"', (method, kind, direction, typed, length) => {
  expect(Object.values(lengthIn(typed, METHODS[method], { kind, direction }) ?? {}).join(' ')).toBe(length);
});

test.each([
  ['Disclosure by list by 14 May', '2027-05-14'],
  ['Experts due May 14, 2028', '2028-05-14'],
  ['Vorschuss bis zum 4.5.', '2027-05-04'],
  ['Frais au plus tard le 1er mai', '2027-05-01'],
  ['Nota entro il 1° maggio', '2027-05-01'],
  ['Nota entro l’11 maggio', '2027-05-11'],
  ['Tasa hasta el 14 de mayo', '2027-05-14'],
  ['Pay by 1 March', '2027-03-01'],
  ['Pay by 5/14/2027', '2027-05-14'],
  ['Pay by 5/4/2027', undefined],
  ['Pay by 30 February', undefined],
  ['Pay by May 2027', undefined],
  ['Answer the letter of 14 May', undefined],
  ['Serve by hand', undefined],
])('"%s" gives the date %s', (typed, date) => {
  expect(dateIn(typed, today)).toBe(date);
});

describe('choosing a named period', () => {
  const hearings = [{ id: 'first', date: '2027-10-14' }];
  const choose = (id, saved) => {
    const values = startingValues({ hearings }, { today, carried: saved && carriedOver(saved, METHODS.plain) });
    return { ...values, ...fieldsOfChoice(PERIODS.get(id), values, { hearings, today }) };
  };
  const served = (period) => ({ period, from: 'date', start: today, direction: 'forward', capStart: '2026-09-10' });

  test('does not take today for its trigger', () => {
    expect(countFrom(choose('de-berufung'))).toBeUndefined();
  });

  test('keeps every date of the deadline before it that it asks for too', () => {
    expect(countFrom(choose('de-berufungsbegruendung', served('de-berufung')))).toMatchObject({ start: today, capStart: '2026-09-10' });
  });

  test('does not take the day of service for that of publication', () => {
    expect(countFrom(choose('it-termine-lungo', served('it-appello')))).toMatchObject({ start: '2026-09-10' });
    expect(choose('de-strafsache', { ...served('de-berufung'), capStart: undefined }).start).toBe('');
  });

  test('ties it to a hearing only if a postponement gives more time', () => {
    expect(['it-memoria-1', 'it-comparsa', 'it-incidentale'].map((id) => choose(id).from)).toEqual(['hearing', 'date', 'date']);
  });

  test('asks in France where the party to act lives, not the party served', () => {
    expect(serviceOptionsOf(PERIODS.get('fr-902'), METHODS.france)).toContainEqual({ value: 'abroad', label: 'The party to act lives abroad' });
  });
});
