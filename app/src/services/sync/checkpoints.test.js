import { statSync } from 'fs';
import { join } from 'path';
import { addCases, openDevice, openPair } from '../../../test/cloud';
import { cutConnection, recordSync } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { HOUR_MS } from '../../rules/calendar/milliseconds';
import { toBase64 } from '@exodus/bytes/base64.js';
import { randomBytes } from '../cloud/sealing';
import { countRecords } from '../planner/records';
import { countReview } from '../planner/review';
import { forgetSlots, loadSlots } from '../store/slots';
import { leaveCheckpointIfDue } from './checkpoints';
import { countUnsent, readPosition } from './position';
import { readPart, unpackBlock } from './pull/blocks';
import { TOMBSTONE_MS } from './purge';
import { openWire } from './wire';

let server;
let clock = Date.UTC(2027, 0, 4);
const now = () => (clock += 10);

beforeAll(async () => {
  server = await startTestServer({ now, limits: { pullRows: 100 } });
});
afterAll(() => server.close());

const leaveCheckpoint = async (device) => {
  clock += HOUR_MS;
  await leaveCheckpointIfDue(device.store, device.session, { ...(await device.sync()), worthwhile: 1 });
};

/** Its notes do not compress, and so take several parts. */
const practice = async () => {
  const pair = await openPair(server.url, { now });
  await addCases(pair.a, 450);
  const noteIds = [];
  for (let count = 0; count < 8; count++)
    noteIds.push(await pair.a.add('note', { parentType: 'case', text: toBase64(randomBytes(45000)) }, { parentId: pair.caseId }));
  await leaveCheckpoint(pair.a);
  return { ...pair, noteIds, fresh: await openDevice(await pair.account.signIn(), { now }) };
};

const rowsIn = ({ store }) => store.all('SELECT id, version, document FROM records ORDER BY id');
const isPart = ({ url }) => url.startsWith('/sync/checkpoint/');
const countPulls = (requests) => requests.filter(({ url }) => url === '/sync/pull').length;

const expectLevel = async (fresh, other) => {
  await other.sync();
  expect(await rowsIn(fresh)).toEqual(await rowsIn(other));
  expect([await countUnsent(fresh.store), await countReview(fresh.store), (await readPosition(fresh.store)).lacking]).toEqual([0, 0, undefined]);
};

test('a new device starts from the checkpoint, and ends with what was edited and deleted since', async () => {
  const { a, fresh, hearingId, noteIds } = await practice();
  await a.edit(hearingId, { date: '2027-03-04' });
  await a.edit(noteIds[0], { text: 'Shorter' });
  await a.remove(noteIds[1]);
  await a.sync();
  const { requests } = await recordSync(fresh);
  expect([requests.filter(isPart).length > 2, countPulls(requests)]).toEqual([true, 2]);
  await expectLevel(fresh, a);
});

test('no day passes for complete before it is, and the days are complete before the notes are in', async () => {
  const { a, fresh, hearingId } = await practice();
  await a.edit(hearingId, { date: '2027-03-04' });
  await a.sync();
  const moments = [];
  const look = async (tx) => [(await readPosition(tx)).lacking, (await fresh.get(hearingId))?.date, (await countRecords(tx)).note ?? 0];
  await fresh.sync({ onProgress: () => moments.push(fresh.store.transaction(look)) });
  const seen = await Promise.all(moments);
  expect(seen).toContainEqual(['items', '2027-03-03', 0]);
  expect(seen).toContainEqual(['rest', '2027-03-04', 0]);
  expect(seen.filter(([lacking, date]) => lacking !== 'items' && date !== '2027-03-04')).toEqual([]);
});

test('a save during a large pull is stored before the pull ends, and is sent', async () => {
  const { a, b, hearingId } = await practice();
  let saving;
  const save = () => b.edit(hearingId, { room: '4' }).then(async () => (await readPosition(b.store)).lacking);
  await b.sync({ onProgress: ({ step }) => step === 'saving' && (saving ??= save()) });
  expect(await saving).toBe('items');
  await expectLevel(b, a);
  expect((await a.get(hearingId)).room).toBe('4');
});

