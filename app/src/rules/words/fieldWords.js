// A document's fields and values in the user's words, for choosing between two of them. An entity's `words` gives, by document
// field, a label or `{ label, write(values, context), isProse, picture }`.
// A set whose members are not ids has `writeMember(member, context)`.
import { t } from '@lingui/core/macro';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';
import { FIELD_NAMES, nameOfState } from './fieldNames';
import { describeRange, describeReminder, describeSpan } from './spans';

const writeWhen = (values, { formats }) => describeRange(formats.moment(values), values.lastDate && formats.date(values.lastDate));

/** Fields that mean the same in every entity that has them. */
const COMMON = {
  startsAt: { write: writeWhen },
  dueDate: { write: writeWhen },
  durationMin: { write: ({ durationMin }) => describeSpan(durationMin) },
  reminderOffsetMin: { write: ({ reminderOffsetMin }) => describeReminder(reminderOffsetMin) },
  state: { write: ({ state }) => nameOfState(state) },
  status: { write: ({ status }) => nameOfState(status) },
  text: { isProse: true },
  details: { isProse: true },
};

export const wordsFor = (entity, field) => {
  const [name] = field.split('.');
  const given = [COMMON[name], describeEntity(entity).words()[name]].map((words) => (typeof words === 'string' ? { label: words } : words));
  return Object.assign({ label: FIELD_NAMES[name]?.() ?? name }, ...given);
};

export const titleOf = (record) => describeEntity(record.entity).title(record) || describeEntity(record.entity).name();

const writePlainly = (value, { formats }) => {
  if (typeof value === 'boolean') return value ? t`Yes` : t`No`;
  return /^\d{4}-\d\d-\d\d$/.test(value) ? formats.date(value) : String(value);
};

const nameMember = (id, { related }) => (related[id] ? titleOf(related[id]) : t`one that is deleted`);

/** `context` is `{ formats, localeTag, related, record }`, where `related` holds by id the live records that a value names. */
export const valueInWords = (entity, field, value, context) => {
  const [, memberId] = field.split('.');
  const { write, writeMember = nameMember } = wordsFor(entity, field);
  if (memberId) {
    const name = writeMember(memberId, context);
    return value ? t`With ${name}` : t`Without ${name}`;
  }
  if (field === 'entity') return describeEntity(value).name();
  if (field === 'parent' && value) return context.related[value] ? titleOf(context.related[value]) : t`One that is deleted`;
  const values = valuesOfField(entity, field, value);
  if (!Object.keys(values).length) return t`None`;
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
