import { execFileSync } from 'child_process';
import path from 'path';
import fc from 'fast-check';
import { weekendOf } from './court.js';
import { CountError, countDeadline } from './index.js';
import { CHOICES, METHODS } from './methods/index.js';

/** "germany DE-BY 2027-08-05 +1 months mail" */
const read = (words, more) => {
  const [method, region, start, signed, unit, service] = words.split(' ');
  const direction = signed[0] === '+' ? 'forward' : 'backward';
  return countDeadline({ method, region: region === '-' ? undefined : region, start, amount: signed.slice(1), unit, direction, service, ...more });
};

const stepsOf = (...args) =>
  read(...args)
    .steps.map(({ step, unsettled }) => `${step}${unsettled ? '?' : ''}`)
    .join(' ');

// Worked out from each rule's text with a calendar, and model-labelled.
test.each([
  ['plain - 2027-03-05 +21 days', '2027-03-26', 'counted'],
  ['plain DE 2027-03-05 +21 days', '2027-03-26', 'counted staysClosed'],
  ['plain - 2027-03-25 +2 court-days', '2027-03-29', 'counted noRegion'],
  ['plain BR-SP 2027-07-08 +1 court-days', '2027-07-12', 'counted'],
  ['us-federal US 2027-06-03 +21 days mail', '2027-06-28', 'counted service moved'],
  ['us-federal US 2027-06-03 +21 days electronic', '2027-06-24', 'counted nothingAdded'],
  ['us-federal US 2027-06-24 -14 days mail', '2027-06-10', 'counted nothingAdded'],
  ['us-federal US 2028-10-11 +30 days', '2028-11-13', 'counted moved'],
  ['us-federal US-CA 2027-09-11 +30 days', '2027-10-12', 'counted moved'],
  ['us-federal US 2027-12-01 +30 days', '2028-01-03', 'counted moved'],
  ['us-federal US 2028-02-29 +1 years', '2029-02-28', 'counted?'],
  ['california - 2027-09-11 +30 days', '2027-10-11', 'counted'],
  ['california - 2019-09-14 +30 days', '2019-10-15', 'counted moved'],
  ['california - 2027-09-23 +1 court-days', '2027-09-27', 'counted'],
  ['california - 2027-06-03 +30 days mail', '2027-07-08', 'counted service?'],
  ['california - 2027-06-05 +30 days electronic', '2027-07-09', 'served counted service'],
  ['california - 2027-06-02 +30 days overnight', '2027-07-07', 'counted service'],
  ['california - 2010-09-15 -16 court-days overnight', '2010-08-20', 'counted service moved?'],
  ['england-wales - 2027-03-22 +4 days', '2027-03-30', 'counted'],
  ['england-wales - 2027-03-20 +7 days', '2027-03-27', 'counted staysClosed'],
  ['england-wales-court-office - 2027-03-20 +7 days', '2027-03-30', 'counted moved'],
  ['england-wales - 2027-06-24 -7 days', '2027-06-16', 'counted clear'],
  ['england-wales - 2027-06-24 -3 days', '2027-06-18', 'counted clear'],
  ['england-wales - 2027-06-03 +14 days mail', '2027-06-21', 'served counted'],
  ['england-wales - 2027-06-04 +14 days claim-form', '2027-06-22', 'served counted'],
  ['england-wales - 2027-06-24 -3 days mail', '2027-06-16', 'counted clear sent'],
  ['england-wales-court-office - 2011-04-15 +14 days', '2011-05-03', 'counted moved'],
  ['germany - 2027-08-05 +1 months', '2027-09-06', 'counted moved'],
  ['germany DE-BY 2027-05-13 +2 weeks', '2027-05-28', 'counted moved'],
  ['germany DE-BE 2027-05-13 +2 weeks', '2027-05-27', 'counted'],
  ['germany - 1986-05-17 +1 months', '1986-06-18', 'counted moved'],
  ['germany - 2027-06-21 -1 weeks', '2027-06-11', 'counted clear moved?'],
  ['france - 2027-01-31 +1 months abroad', '2027-04-30', 'lengthened counted'],
  ['france - 2027-01-31 +15 days overseas', '2027-03-15', 'lengthened counted counted'],
  ['france - 2024-07-31 -8 days', '2024-07-22', 'counted clear'],
  ['france FR-67 2027-02-26 +1 months', '2027-03-26', 'counted doubtfulDay'],
  ['france - 2027-06-17 -15 days abroad', '2027-04-01', 'lengthened counted counted clear'],
  ['us-federal US-NY 2028-01-16 +30 days', '2028-02-15', 'counted doubtfulDay'],
  ['us-federal US-NY 2027-01-13 +30 days', '2027-02-16', 'counted moved'],
  ['us-federal US-NH 2027-10-27 +30 days', '2027-11-26', 'counted doubtfulDay'],
  ['us-federal US-NC 2027-11-23 +30 days', '2027-12-23', 'counted doubtfulDay'],
  ['california - 2027-03-01 +30 days', '2027-03-31', 'counted doubtfulDay'],
  ['california - 2027-04-26 -16 court-days', '2027-04-01', 'counted doubtfulDay'],
  ['california - 2024-06-14 -75 days electronic', '2024-03-27', 'counted moved? service'],
  ['england-wales - 2027-10-22 -3 court-days', '2027-10-18', 'counted clear'],
  ['germany DE-SN-BZ 2027-04-27 +1 months', '2027-05-27', 'counted doubtfulDay'],
  ['germany DE-TH-UH 2027-06-04 -1 weeks', '2027-05-26', 'counted clear moved? doubtfulDay'],
  ['germany DE-TH-EIC 2027-04-27 +1 months', '2027-05-28', 'counted moved'],
  ['india - 2027-06-03 +30 days', '2027-07-03', 'counted'],
  ['india - 2027-06-04 +30 days', '2027-07-05', 'counted moved'],
  ['india - 2027-02-24 +30 days', '2027-03-26', 'counted doubtfulDay'],
  ['spain ES-MD 2027-07-28 +5 court-days', '2027-09-03', 'counted grace'],
  ['spain-urgent ES-MD 2027-07-28 +5 court-days', '2027-08-04', 'counted grace'],
  ['spain ES-MD 2027-12-22 +2 court-days', '2028-01-07', 'counted grace'],
  ['spain ES-MD 2021-12-27 +2 court-days', '2021-12-29', 'counted grace'],
  ['spain ES-MD 2027-07-10 +1 months', '2027-09-01', 'counted moved grace'],
  ['italy - 2028-08-10 +6 months', '2029-02-28', 'deferred? counted'],
  ['italy - 2027-07-15 +30 days', '2027-09-14', 'counted suspended'],
  ['italy-no-suspension - 2027-07-15 +30 days', '2027-08-16', 'counted moved'],
  ['italy - 2027-09-10 -20 days', '2027-07-21', 'counted suspended'],
  ['italy - 2027-08-10 +30 days', '2027-09-30', 'deferred counted'],
  ['italy - 2027-07-01 +30 days', '2027-08-02', 'counted moved?'],
  ['italy - 2030-09-06 -5 days', '2030-07-31', 'counted moved'],
  ['italy - 2010-07-15 +1 years', '2011-10-17', 'counted suspended suspended moved'],
  ['italy - 2005-03-03 +30 days', '2005-04-02', 'counted staysClosed'],
  ['italy IT-MI 2027-11-07 +30 days', '2027-12-07', 'counted widerRegion'],
  ['germany - 2150-01-05 +1 months', '2150-02-05', 'counted unknownYears'],
])('%s is %s', (words, date, steps) => {
  expect([read(words).date, stepsOf(words)]).toEqual([date, steps]);
});

