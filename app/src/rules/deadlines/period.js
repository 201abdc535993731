// A period is { amount, unit, direction, service? }: what a count and a line of a deadline set have in common.
import lowerFirst from 'lodash/lowerFirst';
import { z } from 'zod';
import { amountFault, UNITS } from '../counting/checkCount.js';
import { CHOICES } from '../counting/methods/index.js';
import { plural } from '../words/text';

export const PERIOD_FIELDS = {
  amount: z.int().min(0),
  unit: z.enum(Object.keys(UNITS)),
  direction: z.enum(['forward', 'backward']),
  service: z.string().optional(),
};

/** A form's fields as a period to store, or undefined while its number is not a valid one. */
export const periodFrom = ({ amount, unit, direction, service }) =>
  amountFault(amount, unit) ? undefined : { amount: Number(amount), unit, direction, ...(service && { service }) };

export const periodAsTyped = ({ amount = '', unit = 'days', direction = 'forward', service = null }) => ({
  amount: String(amount),
  unit,
  direction,
  service,
});

/** "16 court days" */
export const describeLength = ({ amount, unit }) => plural(amount, unit.replace('-', ' ').slice(0, -1));

/** As `method` words it, or else as the first that knows it does. */
export const labelOfService = (service, method) => [method, ...CHOICES].find((each) => each?.services[service])?.services[service].label ?? service;

/** "16 court days before the hearing" */
export const describePeriod = (period, start) => {
  if (!period.amount) return `On the day of ${start}`;
  return `${describeLength(period)} ${period.direction === 'forward' ? 'after' : 'before'} ${start}`;
};

export const describeWithService = (period, start, method) =>
  `${describePeriod(period, start)}${period.service ? ` (${lowerFirst(labelOfService(period.service, method))})` : ''}`;
