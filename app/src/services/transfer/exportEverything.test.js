import { strFromU8, unzipSync } from 'fflate';
import ICAL from 'ical.js';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import Papa from 'papaparse';
import { openPair, syncAll } from '../../../test/cloud';
import { edit, fillPlanner, remove } from '../../../test/planner';
import { startTestServer } from '../../../test/server';
import { openTestStore } from '../../../test/sqlite';
import { fileOf, recordsOf } from '../../../test/transfer';
import { ENTITIES } from '../../rules/entities';
import { HEADER_ID } from '../../rules/entities/header';
import { IMPORT_VALUES } from '../../rules/entities/parts/importable';
import { columnsOf, tableName } from '../../rules/export/columns';
import { readWorkbook } from '../../rules/import/workbook';
import * as calendarImport from './calendarImport';
import * as caseImport from './caseImport';
import { exportEverything } from './exportEverything';
import { inTurns } from './inTurns';

const exportOf = async (store, onProgress) => {
  const pieces = [];
  await exportEverything(store, (piece) => pieces.push(piece), onProgress);
  const files = unzipSync(Buffer.concat(pieces));
  return {
    files,
    file: (name) => fileOf(name, files[name]),
    table: (name) => Papa.parse(strFromU8(files[`csv/${name}.csv`]), { header: true, skipEmptyLines: true }).data,
    sheet: async (sheet) => (await inTurns(readWorkbook(fileOf('planner.xlsx', files['planner.xlsx']), { sheet }))).rows.map(({ cells }) => cells),
    events: () => new ICAL.Component(ICAL.parse(strFromU8(files['diary.ics']))).getAllSubcomponents('vevent'),
  };
};

const addCases = (store, cases) =>
  store.write(async (draft) => {
    for (const values of cases) await draft.create('case', values);
  });

test.each([...ENTITIES.keys()])('every field of a %s has a column, under a heading of its own', (entity) => {
  const columns = columnsOf(entity);
  const fields = Object.keys(ENTITIES.get(entity).fields).filter((name) => !IMPORT_VALUES.includes(name));
  expect(new Set(columns.map(({ name }) => name).filter(Boolean))).toEqual(new Set(fields));
  expect(columns.map(({ heading }) => heading)).toEqual([...new Set(columns.map(({ heading }) => heading))]);
});

test('each kind of record has its table, in words, and what is deleted is left out', async () => {
  const store = await openTestStore();
  const ids = await fillPlanner(store);
  await remove(store, ids.deadline);
  await edit(store, HEADER_ID, { logo: 'data:image/png;base64,AQID' });
  const shares = [];
  const { files, table, sheet } = await exportOf(store, (share) => shares.push(share));

  expect(shares.at(-1)).toBe(1);
  expect(table('hearings')).toMatchObject([
    { Case: 'Smith v. Roe', 'Case number': 'CV-27-0114', Date: '2031-03-03', Time: '09:30', 'Reason for postponing': 'Judge ill' },
    { Date: '2031-04-10', 'Planner ID': ids.hearing, 'Case ID': ids.caseId },
  ]);
  expect(table('meetings')).toMatchObject([{ Attendees: 'Ada Whitlock', 'Duration (minutes)': '60' }]);
  expect(table('notes')).toMatchObject([{ Case: 'Smith v. Roe', On: 'Directions, 2031-04-10', Text: 'Bring the 山田 exhibits ⚖️' }]);
  expect(table('ledger-entries')).toMatchObject([{ Amount: '1500.00', Currency: 'EUR', Type: 'income' }]);
  expect([table('deadlines'), table('closed-days')]).toEqual([[], []]);
  expect([table('headers')[0].Logo, [...files['logo.png']]]).toEqual(['logo.png', [1, 2, 3]]);
  expect(strFromU8(files['README.txt'])).toContain('NOT encrypted');
  for (const entity of ENTITIES.keys()) expect((await sheet(tableName(entity)))[0]).toEqual(columnsOf(entity).map(({ heading }) => heading));
  expect((await sheet('Ledger entries'))[1]).toEqual(expect.arrayContaining(['2031-01-15', '1500.00', 'EUR']));
});

const AWKWARD = [
  { title: '=HYPERLINK("http://example.org")', number: '+44 12', court: '-1+2', judge: '@SUM(A1)', client: "'=kept", opposingParty: '="x"' },
  { title: 'N/A', number: '0012', court: '<b>&amp;</b> _x0041_ \u0007', status: 'archived' },
  { title: 'Divorce' },
  { title: 'Divorce' },
  { title: 'Müller, "Bäcker"; 山田', number: '1E+5x' },
];

test('History is a table, with the lines of deleted items too', async () => {
  const store = await openTestStore();
  const caseId = await store.write((draft) => draft.create('case', { title: 'Smith v. Roe' }));
  const id = await store.write((draft) => draft.create('deadline', { date: '2031-04-01', description: 'Appeal' }, { parentId: caseId }));
  await store.write(async (draft) => draft.update((await draft.existing(id)).stored, { date: '2031-04-08' }));
  await store.write((draft) => draft.remove(id));
  const { table, sheet } = await exportOf(store);
  expect(table('history')).toMatchObject([
    { Case: 'Smith v. Roe', What: 'Entered', After: '2031-04-01' },
    { What: 'Moved', Field: 'Date', Before: '2031-04-01', After: '2031-04-08' },
    { What: 'Deleted', 'Planner ID': id },
  ]);
  expect(await sheet('History')).toHaveLength(4);
});

