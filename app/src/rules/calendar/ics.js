// Writes iCalendar (RFC 5545), escaped and folded by ical.js.
import ICAL from 'ical.js';

// The space that starts a folded line counts towards the 75 bytes, and the library forgets it.
ICAL.foldLength = 74;

const LONGEST_UNFOLDED = 60;
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\0-\x08\x0b-\x1f\x7f]/g;

const lineOf = (property, isShort) => `${ICAL.stringify.property(property, ICAL.design.icalendar, isShort)}\r\n`;

/** As 20310318T093000. */
export const stampOf = (ms) => {
  const at = new Date(ms);
  const day = at.getUTCFullYear() * 1e4 + (at.getUTCMonth() + 1) * 100 + at.getUTCDate();
  return `${day}T${String(at.getUTCHours() * 1e4 + at.getUTCMinutes() * 100 + at.getUTCSeconds()).padStart(6, '0')}`;
};

/** Nothing for no text. The library folds a line a character at a time, and so is spared that for a short one. */
export const textLine = (name, text) =>
  text ? lineOf([name, {}, 'text', text.replace(CONTROLS, '')], text.length <= LONGEST_UNFOLDED && /^[\w .-]*$/.test(text)) : '';

const personLine = (role, { name, email }, parameters) =>
  lineOf([role, { ...parameters, cn: name.replace(CONTROLS, '') }, 'cal-address', `mailto:${email.replace(CONTROLS, '').replace(/\s/g, '')}`]);

/** The file of what `invitationOf` gives. */
export const writeInvitation = ({ method, event }) =>
  [
    'BEGIN:VCALENDAR\r\nVERSION:2.0\r\nPRODID:-//Legal Case Planner//Meetings//EN\r\n',
    textLine('method', method),
    `BEGIN:VEVENT\r\nUID:${event.id}\r\nSEQUENCE:${event.sequence}\r\n`,
    `DTSTAMP:${stampOf(event.stamp)}Z\r\nDTSTART:${stampOf(event.start)}Z\r\nDTEND:${stampOf(event.end)}Z\r\n`,
    ...['summary', 'location', 'status'].map((name) => textLine(name, event[name])),
    event.organizer ? personLine('organizer', event.organizer) : '',
    ...(event.attendees ?? []).map(({ rsvp, ...person }) =>
      personLine('attendee', person, { role: 'REQ-PARTICIPANT', rsvp: rsvp ? 'TRUE' : 'FALSE' })
    ),
    'END:VEVENT\r\nEND:VCALENDAR\r\n',
  ].join('');
