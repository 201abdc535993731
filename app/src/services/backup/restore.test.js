import { edit, fillDiary, fillPlanner, openBackupFile, remove, saveBackupFile, shownIn } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { editDocument, newDocument } from '../../rules/documents/document';
import { attach } from '../../../test/attachments';
import { ENTITIES } from '../../rules/entities';
import { listDay } from '../planner/diary/agenda';
import { getRecord } from '../planner/records';
import { loadSlots, saveSlots } from '../store/slots';
import { readRestores } from './copies';
import { previewRestore, previewUndo } from './preview';
import { restoreCopy, tidyCopies, undoRestore } from './restore';

const TODAY = '2031-03-20';

let store, ids, clock;

beforeEach(async () => {
  clock = Date.UTC(2031, 2, 20);
  store = await openTestStore({ now: () => clock++ });
  ids = await fillPlanner(store);
});

const restore = async (into, file) => restoreCopy(into, await openBackupFile(into, file));

/** Stores an edit as if another device had made it without seeing what the field holds. */
const arrive = (id, values, entity) =>
  store.transaction(async (tx) => {
    const [slot = { id, entity, document: newDocument(ids.caseId, clock) }] = await loadSlots(tx, [id]);
    await saveSlots(tx, [{ ...slot, document: editDocument(slot.document, { by: 'other', seq: clock, at: clock++ }, values, () => false) }]);
  });

const changeThings = async () => {
  await edit(store, ids.deadline, { date: '2031-04-02', time: '16:00' });
  await edit(store, ids.contact, { caseIds: [], role: null, phone: '555 0100' });
  await remove(store, ids.meeting);
  return store.write((draft) => draft.create('deadline', { date: '2031-05-05', description: 'Appeal' }, { parentId: ids.caseId }));
};

test('a restore makes the planner equal the backup, and an undo puts it back', async () => {
  const [file, backedUp] = [await saveBackupFile(store), await shownIn(store)];
  await changeThings();
  const before = await shownIn(store);

  expect(await restore(store, file)).toBe(4);
  expect(await shownIn(store)).toEqual(backedUp);
  expect((await listDay(store, '2031-04-01')).map(({ item }) => item.id)).toEqual([ids.deadline]);
  expect(await listDay(store, '2031-04-02')).toEqual([]);

  expect(await undoRestore(store)).toBe(4);
  expect(await shownIn(store)).toEqual(before);
  expect(await store.all('SELECT 1 FROM backupParts')).toEqual([]);
  await expect(undoRestore(store)).rejects.toThrow('There is no restore to undo.');
});

test('a backup carries every entity and any text, and each is previewed, restored and taken back', async () => {
  await fillDiary(store, ids.caseId);
  await attach(store, ids.hearing);
  for (const start of ['', 'a'])
    await store.write((draft) => draft.create('note', { parentType: 'case', text: start + '𝄞'.repeat(20000) }, { parentId: ids.caseId }));
  const empty = await openTestStore();
  const copy = await openBackupFile(empty, await saveBackupFile(store));
  const { back } = await previewRestore(empty, copy, TODAY);
  expect([...Object.keys(back.counts), 'device'].sort()).toEqual([...ENTITIES.keys()].sort());
  expect(back.upcoming.map(({ item }) => item.title)).toContain('Lisbon');

  await restoreCopy(empty, copy);
  expect(await shownIn(empty)).toEqual(await shownIn(store));
  await undoRestore(empty);
  expect(await shownIn(empty)).toEqual([]);
});

test('restoring twice changes nothing the second time, and keeps the first undo', async () => {
  const file = await saveBackupFile(store);
  await changeThings();
  const before = await shownIn(store);
  await restore(store, file);
  expect(await restore(store, file)).toBe(0);
  await undoRestore(store);
  expect(await shownIn(store)).toEqual(before);
});

test('conflicts, contested deletions and what a later version wrote survive, in an empty planner and in a settled one', async () => {
  await arrive(ids.deadline, { dueDate: ['2031-04-04', null], urgency: { level: 3 } });
  await arrive(ids.deadline, { dueDate: ['2031-04-05', '10:00'] });
  await arrive(ids.caseId, { client: null });
  await arrive(ids.meeting, { deleted: true });
  await arrive('exhibit-1', { deleted: false, label: 'Exhibit A' }, 'exhibit');
  const [file, backedUp] = [await saveBackupFile(store), await shownIn(store)];
  expect(backedUp.find(({ id }) => id === ids.deadline).conflicts.dueDate).toHaveLength(3);

  const deadline = await getRecord(store, ids.deadline);
  await store.write((draft) => draft.settle(deadline, 'dueDate', ['2031-04-04', null]));
  await store.write((draft) => draft.undelete(ids.meeting));
  await remove(store, 'exhibit-1');

  for (const into of [store, await openTestStore()]) {
    await restore(into, file);
    expect(await shownIn(into)).toEqual(backedUp);
    const documents = JSON.stringify(await loadSlots(into, [ids.deadline, 'exhibit-1']));
    expect(documents).toContain('"urgency":{"level":3}');
    expect(documents).toContain('"label":"Exhibit A"');
    expect(await restore(into, file)).toBe(0);
  }
});

