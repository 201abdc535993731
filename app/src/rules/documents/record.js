// A record is what screens read: a document's winning values, flat, with empty ones absent.
import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import reject from 'lodash/reject';
import uniq from 'lodash/uniq';
import { describeEntity } from '../entities';
import { deletionsOf, isTombstone, kindIn, parentOf, standingEdits } from './document';
import { WORDS_OF_SOME_KINDS } from './kinds';

/** The fields that say where a record lies and what it is, which no entity describes. */
export const PLACE_FIELDS = ['parent', 'entity'];

/** The document fields that hold a record's values: a group is one field, and so is each member of a set. */
export const fieldsOf = (entity, values) => {
  const { groups, sets, singles } = describeEntity(entity);
  const fields = {};
  for (const name of singles) fields[name] = values[name] ?? null;
  for (const field in groups) {
    const members = groups[field].map((name) => values[name] ?? null);
    fields[field] = members.some((member) => member !== null) ? members : null;
  }
  for (const name of sets) for (const member of values[name] ?? []) fields[`${name}.${member}`] = true;
  return fields;
};

const assignField = (record, { groups, sets, singles }, field, value) => {
  if (value === null) return record;
  if (singles.includes(field)) {
    record[field] = value;
  } else if (groups[field]) {
    groups[field].forEach((name, index) => {
      if ((value[index] ?? null) !== null) record[name] = value[index];
    });
  } else {
    const [name, member] = field.split('.');
    if (sets.includes(name) && value) record[name] = [...(record[name] ?? []), member].sort();
  }
  return record;
};

/** One document field as record values: `startsAt` gives `{ date, time }`. */
export const valuesOfField = (entity, field, value) => assignField({}, describeEntity(entity), field, value);

/** Whether two values of a field say the same, leaving aside bookkeeping that nobody would be asked about. */
export const agree = (entity, field, one, other) => {
  if (PLACE_FIELDS.includes(field)) return one === other;
  const { quiet } = describeEntity(entity);
  return isEqual(omit(valuesOfField(entity, field, one), quiet), omit(valuesOfField(entity, field, other), quiet));
};

const distinctValues = (entity, field, newestFirst) =>
  newestFirst
    .filter((edit) => field in edit.values)
    .map(({ by, at, values }) => ({ value: values[field], by, at }))
    .filter((candidate, index, all) => all.findIndex(({ value }) => agree(entity, field, value, candidate.value)) === index);

/** [field, text] for what another device wrote on an item while that became a kind with no place for it. */
const leftOverIn = (edits, { fields }) =>
  WORDS_OF_SOME_KINDS.filter((field) => !(field in fields)).flatMap((field) =>
    uniq(edits.flatMap(({ values }) => values[field] ?? [])).map((text) => [field, text])
  );

/** Of the version vector, its first editor and those whose edits stand. That tells any value that was shown from one that was not. */
const shownEditors = ({ seen, edits }) => {
  const editors = Object.keys(seen);
  if (editors.length === 1) return seen;
  return pickBy(seen, (_, editor) => editor === editors[0] || edits.some(({ by }) => by === editor));
};

/**
 * The newer value of a field wins. Rival values are in `conflicts[field]`, winner first. A record that was both deleted and
 * edited is live, and `contested`.
 */
export const toRecord = ({ id, entity: lastKnownAs, document }) => {
  const kind = kindIn(document);
  const entity = kind ?? lastKnownAs;
  const parent = parentOf(document);
  const description = describeEntity(entity);
  const newestFirst = standingEdits(document);
  const record = { id, entity, createdAt: document.createdAt, updatedAt: newestFirst[0]?.at, seen: shownEditors(document) };
  if (parent) record[description.parentKey] = parent;
  for (const name of description.sets) record[name] = [];

  const settled = new Set(['deleted']);
  for (const { values } of newestFirst) {
    for (const field in values) {
      if (!settled.has(field)) {
        settled.add(field);
        assignField(record, description, field, values[field]);
      } else if (field !== 'deleted') {
        const rivals = distinctValues(entity, field, newestFirst);
        if (rivals.length > 1) record.conflicts = { ...record.conflicts, [field]: rivals };
      }
    }
  }

  const leftOver = kind && leftOverIn(newestFirst, description);
  if (leftOver?.length) record.leftOver = leftOver;

  const deletions = deletionsOf(document);
  if (deletions.length) {
    // A user's deletion counts before one by Undo import, which Recently deleted would not list.
    const { by, at } = maxBy(reject(deletions, 'values.undoneAt'), 'at') ?? maxBy(deletions, 'at');
    if (isTombstone(document)) record.deletedAt = at;
    else record.contested = { by, at };
  }
  return record;
};

export const isLive = (record) => Boolean(record) && !record.deletedAt;
