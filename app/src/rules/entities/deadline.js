import { plural, t } from '@lingui/core/macro';
import min from 'lodash/min';
import { z } from 'zod';
import { addDays, momentKey } from '../calendar/dates';
import { OTHER_DATES } from '../deadlines/namedPeriods';
import { PERIOD_FIELDS } from '../deadlines/period';
import { describeWithService } from '../deadlines/words/lengths';
import { advanceDays, date, flag, LIMITS, optional, reminderOffset, requiredText, time } from './fields';

/** While devices disagree on the date, the earliest is the one to go by. */
const earliestMoment = (record) => min([momentKey(record), ...(record.conflicts?.dueDate ?? []).map(({ value }) => value.join(' ').trim())]);

export const dueDateOf = (record) => earliestMoment(record).slice(0, 10);

// It runs from `start`, or from the hearing or deadline `fromId`: see `startOf`. A named period may ask for more dates.
const countRule = z.object({
  from: z.enum(['date', 'hearing', 'deadline']),
  start: date.optional(),
  fromId: z.uuid().optional(),
  ...PERIOD_FIELDS,
  ...Object.fromEntries(OTHER_DATES.map((name) => [name, date.optional()])),
  // Counted in calendar days, whatever the rules of its case.
  method: z.literal('plain').optional(),
});

// How the count came out when the user last saw it. Where its `date` is not the deadline's, they may have overruled it.
const working = z.object({
  method: z.string(),
  region: z.string().optional(),
  start: date,
  date,
  // The due date that they chose beside it. Release 1.1.0 did not keep that.
  due: date.optional(),
  // Devices disagreed on the date that it starts from.
  inDoubt: z.boolean().optional(),
  steps: z.array(z.looseObject({ step: z.string() })),
});

/** Whether it is open and counted, and so can fall out of step. */
export const isTied = (record) => !record.done && Boolean(record.count);

const writeCount = (values, { formats, related }) => {
  const { from, fromId, start, ...period } = values.count;
  if (from === 'date') return describeWithService(period, { from, date: formats.date(start) });
  const anchor = start ? { date: start } : related[fromId];
  if (!anchor?.date) return describeWithService(period, { from: from === 'hearing' ? 'deletedHearing' : 'deletedDeadline' });
  return describeWithService(period, { from: from === 'hearing' ? 'hearingOf' : 'deadlineOf', date: formats.moment(anchor) });
};

export default {
  name: () => t`Deadline`,
  counted: (count) => plural(count, { one: '# deadline', other: '# deadlines' }),
  fields: {
    date,
    time: optional(time),
    description: requiredText(() => t`Enter a description.`, LIMITS.paragraph),
    reminderOffsetMin: reminderOffset,
    done: flag,
    critical: flag,
    // The last warning of a critical deadline that was seen: see `pendingWarning`.
    warningSeen: optional(z.string()),
    // The lead of its advance date, and the due date for which that was ticked: see deadlines/ticklers.js.
    advanceDays,
    advanceDoneFor: optional(date),
    count: optional(countRule),
    working: optional(working),
    // Snoozed while out of step, and over which fault: see `faultOf`.
    snoozedUntil: optional(date),
    snoozedOver: optional(z.string()),
  },
  groups: { dueDate: ['date', 'time'], counting: ['count', 'working'], snooze: ['snoozedUntil', 'snoozedOver'] },
  quiet: ['snoozedUntil', 'snoozedOver', 'warningSeen', 'advanceDoneFor', 'working'],
  dateField: 'dueDate',
  title: (record) => record.description,
  status: (record) => (record.done ? 'done' : 'open'),
  sortKey: earliestMoment,
  searchText: (record) => record.description,
  lookups: (record) => [
    ['tiedInCase', isTied(record) && record.caseId],
    ['tiedTo', isTied(record) && record.count.fromId],
    ['advance', record.advanceDays && !record.done && addDays(dueDateOf(record), -record.advanceDays)],
    ['critical', record.critical && !record.done && dueDateOf(record)],
  ],
  words: () => ({ advanceDays: t`Days in advance`, counting: { label: t`Count`, write: writeCount } }),
};
