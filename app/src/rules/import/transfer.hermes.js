import { utf8fromString } from '@exodus/bytes/utf8.js';
import { openDiary } from '../export/diary';
import { openWorkbook } from '../export/workbook';
import { readEvents } from './calendar/events';
import { placeEvents } from './calendar/occurrences';
import { readCsv } from './csv';
import { readRows } from './layout';
import { readWorkbook } from './workbook';

const run = (steps) => {
  for (;;) {
    const { done, value } = steps.next();
    if (done) return value;
  }
};

export const textThatIsNotUnicode = () => {
  const bytes = Uint8Array.from('Title;Nächster Termin\r\nMüller ./. Bäcker;18. März 2031 10.30', (letter) => letter.charCodeAt(0));
  return run(readRows(run(readCsv({ name: 'cases.csv', bytes }, { language: 'de' })), {})).rows;
};

export const workbookWrittenAndRead = async () => {
  const bytes = [];
  const workbook = openWorkbook(['Cases'], (piece) => bytes.push(...piece));
  const sheet = workbook.openSheet('Cases', [{ heading: 'Title' }, { heading: 'Hearing', type: 'instant' }, { heading: 'Fee', type: 'amount' }]);
  sheet.addRow(['=山田 & <Roe>', '2031-03-18 09:30', '1500.5']);
  sheet.end();
  await workbook.end();
  return run(readWorkbook({ name: 'cases.xlsx', bytes: Uint8Array.from(bytes) }, {})).rows;
};

export const calendarWrittenAndRead = () => {
  const hearing = { id: 'h', entity: 'hearing', date: '2027-03-01', time: '09:30', state: 'scheduled', purpose: 'Trial, ⚖️', updatedAt: 0 };
  const repeat = 'BEGIN:VEVENT\nDTSTART;TZID=America/New_York:20270226T090000\nRRULE:FREQ=MONTHLY;BYDAY=-1FR;COUNT=3\nEND:VEVENT\n';
  const written = [];
  openDiary(() => ({ write: (text) => written.push(text) })).add(hearing);
  const bytes = utf8fromString(`${written.join('')}${repeat}END:VCALENDAR`);
  const { events } = run(placeEvents(run(readEvents({ name: 'diary.ics', bytes }, {})), { timeZone: 'Europe/London', today: '2027-01-06' }));
  return events.flatMap(({ occurrences }) => occurrences.map(({ event, date, time, minutes }) => [event.summary, date, time, minutes]));
};
