// One device changes an item's kind while another goes on with the old one.
import { openPair, syncAll } from '../../../../test/cloud';
import { plainTie } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { blankNote } from '../../../rules/entities/note';
import { kindOf } from '../../../rules/items';
import { questionsOf } from '../../../rules/review';
import { mayBePrinted } from '../../../rules/sheet/items';
import { createFormats } from '../../../rules/words/formats';
import { saveDeadline } from '../deadlines/deadlines';
import { listDay } from '../diary/agenda';
import { setMeetingState } from '../diary/meetings';
import { markHeld, postponeHearing } from '../hearings/hearings';
import { readHistory } from '../history';
import { keepValue } from '../reviewAnswers';
import { changeKind } from './changeKind';
import { moveToCase } from './move';
import { undoSteps } from './undo';

let server, a, b, caseId, id;
let clock = Date.now();
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ a, b, caseId, hearingId: id } = await openPair(server.url, { now: () => (clock += 1000) }));
});
afterAll(() => server.close());

const run = async (device, service, values, itemId = id) => {
  const shown = await device.get(itemId);
  return device.store.write((draft) => service(draft, shown, values));
};

const keepKind = async (entity) => keepValue(a.store, await a.get(id), 'entity', entity);

describe('a hearing that was postponed while it became a meeting', () => {
  beforeEach(async () => {
    await run(b, postponeHearing, {});
    await run(a, changeKind, { entity: 'meeting', durationMin: 30 });
    await syncAll(a, b);
  });

  test('is still to happen as a meeting', async () => {
    await keepKind('meeting');
    expect(await a.get(id)).toMatchObject({ entity: 'meeting', state: 'scheduled' });
    await run(a, changeKind, { entity: 'hearing' });
    expect(await a.get(id)).toMatchObject({ entity: 'hearing', state: 'scheduled' });
  });

  test('is asked its kind first, and keeps the postponement until then', async () => {
    await run(a, setMeetingState, 'cancelled');
    expect(questionsOf(await a.get(id)).fields[0]).toBe('entity');
    await keepKind('hearing');
    expect((await a.get(id)).dispute.endings.map(({ state }) => state)).toEqual(['cancelled', 'postponed']);
  });
});

test('a meeting whose time was taken away while it was a hearing is drawn on its day', async () => {
  await b.edit(id, { time: null });
  await run(a, changeKind, { entity: 'meeting', durationMin: 30 });
  await syncAll(a, b);
  const [listing] = await listDay(a.store, '2027-03-03');
  expect(kindOf(listing.item).row(listing, { formats: createFormats({ tag: 'en-GB' }) })).toMatchObject({ title: 'Meeting', untimed: 'No time' });
});

describe('what a kind cannot do without outlasts being emptied as another kind:', () => {
  beforeEach(async () => {
    await a.edit(id, { purpose: 'Lodge the appeal', durationMin: 45 });
    await syncAll(a, b);
  });

  test.each([
    ['deadline', { description: 'Lodge the appeal' }],
    ['meeting', { durationMin: 45 }],
  ])('while it became a %s', async (entity, kept) => {
    await run(a, changeKind, { entity });
    await b.edit(id, { purpose: null, durationMin: null });
    await syncAll(a, b);
    expect(await b.get(id)).toMatchObject({ entity, ...kept });
    const steps = await run(b, changeKind, { entity: 'hearing' });
    await b.store.write((draft) => undoSteps(draft, steps));
    expect(await b.get(id)).toMatchObject({ entity, ...kept });
  });

  test('while another device held it to being a deadline', async () => {
    id = await a.add('deadline', { description: 'Serve the defence', date: '2027-03-08' }, { parentId: caseId });
    await syncAll(a, b);
    await run(a, changeKind, { entity: 'hearing' });
    await a.edit(id, { purpose: null });
    await run(a, changeKind, { entity: 'meeting', time: '10:00', durationMin: 30 });
    await b.edit(id, { done: true });
    await syncAll(a, b);
    await keepKind('deadline');
    expect((await a.get(id)).description).toBe('Serve the defence');
  });
});

