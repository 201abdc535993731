import { readFileSync, mkdtempSync, readdirSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { keychain } from 'react-native-keychain';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { fillPlanner, openBackupFile, saveBackupFile } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { HEADER_ID } from '../../rules/entities/header';
import { restoreCopy } from '../backup/restore';
import { readDeviceId } from '../store/stamps';
import { enterAccount, findOtherOwner, leaveAccount } from './membership';
import { readSession, saveSession } from './session';

let server, account;

beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => (account = await createTestAccount(server.url)));

test('removing the data leaves no word of it, nor the device’s id, in the store’s files', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'planner-removed-'));
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  const phone = await openDevice(await account.signIn(), { file: join(folder, 'store.sqlite') });
  const { meeting } = await fillPlanner(phone.store);
  const file = await saveBackupFile(phone.store);
  await phone.remove(meeting);
  await restoreCopy(phone.store, await openBackupFile(phone.store, file));
  await phone.sync();
  const words = new RegExp(`smith|whitlock|exhibits|directions|conference|imogen|example\\.org|lastRestore|${await readDeviceId(phone.store)}`, 'i');
  expect(onDisk()).toMatch(words);

  await leaveAccount(phone.store, { removing: true });
  expect(onDisk().match(words)?.[0]).toBeUndefined();
  await phone.store.close();
  rmSync(folder, { recursive: true });
});

test('what is typed after removing the data does not silently replace what this device wrote before', async () => {
  const phone = await openDevice(await account.signIn());
  await fillPlanner(phone.store);
  await phone.sync();
  await leaveAccount(phone.store, { removing: true });
  await phone.add('header', { name: 'I. Hale' }, { id: HEADER_ID });
  await syncAll(phone);
  const header = await phone.get(HEADER_ID);
  expect([header.practiceName, header.conflicts.name.length]).toEqual(['Hale Chambers', 2]);
});

test('even the deleted records of another account need a choice, and without one nothing is sent', async () => {
  const phone = await openDevice(await account.signIn());
  await phone.remove(await phone.add('case', { title: 'Smith v. Roe' }));
  await phone.sync();
  const session = await (await createTestAccount(server.url)).signIn();
  expect(await findOtherOwner(phone.store, session.userId)).toMatchObject({ email: phone.session.email });

  await enterAccount(phone.store, session);
  const other = await openDevice(session);
  Object.assign(phone.session, session);
  await expect(phone.sync()).rejects.toMatchObject({ code: 'other_account' });
  await other.sync();
  expect(await other.store.all(`SELECT 1 FROM records WHERE entity = 'case'`)).toEqual([]);
});

test('a locked keychain is an error, and a lost key asks for the password', async () => {
  await saveSession(await account.signIn());
  keychain.locked = true;
  await expect(readSession()).rejects.toThrow('not allowed');
  keychain.locked = false;
  expect((await readSession()).refused).toBeUndefined();
  keychain.entries.clear();
  expect((await readSession()).refused).toBe('key_missing');
});
