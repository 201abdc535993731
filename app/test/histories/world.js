// One history's server, devices and clock.
import { join } from 'path';
import { addDays } from '../../src/rules/calendar/dates';
import { openStore } from '../../src/services/store/openStore';
import { createTestAccount, deviceOn } from '../cloud';
import { startTestServer } from '../server';
import { connectSqlite } from '../sqlite';
import { borrowConnection } from './connections';
import { Oracle } from './oracle';
import { seededBytes, seedIds } from './seededIds';

export const CRASH = 'The app was killed.';

/** From `crashAfter(count)` statements on, only a rollback gets through, as when SQLite opens the file after a kill. */
const openMortalDevice = async (name, session, { now, file }) => {
  const sqlite = file ? connectSqlite(file) : await borrowConnection();
  let left = Infinity;
  const connection = {
    ...sqlite,
    all: (sql, params) => (left-- > 0 || sql === 'ROLLBACK' ? sqlite.all(sql, params) : Promise.reject(new Error(CRASH))),
  };
  const device = { name, session, lastRead: new Map(), crashAfter: (count) => (left = count), restart: () => (left = Infinity) };
  device.useSession = (next) => Object.assign(device, deviceOn(device.store, next));
  device.launch = async () => Object.assign(device, deviceOn(await openStore(connection, { now }), device.session));
  await device.launch();
  // SQLite draws a new store's id.
  if (!file) await sqlite.all('UPDATE device SET id = ?', [seededBytes(8).toString('hex')]);
  return device;
};

/** Pages are short and the row limit is low, so that a small planner meets both. `played(name)` hears of each action that took place. */
export const openWorld = async ({ idSeed, skews, pullRows, steps }, played) => {
  seedIds(idSeed);
  let clock = Date.UTC(2027, 0, 4);
  let counter = 0;
  const now = () => (clock += 10);
  const server = await startTestServer({ now, limits: { pullRows, rowBytes: 15000 } });
  const account = await createTestAccount(server.url);
  // All sign in now, as a rollback would take later tokens away.
  const signInFor = (pattern, name) => steps.some(({ event = '' }) => pattern.test(event)) && account.signIn(name);
  const spare = { clone: await signInFor(/clone/, 'Clone'), again: await signInFor(/And.*In/, 'Again'), fresh: await account.signIn() };
  const stranger = await (await createTestAccount(server.url)).signIn();
  const devices = [];
  for (const [index, skew] of skews.entries()) {
    const options = { now: () => now() + skew };
    devices.push(await openMortalDevice('ABC'[index], await account.signIn(`Device ${index}`), options));
  }
  const numbers = new Map();
  const lines = [];

  const world = {
    server,
    devices,
    stranger,
    spare,
    mayRollBack: steps.some(({ event }) => event === 'rollBackServer'),
    played,
    now,
    oracle: new Oracle(),
    oversized: new Set(),
    /** Records are numbered in the order of their creation, so that a seed always picks the same. */
    numberOf: (id) => numbers.get(id) ?? numbers.set(id, numbers.size + 1).size,
    nextText: () => `text-${++counter}`,
    nextDate: () => addDays('2027-06-01', ++counter * 2),
    wait: (ms) => (clock += ms),

    log: ({ name }, line) => lines.push(`${name}: ${line}`),
    /** What has happened so far, and then `ending`, with each id as its number. */
    tell: (ending) => [...lines, ending].join('\n').replace(/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g, (id) => `#${world.numberOf(id)}`),

    cloneDevice: async ({ store }) => {
      if (devices.length > skews.length) return;
      const file = join(server.dataDir, '../clone.sqlite');
      await store.all('VACUUM INTO ?', [file]);
      devices.push(await openMortalDevice('Clone', spare.clone, { now, file }));
    },
    addFreshDevice: async () => devices[devices.push(await openMortalDevice('Fresh', { ...spare.fresh, deviceLabel: undefined }, { now })) - 1],

    close: async () => {
      for (const { store } of devices) await store.close();
      await server.close();
    },
  };
  return world;
};
