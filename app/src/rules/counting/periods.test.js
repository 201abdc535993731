// The dates here were worked out from each rule with a calendar, and are model-labelled.
import { execFileSync } from 'child_process';
import fs from 'fs';
import path from 'path';
import fc from 'fast-check';
import { toDate, toDay, weekdayOf } from './days.js';
import { holidaysOf } from './holidays.js';
import { countDeadline, periodsOf } from './index.js';
import { CHOICES, METHODS } from './methods/index.js';
import { PERIODS } from './namedPeriod.js';
import { KINDS, servicesFor, unitsFor } from './ownPeriod.js';

const methodOf = (period) => CHOICES.find(({ periods }) => periods.some(({ id }) => id === period)).id;

const named = (period, start, more) => countDeadline({ method: methodOf(period), period, start, ...more });

test.each([
  ['us-answer', '2027-06-03', { service: 'mail' }, '2027-06-24'],
  ['us-discovery', '2027-06-01', { service: 'mail' }, '2027-07-06'],
  ['us-appeal', '2027-06-01', { variant: 'united-states' }, '2027-08-02'],
  ['us-certiorari', '2027-01-19', { region: 'US-MA' }, '2027-04-19'],
  ['us-reply-brief', '2027-06-01', { capStart: '2027-06-24' }, '2027-06-17'],
  ['ca-appeal', '2027-06-01', { service: 'mail' }, '2027-08-02'],
  ['ca-appeal', '2027-06-01', { capStart: '2027-01-08' }, '2027-07-07'],
  ['ca-summary-judgment', '2024-06-14', { service: 'electronic' }, '2024-03-27'],
  ['ca-discovery-cutoff', '2027-07-12', {}, '2027-06-14'],
  ['ew-serve-claim', '2027-03-03', { service: 'claim-form', method: 'england-wales-court-office' }, '2027-07-03'],
  ['ew-appeal', '2027-03-05', {}, '2027-03-30'],
  ['ew-defence', '2027-06-01', { service: 'money-claim-online' }, '2027-06-21'],
  ['de-berufung', '2027-08-05', {}, '2027-09-06'],
  ['de-berufungsbegruendung', '2027-08-05', {}, '2027-10-05'],
  ['de-berufung', '2027-08-05', { capStart: '2027-02-10' }, '2027-08-10'],
  ['de-berufung', '2027-08-05', { capStart: '2027-07-10' }, '2027-09-06'],
  ['de-klageerwiderung', '2027-06-01', { amount: 4 }, '2027-06-29'],
  ['de-verjaehrung', '2024-02-01', {}, '2027-12-31'],
  ['fr-911', '2018-07-13', {}, '2018-11-13'],
  ['fr-906-1', '2024-06-03', {}, '2024-06-13'],
  ['fr-906-1', '2027-06-03', {}, '2027-06-23'],
  ['fr-prescription', '2022-06-05', {}, '2027-06-05'],
  ['it-memoria-1', '2025-10-01', {}, '2025-07-22'],
  ['it-prescrizione-illecito', '2022-03-10', {}, '2027-03-10'],
  ['in-review', '2027-06-01', { copyApplied: '2027-06-04', copyReady: '2027-06-11' }, '2027-07-08'],
  ['in-review', '2027-06-01', { copyApplied: '2027-07-02', copyReady: '2027-07-09' }, '2027-07-01'],
  ['in-commercial-cap', '2027-03-06', {}, '2027-07-04'],
  ['es-apelacion', '2027-07-20', { region: 'ES-MD' }, '2027-09-16'],
  ['es-prescripcion-danos', '2026-08-10', {}, '2027-08-10'],
])('%s from %s with %j is %s', (period, start, more, date) => {
  expect(named(period, start, more).date).toBe(date);
});

test('every period counts in each variant, and its working says if its text was not seen', () => {
  const ids = CHOICES.flatMap(({ id }) => periodsOf(id)).map(({ id }) => id);
  expect(new Set(ids).size).toBe(ids.length);
  for (const { id, unseen, variants } of PERIODS.values()) {
    for (const variant of [undefined, ...variants]) {
      const step = named(id, '2027-06-01', { variant: variant?.id }).steps.find((each) => each.step === 'period');
      expect([id, Boolean(step.unseen)]).toEqual([id, variant?.changes.unseen ?? unseen]);
    }
  }
  expect(periodsOf('germany')).toContainEqual({ id: 'de-berufung', name: 'Berufung', rule: '§ 517 ZPO' });
});

test('the guide lists the periods as they are described', () => {
  const inProject = (file) => path.join(__dirname, '../../../..', file);
  const listed = execFileSync(process.execPath, [inProject('scripts/periods.mjs')], { encoding: 'utf8' });
  expect(fs.readFileSync(inProject('docs/guide/periods.md'), 'utf8')).toBe(listed);
});

test('a start for which the text does not hold is flagged', () => {
  expect(named('us-new-trial', '2008-06-02').steps).toContainEqual(expect.objectContaining({ step: 'outsideText', from: '2009-12-01' }));
});

