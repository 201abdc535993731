// Code de procédure civile, articles 640 to 643, as in force in April 2026.
import { ANY_CLOSED, DAYS_OFF } from './kinds.js';

const distance = (label, months) => ({ label, months, rule: 'art. 643 CPC', forwardOnly: true });

export default {
  id: 'france',
  name: 'France',
  hint: 'The Code de procédure civile. Alsace, Moselle and overseas have holidays of their own.',
  regions: ['FR'],
  forward: { movesPast: DAYS_OFF, rule: 'art. 642 CPC' },
  backward: { clear: { units: ['days', 'weeks'], rule: 'Cass. com. 16-26.996' }, movesPast: ANY_CLOSED, unsettled: true },
  services: { overseas: distance('On a party in overseas France', 1), abroad: distance('On a party abroad', 2) },
  serviceHint: 'Only for the time to appear or appeal in a metropolitan court. Notice by post runs from its receipt.',
};
