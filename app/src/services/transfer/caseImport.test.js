import omit from 'lodash/omit';
import { edit, remove, shownIn } from '../../../test/planner';
import { connectSqlite, openTestStore } from '../../../test/sqlite';
import { fileOf, outsideFile, recordsOf, testWithOutsideFiles } from '../../../test/transfer';
import { assignColumn } from '../../rules/import/columns';
import { countRecords } from '../planner/records';
import { openStore } from '../store/openStore';
import { openFile, previewImport, runImport } from './caseImport';

const HEADINGS = 'Title,Case number,Court,Hearing date,Hearing time,Purpose';
const CLEAN = [HEADINGS, '"Frères, Inc. v. Oak",24-1,High Court,2031-03-18,13:00,Trial', 'Smith v. Roe,24-2,High Court,,,'];

const csv = (content) => fileOf('cases.csv', content);
const preview = async (content, { store, ...choices } = {}) => previewImport(store ?? (await openTestStore()), csv(content), choices);
const planOf = async (...args) => (await preview(...args)).plan;
const importInto = (store, content, choices) => runImport(store, csv(content), choices);

/** The cases that a file would add, each with its `items` and `note`. */
const casesOf = async (...args) =>
  (await planOf(...args)).records.map(({ values, children, note }) => ({
    ...omit(values, 'importedAs'),
    items: children.map((child) => child.values),
    note: note?.text,
  }));
const linesOf = (messages) => messages.map(({ row, message }) => `${row} ${message}`);

test('cases and their hearings are written', async () => {
  const store = await openTestStore();
  expect(await importInto(store, CLEAN)).toEqual({ case: 2, hearing: 1 });
  const cases = await recordsOf(store, 'case');
  expect(cases).toMatchObject([{ title: 'Frères, Inc. v. Oak', number: '24-1', court: 'High Court', status: 'active' }, { title: 'Smith v. Roe' }]);
  expect(await recordsOf(store, 'hearing')).toMatchObject([{ caseId: cases[0].id, date: '2031-03-18', time: '13:00', purpose: 'Trial' }]);
});

testWithOutsideFiles('a real list of 300 cases imports whole, with no question, and only once', async () => {
  const store = await openTestStore();
  const file = outsideFile('real-cases.csv');
  expect((await previewImport(store, file)).plan).toMatchObject({ problems: [], questions: [] });
  expect(await runImport(store, file)).toMatchObject({ case: 300, hearing: 249 });
  expect((await previewImport(store, file)).plan).toMatchObject({ records: [], existing: 300, problems: [], questions: [], remarks: [] });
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
    'French headings': ['Affaire,N° RG,Juridiction,Prochaine audience,Heure,Objet', ...CLEAN.slice(1)],
    'German headings': ['Rubrum,Aktenzeichen,Gericht,Nächster Termin,Uhrzeit,Purpose', ...CLEAN.slice(1)],
  })
)('a file with %s reads as the clean one does', async (_, file) => {
  expect(await casesOf(file)).toEqual(await casesOf(CLEAN));
  expect((await planOf(file)).problems).toEqual([]);
});

test('rows and quoted cells that lie across the reader’s steps are whole', async () => {
  const notes = Array.from({ length: 400 }, (_, index) => `${'é "said", \n'.repeat(index % 7 ? index % 40 : 2000)}end`);
  const file = ['Title,Notes', ...notes.map((note, index) => `Case ${index},"${note.replace(/"/g, '""')}"`)].join('\n').replace(/\n/g, '\r\n');
  expect((await casesOf(file)).map(({ note }) => note)).toEqual(notes);
});

