// How much time has surely passed on this device, for whatever is erased with age. A clock can be wrong at any reading, so the step
// from one reading to the next counts for a month at most, and only once a reading on a later day has not gone back on it.
import { DAY_MS } from '../../rules/calendar/milliseconds';
import { readMeta, writeMeta } from './meta';

const AGE = 'age';
const LONGEST_STEP_MS = 31 * DAY_MS;

const afterReading = (age, now) => {
  if (!age || now < age.readAt) return { sure: age?.sure ?? 0, unconfirmed: 0, readAt: now };
  if (now - age.readAt < DAY_MS) return age;
  return { sure: age.sure + age.unconfirmed, unconfirmed: Math.min(now - age.readAt, LONGEST_STEP_MS), readAt: now };
};

const takeReading = async (tx, now) => {
  const before = await readMeta(tx, AGE);
  const age = afterReading(before, now);
  if (age !== before) await writeMeta(tx, AGE, age);
  return age;
};

/** The store's age at the most. Keep it beside a thing that starts to age now. */
export const markTime = async (tx, now) => {
  const { sure, unconfirmed, readAt } = await takeReading(tx, now);
  return sure + unconfirmed + (now - readAt);
};

/** The store's age at the least. */
export const sureAge = async (tx, now) => (await takeReading(tx, now)).sure;

export const hasPassed = async (tx, mark, ms, now) => (await sureAge(tx, now)) >= mark + ms;