test('text that looks like a formula stays text', async () => {
  const store = await openTestStore();
  await addCases(store, AWKWARD.slice(0, 1));
  const { files, table, sheet } = await exportOf(store);
  expect(Object.values(table('cases')[0]).slice(0, 6)).toEqual(Object.values(AWKWARD[0]).map((text) => `'${text}`));
  expect((await sheet('Cases'))[1].slice(0, 6)).toEqual(Object.values(AWKWARD[0]));
  expect(strFromU8(unzipSync(files['planner.xlsx'])['xl/worksheets/sheet1.xml'])).not.toContain('<f');
});

test('the cases file imports again to the same cases, and doubles none where it came from', async () => {
  const [store, other] = [await openTestStore(), await openTestStore()];
  await addCases(store, AWKWARD);
  const { file } = await exportOf(store);
  const listed = async (db) =>
    sortBy(await recordsOf(db, 'case'), 'title').map((each) => pick(each, 'title', 'number', 'court', 'judge', 'client', 'opposingParty', 'status'));

  expect(await caseImport.runImport(other, file('csv/cases.csv'))).toEqual({ case: AWKWARD.length });
  expect(await listed(other)).toEqual(await listed(store));
  for (const db of [store, other])
    for (const name of ['csv/cases.csv', 'planner.xlsx'])
      expect((await caseImport.previewImport(db, file(name))).plan).toMatchObject({ records: [], questions: [], existing: AWKWARD.length });
});

test('a note that is too long for one cell runs on in the next ones', async () => {
  const store = await openTestStore();
  const { note } = await fillPlanner(store);
  const text = 'a😀'.repeat(30000);
  await edit(store, note, { text });
  const { sheet, table } = await exportOf(store);
  const pieces = (await sheet('Notes'))[1].filter((cell) => cell.includes('😀'));
  expect([pieces.length, pieces.join('') === text, table('notes')[0].Text === text]).toEqual([3, true, true]);
});

test('the diary holds every item on the clock of wherever it is opened, and imports again', async () => {
  const [store, other] = [await openTestStore(), await openTestStore()];
  await fillPlanner(store);
  await store.write((draft) => draft.create('personalEntry', { title: 'Leave; Crete', date: '2031-08-01', lastDate: '2031-08-14' }));
  const { events, file } = await exportOf(store);
  const said = (event) => ['summary', 'dtstart', 'dtend', 'status', 'class'].map((name) => String(event.getFirstPropertyValue(name) ?? ''));
  expect(events().map(said)).toEqual([
    ['[Postponed] Directions · Smith v. Roe', '2031-03-03T09:30:00', '2031-03-03T10:30:00', 'CANCELLED', ''],
    ['Directions · Smith v. Roe', '2031-04-10', '2031-04-11', '', ''],
    ['Conference · Smith v. Roe', '2031-04-08T14:00:00', '2031-04-08T15:00:00', '', ''],
    ['File the bundle · Smith v. Roe', '2031-04-01', '2031-04-02', '', ''],
    ['Leave; Crete', '2031-08-01', '2031-08-15', '', 'PRIVATE'],
  ]);

  const choices = { timeZone: 'Pacific/Auckland' };
  expect((await calendarImport.previewImport(store, file('diary.ics'), choices)).plan).toMatchObject({ records: [], problems: [] });
  await caseImport.runImport(other, file('csv/cases.csv'));
  expect(await calendarImport.runImport(other, file('diary.ics'), choices)).toMatchObject({ hearing: 2, meeting: 1, deadline: 1, personalEntry: 1 });
});

test('both values of a conflict are exported, and both dates are in the diary', async () => {
  const server = await startTestServer();
  const { a, b, hearingId } = await openPair(server.url);
  await a.edit(hearingId, { date: '2027-04-07', room: '4B' });
  await b.edit(hearingId, { date: '2027-04-21', room: '7' });
  await syncAll(a, b);
  await server.close();
  const { table, events } = await exportOf(a.store);
  expect(table('hearings')).toMatchObject([{ 'Needs review': 'Yes' }]);
  expect(
    table('needs-review')
      .map(({ Field, Value }) => `${Field}: ${Value}`)
      .sort()
  ).toEqual([
    'Court room: 4B',
    'Court room: 7',
    'Date and time: 2027-04-07 09:30',
    'Date and time: 2027-04-21 09:30',
    expect.stringMatching(/^What happened: .*2027-04-07/),
    expect.stringMatching(/^What happened: .*2027-04-21/),
  ]);
  expect(
    events()
      .map((event) => String(event.getFirstPropertyValue('dtstart')))
      .sort()
  ).toEqual(['2027-04-07T09:30:00', '2027-04-21T09:30:00']);
});

test('a planner with no dates has no calendar file, and its workbook has the style that readers start from', async () => {
  const store = await openTestStore();
  await addCases(store, [{ title: 'Smith v. Roe' }]);
  const { files } = await exportOf(store);
  expect(Object.keys(files)).not.toContain('diary.ics');
  expect(strFromU8(unzipSync(files['planner.xlsx'])['xl/styles.xml'])).toContain('</cellXfs><cellStyles count="1"><cellStyle name="Normal"');
});
