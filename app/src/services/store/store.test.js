import { mkdtempSync } from 'fs';
import { tmpdir } from 'os';
import { join } from 'path';
import { connectSqlite, openTestStore } from '../../../test/sqlite';
import { mergeDocuments } from '../../rules/documents/document';
import { countDays, listDay } from '../planner/diary/agenda';
import { countRecords, getRecord, listPhrases, lookUp } from '../planner/records';
import { searchCases } from '../planner/search';
import { vouchForWanted } from '../sync/pull/vouching';
import { forgetSlots, loadSlots, saveSlots, selectSlots } from './slots';
import { beginStint, lastStamp } from './stamps';

const add = (store, entity, values, options) => store.write((draft) => draft.create(entity, values, options));
const edit = async (store, id, changes) => store.write(async (draft) => draft.update(await getRecord(draft, id), changes));

const mergeInto = async (target, source) => {
  const remote = await selectSlots(source, '');
  await target.transaction(async (tx) => {
    for (const { id, entity, document } of remote) {
      const [local] = await loadSlots(tx, [id]);
      await saveSlots(tx, [local ? { ...local, document: mergeDocuments(document, local.document) } : { id, entity, document }]);
    }
    await vouchForWanted(tx, await lastStamp(tx, Date.now()));
  });
};

const practice = async () => {
  const store = await openTestStore();
  const caseId = await add(store, 'case', { title: 'Smith v. Roe', number: '24-2671', court: 'High Court' });
  const hearingId = await add(store, 'hearing', { date: '2027-03-03', time: '09:30' }, { parentId: caseId });
  const other = await openTestStore();
  await mergeInto(other, store);
  return { store, other, caseId, hearingId };
};

test('an action that fails leaves no document, row or ChangeLog entry', async () => {
  const store = await openTestStore();
  const failing = store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    await draft.flush();
    await draft.create('hearing', { date: '2027-02-30' }, { parentId });
  });
  await expect(failing).rejects.toMatchObject({ message: 'Choose a date.', field: 'date' });
  expect(await store.all('SELECT key FROM records UNION ALL SELECT key FROM changeLog UNION ALL SELECT total FROM tallies')).toEqual([]);
});

test('the ChangeLog keeps one row for each record, at its latest seq', async () => {
  const { store, hearingId } = await practice();
  await edit(store, hearingId, { room: '4' });
  await edit(store, hearingId, { room: '5' });
  const latest = await store.get('SELECT seq FROM device');
  expect(await store.all('SELECT seq FROM changeLog JOIN records USING (key) WHERE id = ?', [hearingId])).toEqual([latest]);
});

test('an edit moves the agenda, search, lookups and suggestions with it', async () => {
  const { store, caseId, hearingId } = await practice();
  await edit(store, hearingId, { date: '2027-03-04' });
  await edit(store, caseId, { title: 'Frères v. Roe', number: '7', court: 'Appeal' });
  const found = async (typed) => (await searchCases(store, { typed, today: '2027-01-01', limit: 10 })).results;
  expect(await countDays(store, '2027-03-01', '2027-03-31')).toMatchObject([{ day: '2027-03-04', hearing: 1, meeting: 0, deadline: 0 }]);
  expect([(await found('smith')).length, (await found('FRERES')).length]).toEqual([0, 1]);
  expect(await lookUp(store, 'number', '242671')).toEqual([]);
  expect((await listPhrases(store, 'court')).map(({ text }) => text)).toEqual(['Appeal']);
});

test('edits of different fields on two devices merge with nothing to review', async () => {
  const { store, other, hearingId } = await practice();
  await edit(store, hearingId, { outcome: 'Granted' });
  await edit(other, hearingId, { room: '4' });
  await mergeInto(store, other);
  const hearing = await getRecord(store, hearingId);
  expect(hearing).toMatchObject({ outcome: 'Granted', room: '4' });
  expect(hearing.conflicts).toBeUndefined();
});

test('a date changed on two devices is on both days until it is settled', async () => {
  const { store, other, hearingId } = await practice();
  await edit(store, hearingId, { date: '2027-03-04' });
  await edit(other, hearingId, { date: '2027-03-05' });
  await mergeInto(store, other);
  const days = async () => (await countDays(store, '2027-03-01', '2027-03-31')).map(({ day }) => day);
  expect(await days()).toEqual(['2027-03-04', '2027-03-05']);
  await store.write(async (draft) => draft.settle(await getRecord(draft, hearingId), 'startsAt', ['2027-03-05', '09:30']));
  expect(await days()).toEqual(['2027-03-05']);
});

test('a form saved after a sync keeps the value that it never showed', async () => {
  const { store, other, hearingId } = await practice();
  const shown = await getRecord(store, hearingId);
  await edit(other, hearingId, { room: '4' });
  await mergeInto(store, other);
  await store.write((draft) => draft.update(shown, { room: '5' }));
  expect((await getRecord(store, hearingId)).conflicts.room.map(({ value }) => value)).toEqual(['5', '4']);
});

