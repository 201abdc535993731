import { plural, t } from '@lingui/core/macro';
import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { date, duration, ids, optional, reminderOffset, text, time } from './fields';
import { phrasesOf } from './parts/phrases';
import { SERIES_VALUES, seriesFields, seriesGroup, seriesLookups } from './parts/series';

const person = z.object({ id: z.uuid(), name: z.string(), email: z.string() });

export default {
  name: () => t`Meeting`,
  counted: (count) => plural(count, { one: '# meeting', other: '# meetings' }),
  fields: {
    subject: text(),
    date,
    time,
    durationMin: duration,
    place: text(),
    attendeeIds: ids,
    reminderOffsetMin: reminderOffset,
    state: z.enum(['scheduled', 'held', 'cancelled']).default('scheduled'),
    // The last invitation's iCalendar SEQUENCE, and what it said to whom: see `lastToldOf`.
    invitationSequence: optional(z.int()),
    invitedTo: optional(z.string()),
    invited: optional(z.object({ subject: z.string(), timeZone: z.string().optional(), people: z.array(person) })),
    ...seriesFields,
  },
  groups: { startsAt: ['date', 'time'], invitation: ['invitationSequence', 'invitedTo'], ...seriesGroup },
  sets: ['attendeeIds'],
  dateField: 'startsAt',
  quiet: ['invitationSequence', 'invitedTo', 'invited', ...SERIES_VALUES],
  words: () => ({ attendeeIds: t`Attendee` }),
  title: (record) => record.subject ?? t`Meeting`,
  status: (record) => record.state,
  sortKey: momentKey,
  searchText: (record) => [record.subject, record.place].join(' '),
  lookups: seriesLookups,
  tallies: (record) => phrasesOf(record, 'place'),
};