test('the duration given in a change of kind is its own, though one that was undone gave the same', async () => {
  const steps = await run(a, changeKind, { entity: 'meeting', durationMin: 30 });
  await a.store.write((draft) => undoSteps(draft, steps));
  await run(a, changeKind, { entity: 'meeting', durationMin: 30 });
  await run(a, changeKind, { entity: 'hearing' });
  expect((await a.get(id)).durationMin).toBe(30);
});

test('a note written on a personal entry while it became a meeting stays off the sheet', async () => {
  await run(a, changeKind, { entity: 'personalEntry', title: 'Clinic' });
  await syncAll(a, b);
  const noteId = await b.add('note', { ...blankNote('personalEntry'), text: 'Ask for the results' }, { parentId: id });
  await run(a, changeKind, { entity: 'meeting', caseId });
  await syncAll(a, b);
  expect(mayBePrinted(await a.get(noteId))).toBe(false);
});

test('days that were added to a personal entry while it became a hearing are asked about', async () => {
  id = await a.add('personalEntry', { title: 'Inquest', date: '2027-03-08', lastDate: '2027-03-09' });
  await syncAll(a, b);
  await b.edit(id, { lastDate: '2027-03-11' });
  await run(a, changeKind, { entity: 'hearing', caseId });
  await syncAll(a, b);
  expect(questionsOf(await a.get(id)).fields).toContain('entity');
  await keepKind('personalEntry');
  expect((await a.get(id)).lastDate).toBe('2027-03-11');
});

describe('the answer about its kind shows at once what that means for its deleted case:', () => {
  test('as a hearing it brings the case back, contested', async () => {
    await run(b, markHeld, {});
    await run(a, changeKind, { entity: 'personalEntry', title: 'Dentist' });
    await a.remove(caseId);
    await syncAll(a, b);
    expect(await a.get(caseId)).toBeNull();
    await keepKind('hearing');
    expect((await a.get(caseId)).contested).toBeDefined();
  });

  test('as a personal entry it is no longer contested', async () => {
    await run(b, changeKind, { entity: 'personalEntry', title: 'Dentist' });
    await run(a, markHeld, {});
    await a.remove(caseId);
    await syncAll(a, b);
    expect((await a.get(id)).contested).toBeDefined();
    await keepKind('personalEntry');
    expect((await a.get(id)).contested).toBeUndefined();
  });
});

test('an answer that puts a note back on a deleted hearing brings that back, with a line in its History', async () => {
  const noteId = await a.add('note', { parentType: 'case', text: 'Bring the lease' }, { parentId: caseId });
  const otherId = await a.add('case', { title: 'The appeal' });
  await syncAll(a, b);
  const move = (draft, shown, parentId) => draft.move(shown, parentId);
  await run(b, move, id, noteId);
  await run(a, move, otherId, noteId);
  await syncAll(a, b);
  await a.remove(id);
  await keepValue(a.store, await a.get(noteId), 'parent', id);
  expect((await readHistory(a.store, id)).lines.map(({ event }) => event).sort()).toEqual(['back', 'deleted', 'entered']);
});

test('a deadline that was counted from a hearing in doubt can leave that hearing behind', async () => {
  await a.edit(id, { date: '2027-03-10' });
  await b.edit(id, { date: '2027-03-17' });
  await syncAll(a, b);
  const deadlineId = await a.store.write((draft) =>
    saveDeadline(draft, { caseId }, { description: 'Bundle', date: '2027-03-03', count: plainTie(id, -7) })
  );
  expect((await a.get(deadlineId)).working.inDoubt).toBe(true);
  await run(a, moveToCase, { caseId: await a.add('case', { title: 'The appeal' }) }, deadlineId);
  expect(await a.get(deadlineId)).toMatchObject({ date: '2027-03-03', count: { from: 'date', start: '2027-03-10' } });
});

test('a date that it was postponed to keeps its words once it is settled as a meeting', async () => {
  await a.edit(id, { purpose: 'Site visit', room: 'R9' });
  await syncAll(a, b);
  const nextId = await run(b, postponeHearing, { date: '2027-08-02' });
  await run(a, changeKind, { entity: 'meeting', durationMin: 30 });
  await syncAll(a, b);
  await keepKind('meeting');
  expect(await a.get(nextId)).toMatchObject({ entity: 'hearing', purpose: 'Site visit', room: 'R9' });
});
