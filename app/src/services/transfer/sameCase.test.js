import fc from 'fast-check';
import { createTestAccount, openDevice, syncAll } from '../../../test/cloud';
import { edit, remove } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { fileOf, recordsOf } from '../../../test/transfer';
import { previewImport, runImport } from './caseImport';

const HEADINGS = 'Case,Case no.,Court,Client,Hearing date,Case type,Year,Phone';

const csv = (rows) => fileOf('cases.csv', [HEADINGS, ...rows]);
const planOf = async (store, rows, choices) => (await previewImport(store, csv(rows), choices)).plan;

test.each([
  ['one number, written in two ways', ['A,CV 24/1,High Court', 'A,cv24-1,HIGH COURT'], 'same'],
  ['one number, and a row with no court', ['A,1,', 'A,1,High Court'], 'same'],
  ['one title that names its parties', ['Frères v. Oak,,,,2031-03-18', 'FRERES v Oak,,,,2031-04-10'], 'same'],
  ['one title and one client', ['Divorce,,,Client A,2031-03-18', 'Divorce,,,client a,2031-04-10'], 'same'],
  ['two clients in two courts', ['Divorce,,Family Court,Client A', 'Divorce,,Leeds Family Court,Client B'], 'separate'],
  ['two clients in one court', ['Divorce,,Leeds,Client A', 'Divorce,,Leeds,Client B'], 'separate'],
  ['a numbered case for another client', ['Divorce,,,Client A', 'Divorce,24-7,,Client B'], 'separate'],
  ['one title with two numbers', ['State v. Smith,1,', 'State v. Smith,2,'], 'separate'],
  ['one serial in two years', ['A,123,Delhi,,,CS,2024', 'A,123,Delhi,,,CS,2025'], 'separate'],
  ['numbers that share their digits', ['A,1/123,Leeds', 'B,11/23,Leeds'], 'separate'],
  ['numbers still to come', ['A,Pending,Leeds', 'B,Pending,Leeds'], 'separate'],
  ['two titles with one bare number', ['A,123', 'B,123'], 'asked'],
  ['two titles with one number in one court', ['A,123,Leeds', 'B,123,Leeds'], 'asked'],
  ['two clients with one number in one court', ['A,123,Leeds,Client A', 'A,123,Leeds,Client B'], 'asked'],
  ['one number in two courts', ['A,1,Leeds', 'A,1,York'], 'asked'],
  ['a number on one side only', ['Divorce,,,Client A', 'Divorce,24-7,,Client A'], 'asked'],
  ['nothing but a title and two dates', ['Divorce,,,,2031-03-18', 'Divorce,,,,2031-04-10'], 'asked'],
  ['one client, and another column that differs', ['Debt,,,Acme,,,,0113 496', 'Debt,,,Acme,,,,020 7946'], 'asked'],
])('rows with %s are told apart or joined alike within a file and against the planner', async (_, rows, verdict) => {
  const [cases, questions] = [verdict === 'same' ? 1 : 2, verdict === 'asked' ? 1 : 0];
  for (const order of [rows, [...rows].reverse()]) {
    const store = await openTestStore();
    const plan = await planOf(store, order);
    expect([plan.records.length, plan.questions.length]).toEqual([cases, questions]);
    await runImport(store, csv(order.slice(0, 1)));
    expect((await planOf(store, order.slice(1))).questions).toHaveLength(questions);
    await runImport(store, csv(order.slice(1)));
    expect(await recordsOf(store, 'case')).toHaveLength(cases);
    expect(await planOf(store, order)).toMatchObject({ records: [], questions: [] });
  }
});

