// An item can change its kind. Fields that mean the same under other names are then renamed in all of its edits, so that what another
// device wrote to the old kind meanwhile merges into the new one.
import mapKeys from 'lodash/mapKeys';

/** What each kind calls its date, its title and its place. */
const NAMES = {
  hearing: ['startsAt', 'purpose', 'room'],
  meeting: ['startsAt', 'subject', 'place'],
  personalEntry: ['startsAt', 'title', 'place'],
  deadline: ['dueDate', 'description', 'place'],
  todo: ['dueDate', 'description', 'place'],
};

const MEANINGS = new Map(Object.values(NAMES).flatMap((names) => names.map((name, meaning) => [name, meaning])));

/** In a kind that has them at all. */
export const NEVER_EMPTY = ['parent', 'startsAt', 'dueDate', 'state', 'done', 'critical', 'away', 'shared'];

export const WORDS_OF_SOME_KINDS = ['place', 'listNumber', 'outcome', 'postponeReason', 'cancelReason'];

export const titleFieldOf = (entity) => NAMES[entity][MEANINGS.get('title')];

export const valuesAsKind = (values, entity) => mapKeys(values, (_, field) => NAMES[entity]?.[MEANINGS.get(field)] ?? field);

export const documentAsKind = (document, entity) => ({
  ...document,
  edits: document.edits.map((edit) => ({ ...edit, values: valuesAsKind(edit.values, entity) })),
});
