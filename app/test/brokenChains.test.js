// Release 1.0.0 could leave a hearing's chain at odds with itself. Its own code makes each such chain here.
import { join } from 'path';
import { restoreCopy } from '../src/services/backup/restore';
import { listReview } from '../src/services/planner/review';
import { createTestAccount, syncAll } from './cloud';
import { release100 } from './releases';
import { openBackupFile } from './planner';
import { startTestServer } from './server';
import { openTestStore } from './sqlite';

const postpone = (day) => (draft, shown) => release100.code().postponeHearing(draft, shown, { date: day && `2027-${day}`, reason: 'Judge ill' });
const move = (day) => (draft, shown) => release100.code().editHearing(draft, shown, { date: `2027-${day}` });
const hold = (day) => (draft, shown) =>
  release100.code().markHeld(draft, shown, { outcome: 'Directions given', next: day && { date: `2027-${day}` } });
const cancel = (draft, shown) => release100.code().cancelHearing(draft, shown);
const reopen = (draft, shown, first) => release100.code().reopenHearing(draft, first.id);
const holdFirst = (day) => (draft, shown, first) => hold(day)(draft, first);

/** Each starts from a hearing on 5 March. `a` and `b` are done offline; then Needs review `kept` the value that matches. */
const CHAINS = {
  'moved, and still postponed': { a: [postpone('04-07')], b: [move('04-21')], kept: '04-21', isAsked: true },
  'cancelled, and still postponed': { a: [postpone('04-07')], b: [cancel], kept: 'cancelled', isAsked: true },
  'held, and still postponed': { a: [postpone('04-07')], b: [hold()], kept: 'held', isAsked: true },
  'running backwards': { a: [postpone('04-08'), postpone('04-15')], b: [postpone('04-22')], kept: '04-22|postponed', isAsked: true },
  'with two next hearings': { a: [hold('05-10')], b: [hold('05-17')], isAsked: true },
  'with a successor and a next hearing': { a: [postpone('05-10')], b: [hold('05-17')], isAsked: true },
  'held twice': { a: [hold('05-10'), reopen, holdFirst('05-17')] },
  'reopened with an outcome': { a: [hold(), reopen] },
  'waiting for a date': { a: [postpone()] },
};

const hearingsIn = (store, caseId) => release100.code().listChildren(store, { parentId: caseId, entity: 'hearing' });

const breakChain = async ([a, b], title, chain) => {
  const caseId = await a.add('case', { title });
  const firstId = await a.add('hearing', { date: '2027-03-05' }, { parentId: caseId });
  await syncAll(a, b);
  for (const [device, steps = []] of [
    [a, chain.a],
    [b, chain.b],
  ]) {
    for (const step of steps) {
      const [shown, first] = [(await hearingsIn(device.store, caseId)).findLast(({ state }) => state === 'scheduled'), await device.get(firstId)];
      await device.store.write((draft) => step(draft, shown, first));
    }
  }
  await syncAll(a, b);
  for (const hearing of chain.kept ? await hearingsIn(a.store, caseId) : []) {
    for (const [field, rivals] of Object.entries(hearing.conflicts ?? {}))
      await release100.code().keepValue(a.store, hearing, field, rivals.find(({ value }) => String(value).match(chain.kept)).value);
  }
};

const diaryIn = async (store) =>
  (await store.records(`SELECT data FROM live WHERE entity = 'hearing' ORDER BY id`)).map(
    ({ id, date, state, outcome, postponeReason, postponedToId }) => [id, date, state, outcome, postponeReason, postponedToId].join()
  );

const casesAsked = async (store) => {
  const { matters, related } = await listReview(store, 50);
  return matters.map(({ record }) => related[record.caseId].title).sort();
};

release100.test('a store and a backup file of 1.0.0 open whole, and each chain at odds with itself is asked about', async () => {
  const server = await startTestServer();
  const { signIn } = await createTestAccount(server.url);
  const file = join(server.dataDir, '../old.sqlite');
  let ticks = 0;
  const now = () => Date.now() + ++ticks;
  const devices = [await release100.openDevice(await signIn(), { file, now }), await release100.openDevice(await signIn(), { now })];
  for (const [title, chain] of Object.entries(CHAINS)) await breakChain(devices, title, chain);
  const [{ store: old }] = devices;
  const [diary, backup] = [await diaryIn(old), await release100.code().saveBackupFile(old)];
  await old.close();

  const [upgraded, restored] = [await openTestStore({ file }), await openTestStore()];
  await restoreCopy(restored, await openBackupFile(restored, backup));
  const asked = Object.keys(CHAINS).filter((title) => CHAINS[title].isAsked);
  expect([await diaryIn(upgraded), await diaryIn(restored)]).toEqual([diary, diary]);
  expect(await casesAsked(upgraded)).toEqual(asked.sort());
  // A backup does not say when a hearing was marked held, which is all that ties a next hearing of 1.0.0 to it. Both stay listed.
  expect(await casesAsked(restored)).toEqual(asked.filter((title) => title !== 'with two next hearings'));
  await upgraded.close();
  await server.close();
});
