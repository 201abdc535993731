import findKey from 'lodash/findKey';
import upperFirst from 'lodash/upperFirst';
import { squash, wordsOf } from '../words/text';
import { oneLine } from './values';

// Each field's headings, the surest first. Either party may be the client, so "Plaintiff" and "Defendant" only make a title.
const HEADINGS = {
  title: `title, case title, case name, matter name, matter title, caption, case caption, style of cause, case style, name of case,
    matter description, case, matter, parties, name, titre, intitule, affaire, nom du dossier, dossier, titel, rubrum, kurzrubrum, akte, titulo,
    asunto, titolo`,
  number: `case number, case no, case num, case nr, docket number, docket no, docket, cause number, cause no, claim number, claim no,
    court file number, court file no, index number, index no, file number, file no, matter number, matter no, case reference, case ref,
    case id, number, reference, ref, numero, no rg, numero rg, rg, aktenzeichen, az, geschaftszeichen, expediente`,
  reference: `our reference, our ref, our ref no, our file, our file no, our file number, firm reference, firm ref, office file no, internal reference,
    internal ref, internal no, file reference, file ref, matter reference, matter ref, matter id, notre reference, nos references, unser zeichen,
    unser aktenzeichen, nuestra referencia, nostro riferimento`,
  numberType: 'case type, type of case, type',
  numberYear: 'case year, year, filing year, annee, jahr, ano, anno',
  court: 'court, court name, tribunal, forum, venue, jurisdiction, juridiction, gericht, juzgado, tribunale',
  judge: 'judge, judge name, presiding judge, assigned judge, judicial officer, magistrate, coram, bench, juge, richter, juez, giudice',
  client: 'client, client name, our client, clients, mandant, mandantin, cliente',
  opposingParty: `opposing party, opposing party name, opposing parties, opposite party, opponent, other side, other party, adverse party,
    counterparty, opposing, opp party, partie adverse, adversaire, gegner, gegenseite, parte contraria, controparte`,
  ourSide: `our side, we act for, acting for, appearing for, we represent, representing, on behalf of, side, client role, client s role, party role,
    qualite, parteirolle`,
  stage: 'stage, case stage, stage of case, current stage, matter stage, phase, stade, verfahrensstand, fase',
  counsel: `opposing counsel, opposing counsel name, opposite counsel, opp counsel, opposing attorney, opposing solicitor, opposing solicitors,
    opposing lawyer, opposing advocate, opposite advocate, opposing firm, opponent s counsel, opponent s solicitor, other side s solicitor,
    other side s solicitors, other side s counsel, avocat adverse, gegenanwalt, abogado contrario, avvocato di controparte`,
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
  previousDate: 'previous date, prev date, previous hearing, last hearing, last hearing date, last date of hearing, ldoh, last heard',
  time: 'hearing time, next hearing time, time of hearing, court time, start time, time, heure, uhrzeit, hora, ora',
  room: 'court room, hearing room, room, room no, room number, salle, saal, sala, aula',
  purpose: 'purpose, hearing purpose, purpose of hearing, hearing type, type of hearing, listed for, objet',
  hearingStatus: 'hearing status, status of hearing, listing status',
  limitation: 'limitation date, limitation, statute of limitations, sol, sol date, prescription, verjahrung, prescrizione',
  deadline: 'deadline, deadline date, next deadline, due date, due, echeance, delai, date limite, frist, fristablauf, plazo, scadenza',
  deadlineText: 'deadline description, deadline type, deadline name, deadline for',
  countingMethod: 'counting method',
  countingRegion: 'counting region',
  id: 'planner id',
};

