import { join } from 'path';
import { v4 as uuid } from 'uuid';
import { createTestAccount, openDevice, openPair, syncAll } from '../../../test/cloud';
import { release100 } from '../../../test/releases';
import { startTestServer } from '../../../test/server';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { countReview } from '../planner/review';
import { readPosition } from './position';

let server;
let clock = Date.UTC(2027, 0, 4);
const now = () => (clock += 10);

beforeAll(async () => {
  server = await startTestServer({ now });
});
afterAll(() => server.close());

const newFile = () => join(server.dataDir, `../${uuid()}.sqlite`);

const copyOf = async ({ store }) => {
  const file = newFile();
  await store.all('VACUUM INTO ?', [file]);
  return file;
};

/** `b` and its clone, which have each given the hearing a room. */
const parted = async () => {
  const pair = await openPair(server.url, { now });
  const clone = await openDevice(await pair.account.signIn('Clone'), { now, file: await copyOf(pair.b) });
  await pair.b.edit(pair.hearingId, { room: 'Own' });
  await clone.edit(pair.hearingId, { room: 'Clone’s' });
  return { ...pair, clone };
};

const expectBothRooms = async (devices, id) => {
  for (const device of devices) expect((await device.get(id)).conflicts.room.map(({ value }) => value).sort()).toEqual(['Clone’s', 'Own']);
};

test.each(['original', 'clone'])('a store and its clone, the %s syncing first, lose neither’s edit', async (first) => {
  const { a, b, clone, hearingId } = await parted();
  await syncAll(...(first === 'clone' ? [clone, b] : [b, clone]), a);
  await expectBothRooms([a, b, clone], hearingId);
});

test('a third device that alone holds the clone’s edit keeps it, once the server is put back', async () => {
  const { a, b, clone, hearingId } = await parted();
  await server.takeCopy();
  await syncAll(clone, a);
  await server.rollBack();
  await syncAll(b, a);
  await b.sync();
  await expectBothRooms([a, b], hearingId);
});

test('both edits stay though the clone’s was purged before they met', async () => {
  const { a, b, clone, caseId, hearingId } = await parted();
  await syncAll(clone, a);
  await a.remove(caseId);
  await a.sync();
  clock += 100 * DAY_MS;
  await server.purge();
  await syncAll(b, a);
  await expectBothRooms([a, b], hearingId);
});

test('a store and a clone of another name come to rest', async () => {
  const { b, clone } = await parted();
  await syncAll(b, clone);
  const { since } = await readPosition(clone.store);
  await syncAll(b, clone);
  expect(await readPosition(clone.store)).toMatchObject({ since });
});

test('an edit replaces that of an earlier stint with no question', async () => {
  const { a, b, hearingId } = await openPair(server.url, { now });
  await b.edit(hearingId, { room: '4' });
  await syncAll(b, a);
  const reopened = await openDevice(b.session, { now, file: await copyOf(b) });
  await reopened.edit(hearingId, { room: '5' });
  await syncAll(reopened, a);
  expect([(await a.get(hearingId)).room, await countReview(a.store)]).toEqual(['5', 0]);
});

release100.test('the edits that a store of 1.0.0 and its clone left unsent both outlast the upgrade', async () => {
  const account = await createTestAccount(server.url);
  const first = await release100.openDevice(await account.signIn(), { now });
  const hearingId = await first.add('hearing', { date: '2027-03-03' }, { parentId: await first.add('case', { title: 'Smith v. Roe' }) });
  await first.sync();
  const upgraded = [];
  for (const room of ['Own', 'Clone’s']) {
    const [session, file] = [await account.signIn(), await copyOf(first)];
    const old = await release100.openDevice(session, { now, file });
    await old.edit(hearingId, { room });
    await old.store.close();
    upgraded.push(await openDevice(session, { now, file }));
  }
  await syncAll(...upgraded);
  await expectBothRooms(upgraded, hearingId);

  await upgraded[1].edit(hearingId, { purpose: 'Trial' });
  await syncAll(upgraded[1], upgraded[0]);
  const names = 'SELECT name FROM meta UNION SELECT name FROM sqlite_schema';
  expect(await upgraded[0].store.all(names)).not.toContainEqual({ name: 'issuedSeqs' });
});
