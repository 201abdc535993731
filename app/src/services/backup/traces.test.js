import { deviceOn, openPair, syncAll } from '../../../test/cloud';
import { openBackupFile, saveBackupFile, shownIn } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { connectSqlite } from '../../../test/sqlite';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { readChanges } from '../papers/changes';
import { countReview } from '../planner/review';
import { listDeleted } from '../planner/trash';
import { openStore } from '../store/openStore';
import { readCopy } from './copies';
import { restoreCopy, undoRestore } from './restore';

let server, a, b, caseId, id, file;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  ({ a, b } = await openPair(server.url));
  caseId = await a.add('case', { title: 'Hale v. Low' });
  id = await a.add('deadline', { date: '2027-04-01', description: 'Appeal' }, { parentId: caseId });
  await a.add('note', { parentType: 'deadline', text: 'A secret' }, { parentId: id });
  await a.remove(await a.add('personalEntry', { title: 'A secret', date: '2027-04-01' }));
  await a.edit(id, { date: '2027-04-08' });
  await a.remove(caseId);
  file = await saveBackupFile(a.store);
});

const STORY = ['entered', 'changed', 'deletedWithCase'].map((event) => `Hale v. Low, Appeal: ${event}`);

const restore = async ({ store }, bytes = file) => restoreCopy(store, await openBackupFile(store, bytes));

const newDevice = async (daysLater = 0) => deviceOn(await openStore(connectSqlite(), { now: () => Date.now() + daysLater * DAY_MS }));

const changesOn = async ({ store }) => {
  const { lines, related } = await readChanges(store, { period: { from: '2020-01-01', to: '2099-01-01' } });
  return lines.filter(({ item }) => item.id === id).map(({ item, event }) => `${related[item.caseId].title}, ${item.description}: ${event}`);
};

test('a new device gets a deleted item’s lines from a backup, and passes them on in its own', async () => {
  const [first, second] = [await newDevice(), await newDevice()];
  await restore(first);
  await restore(second, await saveBackupFile(first.store));
  for (const device of [first, second]) {
    expect([await changesOn(device), await listDeleted(device.store, 9)]).toEqual([STORY, []]);
    expect(await shownIn(device.store)).toEqual(await shownIn(a.store));
  }
  await undoRestore(first.store);
  expect(await changesOn(first)).toEqual(STORY);
});

test('a backup holds no deleted note or personal entry', async () => {
  const records = [];
  await readCopy(a.store, await openBackupFile(a.store, file), (some) => records.push(...some));
  expect(JSON.stringify(records)).toContain('Appeal');
  expect(JSON.stringify(records)).not.toContain('secret');
});

test('lines that are due to be purged are not restored', async () => {
  const late = await newDevice(91);
  await restore(late);
  expect(await changesOn(late)).toEqual([]);
});

test.each([
  ['after', () => [a, b]],
  ['before', () => [b, a]],
])('a case can be brought back whole when its trace reaches the account %s the deletion does', async (_, order) => {
  await restore(b);
  await syncAll(...order());
  expect(await changesOn(b)).toEqual(STORY);
  expect((await listDeleted(b.store, 9)).map(({ record }) => record.id)).toContain(caseId);
  await b.store.write((draft) => draft.undelete(caseId));
  await syncAll(b, a);
  expect([await a.get(id), await countReview(a.store)]).toMatchObject([{ date: '2027-04-08' }, 0]);
  expect(await shownIn(a.store)).toContainEqual(expect.objectContaining({ text: 'A secret' }));
});

test('an unsent item that a restore deleted stays in Recently deleted, though its trace reaches the account first', async () => {
  const [{ id: parentId }] = await shownIn(a.store);
  const lateId = await a.add('hearing', { date: '2027-05-03' }, { parentId });
  await restore(a);
  await restore(b, await saveBackupFile(a.store));
  await syncAll(b, a);
  expect((await listDeleted(a.store, 9)).map(({ record }) => record.id)).toContain(lateId);
});
