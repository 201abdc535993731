import { squash, wordsOf } from '../words/text';

// Each field's headings, the surest first. Either party may be the client, so "Plaintiff" and "Defendant" only make a title.
const HEADINGS = {
  title: `title, case title, case name, matter name, matter title, caption, case caption, style of cause, case style, name of case,
    matter description, case, matter, parties, name, titre, intitule, affaire, nom du dossier, dossier, titel, rubrum, kurzrubrum, akte, titulo,
    asunto, titolo`,
  number: `case number, case no, case num, case nr, docket number, docket no, docket, cause number, cause no, claim number, claim no,
    court file number, court file no, index number, index no, file number, file no, matter number, matter no, case reference, case ref,
    case id, number, reference, ref, numero, no rg, numero rg, rg, aktenzeichen, az, geschaftszeichen, expediente`,
  numberType: 'case type, type of case, type',
  numberYear: 'case year, year, filing year, annee, jahr, ano, anno',
  court: 'court, court name, tribunal, forum, venue, jurisdiction, juridiction, gericht, juzgado, tribunale',
  judge: 'judge, judge name, presiding judge, assigned judge, judicial officer, magistrate, coram, bench, juge, richter, juez, giudice',
  client: 'client, client name, our client, clients, mandant, mandantin, cliente',
  opposingParty: `opposing party, opposing party name, opposing parties, opposite party, opponent, other side, other party, adverse party,
    counterparty, opposing, opp party, partie adverse, adversaire, gegner, gegenseite, parte contraria, controparte`,
  petitioner: `petitioner, petitioner name, petitioners, plaintiff, plaintiff name, plaintiffs, claimant, applicant, appellant, complainant,
    first party, demandeur, klager, antragsteller, demandante, attore, ricorrente`,
  respondent: `respondent, respondent name, respondents, defendant, defendant name, defendants, appellee, accused, second party, defendeur,
    beklagter, beklagte, antragsgegner, demandado, convenuto, resistente`,
  description: 'description, case description, subject, beschreibung, bezeichnung, betreff, descripcion, descrizione',
  status: 'status, case status, matter status, statut, estado, stato',
  note: 'note, notes, initial note, case notes, comments, comment, remarks, notizen, bemerkungen, remarques, notas',
  date: `next hearing date, next hearing, next hearing on, hearing date, date of hearing, date of next hearing, next date of hearing, ndoh,
    hearing date time, hearing date and time, next court date, court date, next date, next appearance, hearing, prochaine audience,
    date d audience, audience, nachster termin, naechster termin, gerichtstermin, verhandlungstermin, termin, proxima audiencia,
    prossima udienza, udienza, date, datum, fecha`,
  time: 'hearing time, next hearing time, time of hearing, court time, start time, time, heure, uhrzeit, hora, ora',
  room: 'court room, hearing room, room, room no, room number, salle, saal, sala, aula',
  purpose: 'purpose, hearing purpose, purpose of hearing, hearing type, type of hearing, listed for, objet',
  limitation: 'limitation date, limitation, statute of limitations, sol, sol date, prescription, verjahrung, prescrizione',
  deadline: 'deadline, deadline date, next deadline, due date, due, echeance, delai, date limite, frist, fristablauf, plazo, scadenza',
  deadlineText: 'deadline description, deadline type, deadline name, deadline for',
  id: 'planner id',
};

// Other headings tell by a word, where their column holds dates.
const TELLING_WORDS = {
  limitation: /\b(limitations?|prescription|verjahrung\w*|time bar(red)?)\b/,
  deadline: /\b(deadlines?|due|echeance|delai|\w*frist(en|ende)?)\b/,
  date: /\b(hearing|trial|listing|listed|adjourned|appearance|sitting|audience|\w*termin|udienza|audiencia|next (court )?(date|dt))\b/,
};
const BEHIND_US = /\b(last|previous|prev|prior|first|derniere?|letzter?|ultima)\b/;
// In a list of cases, a bare "Date" is as often the day that each was opened.
const BARE_DATE = ['date', 'datum', 'fecha'];
const RANKS = { told: 100, bare: 200 };

/** What a column can be read as. One that is read as none of these is added to the case's note. */
export const IMPORT_FIELDS = {
  title: 'Title',
  number: 'Case number',
  court: 'Court',
  judge: 'Judge',
  client: 'Client',
  opposingParty: 'Opposing party',
  status: 'Status',
  note: 'Initial note',
  date: 'Hearing date',
  time: 'Hearing time',
  room: 'Court room',
  purpose: 'Purpose',
  deadline: 'Deadline',
  deadlineText: 'What is due',
  limitation: 'Limitation date',
  petitioner: 'First party',
  respondent: 'Second party',
  description: 'Description',
  numberType: 'Number’s prefix',
  numberYear: 'Number’s year',
  id: 'Planner ID',
  nothing: 'Leave out',
};

export const DEADLINE_FIELDS = ['deadline', 'limitation'];

const mayRepeat = (field) => [...DEADLINE_FIELDS, 'nothing'].includes(field);

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) => headings.split(',').map((heading, rank) => [squash(heading), { field, rank }]))
);

const LONGEST_HEADING = 80;

const knownMeaning = (heading) =>
  heading.length <= LONGEST_HEADING ? MEANINGS.get(squash(heading.replace(/\(.*\)|\[.*\]/, '').replace(/#|\bn[°º]/i, ' no '))) : undefined;

export const fieldNamed = (heading) => knownMeaning(heading)?.field;

export const isBareDate = (heading) => BARE_DATE.includes(squash(heading));

/** How many different fields a row names. */
export const countHeadings = (cells) => new Set(cells.map(fieldNamed).filter(Boolean)).size;

const meaningOf = (heading, holdsDates) => {
  const known = knownMeaning(heading);
  if (isBareDate(heading)) return { field: 'date', rank: RANKS.bare };
  if (known) return DEADLINE_FIELDS.includes(known.field) && !holdsDates() ? undefined : known;
  const words = wordsOf(heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])/g, '$1 $2')).join(' ');
  const field = Object.keys(TELLING_WORDS).find((each) => TELLING_WORDS[each].test(words));
  if (!field || (field === 'date' && BEHIND_US.test(words)) || !holdsDates()) return undefined;
  return { field, rank: RANKS.told - (words.includes('next') ? RANKS.told : 0) };
};

/** The field of each column, where its heading is recognised. `holdsDates(column)` tells whether it could be a column of dates. */
export const matchColumns = (headings, holdsDates) => {
  const meanings = headings.map((heading, column) => meaningOf(heading, () => holdsDates(column)));
  const best = {};
  for (const meaning of meanings) if (meaning && !(best[meaning.field]?.rank <= meaning.rank)) best[meaning.field] = meaning;
  return meanings.map((meaning, column) =>
    meaning && (mayRepeat(meaning.field) || meanings.indexOf(best[meaning.field]) === column) ? meaning.field : undefined
  );
};

/** `fields` with `column` read as `field`, or as none. Another column that had that field loses it. */
export const assignColumn = (fields, column, field) =>
  fields.map((had, at) => {
    if (at === column) return field;
    return had === field && !mayRepeat(field) ? undefined : had;
  });
