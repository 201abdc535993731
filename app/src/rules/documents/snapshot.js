// A snapshot holds what each live record says, without who wrote it or when:
//   { id, entity, parent, createdAt, values: { [field]: value }, rivals: { [field]: [value] } }
// `rivals` are the losing sides of unsettled conflicts, newest first; a contested deletion is the rival `true` of `deleted`.
// `untold` lists the fields of which an upgraded record cannot say anything. For those with `deletedAt`, see traces.js.
import isEqual from 'lodash/isEqual';
import { describeEntity } from '../entities';
import { parentOf, standingEdits } from './document';
import { PLACE_FIELDS } from './record';

/** The names of devices describe the account, not the planner, so a restore leaves them alone. */
export const NOT_BACKED_UP = 'device';

/** What a field holds when it was cleared, which says the same as never having been set. */
const blankOf = ({ groups, sets }, field) => {
  if (groups[field]) return groups[field].map(() => null);
  return field === 'deleted' || sets.some((name) => field.startsWith(`${name}.`)) ? false : null;
};

const isBlank = (description, field, value) => (!value || Array.isArray(value)) && isEqual(value, blankOf(description, field));

/** Fields are in alphabetical order, so that equal planners give equal text on any device. */
export const toSnapshotRecord = ({ id, entity, document }) => {
  const description = describeEntity(entity);
  const held = new Map();
  for (const { values } of standingEdits(document)) {
    for (const field in values) {
      if (!held.has(field)) held.set(field, [values[field]]);
      else if (!held.get(field).some((value) => isEqual(value, values[field]))) held.get(field).push(values[field]);
    }
  }
  if (held.get('deleted')?.length > 1) held.set('deleted', [false, true]);

  const record = { id, entity, parent: parentOf(document), createdAt: document.createdAt, values: {} };
  for (const field of [...held.keys()].sort()) {
    const [winner, ...rivals] = held.get(field);
    if (!PLACE_FIELDS.includes(field) && !isBlank(description, field, winner)) record.values[field] = winner;
    if (rivals.length) record.rivals = { ...record.rivals, [field]: rivals };
  }
  return record;
};

export const fieldsIn = ({ values, rivals }) => Object.keys(rivals ? { ...values, ...rivals } : values);

/** Every value of a snapshot record's field, winner first. */
export const candidatesOf = (record, field) => [
  (PLACE_FIELDS.includes(field) ? record : record.values)[field] ?? blankOf(describeEntity(record.entity), field),
  ...(record.rivals?.[field] ?? []),
];

/** Whether these counts, by entity, hold anything worth a backup. */
export const holdsRecords = (counts) => Object.keys(counts).some((entity) => ![NOT_BACKED_UP, 'header', 'preferences'].includes(entity));
