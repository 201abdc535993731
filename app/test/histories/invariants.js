import { DatabaseSync } from '@photostructure/sqlite';
import assert from 'assert';
import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import { join } from 'path';
import { request } from '../../src/services/cloud/http';
import { listDay } from '../../src/services/planner/diary/agenda';
import { runSync } from '../../src/services/sync/engine';
import { openWire } from '../../src/services/sync/wire';
import { datesOf, readScreen, valuesIn } from './screen';

const isScheduled = ({ state }) => state === 'scheduled';

/** Holds on every device at every moment. */
export const checkNoChainIsDead = async ({ oracle }, device) => {
  for (const { hearings, ended } of oracle.chainsOn(await readScreen(device))) {
    const isAlive = hearings.some((hearing) => isScheduled(hearing) || hearing.dispute || hearing.contested);
    assert(isAlive || ended, `Invariant 4: nobody ended the chain of ${hearings[0].id}, which has no live hearing`);
  }
};

const checkOneLiveHearing = ({ live }) => {
  const firstOf = (hearing) => (live.has(hearing.previousId) ? firstOf(live.get(hearing.previousId)) : hearing.id);
  const undisputed = [...live.values()].filter((record) => record.entity === 'hearing' && isScheduled(record) && !record.dispute);
  for (const [first, hearings] of Object.entries(groupBy(undisputed, firstOf)))
    assert(hearings.length === 1, `Invariant 4: the chain of ${first} has two live hearings, and nobody is asked`);
};

const checkNothingIsLost = async ({ oracle }, { store }, screen) => {
  const lacking = (values, found) => [...values].filter((value) => !found.has(value));
  assert.deepEqual(lacking(oracle.owed, valuesIn(screen.shown)), [], 'Invariant 1: a write that nobody replaced or deleted is not shown');
  assert.deepEqual(lacking(oracle.kept, valuesIn(screen.shown, screen.deleted)), [], 'Invariant 9: a text that nobody replaced is nowhere');
  for (const record of screen.shown.values()) {
    for (const date of datesOf(record)) {
      const onThatDay = (await listDay(store, date)).some(({ item }) => item.id === record.id);
      assert(onThatDay, `Invariant 1: ${record.id} is missing from ${date}`);
    }
  }
};

// Beside the records, what is derived from several at once, which must not hang on the order in which they arrived.
const DERIVED = [
  `SELECT * FROM tallies WHERE kind != 'count'`,
  'SELECT id, day, time, counted, open FROM agenda JOIN records USING (key) ORDER BY id, day',
  ...['watchList', 'outOfStep', 'reminders', 'lookups'].map((table) => `SELECT id FROM ${table} JOIN records USING (key) ORDER BY id`),
];

export const readAll = async ({ oversized }, device) => ({
  records: sortBy(
    [...(await readScreen(device)).live.values()].filter(({ id }) => !oversized.has(id)),
    'id'
  ),
  derived: JSON.stringify(await Promise.all(DERIVED.map((sql) => device.store.all(sql)))),
});

export const checkDevicesAgree = async (world, expected, complaint) => {
  for (const device of world.devices) {
    const { records, derived } = await readAll(world, device);
    assert.deepStrictEqual(records, expected.records, complaint);
    assert.equal(derived, expected.derived, `${complaint}, in a total or a list`);
    const unsent = await device.store.all('SELECT id, parked FROM changeLog JOIN records USING (key)');
    const held = unsent.filter(({ id, parked }) => !(parked && world.oversized.has(id)));
    assert.deepEqual(held, [], 'Invariants 2 and 6: a row that the server would take is still queued');
  }
};

/** A checkpoint lacks the tombstones that its maker had purged. */
const checkAgainstServer = async ({ server }, { store, session }) => {
  const db = new DatabaseSync(join(server.dataDir, 'planner.sqlite'), { readOnly: true });
  const rows = db
    .prepare('SELECT record_id AS id, version, entity, data, deleted_at FROM records WHERE user_id = ? ORDER BY record_id')
    .all(session.userId);
  db.close();
  const pulled = await store.all('SELECT id, version, document FROM records ORDER BY id');
  const { unseal } = await openWire(session, {});
  const stored = rows
    .filter(({ id, deleted_at: deletedAt }) => deletedAt === null || pulled.some((row) => row.id === id))
    .map(({ id, version, entity, data }) => ({ id, version, document: unseal({ recordId: id, entity, data }) }));
  assert.deepEqual(pulled, stored, 'Invariant 5: a complete pull differs from the server’s table');
  assert(!JSON.stringify(stored).includes('per-device'), 'Invariant 7: a per-device field left the device');
};

const checkStrangerGetsNothing = async ({ stranger, devices: [{ store }] }) => {
  await assert.rejects(runSync(store, stranger), { code: 'other_account' }, 'Invariant 7: a store synced with another account');
  assert.deepEqual((await request(stranger, 'get', '/sync/pull')).rows, [], 'Invariant 7: another account holds records');
};

/** For when sync has settled, and a `fresh` device has had its first download. */
export const checkSettled = async (world, fresh) => {
  const screen = await readScreen(fresh);
  await checkNothingIsLost(world, fresh, screen);
  await checkDevicesAgree(world, await readAll(world, fresh), 'Invariant 2: two devices differ');
  checkOneLiveHearing(screen);
  await checkNoChainIsDead(world, fresh);
  await checkAgainstServer(world, fresh);
  await checkStrangerGetsNothing(world);
};
