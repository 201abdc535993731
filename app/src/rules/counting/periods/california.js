// The Code of Civil Procedure as in force in December 2025, and the Rules of Court.
import { DAYS_OFF } from '../methods/kinds.js';
import { after, before, LIMITATION, period, variant } from './describe.js';

const HEARING = 'Hearing on';
const TRIAL = 'Trial first set for';
const NOTICE = 'Notice of entry served on';
const ENTERED = 'Judgment entered on';
const ACCRUED = 'Claim accrued on';

const fromEntry = (days) => ({ trigger: ENTERED, length: after(days) });

const since2025 = (days, more) => ({ holds: { from: '2025-01-01' }, formerly: { ...before(days), ...more } });

const OUTER_LIMIT = { critical: true, also: 'no notice of entry', note: 'Service of the judgment starts a shorter period.' };

const CUTOFF = {
  rules: { backward: { movesPast: DAYS_OFF, movesLater: true, rule: 'CCP 2016.060' } },
  staysWithFirstDate: true,
  note: 'Postponing the trial does not reopen discovery.',
};

export const periods = [
  period('ca-serve-complaint', 'Serve complaint', 'Rule 3.110(b)', after(60), 'Complaint filed on'),
  period('ca-serve-limit', 'Serve complaint (three-year limit)', 'CCP 583.210', after(3, 'years'), 'Complaint filed on', { critical: true }),
  period('ca-answer', 'Answer or demurrer', 'CCP 412.20, 430.40', after(30), 'Service complete on', {
    note: 'Mail adds no time. Substituted service, and mail to another state, are complete on the tenth day after mailing.',
  }),
  period('ca-discovery', 'Discovery responses', 'CCP 2030.260, 2031.260, 2033.250', after(30), 'Served on', {
    service: true,
    variants: [variant('eviction', 'Unlawful detainer', after(5))],
    also: 'interrogatories production admissions',
    note: 'A late response waives objections.',
  }),
  period('ca-compel', 'Compel further responses', 'CCP 2030.300', after(45), 'Verified response served on', {
    critical: true,
    service: true,
    also: 'discovery motion',
    note: 'Only a written agreement extends it.',
  }),
  period('ca-motion', 'Motion', 'CCP 1005(b)', before(16, 'court-days'), HEARING, { service: true, also: 'notice moving papers' }),
  period('ca-opposition', 'Opposition to a motion', 'CCP 1005(b)', before(9, 'court-days'), HEARING),
  period('ca-reply', 'Reply on a motion', 'CCP 1005(b)', before(5, 'court-days'), HEARING),
  period('ca-summary-judgment', 'Summary judgment', 'CCP 437c(a)', before(81), HEARING, {
    critical: true,
    service: true,
    also: 'motion',
    ...since2025(75),
  }),
  period('ca-summary-opposition', 'Opposition to summary judgment', 'CCP 437c(b)', before(20), HEARING, {
    critical: true,
    ...since2025(14, { unseen: true }),
  }),
  period('ca-summary-reply', 'Reply on summary judgment', 'CCP 437c(b)', before(11), HEARING, { critical: true, ...since2025(5, { unseen: true }) }),
  period('ca-discovery-cutoff', 'Discovery cutoff', 'CCP 2024.020', before(30), TRIAL, CUTOFF),
  period('ca-discovery-motions', 'Discovery motions heard', 'CCP 2024.020', before(15), TRIAL, { ...CUTOFF, also: 'cutoff' }),
  period('ca-new-trial', 'New trial', 'CCP 659', after(15), NOTICE, {
    critical: true,
    cap: fromEntry(180),
    also: 'notice of intention motion',
    note: 'It ends at the latest 180 days after entry. Service adds no time.',
  }),
  period('ca-appeal', 'Notice of appeal', 'Rule 8.104', after(60), NOTICE, {
    critical: true,
    cap: fromEntry(180),
    usual: 'Unlimited civil',
    variants: [
      variant('limited', 'Limited civil', after(30), {
        rule: 'Rule 8.822',
        cap: fromEntry(90),
        unseen: true,
        note: 'It ends at the latest 90 days after entry. Service adds no time.',
      }),
    ],
    note: 'Serving a file-stamped judgment starts it too. It ends at the latest 180 days after entry. Service adds no time.',
  }),
  period('ca-opening-brief', 'Opening brief', 'Rule 8.212', after(40), 'Record filed on', { also: 'appeal appellant' }),
  period('ca-respondent-brief', 'Respondent’s brief', 'Rule 8.212', after(30), 'Opening brief filed on', { also: 'appeal' }),
  period('ca-reply-brief', 'Reply brief', 'Rule 8.212', after(20), 'Respondent’s brief filed on', { also: 'appeal' }),
  period('ca-outer-appeal', 'Outer limit to appeal', 'Rule 8.104', after(180), ENTERED, {
    ...OUTER_LIMIT,
    usual: 'Unlimited civil',
    variants: [variant('limited', 'Limited civil', after(90), { rule: 'Rule 8.822', unseen: true })],
  }),
  period('ca-outer-new-trial', 'Outer limit for a new trial', 'CCP 659', after(180), ENTERED, OUTER_LIMIT),
  period('ca-review', 'Petition for review', 'Rule 8.500(e)', after(10), 'Decision final on', {
    critical: true,
    unseen: true,
    note: 'A decision is usually final 30 days after it is filed, even on a closed day.',
  }),
  period('ca-limitation-injury', 'Limitation (injury)', 'CCP 335.1', after(2, 'years'), ACCRUED, LIMITATION),
  period('ca-limitation-written', 'Limitation (written contract)', 'CCP 337', after(4, 'years'), ACCRUED, LIMITATION),
  period('ca-limitation-oral', 'Limitation (oral contract)', 'CCP 339', after(2, 'years'), ACCRUED, LIMITATION),
];

export const sets = [
  { id: 'ca-motion', name: 'Before a motion', periods: ['ca-motion', 'ca-opposition', 'ca-reply'] },
  { id: 'ca-summary', name: 'Before summary judgment', periods: ['ca-summary-judgment', 'ca-summary-opposition', 'ca-summary-reply'] },
  { id: 'ca-trial', name: 'Discovery before trial', periods: ['ca-discovery-cutoff', 'ca-discovery-motions'] },
  { id: 'ca-judgment', name: 'After judgment', periods: ['ca-new-trial', 'ca-appeal'] },
];
