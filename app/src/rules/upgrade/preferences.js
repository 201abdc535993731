// Format 1 keeps the default currency in one record of preferences, and the counting rules in another. Both are merged into today's.
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { PREFERENCES_ID } from '../entities/preferences';

/** This merge saw none of the edits, so all of them pass on, once the record is stored: see services/store/lateEdits.js. */
export const upgradePreferences = (document) => ({
  ...document,
  edits: document.edits.map((edit) => ({ ...edit, values: { ...edit.values, merge: [PREFERENCES_ID, {}] } })),
});

const joined = (one, other) => ({
  ...other,
  id: PREFERENCES_ID,
  values: { ...one?.values, ...other.values },
  rivals: { ...one?.rivals, ...other.rivals },
});

/** Gives `join(records, isLast)` for a snapshot's parts, which holds the old records back until the new one's turn in the order of ids. */
export const joinPreferences = () => {
  let waiting;
  return (records, isLast) => {
    const [old, others] = partition(records, { entity: 'preferences' });
    const preferences = old.reduce(joined, waiting);
    const isDue = preferences && (isLast || others.some(({ id }) => id > PREFERENCES_ID));
    waiting = isDue ? undefined : preferences;
    return isDue ? sortBy([...others, preferences], 'id') : others;
  };
};
