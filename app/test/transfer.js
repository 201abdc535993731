// For the tests of importing and exporting: files to read, and ways to see what came of them.
import { strToU8, zipSync } from 'fflate';
import fs from 'fs';
import path from 'path';

export const fileOf = (name, content) => ({ name, bytes: Buffer.from(Array.isArray(content) ? content.join('\n') : content) });

export const recordsOf = (store, entity) => store.records('SELECT data FROM live WHERE entity = ? ORDER BY key', [entity]);

const OUTSIDE = path.join(__dirname, '../../../shared/data');

/** `test`, for a test that reads public files which the project does not hold. */
export const testWithOutsideFiles = (name, run) => {
  const [testing, why] = fs.existsSync(OUTSIDE) ? [test, ''] : [test.skip, ' (its files are not beside the checkout)'];
  testing(name + why, run);
};

export const outsideFile = (name) => fileOf(name, fs.readFileSync(path.join(OUTSIDE, name)));

const LINKS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FORMATS = { date: 14, time: 20, time12: 18, moment: 22, padded: 164 };

const linksTo = (links) =>
  `<Relationships>${links.map(([type, target], at) => `<Relationship Id="r${at}" Type="${LINKS}/${type}" Target="${target}"/>`).join('')}</Relationships>`;

const writeCell = (cell) => {
  if (typeof cell === 'number') return `<c><v>${cell}</v></c>`;
  if (typeof cell === 'string') return cell.startsWith('<c') ? cell : `<c t="inlineStr"><is><t>${cell}</t></is></c>`;
  const [[format, number]] = Object.entries(cell);
  return `<c s="${Object.keys(FORMATS).indexOf(format) + 1}"><v>${number}</v></c>`;
};

/** An .xlsx file of { name: rows }. A cell is text, a number, its own XML, or { [one of FORMATS]: number }. */
export const workbookOf = (sheets, { date1904 = false, strings = '', afterRows = '', level = 6 } = {}) => {
  const names = Object.keys(sheets);
  const parts = {
    '_rels/.rels': linksTo([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns:r="${LINKS}"><workbookPr date1904="${date1904}"/><sheets>${names
      .map((name, at) => `<sheet name="${name}" r:id="r${at}"/>`)
      .join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': linksTo([
      ...names.map((_, at) => ['worksheet', `sheet${at}.xml`]),
      ['styles', '/xl/styles.xml'],
      ['sharedStrings', 'strings.xml'],
    ]),
    'xl/styles.xml': `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="00000"/></numFmts><cellXfs>${[0, ...Object.values(FORMATS)]
      .map((id) => `<xf numFmtId="${id}"/>`)
      .join('')}</cellXfs></styleSheet>`,
    'xl/strings.xml': `<sst>${strings}</sst>`,
  };
  names.forEach((name, at) => {
    const rows = sheets[name].map((cells) => `<row>${cells.map(writeCell).join('')}</row>`).join('');
    parts[`xl/sheet${at}.xml`] = `<worksheet><sheetData>${rows}</sheetData>${afterRows}</worksheet>`;
  });
  return fileOf('cases.xlsx', zipSync(Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)])), { level }));
};

/** An .ics file. Each event is its lines. */
export const calendarOf = (...events) =>
  fileOf('calendar.ics', ['BEGIN:VCALENDAR', ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']), 'END:VCALENDAR'].join('\r\n'));
