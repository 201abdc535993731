// Which case an event names, and what kind of item it looks like.
import maxBy from 'lodash/maxBy';
import { fold, wordsOf } from '../../words/text';

const VERSUS = ['v', 'vs', 'versus'];
const MOST_SEARCHED = 2000;
// A shorter number could be a room or a date, so it counts only exactly as it is written.
const SHORTEST_LOOSE_NUMBER = 6;

// The first that fits decides: "Trial bundle due" is a deadline, and "Hearing prep" a meeting.
const TELLING_WORDS = [
  ['deadline', /\b(deadlines?|due|limitation|expir\w+|last day|file|filing|serve|\w*frist|delai|echeance|scadenza|plazo)\b/],
  ['meeting', /\b(meet\w*|call|consult\w*|prep\w*|lunch|interview|deposition|mediation|conference with|rdv|rendez vous|reunion|besprechung)\b/],
  [
    'hearing',
    /\b(hearing|\w*trial|court\w*|motion|argument|conference|cmc|sentenc\w+|arraignment|audience|\w*termin|\w*verhandlung|udienza|vista)\b/,
  ],
];

/** Words, with letters and digits apart, so that "CV24" is "CV 24". */
const tokensOf = (text) =>
  wordsOf(text).flatMap((word) => {
    if (VERSUS.includes(word)) return 'v';
    return /\d/.test(word) ? word.match(/\d+|\D+/g) : word;
  });

const isTellingNumber = (tokens) => /\d/.test(tokens.join('')) && (tokens.length > 1 || tokens[0].length > 4);

/** Gives `find(event)`, which gives the cases that it names best. A number says more than a title, and counts in its description too. */
function* caseFinder(cases) {
  const names = new Map();
  const lengthsByFirstWord = new Map();
  const add = (tokens, name) => {
    const phrase = tokens.join(' ');
    if (!names.has(phrase)) names.set(phrase, []);
    names.get(phrase).push(name);
    lengthsByFirstWord.set(tokens[0], (lengthsByFirstWord.get(tokens[0]) ?? new Set()).add(tokens.length));
  };
  for (const legalCase of cases) {
    const [title, number] = [tokensOf(legalCase.title), tokensOf(legalCase.number)];
    if (title.join('').length > 2) add(title, { legalCase, weight: title.length });
    const exactly = number.join('').length < SHORTEST_LOOSE_NUMBER && fold(legalCase.number);
    yield isTellingNumber(number) && add(number, { legalCase, weight: 1000 + number.length, isNumber: true, exactly });
  }

  const score = (scores, text, numbersOnly) => {
    const tokens = tokensOf(text);
    const found = new Set();
    tokens.forEach((first, at) =>
      lengthsByFirstWord.get(first)?.forEach((length) => found.add(names.get(tokens.slice(at, at + length).join(' ')) ?? []))
    );
    for (const { legalCase, weight, isNumber, exactly } of [...found].flat())
      if (numbersOnly ? isNumber && !exactly : !exactly || fold(text).includes(exactly)) scores.set(legalCase, (scores.get(legalCase) ?? 0) + weight);
  };

  return ({ summary, location, description }) => {
    const scores = new Map();
    score(scores, summary, false);
    if (scores.size !== 1) score(scores, `${location}\n${description}`.slice(0, MOST_SEARCHED), true);
    const [, best] = maxBy([...scores], 1) ?? [];
    const named = [...scores.keys()].filter((legalCase) => scores.get(legalCase) === best);
    const active = named.filter(({ status }) => status === 'active');
    return active.length ? active : named;
  };
}

/** For each event, the cases that it names. One that is marked private names none. */
export function* nameCases(events, cases) {
  const find = yield* caseFinder(cases);
  const named = [];
  for (const { event, problem } of events) yield named.push(problem || event.isPrivate ? [] : find(event));
  return named;
}

/** One of `kinds`. The case's own title, which may hold any word, is not listened to. */
export const guessKind = ({ summary, location, categories, isTask, start }, legalCase, kinds) => {
  const said = ` ${tokensOf(summary).join(' ')} `.replace(` ${tokensOf(legalCase.title).join(' ')} `, ' ');
  const told = (text) => TELLING_WORDS.find(([kind, words]) => kinds.includes(kind) && words.test(text))?.[0];
  const inCourt = /\b(court\w*|tribunal\w*|\w*gericht|palais)\b/.test(fold(location)) && 'hearing';
  if (isTask) return 'deadline';
  return (
    told(fold(categories.join(' '))) || told(said) || inCourt || (kinds.includes('meeting') && 'meeting') || (start.isDate ? 'deadline' : 'hearing')
  );
};