test('every jurisdiction has sets, whose periods share their trigger', () => {
  for (const { sets } of CHOICES.filter(({ id }) => id !== 'plain')) {
    expect(sets.length).toBeGreaterThan(0);
    for (const { id, periods } of sets) expect([id, new Set(periods.map((each) => PERIODS.get(each).trigger)).size]).toEqual([id, 1]);
  }
});

test.each([
  ['us-federal', '07 07 05 05'],
  ['california', '07 07 05 05'],
  ['england-wales', '05 07 05 05'],
  ['germany', '07 07 05 07'],
  ['france', '07 05 05 07'],
  ['italy', '07 05 05 05'],
  ['spain', '07 05 05 05'],
  ['india', '05 05 05 05'],
])('under %s, a month to Saturday 5 June ends by kind on %s', (method, days) => {
  const dates = KINDS.map((kind) => countDeadline({ method, kind, start: '2027-05-05', amount: 1, unit: 'months', direction: 'forward' }).date);
  expect(dates.map((date) => date.slice(8)).join(' ')).toBe(days);
});

test('a unit or a service that has no meaning is not offered, and gives no more time', () => {
  const civil = { kind: 'civil', direction: 'forward', unit: 'days' };
  const dateOf = (method, more) => countDeadline({ ...civil, method, start: '2027-03-01', amount: 14, ...more }).date;
  expect(unitsFor(METHODS['england-wales'], civil)).toEqual(['days', 'weeks', 'months', 'years']);
  expect(servicesFor(METHODS.california, { ...civil, served: 'summons' })).toEqual([]);
  expect(servicesFor(METHODS['england-wales'], { ...civil, served: 'paper', unit: 'months' })).toEqual([]);
  expect(dateOf('england-wales', { unit: 'clear-days' })).toBe('2027-03-15');
  expect(dateOf('germany', { unit: 'court-days' })).toBe('2027-03-15');
  expect(dateOf('us-federal', { served: 'summons', service: 'mail' })).toBe('2027-03-15');
  expect(dateOf('england-wales-court-office', { amount: 28, served: 'own', service: 'mail' })).toBe('2027-03-23');
});

describe('no doubt makes a date later', () => {
  const REGIONS = ['US-NY', 'US-NC', 'US-TX', 'US-CA', 'GB-ENG', 'DE', 'DE-BY', 'DE-SN-BZ', 'FR-57', 'IT', 'ES', 'ES-CB', 'IN-HR'];
  const courts = Object.values(METHODS).flatMap(({ id, regions }) =>
    REGIONS.filter((region) => region.startsWith(regions?.[0] ?? 'IN')).map((region) => ({ method: id, region }))
  );
  const doubtfulDays = ({ method, region }) => {
    const { names, doubtful, parts } = holidaysOf(region);
    const ofParts = METHODS[method].hasLocalHolidays ? parts.flatMap((part) => [...holidaysOf(part).names.keys()]) : [];
    const isClosedAnyway = (day) => names.has(day) || weekdayOf(day) % 6 === 0 || METHODS[method].recess?.(toDate(day));
    return [...new Set([...doubtful.keys(), ...ofParts])].filter((day) => !isClosedAnyway(day) && toDate(day).startsWith('2027')).map(toDate);
  };
  const doubts = new Map(courts.map((court) => [court, doubtfulDays(court)]));
  const counts = fc.record({
    start: fc.integer({ min: toDay('2027-03-01'), max: toDay('2027-12-01') }).map(toDate),
    amount: fc.integer({ min: 1, max: 20 }),
    unit: fc.constantFrom('days', 'court-days', 'clear-days'),
    direction: fc.constantFrom('forward', 'backward'),
    service: fc.constantFrom('none', 'mail', 'electronic'),
    kind: fc.constantFrom(undefined, ...KINDS),
  });
  const check = (...args) => fc.assert(fc.property(fc.constantFrom(...courts), counts, ...args), { seed: 20, numRuns: 4000, unbiased: true });

  test('however each doubtful day turns out', () => {
    let earlier = 0;
    check(fc.nat(2 ** 30), (court, count, bits) => {
      // A state's holiday, unlike one that the user adds, never counts on a federal count back.
      fc.pre(court.method !== 'us-federal' || count.direction === 'forward');
      const closedDays = doubts.get(court).map((date, index) => ({ date, kind: Math.floor(bits / 2 ** (index % 30)) % 2 ? 'holiday' : 'open' }));
      const [inDoubt, settled] = [countDeadline({ ...court, ...count }), countDeadline({ ...court, ...count, closedDays })];
      expect(inDoubt.date <= settled.date).toBe(true);
      if (inDoubt.date < settled.date) earlier++;
    });
    expect(earlier).toBeGreaterThan(20);
  });

  test('whichever day a period that follows another runs from', () =>
    check(fc.integer({ min: 1, max: 4 }), (court, count, days) => {
      const unmovedStart = toDate(toDay(count.start) - days);
      expect(countDeadline({ ...court, ...count, unmovedStart }).date <= countDeadline({ ...court, ...count }).date).toBe(true);
    }));
});
