import { edit, remove, shownIn } from '../../../test/planner';
import { connectSqlite, openTestStore } from '../../../test/sqlite';
import { assignColumn } from '../../rules/import/columns';
import { checkFile, readTable } from '../../rules/import/table';
import { firstChoices, importCases, previewImport } from './caseImport';
import { countRecords } from '../planner/records';
import { openStore } from '../store/openStore';

const HEADINGS = 'Title,Case number,Court,Hearing date,Hearing time,Purpose';
const CLEAN = [HEADINGS, '"Frères, Inc. v. Oak",24-1,High Court,2031-03-18,13:00,Trial', 'Smith v. Roe,24-2,High Court,,,'];

const tableOf = (file) => readTable({ name: 'cases.csv', bytes: Buffer.from(Array.isArray(file) ? file.join('\n') : file) });

const preview = async (file, { store, ...choices } = {}) => {
  const table = tableOf(file);
  return previewImport(store ?? (await openTestStore()), table, { ...firstChoices(table), ...choices });
};
const planOf = async (...args) => (await preview(...args)).plan;
const importInto = async (store, file) => importCases(store, await preview(file, { store }));
const all = (store, entity) => store.records('SELECT data FROM live WHERE entity = ? ORDER BY key', [entity]);

test('cases and their hearings are written', async () => {
  const store = await openTestStore();
  expect(await importInto(store, CLEAN)).toEqual({ cases: 2, hearings: 1 });
  const cases = await all(store, 'case');
  expect(cases).toMatchObject([{ title: 'Frères, Inc. v. Oak', number: '24-1', court: 'High Court', status: 'active' }, { title: 'Smith v. Roe' }]);
  expect(await all(store, 'hearing')).toMatchObject([{ caseId: cases[0].id, date: '2031-03-18', time: '13:00', purpose: 'Trial' }]);
});

const separatedBy = (separator) => CLEAN.map((line) => line.replace(/,(?! )/g, separator));

test.each(
  Object.entries({
    semicolons: separatedBy(';'),
    'a space after each comma': separatedBy(', '),
    'Excel’s line that names the separator': ['sep=|', ...separatedBy('|')],
    'Excel’s Unicode text': Buffer.from(`\ufeff${separatedBy('\t').join('\r\n')}`, 'utf16le'),
    'a byte-order mark and mixed line ends': `\ufeff${CLEAN[0]}\r\n${CLEAN[1]}\r${CLEAN[2]}\n`,
    'title rows, empty rows and a total': ['Cases, by court', '', CLEAN[0], ',,,,,', CLEAN[1], '-----', CLEAN[0], CLEAN[2], 'Total: 2'],
    'a separator at the end of each row': [CLEAN[0], `${CLEAN[1]},`, `${CLEAN[2]},`],
    'other headings and spellings': [
      'MATTER_NAME,Docket #,Tribunal,Next hearing (date),Time,Hearing type',
      '"Frères,  Inc. v. Oak\0\0",="24-1",High Court,3/18/2031 0:00,1 PM,Trial',
      ' Smith v. Roe ,24-2,High Court,NULL,n/a,-',
    ],
  })
)('a file with %s reads as the clean one does', async (_, file) => {
  const { cases, problems } = await planOf(file);
  expect({ cases, problems }).toEqual({ cases: (await planOf(CLEAN)).cases, problems: [] });
});

test.each([
  ['a workbook', () => checkFile({ name: 'Cases.XLSX', size: 3e7 }), /is a workbook.*Save As/],
  ['a large file', () => checkFile({ name: 'cases.csv', size: 20000001 }), /over 20 MB. Split it/],
  ['another encoding', () => tableOf(Buffer.from(CLEAN.join('\n'), 'latin1')), /not UTF-8 text, so line 2.*CSV UTF-8/],
  ['UTF-16 with no mark', () => tableOf(Buffer.from(HEADINGS, 'utf16le')), /not UTF-8 text/],
  ['an open quote', () => tableOf([HEADINGS, 'A,1', '"B,2', 'C,3']), /Row 3 has a quotation mark/],
  ['a million rows', () => tableOf(HEADINGS + '\n'.repeat(11e5)), /over a million rows/],
  ['an empty file', () => tableOf('\n,,\n'), /is empty/],
])('%s is refused with what to do', (_, read, message) => expect(read).toThrow(message));

test('dates that could be either way wait for an answer', async () => {
  const file = ['Title,Hearing date', 'A,03/04/2031'];
  const store = await openTestStore();
  expect(await preview(file)).toMatchObject({ waitsFor: 'dateOrder' });
  await expect(importInto(store, file)).rejects.toThrow('Answer the question');
  expect((await planOf(file, { dateOrder: 'dayFirst' })).cases[0].hearings).toMatchObject([{ date: '2031-04-03' }]);
  expect((await planOf(file, { dateOrder: 'monthFirst' })).cases[0].hearings).toMatchObject([{ date: '2031-03-04' }]);
});

test('the user can correct the match, and read a file with no headings', async () => {
  const file = ['24-1,Smith v. Roe', '24-2,Oak v. Elm'];
  expect(await preview(file)).toMatchObject({ waitsFor: 'title' });
  const match = assignColumn(assignColumn({ title: 0 }, 1, 'title'), 0, 'number');
  expect((await planOf(file, { match, hasHeadings: false })).cases).toMatchObject([
    { values: { title: 'Smith v. Roe', number: '24-1' } },
    { values: { title: 'Oak v. Elm', number: '24-2' } },
  ]);
});

