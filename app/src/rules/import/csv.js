import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import { Refusal } from '../refusal';
import { contentCounter, findHead, isFilled, MOST_COLUMNS, MOST_ROWS, ROWS_TO_LOOK_AT, tableOf, tooManyColumns, tooManyRows } from './table';
import { readText } from './text';

const CHARACTERS_A_STEP = 16384;
const LONGEST_ROW = 1e6;
// With a space after the separator, a quote opens a cell only if the space counts as part of the separator.
const SEPARATORS = [',', ';', '\t', '|', ', ', '; '];

/** { rows, lines, faultyRow, longRow }: the rows that are not empty, until there are `enough`, or one has a stray quote or no end. */
function* parseRows(text, delimiter, { enough = Infinity, check }) {
  const rows = [];
  let lines = 0;
  for (let at = 0, size = CHARACTERS_A_STEP, isLast = false; !isLast && rows.length < enough && lines <= MOST_ROWS + 1;) {
    const parsed = [];
    Papa.parse(text.slice(at, at + size), {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }) => parsed.push({ cells: data, isFaulty: errors.length > 0, end: meta.cursor }),
    });
    isLast = at + size >= text.length;
    // The last row may be cut short, so the next step starts with it.
    const cut = !isLast && parsed.pop();
    if (cut && !parsed.length && size > LONGEST_ROW) return { rows, lines, [cut.isFaulty ? 'faultyRow' : 'longRow']: lines + 1 };
    for (const { cells, isFaulty } of parsed) {
      lines++;
      if (cells.some(isFilled)) rows.push({ row: lines, cells });
      if (isFaulty) return { rows, lines, faultyRow: lines };
      check?.(cells);
    }
    at += parsed[parsed.length - 1]?.end ?? 0;
    size = parsed.length ? CHARACTERS_A_STEP : size * 4;
    yield;
  }
  return { rows, lines };
}

/** How well the top of the file reads with one separator. */
function* tryReading(text, delimiter) {
  const { rows, faultyRow } = yield* parseRows(text, delimiter, { enough: ROWS_TO_LOOK_AT });
  const head = yield* findHead(rows);
  const fitting = rows.slice(0, ROWS_TO_LOOK_AT).filter(({ cells }) => cells.length > 1 && cells.length === head.cells.length).length;
  return { delimiter, head, score: (head?.named ?? 0) * ROWS_TO_LOOK_AT * 2 + fitting - (faultyRow ? 1 : 0) };
}

/** A table, with the `charset` of `readText`. */
export function* readCsv(file, choices) {
  const { text, charset } = yield* readText(file, choices);
  const readings = [];
  for (const separator of SEPARATORS) if (!readings.length || text.includes(separator)) readings.push(yield* tryReading(text, separator));
  const { delimiter, head } = maxBy(readings, 'score');
  const count = contentCounter(file.name);
  const check = (cells) => {
    if (cells.some(isFilled)) count({ rows: 1, cells: cells.length, text: maxBy(cells, 'length') });
  };
  const { rows, lines, faultyRow, longRow } = yield* parseRows(text, delimiter, { check });
  if (longRow) throw new Refusal(t`Row ${longRow} has over a million characters. Shorten it, then choose the file again.`);
  if (lines > MOST_ROWS + 1) throw tooManyRows(file.name);
  // An open quote swallows the rows after it, so nothing from there on can be trusted.
  if (faultyRow) throw new Refusal(t`Row ${faultyRow} has a quotation mark that is out of place or not closed. Mend it, then choose the file again.`);
  if (!head) throw new Refusal(t`“${{ name: file.name }}” is empty. Choose a file with a row for each case.`);
  if (head.cells.length > MOST_COLUMNS) throw tooManyColumns(file.name);
  return { ...tableOf(rows, head), charset };
}
