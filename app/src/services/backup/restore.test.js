import { edit, fillPlanner, openBackupFile, remove, saveBackupFile, shownIn } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { editDocument, newDocument } from '../../rules/documents/document';
import { listDay } from '../planner/agenda';
import { getRecord } from '../planner/records';
import { loadEntries, saveEntries } from '../store/entries';
import { previewRestore, previewUndo } from './preview';
import { readLastRestore, restoreCopy, tidyCopies, undoRestore } from './restore';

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
    const [entry = { id, entity, document: newDocument(ids.caseId, clock) }] = await loadEntries(tx, [id]);
    await saveEntries(tx, [{ ...entry, document: editDocument(entry.document, { by: 'other', seq: clock, at: clock++ }, values, () => false) }]);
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
    const documents = JSON.stringify(await loadEntries(into, [ids.deadline, 'exhibit-1']));
    expect(documents).toContain('"urgency":{"level":3}');
    expect(documents).toContain('"label":"Exhibit A"');
    expect(await restore(into, file)).toBe(0);
  }
});

test('a restore writes to archived cases, and queues what it changed with all that it hangs from', async () => {
  const file = await saveBackupFile(store);
  await edit(store, ids.note, { text: 'Rewritten' });
  await store.transaction((tx) => tx.all('DELETE FROM changeLog'));
  await restore(store, file);
  const queued = await store.all('SELECT id FROM changeLog JOIN records USING (key)');
  expect(queued.map(({ id }) => id).sort()).toEqual([ids.note, ids.hearing, ids.postponed, ids.caseId].sort());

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

test('the safety copy goes after 30 days', async () => {
  const file = await saveBackupFile(store);
  await changeThings();
  await restore(store, file);
  clock += 29 * 86400000;
  await tidyCopies(store);
  expect((await previewUndo(store, TODAY)).total).toBe(4);
  clock += 86400000;
  await tidyCopies(store);
  expect(await readLastRestore(store, clock)).toBeNull();
  expect(await store.all('SELECT 1 FROM backupParts')).toEqual([]);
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
