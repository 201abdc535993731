import { describeFailure } from '../../rules/words/failures';
import { readdirSync, readFileSync } from 'fs';
import { join } from 'path';
import { attach, bytesOf, pdfBytes, transfer } from '../../../test/attachments';
import { openDevice, openPair, syncAll } from '../../../test/cloud';
import { cutConnection, htmlReply, interfering } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { CHUNK_BYTES } from '../../rules/attachments/chunks';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { backUpNow, restoreBackup } from '../backup/cloudBackups';
import { freeSpace, gatherFiles } from './keepInStep';
import { getAttachment, listLacking, listOnlyHere, readSpace } from './lists';
import { transfersOf, watchTransfer } from './transfers';

const ORDER = pdfBytes();
const BUNDLE = pdfBytes(20 * CHUNK_BYTES);

let server, time, account, a, b, caseId, hearingId;
beforeAll(async () => {
  server = await startTestServer({ now: () => time ?? 0, limits: { filesBytes: 4e6 } });
});
afterAll(() => server.close());
beforeEach(async () => {
  // The pair's hearing is two months ahead.
  time = Date.UTC(2027, 0, 3, 12);
  ({ account, a, b, caseId, hearingId } = await openPair(server.url, { now: () => time }));
});

const isChunk = ({ url }) => /^\/files\/./.test(url);
const holds = async (device, id, bytes) => expect((await bytesOf(device, id)).equals(bytes)).toBe(true);
const placeOn = async ({ store }, id) => (await getAttachment(store, id)).place;
const chunksOn = async (device, id) => device.store.vault.files.get((await device.get(id)).file.id);

const share = async (parentId, bytes, name) => {
  const id = await attach(a.store, parentId, bytes, name);
  await syncAll(a, b);
  await transfer(a);
  return id;
};

/** Runs `work` on a connection that breaks after `most` chunks. Gives how many went through, and the failure. */
const cutAfter = async ({ session }, most, work) => {
  let moved = 0;
  const handler = (request, send) => (!isChunk(request) || moved++ < most ? send() : cutConnection());
  const failure = await interfering(session, handler, work).then(
    () => undefined,
    ({ code }) => code
  );
  return { moved: Math.min(moved, most), failure };
};

test('a document says where it is at each step, and the server sees neither its name nor its words', async () => {
  const words = Buffer.alloc(200000, 'Without prejudice. ');
  const id = await attach(a.store, hearingId, words, 'Secret settlement.txt');
  await syncAll(a, b);
  expect(await listOnlyHere(a.store)).toEqual(['Secret settlement.txt']);
  await expect(bytesOf(b, id)).rejects.toThrow('“Secret settlement.txt” has not reached the cloud yet.');
  for (const device of [a, b]) await transfer(device);
  expect(await placeOn(a, id)).toMatchObject({ isHere: true, isInCloud: true });
  expect(await placeOn(b, id)).toMatchObject({ isHere: false, isInCloud: true });
  await holds(b, id, words);
  expect(await placeOn(b, id)).toMatchObject({ isHere: true });

  const stored = Buffer.concat(readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name))));
  const { file } = await a.get(id);
  expect([file.id, file.key, 'Secret settlement', 'Without prejudice'].filter((text) => stored.includes(text))).toEqual([file.id]);
});

test('a deleted document is still named as only here until it is uploaded', async () => {
  await attach(a.store, caseId, ORDER, 'Kept.pdf');
  await attach(a.store, hearingId, ORDER, 'Deleted with its hearing.pdf');
  await a.remove(await attach(a.store, caseId, ORDER, 'Deleted.pdf'));
  time += 1000;
  await a.remove(hearingId);
  await syncAll(a, b);
  expect(await listOnlyHere(a.store)).toEqual(['Kept.pdf', 'Deleted.pdf', 'Deleted with its hearing.pdf']);
  expect(await listLacking(b.store)).toEqual(['Kept.pdf']);
  await transfer(a);
  expect(await listOnlyHere(a.store)).toEqual([]);
});

test('a cut upload and a cut download each go on from where they were, and tell how far that is', async () => {
  const id = await attach(a.store, caseId, BUNDLE);
  await syncAll(a, b);
  for (const [device, work] of [
    [a, () => transfer(a)],
    [b, () => holds(b, id, BUNDLE)],
  ]) {
    expect(await cutAfter(device, 15, work)).toEqual({ moved: 15, failure: 'unreachable' });
    const percents = [];
    watchTransfer(device.store, (await a.get(id)).file.id, (state) => state?.doing && percents.push(state.percent));
    expect(await cutAfter(device, 99, work)).toEqual({ moved: 5 });
    expect(percents).toEqual([75, 80, 85, 90, 95, 100]);
  }
  await holds(b, id, BUNDLE);
});

test('a date goes through while a file is stuck', async () => {
  await attach(a.store, caseId, BUNDLE);
  let edited;
  const stuckUntilEdited = async (request, send) => {
    if (isChunk(request)) await (edited ??= a.edit(hearingId, { date: '2027-03-04' }).then(() => syncAll(a, b)));
    return send();
  };
  await interfering(a.session, stuckUntilEdited, () => transfer(a));
  expect(await b.get(hearingId)).toMatchObject({ date: '2027-03-04' });
});