test('“same case” joins two rows for good, and keeps what differs in the note', async () => {
  const store = await openTestStore();
  const rows = ['Smith v. Roe,24-1,Leeds,,2031-03-18', 'Smith v. Rowe,24-1,Leeds,,2031-04-10'];
  expect((await planOf(store, rows)).questions).toMatchObject([{ row: 3, other: { row: 2, title: 'Smith v. Roe' }, isSame: false }]);
  expect(await runImport(store, csv(rows), { sameAs: { 3: 2 } })).toEqual({ case: 1, hearing: 2, note: 1 });
  expect(await planOf(store, rows)).toMatchObject({ records: [], questions: [], existing: 1 });
});

test('a row that may be a case typed by hand is asked about', async () => {
  const store = await openTestStore();
  const id = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  const rows = ['Smith v. Roe,24-1,Leeds'];
  expect(await planOf(store, rows)).toMatchObject({ records: [{}], questions: [{ other: { id } }] });
  expect(await planOf(store, rows, { sameAs: { 2: id } })).toMatchObject({ records: [], existing: 1, questions: [{ isSame: true }] });
});

test('no file loses a client or a hearing, and none imports twice', async () => {
  const cell = (...values) => fc.constantFrom('', ...values);
  const row = fc.tuple(fc.constantFrom('Divorce', 'Ash v. Elm'), cell('1', '2'), cell('Leeds', 'York'), cell('Ann', 'Bo', 'Cy'));
  const holds = async (cells) => {
    const store = await openTestStore();
    const rows = cells.map((values, day) => [...values, `2031-03-${10 + day}`].join());
    await runImport(store, csv(rows));
    const [cases, hearings] = [await recordsOf(store, 'case'), await recordsOf(store, 'hearing')];
    cells.forEach(([title, number, court, client], day) => {
      const { caseId } = hearings.find(({ date }) => date === `2031-03-${10 + day}`);
      const said = Object.fromEntries(Object.entries({ title, number, court, client }).filter(([, value]) => value));
      expect(cases.find(({ id }) => id === caseId)).toMatchObject(said);
    });
    expect(await planOf(store, rows)).toMatchObject({ records: [], problems: [], questions: [] });
  };
  await fc.assert(fc.asyncProperty(fc.array(row, { minLength: 1, maxLength: 8, size: 'max' }), holds), { seed: 5, numRuns: 80 });
});

describe('the same file again', () => {
  const rows = Array.from({ length: 12 }, (_, at) => `Matter ${at},${at % 2 ? `24-${at}` : ''},Leeds,Client ${at},2031-03-18`);
  let server;
  beforeAll(async () => (server = await startTestServer()));
  afterAll(() => server.close());

  const twoDevices = async () => {
    const account = await createTestAccount(server.url);
    return [await openDevice(await account.signIn()), await openDevice(await account.signIn())];
  };

  test('doubles nothing after titles, numbers and courts were corrected, on either device', async () => {
    const [a, b] = await twoDevices();
    await runImport(a.store, csv(rows));
    for (const { id } of await recordsOf(a.store, 'case')) await edit(a.store, id, { title: `Re ${id}`, court: 'York', number: id, client: 'Other' });
    await syncAll(a, b);
    for (const { store } of [a, b]) expect(await planOf(store, rows)).toMatchObject({ records: [], existing: 12, questions: [], problems: [] });
  });

  test('doubles nothing when both devices import it before they sync', async () => {
    const [a, b] = await twoDevices();
    for (const { store } of [a, b]) await runImport(store, csv(rows));
    await syncAll(a, b);
    const all = [...(await recordsOf(b.store, 'case')), ...(await recordsOf(b.store, 'hearing'))];
    expect([all.length, all.filter(({ conflicts }) => conflicts)]).toEqual([24, []]);
  });

  test('leaves deleted cases in Recently deleted, and brings new ones', async () => {
    const store = await openTestStore();
    await runImport(store, csv(rows));
    for (const { id } of await recordsOf(store, 'case')) await remove(store, id);
    await runImport(store, csv(rows));
    expect(await store.get(`SELECT count(*) AS cases, count(deletedAt) AS deleted FROM records WHERE entity = 'case'`)).toEqual({
      cases: 24,
      deleted: 12,
    });
  });
});
