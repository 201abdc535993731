// A row's hearings and deadlines.
import memoize from 'lodash/memoize';
import { DEADLINE_FIELDS, IMPORT_FIELDS, OTHER_HEARING_FIELDS } from './columns';
import { isDate, isVague, readDate } from './dates';
import { isCalledOff } from './status';
import { readTime } from './times';
import { DEADLINE_REMINDER_MIN, oneLine, quoted } from './values';

const DAY_COUNT = /^\d{5}([.,]\d+)?$/;

/** Reads each different date and time of a file once. */
export const momentReaders = () => ({ date: memoize((written) => ({ written, ...readDate(written) })), time: memoize(readTime) });

const namesTime = (text = '') => /\d|noon/i.test(text);

const explainDate = (day) => {
  if (isDate(day)) return 'does not have its day and month in the order of the other dates.';
  if (DAY_COUNT.test(day.written)) return 'is a spreadsheet’s count of days. Format the column as dates, and save the file again.';
  if (day.written === '#UNCALCULATED') return 'is a formula with no result. Open the workbook in your spreadsheet, and save it again.';
  return 'is not a date. Write it like 2031-03-18 or 18 March 2031.';
};

/** { date, time }, { problem }, or nothing for a cell that names no day. */
const readMoment = (label, dateText, timeText, { order, readers }) => {
  const day = readers.date(dateText);
  if (!isDate(day) && isVague(dateText) && dateText !== '#UNCALCULATED') return undefined;
  const date = day.date ?? day.byOrder?.[order];
  if (!date) return { problem: `The ${label} ${quoted(dateText)} ${explainDate(day)}` };
  const [beside, own] = [day.timeText, timeText].map((text) => (text ? readers.time(text) : {}));
  if (beside.problem) return { problem: `The time in ${quoted(dateText)} ${beside.problem}` };
  if (own.problem) return { problem: `The hearing time ${quoted(timeText)} ${own.problem}` };
  // Exports write midnight where there is no time.
  const times = [beside.time, own.time].filter((time) => time && time !== '00:00');
  if (times[1] && times[0] !== times[1]) return { problem: `The hearing has two times, ${times.join(' and ')}. Keep one.` };
  return { date, time: times[0] };
};

export const readHearing = ({ result, cell, cellsOf, fit }, dates) => {
  const keepInNote = (...fields) => fields.filter(cell).forEach((field) => result.noteLines.push(`${IMPORT_FIELDS[field]}: ${cell(field)}`));
  const hasTime = namesTime(cell('time'));
  const moment = readMoment('hearing date', cell('date'), hasTime && cell('time'), dates);
  if (!moment) {
    if (cell('date')) result.remarks.push(`${quoted(cell('date'))} names no day, so it goes into the case’s note and no hearing is made.`);
    else if (cell('time')) result.remarks.push('The hearing has no date, so what the row says of it goes into the case’s note.');
    return keepInNote('date', 'time', 'room', 'purpose', 'hearingStatus');
  }
  if (!hasTime && cell('time')) {
    result.remarks.push(`The hearing gets no time, and ${quoted(cell('time'))} goes into the case’s note.`);
    keepInNote('time');
  }
  if (moment.problem) {
    result.problem = moment.problem;
    return;
  }
  const calledOff = [cell('hearingStatus'), cell('status')].find(isCalledOff);
  if (calledOff) result.remarks.push(`${quoted(calledOff)} is read as a cancelled hearing.`);
  else keepInNote('hearingStatus');
  result.hearings.push({
    ...moment,
    room: fit('hearing', 'room', cell('room')),
    purpose: fit('hearing', 'purpose', cell('purpose') || cellsOf('date')[0].purpose),
    ...(calledOff && { state: 'cancelled' }),
  });
};

/** A previous date is a hearing that `isBehind`. Each further one has its column's heading for a purpose. */
export const readOtherHearings = ({ result, cellsOf }, dates) => {
  const times = new Map(cellsOf('furtherTime').map((each) => [each.column - 1, each]));
  for (const field of OTHER_HEARING_FIELDS) {
    for (const { heading, text, purpose, column } of cellsOf(field)) {
      const timeText = namesTime(times.get(column)?.text) && times.get(column).text;
      const moment = readMoment('hearing date', text, timeText, dates);
      if (timeText && moment?.date) times.delete(column);
      const isBehind = field === 'previousDate';
      const twin = moment && result.hearings.find(({ date, time }) => date === moment.date && (!time || !moment.time || time === moment.time));
      if (!moment || (moment.problem && isBehind)) {
        result.remarks.push(`${quoted(text)} names no day, so it goes into the case’s note and no hearing is made.`);
        result.noteLines.push(`${heading}: ${text}`);
      } else if (moment.problem) {
        result.problem = moment.problem;
      } else if (twin) {
        // The next hearing is the trial.
        Object.assign(twin, { time: twin.time ?? moment.time, purpose: twin.purpose || (isBehind ? '' : purpose) });
      } else {
        result.hearings.push(isBehind ? { ...moment, isBehind } : { ...moment, purpose });
      }
    }
  }
  for (const { heading, text } of times.values()) {
    result.remarks.push(`${quoted(text)} is the time of no hearing, so it goes into the case’s note.`);
    result.noteLines.push(`${heading}: ${text}`);
  }
};

/** Each deadline is described by its column's heading, but the first by "What is due" where there is one. */
export const readDeadlines = ({ result, cell, fit, cleaned, fields, headings }, dates) => {
  const described = fields.includes('deadline') ? fields.indexOf('deadline') : fields.indexOf('limitation');
  let unused = cell('deadlineText');
  fields.forEach((field, column) => {
    if (!DEADLINE_FIELDS.includes(field) || !cleaned[column]) return;
    const moment = readMoment(IMPORT_FIELDS[field].toLowerCase(), cleaned[column], '', dates);
    if (!moment) {
      result.remarks.push(`${quoted(cleaned[column])} names no day, so it goes into the case’s note and no deadline is made.`);
      result.noteLines.push(`${headings[column]}: ${cleaned[column]}`);
    } else if (moment.problem) {
      result.problem = moment.problem;
    } else {
      const description = fit('deadline', 'description', (column === described && unused) || oneLine(headings[column]));
      if (column === described) unused = '';
      result.deadlines.push({ ...moment, description, critical: field === 'limitation', reminderOffsetMin: DEADLINE_REMINDER_MIN });
    }
  });
  if (unused) result.noteLines.push(`${headings[fields.indexOf('deadlineText')]}: ${unused}`);
};
