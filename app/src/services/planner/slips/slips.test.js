import { openPair, syncAll } from '../../../../test/cloud';
import { plainTie, shownIn } from '../../../../test/planner';
import { startTestServer } from '../../../../test/server';
import { choicesOf } from '../../../rules/slips/merge';
import { countAttention } from '../attention';
import { listCases } from '../cases';
import { listCaseContacts, listContacts } from '../contacts';
import { countOutOfStep } from '../deadlines/ties';
import { saveTodo } from '../deadlines/todos';
import { listDay } from '../diary/agenda';
import { markHeld, postponeHearing } from '../hearings/hearings';
import { countRecords, listChildren } from '../records';
import { countReview } from '../review';
import { keepValue } from '../reviewAnswers';
import { listDeleted } from '../trash';
import { changeKind } from './changeKind';
import { mergePair, readPair } from './merge';
import { moveToCase } from './move';
import { undoSteps } from './undo';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

const withSlips = (device) => {
  const run = (service, id, ...args) => device.get(id).then((shown) => device.store.write((draft) => service(draft, shown, ...args)));
  return {
    ...device,
    run,
    move: (id, caseId) => run(moveToCase, id, { caseId }),
    merge: (id, otherId, taken) => device.store.write(async (draft) => mergePair(draft, await readPair(draft, { id, otherId }), { taken })),
    undo: (steps) => device.store.write((draft) => undoSteps(draft, steps)),
    under: (parentId, entity) => listChildren(device.store, { parentId, entity }),
    cases: async () =>
      Promise.all(
        (await listCases(device.store, { status: 'active', order: 'title', today: '2027-01-01', limit: 9 })).map(({ legalCase }) =>
          device.get(legalCase.id)
        )
      ),
  };
};

/** Two devices with two cases. The first has a hearing on 3 March, with a note and a deadline that counts from it. */
const practice = async () => {
  const { caseId, hearingId, ...pair } = await openPair(server.url);
  const [a, b] = [pair.a, pair.b].map(withSlips);
  const otherId = await a.add('case', { title: 'Smith v Roe (appeal)', number: 'CA-9' });
  await a.add('note', { parentType: 'hearing', text: 'Bring the lease' }, { parentId: hearingId });
  const deadlineId = await a.add('deadline', { description: 'Bundle', date: '2027-02-24', count: plainTie(hearingId, -7) }, { parentId: caseId });
  const sync = async (order = [a, b]) => {
    await syncAll(...order);
    expect(await shownIn(a.store)).toEqual(await shownIn(b.store));
  };
  await sync();
  return { a, b, sync, caseId, otherId, hearingId, deadlineId };
};

/** Does `act`, checks its result with `check`, and expects Undo to leave every record as it was. */
const andUndone = async (device, act, check) => {
  const before = await shownIn(device.store);
  const steps = await act();
  await check();
  await device.undo(steps);
  expect(await shownIn(device.store)).toEqual(before);
};

