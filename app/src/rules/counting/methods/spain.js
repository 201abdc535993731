// Ley de Enjuiciamiento Civil, articles 130 to 135, and Ley Orgánica del Poder Judicial, articles 182 to 185, as in force in February 2025.
import { periods, sets } from '../periods/spain.js';
import { ANY_CLOSED, DAYS_OFF } from './kinds.js';

const CHRISTMAS_SINCE = '2022-12-24';

/** Workings store these names. */
export const RECESSES = { august: 'the August recess', christmas: 'the Christmas recess' };

const recess = (date) => {
  const day = date.slice(5);
  if (day.startsWith('08')) return RECESSES.august;
  return date >= CHRISTMAS_SINCE && (day >= '12-24' || day <= '01-06') ? RECESSES.christmas : undefined;
};

const everyDayCounts = { units: ['days', 'months', 'years'] };

export default {
  id: 'spain',
  name: 'Spain',
  hint: 'The Ley de Enjuiciamiento Civil. Choose the community of the court’s seat, and add its town’s two holidays.',
  regions: ['ES'],
  hasLocalHolidays: true,
  recess,
  units: ['court-days', 'months', 'years'],
  forward: { movesPast: DAYS_OFF, courtDaysSkip: DAYS_OFF, rule: 'art. 133.4 LEC', graceRule: 'art. 135.5 LEC' },
  backward: { movesPast: ANY_CLOSED, unsettled: true },
  kinds: { limitation: everyDayCounts, notice: everyDayCounts, criminal: everyDayCounts },
  question: {
    text: 'Is the matter urgent, so that August and Christmas count?',
    answers: { spain: 'Not urgent', 'spain-urgent': 'Urgent' },
  },
  variants: { 'spain-urgent': { recess: undefined } },
  periods,
  sets,
};