test('a cut download goes on with the part that it lacked', async () => {
  const { a, fresh } = await practice();
  await recordSync(fresh, (request, send) => (request.params?.part === 2 ? cutConnection() : send()));
  expect((await recordSync(fresh)).requests[0].params).toEqual({ part: 2 });
  await expectLevel(fresh, a);
});

test('a checkpoint that is replaced halfway, or has a part that does not open, costs only time', async () => {
  const { account, a, fresh } = await practice();
  await recordSync(fresh, (request, send) => (request.params?.part === 2 ? cutConnection() : send()));
  await addCases(a, 150);
  await leaveCheckpoint(a);
  await fresh.sync();
  await expectLevel(fresh, a);

  const other = await openDevice(await account.signIn(), { now });
  const { error } = await recordSync(other, (request, send) => {
    if (request.params?.part === 1) request.params.part = 0;
    return send();
  });
  expect(error).toBeUndefined();
  await expectLevel(other, a);
});

test.each([0, 1, 2])('a checkpoint that is said to end after %d of its parts is not believed', async (parts) => {
  const { a, fresh } = await practice();
  await recordSync(fresh, async (request, send) => {
    const reply = await send();
    return request.url === '/sync/checkpoint' ? { ...reply, data: reply.data.replace(/"parts":\d+/, `"parts":${parts}`) } : reply;
  });
  await expectLevel(fresh, a);
});

test('a checkpoint holds nothing that is deleted, and a new device has that all the same', async () => {
  const { a, fresh, caseId } = await practice();
  await a.remove(caseId);
  await addCases(a, 150);
  await leaveCheckpoint(a);

  const wire = await openWire(a.session, { now });
  const { checkpoint } = await wire.describeCheckpoint();
  const rows = readPart(await wire.fetchPart(checkpoint, 0)).blocks.flatMap(({ packed }) => unpackBlock(packed));
  expect([checkpoint.parts, rows.filter(({ entity }) => entity === 'case').length]).toEqual([1, 600]);
  expect(JSON.stringify(rows)).not.toContain('Smith v. Roe');
  expect((await recordSync(fresh)).requests.some(isPart)).toBe(true);
  await expectLevel(fresh, a);
});

test('a checkpoint from before a purge does not bring back what was deleted', async () => {
  const { a, fresh, hearingId } = await practice();
  await a.remove(hearingId);
  await a.sync();
  clock += TOMBSTONE_MS + 1000;
  await server.purge();
  await fresh.sync();
  expect([await fresh.get(hearingId), (await countRecords(fresh.store)).case]).toEqual([null, 451]);
});

test('a device that lacks a record leaves no checkpoint', async () => {
  const { account, a, hearingId } = await openPair(server.url, { now });
  await addCases(a, 150);
  await a.store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [hearingId])));
  await leaveCheckpoint(a);
  const fresh = await openDevice(await account.signIn(), { now });
  expect((await recordSync(fresh)).requests.filter(isPart)).toEqual([]);
  expect(await fresh.get(hearingId)).not.toBeNull();
});

test('the log that a large transaction leaves is cut back', async () => {
  const file = join(server.dataDir, '../large.sqlite');
  const device = await openDevice(null, { file });
  const parentId = await device.add('case', { title: 'Smith v. Roe' });
  await device.store.write(async (draft) => {
    for (let count = 0; count < 60; count++) await draft.create('note', { parentType: 'case', text: 'word '.repeat(19000) }, { parentId });
  });
  expect(statSync(`${file}-wal`).size).toBeGreaterThan(10e6);
  await device.edit(parentId, { court: 'High Court' });
  expect(statSync(`${file}-wal`).size).toBeLessThan(5e6);
  await device.store.close();
});

test('a deletion that was purged after the checkpoint was left is not on a new device', async () => {
  const { a, fresh, hearingId } = await practice();
  await a.remove(hearingId);
  await addCases(a, 150);
  await leaveCheckpoint(a);
  clock += TOMBSTONE_MS + 1000;
  await server.purge();
  expect((await recordSync(fresh)).requests.some(isPart)).toBe(true);
  expect(await fresh.store.all('SELECT id FROM records WHERE deletedAt IS NOT NULL')).toEqual([]);
});
