// The ZPO, BGB and StPO in their text of October 2021.
import { after, LIMITATION, period, variant } from './describe.js';

const SERVED = 'Served on';
const JUDGMENT = 'Full judgment served on';
const TWO_WEEKS = after(2, 'weeks');
const MONTH = after(1, 'months');
const ABROAD = variant('abroad', 'Served abroad', MONTH);

const CAPPED = {
  cap: { trigger: 'Pronounced on', startsAfterMonths: 5 },
  note: 'It starts at the latest five months after pronouncement.',
};
const REMEDY = { ...CAPPED, critical: true, also: 'appeal' };
const GROUNDS = { ...CAPPED, also: 'appeal grounds of', note: `It runs from the judgment, not from the appeal. ${CAPPED.note}` };

export const periods = [
  period('de-verteidigungsanzeige', 'Verteidigungsanzeige', '§ 276 ZPO', TWO_WEEKS, 'Claim served on', {
    critical: true,
    variants: [ABROAD],
    also: 'defence',
  }),
  period('de-klageerwiderung', 'Klageerwiderung', '§§ 276, 277 ZPO', TWO_WEEKS, SERVED, {
    setByCourt: true,
    also: 'defence answer',
    note: 'Where the order gives further weeks after those for the Verteidigungsanzeige, enter their sum.',
  }),
  period('de-replik', 'Replik', '§ 277 ZPO', TWO_WEEKS, SERVED, { setByCourt: true, also: 'reply' }),
  period('de-einspruch', 'Einspruch', '§§ 339, 700 ZPO', TWO_WEEKS, SERVED, {
    critical: true,
    variants: [ABROAD, variant('labour', 'Labour court', after(1, 'weeks'), { rule: '§ 59 ArbGG', unseen: true })],
    also: 'Versäumnisurteil Vollstreckungsbescheid default judgment',
  }),
  period('de-widerspruch', 'Widerspruch (Mahnbescheid)', '§§ 692, 694 ZPO', TWO_WEEKS, SERVED, {
    variants: [variant('labour', 'Labour court', after(1, 'weeks'), { rule: '§ 46a ArbGG', unseen: true })],
    also: 'payment order',
  }),
  period('de-berufung', 'Berufung', '§ 517 ZPO', MONTH, JUDGMENT, REMEDY),
  period('de-berufungsbegruendung', 'Berufungsbegründung', '§ 520 ZPO', after(2, 'months'), JUDGMENT, GROUNDS),
  period('de-revision', 'Revision', '§ 548 ZPO', MONTH, JUDGMENT, REMEDY),
  period('de-revisionsbegruendung', 'Revisionsbegründung', '§ 551 ZPO', after(2, 'months'), JUDGMENT, GROUNDS),
  period('de-nzb', 'Nichtzulassungsbeschwerde', '§ 544 ZPO', MONTH, JUDGMENT, REMEDY),
  period('de-nzb-begruendung', 'Begründung der Nichtzulassungsbeschwerde', '§ 544 ZPO', after(2, 'months'), JUDGMENT, GROUNDS),
  period('de-beschwerde', 'Sofortige Beschwerde', '§ 569 ZPO', TWO_WEEKS, 'Decision served on', REMEDY),
  period('de-wiedereinsetzung', 'Wiedereinsetzung', '§ 234 ZPO', TWO_WEEKS, 'Obstacle ended on', {
    variants: [variant('grounds', 'Missed grounds of appeal', MONTH)],
    also: 'reinstatement',
    note: 'It cannot be extended.',
  }),
  period('de-strafsache', 'Berufung oder Revision in Strafsachen', '§§ 314, 341 StPO', after(1, 'weeks'), 'Pronounced on', {
    kind: 'criminal',
    critical: true,
    also: 'criminal appeal',
  }),
  period('de-verjaehrung', 'Verjährung', '§§ 195, 199 BGB', after(3, 'years'), 'Claim arose and was known on', {
    ...LIMITATION,
    rules: { yearEndRule: '§ 199(1) BGB' },
  }),
];

export const sets = [
  { id: 'de-berufung', name: 'Berufung und Begründung', periods: ['de-berufung', 'de-berufungsbegruendung'] },
  { id: 'de-revision', name: 'Revision und Begründung', periods: ['de-revision', 'de-revisionsbegruendung'] },
  { id: 'de-nzb', name: 'Nichtzulassungsbeschwerde und Begründung', periods: ['de-nzb', 'de-nzb-begruendung'] },
];
