import { shownIn, plainTie } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { instantOf } from '../../rules/calendar/dates';
import { getCaseTotals } from './ledger';
import { archiveCase, archiveCases, listStillOpen, readLooseEnds, unarchiveCase } from './archive';
import { snooze } from './attention';
import { saveCase } from './cases';
import { linkContact, saveContact } from './contacts';
import { saveDeadline, setDone } from './deadlines/deadlines';
import * as hearings from './hearings/hearings';
import * as meetings from './diary/meetings';
import { addNote } from './notes';
import { getRecord, getRecords } from './records';
import { untie } from './deadlines/ties';

const MEETING = { date: '2027-03-05', time: '10:00', durationMin: 60 };
const ENTRY = { date: '2027-03-01', type: 'income', amountMinor: 100, currency: 'USD' };
const LATER = { date: '2027-06-01' };

/** At noon on 1 March 2027. `records()` gives each record as it then is, by its name here. */
const practice = async () => {
  const store = await openTestStore({ now: () => instantOf({ date: '2027-03-01', time: '12:00' }) });
  const ids = await store.write(async (draft) => {
    const legalCase = await draft.create('case', { title: 'Smith v. Roe' });
    const add = (entity, values) => draft.create(entity, values, { parentId: legalCase });
    const hearing = await add('hearing', { date: '2027-03-09' });
    return {
      legalCase,
      hearing,
      thisMorning: await add('hearing', { date: '2027-03-01', time: '09:30' }),
      thisAfternoon: await add('hearing', { date: '2027-03-01', time: '14:00' }),
      undated: await add('hearing', { date: '2027-02-01', state: 'postponed' }),
      held: await add('hearing', { date: '2027-01-04', state: 'held' }),
      meeting: await add('meeting', MEETING),
      overdue: await add('deadline', { date: '2027-02-20', description: 'Reply', count: plainTie(hearing, -17) }),
      done: await add('deadline', { date: '2027-04-01', description: 'Bundle', done: true }),
      note: await add('note', { parentType: 'case', text: 'Settled' }),
      entry: await add('ledgerEntry', ENTRY),
      linked: await draft.create('contact', { name: 'Ada', caseIds: [legalCase] }),
      stranger: await draft.create('contact', { name: 'Bea' }),
    };
  });
  const records = async () => {
    const byId = await getRecords(store, Object.values(ids));
    return Object.fromEntries(Object.entries(ids).map(([name, id]) => [name, byId[id]]));
  };
  const archive = (toClose) => store.write(async (draft) => archiveCase(draft, await getRecord(draft, ids.legalCase), toClose));
  return { store, ids, records, archive };
};

test('archiving lists what is still open, and closes it in the same action, this morning’s hearing as held', async () => {
  const { store, ids, records, archive } = await practice();
  const open = await listStillOpen(store, ids.legalCase);
  expect(open.map(({ id }) => id)).toEqual([ids.undated, ids.overdue, ids.thisMorning, ids.thisAfternoon, ids.meeting, ids.hearing]);
  await archive(open);
  expect(await records()).toMatchObject({
    legalCase: { status: 'archived', archivedAt: store.now() },
    hearing: { state: 'cancelled' },
    undated: { state: 'cancelled' },
    meeting: { state: 'cancelled' },
    overdue: { done: true },
    thisMorning: { state: 'held' },
  });
});

test('several cases get the same questions as one, with their balances, and a trial keeps the days that it sat', async () => {
  const { store, ids, records } = await practice();
  const [otherId, trialId] = await store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Abel v. Cain' });
    return [parentId, await draft.create('hearing', { date: '2027-02-25', time: '14:00', lastDate: '2027-03-03' }, { parentId })];
  });
  const { cases, items, balances } = await readLooseEnds(store, [ids.legalCase, otherId]);
  expect(items.map(({ id }) => id)).toEqual([trialId, ...(await listStillOpen(store, ids.legalCase)).map(({ id }) => id)]);
  expect(balances).toMatchObject([{ caseId: ids.legalCase, currency: 'USD', balance: 100 }]);
  await store.write((draft) => archiveCases(draft, cases, items.slice(0, 2)));
  expect(await records()).toMatchObject({ legalCase: { status: 'archived' }, undated: { state: 'cancelled' }, overdue: { done: false } });
  expect(await getRecord(store, trialId)).toMatchObject({ state: 'cancelled', lastDate: '2027-02-26', listedUntil: '2027-03-03' });
});

test('when an item cannot be closed, the case is not archived either', async () => {
  const { store, ids, records, archive } = await practice();
  const open = await listStillOpen(store, ids.legalCase);
  await store.write((draft) => hearings.markHeld(draft, open.at(-1), {}));
  await expect(archive(open)).rejects.toThrow('scheduled');
  expect(await records()).toMatchObject({ legalCase: { status: 'active' }, overdue: { done: false } });
});

