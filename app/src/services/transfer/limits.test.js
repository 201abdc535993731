import fc from 'fast-check';
import { listOf, openImporter } from '../../../test/importing';
import { shownIn } from '../../../test/planner';
import { calendarOf, fileOf, workbookOf } from '../../../test/transfer';
import { Refusal } from '../../rules/refusal';
import { listImports } from './pastImports';

const HEADINGS = ['Title', 'Court'];
const rowsOf = (count, ...cells) => ({ Cases: [HEADINGS, ...Array(count).fill(cells)] });
const planOf = async (file) => (await openImporter()).plan(file);

test.each([
  ['one huge cell', () => workbookOf(rowsOf(1, 'x'.repeat(3e6))), 'a cell of over 100,000 characters'],
  ['a long cell in many pieces', () => workbookOf(rowsOf(1, 'A'), { strings: `<si>${'<r><t>xx</t></r>'.repeat(50001)}</si>` }), 'a cell of over'],
  [
    'one text in many cells',
    () => workbookOf(rowsOf(2000, '<c t="s"><v>0</v></c>'), { strings: `<si><t>${'x'.repeat(30000)}</t></si>` }),
    '50 million characters',
  ],
  ['a far cell in every row', () => workbookOf(rowsOf(10100, '<c r="SF1"><v>1</v></c>')), '5 million cells'],
  ['a long cell of text', () => listOf('Title', 'x'.repeat(100001)), 'a cell of over'],
  ['a row with no end', () => listOf('Title', `A${',x'.repeat(6e5)}`), 'Row 2 has over a million characters'],
  ['too many rows', () => fileOf('cases.csv', 'A\n'.repeat(100001)), 'over 100,000 filled rows'],
  ['nothing but comments', () => fileOf('a.ics', '# \n'.repeat(300)), 'is not a calendar'],
])('a file with %s is refused', (_, make, message) => expect(planOf(make())).rejects.toThrow(message));

test('a stray cell in the far corner of a sheet, or a long run of spaces in an event, stops nothing', async () => {
  const stray = workbookOf({ Cases: [...rowsOf(11000, 'A').Cases, ['B', '<c r="SF1"><v>7</v></c>']] });
  expect((await planOf(stray)).records).toMatchObject([{}, { note: { text: 'Column 500: 7' } }]);
  expect((await planOf(calendarOf([`SUMMARY:A${' '.repeat(2e6)}B`, 'DTSTART:20310401 ']))).records).toMatchObject([{ values: { title: 'A B' } }]);
});

test('an event past the limits is left out and named, and a large attachment stops nothing', async () => {
  const lines = {
    Lines: 'X:1\r\n'.repeat(8e5),
    Parameters: `LOCATION${';A=b'.repeat(1e4)}:x`,
    Attached: `ATTACH;VALUE=BINARY:${'QUJD'.repeat(1e6)}`,
  };
  const file = calendarOf(...Object.entries(lines).map(([name, line]) => [`SUMMARY:${name}`, 'DTSTART:20310401', line]));
  expect(await planOf(file)).toMatchObject({
    records: [{ values: { title: 'Attached' } }],
    problems: [{ label: 'Lines', message: expect.stringContaining('over 3 million characters') }, { label: 'Parameters' }],
  });
});

const anyOf = (...values) =>
  fc.oneof({ weight: 30, arbitrary: fc.constantFrom(...values) }, { weight: 1, arbitrary: fc.string({ unit: 'grapheme' }) });
