import { DAY, fullDay, longList, openCase, threeItems } from '../../../test/courtDay';
import { connectSqlite, openTestStore } from '../../../test/sqlite';
import { travelTo } from '../../../test/travel';
import { instantOf } from '../../rules/calendar/dates';
import { createFormats } from '../../rules/words/formats';
import { letterheadOf } from '../../rules/sheet/letterhead';
import { writeMessage } from '../../rules/sheet/message';
import { describeSheet } from '../../rules/sheet/model';
import { recipientsSchema, sheetOptions } from '../../rules/sheet/options';
import { writePage } from '../../rules/sheet/page';
import { leavesOutOverdue, readSheetDay } from './dailySheet';
import { getRecord } from '../planner/records';
import { openStore } from '../store/openStore';

const formats = createFormats({ tag: 'en-GB', hour12: false });

const plannerWith = async (seed) => {
  const store = await openTestStore({ now: () => instantOf({ date: DAY, time: '08:00' }) });
  return Object.assign(store, { ids: await store.write(seed) });
};

const sheetOf = async (store, { date = DAY, day, ...options } = {}) =>
  describeSheet({ ...(await readSheetDay(store, date)), ...day }, sheetOptions(options, 'GB'), formats);

const itemsOf = async (store, options) => (await sheetOf(store, options)).groups.flatMap(({ items }) => items);

const oneCase = (fill) => plannerWith(async (draft) => fill(await openCase(draft, { title: 'Smith v. Roe' }), draft));

test('the sheet says all of the day, and nothing of another', async () => {
  const { text } = writeMessage(await sheetOf(await plannerWith(threeItems)));
  expect(text).toBe(`Imogen Hale
Barrister · Lantern Court Chambers
4 Lantern Court · London WC2A 3XX · 020 7946 0114 · clerks@lantern.example

Daily sheet for ${formats.longDate(DAY)}
1 hearing · 1 meeting · 1 deadline

All day · Deadline
☐ File the witness statements
CV-31-0114 · Smith v. Roe

09:30 to 11:00 · Hearing
Smith v. Roe
CV-31-0114 · Directions
Court: Central County Court · Room: 4 · Judge: HHJ Okafor
For: Zoë Smith
Against: Daniel Roe
Previous: 4 Feb 2031, postponed: Judge ill
Note: Ask for 28 days for expert evidence. Bring the original lease.

16:30 to 17:30 · Meeting
Conference with the expert
CV-31-0114 · Smith v. Roe
Place: Chambers
With: Dr Ada Whitlock (07700 900461)

3 items · Made 18 Mar 2031, 08:00`);
});

test('the page holds every word of the model', async () => {
  const sheet = await sheetOf(await plannerWith(fullDay), { groupBy: 'court' });
  const wordsIn = (value) => (typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(wordsIn));
  const page = writePage(sheet).html.replace(/&amp;/g, '&');
  expect(wordsIn(sheet).filter((words) => words !== 'Place' && !page.includes(words))).toEqual([]);
});

test('overlaps, done deadlines and the last outcome are shown', async () => {
  expect(await itemsOf(await plannerWith(fullDay))).toMatchObject([
    { from: 'All day', ticked: false },
    { from: '09:30', flags: ['Overlaps'] },
    {
      from: '10:30',
      flags: ['Overlaps'],
      facts: expect.arrayContaining([{ label: 'Previous', text: '21 Jan 2031, held: Disclosure ordered by 28 February' }]),
    },
    { from: '14:00', flags: [], fate: 'Postponed to 10 Apr 2031, 10:00', reason: 'Witness abroad' },
    { from: '16:00', ticked: true },
    { from: '16:30', flags: [] },
  ]);
});

test('what will not take place is struck through, says why, and has no box to fill', async () => {
  const sheet = await sheetOf(
    await oneCase(async (add) => {
      await add('hearing', { time: '09:00', state: 'postponed' });
      await add('hearing', { time: '10:00', state: 'cancelled', cancelReason: 'Settled' });
      await add('meeting', { time: '11:00', durationMin: 30, state: 'cancelled' });
    })
  );
  expect(sheet.groups[0].items.map(({ fate, reason }) => [fate, reason].join(' ').trim())).toEqual([
    'Postponed, no date yet',
    'Cancelled Settled',
    'Cancelled',
  ]);
  expect(sheet.summary).toBe('3 postponed or cancelled');
  expect(writePage(sheet).html.match(/<article class="off">/g)).toHaveLength(3);
  expect(writePage(sheet).html).not.toContain('Next date');
  expect(writeMessage(sheet).html).toContain('<strike><b>10:00 · Hearing</b></strike>');
});

test('a cancelled or deleted hearing is not the previous one', async () => {
  const store = await oneCase(async (add, draft) => {
    await add('hearing', { date: '2031-01-05', state: 'held' });
    await add('hearing', { date: '2031-02-05', state: 'cancelled' });
    await draft.remove(await add('hearing', { date: '2031-03-05', state: 'held' }));
    await add('hearing', {});
  });
  expect(await itemsOf(store)).toMatchObject([{ from: 'No time', facts: [{ label: 'Previous', text: '5 Jan 2031, held' }] }]);
});