test('each problem is told by row, and importing the mended file completes the import', async () => {
  const store = await openTestStore();
  const file = [HEADINGS, 'A,1,,2031-03-18,,', '', 'A,1,,2031-02-30,,', ',2,,,,', 'Roe, Inc.,3,,,,', 'C,2.02E+11,,,,', 'D,4,,47925,,', 'E,5,,,,'];
  expect((await planOf(file)).problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
    [
      '2 Left out with row 4',
      '4 The hearing date “2031-02-30” is not',
      '5 The case has no title',
      '6 The row has more cells',
      'rounded',
      'count of days',
    ].map(expect.stringContaining)
  );
  expect(await importInto(store, file)).toEqual({ cases: 1, hearings: 0 });
  expect(await importInto(store, [HEADINGS, 'A,1,,2031-03-18,,', 'A,1,,2031-02-28,,', 'E,5,,,,'])).toEqual({ cases: 1, hearings: 2 });
});

test.each([
  ['court and number', ['A,CV 24/1,High Court', 'A renamed,cv24-1,HIGH COURT'], 1],
  ['title, with no number', ['Frères v. Oak,,', 'FRERES v Oak,,'], 1],
  ['title, when one lacks a number', ['A,,', 'A,1,High Court'], 1],
  ['title and number, when one lacks a court', ['A,1,', 'A,1,High Court'], 1],
  ['one title with two numbers', ['State v. Smith,1,', 'State v. Smith,2,'], 2],
  ['one number in two courts', ['A,1,Leeds', 'A,1,York'], 2],
  ['numbers that share their digits', ['A,1/123,Leeds', 'B,11/23,Leeds'], 2],
  ['numbers still to come', ['A,Pending,Leeds', 'B,Pending,Leeds'], 2],
])('sameness by %s holds within a file and against the planner', async (_, rows, count) => {
  expect((await planOf([HEADINGS, ...rows])).cases).toHaveLength(count);
  for (const order of [rows, [...rows].reverse()]) {
    const store = await openTestStore();
    for (const row of order) await importInto(store, [HEADINGS, row]);
    expect(await all(store, 'case')).toHaveLength(count);
  }
});

test('several rows of one case give it several hearings, each once', async () => {
  const { cases } = await planOf([HEADINGS, 'A,1,,2031-03-18,09:30,', 'A,1,,18 March 2031,9.30am,', ',1,,2031-04-10,,Trial']);
  expect(cases).toMatchObject([{ hearings: [{ date: '2031-03-18' }, { date: '2031-04-10' }] }]);
});

test('what exists is never altered, and a date that it lacks is pointed out', async () => {
  const store = await openTestStore();
  const stale = await preview(CLEAN, { store });
  await importInto(store, CLEAN);
  await edit(store, (await all(store, 'case'))[1].id, { title: 'Renamed', status: 'archived' });
  await remove(store, (await all(store, 'hearing'))[0].id);
  const before = await shownIn(store);

  expect(await importCases(store, stale)).toEqual({ cases: 0, hearings: 0 });
  expect(await shownIn(store)).toEqual(before);
  expect(await planOf([...CLEAN, 'Smith v. Roe,24-2,High Court,2031-05-06,,'], { store })).toMatchObject({
    cases: [],
    existing: 2,
    problems: [{ row: 4, message: expect.stringContaining('“Renamed”, which has no hearing on 2031-05-06') }],
  });
});

test('a long title is shortened, and all that has no field goes into one note', async () => {
  const store = await openTestStore();
  const caption = `${'x'.repeat(198)}⚖️😀 v. Roe`;
  const file = ['Title,Notes,Fee earner,Status,Hearing date,Purpose', `${caption},Urgent,=JB,On hold,TBD,Trial`];
  await importInto(store, file);
  expect((await all(store, 'case'))[0].title).toBe(`${caption.slice(0, 199)}…`);
  expect(await all(store, 'note')).toMatchObject([
    { text: `Urgent\nFull title: ${caption}\nStatus: On hold\nHearing date: TBD\nPurpose: Trial\nFee earner: =JB` },
  ]);
  expect(await importInto(store, file)).toEqual({ cases: 0, hearings: 0 });
});

test('a closed case is archived with its hearing', async () => {
  const store = await openTestStore();
  expect(await importInto(store, ['Title,Status,Hearing date', 'A,CLOSED,2020-01-06'])).toEqual({ cases: 1, hearings: 1 });
  expect(await all(store, 'case')).toMatchObject([{ status: 'archived' }]);
});

describe('a long file', () => {
  const file = [HEADINGS, ...Array.from({ length: 1500 }, (_, index) => `Case ${index},${index},,2031-03-18,,`)];
  const watchedStore = (onStatement) => {
    const connection = connectSqlite();
    return openStore({ ...connection, all: (sql, params) => Promise.resolve(onStatement(sql)).then(() => connection.all(sql, params)) });
  };

  test('is written in few statements, and reports its progress', async () => {
    let statements = 0;
    const store = await watchedStore(() => statements++);
    const shares = [];
    await importCases(store, await preview(file, { store }), (share) => shares.push(share));
    expect(shares).toEqual([0, 1 / 3, 2 / 3]);
    expect(statements).toBeLessThan(200);
  });

  test('leaves nothing behind when the disk fills part of the way', async () => {
    let full = false;
    const store = await watchedStore((sql) => full && sql.startsWith('INSERT') && Promise.reject(new Error('SQLITE_FULL')));
    await expect(importCases(store, await preview(file, { store }), (share) => (full = share > 0.5))).rejects.toThrow('SQLITE_FULL');
    expect(await countRecords(store)).toEqual({});
  });
});