describe('text that is not Unicode', () => {
  const western = Buffer.from('Title;Court\r\nMüller ./. Bäcker;AG Köln\r\n', 'latin1');

  test('is read as Excel saves it for the device’s language', async () => {
    const store = await openTestStore();
    expect(await preview(western, { language: 'de-DE' })).toMatchObject({ charset: 'windows-1252' });
    await importInto(store, western, { language: 'de-DE' });
    expect(await recordsOf(store, 'case')).toMatchObject([{ title: 'Müller ./. Bäcker', court: 'AG Köln' }]);
    expect(await casesOf(Buffer.from('Title\n\xc8\xe2\xe0\xed\xee\xe2', 'latin1'), { language: 'ru-RU' })).toMatchObject([{ title: 'Иванов' }]);
    expect(await casesOf(Buffer.from('Title\n\x8eR\x93c', 'latin1'), { language: 'ja' })).toMatchObject([{ title: '山田' }]);
  });

  test('is read as the user chooses, and Unicode is not asked about', async () => {
    expect(await casesOf(western, { language: 'ru', charset: 'windows-1252' })).toMatchObject([{ title: 'Müller ./. Bäcker' }]);
    expect((await preview(CLEAN, { language: 'ru' })).charset).toBeUndefined();
  });
});

test.each([
  ['another kind of spreadsheet', () => openFile({ name: 'Cases.NUMBERS', size: 3e7 }), /cannot be read here.*\.xlsx/],
  ['a large file', () => openFile({ name: 'cases.csv', size: 20000001 }), /over 20 MB. Split it/],
  ['UTF-16 with no mark', () => preview(Buffer.from(HEADINGS, 'utf16le')), /not a text file/],
  ['an open quote', () => preview([HEADINGS, 'A,1', '"B,2', 'C,3']), /Row 3 has a quotation mark/],
  ['a million rows', () => preview(HEADINGS + '\n'.repeat(11e5)), /over a million rows/],
  ['an empty file', () => preview('\n,,\n'), /is empty/],
])('%s is refused with what to do', (_, read, message) => expect(Promise.resolve().then(read)).rejects.toThrow(message));

test('dates that could be either way wait for an answer, which any column of dates can give', async () => {
  const file = ['Title,Hearing date', 'A,03/04/2031'];
  expect(await preview(file)).toMatchObject({ waitsFor: 'dateOrder' });
  await expect(importInto(await openTestStore(), file)).rejects.toThrow('Answer the question');
  expect(await casesOf(file, { dateOrder: 'dayFirst' })).toMatchObject([{ items: [{ date: '2031-04-03' }] }]);
  expect(await casesOf(file, { dateOrder: 'monthFirst' })).toMatchObject([{ items: [{ date: '2031-03-04' }] }]);
  expect(await casesOf(['Title,Hearing date,Deadline', 'A,03/04/2031,3/18/2031'])).toMatchObject([{ items: [{ date: '2031-03-04' }, {}] }]);
});

test('the user can correct the columns, and read a file with no headings', async () => {
  const file = ['24-1,Smith v. Roe,secret', '24-2,Oak v. Elm,secret'];
  expect(await preview(file)).toMatchObject({ waitsFor: 'title' });
  const fields = assignColumn(assignColumn(['title', undefined, 'nothing'], 1, 'title'), 0, 'number');
  expect(await casesOf(file, { fields, hasHeadings: false })).toMatchObject([
    { title: 'Smith v. Roe', number: '24-1', note: undefined },
    { title: 'Oak v. Elm', number: '24-2' },
  ]);
});

test('each problem is told by row, and importing the mended file completes the import', async () => {
  const store = await openTestStore();
  const file = [HEADINGS, 'A,1,,2031-03-18,,', '', 'A,1,,2031-02-30,,', ',2,,,,', 'Roe, Inc.,3,,,,', 'C,2.02E+11,,,,', 'D,4,,47925,,', 'E,5,,,,'];
  expect(linesOf((await planOf(file)).problems)).toEqual(
    [
      '2 Left out with row 4',
      '4 The hearing date “2031-02-30” is not',
      '5 The case has no title',
      '6 The row has more cells',
      'rounded',
      'count of days',
    ].map(expect.stringContaining)
  );
  expect(await importInto(store, file)).toEqual({ case: 1 });
  expect(await importInto(store, [HEADINGS, 'A,1,,2031-03-18,,', 'A,1,,2031-02-28,,', 'E,5,,,,'])).toEqual({ case: 1, hearing: 2 });
});

