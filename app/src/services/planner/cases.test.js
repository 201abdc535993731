import { openTestStore } from '../../../test/sqlite';
import { travelTo } from '../../../test/travel';
import { instantOf } from '../../rules/calendar/dates';
import { describeDateConflict } from '../../rules/items/flags';
import { getNextItem, listCases, listCourts, listTimeline } from './cases';
import { editHearing } from './hearings/hearings';

const today = '2027-03-10';

const openWithCases = async () => {
  const store = await openTestStore();
  const late = await store.write(async (draft) => {
    const add = async (values, entity, item) => {
      const parentId = await draft.create('case', values);
      if (entity) await draft.create(entity, item, { parentId });
      return parentId;
    };
    await add({ title: 'Alder', court: 'County Court' });
    await add({ title: 'Birch', number: 'CV-10', court: 'county court' }, 'hearing', { date: '2027-04-01' });
    await add({ title: 'Cedar', number: 'CV-9', court: 'High Court' }, 'hearing', { date: '2027-03-11' });
    return add({ title: 'Damson', number: 'CV-100', court: 'County Court' }, 'deadline', { date: '2027-03-01', description: 'File the reply' });
  });
  return { store, late };
};

test.each([
  [{}, 'Damson Cedar Birch Alder'],
  [{ order: 'title' }, 'Alder Birch Cedar Damson'],
  [{ order: 'number' }, 'Cedar Birch Damson Alder'],
  [{ court: 'County Court' }, 'Damson Birch Alder'],
  [{ court: 'County Court', order: 'number' }, 'Birch Damson Alder'],
])('cases are listed with %j', async (options, titles) => {
  const { store } = await openWithCases();
  const results = await listCases(store, { status: 'active', today, limit: 10, ...options });
  expect(results.map(({ legalCase }) => legalCase.title).join(' ')).toBe(titles);
  const nextOf = (title) => results.find(({ legalCase }) => legalCase.title === title).next?.date;
  expect(['Alder', 'Birch', 'Damson'].map(nextOf)).toEqual([undefined, '2027-04-01', '2027-03-01']);
});

test('a court is offered once, and an overdue deadline is what a case has next', async () => {
  const { store, late } = await openWithCases();
  expect((await listCourts(store)).map(({ text }) => text)).toEqual(['County Court', 'High Court']);
  expect(await getNextItem(store, { caseId: late, today })).toMatchObject({ date: '2027-03-01', item: { description: 'File the reply' } });
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s, the timeline puts a note between the hearings around it', async (zone) => {
  travelTo(zone);
  const store = await openTestStore({ now: () => instantOf({ date: today, time: '12:00' }) });
  const caseId = await store.write(async (draft) => {
    const parentId = await draft.create('case', { title: 'Smith v. Roe' });
    for (const time of ['10:00', '14:00']) await draft.create('hearing', { date: today, time }, { parentId });
    await draft.create('note', { parentType: 'case', text: 'Over lunch' }, { parentId });
    return parentId;
  });
  expect((await listTimeline(store, { caseId, limit: 10 })).map(({ time }) => time)).toEqual(['14:00', '12:00', '10:00']);
});

test('a case’s next event is never a closed day in the middle of its trial', async () => {
  const store = await openTestStore();
  const saturday = '2027-03-13';
  const caseId = await store.write(async (draft) => {
    const sunday = { date: '2027-03-14', time: '11:00', durationMin: 60 };
    await draft.create('meeting', sunday, { parentId: await draft.create('case', { title: 'Birch' }) });
    const parentId = await draft.create('case', { title: 'Alder' });
    await draft.create('hearing', { date: '2027-03-11', lastDate: '2027-03-17' }, { parentId });
    return parentId;
  });
  const listed = async (order) =>
    (await listCases(store, { status: 'active', order, today: saturday, limit: 10 })).map(({ legalCase, next }) => `${legalCase.title} ${next.date}`);
  expect(await getNextItem(store, { caseId, today: saturday })).toMatchObject({ date: '2027-03-15' });
  expect(await listed('next')).toEqual(['Birch 2027-03-14', 'Alder 2027-03-15']);
  expect(await listed('title')).toEqual(['Alder 2027-03-15', 'Birch 2027-03-14']);
});

test.each(['next', 'title'])('in the order by %s, a next date on which devices disagree comes with its rival', async (order) => {
  const store = await openTestStore();
  const caseId = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  await store.write((draft) => draft.create('hearing', { date: '2027-03-12' }, { parentId: caseId }));
  const { item } = await getNextItem(store, { caseId, today });
  const listNext = async () => (await listCases(store, { status: 'active', order, today, limit: 9 }))[0].next;
  expect(await listNext()).not.toHaveProperty('disputed');

  for (const date of ['2027-03-15', '2027-04-07']) await store.write((draft) => editHearing(draft, item, { date }));
  expect(describeDateConflict((await listNext()).disputed, { moment: ({ date }) => date })).toBe('Date conflict: 2027-04-07 or 2027-03-15');
});