// Other headings tell by a word, where their column holds dates.
const TELLING_WORDS = {
  limitation: /\b(limitations?|prescription|verjahrung\w*|time bar(red)?)\b/,
  deadline: /\b(deadlines?|due|cut ?off|echeance|delai|\w*frist(en|ende)?)\b/,
  date: /\b(hearing|(pre)?trial|sentencing|arraignment|listing|listed|adjourned|appearance|sitting|audience|\w*termin|udienza|audiencia|next (court )?(date|dt))\b/,
  furtherDate: /\b((status|management|scheduling|settlement) conference|c?cmc|ptr|oral argument)\b/,
};
const BEHIND_US = /\b(last|previous|prev|prior|first|derniere?|letzter?|ultima)\b/;
// In a list of cases, a bare "Date" is as often the day that each was opened.
const BARE_DATE = ['date', 'datum', 'fecha'];
// These head the court's number, unless a surer column does.
const OR_REFERENCE = /^((file|matter)(number|no)|(case)?(reference|ref)|caseid)$/;
const WHOSE = { counsel: /\b(opp\w*|other side s?) (counsel|attorney|solicitor|lawyer|advocate)/, client: /\b(client|mandant)/ };
const DETAILS = {
  Email: /\b(e ?mail|courriel|correo)/,
  Phone: /\b(phone|tel|tele(ph|f)on[eo]?|mobile|cell|portable|handy|contact (no|number))\b/,
  Address: /\b(address|adresse|anschrift|direccion|indirizzo)\b/,
};
const BARE_DETAIL = /^\w+( mail)?( (no|number|address|id|phone))?( \d)?$/;
const REST_OF_ADDRESS = /^(client )?(city|town|post(al)? ?code|zip( code)?|ville|code postal|ort|plz)$/;
const RANKS = { told: 100, bare: 200 };

/** What a column can be read as. One that is read as none of these is added to the case's note. */
export const IMPORT_FIELDS = {
  title: 'Title',
  number: 'Case number',
  reference: 'Our reference',
  court: 'Court',
  judge: 'Judge',
  client: 'Client',
  clientPhone: 'Client’s phone',
  clientEmail: 'Client’s e-mail',
  clientAddress: 'Client’s address',
  ourSide: 'Our side',
  opposingParty: 'Opposing party',
  counsel: 'Opposing counsel',
  counselPhone: 'Counsel’s phone',
  counselEmail: 'Counsel’s e-mail',
  counselAddress: 'Counsel’s address',
  stage: 'Stage',
  status: 'Status',
  note: 'Initial note',
  date: 'Hearing date',
  time: 'Hearing time',
  room: 'Court room',
  purpose: 'Purpose',
  hearingStatus: 'Hearing’s status',
  previousDate: 'Previous hearing',
  furtherDate: 'Further hearing',
  furtherTime: 'Time of the hearing to its left',
  deadline: 'Deadline',
  deadlineText: 'What is due',
  limitation: 'Limitation date',
  petitioner: 'First party',
  respondent: 'Second party',
  description: 'Description',
  numberType: 'Number’s prefix',
  numberYear: 'Number’s year',
  countingMethod: 'Counting rules',
  countingRegion: 'Counting region',
  id: 'Planner ID',
  nothing: 'Leave out',
};

export const DEADLINE_FIELDS = ['deadline', 'limitation'];

export const OTHER_HEARING_FIELDS = ['previousDate', 'furtherDate'];

/** The fields that a case takes as they are written. */
export const CASE_TEXTS = ['reference', 'court', 'judge', 'client', 'opposingParty', 'ourSide', 'stage'];

const MANY_DATES = [...DEADLINE_FIELDS, ...OTHER_HEARING_FIELDS];

const mayRepeat = (field) =>
  [...MANY_DATES, 'furtherTime', 'clientPhone', 'clientAddress', 'counselPhone', 'counselAddress', 'nothing'].includes(field);

const MEANINGS = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) => headings.split(',').map((heading, rank) => [squash(heading), { field, rank }]))
);

const LONGEST_HEADING = 80;

const keyOf = (heading) => (heading.length <= LONGEST_HEADING ? squash(heading.replace(/\(.*\)|\[.*\]/, '').replace(/#|\bn[°º]/i, ' no ')) : '');

const spacedOut = (heading) => heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])|_/g, '$1 $2');

const knownMeaning = (heading) => MEANINGS.get(keyOf(heading));

export const fieldNamed = (heading) => knownMeaning(heading)?.field;

export const isBareDate = (heading) => BARE_DATE.includes(squash(heading));

/** How many different fields a row names. */
export const countHeadings = (cells) => new Set(cells.map(fieldNamed).filter(Boolean)).size;

