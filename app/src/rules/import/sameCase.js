// Which rows are one case, and which cases the planner has already. Splitting can be mended and merging cannot, so doubt separates.
import { crc32 } from '@exodus/bytes/crc.js';
import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import minBy from 'lodash/minBy';
import { squash, wordsOf } from '../words/text';

// In order of likeness.
const [SEPARATE, DOUBTFUL, SAME] = [0, 1, 2];
// Joined by "|" they are a key, which cases keep in `importedAs`: add to the end only.
const PARTS = ['title', 'number', 'court', 'client', 'opposingParty', 'marks', 'details', 'id'];
const VERSUS = /\S\s+(vs?\.?|v\/s|versus|c[./]|\.\/\.|gegen|contre|contra|contro)\s+\S/i;
// Thousands of cases may be called "Divorce". One that is not looked at stays separate.
const MOST_COMPARED = 8;

/** Only a break between digits counts: 1/123 and 11/23 are two cases, but CV 24 and cv24 are one. Many cases may be "Pending". */
const numberOf = (number) =>
  /\d/.test(number ?? '')
    ? wordsOf(number)
        .join(' ')
        .replace(/(\d) (?=\d)/g, '$1-')
        .replace(/ /g, '')
    : '';

const sumOf = (texts) => (texts.some(Boolean) ? crc32(utf8fromStringLoose(squash(texts.join(' ')))).toString(36) : '');

const withKey = (identity) => ({ ...identity, key: PARTS.map((part) => identity[part]).join('|') });

/**
 * What tells a case from others. A row adds `marks` (the parties, type or year that its title and number do not hold), its other
 * `details` and its `dates`. Those two count only as far as nothing better does.
 */
export const identityOf = (values, { id = '', marks = [], details = [], dates = [] } = {}) => {
  const [title, court, client, opposingParty] = [values.title, values.court, values.client, values.opposingParty].map(squash);
  const number = numberOf(values.number);
  const namesParties = VERSUS.test(values.title);
  const telling = number || (client && namesParties) ? [] : [...details, ...(client || namesParties ? [] : dates)];
  const named = { title: title || (values.title ?? '').replace(/\|/g, '/'), number, court, client, opposingParty, namesParties };
  return withKey({ ...named, marks: sumOf(marks), details: sumOf(telling), id: squash(id) });
};

/** What a case in the planner answers to: the rows that it came from, and what it says now. */
const identitiesOf = (legalCase) => {
  const imported = (legalCase.importedAs ?? []).map((key) => ({ ...Object.fromEntries(key.split('|').map((text, at) => [PARTS[at], text])), key }));
  const { marks = '', details = '', id = '' } = imported[0] ?? {};
  return [...imported, withKey({ ...identityOf(legalCase), marks, details, id })];
};

const compare = (row, other) => {
  const differ = (part) => Boolean(row[part] && other[part]) && row[part] !== other[part];
  const share = (part) => Boolean(row[part]) && row[part] === other[part];
  if (differ('id') || differ('number')) return SEPARATE;
  const otherPeople = ['client', 'opposingParty', 'marks'].some(differ);
  if (share('number')) {
    const disagreements = [differ('title'), differ('court'), otherPeople].filter(Boolean).length;
    if (!disagreements) return SAME;
    return disagreements === 1 || share('court') ? DOUBTFUL : SEPARATE;
  }
  if (!share('title') || otherPeople) return SEPARATE;
  const saysWhose = row.namesParties || share('client');
  return saysWhose && row.number === other.number && !differ('court') && !differ('details') ? SAME : DOUBTFUL;
};

/** A row must be like one of the names of a case in the planner, and like every row that has joined it. */
const likeness = (identity, { known, joined }) =>
  Math.min(
    known ? Math.max(...known.map((other) => compare(identity, other))) : SAME,
    ...joined.slice(0, MOST_COMPARED).map((other) => compare(identity, other))
  );

const shelvesOf = ({ title, number, court, client }) =>
  [number && `${number}|${court}`, number && `${number}`, title && `|${title}|${client}`, title && `|${title}`].filter(Boolean);

/**
 * { groups, questions }. A group is { rows, joined, existing? }: the rows of one case, their identities, and which of `cases` it is.
 * A question is { row, values, other: { id | row, … }, isSame }; `sameAs[row]` answers it with that `id` or `row`.
 */
export function* groupRows(rows, cases, sameAs = {}) {
  const byKey = new Map();
  const shelves = new Map();
  const file = (identity, group) => {
    if (!byKey.has(identity.key)) byKey.set(identity.key, group);
    for (const name of shelvesOf(identity)) shelves.set(name, [group, ...(shelves.get(name) ?? [])].slice(0, MOST_COMPARED));
  };
  const byId = new Map();
  for (const existing of cases) {
    const group = { existing, known: identitiesOf(existing), rows: [], joined: [] };
    byId.set(squash(existing.id), group);
    yield group.known.forEach((identity) => file(identity, group));
  }

  const questions = [];
  const findGroup = ({ row, values, identity }) => {
    const near = [...new Set(shelvesOf(identity).flatMap((name) => shelves.get(name) ?? []))];
    const [same, doubtful] = [SAME, DOUBTFUL].map((level) => near.filter((group) => likeness(identity, group) === level));
    if (same.length === 1) return same[0];
    const asked = minBy(same.length ? same : doubtful, (group) => group.rows[0]?.row ?? 0);
    if (!asked) return undefined;
    const other = asked.existing ?? { row: asked.rows[0].row, ...asked.rows[0].values };
    const isSame = sameAs[row] === (other.id ?? other.row);
    questions.push({ row, values, other, isSame });
    return isSame ? asked : undefined;
  };

  // Rows that are known for certain go first, then those that say most: a bare title would draw every case of that title into one.
  const knownAs = ({ identity }) => byId.get(identity.id) ?? byKey.get(identity.key);
  const turns = [[], [], [], [], []];
  for (const row of rows) yield turns[knownAs(row) ? 0 : 1 + (row.identity.number ? 0 : 2) + (row.identity.client ? 0 : 1)].push(row);
  const groupOf = new Map();
  for (const row of turns.flat()) {
    const group = knownAs(row) ?? findGroup(row) ?? { rows: [], joined: [] };
    if (!group.joined.some(({ key }) => key === row.identity.key)) group.joined.push(row.identity);
    group.rows.push(row);
    groupOf.set(row, group);
    yield file(row.identity, group);
  }

  const groups = new Set();
  for (const row of rows) {
    const group = groupOf.get(row);
    if (!groups.has(group)) group.rows = [];
    group.rows.push(row);
    yield groups.add(group);
  }
  return { groups: [...groups], questions: questions.sort((one, other) => one.row - other.row) };
}
