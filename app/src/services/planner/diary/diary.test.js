import fc from 'fast-check';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { describeOverlaps } from '../../../rules/calendar/clashes';
import { filterListings, groupByCourt, markSlots, progressOf } from '../../../rules/calendar/courtList';
import { runsOfRemarks, warningsOf } from '../../../rules/calendar/load';
import { firstFew, glanceAt, intoLanes } from '../../../rules/calendar/spread';
import { daysOf, MOST_DAYS, sittingDays } from '../../../rules/items/days';
import { createFormats } from '../../../rules/words/formats';
import { listDays, readDay, readDayHolds } from './agenda';
import { getNextItem } from '../cases';
import { readStanding } from '../standing';
import { readDayPage, readLoads, readMonth, readSpread } from './diary';

const DAY_MS = 86400000;
const MONDAY = '2027-03-08';
const dayAfter = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
const isWeekend = (date) => new Date(date).getUTCDay() % 6 === 0;

let store;
afterEach(() => store?.close());

/** `fill(addCase, draft)`, where `await addCase(values)` gives a function that adds an item to that case, on MONDAY unless told. */
const plannerWith = async (fill) => {
  await store?.close();
  store = await openTestStore();
  return store.write((draft) =>
    fill(async (values) => {
      const parentId = await draft.create('case', values);
      return Object.assign((entity, item, id) => draft.create(entity, { date: MONDAY, ...item }, { parentId, id }), { caseId: parentId });
    }, draft)
  );
};

const clashesOn = async (date) => (await readDay(store, date)).listings.map(({ overlaps }) => overlaps && describeOverlaps(overlaps));

describe('an item of several days', () => {
  // Each start lies just before a change of the clocks in one of the zones, a leap day or a new year.
  const anyRange = fc.record({
    date: fc
      .tuple(fc.constantFrom('2027-03-08', '2027-03-29', '2027-08-30', '2027-12-25', '2028-02-22'), fc.nat(6))
      .map((parts) => dayAfter(...parts)),
    length: fc.integer({ min: 2, max: 20 }),
  });

  test.each(['America/Los_Angeles', 'Pacific/Auckland', 'America/Santiago'])('in %s, is on the same days in Day, Week and Month', (zone) => {
    travelTo(zone);
    const property = fc.asyncProperty(anyRange, async ({ date, length }) => {
      const all = Array.from({ length }, (_, index) => dayAfter(date, index));
      const lastDate = all[length - 1];
      await plannerWith(async (addCase, draft) => {
        await (
          await addCase({ title: 'Smith v. Roe' })
        )('hearing', { date, lastDate, time: '10:00' });
        await draft.create('personalEntry', { title: 'Seminar', date, lastDate });
      });
      const range = { from: dayAfter(date, -2), to: dayAfter(lastDate, 2) };
      const expected = { personalEntry: all, hearing: all.filter((day) => day === date || day === lastDate || !isWeekend(day)) };
      const [days, { days: month }] = [await listDays(store, range), await readSpread(store, { ...range, each: 3 })];
      for (const [entity, dates] of Object.entries(expected)) {
        for (const pages of [days, month]) {
          const listings = pages.flatMap((day) => day.listings).filter(({ item }) => item.entity === entity);
          expect(listings).toMatchObject(dates.map((day, index) => ({ date: day, dayNumber: index + 1, dayCount: dates.length })));
        }
        expect(month.filter(({ counts }) => counts.some((count) => count.entity === entity)).map((day) => day.date)).toEqual(dates);
      }
    });
    return fc.assert(property, { seed: zone.length, numRuns: 25 });
  });

  test('fills each sitting day, clashes on any of them, and is its case’s next item until the last', async () => {
    const caseId = await plannerWith(async (addCase) => {
      const add = await addCase({ title: 'Smith v. Roe' });
      await add('hearing', { purpose: 'Trial', lastDate: '2027-03-11', time: '10:00' });
      await add('meeting', { subject: 'Lunch', date: '2027-03-10', time: '14:00', durationMin: 30 });
      await add('meeting', { subject: 'After court', date: '2027-03-10', time: '17:00', durationMin: 30 });
      return add.caseId;
    });
    expect(await clashesOn('2027-03-10')).toEqual(['Overlaps Lunch · Smith v. Roe', 'Overlaps Trial · Smith v. Roe', undefined]);
    expect((await readLoads(store, { from: '2027-03-11', to: '2027-03-12' })).days.map(({ fullness }) => fullness)).toEqual([1, 0]);
    expect(await getNextItem(store, { caseId, today: '2027-03-11' })).toMatchObject({ date: '2027-03-11' });
    const { clashes } = await readDayHolds(store, { entity: 'hearing', date: '2027-03-05', lastDate: '2027-03-10' });
    expect(clashes.map(({ item }) => item.purpose ?? item.subject)).toEqual(['Trial', 'Lunch']);
  });

  test('is also on a closed day inside it that another device gave it', () => {
    const startsAt = [{ value: ['2027-03-12', null] }, { value: ['2027-03-14', null] }];
    const days = daysOf({ entity: 'hearing', date: '2027-03-12', lastDate: '2027-03-15', conflicts: { startsAt } });
    expect(sittingDays(days, { '2027-03-13': true, '2027-03-14': true }).map(({ date }) => date)).toEqual(['2027-03-12', '2027-03-14', '2027-03-15']);
  });

  test('keeps its own date when that is moved past its last, and the later end while devices disagree', () => {
    const trial = { entity: 'hearing', date: MONDAY, lastDate: '2027-03-09' };
    expect(daysOf({ ...trial, date: '2027-04-01' })).toEqual([{ date: '2027-04-01' }]);
    expect(daysOf({ ...trial, conflicts: { lastDate: [{ value: '2027-03-09' }, { value: '2027-03-11' }] } })).toHaveLength(4);
    expect(daysOf({ ...trial, lastDate: '2199-01-01' })).toHaveLength(MOST_DAYS);
  });
});

