import { openPair, syncAll } from '../../../test/cloud';
import { openBackupFile, saveBackupFile } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { yearPeriod } from '../../rules/calendar/periods';
import { columnsOf } from '../../rules/export/columns';
import { describeStanding } from '../../rules/money/fees';
import { writeMessage } from '../../rules/sheet/message';
import { sheetOptions } from '../../rules/sheet/options';
import { writePage } from '../../rules/sheet/page';
import { describeStatement } from '../../rules/sheet/statement';
import { createFormats } from '../../rules/words/formats';
import { restoreCopy } from '../backup/restore';
import { approveEntries, isApproved, readStatement } from '../papers/statement';
import { listOwed, markPaid, removePayment, saveEntry } from './fees';
import { readLooseEnds } from './archive';
import { getTotals, listEntries, splitTotals } from './ledger';
import { countReview } from './review';

let server, a, b, caseId, invoiceId, costId;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const enter = (values, parentId = caseId) => a.add('ledgerEntry', { type: 'income', currency: 'GBP', ...values }, { parentId });

beforeEach(async () => {
  ({ a, b, caseId } = await openPair(server.url));
  await enter({ date: '2026-11-02', amountMinor: 50000, category: 'Retainer' });
  invoiceId = await enter({ date: '2026-12-01', amountMinor: 150000, category: 'Fee', unpaid: true });
  costId = await enter({ date: '2026-12-09', type: 'expense', amountMinor: 7700, description: 'Team lunch' });
  await syncAll(a, b);
});

const pay = (date, amountMinor, { store } = a) => store.write((draft) => markPaid(draft, invoiceId, { date, amountMinor }));
const unpaid = async (filter = 'all', period = null) => (await getTotals(a.store, filter, period))[0]?.unpaid;

test('a part payment leaves the rest unpaid, the last leaves nothing, and neither moves the balance', async () => {
  const totals = { currency: 'GBP', income: 200000, expense: 7700, balance: 192300 };
  expect(await getTotals(a.store, 'all')).toEqual([{ ...totals, unpaid: 150000 }]);
  await pay('2027-01-04', 75000);
  expect(await getTotals(a.store, 'all', yearPeriod(2026))).toEqual([{ ...totals, unpaid: 75000 }]);
  const key = await pay('2027-01-04', 75000);
  expect([await getTotals(a.store, 'all'), await listOwed(a.store, { limit: 9 })]).toEqual([[totals], []]);
  await expect(pay('2027-01-04', 1)).rejects.toThrow('paid already');

  for (let tap = 0; tap < 2; tap++) await a.store.write((draft) => removePayment(draft, invoiceId, key));
  expect(await unpaid()).toBe(75000);
});

test.each([
  ['2027-01-04', 150001, 'more than is unpaid'],
  ['2027-01-04', 0, 'above zero'],
  ['2027-02-30', 100, 'Choose a date'],
])('a payment on %s of %d is refused', (date, amountMinor, words) => expect(pay(date, amountMinor)).rejects.toThrow(words));

test('an edit keeps a payment that its form never showed, and cannot make nonsense of it', async () => {
  const shown = await a.get(invoiceId);
  await pay('2027-01-04', 60000);
  const save = (values) => a.store.write((draft) => saveEntry(draft, { shown }, values));
  for (const values of [{ currency: 'JPY' }, { type: 'expense' }, { unpaid: false }]) await expect(save(values)).rejects.toThrow('has payments');
  await expect(save({ amountMinor: 59999 })).rejects.toMatchObject({ field: 'amount' });
  await save({ amountMinor: 100000 });
  expect(await unpaid()).toBe(40000);
});

test.each([
  ['the same payment once', ['2027-01-04', 150000], ['2027-01-04', 150000], 'Paid'],
  ['different payments both', ['2027-01-04', 60000], ['2027-01-04', 40000], 'Part paid: 50000 unpaid'],
  ['too much as that', ['2027-01-04', 150000], ['2027-01-05', 150000], 'Overpaid by 150000'],
])('two devices record %s', async (what, one, other, standing) => {
  await pay(...one, a);
  await pay(...other, b);
  await syncAll(a, b);
  expect([describeStanding(await a.get(invoiceId), String), await countReview(a.store)]).toEqual([standing, 0]);
});

test('a restore takes a later payment away, and brings an earlier one back', async () => {
  const key = await pay('2027-01-04', 60000);
  const file = await saveBackupFile(a.store);
  await a.store.write((draft) => removePayment(draft, invoiceId, key));
  await pay('2027-01-05', 100);
  await restoreCopy(a.store, await openBackupFile(a.store, file));
  expect(await unpaid()).toBe(90000);
});

test('an export has the payments and what is left, in the currency’s own units', async () => {
  await pay('2027-01-04', 60050);
  const entry = await a.get(invoiceId);
  const cells = columnsOf('ledgerEntry').flatMap(({ name, heading, read }) => (name === 'payments' ? `${heading}: ${read(entry)}` : []));
  expect(cells).toEqual(['Payments: 2027-01-04 600.50', 'Still unpaid: 899.50']);
});

