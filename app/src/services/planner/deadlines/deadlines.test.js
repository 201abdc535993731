import { createTestAccount, openDevice, syncAll } from '../../../../test/cloud';
import { plainTie } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { isOverdue } from '../../../rules/deadlines';
import { listDay } from '../diary/agenda';
import { countOverdue, listCaseDeadlines, listOverdue, saveDeadline, setDone } from './deadlines';
import { listCaseMeetings, setMeetingState } from '../diary/meetings';
import { addNote, listNotePreviews } from '../notes';
import { listOutOfStep } from './ties';

const today = '2027-03-10';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const practice = async () => {
  const account = await createTestAccount(server.url);
  const [a, b] = [await openDevice(await account.signIn()), await openDevice(await account.signIn())];
  const caseId = await a.add('case', { title: 'Smith v. Roe' });
  const add = (entity, values) => a.add(entity, { description: 'File', time: '10:00', durationMin: 60, ...values }, { parentId: caseId });
  return { a, b, caseId, add };
};

const datesOf = (items) => items.map(({ date }) => date.slice(5));

test('overdue is open and before today, in an archived case too, with the latest first', async () => {
  const { a, caseId, add } = await practice();
  for (const date of ['2027-03-01', '2027-03-09', today]) await add('deadline', { date });
  await add('deadline', { date: '2027-03-08', done: true });
  await a.remove(await add('deadline', { date: '2027-03-07' }));
  await a.edit(caseId, { status: 'archived' });
  expect(datesOf((await listOverdue(a.store, { today, limit: 5 })).map(({ item }) => item))).toEqual(['03-09', '03-01']);
  expect(await countOverdue(a.store, today)).toBe(2);
});

test('a case lists what is open and ahead first, and then the rest from the latest', async () => {
  const { a, caseId, add } = await practice();
  for (const date of ['2027-03-20', '2027-03-01', today]) await Promise.all([add('deadline', { date }), add('meeting', { date })]);
  for (const date of ['2027-02-01', '2027-04-01'])
    await Promise.all([add('deadline', { date, done: true }), add('meeting', { date, state: 'cancelled' })]);
  const deadlines = await listCaseDeadlines(a.store, { parentId: caseId, entity: 'deadline', limit: 4 });
  const meetings = await listCaseMeetings(a.store, { parentId: caseId, entity: 'meeting', limit: 4, today });
  expect([deadlines.count, ...datesOf(deadlines.items)]).toEqual([5, '03-01', '03-10', '03-20', '04-01']);
  expect([meetings.count, ...datesOf(meetings.items)]).toEqual([5, '03-10', '03-20', '04-01', '03-01']);
});

test.each([
  ['a deadline ticked in a list', 'deadline', 'dueDate', (draft, shown) => setDone(draft, shown, true)],
  ['a deadline ticked in its form', 'deadline', 'dueDate', (draft, shown) => saveDeadline(draft, { shown }, { ...shown, done: true })],
  ['a cancelled meeting', 'meeting', 'startsAt', (draft, shown) => setMeetingState(draft, shown, 'cancelled')],
])('%s does not hide a new date from another device', async (_, entity, field, close) => {
  const { a, b, add } = await practice();
  const id = await add(entity, { date: today });
  await syncAll(a, b);
  const shown = await a.get(id);
  await a.store.write((draft) => close(draft, shown));
  await b.edit(id, { date: '2027-04-01' });
  await syncAll(a, b);
  expect((await b.get(id)).conflicts[field]).toHaveLength(2);
  for (const day of [today, '2027-04-01']) expect(await listDay(a.store, day)).toHaveLength(1);
});

test('a deadline whose date is in dispute is overdue from the earlier one', async () => {
  const { a, b, add } = await practice();
  const id = await add('deadline', { date: today });
  await syncAll(a, b);
  await a.edit(id, { date: '2027-03-09', time: null });
  await b.store.write(async (draft) => {
    draft.stamp.at += 60000;
    await draft.update(await b.get(id), { date: '2027-04-01' });
  });
  await syncAll(a, b);
  const deadline = await a.get(id);
  expect([deadline.date, isOverdue(deadline, today), await countOverdue(a.store, today)]).toEqual(['2027-04-01', true, 1]);
});

test('a deadline tied on one device while its hearing moves on another is out of step on both', async () => {
  const { a, b, add } = await practice();
  const hearingId = await add('hearing', { date: '2027-03-24' });
  await syncAll(a, b);
  await add('deadline', { date: today, count: plainTie(hearingId, -14) });
  await b.edit(hearingId, { date: '2027-04-14' });
  await syncAll(a, b);
  for (const { store } of [a, b]) expect(await listOutOfStep(store)).toMatchObject([{ deadline: { date: today }, proposedDate: '2027-03-31' }]);
});

test('a note may have 100,000 characters, of which a list reads only the start', async () => {
  const { a, caseId } = await practice();
  const write = (text) => a.store.write((draft) => addNote(draft, { entity: 'case', id: caseId }, text));
  await expect(write('x'.repeat(100001))).rejects.toThrow('100,000 characters or fewer');
  await write('["山田"]\n'.repeat(15000).slice(0, 100000));
  await write('{"looks": "like JSON"}');
  const { items, count } = await listNotePreviews(a.store, { parentId: caseId, limit: 5 });
  expect([count, ...items.map(({ text }) => text)]).toEqual([2, '{"looks": "like JSON"}', '["山田"]\n'.repeat(100).slice(0, 600)]);
  expect((await a.get(items[1].id)).text).toHaveLength(100000);
});
