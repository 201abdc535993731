import { deviceRecordId } from '../../rules/entities/device';
import { CloudError } from '../cloud/http';
import { getRecord } from '../planner/records';
import { readMeta, writeMeta } from '../store/meta';
import { INTRODUCED_AS, noteServerTime, readDeviceId } from '../store/stamps';
import { dropSettledArrivals } from './arrivals';
import { parkKeptAside, retryNewerRows } from './keptAside';
import { claimStore } from './ownership';
import { countWaiting, movePosition, readPosition } from './position';
import { pullChanges } from './pull';
import { applyStagedPull } from './pull/apply';
import { resendContested } from './purge';
import { pushChanges } from './push';
import { readStagedPull } from './staging';
import { takeTurn } from './turns';
import { openWire } from './wire';

const MOST_ROUNDS = 5;
const NO_ROOM = 507;

/** Tells the other devices what this one is called, for "Needs review". It says a name once, as a clone may give the record another. */
const introduceDevice = async (store, name) => {
  const id = deviceRecordId(await readDeviceId(store));
  if (!name || ((await readMeta(store, INTRODUCED_AS)) === name && (await getRecord(store, id)))) return;
  await store.write(async (draft) => {
    await draft.create('device', { name }, { id });
    await writeMeta(draft, INTRODUCED_AS, name);
  });
};

/** A new device cannot know whether its days are empty until it has asked. */
const isBlank = async (tx) => !(await tx.get('SELECT 1 FROM records LIMIT 1')) && !(await readPosition(tx)).syncedAt;

const pushThenPull = async (run) => {
  const reply = await pushChanges(run).catch(async (error) => {
    // A full server takes nothing more, but still has the other devices' changes to give.
    if (error.status === NO_ROOM) await pullChanges(run);
    throw error;
  });
  const hasEverything = reply && reply.serverTime === reply.head && !(await readStagedPull(run.store));
  return hasEverything ? reply : pullChanges(run);
};

/** One run, for a caller that has its turn. Gives the server's `{ lastBackupAt, now }`. */
export const syncInTurn = async (store, session, { signal, onProgress = () => {} }) => {
  const run = { store, onProgress, wire: await openWire(session, { signal, now: store.now }) };
  await store.transaction(async (tx) => {
    await claimStore(tx, session);
    await retryNewerRows(tx);
    if (await isBlank(tx)) await movePosition(tx, { lacking: 'items' });
  });
  await applyStagedPull(run);
  await introduceDevice(store, session.deviceLabel);

  for (let round = 0; round < MOST_ROUNDS; round++) {
    const { lastBackupAt, now, clockOffset, purgedThrough } = await pushThenPull(run);
    const waiting = await store.transaction(async (tx) => {
      await movePosition(tx, { syncedAt: store.now(), lacking: undefined });
      await noteServerTime(tx, { now, clockOffset });
      await dropSettledArrivals(tx);
      await resendContested(tx, purgedThrough, store.now());
      await parkKeptAside(tx);
      return countWaiting(tx);
    });
    if (!waiting) return { lastBackupAt, now };
  }
  throw new CloudError('unsettled');
};

/**
 * Pushes and pulls until the store and the account agree. It may fail or be stopped at any point, and the next run goes on from
 * there. `onProgress` hears `{ step, done, total }`.
 */
export const runSync = (store, session, { onProgress, budgetMs } = {}) =>
  takeTurn(store, (signal) => syncInTurn(store, session, { signal, onProgress }), { budgetMs });
