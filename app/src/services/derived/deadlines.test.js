import { openTestStore } from '../../../test/sqlite';
import { isOutOfStep } from '../planner/deadlines/ties';

test('a deadline is checked again when the done one that it counts from proves to have been moved off a weekend', async () => {
  const store = await openTestStore();
  const add = (entity, values, parentId) => store.write((draft) => draft.create(entity, values, { parentId }));
  const caseId = await add('case', { title: 'Smith v Roe', countingMethod: 'england-wales', countingRegion: 'GB-ENG' });
  const fromId = await add('deadline', { description: 'Defence', date: '2027-03-08', done: true }, caseId);
  const count = { from: 'deadline', fromId, amount: 10, unit: 'days', direction: 'forward' };
  const id = await add('deadline', { description: 'Reply', date: '2027-03-18', count }, caseId);
  expect(await isOutOfStep(store, id)).toBe(false);

  const steps = [{ step: 'moved', from: '2027-03-06', date: '2027-03-08' }];
  await store.write((draft) => draft.annotate(fromId, { working: { method: 'england-wales', start: '2027-02-20', date: '2027-03-08', steps } }));
  expect(await isOutOfStep(store, id)).toBe(true);
});
