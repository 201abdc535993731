import fc from 'fast-check';
import { anyDate, anyRepeat, expectedDates, MEETING, seriesOn, TUESDAYS, WEEKLY } from '../../../../test/series';
import { openTestStore } from '../../../../test/sqlite';
import { travelTo } from '../../../../test/travel';
import { addDays, addMonths } from '../../../rules/calendar/dates';
import { saveMeeting } from './meetings';
import { addNote } from '../notes';
import { savePersonalEntry } from './personalEntries';
import { getRecord, listChildren } from '../records';
import { listSeries, removeAll, setStates, undoRepeat } from './series';
import { listDeleted } from '../trash';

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

test('a series that is made private hides its cancelled and deleted dates too', async () => {
  const store = await openTestStore();
  const { id } = await store.write((draft) => savePersonalEntry(draft, null, { title: 'Therapy', date: '2027-03-01', shared: true, ...WEEKLY }));
  const series = seriesOn(store, id);
  const [first, cancelled, deleted] = await series.all();
  await store.write((draft) => setStates(draft, [cancelled], 'cancelled'));
  await store.write((draft) => removeAll(draft, [deleted.id]));
  await store.write((draft) => savePersonalEntry(draft, first, { ...first, shared: false, following: true }));
  expect(await series.all()).toHaveLength(4);
  await store.write((draft) => draft.undelete(deleted.id));
  expect(await series.all()).toMatchObject(Array(5).fill({ shared: false }));
});

test('a form that changes nothing names no later dates as changed', async () => {
  expect((await (await book(WEEKLY)).save(0, { ...MEETING, following: true })).others).toEqual([]);
});
