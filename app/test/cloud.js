// Simulated devices: the real store and sync engine, several in one process. Nothing here needs Jest; see forNode.js.
import { toBase64 } from '@exodus/bytes/base64.js';
import { v4 as uuid } from 'uuid';
import { request } from '../src/services/cloud/http';
import { randomBytes } from '../src/services/cloud/sealing';
import { getRecord } from '../src/services/planner/records';
import { runSync } from '../src/services/sync/engine';
import { openTestStore } from './sqlite';

const anyKey = () => toBase64(randomBytes(32));

/** A new account at `server`, with made-up keys in place of a password's. Each `signIn(deviceLabel)` gives another session. */
export const createTestAccount = async (server) => {
  const accountKey = randomBytes(32);
  const credentials = { email: `${uuid()}@example.org`, signInKey: anyKey() };
  const keys = { kdfVersion: 1, wrappedKey: anyKey(), recoveryKey: anyKey(), recoveryWrappedKey: anyKey() };
  await request({ server }, 'post', '/auth/signup', { body: { ...credentials, ...keys, deviceLabel: 'First' } });

  const signIn = async (deviceLabel = 'Phone') => {
    const { token, userId, email } = await request({ server }, 'post', '/auth/signin', { body: { ...credentials, deviceLabel } });
    return { server, token, userId, email, accountKey, deviceLabel };
  };
  return { signIn };
};

export const deviceOn = (store, session) => ({
  store,
  session,
  sync: (options) => runSync(store, session, options),
  get: (id) => getRecord(store, id),
  add: (entity, values, options) => store.write((draft) => draft.create(entity, values, options)),
  edit: (id, changes) => store.write(async (draft) => draft.update(await getRecord(draft, id), changes)),
  remove: (id) => store.write((draft) => draft.remove(id)),
});

/** A device with a store of its own. `file` and `now` are those of `openTestStore`. */
export const openDevice = async (session, { file, now } = {}) => deviceOn(await openTestStore({ file, now }), session);

/** Syncs the devices in turn, twice over, after which they agree. */
export const syncAll = async (...devices) => {
  for (const device of [...devices, ...devices]) await device.sync();
};

/** Two devices of a new account that both hold one case with one hearing. `now` is their clock, and `a`'s is `skew` ahead of it. */
export const openPair = async (server, { now = Date.now, skew = 0 } = {}) => {
  const account = await createTestAccount(server);
  const a = await openDevice(await account.signIn('Phone'), { now: () => now() + skew });
  const b = await openDevice(await account.signIn('Tablet'), { now });
  const caseId = await a.add('case', { title: 'Smith v. Roe' });
  const hearingId = await a.add('hearing', { date: '2027-03-03', time: '09:30' }, { parentId: caseId });
  await syncAll(a, b);
  return { account, a, b, caseId, hearingId };
};

export const addCases = ({ store }, count) =>
  store.write(async (draft) => {
    for (let number = 1; number <= count; number++) await draft.create('case', { title: `Matter ${number}` });
  });
