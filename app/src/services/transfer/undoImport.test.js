import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { importerOn, listOf, openImporter } from '../../../test/importing';
import { edit, remove, shownIn } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { titleOf } from '../../rules/words/fieldWords';
import { removeData } from '../cloud/removeData';
import { markHeld } from '../planner/hearings/hearings';
import { listDeleted } from '../planner/trash';
import { listImports } from './pastImports';
import { undoImport } from './undoImport';

const HEADINGS = 'Case,Case no.,Client,Client phone,Opposing counsel,Next hearing,Time,Judge';
const LIST = listOf(HEADINGS, 'Ash,1,Jo Ash,555-0101,Oak LLP,2031-03-18,,', 'Elm,2,Al Elm,555-0102,Oak LLP,2031-03-20,,');

const openImported = async () => {
  const planner = await openImporter();
  await planner.run(LIST);
  const [[legalCase], [hearing]] = [await planner.all('case'), await planner.all('hearing')];
  return { ...planner, caseId: legalCase.id, hearingId: hearing.id };
};
const namesOf = ({ kept }) => kept.map(({ record }) => titleOf(record));

test('an import is taken back once, and can then be made again', async () => {
  const { store, run, undo } = await openImported();
  const [{ id, counts }] = await listImports(store);
  expect(await undo()).toEqual({ counts, restored: 0, kept: [] });
  expect([await shownIn(store), await listDeleted(store, 10), await listImports(store)]).toEqual([[], [], []]);
  await expect(undoImport(store, id)).rejects.toThrow('can no longer be taken back');
  expect(await run(LIST)).toEqual(counts);
});

test.each(
  Object.entries({
    edited: ({ store, caseId }) => edit(store, caseId, { judge: 'Hale J' }),
    'given a note on its hearing': ({ add, hearingId }) => add('note', { parentType: 'hearing', text: 'Bring the lease' }, hearingId),
    'given a note that is now in Recently deleted': async ({ store, add, caseId }) =>
      remove(store, await add('note', { parentType: 'case', text: 'Lease' }, caseId)),
    heard: ({ act, hearingId }) => act(markHeld, hearingId),
    'given a contact': ({ add, caseId }) => add('contact', { name: 'Expert', caseIds: [caseId] }),
  })
)('a case that was %s stays whole, and is named', async (_, work) => {
  const planner = await openImported();
  const { all, undo, caseId } = planner;
  await work(planner);
  expect(namesOf(await undo())).toEqual(['Ash']);
  expect([await all('case'), await all('hearing')]).toMatchObject([[{ id: caseId }], [{ date: '2031-03-18' }]]);
  expect((await all('contact')).filter(({ role }) => role)).toMatchObject(['Jo Ash', 'Oak LLP'].map((name) => ({ name, caseIds: [caseId] })));
});

const NEWER = listOf(HEADINGS, 'Ash,1,,,,2031-03-18,09:30,Hale J', 'Elm,2,,,,2031-05-06,,');

test('a value that was changed again stays, and so does a hearing that a deadline counts from', async () => {
  const { store, run, add, all, undo, caseId } = await openImported();
  await run(NEWER);
  await edit(store, caseId, { judge: 'Roe J' });
  const added = (await all('hearing'))[2];
  await add(
    'deadline',
    { date: '2031-05-01', description: 'Bundle', count: { from: 'hearing', fromId: added.id, amount: 5, unit: 'days', direction: 'backward' } },
    added.caseId
  );
  expect(namesOf(await undo())).toEqual(['Hearing', 'Ash']);
  expect([(await all('case'))[0].judge, (await all('hearing')).map(({ time }) => time)]).toEqual(['Roe J', [undefined, undefined, undefined]]);
});

test('what a later import built on stays, unless that is taken back first', async () => {
  const [one, other] = [await openImported(), await openImported()];
  for (const { run } of [one, other]) await run(NEWER);
  expect(namesOf(await one.undo(1))).toEqual(['Ash', 'Elm']);
  await other.undo();
  expect(await other.run(NEWER)).toEqual({ change: 2, hearing: 1 });
  await other.undo();
  await other.undo();
  expect(await shownIn(other.store)).toEqual([]);
});

test('an answer of “same case” is taken back, although it added nothing', async () => {
  const { plan, run, undo, caseId } = await openImported();
  const file = listOf('Case,Case no.', 'Ashe,1');
  expect(await run(file, { sameAs: { 2: caseId } })).toEqual({});
  expect((await plan(file)).questions).toEqual([]);
  await undo();
  expect((await plan(file)).questions).toHaveLength(1);
});

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

/** Two devices, level again after one did `work` on Ash's hearing and the other then undid the import. */
const undoAfter = async (work) => {
  const account = await createTestAccount(server.url);
  const [a, b] = [await openDevice(await account.signIn()), await openDevice(await account.signIn())];
  const [here, there] = [a, b].map(({ store }) => importerOn(store));
  await here.run(LIST);
  await syncAll(a, b);
  await work(there, (await there.all('hearing')).find(({ date }) => date === '2031-03-18').id);
  await here.undo();
  await syncAll(a, b);
  return [here, there];
};

test('work done meanwhile on another device is not lost', async () => {
  for (const { all } of await undoAfter(({ store }, hearingId) => edit(store, hearingId, { room: '4B' })))
    expect([await all('case'), await all('hearing')]).toMatchObject([[{ title: 'Ash' }], [{ room: '4B' }]]);
});

test.each(
  Object.entries({
    'a note': async ({ store, add }, hearingId) => remove(store, await add('note', { parentType: 'hearing', text: 'Lease' }, hearingId)),
    'a room': ({ store }, hearingId) => edit(store, hearingId, { room: '4B' }).then(() => remove(store, hearingId)),
  })
)('%s that another device wrote and deleted meanwhile can be reached from Recently deleted', async (_, work) => {
  for (const { store } of await undoAfter(work)) expect(await listDeleted(store, 10)).toMatchObject([{ record: { title: 'Ash' } }]);
});

test('removing the planner from a device removes what it knew of its imports', async () => {
  const { store } = await openImported();
  await removeData(store);
  expect(await store.all(`SELECT name FROM meta WHERE name GLOB 'imports*'`)).toEqual([]);
});
