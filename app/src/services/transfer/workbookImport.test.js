import { openTestStore } from '../../../test/sqlite';
import { fileOf, workbookOf } from '../../../test/transfer';
import { previewImport } from './caseImport';

const HEADINGS = ['Title', 'Case number', 'Hearing date', 'Hearing time'];
const MARCH_18 = 47925;

const preview = async (file, choices) => previewImport(await openTestStore(), file, choices);
const casesOf = async (...args) => (await preview(...args)).plan.records.map(({ values, children }) => ({ ...values, ...children[0]?.values }));

test.each([
  [1900, MARCH_18],
  [1904, MARCH_18 - 1462],
])('real date and time cells of the %d system, and numbers as they are shown', async (system, day) => {
  const rows = [
    HEADINGS,
    ['A', 202400012345, { date: day }, { time: 0.3958333333 }],
    ['B', { padded: 12 }, { moment: day + 0.5833333333 }],
    ['C', '7', '18 March 2031', { time12: 0.25 }],
  ];
  expect(await casesOf(workbookOf({ Cases: rows }, { date1904: system === 1904 }))).toMatchObject([
    { number: '202400012345', date: '2031-03-18', time: '09:30' },
    { number: '00012', date: '2031-03-18', time: '14:00' },
    { number: '7', date: '2031-03-18', time: '06:00' },
  ]);
});

test('cells that could be misread are named', async () => {
  const rows = [HEADINGS, ['A', 1, MARCH_18], ['B', 2, { date: MARCH_18 }, { time: 2.5 / 24 }], ['C', 3, '<c><f>C2+7</f></c>']];
  const { problems } = (await preview(workbookOf({ Cases: rows }))).plan;
  expect(problems.map(({ message }) => message)).toEqual(
    ['count of days', 'morning or afternoon', 'formula with no result'].map(expect.stringContaining)
  );
});

test('shared and rich text, gaps, and a title merged down over its hearings', async () => {
  const strings = '<si><r><t xml:space="preserve">Ash &amp; </t></r><r><t>Elm_x000D_v. Roe</t></r><rPh><t>アッシュ</t></rPh></si>';
  const rows = [HEADINGS, ['<c r="A2" t="s"><v>0</v></c>', `<c r="C2" s="1"><f>1+1</f><v>${MARCH_18}</v></c>`], [`<c r="C3" s="1"><v>47930</v></c>`]];
  const file = workbookOf({ Cases: rows }, { strings, afterRows: '<mergeCells><mergeCell ref="A2:A3"/></mergeCells>' });
  expect((await preview(file)).plan.records).toMatchObject([
    { values: { title: 'Ash & Elm v. Roe' }, children: [{ values: { date: '2031-03-18' } }, { values: { date: '2031-03-23' } }] },
  ]);
});

test('the sheet that looks like a case list comes first, and the user can choose another', async () => {
  const file = workbookOf({ Cover: [['Our matters']], Open: [HEADINGS, ['A']], Closed: [HEADINGS, ['B']], Spare: [] });
  expect(await preview(file)).toMatchObject({ sheet: 'Open', sheets: ['Cover', 'Open', 'Closed', 'Spare'] });
  expect(await casesOf(file, { sheet: 'Closed' })).toMatchObject([{ title: 'B' }]);
  await expect(preview(file, { sheet: 'Spare' })).rejects.toThrow('“Spare” is empty');
});

const small = (options) => workbookOf({ Cases: [HEADINGS, ['Smith', 1, '2031-03-18']] }, options);

/** A workbook whose directory gives its sheet this size. */
const claiming = (size) => {
  const file = small();
  file.bytes.writeUInt32LE(size, file.bytes.lastIndexOf('xl/sheet0.xml') - 22);
  return file;
};

const withAnotherDigit = () => {
  const file = small({ level: 0 });
  file.bytes.write('9', file.bytes.indexOf('2031-03-18') + 9);
  return file;
};

test.each([
  ['unpacks too far', claiming(100e6), 'unpacks to over 100 MB'],
  ['unpacks further than it says', claiming(10), 'is damaged'],
  ['is cut short', fileOf('cases.xlsx', small().bytes.subarray(0, 700)), 'is damaged'],
  ['has one byte changed', withAnotherDigit(), 'is damaged'],
  ['is empty', fileOf('cases.xlsx', ''), 'is damaged'],
  ['has a password', fileOf('cases.xlsx', Buffer.from('d0cf11e0a1b11ae1', 'hex')), 'has a password'],
  ['is too wide', workbookOf({ Cases: [['<c r="XFD1"><v>1</v></c>']] }), 'over 500 columns'],
])('a workbook that %s is refused', (_, file, message) => expect(preview(file)).rejects.toThrow(message));