describe('a move', () => {
  test('takes a hearing’s chain, notes and tied deadlines, and deletes nothing', async () => {
    const { a, caseId, otherId, hearingId, deadlineId } = await practice();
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
    const { a, otherId, deadlineId } = await practice();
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
    const { a, caseId, otherId } = await practice();
    const contactId = await a.add('contact', { name: 'Ada Whitlock', caseIds: [caseId] });
    const id = await a.add('meeting', { date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [contactId] }, { parentId: caseId });
    await andUndone(
      a,
      () => a.move(id, otherId),
      async () => expect(await listCaseContacts(a.store, otherId)).toMatchObject([{ id: contactId }])
    );
  });

  test('is refused into an archived case, and out of one', async () => {
    const { a, caseId, otherId, hearingId } = await practice();
    for (const archived of [otherId, caseId]) {
      await a.edit(archived, { status: 'archived' });
      await expect(a.move(hearingId, otherId)).rejects.toThrow(/archived/);
      await a.edit(archived, { status: 'active' });
    }
  });

  test('is joined by a postponement made meanwhile, and a deadline tied meanwhile still follows', async () => {
    const { a, b, sync, caseId, otherId, hearingId } = await practice();
    await a.move(hearingId, otherId);
    const nextId = await b.run(postponeHearing, hearingId, { date: '2027-04-07' });
    await b.add('deadline', { description: 'Skeleton', date: '2027-04-06', count: plainTie(hearingId, -1) }, { parentId: caseId });
    await sync();
    expect([(await a.get(nextId)).caseId, await countReview(a.store), await countOutOfStep(a.store)]).toEqual([otherId, 0, 1]);
    await a.run(postponeHearing, nextId, { date: '2027-05-05' });
    expect(await countOutOfStep(a.store)).toBe(2);
  });

  test('to two different cases is a conflict', async () => {
    const { a, b, sync, otherId, deadlineId } = await practice();
    await a.move(deadlineId, otherId);
    await b.move(deadlineId, await b.add('case', { title: 'Re Duval' }));
    await sync();
    expect((await a.get(deadlineId)).conflicts.parent).toHaveLength(2);
  });

  test.each(['move', 'deletion'])('outlasts the old case’s deletion, when the %s is sent first', async (first) => {
    const { a, b, sync, caseId, otherId, hearingId } = await practice();
    await a.move(hearingId, otherId);
    await b.remove(caseId);
    await sync(first === 'move' ? [a, b] : [b, a]);
    expect([await b.get(caseId), await countReview(b.store)]).toEqual([null, 0]);
    expect(await countRecords(b.store)).toMatchObject({ case: 1, hearing: 1, note: 1, deadline: 1 });
  });
});

