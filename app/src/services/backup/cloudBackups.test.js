import { readdirSync, readFileSync } from 'fs';
import { join } from 'path';
import { gunzipSync } from 'zlib';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { addLongNotes, fillPlanner, openBackupFile, saveBackupFile, shownIn } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { backupWarning } from '../../rules/words/backupWords';
import { client, request } from '../cloud/http';
import { backUpIfDue } from './automatic';
import { backUpNow, fetchBackup, listBackups, restoreBackup } from './cloudBackups';
import { restoreCopy, undoRestore } from './restore';
import { readBackupStatus } from './status';

const DAY_MS = 86400000;

let server, account, phone, ids;
let ahead = 0;
const now = () => Date.now() + ahead;

const newDevice = async (label) => {
  const device = await openDevice(await account.signIn(label), { now });
  return { ...device, sync: async () => backUpIfDue(device.store, device.session, await device.sync()) };
};

const cloudStatusOf = async ({ store, session }) => (await readBackupStatus(store, session.userId)).cloud;

/** Until the test ends, requests for which `fails(config)` holds get no reply. */
const failRequests = (fails) => client.interceptors.request.use((config) => (fails(config) ? Promise.reject(new Error('Network Error')) : config));

beforeAll(async () => (server = await startTestServer({ now })));
afterAll(() => server.close());
afterEach(() => client.interceptors.request.clear());

beforeEach(async () => {
  account = await createTestAccount(server.url);
  phone = await newDevice('Phone');
  ids = await fillPlanner(phone.store);
});

test('a sync backs up after 24 hours without a backup, counted for the whole account, and the last 10 are kept', async () => {
  const tablet = await newDevice('Tablet');
  await syncAll(phone, tablet);
  await tablet.edit(ids.caseId, { court: 'High Court' });
  ahead += DAY_MS - 60000;
  await syncAll(tablet, phone);
  expect(await listBackups(phone.session)).toMatchObject([{ device: 'Phone', counts: { case: 1, hearing: 2, deadline: 1 } }]);

  for (let day = 1; day <= 11; day++) {
    await tablet.edit(ids.caseId, { court: `Court ${day}` });
    ahead += DAY_MS;
    await syncAll(tablet, phone);
  }
  const backups = await listBackups(phone.session);
  expect(backups.map(({ device }) => device)).toEqual(Array(10).fill('Tablet'));
  expect(await cloudStatusOf(phone)).toMatchObject({ lastAt: expect.closeTo(backups[0].createdAt, -4), failures: 0 });
});

test('an unchanged planner pushes no older snapshot out, on whichever device', async () => {
  const tablet = await newDevice('Tablet');
  await phone.sync();
  await phone.edit(ids.caseId, { court: 'High Court' });
  await backUpNow(phone.store, phone.session);
  await syncAll(phone, tablet);
  const backups = await listBackups(phone.session);
  for (let day = 0; day < 11; day++) {
    ahead += DAY_MS;
    await [phone, tablet][day % 2].sync();
  }
  expect(backups).toHaveLength(2);
  expect(await listBackups(phone.session)).toEqual(backups);
  expect(now() - (await cloudStatusOf(phone)).lastAt).toBeLessThan(DAY_MS);
});

test('a new device whose pulls fail for 11 days leaves the account’s data and backups untouched', async () => {
  await phone.sync();
  const [backups, planner] = [await listBackups(phone.session), await shownIn(phone.store)];
  const [empty, scribbled] = [await newDevice('Empty'), await newDevice('Scribbled')];
  const scribble = await scribbled.add('case', { title: 'Written meanwhile' });
  failRequests(({ url }) => url === '/sync/pull');
  for (let day = 0; day < 11; day++) {
    ahead += DAY_MS;
    for (const device of [empty, scribbled]) await expect(device.sync()).rejects.toThrow('cannot be reached');
  }
  expect(await listBackups(phone.session)).toEqual(backups);
  client.interceptors.request.clear();
  await empty.sync();
  expect((await shownIn(empty.store)).filter(({ id }) => id !== scribble)).toEqual(planner);
});

test('a planner with no live records is never backed up', async () => {
  for (const id of [ids.caseId, ids.contact]) await phone.remove(id);
  await phone.sync();
  await expect(backUpNow(phone.store, phone.session)).rejects.toThrow('nothing to back up');
  expect(await listBackups(phone.session)).toEqual([]);
});

