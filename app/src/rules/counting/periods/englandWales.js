// The Civil Procedure Rules, from copies of several years, and the Limitation Act 1980.
import { ANY_CLOSED } from '../methods/kinds.js';
import { after, before, LIMITATION, period, variant } from './describe.js';

const clear = { units: ['days', 'clear-days', 'court-days'], rule: 'CPR 2.8(3)' };

export const ELSEWHERE = { forward: {}, backward: { clear } };

export const AT_COURT_OFFICE = {
  forward: { movesPast: ANY_CLOSED, rule: 'CPR 2.8(5)' },
  backward: { clear, movesPast: ANY_CLOSED, unsettled: true },
};

const FILED = { rules: AT_COURT_OFFICE };
const SERVED = { rules: ELSEWHERE };
const OF_A_PAPER = ['mail', 'electronic', 'personal', 'after-hours'];
const BEFORE_HEARING = { ...SERVED, service: OF_A_PAPER };
const UNSEEN_LIMITATION = { ...LIMITATION, unseen: true };

const HEARING = 'Hearing on';
const ISSUED = 'Claim form issued on';
const PARTICULARS = 'Particulars served on';
const ACCRUED = 'Cause of action accrued on';

export const periods = [
  period('ew-serve-claim', 'Serve claim form', 'CPR 7.5', after(4, 'months'), ISSUED, {
    ...SERVED,
    critical: true,
    usual: 'In the jurisdiction',
    variants: [variant('abroad', 'Out of the jurisdiction', after(6, 'months'), { note: 'Service itself must be complete by this day.' })],
    note: 'Take the step, such as posting it, before midnight. Deemed service plays no part.',
  }),
  period('ew-particulars', 'Particulars of claim', 'CPR 7.4', after(14), 'Claim form served on', {
    ...SERVED,
    service: ['claim-form'],
    cap: { trigger: ISSUED, length: after(4, 'months'), rule: 'CPR 7.4(2)' },
    note: 'They must count as served by this day, and within four months of issue.',
  }),
  period('ew-acknowledgment', 'Acknowledgment of service', 'CPR 10.3', after(14), PARTICULARS, {
    ...FILED,
    service: true,
    note: 'Particulars in the claim form are served with it.',
  }),
  period('ew-defence', 'Defence', 'CPR 15.4', after(14), PARTICULARS, { ...FILED, service: true }),
  period('ew-defence-acknowledged', 'Defence (after acknowledgment)', 'CPR 15.4', after(28), PARTICULARS, { ...FILED, service: true }),
  period('ew-jurisdiction', 'Dispute jurisdiction', 'CPR 11(4)', after(14), 'Acknowledgment filed on', {
    ...FILED,
    variants: [variant('commercial', 'Commercial Court', after(28), { rule: 'CPR 58.7', unseen: true })],
  }),
  period('ew-application', 'Application notice', 'CPR 23.7', before(3), HEARING, { ...BEFORE_HEARING, unseen: true }),
  period('ew-summary-notice', 'Summary judgment notice', 'CPR 24', before(14), HEARING, BEFORE_HEARING),
  period('ew-summary-evidence', 'Summary judgment evidence', 'CPR 24', before(7), HEARING, { ...FILED, service: OF_A_PAPER }),
  period('ew-summary-reply', 'Summary judgment reply', 'CPR 24', before(3), HEARING, { ...FILED, service: OF_A_PAPER }),
  period('ew-budget', 'Costs budget', 'CPR 3.13', before(21), 'First case management conference on', {
    ...FILED,
    note: 'In a claim for less than £50,000 it is due with the directions questionnaire.',
  }),
  period('ew-appeal', 'Appellant’s notice', 'CPR 52.12', after(21), 'Decision made on', {
    ...FILED,
    critical: true,
    also: 'appeal of',
    note: 'It does not run from the sealing of the order. The lower court may direct another period.',
  }),
  period('ew-serve-appeal', 'Serve appellant’s notice', 'CPR 52.12(3)', after(7), 'Notice filed on', { ...SERVED, also: 'appeal' }),
  period('ew-respondent', 'Respondent’s notice', 'CPR 52.13', after(14), 'Appeal or its permission served on', {
    ...FILED,
    service: OF_A_PAPER,
    unseen: true,
    also: 'appeal',
  }),
  period('ew-supreme-court', 'Supreme Court permission', 'Supreme Court Rules 2024', after(28), 'Permission refused below on', {
    ...SERVED,
    holds: { from: '2024-12-02' },
    unseen: true,
    also: 'appeal',
  }),
  period('ew-limitation', 'Limitation (contract or tort)', 'Limitation Act 1980, 2 and 5', after(6, 'years'), ACCRUED, UNSEEN_LIMITATION),
  period('ew-limitation-injury', 'Limitation (injury)', 'Limitation Act 1980, 11', after(3, 'years'), ACCRUED, UNSEEN_LIMITATION),
  period('ew-limitation-defamation', 'Limitation (defamation)', 'Limitation Act 1980, 4A', after(1, 'years'), ACCRUED, UNSEEN_LIMITATION),
];

export const sets = [
  { id: 'ew-claim', name: 'Answering a claim', periods: ['ew-acknowledgment', 'ew-defence-acknowledged'] },
  { id: 'ew-summary', name: 'Before summary judgment', periods: ['ew-summary-notice', 'ew-summary-evidence', 'ew-summary-reply'] },
];
