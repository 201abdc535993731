import { t } from '@lingui/core/macro';
import entity from '../entities/meeting';
import { describeMeetingHours, overnightEndOf } from '../meetings';
import { isolate, labelled } from '../sheet/direction';
import { joinParts } from '../words/text';

const tags = ({ state }) => {
  if (state === 'held') return [{ label: t({ message: 'Held', context: 'of a meeting' }), icon: 'check' }];
  return state === 'cancelled' ? [{ label: t({ message: 'Cancelled', context: 'of a meeting' }), tone: 'muted' }] : [];
};

const row = ({ item, legalCase, time = item.time, continues }, { formats, inCase }) => {
  const hours = continues
    ? t`Continues until ${{ time: formats.time(overnightEndOf(item).time) }}`
    : describeMeetingHours({ ...item, time }, formats);
  return {
    untimed: continues ? t`Overnight` : t`No time`,
    title: entity.title(item),
    subtitle: !inCase && legalCase?.title,
    detail: joinParts(hours, item.place),
  };
};

const describeAttendee = ({ name, phone }) => (phone ? `${isolate(name)} (${phone})` : isolate(name));

const sheetLine = ({ item, legalCase }, { contacts }) => {
  const attendees = item.attendeeIds.map((id) => contacts[id]).filter(Boolean);
  return {
    kind: t`Meeting`,
    title: isolate(entity.title(item)),
    subtitle: isolate(legalCase?.title),
    place: isolate(item.place),
    facts: labelled([
      [t({ message: 'With', comment: 'Before the names of a meeting’s attendees' }), attendees.map(describeAttendee).sort().join(', ')],
    ]),
    state: tags(item)[0]?.label,
  };
};

export default {
  row,
  tags,
  sheetLine,
  event: ({ item }) => item.state !== 'cancelled' && { location: item.place ?? '' },
};
