import { startTestServer } from '../../../../test/server';
import { hold, note, postpone, twoDevices } from '../../../../test/twoDevices';
import { successorIdOf } from '../../../rules/hearings/links';
import { forgetSlots } from '../../store/slots';
import { movePosition } from '../../sync/position';
import { mayBePrinted } from '../../../rules/sheet/items';
import { readDailySheet } from '../../papers/dailySheet';
import { listDay } from '../diary/agenda';
import { editHearing, markHeld, reopenHearing, undoConclusion, undoPostponement, undoPostponing } from './hearings';
import { listChildren } from '../records';
import { countReview } from '../review';
import { keepValue } from '../reviewAnswers';
import { listDeleted } from '../trash';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a note on a date that one device withdraws', () => {
  test.each([
    ['makes it private', (device, id) => device.edit(id, { offSheet: true }), ['03-03 Bring the plans'], []],
    ['deletes it', (device, id) => device.remove(id), [], []],
    ['corrects it', (device, id) => device.edit(id, { text: 'Bring the deeds' }), ['03-03 Bring the deeds'], ['Bring the deeds']],
  ])('is as the other leaves it, which %s', async (_, change, shown, printed) => {
    const { a, b, hearingId, play, settle, diary, notes } = await twoDevices(server);
    await play(a, [postpone('04-07'), note('Bring the plans')]);
    await settle();
    const [{ id }] = await listChildren(b.store, { parentId: successorIdOf(hearingId), entity: 'note' });
    await change(b, id);
    await a.store.write((draft) => undoPostponement(draft, hearingId));
    expect([await diary(), await notes(), await countReview(a.store)]).toEqual(['03-03 scheduled', shown, 0]);
    const sheet = await readDailySheet(a.store, { date: '2027-03-03' });
    expect(sheet.notes[hearingId].filter(mayBePrinted).map(({ text }) => text)).toEqual(printed);
  });
});

test('a new date has the room that another device gave the old one meanwhile, until it is given its own or none', async () => {
  const { a, b, hearingId, hearingsOn, play, settle } = await twoDevices(server);
  const rooms = async () => (await hearingsOn(a)).map(({ room }) => room);
  await a.edit(hearingId, { room: '9' });
  await play(b, [postpone('04-07'), postpone('05-07')]);
  await settle();
  expect(await rooms()).toEqual(['9', '9', '9']);
  await a.edit(successorIdOf(hearingId), { room: '7' });
  expect(await rooms()).toEqual(['9', '7', '7']);
  await play(a, [(draft, shown) => editHearing(draft, shown, { room: '' })]);
  expect(await rooms()).toEqual(['9', '7', undefined]);
});

test('a hearing that one device moves to another case takes along the date that the other postponed it to', async () => {
  const { a, b, hearingId, play, settle } = await twoDevices(server);
  const [parentId, shown] = [await a.add('case', { title: 'Doe v. Poe' }), await a.get(hearingId)];
  await a.store.write((draft) => draft.move(shown, parentId));
  await play(b, [postpone('04-07'), postpone('05-07')]);
  await settle();
  for (const { store } of [a, b]) expect(await listChildren(store, { parentId, entity: 'hearing' })).toHaveLength(3);
});

test('a successor stands alone for as long as its leader is of another kind', async () => {
  const { a, hearingId, play } = await twoDevices(server);
  await play(a, [postpone('04-07')]);
  const become = async (entity, values) => {
    const shown = await a.get(hearingId);
    await a.store.write((draft) => draft.changeKind(shown, entity, values));
    return (await a.get(successorIdOf(hearingId))).previousId;
  };
  expect(await become('meeting', { state: 'scheduled', time: '10:00', durationMin: 30 })).toBeUndefined();
  expect(await become('hearing', { state: 'postponed' })).toBe(hearingId);
  expect((await a.get(hearingId)).postponedToId).toBe(successorIdOf(hearingId));
});

test('a withdrawn date is on no day, and goes and comes back with its hearing', async () => {
  const { a, hearingId, hearingsOn, play, notes } = await twoDevices(server);
  await play(a, [postpone('04-07'), note('Bring the plans'), (draft) => undoPostponement(draft, hearingId)]);
  expect(await listDay(a.store, '2027-04-07')).toEqual([]);
  await a.remove(hearingId);
  expect([await hearingsOn(a), await listDeleted(a.store, 9)]).toMatchObject([[], [{ record: { id: hearingId } }]]);
  await a.store.write((draft) => draft.undelete(hearingId));
  expect(await notes()).toEqual(['03-03 Bring the plans']);
});

test.each([
  ['held with no date', hold(), '03-03 held', undoConclusion],
  ['postponed to that date', postpone('05-10'), '03-03 postponed, 05-10 scheduled', undoPostponing],
])('the next hearing of one that is reopened and %s is withdrawn, until Undo', async (_, step, expected, undo) => {
  const { a, hearingId, play, diary } = await twoDevices(server);
  await play(a, [hold('05-10'), (draft) => reopenHearing(draft, hearingId)]);
  const reopened = await a.get(hearingId);
  await a.store.write((draft) => step(draft, reopened));
  expect(await diary()).toBe(expected);
  await a.store.write((draft) => undo(draft, reopened));
  expect([await diary(), (await a.get(hearingId)).nextHearing]).toEqual(['03-03 scheduled, 05-10 scheduled', reopened.nextHearing]);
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

test('a hearing postponed to the date of its next hearing takes over that one’s days and cover', async () => {
  const { a, hearingId, play } = await twoDevices(server);
  await play(a, [hold('05-10'), (draft) => reopenHearing(draft, hearingId)]);
  const reopened = await a.get(hearingId);
  const ofThatDate = { lastDate: '2027-05-12', coveredById: await a.add('contact', { name: 'Counsel' }), listNumber: '4' };
  await a.edit(reopened.nextHearing.id, ofThatDate);
  expect(await a.get(await a.store.write((draft) => postpone('05-10')(draft, reopened)))).toMatchObject(ofThatDate);
});

test('the next hearing of a trial cannot fall before the last day sat', async () => {
  const { a, hearingId, play, diary } = await twoDevices(server);
  await a.edit(hearingId, { lastDate: '2027-03-09' });
  const end = (satUntil) => (draft, shown) => markHeld(draft, shown, { satUntil, next: { date: '2027-03-05' } });
  await expect(play(a, [end('2027-03-08')])).rejects.toThrow('must be later');
  await play(a, [end('2027-03-04')]);
  expect(await diary()).toBe('03-03 held, 03-05 scheduled');
});

test('an answer that withdraws the next hearing of a deleted one asks about that one at once', async () => {
  const { a, b, hearingId, play, settle } = await twoDevices(server);
  await play(a, [hold('05-10')]);
  await settle();
  const { id } = (await a.get(hearingId)).nextHearing;
  await play(a, [hold()]);
  await b.store.write((draft) => reopenHearing(draft, hearingId, { withNext: true }));
  await settle();
  await a.remove(hearingId);
  const shown = await a.get(id);
  await keepValue(a.store, shown, 'fate', shown.conflicts.fate.find(({ value }) => value[0].state === 'withdrawn').value);
  expect(await a.get(hearingId)).toHaveProperty('contested');
});
