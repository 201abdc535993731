// A document's fields and values in the user's words, for choosing between two of them. An entity's `words` gives, by document
// field, a label or `{ label, write(values, context), isProse, picture }`. A field that it leaves out is worded from its name.
// A set whose members are not ids has `writeMember(member, context)`.
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';
import { describeReminder, describeSpan } from './spans';

const writeWhen = (values, { formats }) =>
  values.lastDate ? `${formats.moment(values)} to ${formats.date(values.lastDate)}` : formats.moment(values);

/** Fields that mean the same in every entity that has them. */
const COMMON = {
  startsAt: { label: 'Date and time', write: writeWhen },
  dueDate: { write: writeWhen },
  durationMin: { label: 'Duration', write: ({ durationMin }) => describeSpan(durationMin) },
  reminderOffsetMin: { label: 'Reminder', write: ({ reminderOffsetMin }) => describeReminder(reminderOffsetMin) },
  state: { label: 'Status', write: ({ state }) => upperFirst(state) },
  status: { write: ({ status }) => upperFirst(status) },
  parent: 'Case',
  entity: 'Kind',
  email: 'E-mail',
  text: { isProse: true },
  details: { isProse: true },
};

export const wordsFor = (entity, field) => {
  const [name] = field.split('.');
  const given = [COMMON[name], describeEntity(entity).words?.[name]].map((words) => (typeof words === 'string' ? { label: words } : words));
  return Object.assign({ label: upperFirst(lowerCase(name)) }, ...given);
};

export const titleOf = (record) => describeEntity(record.entity).title(record) || upperFirst(describeEntity(record.entity).label);

const writePlainly = (value, { formats }) => {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return /^\d{4}-\d\d-\d\d$/.test(value) ? formats.date(value) : String(value);
};

const nameMember = (id, { related }) => (related[id] ? titleOf(related[id]) : 'one that is deleted');

/** `context` is `{ formats, localeTag, related, record }`, where `related` holds by id the live records that a value names. */
export const valueInWords = (entity, field, value, context) => {
  const [, memberId] = field.split('.');
  const { write, writeMember = nameMember } = wordsFor(entity, field);
  if (memberId) return `${value ? 'With' : 'Without'} ${writeMember(memberId, context)}`;
  if (field === 'entity') return upperFirst(describeEntity(value).label);
  if (field === 'parent' && value) return context.related[value] ? titleOf(context.related[value]) : 'One that is deleted';
  const values = valuesOfField(entity, field, value);
  if (!Object.keys(values).length) return 'None';
  if (write) return write(values, context);
  return Object.values(values)
    .map((each) => writePlainly(each, context))
    .join(', ');
};

/** All versions of a text, oldest first, as one value; or undefined where that makes no sense or would be too long. */
export const combineRivals = (entity, field, rivals) => {
  const texts = rivals.map(({ value }) => value).reverse();
  return wordsFor(entity, field).isProse && texts.every(Boolean)
    ? describeEntity(entity).fields[field].safeParse(texts.join('\n\n')).data
    : undefined;
};
