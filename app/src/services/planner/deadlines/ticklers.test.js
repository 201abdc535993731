import { deviceOn } from '../../../../test/cloud';
import { openTestStore } from '../../../../test/sqlite';
import { runsOfRemarks } from '../../../rules/calendar/load';
import { describeDailySheet } from '../../../rules/sheet/daily';
import { writeMessage } from '../../../rules/sheet/message';
import { sheetOptions } from '../../../rules/sheet/options';
import { describeWeekSheet } from '../../../rules/sheet/week';
import { createFormats } from '../../../rules/words/formats';
import { readDailySheet, readWeekSheet } from '../../papers/dailySheet';
import { countAttention } from '../attention';
import { listCases } from '../cases';
import { listDays } from '../diary/agenda';
import { readLoads, readMonth, readSpread } from '../diary/diary';
import { listTicklers, setAdvanceDone } from './ticklers';

const TODAY = '2027-03-01';
let phone, caseId;

beforeEach(async () => {
  phone = deviceOn(await openTestStore());
  caseId = await phone.add('case', { title: 'Smith v. Roe' });
});

const addAppeal = (values) => phone.add('deadline', { description: 'Appeal', date: '2027-03-17', advanceDays: 7, ...values }, { parentId: caseId });

const shownOn = async (date, today = TODAY) =>
  (await listTicklers(phone.store, { date, today })).map(({ item, done }) => `${item.description ?? item.title}${done ? ' ✓' : ''}`);

const tick = (id) => phone.get(id).then((shown) => phone.store.write((draft) => setAdvanceDone(draft, shown, true)));

test('an advance date goes back to an open day, and again when that day is closed', async () => {
  await addAppeal({ advanceDays: 3 });
  expect([await shownOn('2027-03-14'), await shownOn('2027-03-12')]).toEqual([[], ['Appeal']]);
  await phone.add('closedDay', { date: '2027-03-12', name: 'Office closed', kind: 'closed' });
  expect([await shownOn('2027-03-12'), await shownOn('2027-03-11')]).toEqual([[], ['Appeal']]);
});

test('it is ticked on its own, and comes again when its deadline moves', async () => {
  const id = await addAppeal();
  await tick(id);
  expect(await shownOn('2027-03-10')).toEqual(['Appeal ✓']);
  expect((await phone.get(id)).done).toBe(false);
  await phone.edit(id, { date: '2027-04-14' });
  expect([await shownOn('2027-03-10'), await shownOn('2027-04-07')]).toEqual([[], ['Appeal']]);
});

test('a missed one stays on today until it is ticked, or its deadline is due or done', async () => {
  await addAppeal();
  await tick(await addAppeal({ description: 'Ticked' }));
  await addAppeal({ description: 'Done', done: true });
  expect(await shownOn('2027-03-16', '2027-03-16')).toEqual(['Appeal']);
  expect(await shownOn('2027-03-16', '2027-03-15')).toEqual([]);
  expect(await shownOn('2027-03-17', '2027-03-17')).toEqual([]);
});

test('a case and a to-do come back on their day and stay, but not from the archive', async () => {
  await phone.edit(caseId, { reviewOn: '2027-03-10' });
  await phone.add('todo', { description: 'Chase', reviewOn: '2027-03-11' }, { parentId: caseId });
  await phone.add('todo', { description: 'Done', reviewOn: '2027-03-11', done: true }, { parentId: caseId });
  expect([await shownOn(TODAY), await shownOn('2027-03-10'), await shownOn('2027-03-11')]).toEqual([[], ['Smith v. Roe'], ['Chase']]);
  expect(await shownOn('2027-06-01', '2027-06-01')).toEqual(['Smith v. Roe', 'Chase']);
  await phone.edit(caseId, { status: 'archived' });
  expect(await shownOn('2027-06-01', '2027-06-01')).toEqual([]);
});

