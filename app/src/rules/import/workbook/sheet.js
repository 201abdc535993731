import { LIMITS } from '../../entities/fields';
import { cellTooLong, isFilled, MOST_COLUMNS, MOST_ROWS, tooManyColumns, tooManyRows } from '../table';
import { unescapeText } from './cells';

/** "C7" as { column: 2, row: 7 }. */
const placeOf = (address) => {
  let column = 0;
  let at = 0;
  for (; address[at] >= 'A'; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return { column: column - 1, row: Number(address.slice(at)) };
};

/** Gathers the words inside the tags named, but for the readings that Japanese text carries in `rPh`. `take()` gives them. */
export const gatherWords = (tags, fileName) => {
  let words;
  let isInside = false;
  let isReading = false;
  const mark = (isOpen) => (tag) => {
    if (tag === 'rPh') isReading = isOpen;
    isInside = isOpen && !isReading && tags.includes(tag);
    if (isInside) words ??= '';
  };
  const take = () => {
    const taken = words;
    words = undefined;
    return taken;
  };
  const text = (more) => {
    if (isInside && (words += more).length > LIMITS.note) throw cellTooLong(fileName);
  };
  return { open: mark(true), close: mark(false), text, take };
};

const writeCell = ({ t: type = 'n', s: style = 0, hasFormula }, value, { strings, writers }) => {
  // Some programs leave their formulas for a spreadsheet to work out.
  if (!value) return hasFormula && type !== 'str' ? '#UNCALCULATED' : '';
  if (type === 's') return strings[value].trimEnd();
  if (type === 'b') return value === '1' ? 'TRUE' : 'FALSE';
  if (type === 'd') return value.replace(/Z$/, '');
  return type === 'n' && Number.isFinite(Number(value)) ? (writers[style] ?? String)(Number(value)) : unescapeText(value);
};

/** A cell merged down over several rows speaks for each of them. */
const fillDown = (byRow, range, put) => {
  const [from, to = from] = range.split(':').map(placeOf);
  const value = byRow.get(from.row)?.[from.column];
  for (let row = from.row + 1; value && row <= to.row && byRow.has(row); row++) put(row, from.column, value);
};

/** The rows of one sheet that are not empty. */
export function* readSheet(book, path) {
  const byRow = new Map();
  const merged = [];
  const words = gatherWords(['v', 't'], book.name);
  let [row, column] = [0, 0];
  let cell;

  const put = (number, at, text) => {
    if (at >= MOST_COLUMNS) throw tooManyColumns(book.name);
    const cells = byRow.get(number) ?? [];
    book.count({ rows: cells.length ? 0 : 1, cells: Math.max(at + 1 - cells.length, 1), text });
    while (cells.length < at) cells.push('');
    cells[at] = text;
    byRow.set(number, cells);
  };

  const open = (tag, attributes) => {
    if (tag === 'c') {
      cell = attributes();
      column = cell.r ? placeOf(cell.r).column : column + 1;
    } else if (tag === 'row') {
      [row, column] = [Number(attributes().r ?? row + 1), -1];
      if (row > MOST_ROWS) throw tooManyRows(book.name);
    } else if (tag === 'f' && cell) cell.hasFormula = true;
    else if (tag === 'mergeCell') {
      book.count({ cells: 2 });
      merged.push(attributes().ref);
    } else words.open(tag);
  };
  const close = (tag) => {
    if (tag !== 'c') return words.close(tag);
    const value = writeCell(cell, words.take(), book);
    if (value) put(row, column, value);
  };
  yield* book.readPart(path, { open, close, text: words.text });

  for (const range of merged) yield fillDown(byRow, range, put);
  const rows = [];
  for (const [number, cells] of byRow) {
    if (cells.some(isFilled)) rows.push({ row: number, cells });
    yield;
  }
  return rows;
}