test('a restore writes to archived cases, and queues what it changed and nothing else', async () => {
  const file = await saveBackupFile(store);
  await edit(store, ids.note, { text: 'Rewritten' });
  await store.transaction((tx) => tx.all('DELETE FROM changeLog'));
  await restore(store, file);
  const queued = await store.all('SELECT id FROM changeLog JOIN records USING (key) WHERE entity != ?', ['device']);
  expect(queued).toEqual([{ id: ids.note }]);

  await remove(store, ids.deadline);
  await edit(store, ids.caseId, { status: 'archived', archivedAt: clock });
  await restore(store, file);
  expect(await getRecord(store, ids.caseId)).toMatchObject({ status: 'active' });
  expect(await getRecord(store, ids.deadline)).not.toBeNull();
});

test('an undo leaves alone whatever was changed after the restore', async () => {
  const file = await saveBackupFile(store);
  const appeal = await changeThings();
  await edit(store, ids.ledgerEntry, { category: 'Fees' });
  await restore(store, file);

  await edit(store, ids.contact, { phone: '555 0199' });
  await edit(store, ids.meeting, { place: 'Chambers' });
  await remove(store, ids.ledgerEntry);
  const added = await store.write((draft) => draft.create('case', { title: 'Re Alder' }));
  await undoRestore(store);

  const contact = await getRecord(store, ids.contact);
  expect([contact.phone, contact.role, contact.caseIds]).toEqual(['555 0199', undefined, []]);
  expect(await getRecord(store, ids.meeting)).toMatchObject({ place: 'Chambers' });
  expect(await getRecord(store, ids.ledgerEntry)).toBeNull();
  expect(await getRecord(store, ids.deadline)).toMatchObject({ date: '2031-04-02' });
  expect(await getRecord(store, appeal)).not.toBeNull();
  expect(await getRecord(store, added)).not.toBeNull();
});

describe('work done after a restore outlives its undo', () => {
  const add = (entity, values, parentId = ids.caseId) => store.write((draft) => draft.create(entity, values, { parentId }));
  const postpone = async (id) => {
    await edit(store, id, { state: 'postponed', postponeReason: 'Witness ill' });
    const next = await add('hearing', { date: '2031-06-06', previousId: id });
    return { next, note: await add('note', { parentType: 'hearing', text: 'Call the witness' }, next) };
  };

  test('a hearing that was held does not become postponed', async () => {
    const file = await saveBackupFile(store);
    const { next, note } = await postpone(ids.hearing);
    await edit(store, ids.caseId, { court: 'High Court' });
    await restore(store, file);
    await edit(store, ids.hearing, { state: 'held', outcome: 'Judgment reserved' });
    const held = await getRecord(store, ids.hearing);

    expect((await previewUndo(store, TODAY)).total).toBe(1);
    await undoRestore(store);
    expect(await getRecord(store, ids.hearing)).toEqual(held);
    expect([await getRecord(store, next), await getRecord(store, note)]).toEqual([null, null]);
    expect((await getRecord(store, ids.caseId)).court).toBe('High Court');
  });

  test('but a change of room does not stop the postponement from coming back', async () => {
    const file = await saveBackupFile(store);
    const { next } = await postpone(ids.hearing);
    await restore(store, file);
    await edit(store, ids.hearing, { room: '4B' });
    await undoRestore(store);
    expect(await getRecord(store, ids.hearing)).toMatchObject({ room: '4B', state: 'postponed', postponedToId: next });
  });

  test('a new note keeps its hearing, that hearing’s chain and its case', async () => {
    const file = await saveBackupFile(store);
    await remove(store, ids.caseId);
    await restore(store, file);
    const note = await add('note', { parentType: 'hearing', text: 'Counsel is briefed' }, ids.hearing);
    await undoRestore(store);
    for (const id of [note, ids.hearing, ids.postponed, ids.caseId]) expect(await getRecord(store, id)).not.toBeNull();
    expect(await getRecord(store, ids.meeting)).toBeNull();
  });

  test('nothing comes back under a case that was deleted', async () => {
    const file = await saveBackupFile(store);
    const appeal = await changeThings();
    await restore(store, file);
    await remove(store, ids.caseId);
    await undoRestore(store);
    expect(await getRecord(store, appeal)).toBeNull();
  });
});

test('after two restores, the planner as it was before the first can be returned to', async () => {
  const first = await saveBackupFile(store);
  await changeThings();
  const second = await saveBackupFile(store);
  await edit(store, ids.note, { text: 'In neither backup' });
  const before = await shownIn(store);
  await restore(store, first);
  const between = await shownIn(store);
  await restore(store, second);
  await tidyCopies(store);

  await undoRestore(store);
  expect(await shownIn(store)).toEqual(between);
  const { earlier } = await readRestores(store);
  expect(earlier).toHaveLength(1);
  await restoreCopy(store, earlier[0].copy);
  expect(await shownIn(store)).toEqual(before);
});

