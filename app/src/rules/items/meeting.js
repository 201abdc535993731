import entity from '../entities/meeting';
import { describeMeetingHours, overnightEndOf } from '../meetings';
import { isolate, labelled } from '../sheet/direction';
import { joinParts } from '../words/text';

const STATES = { held: [{ label: 'Held', icon: 'check' }], cancelled: [{ label: 'Cancelled', tone: 'muted' }] };

const row = ({ item, legalCase, time = item.time, continues }, { formats, inCase }) => {
  const hours = continues ? `Continues until ${formats.time(overnightEndOf(item).time)}` : describeMeetingHours({ ...item, time }, formats);
  return {
    untimed: continues ? 'Overnight' : 'No time',
    title: entity.title(item),
    subtitle: !inCase && legalCase?.title,
    detail: joinParts(hours, item.place),
  };
};

const describeAttendee = ({ name, phone }) => (phone ? `${isolate(name)} (${phone})` : isolate(name));

const sheetLine = ({ item, legalCase }, { contacts }) => {
  const attendees = item.attendeeIds.map((id) => contacts[id]).filter(Boolean);
  return {
    kind: 'Meeting',
    title: isolate(entity.title(item)),
    subtitle: isolate(legalCase?.title),
    place: isolate(item.place),
    facts: labelled([['With', attendees.map(describeAttendee).sort().join(', ')]]),
    state: STATES[item.state]?.[0].label,
  };
};

export default {
  row,
  tags: ({ state }) => STATES[state] ?? [],
  sheetLine,
  event: ({ item }) => item.state !== 'cancelled' && { location: item.place ?? '' },
};
