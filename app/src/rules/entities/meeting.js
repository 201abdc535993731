import { z } from 'zod';
import { momentKey } from '../dates';
import { date, duration, ids, LIMITS, reminderOffset, text, time } from './fields';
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
    minutes: text(LIMITS.note),
  },
  groups: { startsAt: ['date', 'time'] },
  sets: ['attendeeIds'],
  dateField: 'startsAt',
  title: (record) => record.subject ?? 'Meeting',
  status: (record) => record.state,
  sortKey: momentKey,
  tallies: (record) => phrasesOf(record, 'place'),
};
