import omit from 'lodash/omit';
import { DAY, fullDay, longList, openCase, threeItems } from '../../../test/courtDay';
import { plainTie } from '../../../test/planner';
import { formats, itemsOf, oneCase, plannerWith, sheetOf, weekOf } from '../../../test/sheets';
import { connectSqlite } from '../../../test/sqlite';
import { travelTo } from '../../../test/travel';
import { addDays, instantOf } from '../../rules/calendar/dates';
import { describeDeadlineList } from '../../rules/sheet/deadlineList';
import { writeMessage } from '../../rules/sheet/message';
import { writePage } from '../../rules/sheet/page';
import { leavesOutOverdue, readDailySheet } from './dailySheet';
import { readDeadlineList } from './deadlineList';
import { markHeld, postponeHearing } from '../planner/hearings/hearings';
import { movePosition } from '../sync/position';
import { getRecord } from '../planner/records';
import { addSample } from '../planner/sample';
import { openStore } from '../store/openStore';

test('a hearing comes with its case’s side, stage and reference', async () => {
  const store = await plannerWith(async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe', reference: 'F-1', ourSide: 'Claimant', stage: 'Appeal' });
    await draft.create('hearing', { date: DAY }, { parentId });
  });
  expect(writeMessage(await sheetOf(store)).text).toContain('Our side: Claimant\nStage: Appeal\nOur reference: F-1');
});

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
Central County Court · Room: 4 · Judge: HHJ Okafor
For: Zoë Smith
Against: Daniel Roe
Previous: 4 Feb 2031, postponed: Judge ill
Note: Ask for 28 days for expert evidence. Bring the original lease.

16:30 to 17:30 · Meeting
Conference with the expert
CV-31-0114 · Smith v. Roe
Chambers
With: Dr Ada Whitlock (07700 900461)

