import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { date, duration, ids, optional, reminderOffset, text, time } from './fields';
import { phrasesOf } from './phrases';
import { SERIES_VALUES, seriesFields, seriesGroup, seriesLookup } from './series';

export default {
  label: 'meeting',
  fields: {
    subject: text(),
    date,
    time,
    durationMin: duration,
    place: text(),
    attendeeIds: ids,
    reminderOffsetMin: reminderOffset,
    state: z.enum(['scheduled', 'held', 'cancelled']).default('scheduled'),
    // The last invitation's iCalendar SEQUENCE, and what it said.
    invitationSequence: optional(z.int()),
    invitedTo: optional(z.string()),
    ...seriesFields,
  },
  groups: { startsAt: ['date', 'time'], invitation: ['invitationSequence', 'invitedTo'], ...seriesGroup },
  sets: ['attendeeIds'],
  dateField: 'startsAt',
  quiet: ['invitationSequence', 'invitedTo', ...SERIES_VALUES],
  title: (record) => record.subject ?? 'Meeting',
  status: (record) => record.state,
  sortKey: momentKey,
  lookups: (record) => [seriesLookup(record)],
  tallies: (record) => phrasesOf(record, 'place'),
};
