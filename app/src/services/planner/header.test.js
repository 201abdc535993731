import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { HEADER } from '../../../test/courtDay';
import { openBackupFile, saveBackupFile } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { HEADER_ID } from '../../rules/entities/header';
import { removeData } from '../cloud/removeData';
import { restoreCopy } from '../backup/restore';
import { followHeader, saveHeader } from './header';
import { readSetting } from '../platform/settings';

let server;
let phone;
let tablet;
let failures;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

beforeEach(async () => {
  const account = await createTestAccount(server.url);
  [phone, tablet] = [await openDevice(await account.signIn('Phone')), await openDevice(await account.signIn('Tablet'))];
  failures = [];
  followHeader(phone.store, (error) => failures.push(error));
});
afterEach(() => expect(failures).toEqual([]));

const save = async (device, values) => {
  const shown = await device.get(HEADER_ID);
  await device.store.write((draft) => saveHeader(draft, shown, values));
};

/** The phone's AsyncStorage, once the transactions in its queue have ended. */
const stored = () => phone.store.transaction(() => readSetting('header'));

test('AsyncStorage follows a sync, and two headers begun apart are merged', async () => {
  await save(phone, { name: 'Imogen Hale', phone: null });
  await save(tablet, { name: null, phone: '020 7946 0114' });
  await syncAll(tablet, phone);
  expect(await stored()).toEqual({ name: 'Imogen Hale', phone: '020 7946 0114' });
});

test('AsyncStorage follows a restore, and is emptied with the planner', async () => {
  await save(phone, HEADER);
  const backup = await saveBackupFile(phone.store);
  await save(phone, { name: 'Someone else' });
  expect((await stored()).name).toBe('Someone else');
  await restoreCopy(phone.store, await openBackupFile(phone.store, backup));
  expect(await stored()).toEqual(HEADER);
  await removeData(phone.store);
  expect(await stored()).toBeNull();
});

test('a header that was deleted does not come back under a new one', async () => {
  await save(phone, HEADER);
  await phone.remove(HEADER_ID);
  await save(phone, { name: 'New name' });
  expect(await stored()).toEqual({ name: 'New name' });
});
