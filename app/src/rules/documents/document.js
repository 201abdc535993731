// A document is all that is known of a record (documentText.js has the form in which it is stored and travels):
//   { format, parent, createdAt, seen: { [editor]: seq }, edits: [{ by, seq, at, values: { [field]: value } }], history }
// It keeps every value that nobody has knowingly replaced, so a field edited on two devices at once holds both. Beside those of
// its entity, a document has these fields:
//   parent   once it was moved. Until then it lies under the `parent` that it was made under.
//   entity   once its kind was changed or confirmed
//   spare    once its kind was changed, the values that its kinds needed then, in case one is emptied as a kind that allows that
//   deleted  false, true, or the id of the record above it whose deletion took it along
// An item's `history` has lines by id, which are only ever added: see history/lines.js.
import defaults from 'lodash/defaults';
import isEmpty from 'lodash/isEmpty';
import last from 'lodash/last';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { describeEntity } from '../entities';
import { documentAsKind, neededBy, suitsKind, valuesAsKind } from './kinds';

export const DOCUMENT_FORMAT = 2;

export const newDocument = (parent, createdAt) => ({ format: DOCUMENT_FORMAT, parent, createdAt, seen: {}, edits: [] });

export const hasSeen = (seen, edit) => edit.seq <= (seen[edit.by] ?? 0);

const isSameEdit = (one, other) => one.by === other.by && one.seq === other.seq;

const keepValues = (edits, keeps) =>
  edits
    .map((edit) => ({ ...edit, values: pickBy(edit.values, (value, field) => keeps(edit, field, value)) }))
    .filter((edit) => !isEmpty(edit.values));

/** The value of a field that is shown, or undefined if no edit holds one. */
export const winnerOf = ({ edits }, field) => {
  let winner;
  for (const edit of edits) if (field in edit.values && !(winner?.at > edit.at)) winner = edit;
  return winner?.values[field];
};

const newestOf = (document, field, counts) => editsNewestFirst(document).find(({ values }) => counts(values[field]))?.values[field];

/** Its kind, once that was changed or confirmed. A to-do is one exactly while no device has a date for it. */
export const kindIn = (document) => {
  const kind = winnerOf(document, 'entity');
  if (!kind || !document.edits.some(({ values }) => values.entity === 'todo')) return kind;
  if (!document.edits.some(({ values }) => values.dueDate || values.startsAt)) return 'todo';
  return newestOf(document, 'entity', (rival) => rival && rival !== 'todo') ?? 'deadline';
};

const lastParentOf = (document) => (winnerOf(document, 'parent') !== undefined && newestOf(document, 'parent', Boolean)) || document.parent;

/** An item that has become a personal entry lies under no case. It remembers its last, as another device may hold it to its old kind. */
export const parentOf = (document) => (kindIn(document) === 'personalEntry' ? undefined : lastParentOf(document));

export const sparesOf = (document) => defaults({}, ...editsNewestFirst(document).map(({ values }) => values.spare));

/**
 * Its edits, newest first, as its kind reads them. What only another kind could have stays in the document, for when it is that again.
 * An item that is left without a state is still to happen, and one left without another value that it needs has the spare.
 */
export const standingEdits = (document) => {
  const kind = kindIn(document);
  if (!kind) return editsNewestFirst(document);
  const edits = keepValues(editsNewestFirst(document), (_, field, value) => suitsKind(kind, field, value));
  const needed = { ...pick(sparesOf(document), neededBy(kind)), ...(describeEntity(kind).fields.state && { state: 'scheduled' }) };
  const lacking = pickBy(needed, (_, field) => !edits.some(({ values }) => valuesAsKind(values, kind)[field]));
  return isEmpty(lacking) ? edits : [...edits, { ...last(edits), values: lacking }];
};

const addEdit = (document, stamp, values, replaces) => {
  const kept = keepValues(document.edits, (edit, field, value) => !(field in values && (isSameEdit(edit, stamp) || replaces(edit, field, value))));
  const own = kept.find((edit) => isSameEdit(edit, stamp));
  const others = kept.filter((edit) => edit !== own);
  const rivals = others.filter((edit) => Object.keys(edit.values).some((field) => field !== 'deleted' && field in values));
  const at = Math.max(own?.at ?? stamp.at, ...rivals.map((edit) => edit.at + 1));
  return {
    ...document,
    seen: { ...document.seen, [stamp.by]: stamp.seq },
    edits: [...others, { by: stamp.by, seq: stamp.seq, at, values: { ...own?.values, ...values } }],
  };
};

