import { t } from '@lingui/core/macro';
import { amountFault, UNITS } from '../../counting/checkCount.js';
import { numeral } from '../../words/phrases';
import { nameOfMethod } from './methods';

const AMOUNTS = {
  days: (most) => t`Enter from 0 to ${most} days.`,
  'court-days': (most) => t`Enter from 0 to ${most} court days.`,
  'clear-days': (most) => t`Enter from 0 to ${most} clear days.`,
  weeks: (most) => t`Enter from 0 to ${most} weeks.`,
  months: (most) => t`Enter from 0 to ${most} months.`,
  years: (most) => t`Enter from 0 to ${most} years.`,
};

const FAULTS = {
  amount: ({ unit }) => AMOUNTS[unit](numeral(UNITS[unit])),
  outOfRange: ({ first, last }) => t`The count must stay within the years ${first} to ${last}.`,
  noDate: () => t`Choose the day to count from.`,
  notADate: () => t`One of the count’s dates is not a whole date.`,
  copyTooEarly: () => t`The copy cannot be ready before it was applied for.`,
  noSuchPeriod: ({ method }) => t`The rules of ${{ rulesName: nameOfMethod(method) }} have no such period. Choose another.`,
  noSuchVariant: () => t`This period has no such variant.`,
  noWorkingDay: () => t`The working week needs at least one day.`,
  onlyWeekend: () => t`These rules close the court at the weekend, so the working week needs at least one other day.`,
  unknown: () => t`This version of the planner does not know these counting rules. Update it, or choose others.`,
};

/** A CountError in words, if there is one. */
export const describeFault = (error) => error && FAULTS[error.code](error.values);

/** What is wrong with an amount as typed, if anything. */
export const describeAmountFault = (amount, unit) => amountFault(amount, unit) && FAULTS.amount({ unit });
