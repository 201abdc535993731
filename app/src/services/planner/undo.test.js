import { openTestStore } from '../../../test/sqlite';
import { getRecord, getRecords } from './records';
import { putBack } from './undo';

const moveThenUndo = async (meanwhile) => {
  const store = await openTestStore();
  const id = await store.write(async (draft) =>
    draft.create('deadline', { date: '2027-04-01', description: 'File' }, { parentId: await draft.create('case', { title: 'Smith v. Roe' }) })
  );
  const before = [await getRecord(store, id)];
  await store.write((draft) => draft.update(before[0], { date: '2027-04-08' }));
  const after = await getRecords(store, [id]);
  await store.write((draft) => meanwhile(draft, after[id]));
  await store.write((draft) => putBack(draft, { before, after }, ['date']));
  return getRecord(store, id);
};

test('an undo leaves other changes as they are', async () => {
  const deadline = await moveThenUndo((draft, shown) => draft.update(shown, { description: 'File the reply' }));
  expect(deadline).toMatchObject({ date: '2027-04-01', description: 'File the reply' });
  expect(deadline.conflicts).toBeUndefined();
});

test('a date given since the action is kept for review', async () => {
  const deadline = await moveThenUndo((draft, shown) => draft.update(shown, { date: '2027-03-20' }));
  expect(deadline.conflicts.dueDate.map(({ value }) => value[0])).toEqual(['2027-04-01', '2027-03-20']);
});

test('a record deleted since the action stays deleted', async () => {
  expect(await moveThenUndo((draft, { id }) => draft.remove(id))).toBeNull();
});
