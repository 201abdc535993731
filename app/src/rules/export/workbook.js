// An .xlsx workbook, written a row at a time. Its text is in the table of strings, where nothing is ever a formula.

import escape from 'lodash/escape';
import { MINUTES_A_DAY, minutesOf } from '../calendar/dates';
import { DAY_MS } from '../calendar/milliseconds';
import { openZip } from './zip';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const LINK_TYPES = `${SCHEMAS}/officeDocument/2006/relationships`;
const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const DAY_ZERO = Date.UTC(1899, 11, 30);
// Excel counts a 29 February 1900 that never was.
const FIRST_COUNTED_DAY = '1900-03-01';
const LONGEST_CELL = 32000;
// eslint-disable-next-line no-control-regex
const NOT_XML = /[\0-\x08\x0b-\x1f\ufffe\uffff]|_(?=x[\da-f]{4}_)/gi;

const STYLES = {
  plain: '',
  heading: 'fontId="1" applyFont="1"',
  // It stays text when it is edited, too.
  formulaLike: 'quotePrefix="1"',
  date: 'numFmtId="164" applyNumberFormat="1"',
  time: 'numFmtId="165" applyNumberFormat="1"',
  instant: 'numFmtId="166" applyNumberFormat="1"',
  amount: 'numFmtId="167" applyNumberFormat="1"',
};
const STYLE_OF = Object.fromEntries(Object.keys(STYLES).map((name, index) => [name, index ? ` s="${index}"` : '']));
const FORMATS = ['yyyy\\-mm\\-dd', 'hh:mm', 'yyyy\\-mm\\-dd\\ hh:mm', '0.00##'];
const FONT = '<sz val="11"/><name val="Calibri"/>';

const listed = (tag, members) => `<${tag} count="${members.length}">${members.join('')}</${tag}>`;

