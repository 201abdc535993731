// From a row of cells to the values of a case and of its hearing.
import countBy from 'lodash/countBy';
import maxBy from 'lodash/maxBy';
import memoize from 'lodash/memoize';
import truncate from 'lodash/truncate';
import { describeEntity } from '../entities';
import { squash } from '../words/text';
import { IMPORT_FIELDS } from './columns';
import { findDateOrder, readDate } from './dates';
import { readTime } from './times';

const NO_VALUE = /^(null|#?n\/a|\\n|[-–—]+)$/i;
const CLOSED = /^(archived?|closed|inactive|disposed|concluded|completed?)$/i;
const OPEN = /^(active|open)$/i;
const ROUNDED_NUMBER = /^\d[.,]\d+E\+\d+$/i;
const TOTAL = /^((grand |sub)?totals?|count)\W*(\d[\d,.]*)?\s*(cases|matters|records|rows)?\W*\d*$/i;
const FOOTNOTE = /^(# |(generated|exported|printed)( on| by| at| from|:)|(source|notes?):|page \d+|end of |\d+ (cases|matters|records|rows)\b)/i;
const DAY_COUNT = /^\d{5}([.,]\d+)?$/;

export const quoted = (value) => `“${truncate(value, { length: 60, omission: '…' })}”`;

/** A cell without its padding, or the ="…" that keeps a spreadsheet from reading it as a number. */
const clean = (cell = '') => {
  const value = cell.trim().replace(/^="(.*)"$/, '$1');
  return NO_VALUE.test(value) ? '' : value;
};

/** The text of a one-line field. What is too long is cut short, and kept whole in the note. */
const fit = (result, entity, field, written) => {
  const value = written.replace(/\s+/g, ' ');
  const { maximum } = (value && describeEntity(entity).fields[field].safeParse(value).error?.issues[0]) || {};
  if (!maximum) return value;
  const label = IMPORT_FIELDS[field].toLowerCase();
  result.noteLines.push(`Full ${label}: ${written}`);
  result.remarks.push(`The ${label} is shortened to ${maximum} characters, and kept in full in the case’s note.`);
  return `${value.slice(0, maximum - 1).replace(/[\ud800-\udbff]$/, '')}…`;
};

const explainDate = (written, { byOrder = {} }) => {
  if (Object.keys(byOrder).length) return 'does not have its day and month in the order of the other dates.';
  if (DAY_COUNT.test(written)) return 'is a spreadsheet’s count of days. Format the column as dates, and save the file again.';
  return 'is not a date. Write it like 2031-03-18 or 18 March 2031.';
};

const readMoment = (dateText, timeText, order, readers) => {
  const day = readers.date(dateText);
  const date = day.date ?? day.byOrder?.[order];
  if (!date) return { problem: `The hearing date ${quoted(dateText)} ${explainDate(dateText, day)}` };
  const [beside, own] = [day.timeText, timeText].map((text) => (text ? readers.time(text) : {}));
  if (beside.problem) return { problem: `The time in ${quoted(dateText)} ${beside.problem}` };
  if (own.problem) return { problem: `The hearing time ${quoted(timeText)} ${own.problem}` };
  // Exports write midnight where there is no time.
  const times = [beside.time, own.time].filter((time) => time && time !== '00:00');
  if (times[1] && times[0] !== times[1]) return { problem: `The hearing has two times, ${times.join(' and ')}. Keep one.` };
  return { date, time: times[0] };
};

const readHearing = (result, cell, order, readers) => {
  const keepInNote = (...fields) => fields.filter(cell).forEach((field) => result.noteLines.push(`${IMPORT_FIELDS[field]}: ${cell(field)}`));
  if (!/\d/.test(cell('date'))) {
    if (cell('date') || cell('time')) result.remarks.push('The hearing has no date, so what the row says of it goes into the case’s note.');
    return keepInNote('date', 'time', 'room', 'purpose');
  }
  const hasTime = /\d|noon/i.test(cell('time'));
  if (!hasTime && cell('time')) {
    result.remarks.push(`The hearing gets no time, and ${quoted(cell('time'))} goes into the case’s note.`);
    keepInNote('time');
  }
  const { problem, ...moment } = readMoment(cell('date'), hasTime && cell('time'), order, readers);
  if (problem) result.problem = problem;
  else
    result.hearing = { ...moment, room: fit(result, 'hearing', 'room', cell('room')), purpose: fit(result, 'hearing', 'purpose', cell('purpose')) };
};

/**
 * Prepares to read `rows` under `headings`, matched as `match`. Gives `dates` (see findDateOrder, with the `order` in use) and
 * `read(row)`, which gives { row, values, hearing?, noteLines, remarks, problem? }, with no `values` for a row that is not a case.
 */
export const rowReader = ({ headings, rows, match, dateOrder }) => {
  const readers = { date: memoize((written) => ({ written, ...readDate(written) })), time: memoize(readTime) };
  const dates = findDateOrder([...new Set(rows.map(({ cells }) => clean(cells[match.date])))].map(readers.date));
  const order = dates?.orders.includes(dateOrder) ? dateOrder : dates?.settled;
  // Some exports end every row with a separator. A row longer than the others has its values in the wrong columns.
  const [usualWidth = 0] = maxBy(Object.entries(countBy(rows, 'cells.length')), 1) ?? [];
  const matched = new Set(Object.values(match));

  const read = ({ row, cells }) => {
    const result = { row, noteLines: [], remarks: [] };
    const cleaned = cells.map(clean);
    const filled = cleaned.filter(Boolean);
    const cell = (field) => cleaned[match[field]] ?? '';

    if (cleaned.every((value, column) => !value || squash(value) === squash(headings[column]))) return result;
    if ((filled.length <= 2 && TOTAL.test(filled[0].slice(0, 80))) || (filled.length === 1 && FOOTNOTE.test(filled[0])))
      return { ...result, remarks: [`${quoted(filled[0])} is skipped, as it does not look like a case.`] };

    if (cell('note')) result.noteLines.push(cell('note'));
    result.values = { status: CLOSED.test(cell('status')) ? 'archived' : 'active' };
    for (const field of ['title', 'number', 'court', 'judge', 'client', 'opposingParty'])
      result.values[field] = fit(result, 'case', field, cell(field));
    if (cell('status') && !CLOSED.test(cell('status')) && !OPEN.test(cell('status'))) result.noteLines.push(`Status: ${cell('status')}`);
    readHearing(result, cell, order, readers);
    cleaned.forEach((value, column) => value && !matched.has(column) && result.noteLines.push(`${headings[column]}: ${value}`));

    if (ROUNDED_NUMBER.test(cell('number')))
      result.problem = `The case number ${quoted(cell('number'))} was rounded by a spreadsheet. Format the column as text, and enter it again.`;
    if (cells.length > Math.max(headings.length, usualWidth) || cleaned.slice(headings.length).some(Boolean))
      result.problem = 'The row has more cells than there are headings. Put quotation marks around a value that contains the separator.';
    return result;
  };
  return { dates: dates && { ...dates, order }, read };
};
