// What an invitation says. It is built from these values alone, so no note, minutes or case title can reach it.
import { t } from '@lingui/core/macro';
import differenceBy from 'lodash/differenceBy';
import uniqBy from 'lodash/uniqBy';
import meetingEntity from '../entities/meeting';
import { describeHours } from '../meetings';
import { oneLine } from '../sheet/outgoing';
import { instantOf, momentKey, wallClockAt } from './dates';
import { MINUTE_MS } from './milliseconds';
import { isKnownZone } from './zone';

const SEQUENCE_EPOCH = Date.UTC(2026, 0, 1);

// eslint-disable-next-line lingui/no-unlocalized-strings -- stored
const NO_SUBJECT = 'Meeting';

/** The meeting's instants in a zone, and what its clocks show at each. A time that a clock change skips moves forward. */
export const timesOf = (meeting, timeZone) => {
  const startsAt = instantOf(meeting, timeZone);
  const endsAt = startsAt + meeting.durationMin * MINUTE_MS;
  const start = wallClockAt(startsAt, timeZone);
  return { startsAt, endsAt, start, end: wallClockAt(endsAt, timeZone), isSkipped: momentKey(start) !== momentKey(meeting) };
};

/** The zone of the last invitation, so that the next names the same instant wherever the device is. */
export const zoneOf = ({ invited }, deviceZone) => (isKnownZone(invited?.timeZone) ? invited.timeZone : deviceZone);

export const describeZone = (timeZone) => t`${{ timeZone: timeZone.replace(/_/g, ' ') }} time`;

const describeOffset = (minutes) => {
  const size = Math.abs(minutes);
  return `UTC${minutes < 0 ? '−' : '+'}${Math.floor(size / 60)}${size % 60 ? `:${String(size % 60).padStart(2, '0')}` : ''}`;
};

/** "Tuesday 9 March 2027, 14:00 – 15:00, Europe/London time (UTC+0)". The offset tells apart the two of a time that occurs twice. */
export const describeWhen = (meeting, formats, timeZone) => {
  const { startsAt, start, end } = timesOf(meeting, timeZone);
  const offset = Math.round((Date.parse(`${start.date}T${start.time}:00Z`) - startsAt) / MINUTE_MS);
  return `${formats.longDate(start.date)}, ${describeHours(start, end, formats)}, ${describeZone(timeZone)} (${describeOffset(offset)})`;
};

export const isOff = (meeting) => meeting.state === 'cancelled' || Boolean(meeting.deletedAt);

const reachable = (attendees) => attendees.filter(({ email }) => email).map(({ id, name, email }) => ({ id, name, email }));

const addressOf = ({ email }) => email.toLowerCase();

const termsOf = (meeting, attendees) => {
  const { date, time, durationMin, place } = meeting;
  return { date, time, durationMin, place, cancelled: isOff(meeting), subject: meeting.subject ?? NO_SUBJECT, people: reachable(attendees) };
};

/** What the attendees last heard, if anything. Where only `invitedTo` was kept, the rest is taken to be as it is now. */
export const lastToldOf = (meeting, attendees) => {
  if (!meeting.invitedTo) return undefined;
  const [moment, durationMin, place, cancelled] = JSON.parse(meeting.invitedTo);
  const [date, time] = moment.split(' ');
  return { ...termsOf(meeting, attendees), ...meeting.invited, date, time, durationMin, place: place ?? undefined, cancelled };
};

/** The meeting's values that keep what was told. */
export const valuesOfTold = ({ durationMin, place, cancelled, subject, timeZone, people, ...start }) => ({
  invitedTo: JSON.stringify([momentKey(start), durationMin, place, cancelled]),
  invited: { subject, timeZone, people },
});

/** Those who hold an invitation and no longer attend, or whose contact is deleted. */
export const removedFrom = (meeting, attendees) => {
  const told = lastToldOf(meeting, attendees);
  const gone = told && !told.cancelled ? differenceBy(told.people, attendees, 'id') : [];
  return differenceBy(gone, reachable(attendees), addressOf);
};

export const namesOf = (people) => people.map(({ name }) => name).join(', ');

