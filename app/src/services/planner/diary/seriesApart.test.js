import fc from 'fast-check';
import { openPair, syncAll } from '../../../../test/cloud';
import { anyDate, anyRepeat, expectedDates, MEETING, seriesOn, WEEKLY } from '../../../../test/series';
import { startTestServer } from '../../../../test/server';
import { addMonths } from '../../../rules/calendar/dates';
import { saveMeeting } from './meetings';
import { savePersonalEntry } from './personalEntries';
import { listSeries, setStates } from './series';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const practice = async (pair, values) => {
  const { a, b, caseId } = pair ?? (await openPair(server.url));
  const { id } = await a.store.write((draft) => saveMeeting(draft, { caseId }, { ...MEETING, ...values }));
  await syncAll(a, b);
  return { here: seriesOn(a.store, id), there: seriesOn(b.store, id), sync: () => syncAll(a, b) };
};

test('both repeat it, for any lengths: it is there once, and nothing needs review', async () => {
  const pair = await openPair(server.url);
  const months = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 2 }).map((list) => list.sort());
  const property = async (date, repeat, mine, theirs) => {
    const { here, there, sync } = await practice(pair, { date });
    for (const count of mine) await here.repeat(0, { repeat, repeatUntil: addMonths(date, count) });
    for (const count of theirs) await there.repeat(0, { repeat, repeatUntil: addMonths(date, count) });
    await sync();
    const dates = expectedDates(date, repeat, addMonths(date, Math.max(...mine, ...theirs)));
    for (const series of [here, there]) {
      expect((await series.all()).map((meeting) => [meeting.date, meeting.conflicts])).toEqual(dates.map((day) => [day, undefined]));
    }
  };
  await fc.assert(fc.asyncProperty(anyDate, anyRepeat, months, months, property), {
    seed: 5,
    numRuns: 8,
    examples: [['2027-01-31', 'monthly', [1, 4], [3]]],
  });
});

const LONGER = { repeat: 'weekly', repeatUntil: '2027-04-12' };
const cancelFrom = async (series, index) => {
  const items = (await series.all()).slice(index);
  await series.store.write((draft) => setStates(draft, items, 'cancelled'));
};

test.each([
  ['changes', (series) => series.save(1, { place: 'Chambers', following: true }), { date: '2027-04-12', place: 'Chambers' }],
  ['moves', (series) => series.save(1, { date: '2027-03-10', time: '15:00', following: true }), { date: '2027-04-14', time: '15:00' }],
  ['cancels', (series) => cancelFrom(series, 1), { state: 'cancelled' }],
  [
    'moves and then cancels',
    (series) => series.save(1, { date: '2027-03-10', following: true }).then(() => cancelFrom(series, 2)),
    { date: '2027-04-14', state: 'cancelled' },
  ],
  ['changes only the last date of', (series) => series.save(4, { subject: 'Experts' }), { subject: 'Review' }],
])('one %s it while the other makes it longer', async (_, change, expected) => {
  const { here, there, sync } = await practice(undefined, WEEKLY);
  await change(here);
  await there.repeat(0, LONGER);
  await sync();
  expect(await there.at(6)).toMatchObject(expected);
  expect(await here.all()).toEqual(await there.all());
  expect((await here.all()).filter(({ conflicts }) => conflicts)).toEqual([]);

  await there.save(6, { date: '2027-04-16', place: 'Court' });
  await sync();
  expect(await here.at(6)).toMatchObject({ date: '2027-04-16', place: 'Court' });
  expect((await here.at(6)).conflicts).toBeUndefined();
});

test('a new date that was given its own place meanwhile is asked about', async () => {
  const { here, there, sync } = await practice(undefined, WEEKLY);
  await here.save(0, { place: 'Chambers', following: true });
  await there.repeat(0, LONGER);
  await there.save(6, { place: 'Court' });
  await sync();
  expect((await here.at(6)).conflicts.place.map(({ value }) => value)).toEqual(['Chambers', 'Court']);
});

test('one makes it private while the other makes it longer: the new dates are private', async () => {
  const { a, b } = await openPair(server.url);
  const { id } = await a.store.write((draft) => savePersonalEntry(draft, null, { title: 'Therapy', date: '2027-03-01', shared: true, ...WEEKLY }));
  await syncAll(a, b);
  const shown = await a.get(id);
  await a.store.write((draft) => savePersonalEntry(draft, shown, { ...shown, shared: false, following: true }));
  await seriesOn(b.store, id).repeat(0, LONGER);
  await syncAll(b, a);
  expect((await listSeries(b.store, id)).map(({ shared }) => shared)).toEqual(Array(7).fill(false));
});

test('one repeats it weekly and the other every two weeks: no date is there twice', async () => {
  const { here, there, sync } = await practice();
  await here.repeat(0, WEEKLY);
  await there.repeat(0, { repeat: 'fortnightly', repeatUntil: '2027-04-12' });
  await sync();
  expect(await there.days()).toEqual(['03-01', '03-08', '03-15', '03-22', '03-29', '04-12']);
});

test('one moves it before repeating it: the dates are disputed, not doubled', async () => {
  const { here, there, sync } = await practice();
  await here.repeat(0, WEEKLY);
  await there.save(0, { date: '2027-03-02', repeat: 'weekly', repeatUntil: '2027-03-30' });
  await sync();
  expect((await here.all()).map(({ conflicts }) => conflicts?.startsAt.length)).toEqual([undefined, 2, 2, 2, 2]);
});
