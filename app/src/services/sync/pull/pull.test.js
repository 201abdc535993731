import { addCases, openDevice, openPair, syncAll } from '../../../../test/cloud';
import { cutConnection, htmlReply, recordSync, rowsOf } from '../../../../test/network';
import { startTestServer } from '../../../../test/server';
import { postponeHearing } from '../../planner/hearings/hearings';
import { countRecords, getRecord } from '../../planner/records';
import { forgetSlots, loadSlots } from '../../store/slots';
import { readPosition } from '../position';
import { TOMBSTONE_MS } from '../purge';

let server;
let clock = Date.UTC(2027, 0, 4);
const now = () => (clock += 10);

beforeAll(async () => {
  server = await startTestServer({ now, limits: { pullRows: 10 } });
});
afterAll(() => server.close());

const practice = () => openPair(server.url, { now });
const countCases = async ({ store }) => (await countRecords(store)).case;
const cutAt = (cutIndex) => (request, send, index) => (index === cutIndex ? cutConnection() : send());

test('an idle sync is one request', async () => {
  const { a } = await practice();
  expect((await recordSync(a)).requests.map(({ url }) => url)).toEqual(['/sync/pull']);
});

test('a cut download shows nothing, and resumes with the page that it lacked', async () => {
  const { a, b } = await practice();
  await addCases(a, 45);
  await a.sync();
  const before = await readPosition(b.store);
  const cut = await recordSync(b, cutAt(3));
  expect([await countCases(b), (await readPosition(b.store)).since]).toEqual([1, before.since]);

  const { requests } = await recordSync(b);
  expect([requests.length, requests[0].params.since]).toEqual([2, cut.requests[3].params.since]);
  expect(await countCases(b)).toBe(46);
  expect(await b.store.all('SELECT page FROM stagedPages')).toEqual([]);
});

test('a purge between two pages starts the download again, so the deletion is not missed', async () => {
  const { account, a, hearingId } = await practice();
  await addCases(a, 25);
  await a.sync();
  const c = await openDevice(await account.signIn(), { now });
  await recordSync(c, cutAt(2));
  await a.remove(hearingId);
  await a.sync();
  clock += TOMBSTONE_MS + 1000;
  await server.purge();
  await c.sync();
  expect([await c.get(hearingId), await countCases(c)]).toEqual([null, 26]);
});

test('after the server is put back from a copy, the devices give it what it lost', async () => {
  const { account, a, b, hearingId } = await practice();
  const session = await account.signIn();
  await server.takeCopy();
  await a.edit(hearingId, { room: '4' });
  await addCases(a, 2);
  await a.sync();
  await server.rollBack();
  await b.edit(hearingId, { outcome: 'Adjourned' });
  await syncAll(b, a);

  const fresh = await openDevice(session, { now });
  await fresh.sync();
  expect(await fresh.get(hearingId)).toMatchObject({ room: '4', outcome: 'Adjourned' });
  expect(await countCases(fresh)).toBe(3);
});

test('an id used again after this device purged its tombstone meets the server’s', async () => {
  const { a, b, caseId, hearingId } = await practice();
  await a.remove(hearingId);
  await a.sync();
  await a.store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [hearingId])));
  await a.add('hearing', { date: '2027-09-01' }, { id: hearingId, parentId: caseId });
  await syncAll(a, b);
  expect((await b.get(hearingId)).date).toBe('2027-09-01');
});

test('an edit that contests a deletion keeps its whole chain, even a hearing that its device never received', async () => {
  const { a, b, caseId, hearingId } = await practice();
  const postpone = (id, date) => a.store.write(async (draft) => postponeHearing(draft, await getRecord(draft, id), { date }));
  const secondId = await postpone(hearingId, '2027-04-01');
  const thirdId = await postpone(secondId, '2027-05-01');
  await recordSync(a, (request, send) => {
    if (rowsOf(request).length > 1) return htmlReply(request, 413);
    return rowsOf(request)[0].recordId === thirdId ? send() : cutConnection();
  });
  await b.sync();
  expect(await b.get(secondId)).toBeNull();
  await b.edit(thirdId, { room: '4' });
  await a.remove(caseId);
  await syncAll(a, b);
  for (const device of [a, b]) {
    expect([(await device.get(hearingId)).postponedToId, (await device.get(secondId)).postponedToId]).toEqual([secondId, thirdId]);
  }
});

test.each([
  ['stay small on a slow link', 50, [100000, 200000]],
  ['grow on a quick one', 1e6, [100000, 400000, 1000000]],
])('pages %s', async (_, bytesAMs, sizes) => {
  const { a, b } = await practice();
  await addCases(a, 45);
  await a.sync();
  let elapsed = 0;
  const readClock = jest.spyOn(Date, 'now').mockImplementation(() => clock + elapsed);
  const { requests } = await recordSync(b, (request, send) => send().finally(() => (elapsed += request.params.bytes / bytesAMs)));
  readClock.mockRestore();
  expect([...new Set(requests.map(({ params }) => Math.round(params.bytes / 1e5) * 1e5))]).toEqual(sizes);
});