const REFUSED = {
  'edit the case': (draft, { legalCase }) => saveCase(draft, legalCase, { title: 'Other', status: 'archived' }),
  'put the case off': (draft, { legalCase }) => snooze(draft, [legalCase.id], LATER.date),
  'add a hearing': (draft, { legalCase }) => hearings.scheduleHearing(draft, legalCase.id, LATER),
  'edit a hearing': (draft, { hearing }) => hearings.editHearing(draft, hearing, { room: '4' }),
  'postpone a hearing': (draft, { hearing }) => hearings.postponeHearing(draft, hearing, LATER),
  'give a hearing its date': (draft, { undated }) => hearings.setNewDate(draft, undated, LATER),
  'undo a postponement': (draft, { undated }) => hearings.undoPostponement(draft, undated.id),
  'mark a hearing held': (draft, { hearing }) => hearings.markHeld(draft, hearing, {}),
  'cancel a hearing': (draft, { hearing }) => hearings.cancelHearing(draft, hearing),
  'reopen a hearing': (draft, { held }) => hearings.reopenHearing(draft, held.id),
  'delete a hearing': (draft, { held }) => draft.remove(held.id),
  'add a meeting': (draft, { legalCase }) => meetings.saveMeeting(draft, { caseId: legalCase.id }, MEETING),
  'edit a meeting': (draft, { meeting }) => meetings.saveMeeting(draft, { shown: meeting }, LATER),
  'cancel a meeting': (draft, { meeting }) => meetings.setMeetingState(draft, meeting, 'cancelled'),
  'mark a meeting held': (draft, { meeting }) => meetings.markHeld(draft, meeting, { minutes: 'Agreed' }),
  'delete a meeting': (draft, { meeting }) => draft.remove(meeting.id),
  'add a deadline': (draft, { legalCase }) => saveDeadline(draft, { caseId: legalCase.id }, { ...LATER, description: 'Appeal' }),
  'edit a deadline': (draft, { overdue }) => saveDeadline(draft, { shown: overdue }, LATER),
  'tick a deadline': (draft, { overdue }) => setDone(draft, overdue, true),
  'untie a deadline': (draft, { overdue }) => untie(draft, overdue),
  'delete a deadline': (draft, { done }) => draft.remove(done.id),
  'add a contact': (draft, { legalCase }) => saveContact(draft, null, { name: 'Cy', caseIds: [legalCase.id] }),
  'link a contact': (draft, { legalCase, stranger }) => linkContact(draft, stranger, legalCase.id),
  'unlink a contact': (draft, { linked }) => saveContact(draft, linked, { caseIds: [] }),
};

test.each(Object.entries(REFUSED))('one cannot %s while the case is archived, and can once it is unarchived', async (_, act) => {
  const { store, records, archive } = await practice();
  await archive();
  const before = await shownIn(store);
  const archived = await records();
  await expect(store.write((draft) => act(draft, archived))).rejects.toThrow('is archived');
  expect(await shownIn(store)).toEqual(before);

  await store.write((draft) => unarchiveCase(draft, archived.legalCase));
  const active = await records();
  const unarchived = await shownIn(store);
  await store.write((draft) => act(draft, active));
  expect(await shownIn(store)).not.toEqual(unarchived);
});

test('an archived case’s notes and ledger can still be added to, edited and deleted', async () => {
  const { store, ids, records, archive } = await practice();
  await archive();
  const { hearing, note, entry } = await records();
  await store.write(async (draft) => {
    await addNote(draft, hearing, 'Vacated');
    await draft.update(note, { text: 'Settled in full' });
    await draft.create('ledgerEntry', { ...ENTRY, amountMinor: 250 }, { parentId: ids.legalCase });
    await draft.remove(entry.id);
  });
  expect(await getRecord(store, ids.note)).toMatchObject({ text: 'Settled in full' });
  expect(await getCaseTotals(store, ids.legalCase)).toMatchObject([{ balance: 250 }]);
});

test('an open to-do is named after the dated items, and can be closed with them', async () => {
  const store = await openTestStore();
  const caseId = await store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.create('todo', { description: 'Chase the fee' }, { parentId });
    await draft.create('deadline', { date: '2027-02-20', description: 'Reply' }, { parentId });
    return parentId;
  });
  const open = await listStillOpen(store, caseId);
  expect(open).toMatchObject(['deadline', 'todo'].map((entity) => ({ entity, closesAs: 'done' })));
  await store.write(async (draft) => archiveCase(draft, await getRecord(draft, caseId), open));
  expect(await listStillOpen(store, caseId)).toEqual([]);
});
