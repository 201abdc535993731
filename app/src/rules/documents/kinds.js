// An item can change its kind. Fields that mean the same under other names are then renamed in all of its edits, so that what another
// device wrote to the old kind meanwhile merges into the new one.
import mapKeys from 'lodash/mapKeys';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { describeEntity } from '../entities';

/** What each kind calls its date, its title and its place. */
const NAMES = {
  hearing: ['startsAt', 'purpose', 'room'],
  meeting: ['startsAt', 'subject', 'place'],
  personalEntry: ['startsAt', 'title', 'place'],
  deadline: ['dueDate', 'description', 'place'],
  todo: ['dueDate', 'description', 'place'],
};

const MEANINGS = new Map(Object.values(NAMES).flatMap((names) => names.map((name, meaning) => [name, meaning])));

const requiredOf = memoize((kind) => {
  const { fields, singles } = describeEntity(kind);
  return pickBy(pick(fields, singles), (rule) => !rule.safeParse(null).success);
});

/** The fields that a kind cannot do without, and has no default for. */
export const neededBy = memoize((kind) => Object.keys(pickBy(requiredOf(kind), (rule) => !rule.safeParse(undefined).success)));

/** Whether a kind's own rules allow what may have been written to another kind: no meeting is postponed, and no deadline undated. */
export const suitsKind = (kind, field, value) => {
  if (field === 'spare') return false;
  if (field === 'parent') return value !== null && kind !== 'personalEntry';
  if (field === 'entity') return (value === 'todo') === (kind === 'todo');
  if (field === describeEntity(kind).dateField) return value !== null;
  return requiredOf(kind)[field]?.safeParse(value).success ?? true;
};

export const WORDS_OF_SOME_KINDS = ['place', 'listNumber', 'outcome', 'postponeReason', 'cancelReason'];

export const titleFieldOf = (entity) => NAMES[entity][MEANINGS.get('title')];

export const valuesAsKind = (values, entity) => mapKeys(values, (_, field) => NAMES[entity]?.[MEANINGS.get(field)] ?? field);

export const documentAsKind = (document, entity) => ({
  ...document,
  edits: document.edits.map((edit) => ({ ...edit, values: valuesAsKind(edit.values, entity) })),
});
