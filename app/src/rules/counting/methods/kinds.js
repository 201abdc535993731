import { USUAL_WEEKEND } from '../calendar.js';

/** The kinds of closed day that the law names. */
export const DAYS_OFF = ['weekend', 'holiday'];

/** Those, and a day on which only this court's office is closed. */
export const ANY_CLOSED = [...DAYS_OFF, 'closed'];

export const saturdayAndSunday = () => USUAL_WEEKEND;