const STYLE_SHEET = [
  listed(
    'numFmts',
    FORMATS.map((code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`)
  ),
  listed('fonts', [`<font>${FONT}</font>`, `<font><b/>${FONT}</font>`]),
  listed('fills', ['<fill><patternFill patternType="none"/></fill>', '<fill><patternFill patternType="gray125"/></fill>']),
  listed('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
  listed('cellStyleXfs', ['<xf/>']),
  listed(
    'cellXfs',
    Object.values(STYLES).map((attributes) => `<xf xfId="0" ${attributes}/>`)
  ),
  listed('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
].join('');

const daysTo = (date) => (Date.UTC(date.slice(0, 4), date.slice(5, 7) - 1, date.slice(8, 10)) - DAY_ZERO) / DAY_MS;

const shareOfDay = (time) => minutesOf(time) / MINUTES_A_DAY;

const NUMBER_OF = {
  date: (date) => (date >= FIRST_COUNTED_DAY ? daysTo(date) : NaN),
  time: shareOfDay,
  instant: (moment) => daysTo(moment) + shareOfDay(moment.slice(11)),
  amount: Number,
};

const lettersOf = (column) => (column >= 26 ? lettersOf(Math.floor(column / 26) - 1) : '') + String.fromCharCode(65 + (column % 26));

const escapeText = (text) => escape(text).replace(NOT_XML, (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`);

const linksTo = (links) =>
  `${XML}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links
    .map(({ type, path }, index) => `<Relationship Id="rId${index + 1}" Type="${LINK_TYPES}/${type}" Target="${path}"/>`)
    .join('')}</Relationships>`;

const typesOf = (parts) =>
  `${XML}<Types xmlns="${SCHEMAS}/package/2006/content-types">` +
  '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>' +
  '<Default Extension="xml" ContentType="application/xml"/>' +
  parts
    .map(
      ({ type, path }) => `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`
    )
    .join('') +
  '</Types>';

/** Text that is too long for a cell runs on in those after the last column. */
const withOverflow = (values) => {
  if (!values.some((value) => value?.length > LONGEST_CELL)) return values;
  const rest = [];
  const cut = values.map((value) => {
    if (!(value?.length > LONGEST_CELL)) return value;
    const [first, ...more] = value.match(new RegExp(`[^]{1,${LONGEST_CELL - 1}}[\\udc00-\\udfff]?`, 'g'));
    rest.push(...more);
    return first;
  });
  return [...cut, ...rest];
};

const sheetStart = (columns) =>
  `${XML}<worksheet ${MAIN}><sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/>` +
  `</sheetView></sheetViews><cols>${columns
    .map(({ heading, type }, at) => `<col min="${at + 1}" max="${at + 1}" width="${Math.max(heading.length + 3, type ? 17 : 28)}" customWidth="1"/>`)
    .join('')}</cols><sheetData>`;

/** Gives `openSheet(name, columns)`, which gives { addRow(values), end }, and `end`. `sheetNames` are all of them, in order. */
export const openWorkbook = (sheetNames, onBytes) => {
  const zip = openZip(onBytes);
  const sheets = sheetNames.map((name, index) => ({ name, type: 'worksheet', path: `worksheets/sheet${index + 1}.xml` }));
  const parts = [...sheets, { type: 'styles', path: 'styles.xml' }, { type: 'sharedStrings', path: 'sharedStrings.xml' }];
  const sheetList = sheets.map(({ name }, index) => `<sheet name="${escape(name)}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`);
  zip.add('[Content_Types].xml', typesOf([{ type: 'sheet.main', path: 'workbook.xml' }, ...parts]));
  zip.add('_rels/.rels', linksTo([{ type: 'officeDocument', path: 'xl/workbook.xml' }]));
  zip.add(
    'xl/workbook.xml',
    `${XML}<workbook ${MAIN} xmlns:r="${LINK_TYPES}"><bookViews><workbookView/></bookViews><sheets>${sheetList.join('')}</sheets></workbook>`
  );
  zip.add('xl/_rels/workbook.xml.rels', linksTo(parts));
  zip.add('xl/styles.xml', `${XML}<styleSheet ${MAIN}>${STYLE_SHEET}</styleSheet>`);
  const strings = zip.open('xl/sharedStrings.xml');
  strings.write(`${XML}<sst ${MAIN}>`);

  const places = new Map();
  const placeOf = (text) => {
    const known = places.get(text);
    if (known !== undefined) return known;
    // What a user types is stored without spaces at its ends, but a piece of a long note may have them.
    strings.write(`<si><t${text.trim() === text ? '' : ' xml:space="preserve"'}>${escapeText(text)}</t></si>`);
    return places.set(text, places.size).size - 1;
  };
  const writeCell = (address, value, type) => {
    const number = typeof value === 'number' ? value : NUMBER_OF[type]?.(value);
    if (Number.isFinite(number)) return `<c r="${address}"${STYLE_OF[type] ?? ''}><v>${number}</v></c>`;
    const style = type === 'heading' ? type : '=+@-'.includes(value[0]) && 'formulaLike';
    return `<c r="${address}" t="s"${STYLE_OF[style] ?? ''}><v>${placeOf(value)}</v></c>`;
  };

  const openSheet = (name, columns) => {
    const file = zip.open(`xl/${sheets[sheetNames.indexOf(name)].path}`);
    let row = 0;
    const addRow = (values, type) => {
      row++;
      let cells = '';
      withOverflow(values).forEach((value, at) => {
        if (value !== undefined && value !== '') cells += writeCell(lettersOf(at) + row, value, type ?? columns[at]?.type);
      });
      file.write(`<row r="${row}">${cells}</row>`);
    };
    file.write(sheetStart(columns));
    addRow(
      columns.map(({ heading }) => heading),
      'heading'
    );
    const end = () => {
      file.write('</sheetData></worksheet>');
      file.end();
    };
    return { addRow, end };
  };

  const end = () => {
    strings.write('</sst>');
    strings.end();
    return zip.end();
  };
  return { openSheet, end };
};
