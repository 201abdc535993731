import { mkdtempSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { AppRegistry } from 'react-native';
import { system } from 'react-native-background-fetch';
import { keychain } from 'react-native-keychain';
import { startProcess } from '../../../../../api/test/process';
import { createTestAccount, deviceOn, openDevice } from '../../../../test/cloud';
import { resetPhone } from '../../../../test/phone';
import { saveSession } from '../../cloud/session';
import { writeSetting } from '../../platform/settings';
import { deviceStore } from '../../store/deviceStore';
import { forgetActivity } from './activity';
import { takeTurn } from '../turns';

jest.mock('react-native-get-random-values', () => ({}));

const dataDir = mkdtempSync(join(tmpdir(), 'planner-background-'));
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation(() => {});
let server;

const startScreen = () => registerComponent.mock.calls[0][1]();

beforeAll(async () => {
  server = await startProcess({ dataDir });
});
afterAll(async () => {
  await server.close();
  rmSync(dataDir, { recursive: true });
});
beforeEach(() => {
  Object.assign(system, { refreshAllowed: true, running: null, finished: [], cut: [] });
  forgetActivity();
});

const loadEntryFile = () => require('../../../../index');

test.each([
  ['android', () => system.headlessTask({ taskId: 'task', timeout: false })],
  ['ios', () => startScreen() && system.onEvent('task')],
])('started in the background on %s, under App lock, it sends and receives, and ends its task itself', async (os, wake) => {
  await resetPhone(os);
  await writeSetting('appLock', { afterMin: 0 });
  const phone = deviceOn(await deviceStore());
  const account = await createTestAccount(server.url);
  const tablet = await openDevice(await account.signIn('Tablet'));
  const theirs = await tablet.add('case', { title: 'Doe v. Poe' });
  await tablet.sync();
  await saveSession(await account.signIn());
  const ours = await phone.add('case', { title: 'Smith v. Roe' });

  system.running = 'task';
  loadEntryFile();
  await wake();
  await tablet.sync();
  expect([(await phone.get(theirs)).title, (await tablet.get(ours)).title]).toEqual(['Doe v. Poe', 'Smith v. Roe']);
  expect([system.finished, system.cut]).toEqual([['task'], []]);
});

test('a locked keychain, a timeout and a refused registration each leave the system answered', async () => {
  await resetPhone();
  loadEntryFile();
  system.refreshAllowed = false;
  startScreen();
  keychain.locked = true;
  await system.onEvent('locked');
  await system.onTimeout('late');
  await system.headlessTask({ taskId: 'late again', timeout: true });
  expect([system.finished, system.config.minimumFetchInterval]).toEqual([['locked', 'late', 'late again'], 15]);
});

test('a run’s budget ends by the clock, though no timer fires', async () => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  const afterMs = (signal, ms) => {
    jest.setSystemTime(Date.now() + ms);
    return signal.aborted;
  };
  const seen = await takeTurn({}, (signal) => [afterMs(signal, 19999), afterMs(signal, 1)], { budgetMs: 20000 });
  jest.useRealTimers();
  expect(seen).toEqual([false, true]);
});