test('cases are owed by their oldest unpaid entry, archived or not, until they are deleted', async () => {
  const otherId = await a.add('case', { title: 'Abbott estate' });
  await enter({ date: '2020-01-01', amountMinor: 100 }, otherId);
  for (const date of ['2027-01-02', '2026-12-20']) await enter({ date, amountMinor: 300, unpaid: true }, otherId);
  await a.edit(caseId, { status: 'archived' });
  const owed = async () =>
    (await listOwed(a.store, { limit: 9 })).map(({ legalCase, since, count, totals }) => [legalCase.title, since, count, totals[0].unpaid]);
  const abbott = ['Abbott estate', '2026-12-20', 2, 600];
  expect(await owed()).toEqual([['Smith v. Roe', '2026-12-01', 1, 150000], abbott]);
  expect([await unpaid('archived'), await unpaid('active'), await unpaid('all', yearPeriod(2027))]).toEqual([150000, 600, 300]);
  await a.remove(caseId);
  expect([await owed(), await unpaid()]).toEqual([[abbott], 600]);
});

test('archiving first shows what is unpaid, though the balance is nil', async () => {
  await enter({ date: '2027-01-02', type: 'expense', amountMinor: 192300 });
  expect((await readLooseEnds(a.store, [caseId])).balances).toMatchObject([{ balance: 0, unpaid: 150000 }]);
  await pay('2027-01-04', 150000);
  expect((await readLooseEnds(a.store, [caseId])).balances).toEqual([]);
});

test('totals split by month and by category, each currency apart', async () => {
  await enter({ date: '2027-01-02', amountMinor: 300, category: 'fee' });
  await enter({ date: '2027-01-31', amountMinor: 9, currency: 'JPY', category: 'Fee' });
  const split = async (by, period) =>
    (await splitTotals(a.store, { filter: 'all', period, by })).map(({ part, totals }) => [part, ...totals.map(({ balance }) => balance)].join(' '));
  expect(await split('month')).toEqual(['2027-01 300 9', '2026-12 142300', '2026-11 50000']);
  expect(await split('category')).toEqual(['Fee 150300 9', 'Retainer 50000', ' -7700']);
  expect(await split('category', { from: '2027-01-01', to: '2027-01-31' })).toEqual(['Fee 300 9']);
});

describe('a statement', () => {
  const statementOf = async (period) =>
    describeStatement(
      await readStatement(a.store, { caseId, period, today: '2027-02-01', localeTag: 'en-GB' }),
      sheetOptions({}, 'GB'),
      createFormats({ tag: 'en-GB', hour12: false })
    );
  const factsOf = async (period) => (await statementOf(period)).facts.map(({ label, text }) => `${label} ${text}`).join(', ');

  test('says what was billed, paid and due, and for a past period what is due now', async () => {
    await pay('2027-01-04', 60000);
    expect(await factsOf()).toBe('Billed £2,000.00, Paid £1,100.00, Due £900.00');
    expect(await factsOf(yearPeriod(2027))).toBe('Due from before £1,500.00, Billed £0.00, Paid £600.00, Due £900.00');
    expect(await factsOf(yearPeriod(2026))).toBe(
      'Billed £2,000.00, Paid £500.00, Due on 31 Dec 2026 £1,500.00, Of this, due as of 1 Feb 2027 £900.00'
    );
    expect(writeMessage(await statementOf()).text).toMatch(/Due: £900.00[^]*£600.00 paid on 4 Jan 2027[^]*Part paid: £900.00 unpaid/);
  });

  test('asks today for no bill that is dated ahead, and counts none from after its period', async () => {
    await enter({ date: '2027-02-01', amountMinor: 1000, unpaid: true });
    await enter({ date: '2027-02-02', amountMinor: 20000, unpaid: true });
    expect(await factsOf()).toBe('Billed £2,210.00, Paid £500.00, Due in all £1,710.00, Of this, due as of 1 Feb 2027 £1,510.00');
    expect(await factsOf(yearPeriod(2026))).toBe('Billed £2,000.00, Paid £500.00, Due £1,500.00');
  });

  test.each([null, yearPeriod(2027)])('of %j has no trace of an entry that either device keeps off it', async (period) => {
    const sent = async () => statementOf(period).then((paper) => JSON.stringify([writePage(paper), writeMessage(paper)]));
    const traces = /lunch|77\.00|1,923/;
    expect(await sent()).toMatch(traces);
    await a.edit(costId, { offStatement: true });
    for (const offStatement of [true, false]) await b.edit(costId, { offStatement });
    await syncAll(a, b);
    expect(await sent()).not.toMatch(traces);
    expect((await getTotals(a.store, 'all'))[0].balance).toBe(192300);
  });

  test('needs approval until the user has seen each entry that it counts', async () => {
    const approved = (period) => isApproved(a.store, { caseId, period });
    expect(await approved(yearPeriod(2027))).toBe(false);
    await approveEntries(a.store, caseId, await listEntries(a.store, { caseId }));
    expect(await approved()).toBe(true);
    await enter({ date: '2027-01-02', type: 'expense', amountMinor: 300 });
    expect([await approved(), await approved(yearPeriod(2026))]).toEqual([false, true]);
  });
});
