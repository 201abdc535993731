// A series is ordinary records, one for each date, that share these values. See rules/calendar/repeats.js.
import { z } from 'zod';
import { optional } from '../fields';

export const seriesFields = {
  seriesId: optional(z.uuid()),
  // Its place in the series, in weeks from the first, a month counting as four. It stays the same when the record moves.
  seriesWeek: optional(z.int()),
  repeat: optional(z.enum(['weekly', 'fortnightly', 'monthly'])),
  movedAlone: optional(z.boolean()),
};

export const SERIES_VALUES = Object.keys(seriesFields);

export const seriesGroup = { series: ['seriesId', 'seriesWeek', 'repeat'] };

export const seriesLookup = (record) => ['series', record.seriesId];
