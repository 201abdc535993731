import { mkdtempSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { addCases, createTestAccount, deviceOn, syncAll } from '../../../test/cloud';
import { release100, release110 } from '../../../test/releases';
import { fillPlanner } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { connectSqlite, openTestStore } from '../../../test/sqlite';
import { describeEntity } from '../../rules/entities';
import { text } from '../../rules/entities/fields';
import { TABLES } from '../derived';
import { listDay } from '../planner/diary/agenda';
import { countRecords, getRecord, lookUp } from '../planner/records';
import { searchCases } from '../planner/search';
import { isPartial, lacksDaysFrom } from '../sync/position';
import { DERIVED_BY } from './derivedTables';
import { readMeta, writeMeta } from './meta';
import { openStore } from './openStore';

let folder;
let file;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'planner-rebuild-'));
  file = join(folder, 'store.sqlite');
});
afterEach(() => rmSync(folder, { recursive: true }));

const dump = async (store) => {
  const tables = await store.all(`SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE '%search%' ORDER BY name`);
  return Object.fromEntries(await Promise.all(tables.map(async ({ name }) => [name, await store.all(`SELECT * FROM ${name}`)])));
};

const closeOutdated = async (store) => {
  await store.transaction((tx) => writeMeta(tx, DERIVED_BY, 'that of an earlier release'));
  await store.close();
};

release100.test('an entity that 1.0.0 pulled is on the agenda after the upgrade, with no further sync', async () => {
  const server = await startTestServer();
  const account = await createTestAccount(server.url);
  const [newer, old] = [await release110.openDevice(await account.signIn()), await release100.openDevice(await account.signIn(), { file })];
  await newer.add('personalEntry', { title: 'Dentist', date: '2031-05-06' });
  await syncAll(newer, old);
  await old.store.close();
  await server.close();

  const upgraded = await openTestStore({ file });
  expect(await listDay(upgraded, '2031-05-06')).toMatchObject([{ item: { title: 'Dentist' } }]);
  await upgraded.close();
});

test('a field and a lookup that are described only later show for what was stored before', async () => {
  const before = await openTestStore({ file });
  const id = await deviceOn(before).add('case', { title: 'Smith v. Roe' });
  await before.write(async (draft) => draft.put(await draft.slot(id), { insurer: 'Acme' }, () => true));
  await closeOutdated(before);

  const description = describeEntity('case');
  const { fields, singles, lookups } = description;
  Object.assign(description, {
    fields: { ...fields, insurer: text() },
    singles: [...singles, 'insurer'],
    lookups: ({ insurer }) => [['insurer', insurer]],
  });
  const after = await openTestStore({ file }).finally(() => Object.assign(description, { fields, singles, lookups }));
  expect(await lookUp(after, 'insurer', 'Acme')).toMatchObject([{ id, insurer: 'Acme' }]);
  await after.close();
});

test('a rebuild that is killed again and again goes on from where it was, and ends with every table as before', async () => {
  const store = await openTestStore({ file });
  await fillPlanner(store);
  await addCases({ store }, 1500);
  const expected = await dump(store);
  await closeOutdated(store);

  // A clock so fast that each step is one block.
  let now = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (now += 1000));
  const totals = new Set();
  let rebuilt;
  for (let allowed = 10; !rebuilt; allowed += 25) {
    const connection = connectSqlite(file);
    let left = allowed;
    const all = (sql, params) => (left-- > 0 ? connection.all(sql, params) : Promise.reject(new Error('Killed.')));
    rebuilt = await openStore({ ...connection, all }, { onProgress: ({ total }) => totals.add(total) }).catch(() => {});
    left = Infinity;
  }
  clock.mockRestore();
  expect(totals.size).toBeGreaterThan(1);
  expect(await dump(rebuilt)).toEqual(expected);
  await rebuilt.close();

  const onProgress = jest.fn();
  await (await openStore(connectSqlite(file), { onProgress })).close();
  expect(onProgress).not.toHaveBeenCalled();
});

test('a document that no record can be made of is listed as unreadable, and keeps no other from opening', async () => {
  const store = await openTestStore({ file });
  const { hearing, deadline } = await fillPlanner(store);
  await store.all(`UPDATE records SET document = replace(document, '"startsAt"', '"other"') WHERE id = ?`, [hearing]);
  await closeOutdated(store);

  const rebuilt = await openTestStore({ file });
  expect(await getRecord(rebuilt, deadline)).toMatchObject({ date: '2031-04-01' });
  expect(await countRecords(rebuilt)).toMatchObject({ hearing: 1 });
  expect(await rebuilt.all('SELECT id, reason FROM keptAside')).toEqual([{ id: hearing, reason: 'damaged' }]);
  await rebuilt.close();
});

test.each(Object.keys(TABLES))('when only the code of %s has changed, it is filled again as it was, and no record is stored again', async (name) => {
  const store = await openTestStore({ file });
  await fillPlanner(store);
  const { add } = deviceOn(store);
  const parentId = await add('case', { title: 'Wexcombe' });
  const count = { from: 'date', start: '2031-03-03', amount: 7, unit: 'days', direction: 'forward', method: 'plain' };
  const working = { method: 'plain', start: '2031-03-03', date: '2031-03-11', steps: [] };
  await add('deadline', { description: 'Reply', date: working.date, count, working }, { parentId });
  const expected = await dump(store);
  expect(expected.outOfStep).not.toEqual([]);
  const { digests } = await readMeta(store, DERIVED_BY);
  await store.transaction((tx) => writeMeta(tx, DERIVED_BY, { digests: { ...digests, [name]: 'earlier' } }));
  for (const [, table] of TABLES[name].schema.join().matchAll(/TABLE (\w+)/g)) await store.all(`DROP TABLE ${table}`);
  await store.all(`CREATE TRIGGER untouched BEFORE DELETE ON records BEGIN SELECT raise(FAIL, 'A record was stored again.'); END`);
  await store.close();

  const refilled = await openTestStore({ file });
  expect(await dump(refilled)).toEqual(expected);
  expect((await searchCases(refilled, { typed: 'wex', limit: 5 })).results).toHaveLength(1);
  await refilled.close();
});

test('the coming days can be read before the past is rebuilt, and a transaction waits for all of it', async () => {
  const store = await openTestStore({ file });
  const addCase = async (draft, status, dates) => {
    const parentId = await draft.create('case', { title: status, status });
    for (const date of dates) await draft.create('hearing', { date }, { parentId });
  };
  const fill = async (draft) => {
    await addCase(draft, 'archived', Array(2100).fill('2020-01-06'));
    await addCase(draft, 'archived', ['2031-05-06']);
    await addCase(draft, 'active', ['2031-05-06']);
  };
  await store.write(fill, { overrideArchive: true });
  await closeOutdated(store);

  let early;
  const onReadable = (readable) => {
    early ??= Promise.all([
      listDay(readable, '2031-05-06').then(({ length }) => length),
      lacksDaysFrom(readable, '2031-05-01'),
      lacksDaysFrom(readable, '2020-01-06'),
      readable.transaction(countRecords),
    ]);
  };
  const rebuilt = await openStore(connectSqlite(file), { now: () => Date.parse('2031-05-01'), onReadable });
  expect(await early).toEqual([2, false, true, { case: 3, hearing: 2102 }]);
  expect(await isPartial(rebuilt)).toBe(false);
  await rebuilt.close();
});