test('a case deleted on one device and edited on another stays, contested', async () => {
  const { store, other, caseId, hearingId } = await practice();
  await store.write((draft) => draft.remove(caseId));
  await edit(other, hearingId, { room: '4' });
  await mergeInto(store, other);
  const [{ item, legalCase }] = await listDay(store, '2027-03-03');
  expect([item.contested, legalCase.contested]).toEqual([expect.anything(), expect.anything()]);
});

test('a case returns with the children that went with it, not those deleted before', async () => {
  const { store, caseId, hearingId } = await practice();
  await add(store, 'note', { parentType: 'hearing', text: 'Bring the file' }, { parentId: hearingId });
  const earlier = await add(store, 'deadline', { date: '2027-03-01', description: 'Reply' }, { parentId: caseId });
  await add(store, 'contact', { name: 'Jane Roe', caseIds: [caseId] });
  await store.write((draft) => draft.remove(earlier));
  await store.write((draft) => draft.remove(caseId));
  expect(await countRecords(store)).toEqual({ contact: 1 });
  await store.write((draft) => draft.undelete(caseId));
  expect(await countRecords(store)).toEqual({ case: 1, hearing: 1, note: 1, contact: 1 });
});

test('a hearing is postponed for as long as it has a live successor', async () => {
  const { store, caseId, hearingId } = await practice();
  const nextId = await add(store, 'hearing', { date: '2027-04-10', previousId: hearingId }, { parentId: caseId });
  expect(await getRecord(store, hearingId)).toMatchObject({ state: 'postponed', postponedToId: nextId, postponedTo: { date: '2027-04-10' } });
  await expect(store.write((draft) => draft.remove(hearingId))).rejects.toThrow('Undo the postponement first');
  await store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [nextId])));
  expect((await getRecord(store, hearingId)).state).toBe('scheduled');
});

test('members of a set come and go independently', async () => {
  const { store, other, caseId, hearingId: otherId } = await practice();
  const contactId = await add(store, 'contact', { name: 'Jane Roe', caseIds: [caseId] });
  await mergeInto(other, store);
  await edit(store, contactId, { caseIds: [] });
  await edit(other, contactId, { caseIds: [caseId, otherId] });
  await mergeInto(store, other);
  expect((await getRecord(store, contactId)).caseIds).toEqual([otherId]);
});

test('an archived case takes only notes and ledger entries', async () => {
  const { store, caseId, hearingId } = await practice();
  await edit(store, caseId, { status: 'archived', archivedAt: 1 });
  await expect(edit(store, hearingId, { room: '4' })).rejects.toThrow('archived');
  await expect(edit(store, caseId, { title: 'Other' })).rejects.toThrow('archived');
  await expect(store.write((draft) => draft.remove(hearingId))).rejects.toThrow('archived');
  await add(store, 'note', { parentType: 'case', text: 'Closed' }, { parentId: caseId });
  await add(store, 'ledgerEntry', { date: '2027-01-01', type: 'income', amountMinor: 1, currency: 'USD' }, { parentId: caseId });
  expect(await countRecords(store)).toMatchObject({ note: 1, ledgerEntry: 1 });
});

test('fields that this version does not know survive an edit', async () => {
  const { store, caseId } = await practice();
  await store.write(async (draft) => draft.put(await draft.slot(caseId), { colour: 'red' }, () => true));
  await edit(store, caseId, { title: 'Other' });
  const [{ document }] = await loadSlots(store, [caseId]);
  expect(document.edits.map(({ values }) => values.colour)).toContain('red');
});

test('a store from a newer version is refused and left as it is', async () => {
  const file = join(mkdtempSync(join(tmpdir(), 'planner-')), 'store.sqlite');
  const store = await openTestStore({ file });
  await add(store, 'case', { title: 'Smith v. Roe' });
  await store.all('PRAGMA user_version = 999');
  await store.close();
  await expect(openTestStore({ file })).rejects.toThrow('newer version');
  expect(await connectSqlite(file).all('SELECT count(*) AS count FROM records')).toEqual([{ count: 1 }]);
});

test('a record does not grow with the launches in which it was edited, and a form from any of them still replaces only what it showed', async () => {
  const store = await openTestStore();
  const id = await add(store, 'case', { title: 'Smith v. Roe' });
  const shown = [];
  for (let launch = 10; launch < 40; launch++) {
    beginStint(store.stint);
    await edit(store, id, { stage: `Stage ${launch}` });
    shown.push(await getRecord(store, id));
  }
  expect(shown.filter(({ seen, conflicts }) => conflicts || Object.keys(seen).length > 2)).toEqual([]);

  await store.write((draft) => draft.update(shown[5], { stage: 'Appeal' }));
  expect((await getRecord(store, id)).conflicts.stage.map(({ value }) => value)).toEqual(['Appeal', 'Stage 39']);
});

test('no index makes SQLite call a function to store a row, for which it would copy every page that it writes', async () => {
  const store = await openTestStore();
  for (const { name } of await store.all(`SELECT DISTINCT tbl_name AS name FROM sqlite_schema WHERE type = 'index'`)) {
    const calls = (await store.all(`EXPLAIN INSERT OR FAIL INTO ${name} DEFAULT VALUES`)).filter(({ opcode }) => opcode.includes('Func'));
    expect([name, calls]).toEqual([name, []]);
  }
});
