import { openDevice, openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { listDay } from '../planner/diary/agenda';
import { countUnsent } from './position';

const DAY = 24 * 60 * 60 * 1000;

let server;
let clock = Date.UTC(2027, 0, 4);
const now = () => (clock += 1000);

beforeAll(async () => {
  server = await startTestServer({ now });
});
afterAll(() => server.close());

const practice = (options) => openPair(server.url, { now, ...options });

test('an outcome typed on one device and a room changed on another both show, with nothing to review', async () => {
  const { a, b, hearingId } = await practice();
  await a.edit(hearingId, { outcome: 'Adjourned' });
  await b.edit(hearingId, { room: '4B' });
  await syncAll(a, b);
  for (const device of [a, b]) {
    expect(await device.get(hearingId)).toMatchObject({ outcome: 'Adjourned', room: '4B' });
    expect(await device.store.all('SELECT id FROM records WHERE review')).toEqual([]);
    expect(await countUnsent(device.store)).toBe(0);
  }
});

test('a clock that is a year fast does not outlast a later edit', async () => {
  const { a, b, caseId } = await practice({ skew: 365 * DAY });
  await a.edit(caseId, { title: 'From A' });
  await a.sync();
  await b.sync();
  await b.edit(caseId, { title: 'From B' });
  await syncAll(b, a);
  for (const device of [a, b]) {
    const { title, conflicts } = await device.get(caseId);
    expect({ title, conflicts }).toEqual({ title: 'From B' });
  }
});

test('of two dates set at once, the later one wins by the server’s clock, and both days show the hearing', async () => {
  const { a, b, hearingId } = await practice({ skew: 365 * DAY });
  await a.edit(hearingId, { date: '2027-03-10' });
  clock += 60000;
  await b.edit(hearingId, { date: '2027-03-12' });
  await syncAll(a, b);
  for (const device of [a, b]) {
    expect((await device.get(hearingId)).date).toBe('2027-03-12');
    for (const day of ['2027-03-10', '2027-03-12']) expect((await listDay(device.store, day))[0].item.conflicts.startsAt).toHaveLength(2);
  }
});

test('a deleted meeting stays deleted on devices that sync a week and 100 days later', async () => {
  const { account, a, b, caseId } = await practice();
  const c = await openDevice(await account.signIn('Laptop'), { now });
  const meetingId = await a.add('meeting', { date: '2027-02-01', time: '14:00', durationMin: 30 }, { parentId: caseId });
  await syncAll(a, b, c);
  await a.remove(meetingId);
  await a.sync();
  clock += 7 * DAY;
  await b.sync();
  clock += 93 * DAY;
  await server.purge();
  expect(await c.get(meetingId)).not.toBeNull();
  await syncAll(c, a, b);
  for (const device of [a, b, c]) {
    expect(await device.get(meetingId)).toBeNull();
    expect(await device.get(caseId)).not.toBeNull();
  }
});
