import { daysBetween, MINUTES_A_DAY, weekdayOf } from '../calendar/dates';
import { dueDateOf } from '../entities/deadline';
import { plural } from '../words/text';

export const USUAL_REMINDER_MIN = MINUTES_A_DAY;

export const isOverdue = (deadline, today) => !deadline.done && dueDateOf(deadline) < today;

/** "Today", "Tomorrow" or "12 days left", for a deadline that is not overdue. */
export const describeDaysLeft = (deadline, today) => {
  const days = daysBetween(today, dueDateOf(deadline));
  return ['Today', 'Tomorrow'][days] ?? `${plural(days, 'day')} left`;
};

const WEEKEND = { 0: 'Sunday', 6: 'Saturday' };

/** "Falls on a Saturday", or undefined on a weekday. */
export const weekendWarning = (date) => WEEKEND[weekdayOf(date)] && `Falls on a ${WEEKEND[weekdayOf(date)]}`;

/** What to know of a date before making it a due date, if anything. */
export const dateWarning = (date, today) => (date < today ? 'Has passed' : weekendWarning(date));
