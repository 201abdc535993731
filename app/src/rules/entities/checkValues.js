import isObject from 'lodash/isObject';
import isPlainObject from 'lodash/isPlainObject';
import memoize from 'lodash/memoize';
import pick from 'lodash/pick';
import { Refusal } from '../refusal';
import { describeEntity } from './index';

// Most of a record's fields are empty, and an import checks thousands of records. A list is made afresh for each.
const whenAbsent = memoize((rule) => rule.safeParse(undefined));
const isReusable = ({ success, data }) => success && !isObject(data);
const parse = (rule, value) => (value === undefined && isReusable(whenAbsent(rule)) ? whenAbsent(rule) : rule.safeParse(value));

// A key that is undefined would make a value differ from its own stored copy.
const asStored = (value) => (isPlainObject(value) ? JSON.parse(JSON.stringify(value)) : value);

/** Cleaned values, or a Refusal for the first that breaks its rule. With `partial`, only the values given are checked. */
export const checkValues = (entity, values, { partial = false } = {}) => {
  const { fields } = describeEntity(entity);
  const checked = {};
  for (const [name, rule] of Object.entries(partial ? pick(fields, Object.keys(values)) : fields)) {
    const { data, error } = parse(rule, values[name]);
    if (error) throw new Refusal(error.issues[0].message, name);
    checked[name] = asStored(data);
  }
  return checked;
};
