import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { edit, remove } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { getCaseTotals, getTotals, listCaseTotals, listYears } from './ledger';
import { getRecord } from './records';
import { keepValue } from './reviewAnswers';
import { addSample } from './sample';
import { forgetSlots, loadSlots } from '../store/slots';

const addEntry = (draft, parentId, type, amountMinor, currency = 'USD') =>
  draft.create('ledgerEntry', { date: '2027-01-05', type, amountMinor, currency }, { parentId });

test('currencies are totalled apart, and the breakdown lists by title the cases that have entries', async () => {
  const store = await openTestStore();
  const zed = await store.write(async (draft) => {
    await draft.create('case', { title: 'Empty' });
    const id = await draft.create('case', { title: 'Zed' });
    await addEntry(draft, id, 'income', 150000);
    await addEntry(draft, id, 'expense', 20000);
    await addEntry(draft, id, 'expense', 500, 'JPY');
    await addEntry(draft, await draft.create('case', { title: 'Émile', status: 'archived' }), 'income', 7);
    return id;
  });
  expect(await getCaseTotals(store, zed)).toEqual([
    { currency: 'JPY', income: 0, expense: 500, balance: -500 },
    { currency: 'USD', income: 150000, expense: 20000, balance: 130000 },
  ]);
  const titles = async (filter, limit = 10) => (await listCaseTotals(store, { filter, limit })).map(({ legalCase }) => legalCase.title);
  expect([await titles('all'), await titles('all', 1), await titles('active'), await titles('archived')]).toEqual([
    ['Émile', 'Zed'],
    ['Émile'],
    ['Zed'],
    ['Émile'],
  ]);
});

