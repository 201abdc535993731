// The diary as an .ics file. Its times have no zone, as in the planner: 09:30 is 09:30 wherever it is opened.
import { t } from '@lingui/core/macro';
import { stampOf, textLine } from '../calendar/ics';
import { DAY_MS, MINUTE_MS } from '../calendar/milliseconds';
import { describeEntity } from '../entities';
import { isWithdrawn } from '../hearings';
import { kindOf } from '../items';
import { lastDayOf, momentsOf } from '../items/days';
import { isSample } from '../sample';
import { FIELD_NAMES, nameOfState } from '../words/fieldNames';
import { titleOf } from '../words/fieldWords';
import { joinParts } from '../words/text';
import { writeOwnItem } from './ownItem';

const DIARY_START = 'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Legal Case Planner//Export//EN\r\nX-WR-CALNAME:Legal Case Planner\r\n';
const DIARY_END = 'END:VCALENDAR\r\n';

const whenOf = (item, { date, time }) => {
  const extraDays = item.lastDate ? Date.parse(lastDayOf(item)) - Date.parse(item.date) : 0;
  const line = (name, ms) => (time ? `${name}:${stampOf(ms)}\r\n` : `${name};VALUE=DATE:${stampOf(ms).slice(0, 8)}\r\n`);
  const start = Date.parse(`${date}T${time ?? '00:00'}:00Z`);
  const length = extraDays + (time ? (kindOf(item).minutesTaken(item) ?? 0) * MINUTE_MS : DAY_MS);
  return line('DTSTART', start) + (length ? line('DTEND', start + length) : '');
};

/** An item's event, and one more for each date that another device gave it meanwhile. `legalCase` is a `nameOf`. */
const eventsOf = (item, legalCase) => {
  const moments = isWithdrawn(item) ? [] : momentsOf(item);
  const state = item.done ? FIELD_NAMES.done() : item.state !== 'scheduled' && nameOfState(item.state);
  const marks = [isSample(item) && t`Sample`, moments.length > 1 && t`Date conflict`, state].filter(Boolean).map((mark) => `[${mark}] `);
  const texts = {
    summary: marks.join('') + joinParts(titleOf(item), legalCase?.title),
    location: item.place ?? (item.entity === 'hearing' && joinParts(legalCase?.court, item.room)),
    description: [legalCase?.number, item.outcome, item.postponeReason, item.cancelReason, item.details].filter(Boolean).join('\n'),
    categories: describeEntity(item.entity).name(),
    status: kindOf(item).isCalledOff(item) && 'CANCELLED',
    class: item.shared === false && 'PRIVATE',
  };
  const said = Object.entries(texts).map(([name, text]) => textLine(name, text));
  const isOwn = ({ date, time }) => date === item.date && (time ?? undefined) === item.time;
  const eventOn = (moment, index) =>
    `BEGIN:VEVENT\r\nUID:${item.id}${index ? `-${index}` : ''}\r\nDTSTAMP:${stampOf(item.updatedAt)}Z\r\n${whenOf(item, moment)}${said.join('')}${isOwn(moment) ? writeOwnItem(item) : ''}END:VEVENT\r\n`;
  return moments.map(eventOn).join('');
};

/** RFC 5545 allows no calendar without a component, so `openFile` is called at the first event. */
export const openDiary = (openFile) => {
  let file;
  const add = (item, legalCase) => {
    const events = eventsOf(item, legalCase);
    if (!events) return;
    if (!file) {
      file = openFile();
      file.write(DIARY_START);
    }
    file.write(events);
  };
  const end = () => {
    file?.write(DIARY_END);
    file?.end();
  };
  return { add, end };
};
