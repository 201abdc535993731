// Everything in the planner as one ZIP: a workbook, a CSV file of each table, and the diary.
// The CSV files are for programs, and so in English whatever the planner speaks. English must be loaded.
import { fromBase64 } from '@exodus/bytes/base64.js';
import kebabCase from 'lodash/kebabCase';
import uniq from 'lodash/uniq';
import Papa from 'papaparse';
import { ENTITIES } from '../entities';
import { kindOf } from '../items';
import { currentLanguage, inLanguage } from '../words/languages';
import { LACKING_LIST, pathGiver } from './attachments';
import { caseTitleOf, columnsOf, conflictColumns, conflictsOf, nameOf, tableName } from './columns';
import { openDiary } from './diary';
import { historyColumns, historyRowsOf } from './history';
import { PLACED_FIELDS } from './places';
import { writeReadMe } from './readMe';
import { openWorkbook } from './workbook';
import { openZip } from './zip';

// Packing is the slowest part, above all on a phone. Past this many records, only the workbook is packed.
const MOST_PACKED = 20000;
const ROWS_A_WRITE = 20;
// Text that already starts with the apostrophe gets another, so that the import can take exactly one off.
const FORMULA_LIKE = /^'*[=+@-]|^[\t\r]/;
const PICTURE = /^data:image\/(png|jpeg|gif|webp);base64,/;

/** The kinds of record in the order that they are written: those that others refer to come first. */
export const EXPORTED = uniq(['case', 'contact', ...ENTITIES.keys()]);

/** Later tables come last, so that the others keep their places. */
const sheetNames = () => uniq([...Object.keys(PLACED_FIELDS), 'conflicts', ...EXPORTED, 'history']).map(tableName);

const csvLines = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA_LIKE })}\r\n`;

/**
 * Writes to `onBytes`. For each of EXPORTED call `startTable(entity)`, then `add(record)` for each of its records. Then call
 * `startHistory()`, `addHistory(slot)` for each item, and `finishTables`. That gives the `{ path, attachment }` of each document, for
 * `openFile(path)`. Last comes `end`, with the paths that were left out.
 */
export const openExport = (recordCount, onBytes) => {
  const zip = openZip(onBytes);
  const plainFile = { isStored: recordCount > MOST_PACKED };
  zip.add('README.txt', writeReadMe());
  const workbookPieces = [];
  const workbook = openWorkbook(sheetNames(), (piece) => workbookPieces.push(piece));
  const diary = openDiary(() => zip.open('diary.ics', plainFile));
  const wordings = uniq([currentLanguage(), 'en']).map((language) => ({ language, names: new Map() }));
  /** { own, english }: what `write(names)` gives in the planner's language, and in English. */
  const inBoth = (write) => {
    const [own, english = own] = wordings.map(({ language, names }) => inLanguage(language, () => write(names)));
    return { own, english };
  };
  const conflicts = [];
  let table;

  const switchTable = (code, listColumns) => {
    table?.end();
    if (!code) return;
    const [name, columns] = [inBoth(() => tableName(code)), inBoth(() => listColumns(code))];
    const [sheet, csv] = [workbook.openSheet(name.own, columns.own), zip.open(`csv/${kebabCase(name.english)}.csv`, plainFile)];
    // Without the mark, Excel does not take it for UTF-8.
    csv.write('\ufeff');
    const rows = [columns.english.map(({ heading }) => heading)];
    const addRows = (listSubjects) => {
      const { own, english } = inBoth((names) => listSubjects(names).map((subject) => columns.own.map(({ read }) => read(subject, names))));
      own.forEach((values) => sheet.addRow(values));
      for (const values of english) {
        if (rows.length === ROWS_A_WRITE) csv.write(csvLines(rows.splice(0)));
        rows.push(values);
      }
    };
    const end = () => {
      csv.write(csvLines(rows));
      csv.end();
      sheet.end();
    };
    table = { addRows, addRow: (subject) => addRows(() => [subject]), end };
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

  const [{ names: ownNames }] = wordings;
  const pathOf = pathGiver();
  const files = [];

  const withFileOut = (attachment) => {
    const path = pathOf(attachment, caseTitleOf(attachment, ownNames));
    files.push({ path, attachment });
    return { ...attachment, file: path };
  };

  const add = (record) => {
    if (record.entity !== 'note') inBoth((names) => names.set(record.id, nameOf(record)));
    if (record.file) table.addRow(withFileOut(record));
    else table.addRow(record.logo ? withLogoOut(record) : record);
    if (kindOf(record)) diary.add(record, ownNames.get(record.caseId));
    if (record.conflicts || record.contested) conflicts.push(...conflictsOf(record));
  };

  const startHistory = () => switchTable('history', historyColumns);

  const addHistory = (slot) => table.addRows((names) => historyRowsOf(slot, names));

  function* addConflicts() {
    switchTable('conflicts', conflictColumns);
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
    startTable: (entity) => switchTable(entity, columnsOf),
    add,
    startHistory,
    addHistory,
    finishTables,
    openFile: (path) => zip.open(path, { isStored: true }),
    end,
  };
};
