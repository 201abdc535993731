import { mkdtempSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { values } from '@react-native-async-storage/async-storage';
import { documents } from '@react-native-documents/picker';
import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import Config from 'react-native-config';
import { FileSystem } from 'react-native-file-access';
import { keychain } from 'react-native-keychain';
import { printer } from 'react-native-print';
import { shareSheet } from 'react-native-share';
import { startProcess } from '../../../../api/test/process';
import { launchPhone, press, type } from '../../../test/phone';
import { fillPlanner, PASSPHRASE, shownIn } from '../../../test/planner';

const EMAIL = 'imogen@example.org';
const PASSWORD = 'four words of law';

const dataDir = mkdtempSync(join(tmpdir(), 'planner-phone-'));
let server;

beforeAll(async () => {
  server = await startProcess({ dataDir });
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  Config.API_URL = server.url;
});
afterAll(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});

const openSettings = async (os) => {
  const store = await launchPhone({ os });
  await press('Settings', 'tab');
  return store;
};

const submit = async (form) => {
  await press(form);
  await type('E-mail', EMAIL);
  await type('Password', PASSWORD);
  await press(form);
};

test('an account made on one phone keeps its key in the keychain, fills another phone, and is deleted from there', async () => {
  const first = await openSettings('ios');
  await fillPlanner(first);
  await submit('Create account');
  const code = (await screen.findByText(/^\w{4}(-\w{4}){7}$/)).props.children;
  await press('Print');
  await press('Share');
  expect(printer.jobs).toHaveLength(1);
  expect(shareSheet.shared).toMatchObject([{ message: expect.stringContaining(code) }]);
  await press('Continue');
  await screen.findByText(/^Last backup/);

  const settings = [...values.values()].join();
  expect(JSON.parse(values.get('account'))).toMatchObject({ email: EMAIL, token: expect.any(String), deviceLabel: 'iPhone' });
  for (const secret of [keychain.entries.get('account').password, 'accountKey', PASSWORD, code]) expect(settings).not.toContain(secret);
  const planner = await shownIn(first);
  screen.unmount();

  const second = await openSettings('ios');
  await submit('Sign in');
  await screen.findByText(/^Last synced/);
  expect(await shownIn(second)).toEqual(planner);

  await press('Delete cloud account');
  await type('Type DELETE to confirm', 'DELETE');
  await press('Delete');
  await screen.findByRole('button', { name: 'Create account' });
  expect([values.has('account'), keychain.entries.has('account')]).toEqual([false, false]);
  expect(await shownIn(second)).toEqual(planner);
});

test('a backup file goes out and comes back through the document picker, and leaves no copy in the cache', async () => {
  const first = await openSettings('android');
  await fillPlanner(first);
  await press('Save backup file');
  await type('Passphrase', PASSPHRASE);
  await type('Type it again', PASSPHRASE);
  await press('Save');
  await screen.findByText(/^Last saved/);
  const planner = await shownIn(first);
  screen.unmount();

  const second = await openSettings('ios');
  await press('Restore from file');
  [documents.toPick] = documents.saved;
  await press('Restore from file');
  await type('Passphrase', PASSPHRASE);
  await press('Continue');
  await press('Restore');
  await screen.findByText('Restored: 10 records changed');
  expect(await shownIn(second)).toEqual(planner);
  expect([...FileSystem.files.keys()]).toEqual([]);
});
