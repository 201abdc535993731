// What the sheet says of one hearing, meeting or deadline.
import { momentsOf } from '../items/days';
import { addMinutes } from '../calendar/dates';
import { describeEntity } from '../entities';
import { describeState, isCalledOff, reasonOf } from '../hearings';
import { flagsOf } from '../items/flags';
import { joinParts } from '../words/text';
import { isolate } from './direction';

const labelled = (pairs) => pairs.filter(([, text]) => text).map(([label, text]) => ({ label, text }));

const describePrevious = (hearing, formats) => {
  const when = hearing.state === 'scheduled' ? formats.date(hearing.date) : `${formats.date(hearing.date)}, ${hearing.state}`;
  const said = joinParts(reasonOf(hearing), hearing.outcome);
  return said ? `${when}: ${isolate(said)}` : when;
};

const describeHearing = ({ item, legalCase }, { previous }, formats) => ({
  kind: 'Hearing',
  title: isolate(legalCase?.title ?? describeEntity('hearing').title(item)),
  subtitle: legalCase && isolate(item.purpose),
  where: labelled([
    ['Court', isolate(legalCase?.court)],
    ['Room', isolate(item.room)],
    ['Judge', isolate(legalCase?.judge)],
  ]),
  facts: labelled([
    ['For', isolate(legalCase?.client)],
    ['Against', isolate(legalCase?.opposingParty)],
    ['Previous', previous[item.id] && describePrevious(previous[item.id], formats)],
  ]),
  outcome: isolate(item.outcome),
});

const describeAttendee = ({ name, phone }) => (phone ? `${isolate(name)} (${phone})` : isolate(name));

const describeMeeting = ({ item, legalCase }, { contacts }) => {
  const attendees = item.attendeeIds.map((id) => contacts[id]).filter(Boolean);
  return {
    kind: 'Meeting',
    title: isolate(describeEntity('meeting').title(item)),
    subtitle: isolate(legalCase?.title),
    where: labelled([['Place', isolate(item.place)]]),
    facts: labelled([['With', attendees.map(describeAttendee).sort().join(', ')]]),
  };
};

const describeDeadline = ({ item, legalCase }) => ({
  kind: 'Deadline',
  title: isolate(item.description),
  subtitle: isolate(legalCase?.title),
  ticked: Boolean(item.done),
  where: [],
  facts: [],
});

const DESCRIBERS = { hearing: describeHearing, meeting: describeMeeting, deadline: describeDeadline };

const describeTimes = ({ item, time, continues }, date, formats) => {
  if (continues) {
    const ends = momentsOf(item).map((start) => start.time && addMinutes(start, item.durationMin));
    return { from: 'Continues', to: `until ${formats.time(ends.find((end) => end?.date === date).time)}` };
  }
  if (!time) return { from: item.entity === 'deadline' ? 'All day' : 'No time' };
  const end = item.durationMin && addMinutes({ date, time }, item.durationMin);
  return { from: formats.time(time), to: end && `to ${formats.time(end.time)}${end.date === date ? '' : ' next day'}` };
};

// While devices disagree on "Keep off the sheet", the note stays off.
const mayBePrinted = (note) => !note.offSheet && !note.conflicts?.offSheet;

export const describeItem = (entry, day, { withNotes }, formats) => ({
  ...DESCRIBERS[entry.item.entity](entry, day, formats),
  ...describeTimes(entry, day.date, formats),
  caseNumber: isolate(entry.legalCase?.number),
  ...(isCalledOff(entry.item) && { fate: describeState(entry.item, formats), reason: isolate(reasonOf(entry.item)) }),
  flags: flagsOf(entry, formats).map(({ label }) => label),
  notes: withNotes ? (day.notes[entry.item.id] ?? []).filter(mayBePrinted).map((note) => note.text) : [],
});