/** Sentences for what the attendees have not heard since their last invitation. */
export const newsOf = (meeting, attendees) => {
  const told = lastToldOf(meeting, attendees);
  if (!told || (told.cancelled && isOff(meeting))) return [];
  if (told.cancelled) return [t`The attendees were told that this meeting is cancelled.`];
  if (isOff(meeting))
    return [
      meeting.deletedAt ? t`This meeting has been deleted since its last invitation.` : t`This meeting has been cancelled since its last invitation.`,
    ];

  const terms = termsOf(meeting, attendees);
  const changed = Object.entries({
    date: t({ message: 'date', context: 'in a list of what changed' }),
    time: t({ message: 'time', context: 'in a list of what changed' }),
    durationMin: t({ message: 'duration', context: 'in a list of what changed' }),
    place: t({ message: 'place', context: 'in a list of what changed' }),
    subject: t({ message: 'subject', context: 'in a list of what changed' }),
  })
    .filter(([name]) => terms[name] !== told[name])
    .map(([, word]) => word);
  const unreached = differenceBy(terms.people, told.people, addressOf);
  const newcomers = differenceBy(unreached, told.people, 'id');
  const readdressed = differenceBy(unreached, newcomers, 'id');
  return [
    changed.length > 0 && t`This meeting has changed since its last invitation: ${{ fields: changed.join(', ') }}.`,
    newcomers.length > 0 && t`Not invited yet: ${{ names: namesOf(newcomers) }}.`,
    readdressed.length > 0 && t`Invited at another address: ${{ names: namesOf(readdressed) }}.`,
  ].filter(Boolean);
};

/** A message is { terms, to, told }: what it says, whom it goes to, and all that has been told once it is sent. */
const invite = (meeting, attendees, timeZone) => {
  const terms = { ...termsOf(meeting, attendees), timeZone };
  return { terms, to: terms.people, told: { ...terms, people: [...terms.people, ...removedFrom(meeting, attendees)] } };
};

/** A cancellation names the meeting as its readers know it, and goes to a changed address as well as the old one. */
const cancel = (meeting, attendees, timeZone) => {
  const terms = { ...(lastToldOf(meeting, attendees) ?? termsOf(meeting, attendees)), timeZone, cancelled: true };
  const known = reachable(attendees).filter(({ id }) => terms.people.some((person) => person.id === id));
  return { terms, to: [...terms.people, ...known], told: { ...terms, people: uniqBy([...known, ...terms.people], 'id') } };
};

const uninvite = (meeting, attendees, timeZone) => {
  const terms = { ...lastToldOf(meeting, attendees), timeZone };
  const to = removedFrom(meeting, attendees);
  return { terms, to, told: { ...terms, people: differenceBy(terms.people, to, 'id') } };
};

/**
 * Calendars keep the copy with the highest SEQUENCE. Counting seconds puts a later invitation higher even from a device that has
 * not heard of the last one, and the stored number does so when that device's clock is behind.
 */
const nextSequence = (meeting, now) => Math.max((meeting.invitationSequence ?? 0) + 1, Math.floor((now - SEQUENCE_EPOCH) / 1000));

// A calendar file has no escape for these in a name.
const person = ({ name, email }) => ({ name: oneLine((name ?? '').replace(/["\\]/g, '')) || email, email });

/**
 * { mail: { to, subject, text }, method, event, sent }, where `sent` holds the meeting's values once the mail has gone. With
 * `toRemoved` it is the cancellation for those who no longer attend. RFC 5546 allows a method only with an organiser and attendees.
 */
export const invitationOf = ({ meeting, attendees, sender, toRemoved, timeZone, formats, now }) => {
  const ends = toRemoved || isOff(meeting);
  const { terms, to, told } = (toRemoved ? uninvite : ends ? cancel : invite)(meeting, attendees, timeZone);
  const invited = uniqBy(to, addressOf);
  const method = sender?.email && invited.length ? (ends ? 'CANCEL' : 'REQUEST') : undefined;
  const summary = terms.subject === NO_SUBJECT && meeting.subject !== NO_SUBJECT ? meetingEntity.name() : oneLine(terms.subject);
  const place = terms.place && oneLine(terms.place);
  const subject = ends ? t`Cancelled: ${summary}` : meeting.invitedTo ? t`Updated invitation: ${summary}` : t`Invitation: ${summary}`;
  const paragraphs = [
    [subject],
    [t`When: ${{ when: describeWhen(terms, formats, timeZone) }}`, place && t`Where: ${place}`],
    [ends ? t`Open the attached file to take it off your calendar.` : t`Open the attached file to put it in your calendar.`],
    [sender?.name, sender?.practiceName, sender?.phone],
  ];
  const text = paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
  const { startsAt, endsAt } = timesOf(terms, timeZone);
  const sequence = nextSequence(meeting, now);
  return {
    mail: { to: invited.map(({ email }) => email), subject, text: text.trim() },
    method,
    event: {
      id: meeting.id,
      sequence,
      stamp: new Date(now),
      start: new Date(startsAt),
      end: new Date(endsAt),
      summary,
      location: place,
      // A CANCEL with a status ends the event for everybody.
      ...(!(toRemoved && method) && { status: ends ? 'CANCELLED' : 'CONFIRMED' }),
      ...(sender?.email && { organizer: person(sender), attendees: invited.map((attendee) => ({ ...person(attendee), rsvp: !ends })) }),
    },
    sent: { invitationSequence: sequence, ...valuesOfTold(told) },
  };
};