test.each([
  ['us-federal US 2020-05-20 +30 days', '2020-06-19'],
  ['us-federal US 2021-05-19 +30 days', '2021-06-21'],
  ['california - 2021-09-23 +1 court-days', '2021-09-24'],
  ['california - 2022-09-22 +1 court-days', '2022-09-26'],
  ['england-wales - 2020-05-06 +2 days', '2020-05-11'],
  ['england-wales - 2022-09-15 +3 days', '2022-09-21'],
  ['germany DE-NI 2016-10-17 +2 weeks', '2016-10-31'],
  ['germany DE-NW 2017-10-17 +2 weeks', '2017-11-02'],
  ['germany DE-BE 2020-04-08 +1 months', '2020-05-11'],
  ['france - 1978-04-08 +1 months', '1978-05-08'],
  ['italy - 2011-02-15 +30 days', '2011-03-18'],
  ['italy - 2014-05-20 +1 years', '2015-07-06'],
])('%s is %s, by the holidays and suspensions of its own year', (words, date) => {
  expect(read(words).date).toBe(date);
});

test('a closed office gives more time only where the rules say so, and a holiday of the user’s own everywhere', () => {
  const on = (words, kind) => read(words, { closedDays: [{ date: '2027-06-10', lastDate: '2027-06-11', kind }] }).date.slice(5);
  const kinds = (words) => ['closed', 'holiday'].map((kind) => on(words, kind));
  expect(kinds('germany - 2027-06-03 +1 weeks')).toEqual(['06-10', '06-14']);
  expect(kinds('california - 2027-06-03 +1 weeks')).toEqual(['06-14', '06-14']);
  expect(kinds('us-federal - 2027-06-17 -1 weeks')).toEqual(['06-14', '06-09']);
  expect(read('germany - 2027-03-12 +2 weeks', { closedDays: [{ date: '2027-03-26', kind: 'open' }] }).date).toBe('2027-03-26');
});

