import { shownIn } from '../../../../test/planner';
import { passOnLateEdits } from '../../store/lateEdits';
import { startTestServer } from '../../../../test/server';
import { andUndone, practice } from '../../../../test/slips';
import { choicesOf } from '../../../rules/slips/merge';
import { listCaseContacts, listContacts } from '../contacts';
import { readHistory } from '../history';
import { countReview } from '../review';
import { listDeleted } from '../trash';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('a merge', () => {
  test('of cases leaves one with the items of both, the chosen values, and the others in a note', async () => {
    const { a, caseId, otherId, hearingId } = await practice(server);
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
    const { a, caseId } = await practice(server);
    const [id, twin] = [await a.add('contact', { name: 'Ada' }), await a.add('contact', { name: 'Ada', phone: '0117', caseIds: [caseId] })];
    const meetingId = await a.add('meeting', { date: '2027-03-01', time: '10:00', durationMin: 30, attendeeIds: [twin] }, { parentId: caseId });
    await a.merge(id, twin);
    expect(await listContacts(a.store, { limit: 9 })).toMatchObject([{ id, phone: '0117', caseIds: [caseId] }]);
    expect((await a.get(meetingId)).attendeeIds).toEqual([id]);
    await a.edit(meetingId, { attendeeIds: [] });
    expect((await a.get(meetingId)).attendeeIds).toEqual([]);
  });

  test('takes what another device did to the merged case meanwhile', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    await a.merge(otherId, caseId);
    await b.edit(caseId, { judge: 'Okafor J' });
    await b.add('todo', { description: 'Ring the clerk' }, { parentId: caseId });
    await sync();
    expect([await b.cases(), await b.under(otherId, 'todo')]).toMatchObject([[{ judge: 'Okafor J' }], [{ description: 'Ring the clerk' }]]);
  });

  test('made on both devices, one of which then deletes the survivor, asks about the survivor alone', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    for (const device of [a, b]) await device.merge(otherId, caseId);
    await b.remove(otherId);
    await sync();
    expect([Boolean((await a.get(otherId)).contested), await countReview(a.store)]).toEqual([true, 1]);
  });

  test('made both ways leaves one survivor, and History says which merge was set aside', async () => {
    const { a, b, sync, caseId, otherId, hearingId } = await practice(server);
    const todoId = await a.add('todo', { description: 'Ring' }, { parentId: otherId });
    await a.merge(otherId, caseId);
    await b.merge(caseId, otherId);
    await sync();
    const [survivor, ...others] = await a.cases();
    expect([survivor.number, others, (await a.under(survivor.id, 'hearing')).length]).toEqual(['CA-9', [], 1]);
    const isSetAside = async (id) => (await readHistory(a.store, id)).lines.find(({ event }) => event === 'merged').isSetAside;
    const [stayed, went] = survivor.id === caseId ? [hearingId, todoId] : [todoId, hearingId];
    expect([await isSetAside(stayed), await isSetAside(went)]).toEqual([true, undefined]);
  });

  test('that another followed passes an edit on to the last survivor, though that was deleted meanwhile', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    const lastId = await a.add('case', { title: 'Consolidated' });
    await a.merge(caseId, otherId);
    await a.merge(lastId, caseId);
    await a.remove(lastId);
    await b.edit(otherId, { stage: 'Trial' });
    await sync();
    expect(await a.cases()).toMatchObject([{ id: lastId, stage: 'Trial', contested: {} }]);
  });

  test('leaves the survivor the rows that it was imported from', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    await a.edit(caseId, { importedAs: ['smith'] });
    await a.merge(caseId, otherId);
    await b.edit(otherId, { importedAs: ['appeal'] });
    await sync();
    expect(await a.cases()).toMatchObject([{ id: caseId, importedAs: ['smith'] }]);
  });

  test('made both ways and taken back on one side gives the new survivor the old one’s edits at once', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    await a.merge(otherId, caseId);
    await b.merge(caseId, otherId);
    await sync();
    const [{ id: first }] = await a.cases();
    const second = first === caseId ? otherId : caseId;
    await a.edit(first, { judge: 'Okafor J' });
    await a.store.write((draft) => draft.annotate(second, { mergedInto: null, mergeSaw: null }));
    expect([await a.cases(), await a.get(second)]).toMatchObject([[{ id: second }], { judge: 'Okafor J' }]);
  });

  test('made both ways and sent elsewhere on one side passes the other side’s edits on at once', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    const thirdId = await a.add('case', { title: 'Smith v. Roe (costs)' });
    await a.edit(caseId, { court: 'Leeds' });
    await b.edit(otherId, { client: 'Ann Smith' });
    await a.merge(caseId, otherId);
    await b.merge(otherId, caseId);
    await sync();
    const mergedId = (await a.cases()).some(({ id }) => id === caseId) ? otherId : caseId;
    await a.store.write(async (draft) => draft.put(await draft.existing(mergedId), { merge: [thirdId, {}] }, () => true));
    const atOnce = await a.get(thirdId);
    await a.store.write((draft) => passOnLateEdits(draft.tx, draft.stamp));
    expect(await a.get(thirdId)).toEqual(atOnce);
    expect(atOnce).toMatchObject({ court: 'Leeds', client: 'Ann Smith' });
  });

  test('outlasts a deletion of the merged case made meanwhile, and goes whole with the survivor', async () => {
    const { a, b, sync, caseId, otherId } = await practice(server);
    await a.merge(otherId, caseId);
    await b.remove(caseId);
    await sync();
    expect([(await b.under(otherId, 'hearing')).length, await countReview(b.store)]).toEqual([1, 0]);
    await b.remove(otherId);
    await sync();
    expect([await shownIn(a.store), await listDeleted(a.store, 9)]).toMatchObject([[], [{ record: { id: otherId } }]]);
  });
});
