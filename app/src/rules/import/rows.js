// From a row of cells to the values of a case, its people, hearings and deadlines.
import { t } from '@lingui/core/macro';
import groupBy from 'lodash/groupBy';
import { METHODS } from '../counting/methods/index.js';
import { wordsFor } from '../words/fieldWords';
import { squash } from '../words/text';
import { CASE_TEXTS, fieldNamed, purposeNamed } from './columns';
import { IMPORT_FIELD_NAMES } from './fieldNames';
import { cellLine, labelledLine, nameColumn, writtenLine } from './noteLines';
import { readPeople } from './people';
import { readDeadlines, readHearing, readOtherHearings } from './rowDates';
import { identityOf } from './sameCase';
import { readStatus } from './status';
import { fitText, oneLine, quoted } from './values';

const NO_VALUE = /^(null|#?n\/a|\\n|[-–—]+)$/i;
const ROUNDED_NUMBER = /^\d([.,]\d+)?E\+\d+$/i;
const TOTAL = /^((grand |sub)?totals?|totale|summe|gesamt|count)\W*(\d[\d,.]*)?\s*(cases|matters|records|rows)?\W*\d*$/i;
const FOOTNOTE = /^(# |(generated|exported|printed)( on| by| at| from|:)|(source|notes?):|page \d+|end of |\d+ (cases|matters|records|rows)\b)/i;
// These differ from one list to the next, and so tell no case from another.
const CHANGING = /^(s[lr]?|serial)no$|balance|updated|modified/;
const PARTIES = ['petitioner', 'respondent'];
// These help to make a title or a number. Where they are not needed for it, they go into the note.
const HELPERS = [...PARTIES, 'description', 'numberType', 'numberYear'];

/** A cell without its padding, or the ="…" or apostrophe that keeps a spreadsheet from reading it as a number or a formula. */
const unwrap = (cell = '') => cell.trim().replace(/^="(.*)"$|^'(?='*[=+@-])/, '$1');

export const clean = (cell) => {
  const value = unwrap(cell);
  return NO_VALUE.test(value) ? '' : value;
};

/** { text, used }: the title, and the helpers that made it. */
const makeTitle = (cell) => {
  const parties = PARTIES.filter(cell);
  if (cell('title')) return { text: cell('title'), used: [] };
  if (parties.length < 2 && cell('description')) return { text: cell('description'), used: ['description'] };

  return { text: parties.map(cell).join(' v. '), used: parties };
};

/** "CS 123/2024" from three columns. A number that is more than a serial is whole already, and "Family" is no part of a number. */
const makeNumber = (cell) => {
  // Some exports write every whole number with ".0".
  const [serial, type, year] = ['number', 'numberType', 'numberYear'].map((field) => cell(field).replace(/^(\d+)\.0$/, '$1'));
  const isSerial = /^\D*\d{1,7}\D*$/.test(serial);
  const withYear = isSerial && /^(\d\d){1,2}$/.test(year);
  const withType = isSerial && type && /^\d/.test(serial) && (withYear || !/[a-z]{4}/.test(type));
  return {
    isSerial,
    text: `${withType ? `${type} ` : ''}${serial}${withYear ? `/${year}` : ''}`,
    used: [withType && 'numberType', withYear && 'numberYear'],
  };
};

/** Whether a helper that is in no title or number tells cases apart. Beside "123/2030" a code such as "CS" does, and "Motion" does not. */
const isMark = (field, cell, number) =>
  PARTIES.includes(field) || (field !== 'description' && (number.isSerial || (/^\d/.test(number.text) && !/[a-z]{4}/i.test(cell(field)))));

/** Rules that this planner does not have would count nothing. */
const readCourtRules = ({ result, cell, cellsOf, fit }) => {
  const countingMethod = cell('countingMethod');
  if (Object.keys(METHODS).includes(countingMethod)) return { countingMethod, countingRegion: fit('case', 'countingRegion', cell('countingRegion')) };
  for (const each of [...cellsOf('countingMethod'), ...cellsOf('countingRegion')]) {
    result.noteLines.push(cellLine(each));
    result.remarks.push(t`${{ text: quoted(each.text) }} names none of the planner’s counting rules, so it goes into the case’s note.`);
  }
  return {};
};

const keepInFull = ({ noteLines, remarks }, { entity, field, written, maximum }) => {
  const column = IMPORT_FIELD_NAMES[field]?.() ?? wordsFor(entity, field).label;
  noteLines.push(labelledLine(field, field === 'title' ? t`Full title` : t`${column} (in full)`, written));
  remarks.push(
    field === 'title'
      ? t`The title is shortened to ${maximum} characters, and kept in full in the case’s note.`
      : t`“${column}” is shortened to ${maximum} characters, and kept in full in the case’s note.`
  );
};

/** { field: column }. A party that is read as the client, or as the other side, still helps to make the title. */
const columnsOfFields = (headings, fields) => {
  const columnOf = {};
  for (const party of PARTIES)
    columnOf[party] = headings.findIndex((heading, column) => ['client', 'opposingParty'].includes(fields[column]) && fieldNamed(heading) === party);
  fields.forEach((field, column) => (columnOf[field] = column));
  return columnOf;
};

/**
 * Gives `read(row)` for rows under `headings`, read as `fields`. It gives { row, values, identity, people, hearings, deadlines,
 * noteLines, remarks, problem?, onlyCell? }, with no `values` for a row that is not a case. `dates` is { order, readers, today }.
 */
export const rowReader = ({ headings, fields, usualWidth, dates }) => {
  const columnOf = columnsOfFields(headings, fields);
  const columns = headings.map((heading, column) => ({
    heading: nameColumn(heading, column),
    isUnnamed: !heading,
    column,
    purpose: purposeNamed(heading),
  }));
  const byField = groupBy(columns, ({ column }) => fields[column]);
  const squashedHeadings = headings.map(squash);

  return ({ row, cells }) => {
    const result = { row, hearings: [], deadlines: [], noteLines: [], remarks: [] };
    // In the planner's own export, "N/A" is what somebody typed.
    const cleaned = cells.map(cells[columnOf.id] ? unwrap : clean);
    const filled = cleaned.filter(Boolean);
    const cell = (field) => cleaned[columnOf[field]] ?? '';
    const cellAt = (column) => ({ ...columns[column], text: cleaned[column] });
    /** The filled cells of a field that several columns may have. */
    const cellsOf = (field) => (byField[field] ?? []).filter(({ column }) => cleaned[column]).map(({ column }) => cellAt(column));
    /** The text of a one-line field. What is too long is cut short, and kept whole in the note. */
    const fit = (entity, field, written) => {
      const { value, maximum } = fitText(entity, field, oneLine(written));
      if (maximum) keepInFull(result, { entity, field, written, maximum });
      return value;
    };
    const reading = { result, cell, cellsOf, cellAt, fit, fields };

    if (cleaned.every((value, column) => !value || squash(value) === squashedHeadings[column])) return result;
    if ((filled.length <= 2 && TOTAL.test(filled[0].slice(0, 80))) || (filled.length === 1 && FOOTNOTE.test(filled[0])))
      return { ...result, remarks: [t`${{ text: quoted(filled[0]) }} is skipped, as it does not look like a case.`] };

    if (cell('note')) result.noteLines.push(writtenLine(cell('note')));
    const [title, number] = [makeTitle(cell), makeNumber(cell)];
    result.values = { title: fit('case', 'title', title.text), number: fit('case', 'number', number.text) };
    for (const field of CASE_TEXTS) result.values[field] = fit('case', field, cell(field));
    result.people = readPeople(reading);
    if (filled.length === 1) result.onlyCell = oneLine(filled[0]);
    readHearing(reading, dates);
    readOtherHearings(reading, dates);
    readDeadlines(reading, dates);
    Object.assign(result.values, readStatus(reading, dates.today), readCourtRules(reading));

    const spare = HELPERS.filter((field) => !title.used.includes(field) && !number.used.includes(field));
    const noted = [...cleaned.slice(0, headings.length).keys()].filter(
      (column) => cleaned[column] && (!fields[column] || spare.includes(fields[column]))
    );
    for (const column of noted) result.noteLines.push(cellLine(cellAt(column)));
    result.identity = identityOf(result.values, {
      id: cell('id'),
      marks: spare.filter((field) => isMark(field, cell, number)).map(cell),
      note: cell('note'),
      judge: cell('judge'),
      others: noted.filter((column) => !CHANGING.test(squashedHeadings[column])).map((column) => cleaned[column]),
      dates: [result.hearings[0], ...result.deadlines].map((moment) => moment?.date),
    });

    if (ROUNDED_NUMBER.test(cell('number')))
      result.problem = t`The case number ${{ text: quoted(cell('number')) }} was rounded by a spreadsheet. Format the column as text, and enter it again.`;
    if (cells.length > Math.max(headings.length, usualWidth) || cleaned.slice(headings.length).some(Boolean))
      result.problem = t`The row has more cells than there are headings. Put quotation marks around a value that contains the separator.`;
    return result;
  };
};
