import assert from 'assert';
import { DatabaseSync } from '@photostructure/sqlite';
import { join } from 'path';
import { listDay } from '../../src/services/planner/agenda';
import { request } from '../../src/services/cloud/http';
import { runSync } from '../../src/services/sync/engine';
import { openWire } from '../../src/services/sync/wire';
import { datesShown, readScreen } from './oracle';

const byId = (one, other) => (one.id < other.id ? -1 : 1);

/** Holds on every device at every moment. */
export const checkNoChainIsDead = async ({ oracle }, { store }) => {
  for (const { live, inReview, ended } of oracle.chainsOn(await readScreen(store)))
    assert(live + inReview > 0 || ended, 'Invariant 4: a chain that nobody ended has no live hearing');
};

const checkNothingIsLost = async ({ oracle }, { store }, screen) => {
  assert.deepEqual(oracle.lostOn(screen), [], 'Invariant 1: a write that nobody replaced or deleted is not shown');
  for (const record of screen.values()) {
    for (const date of datesShown(record)) {
      const onThatDay = (await listDay(store, date)).some(({ item }) => item.id === record.id);
      assert(onThatDay, 'Invariant 1: an item is missing from one of its days');
    }
  }
};

const checkDevicesAgree = async ({ devices, oversized }, expected) => {
  const comparable = (screen) => JSON.parse(JSON.stringify([...screen.values()].filter(({ id }) => !oversized.has(id)).sort(byId)));
  for (const { store } of devices) {
    assert.deepEqual(comparable(await readScreen(store)), comparable(expected), 'Invariant 2: two devices differ');
    const unsent = await store.all('SELECT id, parked FROM changeLog JOIN records USING (key)');
    const held = unsent.filter(({ id, parked }) => !(parked && oversized.has(id)));
    assert.deepEqual(held, [], 'Invariants 2 and 6: a row that the server would take is still queued');
  }
};

const checkAgainstServer = async ({ server }, { store, session }) => {
  const db = new DatabaseSync(join(server.dataDir, 'planner.sqlite'), { readOnly: true });
  const rows = db.prepare('SELECT record_id AS id, version, entity, data FROM records WHERE user_id = ? ORDER BY record_id').all(session.userId);
  db.close();
  const pulled = await store.all('SELECT id, version, document FROM records ORDER BY id');
  const { unseal } = await openWire(session, {});
  const stored = rows.map(({ id, version, entity, data }) => ({ id, version, document: unseal({ recordId: id, entity, data }) }));
  assert.deepEqual(pulled, stored, 'Invariant 5: a complete pull differs from the server’s table');
  assert(!JSON.stringify(stored).includes('per-device'), 'Invariant 7: a per-device field left the device');
};

const checkStrangerGetsNothing = async ({ stranger, devices: [{ store }] }) => {
  await assert.rejects(runSync(store, stranger), { code: 'other_account' }, 'Invariant 7: a store synced with another account');
  assert.deepEqual((await request(stranger, 'get', '/sync/pull')).rows, [], 'Invariant 7: another account holds records');
};

/** For when sync has settled. The last device is a fresh one. */
export const checkSettled = async (world) => {
  const fresh = world.devices.at(-1);
  const screen = await readScreen(fresh.store);
  await checkNothingIsLost(world, fresh, screen);
  await checkDevicesAgree(world, screen);
  for (const { live } of world.oracle.chainsOn(screen)) assert(live <= 1, 'Invariant 4: a chain has two live hearings');
  await checkNoChainIsDead(world, fresh);
  await checkAgainstServer(world, fresh);
  await checkStrangerGetsNothing(world);
};
