import findKey from 'lodash/findKey';
import upperFirst from 'lodash/upperFirst';
import { squash, wordsOf } from '../words/text';
import { HEADINGS } from './headings';
import { oneLine } from './values';

// Other headings tell by a word, where their column holds dates.
const TELLING_WORDS = {
  limitation: /\b(limitations?|prescription|verjahrung\w*|prescrizione|prescripcion|time bar(red)?)\b/,
  deadline: /\b(deadlines?|due|last (day|date) (to|for)|cut ?off|echeance|delai|\w*frist(en|ende|ablauf)?|scadenz[ae]|plazo|vencimiento)\b/,
  date: /\b(hearing|(pre)?trial|sentencing|arraignment|listing|listed|adjourned|appearance|sitting|audience|\w*termin|udienza|audiencia|senalamiento|juicio|next (court )?(date|dt))\b/,
  furtherDate: /\b((status|management|scheduling|settlement) conference|c?cmc|ptr|oral argument)\b/,
};
const ABOUT_A_HEARING = /\b(hearing|trial|listing|appearance) (fees?|ends?)\b/;
const BEHIND_US = /\b(last|previous|prev|prior|first|derniere?|letzter?|voriger|ultim[ao]|precedente|anterior)\b/;
// In a list of cases, a bare "Date" is as often the day that each was opened.
const BARE_DATE = ['date', 'datum', 'fecha', 'data'];
// These head the court's number, unless a surer column does.
const OR_REFERENCE = /^((file|matter)(number|no)|(case)?(reference|ref)|caseid|aktenzeichen|az|(no|numero)?(de)?(dossier|expediente))$/;
const WHOSE = {
  counsel:
    /\b(opp\w*|other side s?) (counsel|attorney|solicitor|lawyer|advocate)|\b(geg(en|ner)anwalt|avocat adverse|(abogado|letrado) contrario|avvocato (di )?controparte)/,
  client: /\b(client|mandant|assistit)/,
};
const DETAILS = {
  Email: /\b(e ?mail|courriel|correo)/,
  Phone: /\b(phone|tel|tele(ph|f)on[eo]?|mobile|cell|portable|handy|mobil|cellulare|movil|contact (no|number))\b/,
  Address: /\b(address|adresse|anschrift|direccion|indirizzo)\b/,
};
const SOMEBODY_ELSE = /\b(insur|employer|spouse|wife|husband|parent|guardian|kin|emergency|doctor|gp|adjuster|agent|accountant|bank|landlord)/;
const BARE_DETAIL = /^\w+( mail)?( (no|number|address|id|phone))?( \d)?$/;
const REST_OF_ADDRESS = /^(client )?(city|town|post(al)? ?code|zip( code)?|ville|code postal|ort|plz|citta|cap|ciudad|poblacion|codigo postal)$/;
const RANKS = { told: 100, bare: 200 };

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

const keyOf = (heading) => (heading.length <= LONGEST_HEADING ? squash(heading.replace(/\(.*\)|\[.*\]/, '').replace(/#|\bn[°º]/i, 'no')) : '');

const spacedOut = (heading) => heading.slice(0, LONGEST_HEADING).replace(/([a-z])([A-Z])|_/g, '$1 $2');

const knownMeaning = (heading) => MEANINGS.get(keyOf(heading));

export const fieldNamed = (heading) => knownMeaning(heading)?.field;

export const isBareDate = (heading) => BARE_DATE.includes(squash(heading));

/** How many different fields a row names. */
export const countHeadings = (cells) => new Set(cells.map(fieldNamed).filter(Boolean)).size;

const NO_PURPOSE = /\b(next|date|dt|day|time|and|of|on|to|for|adjourned|listed|listing|court)\b/gi;
const ANY_HEARING = /^(hearing|appearance|sitting|audience|termin|udienza|audiencia|senalamiento)?\d*$/;

/** What a column's heading says that its hearings are for: "Trial date" gives "Trial". */
export const purposeNamed = (heading) => {
  const purpose = oneLine(
    spacedOut(heading)
      .replace(/\(.*\)/, '')
      .replace(NO_PURPOSE, '')
  );
  return knownMeaning(heading) || ANY_HEARING.test(squash(purpose)) ? '' : upperFirst(purpose);
};

/** A bare "Phone" or "City" is that of the person whose column, read as `before`, it follows. */
const detailNamed = (words, before = '') => {
  if (/Address$/.test(before) && REST_OF_ADDRESS.test(words)) return before;
  const person = Object.keys(WHOSE).find((who) => before.startsWith(who));
  const detail = findKey(DETAILS, (pattern) => pattern.test(words));
  const named = findKey(WHOSE, (pattern) => pattern.test(words));
  const bare = person === 'counsel' ? words.replace(/^(counsel|attorney|solicitor)( s)? /, '') : words;
  const whose = named ? !SOMEBODY_ELSE.test(words) && named : BARE_DETAIL.test(bare) && bare.search(DETAILS[detail]) === 0 && person;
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
  if (!field || !holdsDates() || (field === 'date' && ABOUT_A_HEARING.test(words))) return undefined;
  return { field: field === 'date' && BEHIND_US.test(words) ? 'previousDate' : field, rank: words.includes('next') ? 0 : RANKS.told };
};

// Alone, "Last date" may as well be a deadline. "Termine" is one in Italian, and hearings in German.
const BY_COMPANY = new Map([
  ['lastdate', { beside: /^nextdate$/, means: 'previousdate' }],
  ['termine', { beside: /rubrum|akte|mandant|gegner|gericht|^az$/, means: 'termin' }],
]);

const inCompany = (heading, headings) => {
  const { beside, means } = BY_COMPANY.get(keyOf(heading)) ?? {};
  return beside && headings.some((other) => beside.test(keyOf(other))) ? means : heading;
};

/** What a column is when a surer one has taken its field. */
const secondMeaning = (heading, field, holdsDates, best) => {
  // It is the case itself as often as its number.
  if (keyOf(heading) === 'expediente' && !best.title && !best.petitioner) return 'title';
  if (field === 'number' && OR_REFERENCE.test(keyOf(heading))) return 'reference';
  return field === 'date' && !isBareDate(heading) && holdsDates() ? 'furtherDate' : undefined;
};

/** The field of each column, where its heading is recognised. `holdsDates(column)` tells whether it could be a column of dates. */
export const matchColumns = (headings, holdsDates) => {
  const [meanings, best] = [[], {}];
  headings.forEach((heading, column) => {
    const meaning = (meanings[column] = meaningOf(inCompany(heading, headings), () => holdsDates(column), meanings[column - 1]?.field));
    if (meaning && !(best[meaning.field]?.rank <= meaning.rank)) best[meaning.field] = { ...meaning, column };
  });
  const fields = meanings.map((meaning, column) => {
    if (!meaning || mayRepeat(meaning.field) || best[meaning.field].column === column) return meaning?.field;
    const field = secondMeaning(headings[column], meaning.field, () => holdsDates(column), best);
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
