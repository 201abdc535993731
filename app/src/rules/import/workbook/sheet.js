import { isFilled, MOST_COLUMNS, MOST_ROWS, tooManyColumns, tooManyRows } from '../table';
import { unescapeText } from './cells';

/** "C7" as { column: 2, row: 7 }. */
const placeOf = (address) => {
  let column = 0;
  let at = 0;
  for (; address[at] >= 'A'; at++) column = column * 26 + address.charCodeAt(at) - 64;
  return { column: column - 1, row: Number(address.slice(at)) };
};

/** Gathers the words inside the tags named, but for the readings that Japanese text carries in `rPh`. `take()` gives them. */
export const gatherWords = (...tags) => {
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
  return { open: mark(true), close: mark(false), text: (more) => isInside && (words += more), take };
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
const fillDown = (byRow, range) => {
  const [from, to = from] = range.split(':').map(placeOf);
  const value = byRow.get(from.row)?.[from.column];
  for (let row = from.row + 1; value && row <= to.row && byRow.has(row); row++) byRow.get(row)[from.column] = value;
};

/** The rows of one sheet that are not empty, all of one length. */
export function* readSheet(book, path) {
  const byRow = new Map();
  const merged = [];
  const words = gatherWords('v', 't');
  let [row, column, width] = [0, 0, 0];
  let cell;

  const open = (tag, attributes) => {
    if (tag === 'c') {
      cell = attributes();
      column = cell.r ? placeOf(cell.r).column : column + 1;
    } else if (tag === 'row') {
      [row, column] = [Number(attributes().r ?? row + 1), -1];
      if (row > MOST_ROWS) throw tooManyRows(book.name);
    } else if (tag === 'f' && cell) cell.hasFormula = true;
    else if (tag === 'mergeCell') merged.push(attributes().ref);
    else words.open(tag);
  };
  const close = (tag) => {
    if (tag !== 'c') return words.close(tag);
    const value = writeCell(cell, words.take(), book);
    if (!value) return;
    if (column >= MOST_COLUMNS) throw tooManyColumns(book.name);
    if (!byRow.has(row)) byRow.set(row, []);
    byRow.get(row)[column] = value;
    width = Math.max(width, column + 1);
  };
  yield* book.readPart(path, { open, close, text: words.text });

  for (const range of merged) yield fillDown(byRow, range);
  const rows = [];
  for (const [number, filled] of byRow) {
    if (filled.some(isFilled)) rows.push({ row: number, cells: Array.from({ length: width }, (_, at) => filled[at] ?? '') });
    yield;
  }
  return rows;
}
