import { openDevice, openPair, syncAll } from '../../../test/cloud';
import { startTestServer } from '../../../test/server';
import { deviceRecordId } from '../../rules/entities/device';
import { describeContestedAnswers } from '../../rules/review';
import { getNextItem } from './cases';
import { postponeHearing } from './hearings/hearings';
import { countReview, listReview } from './review';
import { deleteContested, dismissArrival, keepContested, keepValue, unarchiveFor } from './reviewAnswers';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const mattersOf = async ({ store }) => (await listReview(store, 10)).matters.map(({ kind, id }) => [kind, id]);
const counts = (...devices) => Promise.all(devices.map(({ store }) => countReview(store)));

test('a conflict names both devices, and one answer settles it everywhere, in an archived case too', async () => {
  const { a, b, caseId, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { room: '1', state: 'held' });
  await b.edit(hearingId, { room: '2' });
  await a.edit(caseId, { status: 'archived' });
  await syncAll(a, b);

  const { matters, related } = await listReview(b.store, 10);
  const { record } = matters[0];
  const versions = record.conflicts.room.map(({ value, by }) => `${value} ${related[deviceRecordId(by)].name}`);
  expect(versions.sort()).toEqual(['1 Phone', '2 Tablet']);
  await keepValue(b.store, record, 'room', '1');
  await syncAll(b, a);
  expect([(await a.get(hearingId)).room, await counts(a, b)]).toEqual(['1', [0, 0]]);
});

describe('a case deleted on one device while a hearing in it is edited on another', () => {
  const contested = async () => {
    const pair = await openPair(server.url);
    const { a, b, caseId, hearingId } = pair;
    const noteId = await a.add('note', { parentType: 'case', text: 'Call the clerk' }, { parentId: caseId });
    await a.remove(caseId);
    await b.edit(hearingId, { room: '4' });
    await syncAll(a, b);
    expect(await mattersOf(a)).toEqual([hearingId, caseId].map((id) => ['disputed', id]));
    return { ...pair, noteId };
  };

  test('comes back whole when kept', async () => {
    const { a, b, caseId, noteId } = await contested();
    await keepContested(b.store, await b.get(caseId));
    await syncAll(b, a);
    expect([(await a.get(noteId)).text, await counts(a, b)]).toEqual(['Call the clerk', [0, 0]]);
  });

  test('goes whole when deleted again', async () => {
    const { a, b, caseId, hearingId } = await contested();
    await deleteContested(b.store, await b.get(caseId));
    await syncAll(b, a);
    expect([await a.get(hearingId), await counts(a, b)]).toEqual([null, [0, 0]]);
  });
});

describe('a hearing deleted on one device and postponed on another', () => {
  test.each([
    ['keep', keepContested, 'Keep leaves it in your diary, postponed to 2027-04-07.', '2027-04-07'],
    ['remove', deleteContested, 'Delete takes both dates out of your diary, the old one and 2027-04-07.', undefined],
  ])('%s does what the card says', async (choice, answer, words, next) => {
    const { a, b, caseId, hearingId } = await openPair(server.url);
    await a.remove(hearingId);
    const shown = await b.get(hearingId);
    await b.store.write((draft) => postponeHearing(draft, shown, { date: '2027-04-07' }));
    await syncAll(a, b);
    const contested = await a.get(hearingId);
    expect(describeContestedAnswers(contested, { moment: ({ date }) => date })[choice]).toBe(words);

    await answer(a.store, contested);
    await syncAll(a, b);
    expect([(await getNextItem(b.store, { caseId, today: '2027-02-01' }))?.date, await counts(a, b)]).toEqual([next, [0, 0]]);
  });
});

describe('an item added while its case is archived elsewhere', () => {
  const archivedMeanwhile = async () => {
    const pair = await openPair(server.url);
    await pair.a.edit(pair.caseId, { status: 'archived' });
    return { ...pair, deadlineId: await pair.b.add('deadline', { date: '2027-05-01', description: 'Appeal' }, { parentId: pair.caseId }) };
  };

  test('is put before both users when the archiving arrives first, until the case is unarchived', async () => {
    const { a, b, caseId, deadlineId } = await archivedMeanwhile();
    await syncAll(a, b);
    for (const device of [a, b]) expect(await mattersOf(device)).toEqual([['arrival', deadlineId]]);
    await unarchiveFor(b.store, await b.get(caseId));
    await syncAll(b, a);
    await a.edit(caseId, { status: 'archived' });
    await syncAll(a, b);
    expect(await counts(a, b)).toEqual([0, 0]);
  });

  test('is put before the one who archived when the item arrives first', async () => {
    const { a, b, deadlineId } = await archivedMeanwhile();
    await syncAll(b, a);
    expect(await mattersOf(a)).toEqual([['arrival', deadlineId]]);
    await dismissArrival(a.store, deadlineId);
    expect(await counts(a)).toEqual([0]);
  });

  test('is not confused with the items that a case was knowingly archived with', async () => {
    const { account, a, b, caseId } = await openPair(server.url);
    await a.add('deadline', { date: '2027-05-01', description: 'Appeal' }, { parentId: caseId });
    await a.edit(caseId, { status: 'archived' });
    const fresh = await openDevice(await account.signIn());
    await syncAll(a, b, fresh);
    expect(await counts(a, b, fresh)).toEqual([0, 0, 0]);
  });
});

test('Undo of keeping both texts asks about the same two again', async () => {
  const { a, b, caseId } = await openPair(server.url);
  const id = await a.add('note', { parentType: 'case', text: 'Lease' }, { parentId: caseId });
  await syncAll(a, b);
  await a.edit(id, { text: 'One' });
  await b.edit(id, { text: 'Two' });
  await syncAll(a, b);
  const undo = await keepValue(a.store, await a.get(id), 'text', 'One\n\nTwo');
  await undo();
  expect((await a.get(id)).conflicts.text.map(({ value }) => value).sort()).toEqual(['One', 'Two']);
});