test('by court, two spellings of a court are one group and no item is lost', async () => {
  const store = await plannerWith(fullDay);
  await store.write(async (draft) => (await openCase(draft, { title: 'Re an application' }))('hearing', {}));
  await store.write(async (draft) => (await openCase(draft, { title: 'Re a ship', court: 'commercial  court.' }))('hearing', { time: '15:00' }));
  const { groups } = await sheetOf(store, { groupBy: 'court' });
  expect(groups.map(({ heading, items }) => [heading, ...items.map(({ from }) => from)])).toEqual([
    ['Central County Court', '09:30', '14:00'],
    ['Commercial Court', '10:30', '15:00'],
    ['Court not given', 'No time'],
    ['Meetings and deadlines', 'All day', '16:00', '16:30'],
  ]);
});

test('a meeting past midnight is on both sheets', async () => {
  const store = await oneCase((add) => add('meeting', { time: '23:00', durationMin: 120 }));
  expect(await itemsOf(store)).toMatchObject([{ from: '23:00', to: 'to 01:00 next day' }]);
  expect(await itemsOf(store, { date: '2031-03-19' })).toMatchObject([{ from: 'Continues', to: 'until 01:00' }]);
});

test('an untimed deadline stays on its day in any zone', async () => {
  const store = await oneCase((add) => add('deadline', { date: '2027-03-01', description: 'Reply' }));
  for (const zone of ['America/Los_Angeles', 'Pacific/Auckland']) {
    travelTo(zone);
    const { text } = writeMessage(await sheetOf(store, { date: '2027-03-01' }));
    expect(text).toMatch(/Monday,? 1 March 2027\n1 deadline\n\nAll day · Deadline\n☐ Reply/);
    for (const date of ['2027-02-28', '2027-03-02']) expect(await itemsOf(store, { date })).toEqual([]);
  }
});

test('a date in conflict is flagged on the sheets of both days, each at its own time', async () => {
  const store = await oneCase((add) => add('hearing', { date: '2031-03-01' }));
  const shown = await getRecord(store, store.ids);
  await store.write((draft) => draft.update(shown, { date: DAY, time: '09:00' }));
  await store.write((draft) => draft.update(shown, { date: '2031-03-20', time: '14:00' }));
  const flags = ['Date conflict: 20 Mar 2031, 14:00 or 18 Mar 2031, 09:00'];
  expect(await itemsOf(store)).toMatchObject([{ from: '09:00', flags }]);
  expect(await itemsOf(store, { date: '2031-03-20' })).toMatchObject([{ from: '14:00', flags, facts: [] }]);
});

test('a note stays off while one side of a conflict keeps it off', async () => {
  const store = await oneCase(async (add, draft) =>
    draft.create('note', { parentType: 'hearing', text: 'Private' }, { parentId: await add('hearing', {}) })
  );
  const shown = await getRecord(store, store.ids);
  await store.write((draft) => draft.update(shown, { offSheet: true }));
  await store.write((draft) => draft.update(shown, {}, { rewrite: ['offSheet'] }));
  expect((await getRecord(store, store.ids)).offSheet).toBe(false);
  expect(await itemsOf(store)).toMatchObject([{ notes: [] }]);
});

test('signed in, the sheet says when the device last synced', async () => {
  const store = await plannerWith(threeItems);
  const closing = async (day) => (await sheetOf(store, { day })).closing;
  const lastSyncedAt = instantOf({ date: '2031-03-17', time: '18:45' });
  expect(await closing({ signedIn: true, lastSyncedAt })).toMatch(/This device last synced 17 Mar 2031, 18:45$/);
  expect(await closing({ signedIn: true })).toMatch(/This device has not synced yet$/);
  expect(await closing({ lastSyncedAt })).not.toContain('synced');
});

test('overdue deadlines are left out unless they are due on the sheet’s own day', async () => {
  const store = await oneCase((add) => add('deadline', { date: '2031-03-10', description: 'Reply' }));
  const leavesOut = (date, today = DAY) => leavesOutOverdue(store, { date, today });
  expect([await leavesOut(DAY), await leavesOut('2031-03-10'), await leavesOut(DAY, '2031-03-10')]).toEqual([true, false, false]);
  await store.write(async (draft) => (await openCase(draft, { title: 'Other' }))('deadline', { date: '2031-03-09', description: 'Earlier' }));
  expect(await leavesOut('2031-03-10')).toBe(true);
});

test('a long day takes no more queries than a short one, and none scans the records', async () => {
  const queriesFor = async (count) => {
    const connection = connectSqlite();
    const queries = [];
    const store = await openStore({ ...connection, all: (sql, params) => queries.push([sql, params]) && connection.all(sql, params) });
    await store.write((draft) => longList(draft, count, () => ['A note']));
    queries.length = 0;
    await readSheetDay(store, DAY);
    const plans = await Promise.all(queries.map(([sql, params]) => connection.all(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return plans.map((plan) => plan.map(({ detail }) => detail));
  };
  const long = await queriesFor(300);
  expect(long).toHaveLength((await queriesFor(1)).length);
  expect(long.flat().filter((step) => /^SCAN (?!json_each)|recordsByStatus/.test(step))).toEqual([]);
});

test('a logo that points elsewhere is not shown', () => {
  expect(letterheadOf({ logo: 'https://example.com/logo.png' }).logo).toBeUndefined();
});

test.each([
  ['', []],
  [' a@example.com,b@example.com;\n a@example.com ', ['a@example.com', 'b@example.com']],
  ['a@example.com, Jane Roe <jane@example.com>; "Doe, J." <doe@example.com>', ['a@example.com', 'jane@example.com', 'doe@example.com']],
])('the recipients %j are understood', (recipients, addresses) => expect(recipientsSchema.parse({ recipients }).recipients).toEqual(addresses));