test('the working names the holidays that a count passes', () => {
  expect(read('california - 2027-11-24 +1 court-days').steps[0].past).toEqual(['Thanksgiving Day', 'Day after Thanksgiving Day']);
  expect(read('germany - 2027-03-12 +2 weeks').steps[1]).toMatchObject({ name: 'Good Friday', past: ['Easter Monday'] });
});

test('the working week is Plain’s weekend, and never overrides the law’s', () => {
  expect(read('plain - 2027-06-03 +1 court-days', { weekend: [5, 6] }).date).toBe('2027-06-06');
  expect(read('italy - 2027-06-10 -5 days', { weekend: [0] }).date).toBe('2027-06-04');
});

test.each([
  [{ start: undefined }, 'start', 'Choose the day to count from.'],
  [{ start: '2027-02-30' }, 'start', 'must be a date'],
  [{ amount: 3651 }, 'amount', 'Enter from 0 to 3,650 days.'],
  [{ amount: '1.5' }, 'amount', 'Enter from 0'],
  [{ amount: -1 }, 'amount', 'Enter from 0'],
  [{ start: '2199-12-20' }, 'amount', '1900 to 2199'],
  [{ unit: 'hours' }, 'unit', 'must be one of: days'],
  [{ service: 'pigeon' }, 'service', 'must be one of'],
  [{ method: 'atlantis' }, 'method', 'must be one of'],
  [{ region: 'FR' }, 'region', 'does not go with'],
  [{ method: 'plain', region: 'ZZ' }, 'region', 'No holidays are known'],
  [{ weekend: [0, 1, 2, 3, 4, 5, 6] }, 'weekend', 'at least one day'],
  [{ weekend: [1, 2, 3, 4, 5] }, 'weekend', 'at least one other day'],
  [{ kind: 'tax' }, 'kind', 'must be one of'],
  [{ period: 'us-appeal' }, 'period', 'no such period'],
  [{ period: 'de-berufung', variant: 'abroad' }, 'variant', 'no such variant'],
  [{ closedDays: ['soon'] }, 'closedDays', 'must be a date'],
])('%j is refused', (changes, field, message) => {
  const counting = () => read('germany - 2027-06-03 +21 days', changes);
  expect(counting).toThrow(CountError);
  expect(counting).toThrow(expect.objectContaining({ field, message: expect.stringContaining(message) }));
});

