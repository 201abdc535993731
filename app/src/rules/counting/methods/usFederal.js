// Federal Rules of Civil Procedure, rule 6, as amended on 1 December 2023, with the committee notes of 2005 and 2009.
import { periods, sets } from '../periods/usFederal.js';
import { AMERICAN_SERVED, ANY_CLOSED, DAYS_OFF } from './kinds.js';

const threeDays = { adds: [3, 'days'], rule: 'Rule 6(d)', forwardOnly: true };

export default {
  id: 'us-federal',
  name: 'US federal courts',
  hint: 'Rule 6 of civil procedure. Choose the court’s state, whose holidays count going forward.',
  regions: ['US'],
  nationalHolidays: 'US',
  forward: { movesPast: ANY_CLOSED, movesBeforeService: true, rule: 'Rule 6(a)' },
  backward: { movesPast: DAYS_OFF, rule: 'Rule 6(a)(5)', nationalOnly: true, closedOfficeRule: 'Rule 6(a)(3)' },
  kinds: { limitation: { forward: { movesPast: ANY_CLOSED, rule: 'Rule 6(a)' } } },
  shortMonthIsUnsettled: true,
  services: {
    mail: { label: 'Mail', ...threeDays },
    clerk: { label: 'Leaving with the clerk', ...threeDays },
    consented: { label: 'Other agreed means', ...threeDays },
  },
  serviceHint: 'Electronic and personal service add nothing.',
  served: AMERICAN_SERVED,
  noService: 'Electronic or personal',
  chainsFromMovedDay: true,
  periods,
  sets,
};
