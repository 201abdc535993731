import { z } from 'zod';
import { optional } from '../fields';

/** An acceptance names the absence and the item's days, so that it lapses when the item moves or other leave is booked. */
export const acceptanceOf = (item, absence) => [absence.id, item.date, item.lastDate].join(' ').trim();

/** For an item that can fall in an absence, and be accepted there. */
export const acceptable = (description) => ({
  ...description,
  fields: { ...description.fields, acceptedAway: optional(z.string()) },
  quiet: [...description.quiet, 'acceptedAway'],
});
