import { USUAL_WEEKEND } from '../calendar.js';

/** The kinds of closed day that the law names. */
export const DAYS_OFF = ['weekend', 'holiday'];

/** Those, and a day on which only this court's office is closed. */
export const ANY_CLOSED = [...DAYS_OFF, 'closed'];

export const saturdayAndSunday = () => USUAL_WEEKEND;

export const sundayOnly = () => [0];

/** Days are added for the service of papers in a case, and never for that of the summons. */
export const AMERICAN_SERVED = [
  { id: 'summons', label: 'It runs from a summons', addsNothing: true },
  { id: 'paper', label: 'It runs from service of a later paper' },
];
