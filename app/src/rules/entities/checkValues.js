import pick from 'lodash/pick';
import { Refusal } from '../refusal';
import { describeEntity } from './index';

/** Cleaned values, or a Refusal for the first that breaks its rule. With `partial`, only the values given are checked. */
export const checkValues = (entity, values, { partial = false } = {}) => {
  const { fields } = describeEntity(entity);
  const checked = {};
  for (const [name, rule] of Object.entries(partial ? pick(fields, Object.keys(values)) : fields)) {
    const { data, error } = rule.safeParse(values[name]);
    if (error) throw new Refusal(error.issues[0].message, name);
    checked[name] = data;
  }
  return checked;
};
