import { weekdayOf } from './calendar/dates';
import deadlineEntity from './entities/deadline';

export const isOverdue = (deadline, today) => !deadline.done && deadlineEntity.sortKey(deadline) < today;

const WEEKEND = { 0: 'Sunday', 6: 'Saturday' };

/** "Falls on a Saturday", or undefined on a weekday. */
export const weekendWarning = (date) => WEEKEND[weekdayOf(date)] && `Falls on a ${WEEKEND[weekdayOf(date)]}`;

/** What to know of a date before making it a due date, if anything. */
export const dateWarning = (date, today) => (date < today ? 'Has passed' : weekendWarning(date));