test('items at one time are in the same order, however they arrived', async () => {
  const items = [
    ['hearing', { listNumber: '9' }],
    ['hearing', { listNumber: '10' }],
    ['meeting', { durationMin: 30 }],
    ['meeting', { durationMin: 30 }],
    ['deadline', { description: 'File' }],
  ].map(([entity, item], index) => [entity, { time: '10:00', ...item }, `00000000-0000-4000-8000-00000000010${index}`]);
  const property = fc.asyncProperty(fc.shuffledSubarray(items, { minLength: items.length }), async (arrivals) => {
    await plannerWith(async (addCase) => {
      const add = await addCase({ title: 'Smith v. Roe' });
      for (const arrival of arrivals) await add(...arrival);
    });
    expect((await readDay(store, MONDAY)).listings.map(({ item }) => item.id)).toEqual(items.map(([, , id]) => id));
  });
  await fc.assert(property, { seed: 5, numRuns: 15 });
});

test.each([
  ['one court and room', { court: 'high court' }, { room: 'Court 4' }, false],
  ['another room', { court: 'High Court' }, { room: 'Court 5' }, true],
  ['another court', { court: 'County Court' }, { room: 'Court 4' }, true],
  ['no court named', {}, { room: 'Court 4' }, true],
  ['another court, once held', { court: 'County Court' }, { state: 'held' }, false],
])('a second hearing in %s', async (_, legalCase, hearing, clashes) => {
  await plannerWith(async (addCase) => {
    await (
      await addCase({ title: 'Smith v. Roe', court: 'High Court' })
    )('hearing', { time: '10:00', room: 'Court 4', purpose: 'Trial' });
    await (
      await addCase({ title: 'Re Alder', ...legalCase })
    )('hearing', { time: '10:30', ...hearing });
  });
  expect(await clashesOn(MONDAY)).toEqual(clashes ? ['Overlaps Hearing · Re Alder', 'Overlaps Trial · Smith v. Roe'] : [undefined, undefined]);
});