test('both are on the daily sheet', async () => {
  await addAppeal();
  await phone.edit(caseId, { reviewOn: '2027-03-10' });
  const read = await readDailySheet(phone.store, { date: '2027-03-10', today: TODAY });
  const { text } = writeMessage(describeDailySheet(read, sheetOptions({}, 'GB'), createFormats({ tag: 'en-GB' })));
  expect(text).toContain('Advance date\n☐ Appeal\nSmith v. Roe\nDue 17 Mar 2027\n\nReview\n☐ Smith v. Roe\n\n');
});

test('a day of review, of the case or of a to-do in it, counts as something ahead', async () => {
  await phone.add('case', { title: 'Abel v. Idle' });
  await phone.add('case', { title: 'Zed v. Early', reviewOn: '2027-02-01' });
  const todoId = await phone.add('todo', { description: 'Chase', reviewOn: '2027-03-11' }, { parentId: caseId });
  const listed = async (order) => (await listCases(phone.store, { status: 'active', order, today: TODAY, limit: 9 })).map(({ reviewOn }) => reviewOn);
  expect(await listed('next')).toEqual(['2027-02-01', '2027-03-11', undefined]);
  expect(await listed('title')).toEqual([undefined, '2027-03-11', '2027-02-01']);
  expect((await countAttention(phone.store, TODAY)).idle).toBe(1);
  await phone.edit(todoId, { done: true });
  expect((await countAttention(phone.store, TODAY)).idle).toBe(2);
});

test('both are in the Week and on its sheet', async () => {
  await addAppeal();
  await phone.edit(caseId, { reviewOn: '2027-03-11' });
  const days = { from: '2027-03-09', to: '2027-03-11' };
  const remarks = (await readSpread(phone.store, days)).days.map((day) => day.remarks.map(({ label }) => label));
  expect(remarks).toEqual([[], ['Advance date: Appeal'], ['Review: Smith v. Roe']]);
  const { sections } = describeWeekSheet(await readWeekSheet(phone.store, days), sheetOptions({}, 'GB'), createFormats({ tag: 'en-GB' }));
  expect(sections.map(({ rows }) => rows[0].from)).toEqual([undefined, 'Advance date', 'Review']);
});

const runsIn = ({ days }) => runsOfRemarks(days).map(({ label, from, to }) => `${from.slice(8)}-${to.slice(8)} ${label}`);

test('both are in the Month, with one remark for each day', async () => {
  for (const date of ['2027-03-17', '2027-03-17', '2027-03-18', '2027-03-19']) await addAppeal({ date });
  await phone.edit(caseId, { reviewOn: '2027-03-11' });
  const month = { from: '2027-03-01', to: '2027-03-31' };
  const runs = ['10-10 2 things to look at', '11-11 2 things to look at', '12-12 Advance date: Appeal'];
  expect([await readMonth(phone.store, month), await readSpread(phone.store, { ...month, each: 3 })].map(runsIn)).toEqual([runs, runs]);
});

describe('a Spanish recess', () => {
  const week = { from: '2027-08-02', to: '2027-08-09' };
  beforeEach(() => phone.edit(caseId, { countingMethod: 'spain' }));

  test('is drawn, but for a day that the user has opened', async () => {
    await phone.add('closedDay', { date: '2027-08-09', kind: 'open', everyCourt: true });
    expect(runsIn(await readLoads(phone.store, { ...week, caseId }))).toEqual(['02-08 The August recess']);
  });

  test('has no advance date in it', async () => {
    await addAppeal({ date: '2027-09-03' });
    expect(await shownOn('2027-07-30')).toEqual(['Appeal']);
  });

  test('takes no weekday from a trial that is listed in it', async () => {
    await phone.add('hearing', { date: '2027-08-05', lastDate: '2027-08-09', time: '09:00' }, { parentId: caseId });
    const days = (await listDays(phone.store, week)).filter(({ listings }) => listings.length);
    expect(days.map(({ date }) => date)).toEqual(['2027-08-05', '2027-08-06', '2027-08-09']);
  });
});
