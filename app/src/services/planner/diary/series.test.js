import fc from 'fast-check';
import { openPair, syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { addDays, addMonths } from '../../../rules/calendar/dates';
import { saveMeeting } from './meetings';
import { addNote } from '../notes';
import { savePersonalEntry } from './personalEntries';
import { getRecord, listChildren } from '../records';
import { listSeries, removeAll, setRepeat, setStates, undoRepeat } from './series';
import { listDeleted } from '../trash';

const MEETING = { subject: 'Review', date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [] };
const WEEKLY = { repeat: 'weekly', repeatUntil: '2027-03-29' };

const seriesOn = (store, id) => ({
  store,
  id,
  all: () => listSeries(store, id),
  days: async () => (await listSeries(store, id)).map(({ date }) => date.slice(5)),
  at: async (index) => (await listSeries(store, id))[index] ?? getRecord(store, id),
  async save(index, values) {
    const shown = await this.at(index);
    return store.write((draft) => saveMeeting(draft, { shown }, values));
  },
  async repeat(index, rule) {
    const item = await this.at(index);
    return store.write((draft) => setRepeat(draft, item.id, rule));
  },
});

const book = async (values) => {
  const store = await openTestStore();
  const { id } = await store.write(async (draft) =>
    saveMeeting(draft, { caseId: await draft.create('case', { title: 'Smith v. Roe' }) }, { ...MEETING, ...values })
  );
  return seriesOn(store, id);
};

test.each([
  ['weekly', '2027-03-01', '2027-03-21', ['03-01', '03-08', '03-15']],
  ['fortnightly', '2027-03-01', '2027-03-29', ['03-01', '03-15', '03-29']],
  ['monthly', '2027-12-31', '2028-04-30', ['12-31', '01-31', '02-29', '03-31', '04-30']],
])('%s from %s until %s', async (repeat, date, repeatUntil, days) => {
  expect(await (await book({ date, repeat, repeatUntil })).days()).toEqual(days);
});

test.each([
  [null, 'Choose the date'],
  ['2027-03-07', 'too soon'],
  ['2029-03-02', 'at most two years'],
])('a repeat until %s is refused beside its field', async (repeatUntil, words) => {
  await expect(book({ repeat: 'weekly', repeatUntil })).rejects.toMatchObject({ field: 'repeatUntil', message: expect.stringContaining(words) });
});

test('the note goes on the first alone', async () => {
  const series = await book({ ...WEEKLY, notes: 'Bring the lease' });
  const notes = await Promise.all((await series.all()).map(({ id }) => listChildren(series.store, { parentId: id, entity: 'note' })));
  expect(notes.map(({ length }) => length)).toEqual([1, 0, 0, 0, 0]);
});

test('one moved alone stays where it was put when the others move, and those held or cancelled stay too', async () => {
  const series = await book({ repeat: 'weekly', repeatUntil: '2027-04-05' });
  await series.save(2, { date: '2027-03-18', time: '16:00' });
  expect(await series.days()).toEqual(['03-01', '03-08', '03-18', '03-22', '03-29', '04-05']);
  const fourth = await series.at(3);
  await series.store.write((draft) => setStates(draft, [fourth], 'cancelled'));
  await series.save(1, { date: '2027-03-09', time: '11:00', place: 'Chambers', following: true });
  expect((await series.all()).map(({ date, time, place }) => [date.slice(5), time, place])).toEqual([
    ['03-01', '10:00', undefined],
    ['03-09', '11:00', 'Chambers'],
    ['03-18', '16:00', 'Chambers'],
    ['03-22', '10:00', undefined],
    ['03-30', '11:00', 'Chambers'],
    ['04-06', '11:00', 'Chambers'],
  ]);
});

test('those that follow take only what was changed, and keep an attendee of their own', async () => {
  const series = await book({ repeat: 'weekly', repeatUntil: '2027-03-08' });
  const [anna, owen] = await series.store.write(async (draft) => [
    await draft.create('contact', { name: 'Anna' }),
    await draft.create('contact', { name: 'Owen' }),
  ]);
  await series.save(1, { subject: 'Experts', attendeeIds: [owen] });
  await series.save(0, { ...MEETING, attendeeIds: [anna], following: true });
  expect(await series.at(1)).toMatchObject({ subject: 'Experts', attendeeIds: [anna, owen].sort() });
  await series.save(0, { ...MEETING, following: true });
  expect((await series.at(1)).attendeeIds).toEqual([owen]);
});

test('a longer series carries on from its pattern, and does not bring back one deleted from its middle', async () => {
  const series = await book(WEEKLY);
  await series.save(4, { date: '2027-04-01', time: '08:00' });
  const { id } = await series.at(1);
  await series.store.write((draft) => removeAll(draft, [id]));
  await series.repeat(0, { repeat: 'weekly', repeatUntil: '2027-04-05' });
  expect(await series.days()).toEqual(['03-01', '03-15', '03-22', '04-01', '04-05']);
  expect((await series.at(4)).time).toBe('10:00');

  const monthly = await book({ date: '2027-01-31', repeat: 'monthly', repeatUntil: '2027-02-28' });
  await monthly.repeat(1, { repeat: 'monthly', repeatUntil: '2027-03-31' });
  expect(await monthly.days()).toEqual(['01-31', '02-28', '03-31']);
});

test('a series that is cut short and made longer again gets its notes back', async () => {
  const series = await book(WEEKLY);
  const last = await series.at(4);
  await series.store.write((draft) => addNote(draft, last, 'Year end'));
  await series.repeat(1, { repeat: null });
  expect(await series.days()).toEqual(['03-01', '03-08']);
  await series.repeat(1, WEEKLY);
  expect((await series.at(4)).id).toBe(last.id);
  expect(await listChildren(series.store, { parentId: last.id, entity: 'note' })).toMatchObject([{ text: 'Year end' }]);
});

const TUESDAYS = { date: '2027-01-12', repeat: 'weekly', repeatUntil: '2027-02-09' };

test('"No more" goes by the dates as they stand, and can be undone', async () => {
  const series = await book(TUESDAYS);
  await series.save(1, { date: '2027-01-28' });
  const done = await series.repeat(1, { repeat: null });
  expect(await series.days()).toEqual(['01-12', '01-28', '01-26']);
  await series.store.write((draft) => undoRepeat(draft, done));
  expect(await series.days()).toEqual(['01-12', '01-28', '01-26', '02-02', '02-09']);
  await series.save(1, { place: 'Chambers', following: true });
  expect((await series.all()).map(({ place }) => place)).toEqual([undefined, 'Chambers', undefined, 'Chambers', 'Chambers']);
});

test('another rhythm from a date that was moved past others leaves those, and can be undone', async () => {
  const series = await book(TUESDAYS);
  await series.save(1, { date: '2027-01-28' });
  const done = await series.repeat(1, { repeat: 'fortnightly', repeatUntil: '2027-02-25' });
  expect(await series.days()).toEqual(['01-12', '01-28', '01-26', '02-11', '02-25']);
  await series.store.write((draft) => undoRepeat(draft, done));
  expect(await series.days()).toEqual(['01-12', '01-28', '01-26', '02-02', '02-09']);
});

test.each([[[0]], [[1]], [[0, 1]]])('new dates copy the series, and not dates %j that were changed alone', async (changed) => {
  const store = await openTestStore();
  const entry = { title: 'Therapy', date: '2027-03-01', shared: false };
  const { id } = await store.write((draft) => savePersonalEntry(draft, null, { ...entry, repeat: 'weekly', repeatUntil: '2027-03-08' }));
  const series = seriesOn(store, id);
  for (const index of changed) {
    const shown = await series.at(index);
    await store.write((draft) => savePersonalEntry(draft, shown, { ...shown, title: 'Lecture', shared: true }));
  }
  await series.repeat(1, WEEKLY);
  expect((await series.all()).slice(2)).toMatchObject(Array(3).fill({ title: 'Therapy', shared: false }));
});

test('nor do they copy an imported date that differs from the rest', async () => {
  const series = await book({ repeat: 'weekly', repeatUntil: '2027-03-15' });
  const last = await series.at(2);
  await series.store.write((draft) => draft.update(last, { subject: 'Experts' }));
  await series.repeat(2, WEEKLY);
  expect((await series.at(4)).subject).toBe('Review');
});

test('dates that are cut off come back as their user left them, with what the series was given meanwhile', async () => {
  const rule = { repeat: 'weekly', repeatUntil: '2027-04-05' };
  const series = await book({ ...rule, place: 'Office' });
  const [, cancelled, , deleted] = await series.all();
  await series.save(2, { date: '2027-03-17', time: '16:00' });
  await series.save(4, { place: 'At the expert’s' });
  await series.store.write((draft) => setStates(draft, [cancelled], 'cancelled'));
  await series.store.write((draft) => removeAll(draft, [deleted.id]));
  await series.repeat(0, { repeat: null });
  await series.save(0, { time: '11:00', place: 'Chambers', following: true });
  await series.repeat(0, rule);
  expect((await series.all()).map(({ date, time, place, state }) => [date.slice(5), time, place, state])).toEqual([
    ['03-01', '11:00', 'Chambers', 'scheduled'],
    ['03-08', '10:00', 'Chambers', 'cancelled'],
    ['03-17', '16:00', 'Chambers', 'scheduled'],
    ['03-29', '11:00', 'At the expert’s', 'scheduled'],
    ['04-05', '11:00', 'Chambers', 'scheduled'],
  ]);
  expect(await listDeleted(series.store, 9)).toMatchObject([{ record: { id: deleted.id } }]);
});

test('it can become rarer from one date on', async () => {
  const series = await book(WEEKLY);
  await series.repeat(1, { repeat: 'monthly', repeatUntil: '2027-05-08' });
  expect(await series.days()).toEqual(['03-01', '03-08', '04-08', '05-08']);
});

const ZONES = ['Europe/London', 'America/Los_Angeles', 'Pacific/Auckland', 'Australia/Lord_Howe', 'America/Santiago'];
const anyDate = fc.integer({ min: 0, max: 730 }).map((days) => addDays('2027-01-01', days));
const anyRepeat = fc.constantFrom('weekly', 'fortnightly', 'monthly');

/** Walks the calendar a day at a time, with none of the planner's arithmetic. */
const expectedDates = (first, repeat, until) => {
  const dates = [];
  const wanted = Number(first.slice(8));
  for (let days = 0, day = new Date(first); day <= new Date(until); days++, day = new Date(+day + 864e5)) {
    const endsMonth = new Date(+day + 864e5).getUTCDate() === 1;
    const isMonthly = day.getUTCDate() === wanted || (endsMonth && day.getUTCDate() < wanted);
    if ({ weekly: days % 7 === 0, fortnightly: days % 14 === 0, monthly: isMonthly }[repeat]) dates.push(day.toISOString().slice(0, 10));
  }
  return dates;
};

test('in any zone, a series has its dates at one clock time or with one length, and moves as a whole', async () => {
  const store = await openTestStore();
  const extent = fc.constantFrom({ time: '01:30' }, { time: '23:30' }, { extraDays: 0 }, { extraDays: 4 });
  const property = async (zone, date, repeat, months, { time, extraDays }, shift) => {
    travelTo(zone);
    const from = (first) => ({ title: 'Seminar', date: first, time, lastDate: extraDays ? addDays(first, extraDays) : null });
    const expectOn = async (dates) =>
      expect((await listSeries(store, id)).map((entry) => [entry.date, entry.time, entry.lastDate ?? null])).toEqual(
        dates.map((day) => [day, time, from(day).lastDate])
      );
    const repeatUntil = addMonths(date, months);
    const { id } = await store.write((draft) => savePersonalEntry(draft, null, { ...from(date), repeat, repeatUntil }));
    const dates = expectedDates(date, repeat, repeatUntil);
    await expectOn(dates);

    const moved = addDays(date, shift);
    await store.write(async (draft) => savePersonalEntry(draft, await getRecord(draft, id), { ...from(moved), following: true }));
    await expectOn(expectedDates(moved, repeat, addMonths(moved, 26)).slice(0, dates.length));
  };
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      anyDate,
      anyRepeat,
      fc.integer({ min: 1, max: 24 }),
      extent,
      fc.integer({ min: -9, max: 9 }),
      property
    ),
    { seed: 12, numRuns: 40 }
  );
});

describe('on two devices', () => {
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
});