const NO_PURPOSE = /\b(next|date|dt|day|time|and|of|on|to|for|adjourned|listed|listing|court)\b/gi;
const ANY_HEARING = /^(hearing|appearance|sitting|audience|termin|udienza|audiencia)?\d*$/;

/** What a column's heading says that its hearings are for: "Trial date" gives "Trial". */
export const purposeNamed = (heading) => {
  const purpose = oneLine(
    spacedOut(heading)
      .replace(/\(.*\)/, '')
      .replace(NO_PURPOSE, '')
  );
  return knownMeaning(heading) || ANY_HEARING.test(squash(purpose)) || /^Column \d+$/.test(heading) ? '' : upperFirst(purpose);
};

/** A bare "Phone" or "City" is that of the person whose column, read as `before`, it follows. */
const detailNamed = (words, before = '') => {
  if (before.endsWith('Address') && REST_OF_ADDRESS.test(words)) return before;
  const person = Object.keys(WHOSE).find((who) => before.startsWith(who));
  const detail = findKey(DETAILS, (pattern) => pattern.test(words));
  const whose = findKey(WHOSE, (pattern) => pattern.test(words)) ?? (BARE_DETAIL.test(words) && words.search(DETAILS[detail]) === 0 && person);
  return detail && whose && whose + detail;
};

/** "Trial time" after "Trial date". */
const isTimeOf = (heading, dateHeading) =>
  /time$/.test(keyOf(heading)) && Boolean(purposeNamed(heading)) && squash(purposeNamed(heading)) === squash(purposeNamed(dateHeading));

const meaningOf = (heading, holdsDates, before) => {
  const known = knownMeaning(heading);
  if (isBareDate(heading)) return { field: 'date', rank: RANKS.bare };
  if (known) return MANY_DATES.includes(known.field) && !holdsDates() ? undefined : known;
  const words = wordsOf(spacedOut(heading)).join(' ');
  const detail = detailNamed(words, before);
  if (detail) return { field: detail, rank: RANKS.told };
  const field = findKey(TELLING_WORDS, (pattern) => pattern.test(words));
  if (!field || !holdsDates()) return undefined;
  return { field: field === 'date' && BEHIND_US.test(words) ? 'previousDate' : field, rank: words.includes('next') ? 0 : RANKS.told };
};

/** What a column is when a surer one has taken its field. */
const secondMeaning = (heading, field, holdsDates) => {
  if (field === 'number' && OR_REFERENCE.test(keyOf(heading))) return 'reference';
  return field === 'date' && !isBareDate(heading) && holdsDates() ? 'furtherDate' : undefined;
};

/** The field of each column, where its heading is recognised. `holdsDates(column)` tells whether it could be a column of dates. */
export const matchColumns = (headings, holdsDates) => {
  const [meanings, best] = [[], {}];
  headings.forEach((heading, column) => {
    // Alone, "Last date" may as well be a deadline.
    const said = keyOf(heading) === 'lastdate' && headings.some((other) => keyOf(other) === 'nextdate') ? 'previous date' : heading;
    const meaning = (meanings[column] = meaningOf(said, () => holdsDates(column), meanings[column - 1]?.field));
    if (meaning && !(best[meaning.field]?.rank <= meaning.rank)) best[meaning.field] = { ...meaning, column };
  });
  const fields = meanings.map((meaning, column) => {
    if (!meaning || mayRepeat(meaning.field) || best[meaning.field].column === column) return meaning?.field;
    const field = secondMeaning(headings[column], meaning.field, () => holdsDates(column));
    return field && (mayRepeat(field) || (best[field] ??= { column }).column === column) ? field : undefined;
  });
  return fields.map((field, column) => {
    const time = { date: !best.time && 'time', furtherDate: 'furtherTime' }[fields[column - 1]];
    return time && isTimeOf(headings[column], headings[column - 1]) ? time : field;
  });
};

/** `fields` with `column` read as `field`, or as none. Another column that had that field loses it. */
export const assignColumn = (fields, column, field) =>
  fields.map((had, at) => {
    if (at === column) return field;
    return had === field && !mayRepeat(field) ? undefined : had;
  });
