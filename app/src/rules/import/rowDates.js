// A row's hearings and deadlines.
import { t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';
import { DEADLINE_FIELDS, OTHER_HEARING_FIELDS } from './columns';
import { isDate, isVague, readDate } from './dates';
import { IMPORT_FIELD_NAMES } from './fieldNames';
import { DATE_FAULTS, TIME_FAULTS } from './momentWords';
import { cellLine, labelledLine } from './noteLines';
import { isCalledOff } from './status';
import { readTime } from './times';
import { DEADLINE_REMINDER_MIN, quoted } from './values';

const DAY_COUNT = /^\d{5}([.,]\d+)?$/;

/** Reads each different date and time of a file once. */
export const momentReaders = () => ({ date: memoize((written) => ({ written, ...readDate(written) })), time: memoize(readTime) });

const namesTime = (text = '') => /\d|noon/i.test(text);

const faultOf = (day) => {
  if (isDate(day)) return 'order';
  if (DAY_COUNT.test(day.written)) return 'dayCount';
  return day.written === '#UNCALCULATED' ? 'formula' : 'notDate';
};

/** { date, time }, { problem }, or nothing for a cell that names no day. */
const readMoment = (kind, dateText, timeText, { order, readers }) => {
  const day = readers.date(dateText);
  if (!isDate(day) && isVague(dateText) && dateText !== '#UNCALCULATED') return undefined;
  const date = day.date ?? day.byOrder?.[order];
  if (!date) return { problem: DATE_FAULTS[kind][faultOf(day)](quoted(dateText)) };
  const [beside, own] = [day.timeText, timeText].map((text) => (text ? readers.time(text) : {}));
  if (beside.problem) return { problem: TIME_FAULTS.besideDate[beside.problem](quoted(dateText)) };
  if (own.problem) return { problem: TIME_FAULTS.ownColumn[own.problem](quoted(timeText)) };
  // Exports write midnight where there is no time.
  const times = [beside.time, own.time].filter((time) => time && time !== '00:00');
  if (times[1] && times[0] !== times[1])
    return { problem: t`The hearing has two times, ${{ first: times[0] }} and ${{ second: times[1] }}. Keep one.` };
  return { date, time: times[0] };
};

export const readHearing = ({ result, cell, cellsOf, fit }, dates) => {
  const keepInNote = (...fields) =>
    fields.filter(cell).forEach((field) => result.noteLines.push(labelledLine(field, IMPORT_FIELD_NAMES[field](), cell(field))));
  const hasTime = namesTime(cell('time'));
  const moment = readMoment('hearing', cell('date'), hasTime && cell('time'), dates);
  if (!moment) {
    if (cell('date')) result.remarks.push(t`${{ text: quoted(cell('date')) }} names no day, so it goes into the case’s note and no hearing is made.`);
    else if (cell('time')) result.remarks.push(t`The hearing has no date, so what the row says of it goes into the case’s note.`);
    return keepInNote('date', 'time', 'room', 'purpose', 'hearingStatus');
  }
  if (!hasTime && cell('time')) {
    result.remarks.push(t`The hearing gets no time, and ${{ text: quoted(cell('time')) }} goes into the case’s note.`);
    keepInNote('time');
  }
  if (moment.problem) {
    result.problem = moment.problem;
    return;
  }
  const calledOff = [cell('hearingStatus'), cell('status')].find(isCalledOff);
  if (calledOff) result.remarks.push(t`${{ text: quoted(calledOff) }} is read as a cancelled hearing.`);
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
    for (const each of cellsOf(field)) {
      const { text, purpose, column } = each;
      const timeText = namesTime(times.get(column)?.text) && times.get(column).text;
      const moment = readMoment('hearing', text, timeText, dates);
      if (timeText && moment?.date) times.delete(column);
      const isBehind = field === 'previousDate';
      const twin = moment && result.hearings.find(({ date, time }) => date === moment.date && (!time || !moment.time || time === moment.time));
      if (!moment || (moment.problem && isBehind)) {
        result.remarks.push(t`${{ text: quoted(text) }} names no day, so it goes into the case’s note and no hearing is made.`);
        result.noteLines.push(cellLine(each));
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
  for (const each of times.values()) {
    result.remarks.push(t`${{ text: quoted(each.text) }} is the time of no hearing, so it goes into the case’s note.`);
    result.noteLines.push(cellLine(each));
  }
};

/** Each deadline is described by its column's heading, but the first by "What is due" where there is one. `knownBy` is in no language. */
export const readDeadlines = ({ result, cell, cellAt, fit, fields }, dates) => {
  const described = fields.includes('deadline') ? fields.indexOf('deadline') : fields.indexOf('limitation');
  let unused = cell('deadlineText');
  fields.forEach((field, column) => {
    if (!DEADLINE_FIELDS.includes(field) || !cellAt(column).text) return;
    const { text, heading, isUnnamed } = cellAt(column);
    const moment = readMoment(field, text, '', dates);
    if (!moment) {
      result.remarks.push(t`${{ text: quoted(text) }} names no day, so it goes into the case’s note and no deadline is made.`);
      result.noteLines.push(cellLine(cellAt(column)));
    } else if (moment.problem) {
      result.problem = moment.problem;
    } else {
      const said = column === described && unused;
      const description = fit('deadline', 'description', said || heading);
      const knownBy = isUnnamed && !said ? `#${column}` : description;
      if (column === described) unused = '';
      result.deadlines.push({ ...moment, description, knownBy, critical: field === 'limitation', reminderOffsetMin: DEADLINE_REMINDER_MIN });
    }
  });
  if (unused) result.noteLines.push(cellLine(cellAt(fields.indexOf('deadlineText'))));
};