const planWith = async (ledgers, period) => {
  const store = await openTestStore();
  await store.write(async (draft) => {
    for (let count = 0; count < ledgers; count++) await addEntry(draft, await draft.create('case', { title: `Case ${999 - count}` }), 'income', 1);
  });
  const plans = [];
  const explained = (read) => async (sql, params) => {
    plans.push(...(await store.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
    return read(sql, params);
  };
  expect(await listCaseTotals({ all: explained(store.all), records: explained(store.records) }, { filter: 'all', period, limit: 1 })).toMatchObject([
    { legalCase: { title: `Case ${1000 - ledgers}` } },
  ]);
  return plans.join();
};

const YEAR = { from: '2027-01-01', to: '2027-12-31' };

test.each([undefined, YEAR])('the breakdown of many ledgers in %j is read in the order of an index, with no sort', async (period) => {
  const plan = await planWith(400, period);
  expect(plan).toContain('recordsByStatus');
  expect(plan).not.toMatch(/SCAN (?!json_each)|TEMP B-TREE FOR ORDER/);
});

test.each([undefined, YEAR])('the breakdown of a few ledgers in %j reads no other case', async (period) => {
  expect(await planWith(3, period)).not.toMatch(/recordsByStatus|SCAN records/);
});

test('a period holds its first and last days, and lists only the cases with entries in it', async () => {
  const store = await openTestStore();
  await store.write(async (draft) => {
    for (const [index, date] of ['2024-06-01', '2026-12-31', '2027-01-01', '2027-12-31', '2028-01-01'].entries()) {
      const parentId = await draft.create('case', { title: date });
      await draft.create('ledgerEntry', { date, type: 'income', amountMinor: 10 ** index, currency: 'USD' }, { parentId });
    }
  });
  expect(await getTotals(store, 'all', YEAR)).toEqual([{ currency: 'USD', income: 1100, expense: 0, balance: 1100 }]);
  expect(await listCaseTotals(store, { filter: 'all', period: YEAR, limit: 9 })).toMatchObject([
    { legalCase: { title: '2027-01-01' }, totals: [{ balance: 100 }] },
    { legalCase: { title: '2027-12-31' }, totals: [{ balance: 1000 }] },
  ]);
  expect(await listYears(store)).toEqual(['2028', '2027', '2026', '2024']);
});

test('the sample’s money is in its own cases’ totals, and in no others', async () => {
  const store = await openTestStore();
  await store.write((draft) => addSample(draft, '2027-06-01', 'USD'));
  await store.write(async (draft) => addEntry(draft, await draft.create('case', { title: 'Zed' }), 'income', 7));
  for (const period of [undefined, YEAR]) expect(await getTotals(store, 'all', period)).toMatchObject([{ income: 7, expense: 0 }]);
  const [sample] = await listCaseTotals(store, { filter: 'all', limit: 1 });
  expect(sample.totals[0].income).toBeGreaterThan(7);
});

test('every total that holds a disputed amount is marked, until the dispute is settled', async () => {
  const store = await openTestStore();
  const caseId = await store.write((draft) => draft.create('case', { title: 'Zed' }));
  const shown = await getRecord(store, await store.write((draft) => addEntry(draft, caseId, 'income', 100)));
  const marks = async () =>
    (await Promise.all([getCaseTotals(store, caseId), getTotals(store, 'active'), getTotals(store, 'all', YEAR)])).map(([{ disputed }]) => disputed);
  for (const amountMinor of [200, 300]) await store.write((draft) => draft.update(shown, { amountMinor }));
  expect(await marks()).toEqual([true, true, true]);
  await keepValue(store, await getRecord(store, shown.id), 'amount', [200, 'USD', 'income']);
  expect(await marks()).toEqual([undefined, undefined, undefined]);
});

const money = fc.record({
  date: fc.constantFrom('2026-12-31', '2027-01-01', '2027-12-31'),
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.integer({ min: 1, max: 1e11 }),
  currency: fc.constantFrom('USD', 'JPY'),
});

// A case may be written after its entries, as when sync brings them in that order.
const STEPS = {
  writeCase: (store, { caseId, status }) =>
    store.write((draft) => draft.create('case', { title: 'Case', status }, { id: caseId }), { overrideArchive: true }),
  addEntry: (store, { caseId, entryId, values }) => store.write((draft) => draft.create('ledgerEntry', values, { id: entryId, parentId: caseId })),
  both: (store, { caseId, status, values }) =>
    store.write(
      async (draft) => {
        await draft.create('case', { title: 'Case', status }, { id: caseId });
        await addEntry(draft, caseId, values.type, values.amountMinor, values.currency);
      },
      { overrideArchive: true }
    ),
  editEntry: async (store, { entryId, values }) => (await getRecord(store, entryId)) && edit(store, entryId, values),
  deleteEntry: async (store, { entryId }) => (await getRecord(store, entryId)) && remove(store, entryId),
  deleteCase: async (store, { caseId }) => (await getRecord(store, caseId)) && remove(store, caseId),
  undeleteCase: async (store, { caseId }) => (await loadSlots(store, [caseId])).length && store.write((draft) => draft.undelete(caseId)),
  forget: (store, { caseId, entryId }) => store.transaction(async (tx) => forgetSlots(tx, await loadSlots(tx, [caseId, entryId]))),
};

const addUp = (store, statuses, from = '') =>
  store.all(
    `SELECT currency, sum(iif(type = 'income', amount, 0)) AS income, sum(iif(type = 'expense', amount, 0)) AS expense,
       sum(iif(type = 'income', amount, -amount)) AS balance
     FROM (SELECT entry.data ->> 'currency' AS currency, entry.data ->> 'type' AS type, entry.data ->> 'amountMinor' AS amount
           FROM live entry JOIN live owner ON owner.id = entry.parentId WHERE owner.status IN (?, ?) AND entry.data ->> 'date' >= ?)
     GROUP BY currency ORDER BY currency`,
    [...statuses, from]
  );

test('the running totals equal the sum of the entries, whatever happens to them and their cases', () => {
  const step = fc.record({
    name: fc.constantFrom(...Object.keys(STEPS)),
    caseId: fc.constantFrom(uuid(), uuid()),
    entryId: fc.constantFrom(uuid(), uuid(), uuid()),
    status: fc.constantFrom('active', 'archived'),
    values: money,
  });
  const holds = async (steps) => {
    const store = await openTestStore();
    for (const each of steps) {
      await STEPS[each.name](store, each);
      expect(await getTotals(store, 'all')).toEqual(await addUp(store, ['active', 'archived']));
      expect(await getTotals(store, 'archived')).toEqual(await addUp(store, ['archived', '']));
      expect(await getTotals(store, 'active', YEAR)).toEqual(await addUp(store, ['active', ''], YEAR.from));
    }
    await store.close();
  };
  return fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), holds), { seed: 6, numRuns: 40 });
});
