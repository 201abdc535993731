import { deviceOn } from '../../../test/cloud';
import { connectSqlite } from '../../../test/sqlite';
import { instantOf } from '../../rules/calendar/dates';
import { describeChanges } from '../../rules/sheet/changes';
import { describeDeadlineList } from '../../rules/sheet/deadlineList';
import { writeMessage } from '../../rules/sheet/message';
import { sheetOptions } from '../../rules/sheet/options';
import { writePage } from '../../rules/sheet/page';
import { createFormats } from '../../rules/words/formats';
import { mergePair, readPair } from '../planner/slips/merge';
import { undoSteps } from '../planner/slips/undo';
import { openStore } from '../store/openStore';
import { readChanges } from './changes';
import { readDeadlineList } from './deadlineList';

const formats = createFormats({ tag: 'en-GB', hour12: false });
const options = sheetOptions({}, 'GB');
const MARCH = { from: '2027-03-01', to: '2027-03-31' };
let now, phone, caseId, id;

const setClock = (date, time = '10:00') => (now = instantOf({ date, time }));
const paperOf = async (subject) => describeChanges(await readChanges(phone.store, { period: MARCH, ...subject }), options, formats);
const textOf = async (subject) => writeMessage(await paperOf(subject)).text;
const headlinesOf = async (subject) => (await paperOf(subject)).sections.flatMap(({ rows }) => rows.map(({ headline }) => headline));
const act = (step) => phone.get(id).then((shown) => phone.store.write((draft) => step(draft, shown)));

beforeEach(async () => {
  setClock('2027-02-28', '23:59');
  phone = deviceOn(await openStore(connectSqlite(), { now: () => now, deviceLabel: 'iPhone' }));
  caseId = await phone.add('case', { title: 'Smith v. Roe' });
  id = await phone.add('deadline', { date: '2027-04-01', description: 'Appeal <b>' }, { parentId: caseId });
});

test('Changes has what was moved, done and deleted from the first minute of its period to the last', async () => {
  setClock('2027-03-01', '00:00');
  await phone.edit(id, { date: '2027-04-08' });
  setClock('2027-03-31', '23:59');
  await phone.edit(id, { done: true });
  await phone.remove(id);
  setClock('2027-04-01', '00:00');
  await phone.add('todo', { description: 'Ring' }, { parentId: caseId });

  for (const subject of [{}, { caseId }]) expect(await headlinesOf(subject)).toEqual(['Moved', 'Done', 'Deleted']);
  expect(await textOf()).toContain('00:00 · Moved · iPhone\nAppeal <b> · Deadline · 8 Apr 2027 · Smith v. Roe\nDate: 1 Apr 2027 → 8 Apr 2027');
  const { html } = writePage(await paperOf());
  expect(html).toContain('<del dir="auto">1 Apr 2027</del>');
  expect(html).not.toContain('Appeal <b>');
  expect(html).toMatch(/purged.*not tamper-proof/);
});

test('a case’s Changes follow an item until it leaves, and do not name the other case', async () => {
  const otherId = await phone.add('case', { title: 'Hale v. Low' });
  setClock('2027-03-02');
  await act((draft, shown) => draft.move(shown, otherId));
  setClock('2027-03-03');
  await phone.edit(id, { done: true });
  expect(await headlinesOf({ caseId })).toEqual(['Moved to another case']);
  expect(await textOf({ caseId })).not.toContain('Hale');
  expect(await textOf()).toContain('Case: Smith v. Roe → Hale v. Low');

  expect(await textOf({ caseId })).toContain('Appeal <b> · Deadline · 1 Apr 2027');
  await phone.edit(id, { description: 'Mrs Hale’s appeal', date: '2027-05-05' });
  expect(await textOf({ caseId })).not.toMatch(/Hale|5 May/);
});

test('a merge is one change, and once it is undone neither case’s paper names the other', async () => {
  const otherId = await phone.add('case', { title: 'Hale v. Low' });
  setClock('2027-03-02');
  const steps = await phone.store.write(async (draft) => mergePair(draft, await readPair(draft, { id: caseId, otherId })));
  for (const subject of [{}, { caseId }]) expect(await textOf(subject)).toMatch(/Cases merged.*Case: Hale v. Low → Smith v. Roe/s);

  setClock('2027-03-03');
  await phone.store.write((draft) => undoSteps(draft, steps));
  for (const subject of [{}, { caseId }, { caseId: otherId }]) expect(await headlinesOf(subject)).toEqual(['Cases merged', 'Merge undone']);
  expect(await textOf({ caseId })).not.toContain('Hale');
  expect(await textOf({ caseId: otherId })).not.toContain('Smith');
});

test('an item that became a personal entry is listed without its title', async () => {
  setClock('2027-03-02');
  await act((draft, shown) => draft.changeKind(shown, 'personalEntry', { title: 'Oncologist' }, {}));
  expect(await headlinesOf()).toEqual(['Kind changed']);
  expect(await textOf()).not.toContain('Oncologist');
});

test('more changes than fit are not left out in silence', async () => {
  setClock('2027-03-02');
  await phone.store.write(async (draft) => {
    for (let count = 0; count < 2001; count++) await draft.create('todo', { description: 'Ring' }, { parentId: caseId });
  });
  expect((await paperOf()).warnings).toEqual([expect.stringContaining('Only 2,000 changes fit')]);
});

test('the list of open deadlines starts with the overdue, and gives advance dates', async () => {
  await phone.edit(id, { advanceDays: 7, critical: true });
  await phone.add('deadline', { date: '2027-02-01', description: 'Reply' }, { parentId: caseId });
  await phone.add('deadline', { date: '2027-02-02', description: 'Filed', done: true }, { parentId: caseId });
  const read = await readDeadlineList(phone.store, { status: 'open', today: '2027-03-01' });
  const { text } = writeMessage(describeDeadlineList(read, options, formats));
  expect(text).toMatch(/Overdue deadlines.*Reply.*Coming deadlines.*1 Apr 2027 · Critical deadline.*Advance date: 25 Mar 2027/s);
  expect(text).not.toContain('Filed');
});
