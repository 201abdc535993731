// The aspects of an item that its History follows. Each is one stored value, which is absent while it is empty.
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import uniqWith from 'lodash/uniqWith';
import { momentKey } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';

/** The user's own words on what became of a hearing. */
export const SAID = ['outcome', 'postponeReason', 'cancelReason'];

const AS_STORED = ['entity', 'caseId', 'lastDate', 'count', 'critical', 'advanceDays', 'advanceDoneFor', 'reviewOn', ...SAID];

/** `values` is a record, or any part of one. An item that is still to happen, or to be done, has no `state`. */
export const aspectsOf = (values) => {
  const aspects = {};
  if (values.date) aspects.date = momentKey(values);
  if (values.done) aspects.state = 'done';
  else if (values.state && values.state !== 'scheduled') aspects.state = values.state;
  for (const name of AS_STORED) if (values[name]) aspects[name] = values[name];
  return aspects;
};

const withValue = (record, field, value) => {
  if (field === 'parent') return { ...record, caseId: value };
  if (field === 'entity') return { ...record, entity: value };
  return { ...omit(record, describeEntity(record.entity).groups[field] ?? [field]), ...valuesOfField(record.entity, field, value) };
};

/** The aspects of a record as each side of its conflict in `field` has them. */
export const rivalAspectsOf = (record, field) => record.conflicts[field].map(({ value }) => aspectsOf(withValue(record, field, value)));

/** `earlier` has the aspects that were shown, then those of any rivals that are gone with them. */
export const changesBetween = (earlier, now) => {
  const changes = {};
  for (const name in Object.assign({}, now, ...earlier)) {
    const others = earlier.map((aspects) => aspects[name]).filter((value) => !isEqual(value, now[name]));
    if (others.length) changes[name] = [now[name] ?? null, ...uniqWith(others.filter(Boolean), isEqual)];
  }
  return changes;
};
