// From a file's bytes to its rows of cells.
import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { matchColumns } from './columns';

const MOST_BYTES = 20e6;
const MOST_COLUMNS = 500;
// As many as a spreadsheet has, which may save its empty ones too.
const MOST_ROWS = 2 ** 20;
const ROWS_TO_LOOK_AT = 50;
const CHARACTERS_TO_LOOK_AT = 100000;
// With a space after the separator, a quote opens a cell only if the space counts as part of the separator.
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];

const SAVE_AS = 'In Excel choose File, Save As, “CSV UTF-8”; in Numbers choose File, Export To, CSV, with Unicode (UTF-8). Then choose that file.';
const SPLIT = 'Split it into smaller files, each with the headings, and import them in turn.';
const WORKBOOK = /\.(xl[st][xmb]?|numbers|ods)$/i;
// What a wrong encoding leaves: the replacement character, or a NUL after each letter. Other NULs are an export's padding.
const UNDECODED = /\ufffd|(?:[^\0]\0){3}/;

/** Refuses, before it is read, a file that cannot be imported. */
export const checkFile = ({ name, size }) => {
  if (WORKBOOK.test(name)) throw new Refusal(`“${name}” is a workbook, not a CSV file. ${SAVE_AS}`);
  if (size > MOST_BYTES) throw new Refusal(`“${name}” is over 20 MB. ${SPLIT}`);
};

const toText = ({ name, bytes }) => {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  const at = text.search(UNDECODED);
  if (at < 0) return text.replace(/\0/g, '');
  const line = text.slice(0, at).split('\n').length;
  throw new Refusal(`“${name}” is not UTF-8 text, so line ${line} would be garbled. ${SAVE_AS}`);
};

// Rules drawn across a report are as good as empty.
const isFilled = (cell) => /[^\s`=_*~-]/.test(cell);
const countFilled = (cells) => cells.filter(isFilled).length;

const toRows = (data) => data.map((cells, index) => ({ row: index + 1, cells })).filter(({ cells }) => cells.some(isFilled));

/** How the top of the file reads with one separator. The headings are the row that names most fields, else the first full row. */
const tryReading = (text, delimiter) => {
  const { data, errors } = Papa.parse(text.slice(0, CHARACTERS_TO_LOOK_AT), { delimiter, newline: '\n' });
  const rows = toRows(data)
    .slice(0, ROWS_TO_LOOK_AT)
    .map((row) => ({ ...row, named: Object.keys(matchColumns(row.cells.slice(0, MOST_COLUMNS))).length }));
  const naming = maxBy(rows, 'named');
  const head = naming?.named > 1 ? naming : maxBy(rows, ({ cells }) => countFilled(cells));
  const fitting = rows.filter(({ cells }) => cells.length > 1 && cells.length === head.cells.length).length - Math.sign(errors.length);
  return { delimiter, head, score: (head?.named ?? 0) * ROWS_TO_LOOK_AT * 2 + fitting };
};

/**
 * { name, head, recognised, rows }. `head` and each row are { row, cells }, numbered as a spreadsheet shows them. Empty rows are left out.
 * `recognised` tells that `head` surely holds headings; when it does not, the first row stands in for them.
 */
export const readTable = (file) => {
  const text = toText(file);
  const readings = SEPARATORS.map((separator) => tryReading(text, separator));
  const { delimiter, head } = maxBy(readings, 'score');
  const { data, errors } = Papa.parse(text, { delimiter, newline: '\n', preview: MOST_ROWS + 2 });
  if (data.length > MOST_ROWS + 1) throw new Refusal(`“${file.name}” has over a million rows. ${SPLIT}`);
  // An open quote swallows the rows after it, so nothing from there on can be trusted.
  if (errors.length)
    throw new Refusal(`Row ${errors[0].row + 1} has a quotation mark that is out of place or not closed. Mend it, then choose the file again.`);
  const rows = toRows(data);
  if (!head) throw new Refusal(`“${file.name}” is empty. Choose a CSV file with a row for each case.`);
  if (head.cells.length > MOST_COLUMNS) throw new Refusal(`“${file.name}” has over ${MOST_COLUMNS} columns. Delete those that you do not need.`);
  const recognised = head.named > 0;
  return { name: file.name, head: recognised ? head : rows[0], recognised, rows };
};
