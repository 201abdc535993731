// One history's server, devices and clock.
import { join } from 'path';
import { addDays } from '../../src/rules/calendar/dates';
import { openStore } from '../../src/services/store/openStore';
import { createTestAccount, deviceOn } from '../cloud';
import { startTestServer } from '../server';
import { connectSqlite } from '../sqlite';
import { Oracle } from './oracle';

export const CRASH = 'The app was killed.';

/** From `crashAfter(count)` statements on, only a rollback gets through, as when SQLite opens the file after a kill. */
const openMortalDevice = async (session, now, file) => {
  const connection = connectSqlite(file);
  let left = Infinity;
  const all = (sql, params) => (left-- > 0 || sql === 'ROLLBACK' ? connection.all(sql, params) : Promise.reject(new Error(CRASH)));
  const device = deviceOn(await openStore({ ...connection, all }, { now }), session);
  return { ...device, crashAfter: (count) => (left = count), restart: () => (left = Infinity) };
};

/** Pages are short and the row limit is low, so that a small planner meets both. */
export const openWorld = async ({ skews, pullRows }) => {
  let clock = Date.UTC(2027, 0, 4);
  let counter = 0;
  const now = () => (clock += 10);
  const server = await startTestServer({ now, limits: { pullRows, rowBytes: 15000 } });
  const account = await createTestAccount(server.url);
  // All sign in now, as a rollback would take later tokens away.
  const spare = { copy: await account.signIn('Copy'), fresh: await account.signIn('Fresh') };
  const stranger = await (await createTestAccount(server.url)).signIn();
  const devices = [];
  for (const [index, skew] of skews.entries()) devices.push(await openMortalDevice(await account.signIn(`Device ${index}`), () => now() + skew));

  return {
    server,
    devices,
    stranger,
    oracle: new Oracle(),
    /** In the order of their creation, so that a seed always picks the same. */
    ids: [],
    oversized: new Set(),
    nextText: () => `text ${++counter}`,
    nextDate: () => addDays('2027-06-01', ++counter),
    wait: (ms) => (clock += ms),

    copyDevice: async ({ store }) => {
      if (devices.length > skews.length) return;
      const file = join(server.dataDir, '../copy.sqlite');
      await store.all('VACUUM INTO ?', [file]);
      devices.push(await openMortalDevice(spare.copy, now, file));
    },
    addFreshDevice: async () => devices.push(await openMortalDevice(spare.fresh, now)),

    close: async () => {
      for (const { store } of devices) await store.close();
      await server.close();
    },
  };
};
