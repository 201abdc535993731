// The Code of Civil Procedure, the Schedule to the Limitation Act 1963 and special acts, mostly as judgments quote them.
import { after, LIMITATION, period, variant } from './describe.js';

const SUMMONS = 'Summons served on';
const DECREE = 'Decree passed on';
const JUDGMENT = 'Judgment pronounced on';

/** Time that the court may allow is no prescribed period, so a closed day does not move it. */
const DISCRETIONARY = { critical: true, rules: { forward: {} } };
const FROM_DECREE = { excludesCopyTime: true, unseen: true };
const SUIT = { ...LIMITATION, unseen: true };

export const periods = [
  period('in-written-statement', 'Written statement', 'CPC Order VIII rule 1', after(30), SUMMONS, {
    also: 'defence answer',
    note: 'The court may extend it to 90 days from service.',
  }),
  period('in-commercial-statement', 'Commercial written statement', 'CPC Order VIII rule 1', after(30), SUMMONS, { critical: true, also: 'defence' }),
  period('in-commercial-cap', 'Commercial written statement (120-day cap)', 'CPC Order VIII rule 1', after(120), SUMMONS, {
    ...DISCRETIONARY,
    note: 'After this day the right is forfeited. No ruling was found that a closed day moves it.',
  }),
  period('in-appearance', 'Appearance in a summary suit', 'CPC Order XXXVII rule 3', after(10), SUMMONS, { unseen: true }),
  period('in-leave-to-defend', 'Leave to defend', 'CPC Order XXXVII rule 3', after(10), 'Summons for judgment served on', { unseen: true }),
  period('in-ex-parte', 'Set aside ex parte decree', 'Limitation Act, art. 123', after(30), DECREE, {
    unseen: true,
    variants: [variant('unserved', 'Summons not duly served', after(30), { trigger: 'Decree known on' })],
  }),
  period('in-appeal', 'Appeal to the High Court', 'Limitation Act, art. 116(a)', after(90), DECREE, FROM_DECREE),
  period('in-appeal-other', 'Appeal to another court', 'Limitation Act, art. 116(b)', after(30), DECREE, FROM_DECREE),
  period('in-appeal-within', 'Appeal within a High Court', 'Limitation Act, art. 117', after(30), DECREE, FROM_DECREE),
  period('in-commercial-appeal', 'Commercial appeal', 'Commercial Courts Act 13', after(60), JUDGMENT, {
    excludesCopyTime: true,
    note: 'It does not run from receipt of the judgment.',
  }),
  period('in-cross-objection', 'Cross-objection', 'CPC Order XLI rule 22', after(1, 'months'), 'Notice of the appeal served on', { unseen: true }),
  period('in-review', 'Review', 'Limitation Act, art. 124', after(30), DECREE, FROM_DECREE),
  period('in-revision', 'Revision', 'Limitation Act, art. 131', after(90), DECREE, FROM_DECREE),
  period('in-special-leave', 'Special leave petition', 'Supreme Court Rules, Order XXI', after(90), JUDGMENT, {
    excludesCopyTime: true,
    variants: [variant('certificate', 'Certificate refused', after(60), { trigger: 'Certificate refused on' })],
    also: 'SLP appeal',
  }),
  period('in-award', 'Set aside award', 'Arbitration Act 34(3)', after(3, 'months'), 'Award received on', { critical: true }),
  period('in-award-condonable', 'Set aside award (30 days, condonable)', 'Arbitration Act 34(3)', after(30), 'Three months ended on', {
    ...DISCRETIONARY,
    note: 'Give the day on which the three months ended, even if the court was closed. It needs sufficient cause, and reportedly no vacation moves it.',
  }),
  period('in-cheque-notice', 'Cheque dishonour notice', 'NI Act 138(b)', after(30), 'Bank’s information received on', { kind: 'notice' }),
  period('in-cheque-payment', 'Cheque dishonour payment', 'NI Act 138(c)', after(15), 'Notice received on', { kind: 'notice' }),
  period('in-cheque-complaint', 'Cheque dishonour complaint', 'NI Act 142', after(1, 'months'), 'Time to pay ended on', { kind: 'limitation' }),
  period('in-suit', 'Suit', 'Limitation Act, arts 55, 113', after(3, 'years'), 'Right to sue accrued on', SUIT),
  period('in-possession', 'Suit for possession', 'Limitation Act, arts 64, 65', after(12, 'years'), 'Possession lost or adverse on', SUIT),
  period('in-execution', 'Execution of a decree', 'Limitation Act, art. 136', after(12, 'years'), 'Decree enforceable on', {
    ...SUIT,
    note: 'A mandatory injunction has only three years.',
  }),
];

export const sets = [
  { id: 'in-commercial', name: 'Defending a commercial suit', periods: ['in-commercial-statement', 'in-commercial-cap'] },
  { id: 'in-decree', name: 'After a decree', periods: ['in-review', 'in-appeal'] },
];