test.each(['Next Hearing On', 'Adjourned to', 'NextHearingDt', 'Trial date'])('beside “%s”, “Date” is not the hearing', async (heading) => {
  const file = [`Title,Date,Last hearing date,Hearing notes,${heading}`, 'A,2020-01-06,2030-01-07,Bring 2 copies,2031-03-18'];
  expect(await casesOf(file)).toMatchObject([
    { items: [{ date: '2031-03-18' }, { date: '2030-01-07' }], note: expect.stringContaining('Date: 2020-01-06') },
  ]);
});

test('a bare “Date” is the hearing where there is no other, and the preview says so', async () => {
  expect(linesOf((await planOf(['Title,Date', 'A,2031-03-18'])).remarks)).toEqual([expect.stringContaining('“Date” is read as the next hearing')]);
});

test('a date and time in one cell, an old year and a date still to be fixed', async () => {
  const file = ['Title,Hearing date', 'A,15/01/2027 10.30', 'B,18 March 98', 'C,TBC 2027', 'D,week of 3 March 2031', 'E,18 Mrach 2031', 'F,18 March'];
  expect(await casesOf(file)).toMatchObject([
    { items: [{ date: '2027-01-15', time: '10:30' }] },
    { items: [{ date: '1998-03-18' }] },
    { items: [], note: 'Hearing date: TBC 2027' },
    { items: [], note: 'Hearing date: week of 3 March 2031' },
  ]);
  const { problems, remarks } = await planOf(file);
  expect([problems.map(({ row }) => row), remarks.map(({ row }) => row)]).toEqual([
    [6, 7],
    [4, 5],
  ]);
});

test.each([
  ['Closed - won', 'archived'],
  ['Settled', 'archived'],
  ['Clôturé', 'archived'],
  ['Dismissed, appeal pending', 'active'],
  ['Not closed', 'active'],
  ['On hold', 'active'],
  ['Dismissed with prejudice', 'archived'],
  ['Completed discovery', 'active'],
  ['Completed - discovery', 'active'],
  ['Finished drafting', 'active'],
  ['Completed: witness statements', 'active'],
  ['Closed for judgment', 'active'],
  ['Prosecution case closed', 'active'],
  ['Won - costs to be assessed', 'active'],
  ['Closed - judgment for plaintiff', 'archived'],
  ['Completed - settled', 'archived'],
  ['Dismissed for want of prosecution', 'archived'],
])('the status “%s” is %s, with a remark', async (said, status) => {
  const file = ['Title,Status', `A,"${said}"`];
  expect(await casesOf(file)).toMatchObject([{ status, ...(status === 'active' ? { stage: said } : { note: `Status: ${said}` }) }]);
  expect(linesOf((await planOf(file)).remarks)).toEqual([expect.stringContaining(`“${said}” is read as ${status}`)]);
});

test('titles come from the parties or the description, and numbers are put together', async () => {
  const file = [
    'Case Type,Case No,Year,Petitioner,Respondent,Description',
    'CS,123.0,2024.0,Rao,Shah,Rent',
    'Family,24-2671,2025,Iyer,,Estate of Iyer',
  ];
  expect(await casesOf(file)).toMatchObject([
    { title: 'Rao v. Shah', number: 'CS 123/2024', note: 'Description: Rent' },
    { title: 'Estate of Iyer', number: '24-2671', note: 'Case Type: Family\nYear: 2025\nPetitioner: Iyer' },
  ]);
  const fields = assignColumn((await preview(file)).fields, 4, 'client');
  expect((await casesOf(file, { fields }))[0]).toMatchObject({ title: 'Rao v. Shah', client: 'Shah' });
});

test('limitation and deadline columns make deadlines, and a sum that is due does not', async () => {
  const store = await openTestStore({ now: () => Date.UTC(2030, 0) });
  const file = [
    'Title,Status,Limitation date,Due date,Deadline description,Discovery deadline,Amount due',
    'A,Open,2033-01-05,2031-02-03 16:00,File the reply,TBD,1500.00',
    'B,Closed,2020-01-06,,,2020-02-03,20.50',
  ];
  await importInto(store, file);
  expect(await recordsOf(store, 'deadline')).toMatchObject([
    { date: '2033-01-05', description: 'Limitation date', critical: true, done: false, reminderOffsetMin: 1440 },
    { date: '2031-02-03', time: '16:00', description: 'File the reply', critical: false },
    { date: '2020-01-06', done: true },
    { date: '2020-02-03', description: 'Discovery deadline', done: true },
  ]);
  expect((await recordsOf(store, 'note'))[0].text).toBe('Discovery deadline: TBD\nAmount due: 1500.00');
});

