import { squash } from '../words/text';

// Each field's headings, the surest first. "Plaintiff" and "Defendant" are not among them: either may be the client.
const HEADINGS = {
  title: `title, case title, case name, matter name, matter title, caption, case caption, style of cause, case style, name of case,
    matter description, case, matter, parties, name, titre, affaire, titel, rubrum, titulo, asunto, titolo`,
  number: `case number, case no, case num, case nr, docket number, docket no, docket, cause number, cause no, claim number, claim no,
    court file number, court file no, index number, index no, file number, file no, matter number, matter no, case reference, case ref,
    case id, number, reference, ref, numero, no rg, aktenzeichen, expediente`,
  court: 'court, court name, tribunal, forum, venue, jurisdiction, juridiction, gericht, juzgado, tribunale',
  judge: 'judge, judge name, presiding judge, assigned judge, judicial officer, magistrate, coram, bench, juge, richter, juez, giudice',
  client: 'client, client name, our client, clients, mandant, cliente',
  opposingParty: `opposing party, opposing party name, opposing parties, opposite party, opponent, other side, other party, adverse party,
    counterparty, opposing, opp party, partie adverse, gegner, parte contraria, controparte`,
  status: 'status, case status, matter status, statut, estado, stato',
  note: 'note, notes, initial note, case notes, comments, comment, remarks, notizen, notas',
  date: `hearing date, next hearing date, next hearing, date of hearing, date of next hearing, next date of hearing, hearing date time,
    hearing date and time, next court date, court date, next date, next appearance, hearing, date, date d audience, audience, termin, datum,
    fecha, udienza`,
  time: 'hearing time, next hearing time, time of hearing, court time, start time, time, heure, uhrzeit, hora, ora',
  room: 'court room, hearing room, room, room no, room number, salle, saal, sala, aula',
  purpose: 'purpose, hearing purpose, purpose of hearing, hearing type, type of hearing, listed for, objet',
};

/** What a column can be read as. */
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
};

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) => headings.split(',').map((heading, rank) => [squash(heading), { field, rank }]))
);

const LONGEST_HEADING = 80;

const meaningOf = (heading) =>
  heading.length <= LONGEST_HEADING && MEANINGS.get(squash(heading.replace(/\(.*\)|\[.*\]/, '').replace(/#|\bn°/i, ' no ')));

/** { field: column index } for the headings that are recognised. */
export const matchColumns = (headings) => {
  const best = {};
  headings.forEach((heading, column) => {
    const { field, rank } = meaningOf(heading) || {};
    if (field && !(best[field]?.rank <= rank)) best[field] = { column, rank };
  });
  return Object.fromEntries(Object.entries(best).map(([field, { column }]) => [field, column]));
};

/** The match with `column` read as `field`, or as no field. Whichever column had that field loses it. */
export const assignColumn = (match, column, field) => ({
  ...Object.fromEntries(Object.entries(match).filter(([, taken]) => taken !== column)),
  ...(field && { [field]: column }),
});
