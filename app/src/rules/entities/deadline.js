import { z } from 'zod';
import { momentKey } from '../dates';
import { date, flag, LIMITS, optional, reminderOffset, requiredText, time } from './fields';

export default {
  label: 'deadline',
  fields: {
    date,
    time: optional(time),
    description: requiredText('Enter a description.', LIMITS.paragraph),
    reminderOffsetMin: reminderOffset,
    done: flag,
    // Due `tiedDays` after that hearing, or before it when negative.
    tiedHearingId: optional(z.uuid()),
    tiedDays: optional(z.int()),
  },
  groups: { dueDate: ['date', 'time'], tie: ['tiedHearingId', 'tiedDays'] },
  dateField: 'dueDate',
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: momentKey,
  lookups: (record) => [['tiedHearing', !record.done && record.tiedHearingId]],
};