test('a failed upload does not fail the sync, is counted, lists nothing, and is tried again at the next sync', async () => {
  await addLongNotes(phone.store, ids.caseId);
  failRequests(({ url, data }) => url === '/backup' && data?.part === 2);
  await phone.sync();
  await phone.sync();
  expect(await cloudStatusOf(phone)).toMatchObject({ lastAt: null, failures: 2, error: { code: 'unreachable' } });
  expect(await listBackups(phone.session)).toEqual([]);

  client.interceptors.request.clear();
  await phone.sync();
  expect(await cloudStatusOf(phone)).toEqual({ userId: phone.session.userId, lastAt: expect.any(Number), failures: 0 });
  expect(await listBackups(phone.session)).toHaveLength(1);
});

test('a backup that keeps failing, or that the server has no room for, is not sent again at every sync', async () => {
  const uploadsOver = async (device, minutes, step) => {
    let uploads = 0;
    const counting = client.interceptors.request.use((config) => {
      if (config.data?.part === 0) uploads++;
      return config;
    });
    for (let minute = 0; minute < minutes; minute += step, ahead += step * 60000) await device.sync();
    client.interceptors.request.eject(counting);
    return uploads;
  };
  failRequests(({ url, method }) => url === '/backup' && method === 'post');
  expect(await uploadsOver(phone, 16, 1)).toBe(5);
  client.interceptors.request.clear();

  const small = await startTestServer({ now, limits: { backupBytes: 100 } });
  account = await createTestAccount(small.url);
  const tablet = await newDevice('Tablet');
  await fillPlanner(tablet.store);
  expect(await uploadsOver(tablet, 7 * 60, 30)).toBe(2);
  const status = await readBackupStatus(tablet.store, tablet.session.userId);
  expect(backupWarning({ signedIn: true, status, now: now() })).toMatch(/^The server did not take the last backup. A backup holds at most/);
  await small.close();
});

test('after one backup on a server whose clock was a year ahead, the next is made', async () => {
  ahead += 365 * DAY_MS;
  await phone.sync();
  ahead -= 365 * DAY_MS;
  await phone.edit(ids.caseId, { court: 'High Court' });
  await phone.sync();
  expect(await listBackups(phone.session)).toMatchObject([{ createdAt: expect.closeTo(now(), -5) }, {}]);
});

describe('a file restored on a new device that then signs in', () => {
  const restoredFrom = async (file) => {
    const laptop = await newDevice('Laptop');
    await restoreCopy(laptop.store, await openBackupFile(laptop.store, file));
    return laptop;
  };

  test('leaves the account’s later changes standing, and adds only what it never had', async () => {
    const tablet = await newDevice('Tablet');
    const dropped = await phone.add('case', { title: 'Re Alder' });
    await phone.add('note', { parentType: 'case', text: 'Settled' }, { parentId: dropped });
    await syncAll(phone, tablet);
    const neverSent = await phone.add('case', { title: 'Doe v. Poe' });
    const file = await saveBackupFile(phone.store);

    ahead += DAY_MS;
    await tablet.edit(ids.meeting, { date: '2031-04-09', attendeeIds: [] });
    await tablet.edit(ids.deadline, { done: true });
    await tablet.edit(ids.hearing, { state: 'held' });
    await tablet.remove(dropped);
    await tablet.sync();
    const before = await shownIn(tablet.store);

    ahead += DAY_MS;
    const laptop = await restoredFrom(file);
    await syncAll(laptop, tablet);
    for (const device of [laptop, tablet]) {
      expect((await shownIn(device.store)).filter(({ id }) => id !== neverSent)).toEqual(before);
      expect((await device.get(neverSent)).title).toBe('Doe v. Poe');
    }
  });

  test('puts up for review a change in the file that never reached the account', async () => {
    await phone.sync();
    await phone.edit(ids.deadline, { date: '2031-03-28' });
    ahead += 60000;
    const laptop = await restoredFrom(await saveBackupFile(phone.store));
    await laptop.sync();
    expect((await laptop.get(ids.deadline)).conflicts.dueDate.map(({ value }) => value[0])).toEqual(['2031-03-28', '2031-04-01']);
  });

  test('deletes nothing in the account by an undo', async () => {
    await phone.sync();
    const before = await shownIn(phone.store);
    const laptop = await restoredFrom(await saveBackupFile(phone.store));
    await undoRestore(laptop.store);
    await syncAll(laptop, phone);
    for (const { store } of [laptop, phone]) expect(await shownIn(store)).toEqual(before);
  });
});

