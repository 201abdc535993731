// Code de procédure civile, articles 640 to 643, as in force in April 2026.
import { periods, sets } from '../periods/france.js';
import { ANY_CLOSED, DAYS_OFF } from './kinds.js';

// An appellant who serves a party abroad gains no time by it: article 915-4.
const distance = (label, namedLabel, months) => ({ label, namedLabel, months, rule: 'art. 643 CPC' });

export default {
  id: 'france',
  name: 'France',
  hint: 'The Code de procédure civile. Alsace, Moselle and overseas have holidays of their own.',
  regions: ['FR'],
  forward: { movesPast: DAYS_OFF, rule: 'art. 642 CPC' },
  backward: { clear: { units: ['days', 'weeks'], rule: 'Cass. com. 16-26.996' }, movesPast: ANY_CLOSED, unsettled: true },
  kinds: { criminal: { forward: { movesPast: DAYS_OFF, rule: 'art. 801 CPP' } } },
  services: {
    overseas: distance('On a party in overseas France', 'The party to act lives in overseas France', 1),
    abroad: distance('On a party abroad', 'The party to act lives abroad', 2),
  },
  served: [{ id: 'paper', label: 'It is the time to appear or appeal' }],
  noService: 'In metropolitan France',
  periods,
  sets,
  serviceHint: 'Only for the time to appear or appeal in a metropolitan court. Notice by post runs from its receipt.',
};