test('several rows of one case give it several hearings, each once', async () => {
  const file = [HEADINGS, 'A,1,,2031-03-18,09:30,', 'A,1,,18 March 2031,9.30am,', ',1,,2031-04-10,,Trial'];
  expect(await casesOf(file)).toMatchObject([{ items: [{ date: '2031-03-18' }, { date: '2031-04-10' }] }]);
});

test('the same file again undoes none of the user’s edits or deletions', async () => {
  const store = await openTestStore();
  await importInto(store, CLEAN);
  await edit(store, (await recordsOf(store, 'case'))[1].id, { title: 'Renamed', status: 'archived' });
  await remove(store, (await recordsOf(store, 'hearing'))[0].id);
  const before = await shownIn(store);

  expect(await importInto(store, CLEAN)).toEqual({});
  expect(await shownIn(store)).toEqual(before);
});

test('a hearing that was given its time is still the file’s hearing', async () => {
  const store = await openTestStore();
  await importInto(store, [HEADINGS, 'A,1,,2031-03-18,,']);
  await edit(store, (await recordsOf(store, 'hearing'))[0].id, { time: '10:00' });
  expect(await planOf([HEADINGS, 'A,1,,2031-03-18,,'], { store })).toMatchObject({ existing: 1, problems: [], remarks: [] });
  expect((await planOf([HEADINGS, 'A,1,,2031-03-18,14:00,'], { store })).changes).toMatchObject([{ values: { time: '14:00' }, ticked: false }]);
});

test('a long title is shortened, and all that has no field goes into one note', async () => {
  const store = await openTestStore();
  const caption = `${'x'.repeat(198)}⚖️😀 v. Roe`;
  const file = ['Title,Notes,Fee earner,Status,Hearing date,Purpose', `${caption},Urgent,=JB,On hold,TBD,Trial`];
  await importInto(store, file);
  expect((await recordsOf(store, 'case'))[0].title).toBe(`${caption.slice(0, 199)}…`);
  expect(await recordsOf(store, 'note')).toMatchObject([
    { text: `Urgent\nFull title: ${caption}\nHearing date: TBD\nPurpose: Trial\nFee earner: =JB` },
  ]);
  expect(await importInto(store, file)).toEqual({});
});

test('a closed case is archived with its hearing', async () => {
  const store = await openTestStore();
  expect(await importInto(store, ['Title,Status,Hearing date', 'A,CLOSED,2020-01-06'])).toEqual({ case: 1, hearing: 1 });
  expect(await recordsOf(store, 'case')).toMatchObject([{ status: 'archived', archivedAt: expect.any(Number) }]);
});

describe('a long file', () => {
  const file = csv([HEADINGS, ...Array.from({ length: 500 }, (_, index) => `Case ${index},${index},,2031-03-18,,`)]);
  const watchedStore = (onStatement) => {
    const connection = connectSqlite();
    return openStore({ ...connection, all: (sql, params) => Promise.resolve(onStatement(sql)).then(() => connection.all(sql, params)) });
  };

  test('is written in fewer statements than it has rows, and reports its progress', async () => {
    let statements = 0;
    const store = await watchedStore(() => statements++);
    const shares = [];
    await runImport(store, file, {}, (share) => shares.push(share));
    expect(shares).toEqual([0.2, 0.4, 0.6, 0.8, 1]);
    expect(statements).toBeLessThan(250);
  });

  test('leaves nothing behind when the disk fills part of the way', async () => {
    let full = false;
    const store = await watchedStore((sql) => full && sql.startsWith('INSERT') && Promise.reject(new Error('SQLITE_FULL')));
    await expect(runImport(store, file, {}, (share) => (full = share > 0.5))).rejects.toThrow('SQLITE_FULL');
    expect(await countRecords(store)).toEqual({});
  });
});