/**
 * Writes `values` as the edit `stamp` ({ by, seq, at }). Of the values that those fields hold, only the ones for which
 * `replaces(edit, field, value)` is true go. The new values are timed after those that stay, so they win on any clock.
 */
export const editDocument = (document, stamp, given, replaces) => {
  const values = given.parent === null ? { ...given, parent: lastParentOf(document) ?? null } : given;
  const kind = values.entity ?? kindIn(document);
  return kind ? addEdit(documentAsKind(document, kind), stamp, valuesAsKind(values, kind), replaces) : addEdit(document, stamp, values, replaces);
};

const countValues = (edits) => edits.reduce((count, edit) => count + Object.keys(edit.values).length, 0);

const mergeValues = (remote, local) => {
  const heldLocally = (edit, field) => local.edits.some((other) => isSameEdit(edit, other) && field in other.values);
  const kept = keepValues(remote.edits, (edit, field) => !hasSeen(local.seen, edit) || heldLocally(edit, field));
  const ahead = pickBy(local.seen, (seq, by) => !hasSeen(remote.seen, { by, seq }));
  if (isEmpty(ahead) && countValues(kept) === countValues(remote.edits)) return remote;
  return {
    ...remote,
    createdAt: Math.min(remote.createdAt, local.createdAt),
    seen: { ...remote.seen, ...ahead },
    edits: [...kept, ...local.edits.filter((edit) => !hasSeen(remote.seen, edit))],
  };
};

const mergeEdits = (remote, local) => {
  const merged = mergeValues(remote, local);
  const kind = kindIn(merged);
  if (!kind) return merged;
  const theirs = documentAsKind(remote, kind);
  const ofOneKind = mergeValues(theirs, documentAsKind(local, kind));
  return ofOneKind === theirs ? remote : ofOneKind;
};

/**
 * Keeps each value that both sides hold, or that one holds and the other has not seen, and every line of either's history. Returns
 * `remote` itself when `local` adds nothing.
 */
export const mergeDocuments = (remote, local) => {
  const merged = mergeEdits(remote, local);
  const addsLines = Object.keys(local.history ?? {}).some((id) => !remote.history?.[id]);
  return addsLines ? { ...merged, history: { ...local.history, ...remote.history } } : merged;
};

/** On a tie, the edit that reached the server later, which is later in the list, comes first. */
export const editsNewestFirst = (document) => [...document.edits].reverse().sort((one, other) => other.at - one.at);

/** The edits whose deletion of this document still stands. */
export const deletionsOf = (document) => document.edits.filter((edit) => edit.values.deleted);

export const isTombstone = (document) => document.edits.every((edit) => edit.values.deleted !== false) && deletionsOf(document).length > 0;

const nextSeqOf = (document, by, atLeast = 0) => Math.max(atLeast, (document.seen[by] ?? 0) + 1);

/**
 * Revives a tombstone, contested. The edit is named after the deletion that it opposes, so all devices that find it needed make the
 * same one, and a user's answer to any of them answers all.
 */
export const contestDeletion = (document) => {
  const { by, seq, at } = maxBy(deletionsOf(document), 'at');
  return editDocument(document, { by: `~${by}`, seq: nextSeqOf(document, `~${by}`, seq), at }, { deleted: false }, () => false);
};

/** Stands in for a deletion of which nothing is left but that it was made before `at`. */
export const addPurgedDeletion = (document, at) =>
  editDocument(document, { by: '~', seq: nextSeqOf(document, '~'), at }, { deleted: true }, () => false);

export const includesEdit = (edits, edit) => edits.some((other) => isSameEdit(edit, other));

/** Whether it went with another record, in one of that one's `deletions`. */
export const wentIn = (document, deletions) => deletionsOf(document).some((edit) => includesEdit(deletions, edit));

/** Takes deletions back without an edit. `seen` still covers them, so a merge takes them out of every other copy too. */
export const dropDeletions = (document, deletions) => ({
  ...document,
  edits: keepValues(document.edits, (edit, field) => field !== 'deleted' || !includesEdit(deletions, edit)),
});

/** The document as if device `to` had made the edits of device `from`. */
export const reassignEdits = (document, from, to) => ({
  ...document,
  seen: { ...omit(document.seen, from), [to]: Math.max(document.seen[to] ?? 0, document.seen[from]) },
  edits: document.edits.map((edit) => (edit.by === from ? { ...edit, by: to } : edit)),
});