test.each([
  ['two trials of several days', { lastDate: '2027-12-31' }, { lastDate: '2027-12-30' }, true],
  ['two trials of a day', { durationMin: 360 }, { durationMin: 180 }, true],
  ['a trial and a mention', { durationMin: 360 }, { durationMin: 15 }, false],
])('%s in one court, with no room', async (_, one, other, clashes) => {
  await plannerWith(async (addCase) => {
    for (const [title, hearing] of Object.entries({ 'Re Alder': one, 'Smith v. Roe': other })) {
      const add = await addCase({ title, court: 'High Court' });
      await add('hearing', { time: '10:00', purpose: 'Trial', ...hearing });
    }
  });
  expect(await clashesOn(MONDAY)).toEqual(clashes ? ['Overlaps Trial · Smith v. Roe', 'Overlaps Trial · Re Alder'] : [undefined, undefined]);
});

test('a clash with a personal entry does not name it on paper', async () => {
  await plannerWith(async (addCase, draft) => {
    await (
      await addCase({ title: 'Smith v. Roe' })
    )('hearing', { time: '10:00' });
    await draft.create('personalEntry', { title: 'Oncologist', date: MONDAY, time: '10:30', durationMin: 30 });
  });
  const [{ overlaps }] = (await readDay(store, MONDAY)).listings;
  expect([describeOverlaps(overlaps), describeOverlaps(overlaps, { onPaper: true })]).toEqual(['Overlaps Oncologist', 'Overlaps another engagement']);
});

describe('a court list', () => {
  let listings;
  const purposes = (some) => some.map((row) => row.item?.purpose ?? row.item?.description ?? `${row.courts} courts`);
  beforeEach(async () => {
    await plannerWith(async (addCase) => {
      const high = await addCase({ title: 'O’Brien v. Roe', number: 'HC-24/118', court: 'High Court' });
      const county = await addCase({ title: 'Re Alder', court: 'County Court' });
      for (const [purpose, time, listNumber] of [
        ['A', '10:00', '12'],
        ['B', '10:00', '3'],
        ['C', '11:00'],
        ['D', '14:00', '1'],
      ]) {
        await high('hearing', { purpose, time, listNumber });
      }
      await county('hearing', { purpose: 'E', time: '10:00' });
      await county('hearing', { purpose: 'F', time: '10:30' });
      await county('hearing', { purpose: 'G', time: '14:00', state: 'held' });
      await county('deadline', { description: 'File', time: '16:00' });
    });
    ({ listings } = await readDay(store, MONDAY));
  });

  test('marks once those that are due in two courts at a time, and no others', () => {
    expect(purposes(markSlots(listings))).toEqual(['2 courts', 'E', 'B', 'A', 'F', 'C', 'G', 'D', 'File']);
    expect(purposes(listings.filter(({ overlaps }) => overlaps))).toEqual(['E', 'B', 'A']);
  });

  test('still gives a hearing its hour against a meeting', async () => {
    const { clashes } = await readDayHolds(store, { entity: 'meeting', date: MONDAY, time: '11:45', durationMin: 30 });
    expect(purposes(clashes)).toEqual(['C']);
  });

  test('by court follows the list numbers', () => {
    expect(groupByCourt(listings).map((group) => [group.title, purposes(group.listings).join('')])).toEqual([
      ['Out of court', 'File'],
      ['County Court', 'EFG'],
      ['High Court', 'DBAC'],
    ]);
  });

  test('is counted, filtered, and never hides a deadline when cut short', () => {
    expect(progressOf(listings)).toEqual({ recorded: 1, total: 7 });
    expect(purposes(filterListings(listings, 'obrien 24/118'))).toEqual(['B', 'A', 'C', 'D']);
    expect(purposes(firstFew(listings, 2))).toEqual(['E', 'File']);
  });
});

test('no two blocks of a week’s column cover each other, and none is lost', () => {
  const anySpans = fc.array(fc.tuple(fc.nat(1400), fc.integer({ min: 1, max: 300 })), { maxLength: 12 });
  const property = fc.property(anySpans, fc.integer({ min: 1, max: 3 }), (pairs, mostLanes) => {
    const spans = pairs.map(([start, length], listing) => ({ listing, start, end: start + length })).sort((one, other) => one.start - other.start);
    const blocks = intoLanes(spans, mostLanes);
    expect(blocks.flatMap((block) => block.listings)).toEqual(spans.map(({ listing }) => listing));
    for (const [index, one] of blocks.entries()) {
      expect(one.lanes).toBeLessThanOrEqual(mostLanes);
      for (const other of blocks.slice(index + 1).filter(({ start }) => start < one.end)) {
        expect([other.lanes, other.lane === one.lane]).toEqual([one.lanes, false]);
      }
    }
  });
  fc.assert(property, { seed: 8 });
});

