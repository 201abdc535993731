import { DatabaseSync } from '@photostructure/sqlite';
import assert from 'assert';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { join } from 'path';
import { request } from '../../src/services/cloud/http';
import { runSync } from '../../src/services/sync/engine';
import { openWire } from '../../src/services/sync/wire';
import { checkItemsAreFit } from './oracle/fitness';
import { readScreen } from './screen';

/** What holds on a device whether or not it is level with the others. */
export const checkDevice = async ({ oracle }, device) => {
  const screen = await readScreen(device);
  oracle.chains.checkNoneIsDead(screen);
  checkItemsAreFit(screen);
};

// Beside the records, what is derived from several at once, which must not hang on the order in which they arrived.
const DERIVED = [
  `SELECT * FROM tallies WHERE kind != 'count'`,
  'SELECT id, day, time, counted, open FROM agenda JOIN records USING (key) ORDER BY id, day',
  ...['watchList', 'outOfStep', 'reminders', 'lookups'].map(
    (table) => `SELECT '${table}', id, count(*) FROM ${table} JOIN records USING (key) GROUP BY id`
  ),
];

/** No screen tells which edits a merge has shed or passed on, if they change no value, or which deleted one is named once its merge is purged. */
const asCompared = ({ live }) => {
  const records = [...live.values()];
  const inMerges = new Set(records.flatMap(({ id, mergedInto }) => (mergedInto ? [id, mergedInto] : [])));
  const withLiveLinks = (value, name) => (/(Ids|ById|ContactId)$/.test(name) ? [value].flat().filter((id) => live.has(id)) : value);
  return records.map((record) => mapValues(omit(record, 'aliases', inMerges.has(record.id) ? ['seen', 'updatedAt'] : []), withLiveLinks));
};

export const readAll = async ({ oversized }, device) => ({
  records: sortBy(
    asCompared(await readScreen(device)).filter(({ id }) => !oversized.has(id)),
    'id'
  ),
  derived: (await Promise.all(DERIVED.map((sql) => device.store.all(sql)))).flat().map((row) => Object.values(row).join(' ')),
});

export const checkDevicesAgree = async (world, expected, complaint) => {
  for (const device of world.devices) {
    const { records, derived } = await readAll(world, device);
    assert.deepStrictEqual(records, expected.records, complaint);
    assert.deepEqual(derived, expected.derived, `${complaint}, in a total or a list`);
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
  await checkDevice(world, fresh);
  await world.oracle.check(await readScreen(fresh), fresh, world);
  await checkDevicesAgree(world, await readAll(world, fresh), 'Invariant 2: two devices differ');
  await checkAgainstServer(world, fresh);
  await checkStrangerGetsNothing(world);
};
