// What an invitation says. It is built from these values alone, so no note, minutes or case title can reach it.
import meetingEntity from '../entities/meeting';
import { describeHours } from '../meetings';
import { oneLine } from '../sheet/outgoing';
import { instantOf, momentKey, wallClockAt } from './dates';
import { MINUTE_MS } from './milliseconds';

const SEQUENCE_EPOCH = Date.UTC(2026, 0, 1);

/** The meeting's instants in the device's zone, and what the clock shows at each. A time that a clock change skips moves forward. */
export const timesOf = (meeting) => {
  const startsAt = instantOf(meeting);
  const endsAt = startsAt + meeting.durationMin * MINUTE_MS;
  const start = wallClockAt(startsAt);
  return { startsAt, endsAt, start, end: wallClockAt(endsAt), isSkipped: momentKey(start) !== momentKey(meeting) };
};

const describeOffset = (minutes) => {
  const size = Math.abs(minutes);
  return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${size % 60 ? `:${String(size % 60).padStart(2, '0')}` : ''}`;
};

/** "Tuesday 9 March 2027, 14:00 – 15:00, Europe/London time (UTC+0)". The offset tells apart the two of a time that occurs twice. */
export const describeWhen = (meeting, formats, timeZone) => {
  const { startsAt, start, end } = timesOf(meeting);
  const offset = Math.round((Date.parse(`${start.date}T${start.time}:00Z`) - startsAt) / MINUTE_MS);
  return `${formats.longDate(start.date)}, ${describeHours(start, end, formats)}, ${timeZone.replace(/_/g, ' ')} time (${describeOffset(offset)})`;
};

/** The part of a meeting that attendees must hear of when it changes. */
export const termsOf = (meeting) => JSON.stringify([momentKey(meeting), meeting.durationMin, meeting.place, meeting.state === 'cancelled']);

/**
 * Calendars keep the copy with the highest SEQUENCE. Counting seconds puts a later invitation higher even from a device that has
 * not heard of the last one, and the stored number does so when that device's clock is behind.
 */
const nextSequence = (meeting, now) => Math.max((meeting.invitationSequence ?? 0) + 1, Math.floor((now - SEQUENCE_EPOCH) / 1000));

// A calendar file has no escape for these in a name.
const person = ({ name, email }) => ({ name: oneLine((name ?? '').replace(/["\\]/g, '')) || email, email });

/** { mail: { to, subject, text }, event }. With no `sender` address there is nobody to reply to, so the event names no people. */
export const invitationOf = ({ meeting, attendees, sender, formats, timeZone, now }) => {
  const isCancelled = meeting.state === 'cancelled';
  const summary = oneLine(meetingEntity.title(meeting));
  const place = meeting.place && oneLine(meeting.place);
  const invited = attendees.filter(({ email }) => email);
  const kind = isCancelled ? 'Cancelled' : meeting.invitedTo && meeting.invitedTo !== termsOf(meeting) ? 'Updated invitation' : 'Invitation';
  const subject = `${kind}: ${summary}`;
  const paragraphs = [
    [subject],
    [`When: ${describeWhen(meeting, formats, timeZone)}`, place && `Where: ${place}`],
    [`Open the attached file to ${isCancelled ? 'take it off' : 'put it in'} your calendar.`],
    [sender?.name, sender?.practiceName, sender?.phone],
  ];
  const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  const { startsAt, endsAt } = timesOf(meeting);
  return {
    mail: { to: [...new Set(invited.map(({ email }) => email))], subject, text: text.trim() },
    event: {
      id: meeting.id,
      sequence: nextSequence(meeting, now),
      stamp: new Date(now),
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary,
      location: place,
      status: isCancelled ? 'CANCELLED' : 'CONFIRMED',
      ...(sender?.email && { organizer: person(sender), attendees: invited.map((attendee) => ({ ...person(attendee), rsvp: !isCancelled })) }),
    },
  };
};
