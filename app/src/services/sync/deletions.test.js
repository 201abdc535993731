import { createTestAccount, openDevice, openPair, syncAll } from '../../../test/cloud';
import { cutConnection, htmlReply, recordSync, rowsOf } from '../../../test/network';
import { startTestServer } from '../../../test/server';
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { postponeHearing } from '../planner/hearings/hearings';
import { countRecords, getRecord } from '../planner/records';
import { countReview } from '../planner/review';
import { deleteContested, keepContested } from '../planner/reviewAnswers';
import { listDeleted } from '../planner/trash';
import { readMeta, writeMeta } from '../store/meta';
import { countUnsent } from './position';
import { purgeTombstones } from './purge';

let server;
let clock = Date.UTC(2027, 0, 4);
const now = () => (clock += 10);

beforeAll(async () => {
  server = await startTestServer({ now });
});
afterAll(() => server.close());

const WHOLE = { case: 1, hearing: 1, deadline: 1, ledgerEntry: 1, note: 1 };

const fillCase = async (device, parentId) => {
  await device.add('deadline', { date: '2027-04-01', description: 'Reply' }, { parentId });
  await device.add('ledgerEntry', { date: '2027-01-02', type: 'income', amountMinor: 100, currency: 'EUR' }, { parentId });
};

const practice = async () => {
  const pair = await openPair(server.url, { now });
  await fillCase(pair.a, pair.caseId);
  await syncAll(pair.a, pair.b);
  return pair;
};

const addNote = (device, parentId, parentType = 'case') => device.add('note', { parentType, text: 'Call the clerk' }, { parentId });
const postpone = ({ store }, id, date) => store.write(async (draft) => postponeHearing(draft, await getRecord(draft, id), { date }));
const bringBack = ({ store }, id) => store.write((draft) => draft.undelete(id));
const trashOf = async ({ store }) => (await listDeleted(store, 30)).map(({ record }) => record.id);
const holds = async ({ store }, id) => Boolean(await store.get('SELECT key FROM records WHERE id = ?', [id]));

const openDaily = async ({ store }, days) => {
  for (let day = 0; day < days; day++) {
    clock += DAY_MS;
    await purgeTombstones(store);
  }
};

describe('a deletion against work done meanwhile', () => {
  test('a note on a hearing postponed ten times is one row, and still contests the deletion of its case with the whole chain', async () => {
    const { a, b, caseId, hearingId } = await openPair(server.url, { now });
    let lastId = hearingId;
    for (let day = 10; day < 20; day++) lastId = await postpone(a, lastId, `2027-04-${day}`);
    await syncAll(a, b);
    await addNote(b, lastId, 'hearing');
    expect(await countUnsent(b.store)).toBe(1);

    await a.remove(caseId);
    await syncAll(b, a);
    for (const device of [a, b]) {
      expect(await countRecords(device.store)).toMatchObject({ case: 1, hearing: 11, note: 1 });
      expect((await device.get(caseId)).contested).toBeDefined();
    }
  });

  test('edits of different items of one case do not collide', async () => {
    const { a, b, caseId, hearingId } = await practice();
    await a.edit(hearingId, { room: '4' });
    await addNote(b, caseId);
    await a.sync();
    expect((await recordSync(b)).requests.map(({ url }) => url)).toEqual(['/sync/push', '/sync/pull']);
  });

  test('deleted again in Needs review and then brought back, the case is whole', async () => {
    const { a, b, caseId } = await practice();
    await a.remove(caseId);
    await addNote(b, caseId);
    await syncAll(a, b);
    await deleteContested(b.store, await b.get(caseId));
    await syncAll(b, a);
    expect(await trashOf(a)).toEqual([caseId]);
    await bringBack(a, caseId);
    await syncAll(a, b);
    for (const { store } of [a, b]) expect([await countRecords(store), await countReview(store)]).toMatchObject([WHOLE, 0]);
  });

  test('an answer stands although another device found the same contest by itself and tells of it later', async () => {
    const { a, b, caseId } = await practice();
    await addNote(b, caseId);
    await b.sync();
    await a.remove(caseId);
    const untilItHasPulled = () => {
      let hasPulled = false;
      return (request, send) => (hasPulled ? cutConnection() : send().finally(() => (hasPulled = request.url === '/sync/pull')));
    };
    for (const device of [a, b]) await recordSync(device, untilItHasPulled());
    expect([await countUnsent(a.store), await countUnsent(b.store)]).toEqual([1, 1]);
    await deleteContested(a.store, await a.get(caseId));
    await syncAll(a, b);
    expect([await a.get(caseId), await b.get(caseId)]).toEqual([null, null]);
  });

  test('a deletion whose push is cut after any row contests nothing', async () => {
    for (let sent = 1; sent < 5; sent++) {
      const { a, b, caseId, hearingId } = await practice();
      await postpone(a, hearingId, '2027-04-10');
      await syncAll(a, b);
      await a.remove(caseId);
      let left = sent;
      await recordSync(a, (request, send) => (rowsOf(request).length > 1 ? htmlReply(request, 413) : left-- > 0 ? send() : cutConnection()));
      await syncAll(b, a);
      expect([await b.get(caseId), await countReview(b.store)]).toEqual([null, 0]);
    }
  });
});

