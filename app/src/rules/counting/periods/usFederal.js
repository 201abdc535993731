// The civil and appellate rules as in force in March 2026.
import { ANY_CLOSED } from '../methods/kinds.js';
import { after, before, LIMITATION, period, variant } from './describe.js';

const SERVED = 'Served on';
const ENTERED = 'Judgment entered on';
const WAIVER = { trigger: 'Request for waiver sent on' };

export const periods = [
  period('us-serve-complaint', 'Serve complaint', 'FRCP 4(m)', after(90), 'Complaint filed on', {
    holds: { from: '2015-12-01' },
    note: 'An unserved complaint is dismissed without prejudice.',
  }),
  period('us-answer', 'Answer to a complaint', 'FRCP 12(a)', after(21), SERVED, {
    usual: 'Summons served',
    variants: [
      variant('waiver', 'Service waived', after(60), WAIVER),
      variant('waiver-abroad', 'Service waived, abroad', after(90), WAIVER),
      variant('united-states', 'For the United States', after(60), { trigger: 'United States attorney served on' }),
      variant('motion-denied', 'Rule 12 motion denied', after(14), { trigger: 'Notice of the denial on' }),
    ],
    note: 'Mailing a summons adds no time.',
  }),
  period('us-answer-counterclaim', 'Answer to counterclaim', 'FRCP 12(a)', after(21), SERVED, { service: true, also: 'crossclaim' }),
  period('us-amended-pleading', 'Response to an amended pleading', 'FRCP 15(a)(3)', after(14), SERVED, {
    service: true,
    also: 'answer',
    note: 'If the time to answer the original pleading ends later, that holds.',
  }),
  period('us-discovery', 'Discovery responses', 'FRCP 33, 34, 36', after(30), SERVED, {
    service: true,
    also: 'interrogatories production admissions',
    note: 'A request for admission that is not answered is admitted.',
  }),
  period('us-motion', 'Motion notice', 'FRCP 6(c)', before(14), 'Hearing on', { note: 'Local rules may set other times.' }),
  period('us-objections', 'Objections to magistrate', 'FRCP 72', after(14), SERVED, { service: true, also: 'report recommendation' }),
  period('us-objections-response', 'Response to objections', 'FRCP 72(b)(2)', after(14), 'Objections served on', { service: true }),
  period('us-new-trial', 'Motion for new trial', 'FRCP 59(b)', after(28), ENTERED, { critical: true, holds: { from: '2009-12-01' } }),
  period('us-amend-judgment', 'Motion to amend judgment', 'FRCP 59(e)', after(28), ENTERED, { critical: true, holds: { from: '2009-12-01' } }),
  period('us-appeal', 'Notice of appeal', 'FRAP 4(a)', after(30), ENTERED, {
    critical: true,
    usual: 'Other parties only',
    variants: [variant('united-states', 'United States is a party', after(60))],
    note: 'This is for civil cases. Mailing the judgment adds no time.',
  }),
  period('us-cross-appeal', 'Cross-appeal', 'FRAP 4(a)(3)', after(14), 'First notice of appeal filed on', {
    critical: true,
    note: 'If your own time to appeal ends later, that holds.',
  }),
  period('us-appellant-brief', 'Appellant’s brief', 'FRAP 31(a)', after(40), 'Record filed on', { also: 'appeal' }),
  period('us-appellee-brief', 'Appellee’s brief', 'FRAP 31(a)', after(30), 'Appellant’s brief served on', { service: true, also: 'appeal' }),
  period('us-reply-brief', 'Reply brief', 'FRAP 31(a)', after(21), 'Appellee’s brief served on', {
    service: true,
    cap: { trigger: 'Argument on', length: before(7) },
    also: 'appeal',
    note: 'It is also due at least 7 days before argument.',
  }),
  period('us-certiorari', 'Certiorari', 'Supreme Court Rule 13', after(90), 'Judgment or denial of rehearing on', {
    critical: true,
    unseen: true,
    rules: { forward: { movesPast: ANY_CLOSED, nationalOnly: true, rule: 'Supreme Court Rule 30.1' } },
    also: 'petition appeal',
    note: 'It does not run from the mandate. A Justice may add up to 60 days.',
  }),
  period('us-limitation', 'Limitation', '28 USC 1658', after(4, 'years'), 'Claim accrued on', {
    ...LIMITATION,
    unseen: true,
    note: 'It holds only under a statute enacted after 1 December 1990 that has no period of its own.',
  }),
];

export const sets = [{ id: 'us-judgment', name: 'After judgment', periods: ['us-new-trial', 'us-amend-judgment', 'us-appeal'] }];
