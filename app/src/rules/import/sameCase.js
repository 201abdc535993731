// Which rows are one case, and which cases the planner has already. A double shows and a wrong merge does not, so doubt separates.
import minBy from 'lodash/minBy';
import { VERSUS } from '../words/parties';
import { joinParts, squash, wordsOf } from '../words/text';
import { brief, sumOf } from './values';

// In order of likeness.
const [SEPARATE, DOUBTFUL, SAME] = [0, 1, 2];
// Joined by "|" they are a key, which cases keep in `importedAs`: add to the end only.
const PARTS = ['title', 'number', 'court', 'client', 'opposingParty', 'marks', 'details', 'id', 'reference'];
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

const withKey = (identity) => ({
  ...identity,
  key: PARTS.slice(0, identity.reference ? undefined : -1)
    .map((part) => identity[part])
    .join('|'),
});

export const namesBothSides = (title) => VERSUS.test(title);

/**
 * What tells a case from others. A row adds `marks` (the parties, type or year that its title and number do not hold), its `note` and
 * `judge`, the `others` of its cells, which have no field, and its `dates`. All but the marks count only as far as nothing better does.
 */
export const identityOf = (values, { id = '', marks = [], note, judge, others = [], dates = [] } = {}) => {
  const [title, court, client, opposingParty] = [values.title, values.court, values.client, values.opposingParty].map(squash);
  const [number, reference] = [values.number, values.reference].map(numberOf);
  const namesParties = namesBothSides(values.title);
  // A reference with no digit may be a file's name, or only its lawyer's initials.
  const rest = [...others, values.reference];
  const telling = client && namesParties ? rest : [note, judge, ...rest, ...(client || namesParties ? [] : dates)];
  const named = { title: title || (values.title ?? '').replace(/\|/g, '/'), number, reference, court, client, opposingParty };
  // The title, however "versus" is spelled in it.
  const caption = namesParties ? squash(values.title.replace(VERSUS, 'v')) : '';
  return withKey({
    ...named,
    caption,
    note: number || reference ? '' : sumOf([note]),
    marks: sumOf(marks),
    details: number || reference ? '' : sumOf(telling),
    id: squash(id),
  });
};

/** What a case in the planner answers to: the rows that it came from, and what it says now. */
const identitiesOf = (legalCase) => {
  const imported = (legalCase.importedAs ?? []).map((key) => ({ ...Object.fromEntries(key.split('|').map((text, at) => [PARTS[at], text])), key }));
  const { marks = '', details = '', id = '' } = imported[0] ?? {};
  return [...imported, withKey({ ...identityOf(legalCase), marks, details, id })];
};

/** The ids that a case has had in the planners that it was exported from, and has here, squashed. */
export const plannerIdsOf = ({ id, importedAs = [] }) =>
  [squash(id), ...importedAs.map((key) => key.split('|')[PARTS.indexOf('id')])].filter(Boolean);

const unpadded = (number) => number.replace(/(^|\D)0+(?=\d)/g, '$1');

/** A case may have come under its reference before the court gave it a number. */
const mayBeRenumbered = (row, other) => row.reference === other.number || unpadded(row.number) === unpadded(other.number);

const compare = (row, other) => {
  const differ = (part) => Boolean(row[part] && other[part]) && row[part] !== other[part];
  const share = (part) => Boolean(row[part]) && row[part] === other[part];
  if (differ('id')) return SEPARATE;
  if (differ('number')) return share('title') && mayBeRenumbered(row, other) ? DOUBTFUL : SEPARATE;
  const otherPeople = ['client', 'opposingParty', 'marks'].some(differ);
  if (share('number') || share('reference')) {
    const disagreements = [differ('title') && !share('caption'), differ('court'), differ('reference'), otherPeople].filter(Boolean).length;
    if (!disagreements || (share('number') && share('reference'))) return SAME;
    return disagreements === 1 || share('court') || share('reference') ? DOUBTFUL : SEPARATE;
  }
  if (otherPeople || differ('reference')) return SEPARATE;
  if (!share('title')) return share('caption') ? DOUBTFUL : SEPARATE;
  const saysWhose = row.caption || share('client');
  return saysWhose && row.number === other.number && !differ('court') && !differ('details') ? SAME : DOUBTFUL;
};

/** A row must be like one of the names of a case in the planner, and like every row that has joined it. */
const likeness = (identity, { known, joined }) =>
  Math.min(
    known ? Math.max(...known.map((other) => compare(identity, other))) : SAME,
    ...joined.slice(0, MOST_COMPARED).map((other) => compare(identity, other))
  );

const shelvesOf = ({ title, caption, number, reference, court, client }) => [
  ...(number ? [`${number}|${court}`, number] : []),
  ...(reference ? [`#${reference}`] : []),
  ...[title, caption !== title && caption].filter(Boolean).flatMap((name) => [`|${name}|${client}`, `|${name}`]),
];

/** A note may change from one list to the next. Within one list, it may be all that tells two cases apart. */
function* tellApartByNotes(rows) {
  const notes = new Map();
  for (const {
    identity: { key, note },
  } of rows)
    yield note && notes.set(key, (notes.get(key) ?? new Set()).add(note));
  for (const row of rows) {
    const { key, details, note } = row.identity;
    yield note && notes.get(key).size > 1 && (row.identity = withKey({ ...row.identity, details: sumOf([details, note]) }));
  }
}

const describeRow = ({ values, noteLines }) => ({
  ...values,
  otherCells: joinParts(...noteLines.slice(0, MOST_COMPARED).map(({ text }) => brief(text))),
});

/**
 * { groups, questions }. A group is { rows, joined, existing? }: the rows of one case, their identities, and which of `cases` it is.
 * A question is { row, values, other: { id | row, … }, isSame }; `sameAs[row]` answers it with that `id` or `row`.
 */
export function* groupRows(rows, cases, sameAs = {}) {
  yield* tellApartByNotes(rows);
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
  const findGroup = (line) => {
    const { row, identity } = line;
    const near = [...new Set(shelvesOf(identity).flatMap((name) => shelves.get(name) ?? []))];
    const [same, doubtful] = [SAME, DOUBTFUL].map((level) => near.filter((group) => likeness(identity, group) === level));
    if (same.length === 1) return same[0];
    const asked = minBy(same.length ? same : doubtful, (group) => group.rows[0]?.row ?? 0);
    if (!asked) return undefined;
    const other = asked.existing ?? { row: asked.rows[0].row, ...describeRow(asked.rows[0]) };
    const isSame = sameAs[row] === (other.id ?? other.row);
    questions.push({ row, values: describeRow(line), other, isSame });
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