test('the documents of cases with something in the next 14 days are fetched ahead on Wi-Fi, and are not freed', async () => {
  await share(caseId, ORDER, 'Retainer.pdf');
  await share(hearingId);
  await share(await a.add('case', { title: 'Dormant' }), ORDER, 'Will.pdf');
  time = Date.UTC(2027, 1, 16, 12);
  await transfer(b);
  time += DAY_MS;
  await transfer(b, { onWifi: false });
  expect(await listLacking(b.store)).toHaveLength(3);
  await transfer(b);
  expect(await listLacking(b.store)).toEqual(['Will.pdf']);
  await freeSpace(a.store, a.session);
  expect(await listLacking(a.store)).toEqual(['Will.pdf']);
});

test('freeing space asks the server first, and a device uploads again what a server that was put back lacks', async () => {
  const kept = await share(caseId, ORDER, 'Kept.pdf');
  await server.takeCopy();
  const lost = await share(caseId, ORDER, 'Lost.pdf');
  expect(await readSpace(a.store)).toMatchObject({ bytes: 600000, freeable: 600000, cloud: { limit: 4e6 } });
  await server.rollBack();
  await freeSpace(a.store, a.session);
  expect([await listLacking(a.store), await listOnlyHere(a.store), a.store.vault.files.size]).toEqual([['Kept.pdf'], ['Lost.pdf'], 1]);
  await a.sync();
  await transfer(a);
  await holds(b, lost, ORDER);
  await holds(a, kept, ORDER);
});

test('a document for which the account has no room stays, says why, and holds up no other', async () => {
  await share(caseId, BUNDLE, 'First.pdf');
  const small = await attach(a.store, caseId);
  time++;
  const refused = await share(caseId, BUNDLE, 'Second.pdf');
  expect(await listOnlyHere(a.store)).toEqual(['Second.pdf']);
  expect(describeFailure(transfersOf(a.store).states.get((await a.get(refused)).file.id).failure)).toContain('4 MB for documents has no room');
  await holds(a, refused, BUNDLE);
  await holds(b, small, ORDER);
});

test('a chunk that is damaged here is not uploaded, and is mended if the cloud has it', async () => {
  const [shared, unsent] = [await share(caseId), await attach(a.store, caseId)];
  for (const id of [shared, unsent]) (await chunksOn(a, id))[1][9]++;
  await transfer(a);
  expect(await placeOn(a, unsent)).toMatchObject({ isDamaged: true, isInCloud: false });
  await expect(bytesOf(a, unsent)).rejects.toThrow('is damaged on this device');
  expect(await placeOn(a, unsent)).toMatchObject({ isDamaged: true });
  await holds(a, shared, ORDER);
  expect(await placeOn(a, shared)).toMatchObject({ isDamaged: false, isHere: true });
});

test.each([
  ['a changed chunk', async (_, send) => ({ ...(await send()), data: Buffer.alloc(999) }), 'is damaged in the cloud'],
  ['a Wi-Fi’s sign-in page', (request) => ({ ...htmlReply(request, 200), data: Buffer.from('<html>') }), 'Something other than the planner’s server'],
])('%s is not kept as a document', async (_, handler, message) => {
  const id = await share(caseId);
  await expect(interfering(b.session, handler, () => bytesOf(b, id))).rejects.toThrow(message);
  expect(b.store.vault.files.size).toBe(0);
  await holds(b, id, ORDER);
});

test('a cloud backup brings a document back on a new device a year after it was deleted; without one it is collected', async () => {
  const id = await share(hearingId);
  const backup = await backUpNow(a.store, a.session);
  await share(hearingId, BUNDLE);
  await a.remove(hearingId);
  await a.sync();
  for (const days of [0, 91, 274]) {
    time += days * DAY_MS;
    await server.purge();
  }
  const fresh = await openDevice(await account.signIn(), { now: () => time });
  await fresh.sync();
  await restoreBackup(fresh.store, fresh.session, backup.id);
  await holds(fresh, id, ORDER);
  await transfer(fresh);
  expect((await readSpace(fresh.store)).cloud.bytes).toBeLessThan(BUNDLE.length);
});

test('before the account goes, a device fetches what it lacks or has damaged, deleted ones too, and names the rest', async () => {
  const [damaged, deleted] = [await share(caseId), await share(caseId)];
  await attach(a.store, caseId, ORDER, 'Unsent.pdf');
  await a.remove(deleted);
  await syncAll(a, b);
  await bytesOf(b, damaged);
  (await chunksOn(b, damaged)).pop();
  expect(await gatherFiles(b.store, b.session, { checking: true })).toEqual(['Unsent.pdf']);
  await b.store.write((draft) => draft.undelete(deleted));
  for (const id of [damaged, deleted]) await holds({ store: b.store }, id, ORDER);
});
