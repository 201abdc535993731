// An item comes into another case, which has rules of its own or has been archived meanwhile.
import { openPair, syncAll } from '../../../../test/cloud';
import { startTestServer } from '../../../../test/server';
import { deletionsOf } from '../../../rules/documents/document';
import { loadSlots } from '../../store/slots';
import { saveDeadline } from '../deadlines/deadlines';
import { countOutOfStep } from '../deadlines/ties';
import { markHeld, postponeHearing } from '../hearings/hearings';
import { countReview } from '../review';
import { keepValue } from '../reviewAnswers';
import { mergePair, readPair } from './merge';
import { moveToCase } from './move';
import { undoSteps } from './undo';

let server, a, b, caseId, otherId, hearingId;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  ({ a, b, caseId, hearingId } = await openPair(server.url));
  otherId = await a.add('case', { title: 'The appeal', countingMethod: 'england-wales', countingRegion: 'GB-ENG' });
  await syncAll(a, b);
});
afterAll(() => server.close());

const run = async (device, service, id, values) => {
  const shown = await device.get(id);
  return device.store.write((draft) => service(draft, shown, values));
};

const move = (id) => run(a, moveToCase, id, { caseId: otherId });
const merge = () => a.store.write(async (draft) => mergePair(draft, await readPair(draft, { id: otherId, otherId: caseId })));
const archive = (device) => device.edit(otherId, { status: 'archived' });

test.each([
  ['moved', move],
  ['merged', merge],
])('a deadline that is %s into a case that counts it otherwise is out of step, until that is undone', async (_, bringOver) => {
  await a.edit(caseId, { countingMethod: 'us-federal', countingRegion: 'US' });
  // Good Friday and Easter Monday close only the English court.
  const count = { from: 'date', start: '2027-03-24', amount: 5, unit: 'court-days', direction: 'forward' };
  const id = await a.store.write((draft) => saveDeadline(draft, { caseId }, { description: 'Reply', date: '2027-03-31', count }));
  expect(await countOutOfStep(a.store)).toBe(0);
  const steps = await bringOver(id);
  expect(await countOutOfStep(a.store)).toBe(1);
  await a.store.write((draft) => undoSteps(draft, steps));
  expect(await countOutOfStep(a.store)).toBe(0);
});

test('a next hearing that an answer brings back stays with its leader, which was moved while it was withdrawn', async () => {
  await run(a, markHeld, hearingId, { next: { date: '2027-04-07' } });
  const { id } = (await a.get(hearingId)).nextHearing;
  await syncAll(a, b);
  await run(b, postponeHearing, id, { date: '2027-04-14' });
  await a.edit(id, { state: 'withdrawn' });
  await run(a, (draft, shown) => draft.move(shown, otherId), hearingId);
  await syncAll(b, a);
  const shown = await a.get(id);
  await keepValue(a.store, shown, 'fate', shown.conflicts.fate.find(({ value }) => value.length === 2).value);
  expect(await a.get(id)).toMatchObject({ state: 'postponed', caseId: otherId });
});

test('a deletion made during a merge is dropped by the first sync', async () => {
  await merge();
  await b.remove(caseId);
  await syncAll(b, a);
  const [{ document }] = await loadSlots(a.store, [caseId]);
  expect(deletionsOf(document)).toEqual([]);
  expect(await countReview(a.store)).toBe(0);
});

describe('the device that archived a case is asked about an open hearing', () => {
  const countAfterSync = async (device) => {
    await syncAll(a, b);
    return countReview(device.store);
  };

  test('that a merge brought into it meanwhile', async () => {
    await merge();
    await archive(b);
    expect(await countAfterSync(b)).toBe(1);
  });

  test('that was added meanwhile to a case merged into it', async () => {
    await merge();
    await archive(a);
    await b.add('hearing', { date: '2027-04-07' }, { parentId: caseId });
    expect(await countAfterSync(a)).toBe(1);
  });

  test('that was postponed while it was moved there', async () => {
    await move(hearingId);
    await archive(a);
    await run(b, postponeHearing, hearingId, { date: '2027-04-07' });
    expect(await countAfterSync(a)).toBe(1);
  });

  test('that was left waiting for a date meanwhile', async () => {
    await a.edit(caseId, { status: 'archived' });
    await run(b, postponeHearing, hearingId, {});
    expect(await countAfterSync(a)).toBe(1);
  });

  test('but no device is, if the same one merged and then archived', async () => {
    await merge();
    await archive(a);
    expect([await countAfterSync(a), await countAfterSync(b)]).toEqual([0, 0]);
  });
});
