// A table is { head, recognised, rows }. `head` and each row are { row, cells }, numbered as a spreadsheet shows them. A row
// may end at its last filled cell.
import { t } from '@lingui/core/macro';
import maxBy from 'lodash/maxBy';
import { LIMITS } from '../entities/fields';
import { Refusal } from '../refusal';
import { numeral } from '../words/phrases';
import { countHeadings } from './columns';

export const MOST_COLUMNS = 500;
// As many as a spreadsheet has, which may save its empty ones too.
export const MOST_ROWS = 2 ** 20;
const MOST_FILLED_ROWS = 100000;
export const MOST_CELLS = 5e6;
const MOST_CHARACTERS = 50e6;
export const ROWS_TO_LOOK_AT = 50;

/** `reason` is a sentence. */
export const tooLarge = (reason) => new Refusal([reason, t`Split it into smaller files, each with the headings, and import them in turn.`].join(' '));

export const tooManyRows = (name) => tooLarge(t`“${name}” has over a million rows.`);
export const tooManyColumns = (name) => new Refusal(t`“${name}” has over ${{ most: MOST_COLUMNS }} columns. Delete those that you do not need.`);
export const tooManyCells = (name) => tooLarge(t`“${name}” has over ${{ most: MOST_CELLS / 1e6 }} million cells.`);
export const cellTooLong = (name) =>
  new Refusal(t`“${name}” has a cell of over ${{ most: numeral(LIMITS.note) }} characters. Shorten it, then choose the file again.`);

/**
 * Gives `count({ rows, cells, text })`, which refuses the file once it holds too much. A file's size does not tell: a workbook
 * stores a text once, however many cells show it, and nothing for the gaps in a row.
 */
export const contentCounter = (name) => {
  const total = { rows: 0, cells: 0, characters: 0 };
  return ({ rows = 0, cells = 0, text = '' }) => {
    if (text.length > LIMITS.note) throw cellTooLong(name);
    if ((total.cells += cells) > MOST_CELLS) throw tooManyCells(name);
    if ((total.rows += rows) > MOST_FILLED_ROWS) throw tooLarge(t`“${name}” has over ${{ most: numeral(MOST_FILLED_ROWS) }} filled rows.`);
    if ((total.characters += text.length) > MOST_CHARACTERS)
      throw tooLarge(t`“${name}” has over ${{ most: MOST_CHARACTERS / 1e6 }} million characters.`);
  };
};

// Rules drawn across a report are as good as empty.
export const isFilled = (cell) => /[^\s`=_*~-]/.test(cell);

/** The headings are the row that names most fields, else the first full row. It comes with `named`, their number. */
export function* findHead(rows) {
  const top = [];
  for (const row of rows.slice(0, ROWS_TO_LOOK_AT)) {
    top.push({ ...row, named: countHeadings(row.cells.slice(0, MOST_COLUMNS)) });
    yield;
  }
  const naming = maxBy(top, 'named');
  return naming?.named > 1 ? naming : maxBy(top, ({ cells }) => cells.filter(isFilled).length);
}

/** `recognised` tells that `head` surely holds headings; when it does not, the first row stands in for them. */
export const tableOf = (rows, head) => {
  const recognised = head.named > 0;
  return { head: recognised ? head : rows[0], recognised, rows };
};
