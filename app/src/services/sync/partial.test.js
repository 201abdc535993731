import { addCases, openDevice, openPair, syncAll } from '../../../test/cloud';
import { cutConnection, recordSync } from '../../../test/network';
import { saveBackupFile } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { backUpNow, restoreBackup } from '../backup/cloudBackups';
import { deleteAccount, enterAccount, leaveAccount, stopAwaitingDownload } from '../cloud/membership';
import { archiveCase } from '../planner/archive';
import { countRecords } from '../planner/records';
import { countReview } from '../planner/review';
import { runImport } from '../transfer/caseImport';
import { exportEverything } from '../transfer/exportEverything';
import { leaveCheckpointIfDue } from './checkpoints';
import { isPartial } from './position';
import { stopSync } from './turns';

let server, account, a, caseId, backupId, fresh;
beforeAll(async () => (server = await startTestServer({ limits: { pullRows: 20 } })));
afterAll(() => server.close());

const openPractice = async ({ withCheckpoint = true } = {}) => {
  ({ account, a, caseId } = await openPair(server.url));
  await a.add('note', { parentType: 'case', text: 'Call the expert' }, { parentId: caseId });
  await addCases(a, 50);
  const state = await a.sync();
  if (withCheckpoint) await leaveCheckpointIfDue(a.store, a.session, { ...state, worthwhile: 1 });
  backupId = (await backUpNow(a.store, a.session)).id;
  fresh = await openDevice(await account.signIn());
};

/** The cases are in, and the notes are not. */
const downloadHalf = async () => {
  await openPractice();
  await expect(fresh.sync({ onProgress: ({ step }) => step === 'saving' && stopSync(fresh.store) })).rejects.toMatchObject({ code: 'stopped' });
  const counts = await countRecords(fresh.store);
  expect([counts.case, counts.note]).toEqual([51, undefined]);
};

test.each(
  Object.entries({
    'a backup file': ({ store }) => saveBackupFile(store),
    'a cloud backup': ({ store, session }) => backUpNow(store, session),
    'an export': ({ store }) => exportEverything(store, () => {}),
    'a restore': ({ store, session }) => restoreBackup(store, session, backupId),
    'an import': ({ store }) => runImport(store, { name: 'cases.csv', bytes: Buffer.from('Title,Court\nAbbott estate,Probate\n') }, {}),
    'deleting a case': (device) => device.remove(caseId),
    'archiving a case': (device) => device.store.write(async (draft) => archiveCase(draft, await device.get(caseId))),
    'deleting the account': ({ store, session }) => deleteAccount(store, session),
  })
)('%s waits until the first download is whole', async (what, act) => {
  await downloadHalf();
  await expect(act(fresh)).rejects.toThrow('has not downloaded all of your planner');
  await syncAll(fresh, a);
  expect(await countReview(a.store)).toBe(0);
  await act(fresh);
});

test('what was entered during the download can be deleted at once', async () => {
  await downloadHalf();
  const id = await fresh.add('case', { title: 'A slip' });
  await fresh.remove(id);
  expect(await fresh.get(id)).toBeNull();
});

describe.each([true, false])('with a checkpoint: %s', (withCheckpoint) => {
  test.each([1, 2, 3])('a case that is deleted elsewhere at request %d of a download stays deleted', async (at) => {
    await openPractice({ withCheckpoint });
    expect((await recordSync(fresh, (request, send, index) => (index === at ? cutConnection() : send()))).error).toBeDefined();
    await a.remove(caseId);
    await syncAll(a, fresh);
    expect([await fresh.get(caseId), await a.get(caseId), await countReview(fresh.store)]).toEqual([null, null, 0]);
  });
});

test('a device with records of its own is partial from signing in, unless it made the account', async () => {
  await openPractice();
  await fresh.add('case', { title: 'Its own' });
  await enterAccount(fresh.store, { ...fresh.session, codeUnconfirmed: true });
  expect(await isPartial(fresh.store)).toBe(false);

  Object.assign(fresh.session, await account.signIn());
  await enterAccount(fresh.store, fresh.session);
  expect(await isPartial(fresh.store)).toBe(true);
  await fresh.sync();
  expect(await isPartial(fresh.store)).toBe(false);
});

test('signing out leaves it partial, until the user keeps what is here, which is all that had come in', async () => {
  await downloadHalf();
  await leaveAccount(fresh.store);
  expect(await isPartial(fresh.store)).toBe(true);
  await stopAwaitingDownload(fresh.store);
  expect([await isPartial(fresh.store), (await countRecords(fresh.store)).note]).toEqual([false, 1]);
});