End of sheet · 3 items · Made 18 Mar 2031, 08:00`);
});

test('a room that was typed with the word is not called a room twice', async () => {
  const store = await plannerWith(async (draft) => {
    await draft.create('hearing', { date: DAY, room: 'Room 4' }, { parentId: await draft.create('case', { title: 'Smith v. Roe' }) });
  });
  expect(writeMessage(await sheetOf(store)).text).toContain('\nRoom: 4\n');
});

test('the page holds every word of the model', async () => {
  const { to, subject, ...sheet } = await sheetOf(await plannerWith(fullDay), { groupBy: 'court', withDeadlines: true });
  const wordsIn = (value) => (typeof value === 'string' ? [value] : Object.values(omit(value, 'form', 'entity')).flatMap(wordsIn));
  const page = writePage(sheet).html.replace(/&amp;/g, '&');
  expect(wordsIn(sheet).filter((words) => !page.includes(words))).toEqual([]);
});

test('overlaps, done deadlines and the last outcome are shown', async () => {
  expect(await itemsOf(await plannerWith(fullDay))).toMatchObject([
    { from: 'All day', ticked: false },
    { from: '09:30', flags: [expect.stringMatching(/^Overlaps Security for costs/)] },
    {
      from: '10:30',
      flags: ['Overlaps Directions · Smith v. Roe'],
      facts: expect.arrayContaining([{ label: 'Previous', text: '21 Jan 2031, held: Disclosure ordered by 28 February' }]),
    },
    { from: '14:00', flags: [], state: 'Postponed to 10 Apr 2031, 10:00', said: 'Witness abroad' },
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
  expect(sheet.sections[0].rows.map(({ state, said }) => [state, said].join(' ').trim())).toEqual([
    'Postponed, no date yet',
    'Cancelled Settled',
    'Cancelled',
  ]);
  expect(sheet.summary).toBe('3 postponed or cancelled');
  expect(writePage(sheet).html.match(/<article class="block off/g)).toHaveLength(3);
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
  await store.write(async (draft) =>
    (await openCase(draft, { title: 'Re a ship', court: 'commercial  court.' }))('hearing', { time: '15:00', room: '19' })
  );
  const { sections } = await sheetOf(store, { groupBy: 'court' });
  expect(sections.map(({ heading, rows }) => [heading, ...rows.map(({ from }) => from)])).toEqual([
    ['Out of court', 'All day', '16:00', '16:30'],
    ['Central County Court', '14:00'],
    ['Central County Court · 4', '09:30'],
    ['Commercial Court · 19', '10:30', '15:00'],
    ['No court named', 'No time'],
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
    await readDailySheet(store, { date: DAY, today: DAY });
    const plans = await Promise.all(queries.map(([sql, params]) => connection.all(`EXPLAIN QUERY PLAN ${sql}`, params)));
    return plans.map((plan) => plan.map(({ detail }) => detail));
  };
  const long = await queriesFor(300);
  expect(long).toHaveLength((await queriesFor(1)).length);
  expect(long.flat().filter((step) => /^SCAN (?!json_each|earlier|agenda$)|recordsByStatus \(entity=\?\)/.test(step))).toEqual([]);
});

test('a postponed hearing carries the notes of its earlier dates, but not the private ones', async () => {
  const store = await oneCase((add) => add('hearing', { date: '2031-01-07' }, 'Bring the lease', { text: 'Will settle', offSheet: true }));
  let id = store.ids;
  for (const date of ['2031-02-04', DAY]) {
    await store.write(async (draft) => postponeHearing(draft, await getRecord(draft, id), { date }));
    id = (await getRecord(store, id)).postponedToId;
  }
  await store.write((draft) => draft.create('note', { parentType: 'hearing', text: 'Ask for costs' }, { parentId: id }));
  const sheet = await sheetOf(store);
  expect(writeMessage(sheet).text).toContain('Note for 7 Jan 2031: Bring the lease\nNote: Ask for costs');
  expect(writePage(sheet).html).toMatch(/Note for 7 Jan 2031.*Bring the lease.*Ask for costs/s);
  expect(JSON.stringify(sheet)).not.toContain('Will settle');
});

test.each([{}, { compact: true }])('a held hearing says so, with its outcome and next date, on the page and in the mail: %j', async (options) => {
  const store = await oneCase((add) => add('hearing', { time: '10:00' }));
  await store.write(async (draft) =>
    markHeld(draft, await getRecord(draft, store.ids), { outcome: 'Part heard', next: { date: '2031-05-12', time: '10:30' } })
  );
  const sheet = await sheetOf(store, options);
  for (const words of [writePage(sheet).html, writeMessage(sheet).text]) expect(words).toMatch(/Held, next hearing 12 May 2031, 10:30.*Part heard/s);
});

test('a trial says which of its days it is, and its list number, on every sheet', async () => {
  const store = await oneCase((add) => add('hearing', { date: '2031-03-17', lastDate: '2031-03-20', time: '10:00', listNumber: '14' }));
  for (const sheet of [await sheetOf(store), await sheetOf(store, { compact: true }), await weekOf(store)]) {
    for (const words of [writePage(sheet).html, writeMessage(sheet).text]) expect(words).toMatch(/No\. 14.*Day 2 of 4/s);
  }
});

test('items at one time print in one order, whichever arrived first', async () => {
  const titlesAfter = async (titles) => {
    const store = await plannerWith(async (draft) => {
      for (const title of titles) await (await openCase(draft, { title }))('hearing', { time: '10:00' });
    });
    return (await itemsOf(store)).map(({ title }) => title);
  };
  expect([await titlesAfter(['B', 'C', 'A']), await titlesAfter(['C', 'A', 'B'])]).toEqual([[...'ABC'], [...'ABC']]);
});

test('a private entry is only "Busy", on every sheet and in every mail', async () => {
  const store = await oneCase(async (add, draft) => {
    await add('hearing', { time: '10:00' });
    const secrets = { title: 'Secret title', place: 'Secret place', details: 'Secret details' };
    await draft.create('personalEntry', { ...secrets, date: DAY, time: '10:15', durationMin: 30 });
    await draft.create('personalEntry', { ...secrets, date: DAY, lastDate: '2031-03-20', away: true });
    await draft.create('personalEntry', { title: 'Bar conference', details: 'Secret details', date: '2031-03-21', away: true, shared: true });
  });
  const week = await weekOf(store);
  for (const sheet of [await sheetOf(store), await sheetOf(store, { compact: true, groupBy: 'court' }), week]) {
    const all = JSON.stringify([writePage(sheet), writeMessage(sheet)]);
    expect(all).toContain('Busy');
    expect(all).not.toContain('Secret');
  }
  expect(writeMessage(await sheetOf(store)).text).not.toMatch(/Personal|Away/i);
  expect(writeMessage(week).text).toContain('All day · Away\nBar conference');
});

test('the sample’s items are marked', async () => {
  const store = await plannerWith((draft) => addSample(draft, DAY, 'GBP'));
  const items = await itemsOf(store);
  expect(items.length).toBeGreaterThan(0);
  expect(items.filter(({ flags }) => !flags.includes('Sample'))).toEqual([]);
});

test('the closing block has the overdue and coming deadlines of other days, today’s included on tomorrow’s sheet', async () => {
  const store = await oneCase(async (add) => {
    for (const date of ['2031-03-10', DAY, '2031-03-19', '2031-04-02', '2031-04-03']) await add('deadline', { date, description: date });
    await add('deadline', { date: '2031-03-11', description: 'Done', done: true });
    await add('deadline', { date: '2031-06-01', description: 'Limitation', critical: true });
  });
  const titles = async (options) =>
    (await sheetOf(store, { date: '2031-03-19', ...options })).sections.map(({ rows }) => rows.map(({ title }) => title));
  expect(await titles()).toEqual([['2031-03-19']]);
  expect(await titles({ withDeadlines: true })).toEqual([['2031-03-19'], ['2031-03-10'], [DAY, '2031-04-02', 'Limitation']]);
});

test('room to write is left under what is still to take place', async () => {
  const items = await itemsOf(await plannerWith(fullDay), { roomToWrite: true });
  expect(items.filter(({ isRuled }) => isRuled).map(({ from }) => from)).toEqual(['09:30', '10:30', '16:30']);
});

test('every sheet warns while a download is under way', async () => {
  const store = await plannerWith(threeItems);
  await store.transaction((tx) => movePosition(tx, { lacking: 'rest' }));
  for (const sheet of [await sheetOf(store), await weekOf(store)]) {
    for (const words of [writePage(sheet).html, writeMessage(sheet).text]) expect(words).toContain('may be incomplete');
  }
});

test('a deadline that is out of step says so on every paper that lists it', async () => {
  const store = await plannerWith(async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    const count = plainTie(await draft.create('hearing', { date: '2031-01-10' }, { parentId }), -7);
    for (const date of [DAY, addDays(DAY, 1)]) await draft.create('deadline', { date, description: 'Opposition', count }, { parentId });
  });
  const list = describeDeadlineList(await readDeadlineList(store, { status: 'open', today: DAY }), {}, formats);
  for (const paper of [await sheetOf(store, { withDeadlines: true }), await weekOf(store), list])
    expect(writeMessage(paper).text.match(/Out of step/g)).toHaveLength(2);
});
