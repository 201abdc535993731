// Everything in the planner as one ZIP: a workbook, a CSV file of each table, and the diary.
import { fromBase64 } from '@exodus/bytes/base64.js';
import kebabCase from 'lodash/kebabCase';
import uniq from 'lodash/uniq';
import Papa from 'papaparse';
import { ENTITIES } from '../entities';
import { kindOf } from '../items';
import { LACKING_LIST, pathGiver } from './attachments';
import { CASE, columnsOf, CONFLICT_COLUMNS, conflictsOf, nameOf, tableName } from './columns';
import { openDiary } from './diary';
import { HISTORY_COLUMNS, historyRowsOf } from './history';
import { PLACED_FIELDS } from './places';
import { openWorkbook } from './workbook';
import { openZip } from './zip';

const HISTORY = 'History';
const CONFLICTS = 'Needs review';
// Packing is the slowest part, above all on a phone. Past this many records, only the workbook is packed.
const MOST_PACKED = 20000;
const ROWS_A_WRITE = 20;
// Text that already starts with the apostrophe gets another, so that the import can take exactly one off.
const FORMULA_LIKE = /^'*[=+@-]|^[\t\r]/;
const PICTURE = /^data:image\/(png|jpeg|gif|webp);base64,/;

const READ_ME = `This is everything that Legal Case Planner held, apart from Recently deleted.
It is NOT encrypted, and includes private notes and personal entries.

planner.xlsx  A sheet for each kind of record. Text that is too long for a cell runs on after the last column.
csv           The same tables as CSV files, in UTF-8. An apostrophe is put before text that starts with = + - or @,
              so that a spreadsheet does not run it as a formula. A spreadsheet may still take a case number such as
              0012 for a number: open the workbook there instead.
diary.ics     Hearings, meetings, deadlines and personal entries, if there are any, for any calendar. Times have no zone.
documents     The attached files, in a folder for each case. "${LACKING_LIST}" names any that are not here.

"${HISTORY}" lists the changes to each hearing, meeting, deadline and to-do, those in Recently deleted too.
"${CONFLICTS}" lists each value on which two devices disagreed. The columns that end in "ID" link the tables.
"Import cases" reads csv/cases.csv, and "Import calendar" diary.ics. To move a whole planner, use a backup file.
`.replace(/\n/g, '\r\n');

/** The kinds of record in the order that they are written: those that others refer to come first. */
export const EXPORTED = uniq(['case', 'contact', ...ENTITIES.keys()]);

/** Later tables come last, so that the others keep their places. */
const sheetNames = () => uniq([...Object.keys(PLACED_FIELDS).map(tableName), CONFLICTS, ...EXPORTED.map(tableName), HISTORY]);

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_LIKE })}\r\n`;

/**
 * Writes to `onBytes`. For each of EXPORTED call `startTable(entity)`, then `add(record)` for each of its records. Then call
 * `startHistory()`, `addHistory(slot)` for each item, and `finishTables`. That gives the `{ path, attachment }` of each document, for
 * `openFile(path)`. Last comes `end`, with the paths that were left out.
 */
export const openExport = (recordCount, onBytes) => {
  const zip = openZip(onBytes);
  const plainFile = { isStored: recordCount > MOST_PACKED };
  zip.add('README.txt', READ_ME);
  const workbookPieces = [];
  const workbook = openWorkbook(sheetNames(), (piece) => workbookPieces.push(piece));
  const diary = openDiary(() => zip.open('diary.ics', plainFile));
  const names = new Map();
  const conflicts = [];
  let table;

  const switchTable = (name, columns) => {
    table?.end();
    if (!name) return;
    const [sheet, csv] = [workbook.openSheet(name, columns), zip.open(`csv/${kebabCase(name)}.csv`, plainFile)];
    // Without the mark, Excel does not take it for UTF-8.
    csv.write('\ufeff');
    const rows = [columns.map(({ heading }) => heading)];
    const addRow = (subject) => {
      const values = columns.map(({ read }) => read(subject, names));
      sheet.addRow(values);
      if (rows.length === ROWS_A_WRITE) csv.write(csvLines(rows.splice(0)));
      rows.push(values);
    };
    const end = () => {
      csv.write(csvLines(rows));
      csv.end();
      sheet.end();
    };
    table = { addRow, end };
  };

  /** The logo is a file of its own, which its cell names. */
  const withLogoOut = (record) => {
    const [start, kind] = PICTURE.exec(record.logo) ?? [];
    if (!start) return record;
    const file = zip.open(`logo.${kind}`, { isStored: true });
    file.writeBytes(fromBase64(record.logo.slice(start.length)));
    file.end();
    return { ...record, logo: `logo.${kind}` };
  };

  const pathOf = pathGiver();
  const files = [];

  const withFileOut = (attachment) => {
    const path = pathOf(attachment, CASE[0].read(attachment, names));
    files.push({ path, attachment });
    return { ...attachment, file: path };
  };

  const add = (record) => {
    if (record.entity !== 'note') names.set(record.id, nameOf(record));
    if (record.file) table.addRow(withFileOut(record));
    else table.addRow(record.logo ? withLogoOut(record) : record);
    if (kindOf(record)) diary.add(record, names.get(record.caseId));
    if (record.conflicts || record.contested) conflicts.push(...conflictsOf(record));
  };

  const startHistory = () => switchTable(HISTORY, HISTORY_COLUMNS);

  const addHistory = (slot) => historyRowsOf(slot, names).forEach(table.addRow);

  function* addConflicts() {
    switchTable(CONFLICTS, CONFLICT_COLUMNS);
    for (const conflict of conflicts) yield table.addRow(conflict);
    switchTable();
  }

  function* addWorkbook() {
    const file = zip.open('planner.xlsx', { isStored: true });
    for (const piece of workbookPieces) yield file.writeBytes(piece);
    file.end();
  }

  /** `run` takes a generator to its end. */
  const finishTables = async (run) => {
    await run(addConflicts());
    diary.end();
    await workbook.end();
    await run(addWorkbook());
    return files;
  };

  const end = (lackingPaths) => {
    if (lackingPaths.length) zip.add(LACKING_LIST, lackingPaths.join('\r\n'));
    return zip.end();
  };

  return {
    startTable: (entity) => switchTable(tableName(entity), columnsOf(entity)),
    add,
    startHistory,
    addHistory,
    finishTables,
    openFile: (path) => zip.open(path, { isStored: true }),
    end,
  };
};
