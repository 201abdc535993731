// A document's fields and values in the user's words, for choosing between two of them.
import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { MINUTES_A_DAY } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity } from '../entities';
import { formatMoney } from '../money/money';
import { plural } from './text';

const LABELS = {
  attendeeIds: 'Attendee',
  caseIds: 'Linked case',
  cancelReason: 'Reason for cancelling',
  currency: 'Default currency',
  durationMin: 'Duration',
  email: 'E-mail',
  isMinutes: 'Minutes of the meeting',
  number: 'Case number',
  offSheet: 'Kept off the daily sheet',
  postponeReason: 'Reason for postponing',
  reminderOffsetMin: 'Reminder',
  room: 'Court room',
  startsAt: 'Date and time',
  state: 'Status',
  tie: 'Tie to a hearing',
};

// Free text, where two versions may each say something that the other lacks.
const PROSE = ['text', 'outcome'];

export const labelOf = (field) => {
  const [name] = field.split('.');
  return LABELS[name] ?? upperFirst(lowerCase(name));
};

export const titleOf = (record) => describeEntity(record.entity).title(record) || upperFirst(describeEntity(record.entity).label);

const UNITS = [
  [MINUTES_A_DAY, 'day'],
  [60, 'hour'],
  [1, 'minute'],
];

const span = (minutes) => {
  const [size, unit] = UNITS.find(([each]) => minutes % each === 0);
  return plural(minutes / size, unit);
};

const moment = (values, { formats }) => formats.moment(values);

const WRITERS = {
  startsAt: moment,
  dueDate: moment,
  date: moment,
  status: ({ status }) => upperFirst(status),
  state: ({ state }) => upperFirst(state),
  durationMin: ({ durationMin }) => span(durationMin),
  reminderOffsetMin: ({ reminderOffsetMin }) => (reminderOffsetMin ? `${span(reminderOffsetMin)} before` : 'At the time'),
  amount: ({ amountMinor, currency, type }, { localeTag }) => `${formatMoney(amountMinor, currency, localeTag)} ${type}`,
  logo: () => 'This logo',
  tie: ({ tiedHearingId, tiedDays }, { formats, related }) => {
    const hearing = related[tiedHearingId] ? `the hearing of ${formats.moment(related[tiedHearingId])}` : 'a deleted hearing';
    return `${plural(Math.abs(tiedDays), 'day')} ${tiedDays < 0 ? 'before' : 'after'} ${hearing}`;
  },
};

/** `context` is `{ formats, localeTag, related }`, where `related` holds by id the records that a value may name. */
export const valueInWords = (entity, field, value, context) => {
  const [name, memberId] = field.split('.');
  if (memberId) {
    const member = context.related[memberId];
    return `${value ? 'With' : 'Without'} ${member ? titleOf(member) : 'one that is deleted'}`;
  }
  const values = valuesOfField(entity, field, value);
  if (!Object.keys(values).length) return 'None';
  if (WRITERS[name]) return WRITERS[name](values, context);
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return Object.values(values).join(', ');
};

/** All versions of a text, oldest first, as one value; or undefined where that makes no sense or would be too long. */
export const combineRivals = (entity, field, rivals) => {
  const texts = rivals.map(({ value }) => value).reverse();
  return PROSE.includes(field) && texts.every(Boolean) ? describeEntity(entity).fields[field].safeParse(texts.join('\n\n')).data : undefined;
};
