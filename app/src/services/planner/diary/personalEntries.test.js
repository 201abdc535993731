import fc from 'fast-check';
import { openPair, syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { addDays } from '../../../rules/calendar/dates';
import { kindOf } from '../../../rules/items';
import { changeKind, makeCase } from '../slips/changeKind';
import { undoSteps } from '../slips/undo';
import { listDay } from './agenda';
import { listAbsences, savePersonalEntry } from './personalEntries';
import { countRecords, getRecord } from '../records';

const VISIT = { title: 'Ms Okafor', date: '2027-03-02', time: '15:00', durationMin: 45, place: 'Chambers', details: 'Boundary dispute' };
const AS_CASE = { title: 'Okafor v. Lane', date: VISIT.date, time: VISIT.time, durationMin: VISIT.durationMin };

const add = async (store, values) => getRecord(store, (await store.write((draft) => savePersonalEntry(draft, null, values))).id);

test.each([
  [{ date: '2027-03-02' }, 'title'],
  [{ away: true, date: '2027-03-02', lastDate: '2027-03-01' }, 'lastDate'],
  [{ away: true, date: '2027-03-02', lastDate: '2028-03-02' }, 'lastDate'],
  [{ away: true, date: '2027-03-02', lastDate: '2027-03-09', repeat: 'weekly', repeatUntil: '2027-05-01' }, 'repeat'],
])('%j is refused at %s, and nothing is stored', async (values, field) => {
  const store = await openTestStore();
  await expect(add(store, values)).rejects.toMatchObject({ field });
  expect(await countRecords(store)).toEqual({});
});

test('it is timed or covers whole days, never both', async () => {
  const store = await openTestStore();
  const both = { ...VISIT, lastDate: '2027-03-05' };
  expect(await add(store, both)).not.toHaveProperty('lastDate');
  const away = await add(store, { ...both, away: true });
  expect([away.time, away.durationMin, away.lastDate]).toEqual([undefined, undefined, '2027-03-05']);
});

test('a sheet says only “Busy” unless it is shared, and never gives its details', async () => {
  const store = await openTestStore();
  const lineOf = async (values) => {
    const item = await add(store, values);
    return JSON.stringify(kindOf(item).sheetLine({ item }));
  };
  expect(await lineOf(VISIT)).toContain('Busy');
  expect(await lineOf({ ...VISIT, away: true })).not.toMatch(/Okafor|Chambers|Boundary|Away/);
  expect(await lineOf({ ...VISIT, shared: true })).toMatch(/^(?!.*Boundary).*Okafor.*Chambers/);
});

test('in any zone, an absence is on each of its days and on no other, until it is cancelled', async () => {
  const store = await openTestStore();
  const zones = fc.constantFrom('Pacific/Kiritimati', 'America/Los_Angeles', 'America/Santiago', 'Europe/London');
  const property = async (zone, start, length, probe) => {
    travelTo(zone);
    const [date, lastDate, day] = [0, length, probe].map((days) => addDays('2027-01-01', start + days));
    const entry = await add(store, { away: true, date, lastDate });
    const seen = async () => [(await listAbsences(store, { from: day, to: day })).length, (await listDay(store, day)).length];
    const expected = Number(probe >= 0 && probe <= length);
    expect(await seen()).toEqual([expected, expected]);
    await store.write((draft) => draft.update(entry, { state: 'cancelled' }));
    expect(await seen()).toEqual([0, expected]);
    await store.write((draft) => draft.remove(entry.id));
  };
  const ranges = fc.asyncProperty(zones, fc.nat(730), fc.nat(70), fc.integer({ min: -3, max: 73 }), property);
  await fc.assert(ranges, { seed: 9, numRuns: 60, examples: [-1, 0, 40, 41].map((probe) => ['America/Santiago', 240, 40, probe]) });
});

test('it becomes a case with that meeting, its details kept, and can be taken back', async () => {
  const store = await openTestStore();
  const entry = await add(store, VISIT);
  const { steps } = await store.write((draft) => makeCase(draft, entry, AS_CASE));
  const [{ item, legalCase }, ...others] = await listDay(store, VISIT.date);
  expect([item, legalCase, others]).toMatchObject([{ subject: 'Ms Okafor', time: '15:00', place: 'Chambers' }, { title: 'Okafor v. Lane' }, []]);
  expect(item).toMatchObject({ id: entry.id, details: 'Boundary dispute' });
  await store.write((draft) => undoSteps(draft, steps));
  expect(await countRecords(store)).toEqual({ personalEntry: 1 });
});

test('made a case a second time, it never overwrites the first', async () => {
  const store = await openTestStore();
  const { id } = await add(store, VISIT);
  const run = (service, values) => store.write(async (draft) => service(draft, await getRecord(draft, id), values));
  const first = await run(makeCase, AS_CASE);
  await run(changeKind, { entity: 'personalEntry' });
  await run(makeCase, { ...AS_CASE, title: 'Okafor estate' });
  expect((await getRecord(store, first.caseId)).title).toBe('Okafor v. Lane');
});

describe('on two devices', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  test('both make it a case, and there is one', async () => {
    const { a, b } = await openPair(server.url);
    const entry = await add(a.store, VISIT);
    await syncAll(a, b);
    for (const { store } of [a, b]) await store.write((draft) => makeCase(draft, entry, AS_CASE));
    await syncAll(a, b);
    expect(await countRecords(b.store)).toMatchObject({ case: 2, meeting: 1 });
  });

  test('while they disagree on an absence, both ranges count', async () => {
    const { a, b } = await openPair(server.url);
    const { id } = await add(a.store, { away: true, date: '2027-05-03', lastDate: '2027-05-07' });
    await syncAll(a, b);
    await a.edit(id, { lastDate: '2027-05-14' });
    await b.edit(id, { date: '2027-07-05', lastDate: '2027-07-09' });
    await syncAll(a, b);
    expect(await listAbsences(a.store, { from: '2027-05-10', to: '2027-07-05' })).toMatchObject([{ lastDate: '2027-05-14' }, { date: '2027-07-05' }]);
    for (const day of ['2027-05-14', '2027-07-09']) expect(await listDay(b.store, day)).toHaveLength(1);
  });
});