describe('any count', () => {
  const dateOf = (...parts) => new Date(Date.UTC(...parts)).toISOString().slice(0, 10);
  const nearMonthEnd = fc.tuple(fc.integer({ min: 2019, max: 2041 }), fc.nat(11), fc.integer({ min: -3, max: 2 })).map((parts) => dateOf(...parts));
  const start = fc.oneof(nearMonthEnd, fc.constantFrom('2024-02-29', '2028-02-29', '2032-02-29'));
  const direction = fc.constantFrom('forward', 'backward');
  const counts = fc.record({
    method: fc.constantFrom(...Object.keys(METHODS)),
    start,
    amount: fc.integer({ min: 1, max: 40 }),
    unit: fc.constantFrom('days', 'court-days', 'clear-days', 'weeks', 'months'),
    direction,
  });
  const check = (...args) => fc.assert(fc.property(...args), { seed: 13, numRuns: 1500 });

  test('in months keeps the day’s number, or takes the last of a shorter month', () =>
    check(start, fc.nat(120), direction, (from, amount, way) => {
      const [year, month, day] = from.split('-').map(Number);
      const target = month - 1 + (way === 'forward' ? amount : -amount);
      const expected = [dateOf(year, target, day), dateOf(year, target + 1, 0)].sort()[0];
      expect(countDeadline({ start: from, amount, unit: 'months', direction: way }).date).toBe(expected);
      if (amount % 12 === 0) expect(countDeadline({ start: from, amount: amount / 12, unit: 'years', direction: way }).date).toBe(expected);
    }));

  test('is never shorter than the plain one, ends on its last step, and says so if that day is closed', () =>
    check(counts, (count) => {
      const { date, steps } = countDeadline(count);
      const weekend = weekendOf(METHODS[count.method]);
      const plain = countDeadline({ ...count, method: 'plain', weekend }).date;
      expect(count.direction === 'forward' ? date >= plain : date <= plain).toBe(true);
      expect(steps[steps.length - 1].date).toBe(date);
      if (weekend.includes(new Date(date).getUTCDay())) expect(steps.map(({ step }) => step)).toContain('staysClosed');
    }));

  // These count back by other rules than forward.
  const ONE_WAY = ['us-federal', 'england-wales'];

  test('in court days comes back to an open start, or before it where a day is in doubt', () =>
    check(fc.constantFrom(...CHOICES.map(({ id }) => id).filter((id) => !ONE_WAY.includes(id))), start, fc.nat(300), (id, from, amount) => {
      const on = (day, many, way) => countDeadline({ method: id, start: day, amount: many, unit: 'court-days', direction: way });
      const open = on(from, 1, 'forward').date;
      const there = on(open, amount, 'forward');
      const back = on(there.date, amount, 'backward');
      const isInDoubt = [...there.steps, ...back.steps].some(({ step }) => step === 'doubtfulDay');
      expect(isInDoubt ? back.date <= open : back.date === open).toBe(true);
    }));
});

test('Node runs the folder as it stands, with no warning', () => {
  const script = `const { countDeadline } = await import(${JSON.stringify(path.join(__dirname, 'index.js'))});
    process.on('warning', () => process.exit(1));
    console.log(countDeadline({ method: 'germany', region: 'DE', start: '2027-08-05', amount: 1, unit: 'months', direction: 'forward' }).date);`;
  expect(execFileSync(process.execPath, ['--input-type=module', '-e', script], { encoding: 'utf8' })).toBe('2027-09-06\n');
});