describe('a change of kind', () => {
  test('keeps the item and its notes, what was written, and the date of what counted from it', async () => {
    const { a, hearingId: id, deadlineId } = await practice();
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
    const { a, hearingId } = await practice();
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
    const { a, b, sync, caseId } = await practice();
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
    const { a, b, sync, hearingId } = await practice();
    await b.edit(hearingId, { room: 'Court 7' });
    await a.run(changeKind, hearingId, { entity: 'deadline', title: 'Submissions' });
    await sync();
    expect((await a.get(hearingId)).leftOver).toEqual([['place', 'Court 7']]);
  });

  test('takes a past hearing off Needs attention', async () => {
    const { a, hearingId } = await practice();
    await a.run(changeKind, hearingId, { entity: 'meeting', durationMin: 45 });
    expect((await countAttention(a.store, '2027-04-01')).unreported).toBe(0);
  });

  test('back to a to-do hides no date that another device has given it', async () => {
    const { a, b, sync, caseId } = await practice();
    const id = await a.add('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    await sync();
    const giveDate = (draft, shown, date) => saveTodo(draft, { shown }, { date });
    await a.run(giveDate, id, '2027-03-10');
    await b.undo((await b.run(giveDate, id, '2027-03-12')).steps);
    await sync();
    expect(await listDay(b.store, '2027-03-10')).toMatchObject([{ item: { id, entity: 'deadline', critical: false } }]);
  });

  test('to a personal entry gives the case back, when the answer is that it stays a hearing', async () => {
    const { a, b, sync, otherId, hearingId } = await practice();
    await a.move(hearingId, otherId);
    await sync();
    await b.run(markHeld, hearingId, {});
    await a.run(changeKind, hearingId, { entity: 'personalEntry', title: 'Dentist' });
    await sync();
    await keepValue(a.store, await a.get(hearingId), 'entity', 'hearing');
    expect(await a.get(hearingId)).toMatchObject({ entity: 'hearing', caseId: otherId });
  });

  test('is asked about when the hearing was held meanwhile', async () => {
    const { a, b, sync, hearingId } = await practice();
    await b.run(markHeld, hearingId, { outcome: 'Directions given' });
    await a.run(changeKind, hearingId, { entity: 'deadline', title: 'Submissions' });
    await sync();
    expect((await a.get(hearingId)).conflicts.entity).toHaveLength(2);
  });
});

describe('a merge', () => {
  test('of cases leaves one with the items of both, the chosen values, and the others in a note', async () => {
    const { a, caseId, otherId, hearingId } = await practice();
    await a.edit(caseId, { number: 'CV-114', judge: 'Okafor J' });
    const contactId = await a.add('contact', { name: 'Ada Whitlock', caseIds: [caseId] });
    expect(choicesOf(await a.get(otherId), await a.get(caseId)).map(({ field }) => field)).toEqual(['title', 'number']);
    await andUndone(
      a,
      () => a.merge(otherId, caseId, ['title']),
      async () => {
        expect(await a.cases()).toMatchObject([{ id: otherId, title: 'Smith v. Roe', number: 'CA-9', judge: 'Okafor J' }]);
        expect([await a.under(otherId, 'hearing'), await listCaseContacts(a.store, otherId)]).toMatchObject([
          [{ id: hearingId }],
          [{ id: contactId }],
        ]);
        expect(await a.under(otherId, 'note')).toMatchObject([
          { text: 'Not chosen in the merge:\nTitle: Smith v Roe (appeal)\nCase number: CV-114' },
        ]);
        await expect(a.merge(otherId, caseId)).rejects.toThrow(/merged meanwhile/);
      }
    );
  });

  test('of contacts puts the survivor on the meetings of both, and it can be taken off them', async () => {
    const { a, caseId } = await practice();
    const [id, twin] = [await a.add('contact', { name: 'Ada' }), await a.add('contact', { name: 'Ada', phone: '0117', caseIds: [caseId] })];
    const meetingId = await a.add('meeting', { date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [twin] }, { parentId: caseId });
    await a.merge(id, twin);
    expect(await listContacts(a.store, { limit: 9 })).toMatchObject([{ id, phone: '0117', caseIds: [caseId] }]);
    expect((await a.get(meetingId)).attendeeIds).toEqual([id]);
    await a.edit(meetingId, { attendeeIds: [] });
    expect((await a.get(meetingId)).attendeeIds).toEqual([]);
  });

  test('takes what another device did to the merged case meanwhile', async () => {
    const { a, b, sync, caseId, otherId } = await practice();
    await a.merge(otherId, caseId);
    await b.edit(caseId, { judge: 'Okafor J' });
    await b.add('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    await sync();
    expect([await b.cases(), await b.under(otherId, 'todo')]).toMatchObject([[{ judge: 'Okafor J' }], [{ description: 'Ring the clerk' }]]);
  });

  test('made on both devices, one of which then deletes the survivor, asks about the survivor alone', async () => {
    const { a, b, sync, caseId, otherId } = await practice();
    for (const device of [a, b]) await device.merge(otherId, caseId);
    await b.remove(otherId);
    await sync();
    expect([Boolean((await a.get(otherId)).contested), await countReview(a.store)]).toEqual([true, 1]);
  });

  test('made both ways leaves one survivor', async () => {
    const { a, b, sync, caseId, otherId } = await practice();
    await a.merge(otherId, caseId);
    await b.merge(caseId, otherId);
    await sync();
    const [survivor, ...others] = await a.cases();
    expect([survivor.number, others, (await a.under(survivor.id, 'hearing')).length]).toEqual(['CA-9', [], 1]);
  });

  test('outlasts a deletion of the merged case made meanwhile, and goes whole with the survivor', async () => {
    const { a, b, sync, caseId, otherId } = await practice();
    await a.merge(otherId, caseId);
    await b.remove(caseId);
    await sync();
    expect([(await b.under(otherId, 'hearing')).length, await countReview(b.store)]).toEqual([1, 0]);
    await b.remove(otherId);
    await sync();
    expect([await shownIn(a.store), await listDeleted(a.store, 9)]).toMatchObject([[], [{ record: { id: otherId } }]]);
  });
});