test('an absence is named, is no load, and warns of what is booked into it, as a weekend does', async () => {
  const id = await plannerWith((_, draft) =>
    draft.create('personalEntry', { title: 'Leave', away: true, date: '2027-03-11', lastDate: '2027-03-15' })
  );
  const { days } = await readLoads(store, { from: '2027-03-01', to: '2027-03-31' });
  expect(runsOfRemarks(days)).toMatchObject([{ label: 'Away: Leave', from: '2027-03-11', to: '2027-03-15' }]);
  expect(days.flatMap(({ counts }) => counts)).toEqual([]);

  const warnings = async (item) => warningsOf(await readDayHolds(store, item), item);
  expect(await warnings({ date: '2027-03-13', caseId: id })).toEqual(['That day is a Saturday.', 'You are away that day (Leave).']);
  expect(await warnings({ date: '2027-03-13', id })).toEqual([]);
});

test('an empty day gives what comes next, and never what is over or called off', async () => {
  await plannerWith(async (addCase) => {
    const add = await addCase({ title: 'Smith v. Roe' });
    await add('hearing', { date: '2027-03-03', purpose: 'Past' });
    await add('hearing', { purpose: 'Off', state: 'cancelled' });
    await add('hearing', { purpose: 'Trial', date: '2027-03-12', lastDate: '2027-03-15' });
  });
  const nextAfter = async (date) => (await readDayPage(store, { date, today: '2027-03-05' })).next;
  expect(await nextAfter('2027-03-01')).toMatchObject({ item: { purpose: 'Trial' }, dayNumber: 1 });
  expect(await nextAfter('2027-03-13')).toMatchObject({ date: '2027-03-15', dayNumber: 2 });
  expect(await nextAfter('2027-03-16')).toBeNull();
});

test.each([
  ['2027-03-01', 'Critical'],
  [MONDAY, 'Critical'],
  ['2027-03-09', 'Overdue'],
])('on %s the Month marks a critical deadline %s, however many come before it', async (today, warning) => {
  await plannerWith(async (addCase) => {
    const add = await addCase({ title: 'Smith v. Roe' });
    for (const time of ['10:00', '11:00', '12:00']) await add('deadline', { description: 'File', time });
    await add('deadline', { description: 'Limitation', time: '16:00', critical: true });
  });
  const { days } = await readSpread(store, { from: MONDAY, to: MONDAY, each: 2 });
  const view = { formats: createFormats({ tag: 'en-GB', hour12: false }), today };
  expect(firstFew(days[0].listings, 2).map((listing) => glanceAt(listing, view))).toMatchObject([
    { title: 'File' },
    { title: 'Limitation', tone: 'danger', warning },
  ]);
});

test('in one court, hearings with a list number come before those that have none yet', async () => {
  await plannerWith(async (addCase) => {
    const add = await addCase({ title: 'Smith v. Roe' });
    for (const listNumber of [undefined, '12', '3']) await add('hearing', { listNumber });
  });
  expect((await readDay(store, MONDAY)).listings.map(({ item }) => item.listNumber)).toEqual(['3', '12', undefined]);
});

test('a critical deadline is marked in the month, and heads its case on its own day', async () => {
  const caseId = await plannerWith(async (addCase) => {
    const add = await addCase({ title: 'Smith v. Roe' });
    await add('deadline', { description: 'Reply', date: dayAfter(MONDAY, -1) });
    await add('deadline', { description: 'Bundle' });
    await add('deadline', { description: 'Appeal', time: '16:00', critical: true });
    return add.caseId;
  });
  const { days } = await readMonth(store, { from: '2027-03-01', to: '2027-03-31' });
  expect(runsOfRemarks(days)).toMatchObject([{ label: 'Critical deadline', from: MONDAY, to: MONDAY }]);
  expect((await readStanding(store, { caseId, today: MONDAY })).overdue).toMatchObject([{ description: 'Appeal' }, { description: 'Reply' }]);
});
