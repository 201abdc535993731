import { spawn } from 'child_process';
import { once } from 'events';
import { mkdtempSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { createTestAccount } from '../../../test/cloud';
import { bundleForNode } from '../../../test/forNode';
import { addLongNotes, edit, fillPlanner, remove, shownIn } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { backUpNow, listBackups, restoreBackup } from './cloudBackups';
import { readRestores } from './copies';

let server, script, folder, file, session, backupId, backedUp, before, queue;

const withStore = async (work) => {
  const store = await openTestStore({ file });
  return work(store).finally(store.close);
};

const killAt = async (step, nth, restoreId) => {
  const task = { file, session: { ...session, accountKey: [...session.accountKey] }, restoreId, step, nth };
  const [, signal] = await once(spawn(process.execPath, [script, JSON.stringify(task)], { stdio: 'inherit' }), 'exit');
  expect(signal).toBe('SIGKILL');
};

const expectUntouched = async (store) => {
  expect(await store.get('PRAGMA integrity_check')).toEqual({ integrity_check: 'ok' });
  expect(await shownIn(store)).toEqual(before);
  expect(await store.all('SELECT * FROM changeLog')).toEqual(queue);
  expect(await readRestores(store)).toEqual({ earlier: [] });
};

beforeAll(async () => {
  server = await startTestServer();
  script = bundleForNode(require.resolve('../../../test/killedBackup'));
  folder = mkdtempSync(join(tmpdir(), 'planner-killed-'));
});

afterAll(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

beforeEach(async () => {
  session = await (await createTestAccount(server.url)).signIn();
  file = join(folder, `${session.userId}.sqlite`);
  await withStore(async (store) => {
    const { caseId, contact } = await fillPlanner(store);
    await addLongNotes(store, caseId);
    ({ id: backupId } = await backUpNow(store, session));
    backedUp = await shownIn(store);
    await remove(store, caseId);
    await edit(store, contact, { role: 'Witness' });
    await addLongNotes(store, await store.write((draft) => draft.create('case', { title: 'Re Alder' })));
    [before, queue] = [await shownIn(store), await store.all('SELECT * FROM changeLog')];
  });
});

test('a client killed in the middle of a backup leaves no half snapshot, and the next one is whole', async () => {
  await killAt('post /backup', 3);
  expect((await listBackups(session)).map(({ id }) => id)).toEqual([backupId]);
  const { id } = await withStore(async (store) => {
    await expectUntouched(store);
    return backUpNow(store, session);
  });
  const empty = await openTestStore();
  await restoreBackup(empty, session, id);
  expect(await shownIn(empty)).toEqual(before);
});

test.each([
  ['while it downloads', 'get /backup/', 3],
  ['while it writes the safety copy', 'INSERT INTO backupParts', 7],
  ['among its edits', 'REPLACE INTO changeLog', 3],
  ['just before it commits', 'DELETE FROM backupParts', 2],
])('a restore killed %s changes nothing, and can be done again', async (_, step, nth) => {
  await killAt(step, nth, backupId);
  await withStore(async (store) => {
    await expectUntouched(store);
    await restoreBackup(store, session, backupId);
    expect(await shownIn(store)).toEqual(backedUp);
  });
});
