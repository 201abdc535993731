import { t } from '@lingui/core/macro';
import findLast from 'lodash/findLast';
import { addDays, daysBetween, wallClockAt } from '../calendar/dates';
import { dueDateOf } from '../entities/deadline';
import { listOf } from '../words/phrases';

/** How many days ahead a critical deadline warns. */
export const WARNING_DAYS = [180, 90, 30, 14, 7, 1];

export const describeWarnings = () => t`${{ numbers: listOf(WARNING_DAYS) }} days before`;

export const explainWarnings = () => t`It also warns ${{ numbers: listOf(WARNING_DAYS) }} days before.`;

export const remarkOnCritical = () => ({ label: t`Critical deadline`, tone: 'danger', icon: 'alert-octagon' });

/** How many days ahead a deadline is in Due soon. */
export const SOON_DAYS = { usual: 14, critical: 90 };

/**
 * Names the latest warning that a critical deadline has reached, until the user has seen it. One whose day came before the deadline
 * was entered is not given, and a new date starts them afresh.
 */
export const pendingWarning = (deadline, today) => {
  const due = dueDateOf(deadline);
  const days = findLast(WARNING_DAYS, (each) => daysBetween(today, due) <= each);
  if (!days || due <= today || addDays(due, -days) < wallClockAt(deadline.createdAt).date) return undefined;
  const warning = `${due} ${days}`;
  return warning === deadline.warningSeen ? undefined : warning;
};
