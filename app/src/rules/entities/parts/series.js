// A series is ordinary records, one for each date, that share these values. See rules/calendar/repeats.js.
import { z } from 'zod';
import { optional } from '../fields';

export const seriesFields = {
  seriesId: optional(z.uuid()),
  // Its place in the series, in weeks from the first, a month counting as four. It stays the same when the record moves.
  seriesWeek: optional(z.int()),
  repeat: optional(z.enum(['weekly', 'fortnightly', 'monthly'])),
  movedAlone: optional(z.boolean()),
  // What the series says, where this date was given another value alone.
  ofSeries: optional(z.looseObject({})),
  // Written with the deletion of this date alone.
  leftOut: optional(z.boolean()),
  // The lengthening that made this date, and the changes that went on from it: see rules/calendar/seriesChanges.js.
  added: optional(z.object({ name: z.string(), knew: z.array(z.string()), took: z.array(z.looseObject({})).optional() })),
  seriesChanges: optional(z.array(z.looseObject({}))),
};

export const SERIES_VALUES = Object.keys(seriesFields);

export const seriesGroup = { series: ['seriesId', 'seriesWeek', 'repeat'] };

export const seriesLookups = (record) => [
  ['series', record.seriesId],
  ['changedSeries', record.seriesChanges && record.seriesId],
];
