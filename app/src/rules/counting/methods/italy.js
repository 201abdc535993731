// Codice di procedura civile, article 155, and law 742/1969 as amended in 2014.
import { toDay } from '../days.js';
import { periods, sets } from '../periods/italy.js';
import { ANY_CLOSED, DAYS_OFF, saturdayAndSunday, sundayOnly } from './kinds.js';

const SATURDAY_SINCE = toDay('2006-03-01');

export default {
  id: 'italy',
  name: 'Italy',
  hint: 'The Codice di procedura civile, with the August suspension. Choose Rome for 29 June.',
  regions: ['IT'],
  hasLocalHolidays: true,
  weekend: (day) => (day < SATURDAY_SINCE ? [0] : saturdayAndSunday()),
  forward: { movesPast: DAYS_OFF, rule: 'art. 155 c.p.c.' },
  backward: { movesPast: ANY_CLOSED, rule: 'Cass. 14767/2014' },
  suspension: { days: (year) => ['08-01', year < 2015 ? '09-15' : '08-31'], rule: 'law 742/1969' },
  units: ['days', 'clear-days', 'weeks', 'months', 'years'],
  kinds: {
    limitation: { weekend: sundayOnly, forward: { movesPast: DAYS_OFF, rule: 'art. 2963 c.c.' } },
    criminal: { weekend: sundayOnly, forward: { movesPast: DAYS_OFF, rule: 'art. 172 c.p.p.' }, isSuspended: true },
  },
  periods,
  sets,
  question: {
    text: 'Does the August suspension apply to this matter?',
    answers: { italy: 'It applies', 'italy-no-suspension': 'Exempt, as labour cases are' },
  },
  variants: { 'italy-no-suspension': { suspension: undefined } },
};
