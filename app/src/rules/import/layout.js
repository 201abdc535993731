// From a table and the user's choices to its columns and its rows, read.
import { t } from '@lingui/core/macro';
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import { DEADLINE_FIELDS, isBareDate, matchColumns, OTHER_HEARING_FIELDS } from './columns';
import { findDateOrder, isDate } from './dates';
import { nameColumn } from './noteLines';
import { momentReaders } from './rowDates';
import { clean, rowReader } from './rows';
import { findSections } from './sections';
import { oneLine, quoted } from './values';

const ROWS_TO_SAMPLE = 500;
const CELLS_TO_SAMPLE = 20;
const TITLE_FIELDS = ['title', 'petitioner', 'respondent', 'description'];

const DITTO = /^\s*(-do-|ditto|["〃])\s*$/i;

const withoutDittos = (cells, above) => cells.map((cell, column) => (DITTO.test(cell) ? (above[column] ?? cell) : cell));

const samplesOf = (rows, column) => {
  const samples = [];
  for (const { cells } of rows) if (samples.length < CELLS_TO_SAMPLE && cells[column]?.trim()) samples.push(clean(cells[column]));
  return samples.filter(Boolean);
};

/** `exported` is from `exportedFields`. */
const firstFields = (headings, samples, readers, exported) => {
  const holdsDates = (column) => !samples[column].length || samples[column].some((cell) => isDate(readers.date(cell)) || /^[3-6]\d{4}$/.test(cell));
  const others = matchColumns(
    headings.map((heading, column) => (exported[column] ? '' : heading)),
    holdsDates
  );
  return others.map((field, column) => exported[column] ?? (exported.includes(field) ? undefined : field));
};

function* findOrder(body, fields, readers) {
  const columns = fields.flatMap((field, column) => (['date', ...OTHER_HEARING_FIELDS, ...DEADLINE_FIELDS].includes(field) ? [column] : []));
  const open = new Set();
  for (const { cells } of body) {
    for (const column of columns) {
      const day = readers.date(clean(cells[column]));
      if (day.byOrder) open.add(day);
    }
    yield;
  }
  return findDateOrder([...open]);
}

/**
 * { columns, fields, dates } and either `waitsFor`, what the user must say first ('title' or 'dateOrder'), or the `rows` that are
 * cases, the `lone` ones of `findSections`, and `remarks` on the others.
 * `columns` is [{ heading, sample }]; `dates` is that of `findDateOrder`, with the `order` in use.
 */
export function* readRows({ head, rows: all, recognised }, { hasHeadings = true, fields: chosen, dateOrder, isHeading, exported = [], today }) {
  const above = hasHeadings ? all.findIndex(({ row }) => row === head.row) : 0;
  const body = all.slice(hasHeadings ? above + 1 : 0);
  const top = body.slice(0, ROWS_TO_SAMPLE);
  const width = recognised ? head.cells.length : Math.max(head.cells.length, ...top.map(({ cells }) => cells.length));
  const headings = Array.from({ length: width }, (_, column) => (hasHeadings ? oneLine(head.cells[column] ?? '') : ''));
  const samples = [];
  for (let column = 0; column < width; column++) yield samples.push(samplesOf(top, column));
  const readers = momentReaders();
  const fields = chosen ?? firstFields(headings, samples, readers, hasHeadings ? exported : []);
  const found = yield* findOrder(body, fields, readers);
  const order = found?.orders.includes(dateOrder) ? dateOrder : found?.settled;
  const layout = {
    columns: headings.map((heading, column) => ({ heading: nameColumn(heading, column), sample: samples[column][0] })),
    fields,
    dates: found && { ...found, order },
  };
  if (!fields.some((field) => TITLE_FIELDS.includes(field))) return { ...layout, waitsFor: 'title' };
  if (found && !order) return { ...layout, waitsFor: 'dateOrder' };

  // Some exports end every row with a separator. A row longer than the others has its values in the wrong columns.
  const [usualWidth = 0] = maxBy(Object.entries(countBy(top, ({ cells }) => cells.length)), 1) ?? [];
  const read = rowReader({ headings, fields, usualWidth, dates: { order, readers, today } });
  const remarks = all.slice(0, above).map(({ row }) => ({ row, message: t`Skipped, as it is above the headings.` }));
  const dateHeading = headings[fields.indexOf('date')];
  if (!chosen && isBareDate(dateHeading ?? ''))
    remarks.push({
      row: head.row,
      message: t`${{ heading: quoted(dateHeading) }} is read as the next hearing. If it is another date, press it under Columns.`,
    });
  const liesAhead = (cell) => {
    const { date, byOrder = {} } = readers.date(cell);
    return [date, byOrder.dayFirst, byOrder.monthFirst].some((day) => day >= today);
  };
  for (const [column, { heading }] of layout.columns.entries()) {
    yield;
    if (fields[column] || !samples[column].some(liesAhead)) continue;
    const message = t`${{ heading: quoted(heading) }} holds dates that lie ahead, and goes into the note, where nothing reminds you. To enter them, press it under Columns.`;
    remarks.push({ row: head.row, message });
  }
  const rows = [];
  let cells = [];
  for (const line of body) {
    cells = withoutDittos(line.cells, cells);
    const result = read({ row: line.row, cells });
    if (result.values) rows.push(result);
    else remarks.push(...result.remarks.map((message) => ({ row: line.row, message })));
    yield;
  }
  const { cases, lone, remarks: onSections } = yield* findSections(rows, isHeading);
  return { ...layout, rows: cases, lone, remarks: remarks.concat(onSections) };
}
