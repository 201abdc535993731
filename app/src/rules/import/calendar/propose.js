// Which case an event names, and what kind of item it looks like.
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import { tellingWordsOf } from '../../words/parties';
import { fold, squash, wordsOf } from '../../words/text';
import { plannerIdsOf } from '../sameCase';

const VERSUS = ['v', 'vs', 'versus'];
const MOST_SEARCHED = 2000;
// A shorter number could be a room or a date, so it counts only exactly as it is written.
const SHORTEST_LOOSE_NUMBER = 6;

// The first that fits decides: "Trial bundle due" is a deadline, and "Hearing prep" a meeting.
const TELLING_WORDS = [
  ['hearing', /^(?!(file|serve|prep\w*|call|meet\w*)\b)(?!.*\b(for|before|after|with|re|about|to|discuss)\b).* hearing$|\b(calendar|docket) call$/],
  [
    'deadline',
    /\b(deadlines?|due(?! process| diligence)|limitations?|statute runs|cut ?off|expir\w+|last day|^(file|serve|lodge|submit|respond|pay|sol|(reply|opposition|response) to))\b/,
  ],
  ['deadline', /\b(\w*frist|fristablauf|verjahrung|delai|echeance|scadenza|plazo|vence|vencimiento)\b/],
  ['meeting', /\b(meet\w*|call|consult\w*|prep\w*|lunch|interview|deposition|mediation|conference with|rdv|rendez vous|reunion)\b/],
  ['meeting', /\b(\w*besprechung\w*|beratung\w*|telefon(at|termin)|appuntamento|riunione|incontro|cita)\b/],
  [
    'hearing',
    /\b(hearing|\w*trial|court\w*|motion|argument|conference|cmc|sentenc\w+|arraignment|audience|\w*termin|\w*verhandlung|udienza|vista)\b/,
  ],
  [
    'hearing',
    /\b(beweisaufnahme|verkundung|plaidoiries?|mise en etat|refere|delibere|comparizione|juicio|senalamiento|audiencia previa|comparecencia)\b/,
  ],
  ['deadline', /\b(file|filing|serve|schriftsatz|conclusions|deposito|memoria|contestacion)\b/],
  ['hearing', /\b(hrg|msj|bail|plea|mention|ccmc|ptr)\b/],
];
// What follows one of these is only the subject: "Hearing on motion to extend the deadline".
const SUBJECT = / (on|about|re|regarding|to discuss) (?!.* due$).*/;
const OWN_LIFE =
  /\b(dr|doctor|dentist|gp|check ?up|clinic|physio\w*|vet|haircut|birthday|anniversary|wedding|\w*arzt|geburtstag|medecin|anniversaire)\b/;
const THE_PUBLIC = /^(state|people|crown|king|queen|rex|regina|commonwealth|united states|usa)$/;
const BETWEEN_PARTS = /( [-–—·|] |: )/;
const WEIGHTS = { party: 1, title: 1000, number: 1e6 };
// An event that names a party of more cases than this could be any of theirs.
const MOST_NAMESAKES = 100;

/** Words, with letters and digits apart, so that "CV24" is "CV 24". */
const tokensOf = (text) =>
  wordsOf(text).flatMap((word) => {
    if (VERSUS.includes(word)) return 'v';
    return /\d/.test(word) ? word.match(/\d+|\D+/g) : word;
  });

const isOwnLife = (said) =>
  OWN_LIFE.test(said) &&
  !/\b(deposition|mediation|expert|witness)\b/.test(said) &&
  !TELLING_WORDS.some(([kind, words]) => kind !== 'meeting' && words.test(said));

const isTellingNumber = (tokens) => /\d/.test(tokens.join('')) && (tokens.length > 1 || tokens[0].length > 4);

// Stands for the mark between two groups of digits.
const JOINED = 'joined';

/** Whether a number is in a text by itself, and not only inside a longer one or a date. */
const standsIn = (text, tokens) => {
  const [said, number] = [tokensOf(text.replace(/(\d)[-./](?=\d)/g, `$1 ${JOINED} `)), tokens.join(` (${JOINED} )?`)];
  return new RegExp(`(?<!${JOINED}) ${number} (?!${JOINED})`).test(` ${said.join(' ')} `);
};

/** What a lawyer calls a case for short: a side of its title, a party, or the client's surname. */
const partiesOf = ({ title, client = '', opposingParty }) => {
  const named = [...tokensOf(title).join(' ').split(' v '), client, opposingParty].map(tellingWordsOf);
  const surname = tellingWordsOf(client.split(',')[0]).slice(-1);
  const phrases = [...named, surname].map((words) => words.join(' ').replace(/^(in )?re /, ''));
  return [...new Set(phrases)].filter((phrase) => /\D{3}/.test(phrase) && !THE_PUBLIC.test(phrase)).map(tokensOf);
};

/**
 * Gives `find(event)`, which gives { cases, byParty }: the cases that it names best. A number says more than a title, and counts in
 * its description too. A party says least, and a title that is one word, or the client's name, says no more than a party.
 */
