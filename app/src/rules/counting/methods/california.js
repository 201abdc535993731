// Code of Civil Procedure 12 to 12c, 135, 1005, 1010.6 and 1013, as in force on 1 January 2026.
import { periods, sets } from '../periods/california.js';
import { AMERICAN_SERVED, ANY_CLOSED } from './kinds.js';

const mail = (label, days) => ({ label, adds: [days, 'days'], rule: 'CCP 1013(a)', forMotions: { rule: 'CCP 1005(b)' } });

const express = (label, rule) => ({ label, adds: [2, 'court-days'], rule, forMotions: { adds: [2, 'days'], rule: 'CCP 1005(b)' } });

export default {
  id: 'california',
  name: 'California',
  hint: 'The state courts, by the Code of Civil Procedure, with the judicial holidays.',
  regions: ['US-CA'],
  forward: { movesPast: ANY_CLOSED, rule: 'CCP 12a' },
  // Section 12c says how to count back, but not where a closed day leads, nor whether that comes before the days for service.
  backward: { daysRule: 'CCP 12c(a)', movesPast: ANY_CLOSED, movesBeforeService: true, unsettled: true },
  units: ['days', 'court-days', 'weeks', 'months', 'years'],
  kinds: { limitation: { forward: { movesPast: ANY_CLOSED, rule: 'CCP 12a' } } },
  shortMonthIsUnsettled: true,
  services: {
    electronic: { label: 'Electronic service', adds: [2, 'court-days'], rule: 'CCP 1010.6(a)(3)', served: { rule: 'CCP 1010.6(a)(4)' } },
    mail: mail('Mail in state', 5),
    'mail-other-state': mail('Out-of-state mail', 10),
    'mail-confidential': mail('Mail to a confidential address', 12),
    'mail-abroad': mail('Foreign mail', 20),
    overnight: express('Overnight delivery', 'CCP 1013(c)'),
    fax: express('Fax', 'CCP 1013(e)'),
  },
  served: AMERICAN_SERVED,
  noService: 'Personal delivery',
  periods,
  sets,
  serviceHint: 'Nothing is added for a notice of appeal, or of intention to move for a new trial or to vacate judgment.',
};
