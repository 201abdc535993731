import { mkdtempSync, rmSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { network } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { startProcess } from '../../../../../api/test/process';
import { createTestAccount, deviceOn, openDevice } from '../../../../test/cloud';
import { resetPhone, returnToForeground } from '../../../../test/phone';
import { addLongNotes } from '../../../../test/planner';
import { readSession, saveSession } from '../../cloud/session';
import { listBackups } from '../../backup/cloudBackups';
import { client, request } from '../../cloud/http';
import { leaveAccount } from '../../cloud/membership';
import { deviceStore } from '../../store/deviceStore';
import { forgetActivity, readActivity } from './activity';
import { readOwner } from '../ownership';
import { countWaiting } from '../position';
import { startSchedule } from './schedule';
import { syncNow } from './thisDevice';
import { takeTurn } from '../turns';

const MINUTE = 60000;

const dataDir = mkdtempSync(join(tmpdir(), 'planner-schedule-'));
let server;
let phone;
let account;
let stop;
let paths;
let reachable;
let hasNews;
let waits;

beforeAll(async () => {
  server = await startProcess({ dataDir });
  client.interceptors.request.use((config) => {
    if (config.url === '/sync/news') {
      waits.push(config);
      // Refused, so that the tests of polling see polling alone.
      return hasNews ? config : { ...config, url: '/sync/nothing' };
    }
    paths.push(config.url);
    return reachable ? config : Promise.reject(new Error('Network Error'));
  });
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
});
afterAll(async () => {
  jest.useRealTimers();
  await server.close();
  rmSync(dataDir, { recursive: true });
});

beforeEach(async () => {
  [paths, waits, hasNews, reachable, network.isConnected] = [[], [], false, true, true];
  await resetPhone();
  forgetActivity();
  phone = deviceOn(await deviceStore());
  await phone.store.transaction((tx) => tx.all(`DELETE FROM meta WHERE name IN ('syncOwner', 'syncPosition')`));
  account = await createTestAccount(server.url);
});
afterEach(() => stop?.());

/** The sync requests that `event` leads to. */
const syncsAfter = async (event) => {
  paths = [];
  await event();
  await new Promise(setImmediate);
  await takeTurn(phone.store, () => {});
  await new Promise(setImmediate);
  return paths.filter((path) => path.startsWith('/sync'));
};

const wait = (ms) => syncsAfter(() => jest.advanceTimersByTime(ms));
const launch = () => syncsAfter(() => (stop = startSchedule(phone.store)));
const signIn = async () => saveSession(await account.signIn());
const addCase = () => phone.add('case', { title: 'Smith v. Roe' });

test('with no account nothing is requested, by the app or by netinfo', async () => {
  await launch();
  await syncsAfter(async () => {
    await addCase();
    network.set(false);
    network.set(true);
    await returnToForeground();
    jest.advanceTimersByTime(5 * MINUTE);
  });
  expect([paths, waits, network.probed]).toEqual([[], [], false]);
});

test('it syncs on signing in, on a return, each minute, and just after an edit; then it backs up', async () => {
  await launch();
  const session = await account.signIn();
  expect(await syncsAfter(() => saveSession(session))).toEqual(['/sync/push']);
  expect(await syncsAfter(returnToForeground)).toEqual(['/sync/pull']);
  expect([await wait(MINUTE - 1), await wait(1)]).toEqual([[], ['/sync/pull']]);
  await wait(5000);
  await addCase();
  expect([await wait(100), await wait(100)]).toEqual([[], ['/sync/push']]);
  expect(await listBackups(session)).toHaveLength(1);
});

test('an edit does not wait for a long backup to end', async () => {
  await addLongNotes(phone.store, await addCase());
  await signIn();
  const editing = client.interceptors.request.use(async (config) => {
    if (config.url === '/backup' && config.data?.part === 1) await addCase();
    return config;
  });
  await launch();
  client.interceptors.request.eject(editing);
  expect(paths.slice(paths.lastIndexOf('/sync/push') - 1, paths.lastIndexOf('/sync/push') + 2)).toEqual(['/backup', '/sync/push', '/backup']);
  expect([await countWaiting(phone.store), (await listBackups(await readSession()))[0].counts.case]).toEqual([0, 1]);
});

test('offline it does not try, and it syncs on reconnecting', async () => {
  await signIn();
  await launch();
  network.set(false);
  await addCase();
  expect(await wait(3 * MINUTE)).toEqual([]);
  expect(await syncsAfter(() => network.set(true))).toEqual(['/sync/push']);
});

test('after a failure it waits 1, 2, 4 … 30 minutes, edits or not, until "Sync now" succeeds', async () => {
  await signIn();
  reachable = false;
  await launch();
  const tries = [];
  for (let minute = 1; minute <= 91; minute++) {
    if (minute === 10) await addCase();
    if ((await wait(MINUTE)).length) tries.push(minute);
  }
  expect([tries, readActivity().error.code]).toEqual([[1, 3, 7, 15, 31, 61, 91], 'unreachable']);

  reachable = true;
  await syncNow(phone.store);
  expect([readActivity().error, await wait(MINUTE)]).toEqual([null, ['/sync/pull']]);
});

test('a refused token leaves the device signed in with its queue, and sync stops asking', async () => {
  await signIn();
  await launch();
  await request(await readSession(), 'post', '/auth/signout');
  await addCase();
  expect([await wait(MINUTE), await wait(MINUTE), await wait(MINUTE)]).toEqual([['/sync/push'], [], []]);
  expect([(await readSession()).refused, await countWaiting(phone.store)]).toEqual([expect.any(String), 1]);
});

describe('with news', () => {
  const until = async (condition) => {
    while (!(await condition())) await new Promise(setImmediate);
  };
  const openWaits = () => waits.filter(({ signal }) => !signal.aborted).length;
  const enter = (state) => syncsAfter(() => appState(state));
  let appState;

  beforeEach(async () => {
    hasNews = true;
    await signIn();
    const { addEventListener } = AppState;
    AppState.addEventListener = (_, listener) => addEventListener(_, (appState = listener));
    await launch();
    AppState.addEventListener = addEventListener;
    await until(openWaits);
  });

  test('another device’s edit arrives while no timer runs', async () => {
    const tablet = await openDevice(await account.signIn('Tablet'));
    const id = await tablet.add('case', { title: 'Doe v. Poe' });
    await tablet.sync();
    await until(() => phone.get(id));
    expect((await phone.get(id)).title).toBe('Doe v. Poe');
  });

  test('out of sight it sends the last edit, waits for nothing, and asks each quarter of an hour', async () => {
    await addCase();
    expect(await enter('background')).toEqual(['/sync/push']);
    expect([openWaits(), await wait(14 * MINUTE), await wait(MINUTE)]).toEqual([0, [], ['/sync/pull']]);
    await enter('active');
    expect(openWaits()).toBe(1);
  });

  test('signing out ends the wait', async () => {
    await syncsAfter(() => leaveAccount(phone.store));
    expect(openWaits()).toBe(0);
  });

  test('it hears at once that the account was deleted, and its deletions stop waiting for it', async () => {
    await request(await account.signIn('Tablet'), 'delete', '/account');
    await until(async () => (await readOwner(phone.store)).gone);
    expect((await readSession()).refused).toBe('account_deleted');
  });
});
