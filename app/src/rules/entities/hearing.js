import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { isUndated } from '../hearings';
import { date, duration, flag, LIMITS, optional, text, time } from './fields';
import { phrasesOf } from './phrases';

export default {
  label: 'hearing',
  fields: {
    date,
    time: optional(time),
    lastDate: optional(date),
    durationMin: optional(duration),
    listNumber: text(12),
    room: text(),
    purpose: text(),
    outcome: text(LIMITS.paragraph),
    state: z.enum(['scheduled', 'held', 'postponed', 'cancelled']).default('scheduled'),
    postponeReason: text(LIMITS.paragraph),
    cancelReason: text(LIMITS.paragraph),
    // Set on a hearing that was cancelled while it waited for a date, so that reopening it does not bring back the old one.
    wasUndated: optional(z.boolean()),
    // The hearing that was postponed to this one. The store gives that one `postponedToId` and `postponedTo`.
    previousId: optional(z.uuid()),
    // Set on a hearing that was deleted by undoing the postponement that made it.
    undone: flag,
    snoozedUntil: optional(date),
  },
  groups: { startsAt: ['date', 'time'] },
  dateField: 'startsAt',
  quiet: ['snoozedUntil', 'undone', 'wasUndated'],
  words: {
    lastDate: 'Last day',
    room: 'Court room',
    outcome: { isProse: true },
    postponeReason: { label: 'Reason for postponing', isProse: true },
    cancelReason: { label: 'Reason for cancelling', isProse: true },
  },
  title: (record) => record.purpose ?? 'Hearing',
  status: (record) => (isUndated(record) ? 'undated' : record.state),
  sortKey: momentKey,
  searchText: (record) => [record.purpose, record.outcome, record.postponeReason, record.cancelReason, record.room].join(' '),
  lookups: (record) => [['previous', record.previousId]],
  tallies: (record) => phrasesOf(record, 'purpose', 'room'),
};
