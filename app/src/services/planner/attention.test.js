import { plainTie } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { countAttention, listAttention, settleListed, snooze } from './attention';
import { cancelHearing, editHearing } from './hearings/hearings';
import { getRecord, getRecords } from './records';
import { listOutOfStep } from './deadlines/ties';

const TODAY = '2027-03-10';

const planner = async (hearings, status = 'active') => {
  const store = await openTestStore();
  const ids = await store.write(
    async (draft) => {
      const all = [await draft.create('case', { title: 'Smith v. Roe', status })];
      for (const hearing of hearings) all.push(await draft.create('hearing', hearing, { parentId: all[0] }));
      return all;
    },
    { overrideArchive: true }
  );
  return { store, ids };
};

const NOTHING = { unreported: 0, undated: 0, idle: 0, outOfStep: 0, away: 0 };

test.each([
  ['a hearing earlier today', { date: TODAY, time: '00:00' }, {}],
  ['yesterday’s hearing', { date: '2027-03-09', time: '23:59' }, { unreported: 1, total: 1 }],
  ['a past hearing with an outcome, but not marked held', { date: '2027-03-09', outcome: 'Heard' }, { unreported: 1, total: 1 }],
  ['a trial that began yesterday', { date: '2027-03-09', lastDate: TODAY }, {}],
  ['a trial that ended yesterday', { date: '2027-03-08', lastDate: '2027-03-09' }, { unreported: 1, total: 1 }],
  ['a held hearing', { date: '2027-03-09', state: 'held' }, { idle: 1 }],
  ['a hearing postponed with no date', { date: '2027-04-01', state: 'postponed' }, { undated: 1, total: 1 }],
])('%s', async (_, hearing, counts) => {
  expect(await countAttention((await planner([hearing])).store, TODAY)).toMatchObject({ ...NOTHING, ...counts });
  expect(await countAttention((await planner([hearing], 'archived')).store, TODAY)).toEqual({ ...NOTHING, total: 0 });
});

test('what is put off is listed apart, and comes back on its day', async () => {
  const { store, ids } = await planner([{ date: '2027-03-01' }, { date: '2027-03-02', state: 'postponed' }]);
  await store.write((draft) => snooze(draft, ids, '2027-03-17'));
  expect((await countAttention(store, '2027-03-16')).total).toBe(0);
  expect(await listAttention(store, { list: 'undated', today: TODAY, snoozed: true, limit: 5 })).toMatchObject([
    { record: { id: ids[2] }, legalCase: { id: ids[0] } },
  ]);
  expect(await countAttention(store, '2027-03-17')).toEqual({ ...NOTHING, unreported: 1, undated: 1, total: 1 });
});

test('the chosen rows of a list are settled at once, but not one that has left it since', async () => {
  const { store, ids } = await planner(['01', '02', '03', '04'].map((day) => ({ date: `2027-03-${day}` })));
  const [, ...hearingIds] = ids;
  await store.write(async (draft) => cancelHearing(draft, await getRecord(draft, hearingIds[0])));
  const before = await store.write((draft) => settleListed(draft, { list: 'unreported', today: TODAY, ids: hearingIds.slice(0, 3), as: 'held' }));
  const after = await getRecords(store, hearingIds);
  expect([before.length, hearingIds.map((id) => after[id].state)]).toEqual([2, ['cancelled', 'held', 'held', 'scheduled']]);
});

test('a deadline whose hearing is cancelled is counted', async () => {
  const { store, ids } = await planner([{ date: '2027-04-15' }]);
  await store.write(async (draft) => {
    await draft.create('deadline', { date: '2027-04-01', description: 'File', count: plainTie(ids[1], -14) }, { parentId: ids[0] });
    await cancelHearing(draft, await getRecord(draft, ids[1]));
  });
  expect(await countAttention(store, TODAY)).toEqual({ ...NOTHING, outOfStep: 1, total: 1 });
});

test('a deadline that is put off comes back on its day, or as soon as its hearing moves again', async () => {
  const { store, ids } = await planner([{ date: '2027-04-15' }]);
  const moveHearing = (date) => store.write(async (draft) => editHearing(draft, await getRecord(draft, ids[1]), { date }));
  const countOn = async (day) => (await countAttention(store, day)).outOfStep;
  const tied = { date: '2027-04-01', description: 'File', count: plainTie(ids[1], -14) };
  const id = await store.write((draft) => draft.create('deadline', tied, { parentId: ids[0] }));
  await moveHearing('2027-04-20');
  await store.write((draft) => snooze(draft, [id], '2027-03-17'));
  expect([await countOn('2027-03-16'), await countOn('2027-03-17')]).toEqual([0, 1]);
  expect(await listOutOfStep(store, { today: TODAY, snoozed: true })).toMatchObject([{ deadline: { id, snoozedUntil: '2027-03-17' } }]);

  await moveHearing('2027-03-26');
  expect(await countOn(TODAY)).toBe(1);
  expect(await listOutOfStep(store, { today: TODAY, snoozed: true })).toEqual([]);
  await store.write((draft) => snooze(draft, [id], '2027-03-11'));
  await store.write((draft) => snooze(draft, [id], null));
  expect(await countOn(TODAY)).toBe(1);
});

test('a long list is counted in full, and read from indexes without sorting', async () => {
  const { store } = await planner(Array(150).fill({ date: '2027-03-01' }));
  expect((await countAttention(store, TODAY)).unreported).toBe(150);
  const plans = [];
  const explaining = { all: async (sql, params) => plans.push(...(await store.all(`EXPLAIN QUERY PLAN ${sql}`, params))) && [] };
  for (const list of ['unreported', 'undated', 'idle']) await listAttention(explaining, { list, today: TODAY, limit: 5 });
  expect(plans.filter(({ detail }) => /recordsByStatus|watchListInOrder/.test(detail))).toHaveLength(3);
  expect(plans.filter(({ detail }) => /^SCAN|TEMP B-TREE/.test(detail))).toEqual([]);
});
