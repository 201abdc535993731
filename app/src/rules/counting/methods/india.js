// General Clauses Act 1897, sections 9 and 10, and Limitation Act 1963, sections 4 and 12.
import { periods, sets } from '../periods/india.js';
import { ANY_CLOSED, sundayOnly } from './kinds.js';

export default {
  id: 'india',
  name: 'India',
  hint: 'The Limitation Act and the Code of Civil Procedure. Add the days on which your court’s registry is closed.',
  regions: ['IN'],
  weekend: sundayOnly,
  // A Saturday on which no judge sits gives no more time while the registry is open: Ajay Gupta v Raju.
  ownWeekCloses: false,
  forward: { movesPast: ANY_CLOSED, rule: 'Limitation Act 4, General Clauses Act 10' },
  backward: { clear: { units: ['days', 'weeks'] }, movesPast: ANY_CLOSED, unsettled: true },
  kinds: { limitation: { forward: { movesPast: ANY_CLOSED, rule: 'Limitation Act 4' } } },
  copyTimeRule: 'Limitation Act 12(2)',
  periods,
  sets,
};
