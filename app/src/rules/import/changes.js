// What a file would change in what the planner has. Each change is offered with a tick, and is one of:
//   { record, field, values }  new values for one document field of a record; the field 'when' is all that says when an item is
//   { addition }               something new for a case or an item, as { entity, values }
// It also has a `key`, the title that it is `about`, whether it is `ticked`, and perhaps the key of another that it `excludes`.
import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { addDays, daysBetween } from '../calendar/dates';
import { describeEntity } from '../entities';
import { squash } from '../words/text';

const WHEN = ['date', 'time', 'lastDate', 'durationMin'];
// Elsewhere, other capitals or punctuation are no change.
const EXACT = [...WHEN, 'email'];

const saysTheSame = (name, had, given) =>
  (had ?? null) === given || (typeof had === 'string' && !EXACT.includes(name) && Boolean(given) && squash(had) === squash(given));

const fieldOf = (entity, name) => {
  const { groups } = describeEntity(entity);
  return WHEN.includes(name) ? 'when' : (Object.keys(groups).find((field) => groups[field].includes(name)) ?? name);
};

/** What runs over several days keeps their number, where the file gives only its first. */
const keepingLength = ({ date, lastDate }, values) =>
  lastDate && values.date && values.lastDate === undefined ? { ...values, lastDate: addDays(values.date, daysBetween(date, lastDate)) } : values;

/** The changes that the `given` values make to a record. What the file leaves empty changes nothing, and only a filled blank `isSafe`. */
export const differences = (record, given) => {
  const values = keepingLength(record, given);
  const changed = Object.keys(values).filter((name) => ![undefined, ''].includes(values[name]) && !saysTheSame(name, record[name], values[name]));
  return Object.entries(groupBy(changed, (name) => fieldOf(record.entity, name))).map(([field, names]) => ({
    // With the old values in it, a tick does not pass to a value that arrives from another device before the import runs.
    key: JSON.stringify([record.id, pick(record, names), pick(values, names)]),
    record,
    field,
    values: pick(values, names),
    isSafe: names.every((name) => record[name] === undefined),
  }));
};

/** `ticks` has the user's answers by key. A change that has none is ticked if it `isSafe`. */
export const isTicked = ({ key, excludes, isSafe }, ticks = {}) => !ticks[excludes] && (ticks[key] ?? Boolean(isSafe));

export const isAboutDate = ({ field, addition }) => ['when', 'state', 'done'].includes(field) || Boolean(addition?.values.date);

/** By what they are about. A date that waits for a tick matters most, so its case comes first. */
const inOrder = (changes) => sortBy(groupBy(changes, 'about'), (some) => !some.some((change) => !change.isSafe && isAboutDate(change))).flat();

/** Gathers the changes of one import. */
export const openChanges = (ticks) => {
  const [changes, edits] = [new Map(), new Map()];

  /** Writes to a record unasked. `links` is that of `writeImport`. */
  const edit = (record, values, links) => {
    const earlier = edits.get(record.id);
    edits.set(record.id, { record, values: { ...earlier?.values, ...values }, links: { ...earlier?.links, ...links } });
  };

  /** Tells whether it is ticked. If so, its `values` are written; an addition is for the caller to make. */
  const offer = (change) => {
    const ticked = isTicked(change, ticks);
    changes.set(change.key, { ...change, ticked });
    if (ticked && change.values) edit(change.record, change.values);
    return ticked;
  };

  /** Makes a record answer to these rows or events from now on. */
  const remember = (record, keys) => {
    const known = edits.get(record.id)?.values.importedAs ?? record.importedAs ?? [];
    const importedAs = union(known, keys);
    if (importedAs.length > known.length) edit(record, { importedAs });
  };

  return { offer, edit, remember, list: () => ({ changes: inOrder([...changes.values()]), edits: [...edits.values()] }) };
};