test('restoring the same backup twice, and on a second device, leaves each record once everywhere', async () => {
  const tablet = await newDevice('Tablet');
  await syncAll(phone, tablet);
  const [[{ id }], backedUp] = [await listBackups(phone.session), await shownIn(phone.store)];
  await phone.remove(ids.caseId);
  await tablet.add('case', { title: 'Re Alder' });
  await syncAll(phone, tablet);

  const laptop = await newDevice('Laptop');
  for (const { store, session } of [phone, phone, laptop]) await restoreBackup(store, session, id);
  await syncAll(phone, tablet);
  expect(await shownIn(tablet.store)).toEqual(backedUp);
  await syncAll(laptop, phone, tablet);
  for (const { store } of [phone, tablet, laptop])
    expect((await shownIn(store)).map((record) => record.id)).toEqual(backedUp.map((record) => record.id));
});

test('an edit that the restoring device never saw survives as a conflict, and an undo leaves it', async () => {
  const tablet = await newDevice('Tablet');
  await syncAll(phone, tablet);
  const [{ id }] = await listBackups(phone.session);
  await phone.edit(ids.deadline, { date: '2031-04-02' });
  const added = await phone.add('case', { title: 'Re Alder' });
  await syncAll(phone, tablet);

  await tablet.edit(ids.deadline, { date: '2031-04-03' });
  const hearing = await tablet.add('hearing', { date: '2031-06-06' }, { parentId: added });
  await restoreBackup(phone.store, phone.session, id);
  await syncAll(phone, tablet);

  const datesOn = async (device) => (await device.get(ids.deadline)).conflicts.dueDate.map(({ value }) => value[0]).sort();
  for (const device of [phone, tablet]) {
    expect(await datesOn(device)).toEqual(['2031-04-01', '2031-04-03']);
    expect((await device.get(added)).contested).toBeDefined();
    expect(await device.get(hearing)).not.toBeNull();
  }
  await undoRestore(phone.store);
  expect(await datesOn(phone)).toContain('2031-04-03');
});

test('a backup that is chosen again while it still downloads restores whole', async () => {
  await addLongNotes(phone.store, ids.caseId);
  const { id } = await backUpNow(phone.store, phone.session);
  const tablet = await newDevice('Tablet');
  const [, copy] = await Promise.all([1, 2].map(() => fetchBackup(tablet.store, tablet.session, id)));
  await restoreCopy(tablet.store, copy);
  expect(await shownIn(tablet.store)).toEqual(await shownIn(phone.store));
});

test('nothing in a stored backup can be read, even after decoding and decompressing it', async () => {
  await phone.sync();
  const [{ id, summary }] = await request(phone.session, 'get', '/backup');
  const { data } = await request(phone.session, 'get', `/backup/${id}`);
  const sealed = [summary, data].map((text) => Buffer.from(text, 'base64'));
  const files = readdirSync(server.dataDir).map((name) => readFileSync(join(server.dataDir, name)));
  expect(files.some((file) => file.includes(summary.slice(0, 40)))).toBe(true);
  for (const bytes of [...sealed, ...files])
    expect(bytes.toString('latin1')).not.toMatch(/Smith v|Whitlock|File the bundle|Hale Chambers|fingerprint/);
  for (const bytes of sealed) expect(() => gunzipSync(bytes)).toThrow();
});

test('a server that gives a part of another backup is found out, and nothing changes', async () => {
  await phone.sync();
  await phone.edit(ids.caseId, { court: 'High Court' });
  await backUpNow(phone.store, phone.session);
  const [newer, older] = await listBackups(phone.session);
  const before = await shownIn(phone.store);
  client.interceptors.request.use((config) => ({ ...config, url: config.url.replace(newer.id, older.id) }));
  await expect(restoreBackup(phone.store, phone.session, newer.id)).rejects.toThrow('damaged');
  expect(await shownIn(phone.store)).toEqual(before);
});
