import { syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { note, postpone, twoDevices } from '../../../../test/twoDevices';
import { successorIdOf } from '../../../rules/hearings/links';
import { forgetSlots, loadSlots, saveSlots } from '../../store/slots';
import { movePosition } from '../../sync/position';
import { markHeld, reopenHearing, undoPostponement, withdrawNewDate } from './hearings';
import { listChildren } from '../records';
import { countReview } from '../review';
import { listDeleted } from '../trash';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a date that was taken back is in Recently deleted', () => {
  const listed = async ({ store }) => (await listDeleted(store, 9)).map(({ record }) => record);

  test('when it holds what another device wrote on the same successor', async () => {
    const { a, b, hearingId, play, settle } = await twoDevices(server);
    await play(a, [postpone('04-07'), (draft) => undoPostponement(draft, hearingId)]);
    await play(b, [postpone('04-07'), postpone(undefined, 'Interpreter absent')]);
    await b.remove(successorIdOf(hearingId));
    await settle();
    expect(await listed(a)).toMatchObject([{ postponeReason: 'Interpreter absent' }]);
  });

  test('when another device wrote a note on it and deleted that', async () => {
    const { a, b, hearingId, play, settle } = await twoDevices(server);
    await play(a, [postpone('04-07')]);
    await settle();
    await b.remove(await b.add('note', { parentType: 'hearing', text: 'Bring the plans' }, { parentId: successorIdOf(hearingId) }));
    await a.store.write((draft) => undoPostponement(draft, hearingId));
    await settle();
    expect(await listed(a)).toMatchObject([{ date: '2027-04-07' }]);
  });

  test('when a deleted note lies under it', async () => {
    const { a, hearingId, play } = await twoDevices(server);
    await play(a, [postpone('04-07'), note('Bring the plans')]);
    const [{ id }] = await listChildren(a.store, { parentId: successorIdOf(hearingId), entity: 'note' });
    await a.remove(id);
    await a.store.write((draft) => undoPostponement(draft, hearingId));
    expect(await listed(a)).toMatchObject([{ date: '2027-04-07' }]);
  });
});

test('taking back a new date keeps a room that was typed on the old one since, and asks', async () => {
  const { a, hearingId, play } = await twoDevices(server);
  await play(a, [postpone('04-07')]);
  await a.edit(successorIdOf(hearingId), { room: 'Room 7' });
  await a.edit(hearingId, { room: 'Room 9' });
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  expect((await a.get(hearingId)).conflicts.room.map(({ value }) => value)).toEqual(['Room 7', 'Room 9']);
});

test('taking back a new date keeps a room that another device typed before the postponement and sent after it', async () => {
  const { a, b, hearingId, play } = await twoDevices(server);
  await b.edit(hearingId, { room: 'Room 9' });
  await play(a, [postpone('04-07')]);
  await a.edit(successorIdOf(hearingId), { room: 'Room 7' });
  await syncAll(b, a);
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  expect((await a.get(hearingId)).conflicts.room.map(({ value }) => value)).toEqual(['Room 7', 'Room 9']);
});

test('taking back a new date asks nothing about a room that another device typed and the postponement took over', async () => {
  const { a, b, hearingId, play } = await twoDevices(server);
  await b.edit(hearingId, { room: 'Room 9' });
  await syncAll(b, a);
  await play(a, [postpone('04-07')]);
  await a.edit(successorIdOf(hearingId), { room: 'Room 7' });
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  expect([(await a.get(hearingId)).room, await countReview(a.store)]).toEqual(['Room 7', 0]);
});

test('taking back a new date that arrived ahead of its leader keeps the room that it took over', async () => {
  const { a, b, hearingId, play } = await twoDevices(server);
  await b.edit(hearingId, { room: 'Room 9' });
  await play(b, [postpone('04-07')]);
  const [{ id, entity, document }] = await loadSlots(b.store, [successorIdOf(hearingId)]);
  await a.store.transaction((tx) => saveSlots(tx, [{ id, entity, document }]));
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  expect((await a.get(hearingId)).room).toBe('Room 9');
});

test('a note that is handed on a second time leaves what was typed on its first copy', async () => {
  const { a, hearingId, play } = await twoDevices(server);
  await play(a, [postpone('04-07'), note('Bring the plans')]);
  const notesOnLeader = () => listChildren(a.store, { parentId: hearingId, entity: 'note' });
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  await a.edit((await notesOnLeader())[0].id, { text: 'Bring the deeds' });
  await a.store.write((draft) => draft.undelete(successorIdOf(hearingId)));
  await a.store.write((draft) => withdrawNewDate(draft, hearingId));
  expect(await notesOnLeader()).toMatchObject([{ text: 'Bring the deeds' }]);
});

test('taking back Held keeps the reason of a cancellation that lost', async () => {
  const { a, hearingId } = await twoDevices(server);
  await a.edit(hearingId, { cancelReason: 'Settled' });
  const before = await a.get(hearingId);
  await a.store.write((draft) => markHeld(draft, before));
  await a.store.write((draft) => reopenHearing(draft, hearingId));
  expect(await a.get(hearingId)).toMatchObject({ state: 'scheduled', cancelReason: 'Settled' });
});

test('a hearing deleted while its case is still downloading is in Recently deleted', async () => {
  const { a, hearingId } = await twoDevices(server);
  const { caseId } = await a.get(hearingId);
  await a.store.write(async (draft) => forgetSlots(draft, [await draft.slot(caseId)]));
  await a.store.transaction((tx) => movePosition(tx, { lacking: 'items' }));
  await a.remove(hearingId);
  expect(await listDeleted(a.store, 9)).toMatchObject([{ record: { id: hearingId } }]);
});
