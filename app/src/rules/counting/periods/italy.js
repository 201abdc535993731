// The Codice di procedura civile after the Cartabia reform, which covers proceedings begun after 28 February 2023.
import { after, before, LIMITATION, period, variant } from './describe.js';

const HEARING = 'Hearing on';
const SUMMONED = 'Hearing in the citazione on';
const PUBLISHED = 'Judgment published on';
const JUDGMENT = 'Judgment served on';

const CARTABIA = { holds: { from: '2023-03-01' } };
const CRITICAL = { ...CARTABIA, critical: true };
const MEMORIA = { ...CRITICAL, also: 'memorie integrative brief', note: 'Count again if the decree under article 171-bis moves the hearing.' };
const FIRST_DATE = { staysWithFirstDate: true, note: 'Do not count from a later date unless the judge’s decree gives more time.' };
const CLOSING = { ...CRITICAL, setByCourt: true, unseen: true, also: 'closing brief' };

export const periods = [
  period('it-comparire', 'Termini a comparire', 'art. 163-bis c.p.c.', before(120, 'clear-days'), SUMMONED, {
    ...FIRST_DATE,
    ...CARTABIA,
    formerly: before(90, 'clear-days'),
    usual: 'Served in Italy',
    variants: [
      variant('abroad', 'Served abroad', before(150, 'clear-days'), { holds: {} }),
      variant('appeal', 'On appeal, in Italy', before(90, 'clear-days')),
    ],
    also: 'notifica citazione summons',
  }),
  period('it-costituzione', 'Costituzione dell’attore', 'art. 165 c.p.c.', after(10), 'Citazione served on', {
    unseen: true,
    also: 'iscrizione a ruolo',
    note: 'On appeal, missing it ends the case.',
  }),
  period('it-comparsa', 'Comparsa di risposta', 'art. 166 c.p.c.', before(70), SUMMONED, {
    ...FIRST_DATE,
    ...CRITICAL,
    formerly: before(20),
    variants: [
      variant('simplified', 'Rito semplificato', before(10), { rule: 'art. 281-undecies c.p.c.', unseen: true }),
      variant('former', 'Begun before March 2023', before(20)),
    ],
    also: 'costituzione convenuto defence answer',
  }),
  period('it-memoria-1', 'Memoria integrativa 1', 'art. 171-ter c.p.c.', before(40), HEARING, MEMORIA),
  period('it-memoria-2', 'Memoria integrativa 2', 'art. 171-ter c.p.c.', before(20), HEARING, MEMORIA),
  period('it-memoria-3', 'Memoria integrativa 3', 'art. 171-ter c.p.c.', before(10), HEARING, MEMORIA),
  period('it-note', 'Note di precisazione delle conclusioni', 'art. 189 c.p.c.', before(60), HEARING, CLOSING),
  period('it-conclusionale', 'Comparsa conclusionale', 'art. 189 c.p.c.', before(30), HEARING, CLOSING),
  period('it-replica', 'Memoria di replica', 'art. 189 c.p.c.', before(15), HEARING, CLOSING),
  period('it-opposizione', 'Opposizione a decreto ingiuntivo', 'art. 641 c.p.c.', after(40), 'Served on', {
    critical: true,
    unseen: true,
    also: 'payment order',
    note: 'The decree may set another period.',
  }),
  period('it-appello', 'Appello', 'art. 325 c.p.c.', after(30), JUDGMENT, {
    critical: true,
    cap: { trigger: PUBLISHED, length: after(6, 'months'), rule: 'art. 327 c.p.c.' },
    also: 'termine breve appeal',
    note: 'It ends at the latest six months after publication.',
  }),
  period('it-termine-lungo', 'Termine lungo', 'art. 327 c.p.c.', after(6, 'months'), PUBLISHED, {
    critical: true,
    holds: { from: '2009-07-04' },
    also: 'appello cassazione appeal',
    note: 'Service of the judgment starts a shorter period.',
  }),
  period('it-incidentale', 'Appello incidentale', 'artt. 343, 347 c.p.c.', before(20), SUMMONED, {
    ...FIRST_DATE,
    critical: true,
    also: 'cross appeal',
  }),
  period('it-cassazione', 'Ricorso per cassazione', 'art. 325 c.p.c.', after(60), JUDGMENT, {
    critical: true,
    cap: { trigger: PUBLISHED, length: after(6, 'months'), rule: 'art. 327 c.p.c.' },
    also: 'appeal',
    note: 'It ends at the latest six months after publication.',
  }),
  period('it-deposito', 'Deposito del ricorso', 'art. 369 c.p.c.', after(20), 'Ricorso last served on', {
    critical: true,
    unseen: true,
    also: 'cassazione',
  }),
  period('it-controricorso', 'Controricorso', 'art. 370 c.p.c.', after(40), 'Ricorso served on', {
    critical: true,
    holds: { from: '2023-01-01' },
    also: 'cassazione',
  }),
  period('it-prescrizione', 'Prescrizione', 'art. 2946 c.c.', after(10, 'years'), 'Right enforceable on', { ...LIMITATION, unseen: true }),
  period('it-prescrizione-illecito', 'Prescrizione (fatto illecito)', 'art. 2947 c.c.', after(5, 'years'), 'Happened on', {
    ...LIMITATION,
    unseen: true,
    variants: [variant('vehicle', 'Circolazione di veicoli', after(2, 'years'))],
  }),
];

export const sets = [
  { id: 'it-memorie', name: 'Memorie integrative (171-ter)', periods: ['it-memoria-1', 'it-memoria-2', 'it-memoria-3'] },
  { id: 'it-decisione', name: 'Rimessione in decisione (189)', periods: ['it-note', 'it-conclusionale', 'it-replica'] },
];
