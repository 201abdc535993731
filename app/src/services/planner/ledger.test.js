import fc from 'fast-check';
import { v7 as uuid } from 'uuid';
import { edit, remove } from '../../../test/planner';
import { openTestStore } from '../../../test/sqlite';
import { getCaseTotals, getTotals, listCaseTotals } from './ledger';
import { getRecord } from './records';
import { forgetEntries, loadEntries } from '../store/entries';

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

const planWith = async (ledgers) => {
  const store = await openTestStore();
  await store.write(async (draft) => {
    for (let count = 0; count < ledgers; count++) await addEntry(draft, await draft.create('case', { title: `Case ${999 - count}` }), 'income', 1);
  });
  const plans = [];
  const records = async (sql, params) => {
    plans.push(...(await store.all(`EXPLAIN QUERY PLAN ${sql}`, params)).map(({ detail }) => detail));
    return store.records(sql, params);
  };
  expect(await listCaseTotals({ ...store, records }, { filter: 'all', limit: 1 })).toMatchObject([
    { legalCase: { title: `Case ${1000 - ledgers}` } },
  ]);
  return plans.join();
};

test('the breakdown of many ledgers is read in the order of an index, with no sort', async () => {
  const plan = await planWith(400);
  expect(plan).toContain('recordsByStatus');
  expect(plan).not.toMatch(/SCAN|TEMP B-TREE/);
});

test('the breakdown of a few ledgers reads no other case', async () => {
  expect(await planWith(3)).not.toMatch(/recordsByStatus|SCAN records/);
});

const money = fc.record({
  type: fc.constantFrom('income', 'expense'),
  amountMinor: fc.integer({ min: 1, max: 1e11 }),
  currency: fc.constantFrom('USD', 'JPY'),
});

// A case may be written after its entries, as when sync brings them in that order.
const STEPS = {
  writeCase: (store, { caseId, status }) =>
    store.write((draft) => draft.create('case', { title: 'Case', status }, { id: caseId }), { overrideArchive: true }),
  addEntry: (store, { caseId, entryId, values }) =>
    store.write((draft) => draft.create('ledgerEntry', { date: '2027-01-05', ...values }, { id: entryId, parentId: caseId })),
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
  undeleteCase: async (store, { caseId }) => (await loadEntries(store, [caseId])).length && store.write((draft) => draft.undelete(caseId)),
  forget: (store, { caseId, entryId }) => store.transaction(async (tx) => forgetEntries(tx, await loadEntries(tx, [caseId, entryId]))),
};

const addUp = (store, statuses) =>
  store.all(
    `SELECT currency, sum(iif(type = 'income', amount, 0)) AS income, sum(iif(type = 'expense', amount, 0)) AS expense,
       sum(iif(type = 'income', amount, -amount)) AS balance
     FROM (SELECT entry.data ->> 'currency' AS currency, entry.data ->> 'type' AS type, entry.data ->> 'amountMinor' AS amount
           FROM live entry JOIN live owner ON owner.id = entry.parentId WHERE owner.status IN (?, ?))
     GROUP BY currency ORDER BY currency`,
    statuses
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
    }
    await store.close();
  };
  return fc.assert(fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), holds), { seed: 6, numRuns: 40 });
});
