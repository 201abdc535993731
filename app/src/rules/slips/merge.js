// The fields of two cases, or two contacts, that are to become one: the `survivor`, which stays, and the `other`.
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';
import { fieldsOf, valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';
import { COURT_RULE_GROUP } from '../entities/parts/courtRules';

/** [{ field, values }] for each document field on which the two differ, the survivor's value first. */
const compare = (survivor, other) => {
  const { singles, groups, quiet } = describeEntity(survivor.entity);
  const [ours, theirs] = [survivor, other].map((record) => fieldsOf(record.entity, record));
  return [...singles, ...Object.keys(groups)]
    .filter((field) => field !== 'merge' && !quiet.includes(field) && !isEqual(ours[field], theirs[field]))
    .map((field) => ({ field, values: [ours[field], theirs[field]] }));
};

// A case with no counting rules of its own has the usual ones, so there a blank is an answer too.
const needsChoice = ({ field, values }) => field in COURT_RULE_GROUP || !values.includes(null);

/** The differences that the user must choose between. A blank is filled from the other side unasked. */
export const choicesOf = (survivor, other) => compare(survivor, other).filter(needsChoice);

export const blanksOf = (survivor, other) => compare(survivor, other).filter((each) => !needsChoice(each) && each.values[0] === null);

/**
 * With the other's value `taken` for these fields: the survivor's `changes`, and [{ field, value }] for what was `notChosen`.
 */
export const combine = (survivor, other, taken) => {
  const { entity } = survivor;
  const { groups, sets, fields } = describeEntity(entity);
  const choices = choicesOf(survivor, other);
  const changes = {};
  for (const { field, values } of [...blanksOf(survivor, other), ...choices.filter((choice) => taken.includes(choice.field))]) {
    for (const name of groups[field] ?? [field]) changes[name] = valuesOfField(entity, field, values[1])[name];
  }
  for (const name of [...sets, 'importedAs']) if (name in fields && other[name]) changes[name] = union(survivor[name], other[name]);
  const notChosen = choices.map(({ field, values }) => ({ field, value: values[taken.includes(field) ? 0 : 1] }));
  return { changes, notChosen: notChosen.filter(({ value }) => value !== null) };
};
