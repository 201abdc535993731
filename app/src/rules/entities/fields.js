// The rules of each kind of value, shared by the forms and the write path. An empty optional value becomes null.
import { t } from '@lingui/core/macro';
import { z } from 'zod';
import { FIRST_DATE, LAST_DATE } from '../calendar/dates';
import { numeral } from '../words/phrases';

// Compiling schemas needs eval, which the browser build's content policy forbids.
z.config({ jitless: true });

export const LIMITS = { line: 200, paragraph: 2000, note: 100000, members: 1000, reminderMin: 20160 };

export const tooLong = { error: ({ maximum }) => t`Keep this to ${{ most: numeral(maximum) }} characters or fewer.` };

export const optional = (schema) =>
  z.preprocess((value) => (value === undefined || (typeof value === 'string' && !value.trim()) ? null : value), schema.nullable());

export const text = (max = LIMITS.line) => optional(z.string().trim().max(max, tooLong));

export const requiredText = (error, max = LIMITS.line) => z.string({ error }).trim().min(1, { error }).max(max, tooLong);

export const date = z.iso.date({ error: () => t`Choose a date.`, abort: true }).refine((value) => value >= FIRST_DATE && value <= LAST_DATE, {
  error: () => t`Choose a year from ${{ first: FIRST_DATE.slice(0, 4) }} to ${{ last: LAST_DATE.slice(0, 4) }}.`,
});

export const time = z.iso.time({ precision: -1, error: () => t`Choose a time.` });

const wholeNumber = (min, max, error) =>
  z.preprocess(
    (value) => (typeof value === 'string' && /^\s*\d+\s*$/.test(value) ? Number(value) : value),
    z.int({ error }).min(min, { error }).max(max, { error })
  );

export const duration = wholeNumber(5, 1440, () => t`Enter from 5 to 1,440 minutes.`);

export const reminderOffset = optional(wholeNumber(0, LIMITS.reminderMin, () => t`Enter from 0 to 20,160 minutes (14 days).`));

export const advanceDays = optional(wholeNumber(1, 365, () => t`Enter from 1 to 365 days.`));

const NOT_AN_ADDRESS = { error: () => t`Enter an address like name@example.com.` };
// As mail programs copy one: Jane Roe <jane@example.com>, or "jane@example.com" <mailto:jane@example.com>.
const NAMED_ADDRESS = /^(?:"[^"]*"\s*|[^<>@]*)<([^<>]*)>$/;
const STRAY_DOT = /^\.|\.\.|\.@|@\.|\.$/;

const address = z
  .string()
  .trim()
  .overwrite((typed) =>
    typed
      .replace(NAMED_ADDRESS, '$1')
      .replace(/^\s*mailto:/i, '')
      .trim()
  )
  .max(254, { ...tooLong, abort: true })
  .regex(/^[^\s@,;<>"]+@[^\s@,;<>"]+\.[^\s@,;<>"]+$/, { ...NOT_AN_ADDRESS, abort: true });

export const email = optional(address.refine((typed) => !STRAY_DOT.test(typed), NOT_AN_ADDRESS));

/** The name of an account that exists. No mail is sent to it, so a stray dot in it must not lock its owner out. */
export const registeredEmail = optional(address);

export const currency = z.string().regex(/^[A-Z]{3}$/, { error: () => t`Choose a currency.` });

export const flag = z.boolean().default(false);

export const ids = z
  .array(z.uuid())
  .max(LIMITS.members, { error: () => t`Choose ${{ most: numeral(LIMITS.members) }} or fewer.` })
  .default([]);
