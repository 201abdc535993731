import { undoSteps } from '../slips/undo';
import { listDeleted } from '../trash';
import { createTestAccount, openDevice, syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { addDays, MINUTES_A_DAY, wallClockAt } from '../../../rules/calendar/dates';
import { kindOf } from '../../../rules/items';
import { countDueSoon, countOverdue, listDueSoon, listWarnings, seeWarning } from './deadlines';
import { listChildren } from '../records';
import { listTodos, saveTodo } from './todos';

const today = wallClockAt().date;

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const practice = async () => {
  const account = await createTestAccount(server.url);
  const [a, b] = [await openDevice(await account.signIn()), await openDevice(await account.signIn())];
  const caseId = await a.add('case', { title: 'Smith v. Roe' });
  const add = (days, values) => a.add('deadline', { description: `${days}`, date: addDays(today, days), ...values }, { parentId: caseId });
  return { a, b, caseId, add };
};

const namesOf = (listings) => listings.map(({ item }) => item.description).join(' ');

test('Due soon holds the open deadlines of the next 14 days, and the critical ones of the next 90', async () => {
  const { a, add } = await practice();
  for (const days of [-1, 0, 15, 1]) await add(days);
  await add(14, { time: '16:00' });
  for (const days of [91, 90, 2]) await add(days, { critical: true });
  for (const days of [3, 40]) await add(days, { critical: true, done: true });
  expect(namesOf(await listDueSoon(a.store, { today }))).toBe('1 2 14 90');
  expect([namesOf(await listDueSoon(a.store, { today, limit: 3 })), await countDueSoon(a.store, today)]).toEqual(['1 2 14', 4]);
});

test('a critical deadline warns on each of its days until that warning is seen, on every device', async () => {
  const { a, b, add } = await practice();
  const id = await add(200, { critical: true, reminderOffsetMin: MINUTES_A_DAY });
  await add(100, { critical: true, description: 'entered late' });
  expect(await listWarnings(a.store, today)).toEqual([]);
  const warned = [];
  for (let left = 200; left >= 0; left--) {
    const warning = (await listWarnings(a.store, addDays(today, 200 - left))).find(({ item }) => item.id === id);
    if (warning) await a.store.write((draft) => seeWarning(draft, warning)).then(() => warned.push(left));
  }
  expect(warned).toEqual([180, 90, 30, 14, 7, 1]);
  const deadline = await a.get(id);
  expect(
    kindOf(deadline)
      .reminderOffsets(deadline)
      .map((minutes) => minutes / MINUTES_A_DAY)
  ).toEqual([1, 180, 90, 30, 14, 7]);
  await syncAll(a, b);
  expect(await listWarnings(b.store, addDays(today, 199))).toEqual([]);
  expect(namesOf(await listWarnings(b.store, addDays(today, 45)))).toBe('entered late 200');
});

test('a to-do is never overdue, becomes one deadline even when dated on two devices, and can be undated', async () => {
  const { a, b, caseId } = await practice();
  const save = (device, target, values) => device.store.write((draft) => saveTodo(draft, target, { description: 'Ring the expert', ...values }));
  const { id: todoId } = await save(a, { caseId });
  expect([namesOf(await listTodos(a.store, { limit: 5 })), await countOverdue(a.store, '2199-01-01')]).toEqual(['Ring the expert', 0]);

  const { steps } = await save(a, { shown: await a.get(todoId) }, { date: '2031-03-03' });
  expect(await listTodos(a.store, { limit: 5 })).toEqual([]);
  await a.store.write((draft) => undoSteps(draft, steps));
  await syncAll(a, b);
  await save(a, { shown: await a.get(todoId) }, { date: '2031-03-04' });
  await save(b, { shown: await b.get(todoId) }, { date: '2031-03-05' });
  await syncAll(a, b);
  const deadlines = await listChildren(b.store, { parentId: caseId, entity: 'deadline' });
  expect([deadlines.length, deadlines[0].conflicts.dueDate.length, deadlines[0].id]).toEqual([1, 2, todoId]);
  expect(await listDeleted(b.store, 9)).toEqual([]);
});