const LONG = 'é '.repeat(300);
const DATES = ['', '2031-02-03', '2031-03-18', '18 March 2031 10:00', '2031-05-06', 'TBC'];
const COLUMNS = {
  Case: ['Ash v. Elm', 'Ash vs Elm', 'Fir', 'CIVIL', LONG, ''],
  'Case no.': ['', '31-1', '31-2'],
  'Our ref': ['', 'F1', 'F2'],
  Client: ['', 'Jo Ash', LONG],
  'Client phone': ['', '555-0101', LONG],
  'Client e-mail': ['', 'jo@example.org', 'none'],
  'Opposing counsel': ['', 'Oak LLP', 'Jo Ash'],
  Status: ['', 'Open', 'Closed', LONG],
  ...Object.fromEntries(['Previous date', 'Next hearing', 'Trial date', 'Deadline'].map((heading) => [heading, DATES])),
  Other: ['', 'constructor', 'a\n\nb'],
};
const table = fc
  .array(fc.tuple(...Object.values(COLUMNS).map((values) => anyOf(...values))), { minLength: 1, maxLength: 5 })
  .map((rows) => [Object.keys(COLUMNS), ...rows]);
const csv = table.map((rows) => listOf(...rows.map((cells) => cells.map((cell) => `"${cell.replace(/"/g, '""')}"`).join())));
const workbook = table.map((rows) => workbookOf({ Cases: rows }, { level: 0 }));

const MOMENTS = ['20310318T100000', '20310325T100000', '20310318', '20310203T233000Z', '20310506T000000'];
const PROPERTIES = {
  SUMMARY: ['Ash v. Elm', 'Hearing: Ash v. Elm', 'Ash v. Elm reply due', 'Fir trial', 'Lunch', LONG, ''],
  DTSTART: MOMENTS,
  UID: ['a', 'b', 'c|d', 'e'],
  DTEND: [...MOMENTS, '', '', ''],
  RRULE: ['', '', 'FREQ=WEEKLY;COUNT=3', 'FREQ=DAILY;COUNT=-1;UNTIL=20310320', 'FREQ=YEARLY', 'FREQ=HOURLY'],
  EXDATE: ['', '', MOMENTS[1]],
  'RECURRENCE-ID': ['', '', '', MOMENTS[1]],
  STATUS: ['', '', '', 'CANCELLED'],
  CLASS: ['', '', '', 'PRIVATE'],
  LOCATION: ['', 'Court 4', LONG],
  DESCRIPTION: ['', 'Bring it'],
};
const event = fc.tuple(...Object.entries(PROPERTIES).map(([name, values]) => anyOf(...values).map((value) => value && `${name}:${value}`)));
const calendar = fc.array(event, { minLength: 1, maxLength: 4 }).map((events) => calendarOf(...events.map((lines) => lines.filter(Boolean))));

const damaged = fc
  .tuple(fc.oneof(csv, workbook, calendar), fc.nat(), fc.nat(255))
  .map(([{ name, bytes }, at, byte]) => fileOf(name, Buffer.from(bytes).fill(byte, at % bytes.length, (at % bytes.length) + 1)));

test('any files are refused in words, or import with nothing left to add and are taken back whole', async () => {
  const holds = async (files) => {
    const { store, add, plan, run, runTicked, undo } = await openImporter();
    await add('hearing', { date: '2031-03-18' }, await add('case', { title: 'Ash v. Elm', number: '31-1' }));
    const states = [];
    for (const [file, ticksAll] of files) {
      const before = await shownIn(store);
      const first = await plan(file).catch((error) => expect(error).toBeInstanceOf(Refusal));
      if (!first) continue;
      await (ticksAll ? runTicked(file, ({ excludes, addition }) => !(excludes && addition)) : run(file));
      if ((await listImports(store)).length > states.length) states.unshift(before);
      // A row that was left out for want of a title may find its case the second time.
      if (!first.problems.some(({ row }) => row)) expect((await plan(file)).records).toEqual([]);
    }
    for (const before of states) {
      await undo();
      expect(await shownIn(store)).toEqual(before);
    }
  };
  const readable = (file) => ({ ...file, [fc.toStringMethod]: () => file.bytes.toString() });
  const files = fc.array(fc.tuple(fc.oneof(csv, csv, workbook, calendar, calendar, damaged).map(readable), fc.boolean()), {
    minLength: 1,
    maxLength: 3,
  });
  await fc.assert(fc.asyncProperty(files, holds), { seed: Number(process.env.SEED ?? 21), numRuns: Number(process.env.RUNS ?? 60) });
}, 600000);