describe('a device that syncs only after the server has purged the deletion', () => {
  const awayFor100Days = async (work) => {
    const pair = await practice();
    await work(pair);
    await pair.a.remove(pair.caseId);
    await pair.a.sync();
    await openDaily(pair.a, 100);
    await server.purge();
    await syncAll(pair.b, pair.a);
    return pair;
  };

  test.each([
    ['an unsent note', ({ b, caseId }) => addNote(b, caseId)],
    ['an unsent edit of the case', ({ b, caseId }) => addNote(b, caseId).then(() => b.edit(caseId, { court: 'High Court' }))],
    ['a note on the hearing', ({ b, hearingId }) => addNote(b, hearingId, 'hearing')],
  ])('with %s keeps all that it holds of the case, flagged', async (_, work) => {
    const { a, b, caseId } = await awayFor100Days(work);
    for (const device of [a, b]) {
      expect([await countRecords(device.store), await countReview(device.store)]).toMatchObject([WHOLE, 1]);
      expect((await device.get(caseId)).contested).toBeDefined();
    }
    await keepContested(a.store, await a.get(caseId));
    await syncAll(a, b);
    expect([await countRecords(b.store), await countReview(b.store)]).toMatchObject([WHOLE, 0]);
  });

  test('with a note that it wrote and deleted keeps the case, so that the note can be brought back', async () => {
    const { b, caseId } = await awayFor100Days(async (pair) => pair.b.remove(await addNote(pair.b, pair.caseId)));
    expect([(await b.get(caseId)).contested, await listDeleted(b.store, 9)]).toMatchObject([{}, [{ record: { text: 'Call the clerk' } }]]);
  });

  test('with no work on the case lets it go', async () => {
    const { b, caseId } = await awayFor100Days(() => {});
    expect([await holds(b, caseId), await countReview(b.store)]).toEqual([false, 0]);
  });
});

describe('the device’s own purge', () => {
  const deletedAlone = async () => {
    const alone = await openDevice(null, { now });
    const id = await alone.add('case', { title: 'Smith v. Roe' });
    await alone.remove(id);
    await purgeTombstones(alone.store);
    return [alone, id];
  };

  test('with no account, takes a tombstone and its ChangeLog row after 90 days and not before', async () => {
    const [alone, id] = await deletedAlone();
    await openDaily(alone, 89);
    expect(await trashOf(alone)).toEqual([id]);
    await openDaily(alone, 3);
    expect([await holds(alone, id), await countUnsent(alone.store)]).toEqual([false, 0]);
  });

  test.each([1, 88])('a launch with the clock a year ahead on day %i erases nothing, and hides nothing', async (day) => {
    const [alone, id] = await deletedAlone();
    await openDaily(alone, day);
    clock += 365 * DAY_MS;
    for (let opening = 0; opening < 3; opening++) await purgeTombstones(alone.store);
    expect(await trashOf(alone)).toEqual([id]);
    clock -= 365 * DAY_MS;
    await purgeTombstones(alone.store);
    await openDaily(alone, 1);
    expect(await trashOf(alone)).toEqual([id]);
  });

  test('a deletion under a clock that was a year behind outlasts its correction', async () => {
    const [alone, id] = await deletedAlone();
    clock += 365 * DAY_MS;
    await openDaily(alone, 50);
    expect(await trashOf(alone)).toEqual([id]);
  });

  test('a deletion just after the clock was corrected is listed, with today’s date', async () => {
    let skew = 365 * DAY_MS;
    const device = await openDevice(await (await createTestAccount(server.url)).signIn(), { now: () => now() + skew });
    const id = await device.add('case', { title: 'Smith v. Roe' });
    await device.sync();
    skew = 0;
    await device.remove(id);
    const [{ record }] = await listDeleted(device.store, 30);
    expect(Math.abs(record.deletedAt - clock)).toBeLessThan(1000);
  });

  test('keeps a deletion until the server has had it for 90 days', async () => {
    const { a, hearingId } = await practice();
    await a.remove(hearingId);
    await openDaily(a, 100);
    await a.sync();
    await openDaily(a, 89);
    expect(await holds(a, hearingId)).toBe(true);
    await openDaily(a, 4);
    expect(await holds(a, hearingId)).toBe(false);
  });

  test('a record that is made again after it does not claim to know the edits that it took', async () => {
    const { a, b, caseId, hearingId } = await practice();
    await a.edit(hearingId, { room: 'Before' });
    await syncAll(a, b);
    await b.edit(hearingId, { purpose: 'Trial' });
    await a.remove(hearingId);
    await a.sync();
    await openDaily(a, 93);
    await server.purge();
    await a.add('hearing', { date: '2027-09-01' }, { id: hearingId, parentId: caseId });
    await syncAll(a, b);
    expect(await a.get(hearingId)).toMatchObject({ room: 'Before', purpose: 'Trial' });
  });

  test('waits for no server once the account is gone', async () => {
    const { a, hearingId } = await practice();
    await a.store.transaction(async (tx) => writeMeta(tx, 'syncOwner', { ...(await readMeta(tx, 'syncOwner')), gone: true }));
    await a.remove(hearingId);
    await openDaily(a, 93);
    expect(await holds(a, hearingId)).toBe(false);
  });

  test('leaves what went with a case whose deletion still waits for an answer', async () => {
    const { a, b, caseId } = await practice();
    await a.remove(caseId);
    await addNote(b, caseId);
    await syncAll(a, b);
    await openDaily(a, 100);
    await keepContested(a.store, await a.get(caseId));
    expect(await countRecords(a.store)).toMatchObject(WHOLE);
  });

  test('a device that joins after the server has purged a contested deletion can still keep the whole case', async () => {
    const { account, a, b, caseId } = await practice();
    await a.remove(caseId);
    await addNote(b, caseId);
    await syncAll(a, b);
    clock += 100 * DAY_MS;
    await server.purge();
    const fresh = await openDevice(await account.signIn(), { now });
    await syncAll(a, b, fresh);
    await keepContested(fresh.store, await fresh.get(caseId));
    await syncAll(fresh, a, b);
    for (const { store } of [fresh, a, b]) expect([await countRecords(store), await countReview(store)]).toMatchObject([WHOLE, 0]);
  });
});
