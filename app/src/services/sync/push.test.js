import uniq from 'lodash/uniq';
import { addCases, openPair, syncAll } from '../../../test/cloud';
import { cutConnection, htmlReply, isPush, recordSync, rowsOf } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { countRecords } from '../planner/records';
import { countHeld, listReview } from '../planner/review';
import { retryParked } from '../planner/reviewAnswers';
import { countUnsent, countWaiting } from './position';

let server;
beforeAll(async () => {
  server = await startTestServer({ limits: { rowBytes: 20000 } });
});
afterAll(() => server.close());

test('notes go first, then the rest, then hearings that have ended, then cases', async () => {
  const { a, caseId, hearingId } = await openPair(server.url);
  await a.edit(caseId, { court: 'High Court' });
  await a.edit(hearingId, { state: 'postponed' });
  const nextId = await a.add('hearing', { date: '2027-04-10' }, { parentId: caseId });
  const noteId = await a.add('note', { parentType: 'case', text: 'Call the clerk' }, { parentId: caseId });
  const { requests } = await recordSync(a);
  expect(requests.flatMap(rowsOf).map(({ recordId }) => recordId)).toEqual([noteId, nextId, hearingId, caseId]);
});

test('a long queue goes 200 rows at a time, with progress, and is not downloaded again', async () => {
  const { a } = await openPair(server.url);
  await addCases(a, 450);
  const { requests } = await recordSync(a);
  expect(requests.map((request) => rowsOf(request).length)).toEqual([200, 200, 50]);

  await addCases(a, 250);
  const onProgress = jest.fn();
  await a.sync({ onProgress });
  expect(onProgress.mock.calls.flat()).toEqual([200, 250].map((done) => ({ step: 'sending', done, total: 250 })));
});

test('an edit made while its record is on its way is sent too, on the version just given', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '1' });
  const { requests } = await recordSync(a, async (request, send, index) => {
    if (index === 0) await a.edit(hearingId, { room: '2' });
    return send();
  });
  expect(requests.map(isPush)).toEqual([true, true]);
  await b.sync();
  expect((await b.get(hearingId)).room).toBe('2');
});

test('a lost reply leaves the queue as it was, and the next run doubles nothing', async () => {
  const { a, b } = await openPair(server.url);
  await addCases(a, 3);
  const { error } = await recordSync(a, (request, send) => send().then(cutConnection));
  expect([error.message, await countWaiting(a.store)]).toEqual(['The server cannot be reached.', 3]);
  await syncAll(a, b);
  expect([await countUnsent(a.store), (await countRecords(b.store)).case]).toEqual([0, 4]);
});

test('a proxy’s 413 halves the batch, and parks only a row that is too large alone', async () => {
  const { a, b, caseId } = await openPair(server.url);
  await addCases(a, 7);
  const noteId = await a.add('note', { parentType: 'case', text: 'long '.repeat(1000) }, { parentId: caseId });
  const { requests, error } = await recordSync(a, (request, send) => (request.data?.length > 4000 ? htmlReply(request, 413) : send()));
  expect(error).toBeUndefined();
  expect(uniq(requests.filter(isPush).map((request) => rowsOf(request).length))).toEqual([8, 4, 2, 1]);
  await b.sync();
  expect((await countRecords(b.store)).case).toBe(8);
  expect((await listReview(a.store, 10)).matters).toMatchObject([{ kind: 'parked', id: noteId, reason: 'row_too_large' }]);

  await retryParked(a.store, noteId);
  await syncAll(a, b);
  expect(await b.get(noteId)).not.toBeNull();
});

test('a row that the server rejects is parked and shown, delays no other, and goes once it is mended', async () => {
  const { a, b, caseId, hearingId } = await openPair(server.url);
  const noteId = await a.add('note', { parentType: 'case', text: 'long '.repeat(5000) }, { parentId: caseId });
  await a.edit(hearingId, { room: '4' });
  await syncAll(a, b);
  expect([(await b.get(hearingId)).room, await countWaiting(a.store), await countHeld(a.store)]).toEqual(['4', 0, 1]);

  await a.edit(noteId, { text: 'Short' });
  await syncAll(a, b);
  expect([(await b.get(noteId)).text, await countHeld(a.store)]).toEqual(['Short', 0]);
});

test('after five rounds against a device that keeps editing, the run gives up and the edit stays queued', async () => {
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '4' });
  const { requests, error } = await recordSync(a, async (request, send, index) => {
    if (isPush(request)) await b.edit(hearingId, { outcome: `Version ${index}` }).then(() => b.sync());
    return send();
  });
  expect([error.code, requests.filter(isPush).length, await countWaiting(a.store)]).toEqual(['unsettled', 5, 1]);
});

test('a full account says so, and still receives', async () => {
  const small = await startTestServer({ limits: { accountBytes: 10000 } });
  const { a, b, hearingId } = await openPair(small.url);
  await b.edit(hearingId, { room: '4' });
  await b.sync();
  await addCases(a, 50);
  await expect(a.sync()).rejects.toMatchObject({ code: 'account_full' });
  expect([(await a.get(hearingId)).room, await countWaiting(a.store)]).toEqual(['4', 50]);
  await small.close();
});