test('a safety copy outlives a clock a year ahead, and goes once 30 days have surely passed', async () => {
  const file = await saveBackupFile(store);
  await changeThings();
  await restore(store, file);
  const launchAfter = (days) => {
    clock += days * 86400000;
    return tidyCopies(store);
  };
  for (const days of [365, 0, -365, ...Array(29).fill(1)]) await launchAfter(days);
  expect((await previewUndo(store, TODAY)).total).toBe(4);
  for (const days of [1, 1, 1]) await launchAfter(days);
  expect(await readRestores(store)).toEqual({ earlier: [] });
  expect(await store.all('SELECT 1 FROM backupParts')).toEqual([]);
});

test('the preview shows the text of the notes that change or go', async () => {
  const file = await saveBackupFile(store);
  await edit(store, ids.note, { text: 'Rewritten' });
  await store.write((draft) => draft.create('note', { parentType: 'case', text: 'Added' }, { parentId: ids.caseId }));
  const { changes, goes } = await previewRestore(store, await openBackupFile(store, file), TODAY);
  expect(changes.notes).toMatchObject([{ before: 'Rewritten', after: 'Bring the 山田 exhibits ⚖️', caseTitle: 'Smith v. Roe' }]);
  expect(goes.notes).toMatchObject([{ before: 'Added', after: undefined, caseTitle: 'Smith v. Roe' }]);
});

test('the preview names the upcoming dates that come back, change and go, and changes nothing', async () => {
  const file = await saveBackupFile(store);
  await changeThings();
  const before = await shownIn(store);
  const { back, changes, goes, summary } = await previewRestore(store, await openBackupFile(store, file), TODAY);

  expect(summary).toMatchObject({ device: 'iPad', counts: { case: 1, hearing: 2 } });
  expect([back.counts, changes.counts, goes.counts]).toEqual([{ meeting: 1 }, { deadline: 1, contact: 1 }, { deadline: 1 }]);
  expect(back.upcoming).toMatchObject([{ item: { subject: 'Conference' }, caseTitle: 'Smith v. Roe' }]);
  expect(changes.upcoming).toMatchObject([{ before: { date: '2031-04-02' }, item: { date: '2031-04-01' } }]);
  expect(goes.upcoming).toMatchObject([{ item: { description: 'Appeal' } }]);
  expect(await shownIn(store)).toEqual(before);

  const empty = await openTestStore();
  const { cases, upcoming } = (await previewRestore(empty, await openBackupFile(empty, file), TODAY)).back;
  expect(cases).toEqual(['Smith v. Roe']);
  expect(upcoming.map(({ item, caseTitle }) => [item.date, caseTitle])).toEqual(
    ['2031-04-01', '2031-04-08', '2031-04-10'].map((date) => [date, 'Smith v. Roe'])
  );
});

test('a restore that fills the disk says so and changes nothing', async () => {
  await store.write(async (draft) => {
    for (let index = 0; index < 3000; index++) await draft.create('case', { title: `Matter ${index}` });
  });
  const empty = await openTestStore();
  const copy = await openBackupFile(empty, await saveBackupFile(store));
  await empty.all(`PRAGMA max_page_count = ${(await empty.get('PRAGMA page_count')).page_count + 300}`);
  await expect(restoreCopy(empty, copy)).rejects.toThrow('disk is full');
  expect(await shownIn(empty)).toEqual([]);
});

test('bringing back a case that a restore removed leaves deleted what lies under a hearing that stays deleted', async () => {
  const file = await saveBackupFile(store);
  const [caseId, hearingId, noteId] = await store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Hale v. Low' });
    const id = await draft.create('hearing', { date: '2031-05-05' }, { parentId });
    const note = await draft.create('note', { parentType: 'hearing', text: 'Bring the plans' }, { parentId: id });
    // As a device does that has not seen the note.
    draft.put(await draft.existing(id), { deleted: true }, () => true);
    return [parentId, id, note];
  });
  await restore(store, file);
  await store.write((draft) => draft.undelete(caseId));
  expect(await Promise.all([caseId, hearingId, noteId].map((id) => getRecord(store, id)))).toMatchObject([{ id: caseId }, null, null]);
});

test('a date that comes back with its case brings up for review the deleted one that it follows', async () => {
  const [caseId, firstId] = await store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Hale v. Low' });
    const previousId = await draft.create('hearing', { date: '2031-05-05', state: 'postponed' }, { parentId });
    await draft.create('hearing', { date: '2031-06-06', previousId }, { parentId });
    // As a device does that has not seen the later date.
    draft.put(await draft.existing(previousId), { deleted: true }, () => true);
    return [parentId, previousId];
  });
  await remove(store, caseId);
  await store.write((draft) => draft.undelete(caseId));
  expect(await getRecord(store, firstId)).toHaveProperty('contested');
});
