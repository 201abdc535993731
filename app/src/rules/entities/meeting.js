import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { date, duration, ids, optional, reminderOffset, text, time } from './fields';
import { phrasesOf } from './phrases';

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
  },
  groups: { startsAt: ['date', 'time'], invitation: ['invitationSequence', 'invitedTo'] },
  sets: ['attendeeIds'],
  dateField: 'startsAt',
  quiet: ['invitationSequence', 'invitedTo'],
  title: (record) => record.subject ?? 'Meeting',
  status: (record) => record.state,
  sortKey: momentKey,
  tallies: (record) => phrasesOf(record, 'place'),
};
