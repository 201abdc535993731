import findLast from 'lodash/findLast';
import intersection from 'lodash/intersection';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { barest, spellOut } from './spellings';
import { wordsOf } from './text';

// Words that do not tell one party from another: company forms, and the small words around a name.
const UNTELLING = new Set(
  `the and of et al ux mr mrs ms dr esq sons inc incorporated corp corporation co company llc llp lllp lp pllc pc na ltd limited plc pty pvt
   gmbh mbh ag kg ug ohg gbr ev se und sa sas sasu sarl eurl sci snc cie spa srl sl bv nv ab oy`.split(/\s+/)
);

export const tellingWordsOf = (party) => wordsOf(party).filter((word) => !UNTELLING.has(word));

// Words that many parties have in their names.
const COMMON = new Set(
  `agency associates association authority bank board capital church city commission corporate council county credit da de del della department der des
   di district du estate financial first general global government group health holding holdings hospital hotel industries insurance international
   la le les management ministry national new office others partners people properties property public republic school service services
   solutions state states trust union united university van von`.split(/\s+/)
);

const isDistinctive = (word) => !COMMON.has(word) && !/^[a-z]$/.test(word);

const wordsOfParty = (name) => tellingWordsOf(name.replace(/[.'’]/g, ''));

/** A comma parts two names, but not in "Roe, Jane". */
const atCommas = (text) => {
  if (!text.includes(',')) return [];
  const parts = text.split(',').filter((part) => wordsOfParty(part).length);
  return parts.length > 2 ? parts : parts.filter((part) => wordsOfParty(part).length > 1);
};

/** [{ name, words, spellings }] for each party that a field may hold. `spellings` lists its words as each way of writing them gives. */
export const partiesIn = (text = '') => {
  const names = text
    .split(/[;\n]/)
    .flatMap((line) => [line, ...line.split(/ (?:and|und|et|&|\+) |\//i).flatMap((part) => [part, ...atCommas(part)])]);
  return uniq(names.map((name) => name.trim()))
    .map((name) => {
      const words = wordsOfParty(name);
      return { name, words, spellings: [words.map(barest), wordsOfParty(spellOut(name))] };
    })
    .filter(({ words }) => words.length > 1 || words.some(isDistinctive));
};

const wholeKeysOf = (words) => [words.join(''), [...words].sort().join('')];

/** Any two fields that `compareParties` finds alike have one of these in common. */
export const partyKeys = (text) =>
  uniq(partiesIn(text).flatMap(({ spellings }) => spellings.flatMap((words) => [...wholeKeysOf(words), ...words.filter(isDistinctive)])));

const liesIn = (words, others) => words.some(isDistinctive) && words.every((word) => others.includes(word));

const inSomeSpelling = (test) => (one, other) => one.spellings.some((words, index) => test(words, other.spellings[index]));

const TESTS = {
  same: (one, other) => !xor(one.words, other.words).length,
  spelling: inSomeSpelling((words, others) => intersection(wholeKeysOf(words), wholeKeysOf(others)).length > 0),
  inside: inSomeSpelling((words, others) => liesIn(words, others) || liesIn(others, words)),
};

/** The ways in which two names are alike, closest first. */
export const LIKENESSES = Object.keys(TESTS);

/** { name, likeness } of the one among the `known` parties that is most like one of those `typed`, if any is. */
export const compareParties = (typed, known) => {
  for (const [likeness, areAlike] of Object.entries(TESTS)) {
    const found = findLast(known, (party) => typed.some((other) => areAlike(party, other)));
    if (found) return { name: found.name, likeness };
  }
};

export const VERSUS = /\s(vs?\.?|v\/s|versus|c[./]|\.\/\.|gegen|contre|contra|contro)\s/i;

/** What a case has as its 'client' or 'opposingParty'. While that is empty, any party of its title may be it, but for the other side's. */
export const namesOn = (legalCase, side) => {
  const { title = '', client, opposingParty } = legalCase;
  if (legalCase[side] || !VERSUS.test(title)) return legalCase[side];
  const [first, , second] = title.split(VERSUS);
  const known = partiesIn(client || opposingParty);
  return [first, second].filter((name) => !compareParties(partiesIn(name), known)).join(';');
};
