import min from 'lodash/min';
import { z } from 'zod';
import { momentKey } from '../calendar/dates';
import { date, flag, LIMITS, optional, reminderOffset, requiredText, time } from './fields';

/** While devices disagree on the date, the earliest is the one to go by. */
const earliestMoment = (record) => min([momentKey(record), ...(record.conflicts?.dueDate ?? []).map(({ value }) => value.join(' ').trim())]);

export const dueDateOf = (record) => earliestMoment(record).slice(0, 10);

export const isTied = ({ done, tiedHearingId }) => !done && Boolean(tiedHearingId);

export default {
  label: 'deadline',
  fields: {
    date,
    time: optional(time),
    description: requiredText('Enter a description.', LIMITS.paragraph),
    reminderOffsetMin: reminderOffset,
    done: flag,
    critical: flag,
    // The last warning of a critical deadline that was seen: see `pendingWarning`.
    warningSeen: optional(z.string()),
    // Due `tiedDays` after that hearing, or before it when negative.
    tiedHearingId: optional(z.uuid()),
    tiedDays: optional(z.int()),
    // Put off while out of step, and over what: see `isPutOff`.
    snoozedUntil: optional(date),
    snoozedOver: optional(z.string()),
  },
  groups: { dueDate: ['date', 'time'], tie: ['tiedHearingId', 'tiedDays'], snooze: ['snoozedUntil', 'snoozedOver'] },
  quiet: ['snoozedUntil', 'snoozedOver', 'warningSeen'],
  dateField: 'dueDate',
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: earliestMoment,
  searchText: (record) => record.description,
  lookups: (record) => [
    ['tiedHearing', isTied(record) && record.tiedHearingId],
    ['critical', record.critical && !record.done && dueDateOf(record)],
  ],
};
