// Civil Procedure Rules 1998, rules 2.8, 2.10, 6.14 and 6.26.
import { AT_COURT_OFFICE, ELSEWHERE, periods, sets } from '../periods/englandWales.js';
import { ANY_CLOSED, DAYS_OFF } from './kinds.js';

const deemed = (label, delay, rule = 'CPR 6.26') => ({ label, served: { ...delay, rule } });

export default {
  id: 'england-wales',
  name: 'England and Wales',
  hint: 'The Civil Procedure Rules. Add the court office’s extra day at Christmas as a closed day.',
  regions: ['GB-ENG', 'GB-WLS'],
  ...ELSEWHERE,
  kinds: {
    limitation: { forward: { movesPast: ANY_CLOSED, rule: 'Pritam Kaur v S Russell & Sons' } },
    notice: { units: ['days', 'clear-days', 'weeks', 'months', 'years'] },
  },
  shortPeriod: { upTo: 5, rule: 'CPR 2.8(4)' },
  daysOff: DAYS_OFF,
  services: {
    mail: deemed('First-class post or DX', { days: 2 }),
    electronic: deemed('E-mail or fax before 4.30 pm'),
    personal: deemed('By hand before 4.30 pm'),
    'after-hours': deemed('E-mail, fax or by hand from 4.30 pm', { openDays: 1 }),
    'claim-form': deemed('A claim form, by any means', { openDays: 2 }, 'CPR 6.14'),
    'money-claim-online': { ...deemed('Money Claim Online', { days: 5, onAnyDay: true }, 'PD 7C'), trigger: 'Claim issued on', forwardOnly: true },
  },
  served: [
    { id: 'paper', label: 'It runs from service', units: ['days', 'weeks'] },
    { id: 'own', label: 'I must serve by its end' },
  ],
  noService: 'Day of deemed service',
  periods,
  sets,
  serviceHint: 'Choose one only to go by the day of sending rather than the day of service.',
  question: {
    text: 'Is it to be done at the court office?',
    answers: { 'england-wales-court-office': 'At the court office', 'england-wales': 'Elsewhere' },
    isOfEachDeadline: true,
  },
  variants: { 'england-wales-court-office': AT_COURT_OFFICE },
};
