// Edits any field that an entity describes, with a value that the field's own rule accepts, so a new field is played as it is added.
import { describeEntity } from '../../../src/rules/entities';
import { textsIn } from '../screen';
import { doing, oneOf } from './picking';

/** These make sense only with others, so actions of their own write them. */
const STEERED = [
  'date',
  'lastDate',
  'state',
  'status',
  'done',
  'parentType',
  'count',
  'lines',
  'weekend',
  'countingMethod',
  'countingRegion',
  'mergedInto',
  'file',
];

const PICTURES = ['data:image/png;base64,AAAA', 'data:image/png;base64,BBBB'];

export const freeFieldsOf = (entity) => {
  const { fields, groups, dateField, quiet, sets } = describeEntity(entity);
  const others = [...STEERED, ...quiet, ...sets, ...(groups[dateField] ?? [])];
  return Object.keys(fields).filter((name) => !others.includes(name));
};

export const valuesFor = (entity, name, { text, date, number, id }) => {
  const rule = describeEntity(entity).fields[name];
  const { enum: options, anyOf } = rule.toJSONSchema({ unrepresentable: 'any' });
  const tried = options ??
    anyOf?.[0].enum ?? [text, `${text}@example.org`, true, false, number, number + 1, 'EUR', 'GBP', date, id, ...PICTURES, { en: text }];
  return tried.filter((value) => value !== undefined && rule.safeParse(value).success);
};

export const editField = (shown, user, name = oneOf(user, freeFieldsOf(shown.entity))) => {
  const text = user.world.nextText();
  const id = user.pick(({ entity }) => entity === 'contact')?.id;
  const value = valuesFor(shown.entity, name, { text, date: user.world.nextDate(), number: 5 + (user.choice % 60), id }).find(
    (each) => each !== shown[name]
  );
  if (value === undefined) return undefined;
  user.typed.texts.push(...textsIn(value));
  user.typed.others.push(`${name}=${value}`);
  const changes = { [name]: value };
  return doing(user, (draft) => draft.update(shown, changes), { replaces: textsIn(shown[name]), sets: { shown, changes } });
};

export const emptyField = (shown, user) => {
  const { fields, singles } = describeEntity(shown.entity);
  const mayBeEmptied = (name) => singles.includes(name) && shown[name] && fields[name].safeParse(null).success;
  const name = oneOf(user, freeFieldsOf(shown.entity).filter(mayBeEmptied));
  // A successor would inherit it again.
  if (!name || shown.previousId) return undefined;
  user.typed.others.push(name);
  return doing(user, (draft) => draft.update(shown, { [name]: null }), { replaces: textsIn(shown[name]) });
};
