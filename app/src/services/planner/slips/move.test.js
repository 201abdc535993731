import { openDevice } from '../../../../test/cloud';
import { openBackupFile, plainTie, saveBackupFile, shownIn } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { andUndone, practice } from '../../../../test/slips';
import { describeLine } from '../../../rules/history/words';
import { restoreCopy } from '../../backup/restore';
import { listCaseContacts } from '../contacts';
import { countOutOfStep } from '../deadlines/ties';
import { listDay } from '../diary/agenda';
import { listSeries, setRepeat } from '../diary/series';
import { postponeHearing } from '../hearings/hearings';
import { readHistory } from '../history';
import { countRecords } from '../records';
import { countReview } from '../review';
import { listDeleted } from '../trash';
import { pinToDate } from './ties';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a move', () => {
  test('that pins a deadline as another device has pinned it asks nothing', async () => {
    const { a, b, sync, otherId, hearingId, deadlineId } = await practice(server);
    const deadline = await a.get(deadlineId);
    await b.move(deadlineId, otherId);
    await sync();
    await a.run((draft, anchor) => pinToDate(draft, { deadline, anchor }), hearingId);
    expect(await countReview(a.store)).toBe(0);
  });

  test('takes a hearing’s chain, notes and tied deadlines, and deletes nothing', async () => {
    const { a, caseId, otherId, hearingId, deadlineId } = await practice(server);
    const nextId = await a.run(postponeHearing, hearingId, { date: '2027-04-07' });
    await andUndone(
      a,
      () => a.move(nextId, otherId),
      async () => {
        expect([await a.under(caseId, 'hearing'), await listDeleted(a.store, 9)]).toEqual([[], []]);
        expect(await a.under(otherId, 'hearing')).toMatchObject([{ id: hearingId, postponedToId: nextId }, { id: nextId }]);
        expect(await a.under(otherId, 'deadline')).toMatchObject([{ id: deadlineId, date: '2027-02-24', count: { fromId: hearingId } }]);
        expect(await listDay(a.store, '2027-04-07')).toMatchObject([{ legalCase: { id: otherId } }]);
      }
    );
  });

  test('of a deadline alone keeps its date, counted from the day of the hearing that stays', async () => {
    const { a, otherId, deadlineId } = await practice(server);
    await andUndone(
      a,
      () => a.move(deadlineId, otherId),
      async () => {
        expect(await a.get(deadlineId)).toMatchObject({ caseId: otherId, date: '2027-02-24', count: { from: 'date', start: '2027-03-03' } });
        expect(await countOutOfStep(a.store)).toBe(0);
      }
    );
  });

  test('makes a meeting’s attendees contacts of the new case', async () => {
    const { a, caseId, otherId } = await practice(server);
    const contactId = await a.add('contact', { name: 'Ada Whitlock', caseIds: [caseId] });
    const id = await a.add('meeting', { date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [contactId] }, { parentId: caseId });
    await andUndone(
      a,
      () => a.move(id, otherId),
      async () => expect(await listCaseContacts(a.store, otherId)).toMatchObject([{ id: contactId }])
    );
  });

  test('is refused into an archived case, and out of one', async () => {
    const { a, caseId, otherId, hearingId } = await practice(server);
    for (const archived of [otherId, caseId]) {
      await a.edit(archived, { status: 'archived' });
      await expect(a.move(hearingId, otherId)).rejects.toThrow(/archived/);
      await a.edit(archived, { status: 'active' });
    }
  });

  test('is joined by a postponement made meanwhile, and a deadline tied meanwhile still follows', async () => {
    const { a, b, sync, caseId, otherId, hearingId } = await practice(server);
    await a.move(hearingId, otherId);
    const nextId = await b.run(postponeHearing, hearingId, { date: '2027-04-07' });
    await b.add('deadline', { description: 'Skeleton', date: '2027-04-06', count: plainTie(hearingId, -1) }, { parentId: caseId });
    await sync();
    expect([(await a.get(nextId)).caseId, await countReview(a.store), await countOutOfStep(a.store)]).toEqual([otherId, 0, 1]);
    await a.run(postponeHearing, nextId, { date: '2027-05-05' });
    expect(await countOutOfStep(a.store)).toBe(2);
  });

  test('to two different cases is a conflict', async () => {
    const { a, b, sync, otherId, deadlineId } = await practice(server);
    await a.move(deadlineId, otherId);
    await b.move(deadlineId, await b.add('case', { title: 'Re Duval' }));
    await sync();
    expect((await a.get(deadlineId)).conflicts.parent).toHaveLength(2);
  });

  test.each(['move', 'deletion'])('outlasts the old case’s deletion, when the %s is sent first', async (first) => {
    const { a, b, sync, caseId, otherId, hearingId } = await practice(server);
    await a.move(hearingId, otherId);
    await b.remove(caseId);
    await sync(first === 'move' ? [a, b] : [b, a]);
    expect([await b.get(caseId), await countReview(b.store)]).toEqual([null, 0]);
    expect(await countRecords(b.store)).toMatchObject({ case: 1, hearing: 1, note: 1, deadline: 1 });
    expect(describeLine((await readHistory(a.store, hearingId)).lines.at(-1)).headline).toBe('Kept when its former case was deleted');
  });

  test('that a restore takes back does not bring back what was deleted with the other case', async () => {
    const { a, b, sync, otherId, hearingId } = await practice(server);
    const [file, before] = [await saveBackupFile(a.store), await shownIn(a.store)];
    await a.move(hearingId, otherId);
    await a.run(postponeHearing, hearingId, { date: '2027-04-07' });
    await a.add('note', { parentType: 'hearing', text: 'Wrong client' }, { parentId: hearingId });
    await a.remove(otherId);
    await restoreCopy(a.store, await openBackupFile(a.store, file));
    const fresh = await openDevice(b.session);
    await sync([a, b, fresh]);
    expect(await shownIn(fresh.store)).toEqual(before);
  });

  test('of a series takes the dates that are added meanwhile, and those that come back later', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    const id = await a.add('meeting', { date: '2027-03-02', time: '10:00', durationMin: 30 }, { parentId: caseId });
    const repeatUntil = ({ store }, day) => store.write((draft) => setRepeat(draft, id, { repeat: 'weekly', repeatUntil: `2027-03-${day}` }));
    const cases = async () => (await listSeries(a.store, id)).map((date) => date.caseId);
    await repeatUntil(a, '09');
    await sync();
    await a.move(id, otherId);
    await a.remove(caseId);
    await repeatUntil(b, '23');
    await sync();
    expect([await cases(), await countReview(a.store)]).toEqual([Array(4).fill(otherId), 0]);

    const thirdId = await a.add('case', { title: 'Adler' });
    await repeatUntil(a, '09');
    await a.move(id, thirdId);
    await repeatUntil(a, '23');
    expect(await cases()).toEqual(Array(4).fill(thirdId));
  });
});
