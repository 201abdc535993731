// The Code de procédure civile and the Code civil as in force in April 2026.
import { after, before, LIMITATION, period, variant } from './describe.js';

const months = (amount) => after(amount, 'months');

const DECLARED = 'Déclaration d’appel made on';
const FIXED = 'Avis de fixation received on';
const CONCLUDED = 'Appellant’s conclusions notified on';
const NOTIFIED = 'Judgment notified on';

const APPEAL = { critical: true, service: true, also: 'appeal appel' };
const CONCLUSIONS = { ...APPEAL, note: 'The judge may shorten or lengthen it.' };

/** Appeals made before 1 September 2024 keep the shorter period. */
const since2024 = (length) => ({
  holds: { from: '2024-09-01' },
  formerly: { ...length, unseen: true },
  variants: [variant('former', 'Appeal before September 2024', length, { unseen: true })],
});

export const periods = [
  period('fr-constitution', 'Constitution d’avocat', 'art. 763 CPC', after(15), 'Assignation served on', { service: true, also: 'appear' }),
  period('fr-remise', 'Remise de l’assignation', 'art. 754 CPC', before(15), 'Hearing on', { critical: true, also: 'placement enrôlement' }),
  period('fr-opposition-injonction', 'Opposition à injonction de payer', 'art. 1416 CPC', months(1), 'Served on', {
    critical: true,
    also: 'payment order',
    note: 'It may end later if the order was not served in person.',
  }),
  // The day from which decree 2026-96 applies is unconfirmed, so the shorter period is taken from the start of its year.
  period('fr-signifier-injonction', 'Signifier l’injonction', 'art. 1411 CPC', months(3), 'Order made on', {
    critical: true,
    unseen: true,
    holds: { from: '2026-01-01' },
    formerly: { ...months(6), unseen: false, note: undefined },
    also: 'payment order',
    note: 'Decree 2026-96 cut it from six months, reportedly for orders from 1 September 2026.',
  }),
  period('fr-appel', 'Appel', 'art. 538 CPC', months(1), NOTIFIED, {
    ...APPEAL,
    usual: 'Matière contentieuse',
    variants: [
      variant('short', 'Référé, gracieux, compétence', after(15)),
      variant('execution', 'Juge de l’exécution', after(15), { rule: 'art. R121-20 CPCE', unseen: true }),
      variant('insolvency', 'Procédure collective', after(10), { rule: 'art. R661-3 code de commerce', unseen: true }),
    ],
    cap: { trigger: 'Pronounced on', length: after(2, 'years'), rule: 'art. 528-1 CPC' },
  }),
  period('fr-opposition', 'Opposition', 'art. 538 CPC', months(1), NOTIFIED, {
    ...APPEAL,
    variants: [variant('short', 'Référé', after(15))],
    also: 'default judgment',
  }),
  period('fr-902', 'Signifier la déclaration', 'art. 902 CPC', months(1), 'Registry’s notice sent on', APPEAL),
  period('fr-908', 'Conclusions d’appelant', 'art. 908 CPC', months(3), DECLARED, CONCLUSIONS),
  period('fr-911', 'Signification des conclusions (911)', 'art. 911 CPC', months(4), DECLARED, {
    ...APPEAL,
    note: 'It is for a party with no avocat, and runs from the déclaration in one count. The judge may shorten it.',
  }),
  period('fr-909', 'Conclusions d’intimé', 'art. 909 CPC', months(3), CONCLUDED, CONCLUSIONS),
  period('fr-906-1', 'Bref délai : signifier la déclaration', 'art. 906-1 CPC', after(20), FIXED, { ...APPEAL, ...since2024(after(10)) }),
  period('fr-906-2', 'Bref délai : conclusions d’appelant', 'art. 906-2 CPC', months(2), FIXED, { ...CONCLUSIONS, ...since2024(months(1)) }),
  period('fr-906-2-intime', 'Bref délai : conclusions d’intimé', 'art. 906-2 CPC', months(2), CONCLUDED, { ...CONCLUSIONS, ...since2024(months(1)) }),
  period('fr-pourvoi', 'Pourvoi', 'art. 612 CPC', months(2), NOTIFIED, { ...APPEAL, also: 'cassation appeal' }),
  period('fr-memoire', 'Mémoire ampliatif', 'art. 978 CPC', months(4), 'Pourvoi made on', { ...APPEAL, also: 'cassation pourvoi' }),
  period('fr-defense', 'Mémoire en défense', 'art. 982 CPC', months(2), 'Mémoire served on', { ...APPEAL, also: 'cassation pourvoi' }),
  period('fr-prescription', 'Prescription', 'art. 2224 code civil', after(5, 'years'), 'Facts known on', {
    ...LIMITATION,
    holds: { from: '2008-06-19' },
    variants: [variant('injury', 'Dommage corporel', after(10, 'years'), { rule: 'art. 2226 code civil', trigger: 'Injury consolidated on' })],
  }),
];

export const sets = [
  { id: 'fr-conclusions', name: 'Conclusions d’appelant (908 et 911)', periods: ['fr-908', 'fr-911'] },
  { id: 'fr-bref-delai', name: 'Appel à bref délai', periods: ['fr-906-1', 'fr-906-2'] },
];
