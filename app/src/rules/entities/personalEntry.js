import { plural, t } from '@lingui/core/macro';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import { addMonths, momentKey } from '../calendar/dates';
import { date, duration, flag, LIMITS, optional, reminderOffset, text, time } from './fields';
import { phrasesOf } from './parts/phrases';
import { SERIES_VALUES, seriesFields, seriesGroup, seriesLookups } from './parts/series';

/** [{ date, lastDate }]: the days that it covers, and any others that another device gave it meanwhile. */
export const rangesOf = (entry) =>
  (entry.conflicts?.startsAt?.map(({ value }) => value) ?? [[entry.date, entry.time, entry.lastDate]]).map(([first, , last]) => ({
    date: first,
    lastDate: last ?? first,
  }));

const monthsOf = ({ date: first, lastDate }) => {
  const months = [];
  for (let day = `${first.slice(0, 7)}-01`; day <= lastDate; day = addMonths(day, 1)) months.push(day.slice(0, 7));
  return months;
};

const monthsAway = (entry) => (entry.away && entry.state === 'scheduled' ? uniq(rangesOf(entry).flatMap(monthsOf)) : []);

export default {
  name: () => t`Personal entry`,
  counted: (count) => plural(count, { one: '# personal entry', other: '# personal entries' }),
  fields: {
    title: text(),
    date,
    // It has a time and a duration, or else covers whole days.
    time: optional(time),
    durationMin: optional(duration),
    lastDate: optional(date),
    place: text(),
    details: text(LIMITS.paragraph),
    away: flag,
    shared: flag,
    reminderOffsetMin: reminderOffset,
    state: z.enum(['scheduled', 'cancelled']).default('scheduled'),
    ...seriesFields,
  },
  groups: { startsAt: ['date', 'time', 'lastDate'], ...seriesGroup },
  dateField: 'startsAt',
  quiet: SERIES_VALUES,
  words: () => ({ shared: { label: t`Private`, write: ({ shared }) => (shared ? t`No` : t`Yes`) } }),
  title: (record) => record.title ?? (record.away ? t`Away` : t`Personal entry`),
  status: (record) => record.state,
  sortKey: momentKey,
  searchText: (record) => [record.title, record.place, record.details].join(' '),
  lookups: (record) => [...seriesLookups(record), ...monthsAway(record).map((month) => ['awayIn', month])],
  tallies: (record) => phrasesOf(record, 'place'),
};
