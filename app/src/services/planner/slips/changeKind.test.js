import { openBackupFile, saveBackupFile } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { andUndone, practice } from '../../../../test/slips';
import { winnerOf } from '../../../rules/documents/document';
import { restoreCopy } from '../../backup/restore';
import { loadSlots } from '../../store/slots';
import { countAttention } from '../attention';
import { saveTodo } from '../deadlines/todos';
import { listDay } from '../diary/agenda';
import { markHeld, postponeHearing } from '../hearings/hearings';
import { countReview } from '../review';
import { keepValue } from '../reviewAnswers';
import { changeKind } from './changeKind';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a change of kind', () => {
  test('keeps the item and its notes, what was written, and the date of what counted from it', async () => {
    const { a, hearingId: id, deadlineId } = await practice(server);
    await a.edit(id, { purpose: 'Site visit', room: 'Mill Lane', listNumber: '12' });
    await andUndone(
      a,
      () => a.run(changeKind, id, { entity: 'meeting', durationMin: 45 }),
      async () => {
        expect(await listDay(a.store, '2027-03-03')).toMatchObject([
          { item: { id, entity: 'meeting', subject: 'Site visit', place: 'Mill Lane', time: '09:30' } },
        ]);
        expect(await a.under(id, 'note')).toMatchObject([{ text: 'Bring the lease' }, { text: 'List number: 12' }]);
        expect(await a.get(deadlineId)).toMatchObject({ date: '2027-02-24', count: { from: 'date', start: '2027-03-03' } });
      }
    );
  });

  test('of a chain’s last date leaves the one before it waiting', async () => {
    const { a, hearingId } = await practice(server);
    await a.edit(hearingId, { purpose: 'Submissions' });
    const id = await a.run(postponeHearing, hearingId, { date: '2027-04-07' });
    await andUndone(
      a,
      () => a.run(changeKind, id, { entity: 'deadline' }),
      async () => {
        expect(await a.get(id)).toMatchObject({ entity: 'deadline', description: 'Submissions', date: '2027-04-07', done: false });
        expect([(await a.get(hearingId)).state, (await a.get(hearingId)).postponedToId]).toEqual(['postponed', undefined]);
      }
    );
  });

  test('from a personal entry needs a case, and takes an edit made meanwhile', async () => {
    const { a, b, sync, caseId } = await practice(server);
    const id = await a.add('personalEntry', { title: 'Appeal', date: '2027-03-10', details: 'Ask Ada' });
    await sync();
    await expect(a.run(changeKind, id, { entity: 'deadline' })).rejects.toThrow('Choose a case.');
    await a.run(changeKind, id, { entity: 'deadline', caseId });
    await b.edit(id, { title: 'Lodge the appeal', date: '2027-03-09', details: 'Ask Ada first' });
    await sync();
    expect(await a.get(id)).toMatchObject({
      entity: 'deadline',
      caseId,
      description: 'Lodge the appeal',
      date: '2027-03-09',
      details: 'Ask Ada first',
    });
    expect(await countReview(a.store)).toBe(0);
  });

  test('keeps in sight what was written meanwhile in a field that the new kind lacks', async () => {
    const { a, b, sync, hearingId } = await practice(server);
    await b.edit(hearingId, { room: 'Court 7' });
    await a.run(changeKind, hearingId, { entity: 'deadline', title: 'Submissions' });
    await sync();
    expect((await a.get(hearingId)).leftOver).toEqual([['place', 'Court 7']]);
  });

  test('takes a past hearing off Needs attention', async () => {
    const { a, hearingId } = await practice(server);
    await a.run(changeKind, hearingId, { entity: 'meeting', durationMin: 45 });
    expect((await countAttention(a.store, '2027-04-01')).unreported).toBe(0);
  });

  test('back to a to-do hides no date that another device has given it', async () => {
    const { a, b, sync, caseId } = await practice(server);
    const id = await a.add('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    await sync();
    const giveDate = (draft, shown, date) => saveTodo(draft, { shown }, { date });
    await a.run(giveDate, id, '2027-03-10');
    await b.undo((await b.run(giveDate, id, '2027-03-12')).steps);
    await sync();
    expect(await listDay(b.store, '2027-03-10')).toMatchObject([{ item: { id, entity: 'deadline', critical: false } }]);
  });

  test('back to a to-do holds, although another device has edited the deadline since', async () => {
    const { a, b, sync, caseId } = await practice(server);
    const id = await a.add('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    const { steps } = await a.run((draft, shown) => saveTodo(draft, { shown }, { date: '2027-03-10' }), id);
    await sync();
    await a.undo(steps);
    await b.run((draft, shown) => draft.update(shown, { done: true }), id);
    await sync();
    expect(await b.get(id)).toMatchObject({ entity: 'todo', done: true });
    expect(await countReview(b.store)).toBe(0);
  });

  test('to a personal entry gives the case back, when the answer is that it stays a hearing', async () => {
    const { a, b, sync, otherId, hearingId } = await practice(server);
    await a.move(hearingId, otherId);
    await sync();
    await b.run(markHeld, hearingId, {});
    await a.run(changeKind, hearingId, { entity: 'personalEntry', title: 'Dentist' });
    await sync();
    await keepValue(a.store, await a.get(hearingId), 'entity', 'hearing');
    expect(await a.get(hearingId)).toMatchObject({ entity: 'hearing', caseId: otherId });
  });

  test('is asked about when the hearing was held meanwhile', async () => {
    const { a, b, sync, hearingId } = await practice(server);
    await b.run(markHeld, hearingId, { outcome: 'Directions given' });
    await a.run(changeKind, hearingId, { entity: 'deadline', title: 'Submissions' });
    await sync();
    expect((await a.get(hearingId)).conflicts.entity).toHaveLength(2);
  });
});

test('a restore that gives an item its old kind replaces a state that the other kind had hidden', async () => {
  const { a, b, sync, hearingId: id } = await practice(server);
  const file = await saveBackupFile(a.store);
  await b.run(postponeHearing, id, {});
  await a.run(changeKind, id, { entity: 'meeting', durationMin: 45 });
  await sync();
  await keepValue(a.store, await a.get(id), 'entity', 'meeting');
  await restoreCopy(a.store, await openBackupFile(a.store, file));
  expect(await a.get(id)).toMatchObject({ entity: 'hearing', state: 'scheduled' });
});

test('a restore that gives an item its old kind also replaces a state that this kind hides', async () => {
  const { a, hearingId: id } = await practice(server);
  await a.run(changeKind, id, { entity: 'meeting', durationMin: 45 });
  const file = await saveBackupFile(a.store);
  await a.run(changeKind, id, { entity: 'hearing' });
  await a.run(postponeHearing, id, {});
  await restoreCopy(a.store, await openBackupFile(a.store, file));
  const [{ document }] = await loadSlots(a.store, [id]);
  expect(winnerOf(document, 'state')).toBe('scheduled');
});