function* caseFinder(cases) {
  const names = new Map();
  const lengthsByFirstWord = new Map();
  const add = (tokens, name) => {
    const phrase = tokens.join(' ');
    if (!names.has(phrase)) names.set(phrase, []);
    if (names.get(phrase).length < MOST_NAMESAKES) names.get(phrase).push(name);
    lengthsByFirstWord.set(tokens[0], (lengthsByFirstWord.get(tokens[0]) ?? new Set()).add(tokens.length));
  };
  for (const legalCase of sortBy(cases, 'status')) {
    const title = tokensOf(legalCase.title);
    if (title.length > 1 && title.join('').length > 2 && squash(legalCase.title) !== squash(legalCase.client))
      add(title, { legalCase, weight: WEIGHTS.title * title.length });
    if (legalCase.status === 'active')
      for (const party of partiesOf(legalCase)) add(party, { legalCase, weight: WEIGHTS.party * party.length, isParty: true });
    for (const written of [legalCase.number, legalCase.reference]) {
      const number = tokensOf(written);
      const exactly = number.join('').length < SHORTEST_LOOSE_NUMBER && fold(written);
      if (isTellingNumber(number)) add(number, { legalCase, weight: WEIGHTS.number * number.length, number, exactly });
    }
    yield;
  }

  const score = (scores, text, counts) => {
    const tokens = tokensOf(text);
    const found = new Set();
    tokens.forEach((first, at) =>
      lengthsByFirstWord.get(first)?.forEach((length) => found.add(names.get(tokens.slice(at, at + length).join(' ')) ?? []))
    );
    for (const { legalCase, weight, number } of [...found].flat().filter(counts))
      if (!number || standsIn(text, number)) scores.set(legalCase, (scores.get(legalCase) ?? 0) + weight);
  };

  return ({ summary, location, description }) => {
    const scores = new Map();
    const said = summary.slice(0, MOST_SEARCHED);
    score(scores, said, ({ isParty, exactly }) => !isParty && (!exactly || fold(said).includes(exactly)));
    if (scores.size !== 1) score(scores, `${location}\n${description}`.slice(0, MOST_SEARCHED), ({ number, exactly }) => number && !exactly);
    const byParty = !scores.size;
    if (byParty && !isOwnLife(tokensOf(said).join(' '))) score(scores, said, ({ isParty }) => isParty);
    const [, best] = maxBy([...scores], 1) ?? [];
    const named = [...scores.keys()].filter((legalCase) => scores.get(legalCase) === best);
    const active = named.filter(({ status }) => status === 'active');
    return { cases: active.length ? active : named, byParty };
  };
}

/** For each event, { cases, byParty, isExported }. One that is marked private names none, and an exported item its own. */
export function* nameCases(events, cases) {
  const find = yield* caseFinder(cases);
  const exported = new Map(events.some(({ event }) => event.own) ? cases.flatMap((each) => plannerIdsOf(each).map((id) => [id, each])) : []);
  const named = [];
  for (const { event, problem } of events) {
    const own = exported.get(squash(event.own?.caseId));
    if (problem || event.isPrivate) named.push({ cases: [] });
    else named.push(own ? { cases: [own], isExported: true } : find(event));
    yield;
  }
  return named;
}

/** The one of `kinds` that an event's words tell, if any. The title of its case, which may hold any word, is not listened to. */
export const toldKind = ({ summary, location, categories, isTask }, legalCase, kinds) => {
  if (isTask) return 'deadline';
  const said = ` ${tokensOf(summary.slice(0, MOST_SEARCHED)).join(' ')} `.replace(` ${tokensOf(legalCase?.title).join(' ')} `, ' ').trim();
  const told = (text) => TELLING_WORDS.find(([kind, words]) => kinds.includes(kind) && words.test(text))?.[0];
  const isInCourt = /\b(court\w*|tribunal\w*|\w*gericht|palais|juzgado)\b/.test(fold(location));
  return told(fold(categories.join(' '))) ?? told(said.replace(SUBJECT, '')) ?? told(said) ?? (isInCourt ? 'hearing' : undefined);
};

/** Whether a summary has no word but those that name its case. */
export const namesOnly = (summary, { title, number, reference, client, opposingParty, court, judge }) => {
  const known = new Set(tokensOf(['v', title, number, reference, client, opposingParty, court, judge].join(' ')));
  return tokensOf(summary.slice(0, MOST_SEARCHED)).every((word) => known.has(word));
};

/** "Hearing: Smith v. Roe - costs" as "costs": a summary without the parts that only name its case or its kind. */
export const withoutCase = (summary, { title, number, reference }, kind) => {
  const needless = [title, number, reference, kind, `${title} ${kind}`].map((text) => tokensOf(text).join(' '));
  const pieces = summary.split(BETWEEN_PARTS);
  const kept = pieces.flatMap((piece, at) => (at % 2 || needless.includes(tokensOf(piece).join(' ')) ? [] : [pieces[at - 1], piece]));
  return kept.slice(1).join('');
};
