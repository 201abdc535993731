import { plural, t } from '@lingui/core/macro';
import { daysBetween, MINUTES_A_DAY } from '../calendar/dates';
import { dueDateOf } from '../entities/deadline';

export const USUAL_REMINDER_MIN = MINUTES_A_DAY;

export const isOverdue = (deadline, today) => !deadline.done && dueDateOf(deadline) < today;

/** "Today", "Tomorrow" or "12 days left", for a deadline that is not overdue. */
export const describeDaysLeft = (deadline, today) => {
  const days = daysBetween(today, dueDateOf(deadline));
  if (days === 0) return t`Today`;
  return days === 1 ? t`Tomorrow` : plural(days, { one: '# day left', other: '# days left' });
};
