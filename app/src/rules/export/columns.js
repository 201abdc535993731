// The table of each kind of record, from its entity's description, so that no field is ever left out.
import lowerCase from 'lodash/lowerCase';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import { momentKey, wallClockAt } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity, parentIdOf } from '../entities';
import { IMPORT_VALUES } from '../entities/parts/importable';
import { describeStory } from '../hearings/storyWords';
import { labelOfMany } from '../import/values';
import { paymentsOf, unpaidOf } from '../money/fees';
import { describeCurrency } from '../money/money';
import { isSample } from '../sample';
import { titleOf, wordsFor } from '../words/fieldWords';
import { joinParts } from '../words/text';
import { PLACED_FIELDS } from './places';

// Where the words of Needs review, which shows a field with its unit or one member at a time, would not head a column.
const HEADINGS = {
  added: 'Lengthening',
  amountMinor: 'Amount',
  attendeeIds: 'Attendees',
  caseIds: 'Cases',
  coveredById: 'Covered by',
  currency: 'Currency',
  date: 'Date',
  durationMin: 'Duration (minutes)',
  lastDate: 'Last day',
  parentType: 'Kind of record that it is on',
  reminderOffsetMin: 'Reminder (minutes before)',
  snoozedOver: 'Put off over',
  snoozedUntil: 'Put off until',
  state: 'Status',
  unpaid: 'Entered as unpaid',
};
const FREE_STANDING = ['case', 'contact', 'personalEntry', 'header', 'preferences', 'closedDay', 'deadlineSet', 'device'];
const MINUTES_KEPT = 1000;

export const tableName = (entity) => upperFirst(labelOfMany(entity));

const writeMinute = memoize((minute) => momentKey(wallClockAt(minute * 60000)));

export const writeInstant = (ms) => {
  if (writeMinute.cache.size > MINUTES_KEPT) writeMinute.cache.clear();
  return ms && writeMinute(Math.floor(ms / 60000));
};

const writeAmount = ({ amountMinor, currency }) => {
  const { digits } = describeCurrency(currency);
  return (amountMinor / 10 ** digits).toFixed(digits);
};

const plainly = (value) => {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (Array.isArray(value) && value.every((member) => typeof member === 'string')) return value.join('; ');
  return typeof value === 'object' ? JSON.stringify(value) : value;
};

const paymentColumns = (column) => [
  { ...column, read: (entry) => plainly(paymentsOf(entry).map((payment) => `${payment.date} ${writeAmount({ ...entry, ...payment })}`)) },
  { ...column, heading: 'Still unpaid', type: 'amount', read: (entry) => writeAmount({ ...entry, amountMinor: unpaidOf(entry) }) },
];

const takesOnly = (rule, example) => rule.safeParse(example).success && !rule.safeParse('words').success;

const spelledOut = (name) => upperFirst(lowerCase(name)).replace(/ id(s?)$/, ' ID$1');

const columnsOfField = (entity, name, rule) => {
  // A label that comes with its own way of writing the value may turn it round, as "Private" does `shared`.
  const { label, write } = wordsFor(entity, name);
  const heading = HEADINGS[name] ?? (write ? upperFirst(lowerCase(name)) : label);
  const column = { name, heading, read: (record) => plainly(record[name]) };
  if (name === 'amountMinor') return { ...column, type: 'amount', read: writeAmount };
  if (name === 'payments') return paymentColumns(column);
  if (/At$/.test(name) && takesOnly(rule, 1)) return { ...column, type: 'instant', read: (record) => writeInstant(record[name]) };
  if (/Ids?$/.test(name)) {
    const ids = { ...column, heading: spelledOut(name), isBookkeeping: true };
    const read = (record, names) => plainly([record[name] ?? []].flat().flatMap((id) => names.get(id)?.title ?? []));
    return heading.endsWith(' id') ? ids : [{ ...column, read }, ids];
  }
  if (takesOnly(rule, '2031-03-18')) return { ...column, type: 'date' };
  return takesOnly(rule, '09:30') ? { ...column, type: 'time' } : column;
};

const caseIdOf = (record, names) => record.caseId ?? names.get(parentIdOf(record))?.caseId ?? parentIdOf(record);

export const CASE = [
  { heading: 'Case', read: (record, names) => names.get(caseIdOf(record, names))?.title },
  { heading: 'Case number', read: (record, names) => names.get(caseIdOf(record, names))?.number },
];

const ID = { heading: 'Planner ID', read: ({ id }) => id };

/** [placed, later]. A field that is gone leaves an empty column in its place. */
const inPlaces = (entity, columns) => {
  if (!PLACED_FIELDS[entity]) return [columns, []];
  const later = [...columns];
  const take = (name) => {
    const at = later.findIndex((column) => column.name === name);
    return at < 0 ? { heading: spelledOut(name), read: () => undefined } : later.splice(at, 1)[0];
  };
  return [PLACED_FIELDS[entity].split(/\s+/).map(take), later];
};

/**
 * [{ heading, type?, read(record, names) }]. `type` is 'date', 'time', 'instant' or 'amount', whose values are text too. `names` has
 * the `nameOf` each record that may be referred to. What the planner keeps for itself follows what the user typed.
 */
export const columnsOf = memoize((entity) => {
  const { fields, quiet, parentKey } = describeEntity(entity);
  const all = Object.entries(fields).flatMap(([name, rule]) => (IMPORT_VALUES.includes(name) ? [] : columnsOfField(entity, name, rule)));
  const sorted = sortBy(all, ({ name, isBookkeeping }) => Boolean(isBookkeeping) || quiet.includes(name));
  const [placed, later] = inPlaces(entity, sorted);
  const hasParent = !FREE_STANDING.includes(entity);
  const isOnAnything = parentKey !== 'caseId';
  return [
    ...(hasParent ? CASE : []),
    ...(isOnAnything ? [{ heading: 'On', read: (record, names) => names.get(parentIdOf(record))?.title }] : []),
    ...placed,
    { heading: 'Added', type: 'instant', read: ({ createdAt }) => writeInstant(createdAt) },
    { heading: 'Last changed', type: 'instant', read: ({ updatedAt }) => writeInstant(updatedAt) },
    { heading: 'Needs review', read: ({ conflicts, contested }) => (conflicts || contested ? 'Yes' : undefined) },
    { heading: 'Sample', read: (record, names) => (isSample({ id: caseIdOf(record, names) ?? record.id }) ? 'Yes' : undefined) },
    ID,
    ...(hasParent ? [{ heading: isOnAnything ? 'On ID' : 'Case ID', read: parentIdOf }] : []),
    ...later,
  ];
});

/** What other records' rows and events say of this one. */
export const nameOf = (record) => ({
  title: record.date ? `${titleOf(record)}, ${momentKey(record)}` : titleOf(record),
  ...(record.entity === 'case' ? { number: record.number, court: record.court } : { caseId: record.caseId, date: record.date, time: record.time }),
});

export const CONFLICT_COLUMNS = [
  { heading: 'Kind of record', read: ({ record }) => upperFirst(describeEntity(record.entity).label) },
  { heading: 'Record', read: ({ record }) => nameOf(record).title },
  { heading: 'Case', read: ({ record }, names) => CASE[0].read(record, names) },
  { heading: 'Field', read: ({ field }) => field },
  { heading: 'Value', read: ({ write }, names) => write(names) },
  { heading: 'Shown', read: ({ isShown }) => plainly(isShown) },
  { heading: 'Written', type: 'instant', read: ({ at }) => writeInstant(at) },
  { ...ID, read: ({ record }) => record.id },
];

export const PLAIN_FORMATS = { date: String, time: String, moment: momentKey };

const writeRival = (record, field, value, names) => {
  const { entity } = record;
  if (field === 'fate') return joinParts(...Object.values(describeStory(record, value, PLAIN_FORMATS)));
  const [, memberId] = field.split('.');
  if (memberId) return `${value ? 'With' : 'Without'} ${names.get(memberId)?.title ?? memberId}`;
  const values = valuesOfField(entity, field, value);
  const said = columnsOf(entity).filter(({ name }) => name in values);
  return said.map(({ read }) => read(values, names)).join(' ');
};

/** The rows of CONFLICT_COLUMNS: every value on which devices disagree, the one that is shown first. */
export const conflictsOf = (record) => [
  ...Object.entries(record.conflicts ?? {}).flatMap(([field, rivals]) =>
    rivals.map(({ value, at }, index) => ({
      record,
      field: field === 'fate' ? 'What happened' : wordsFor(record.entity, field).label,
      write: (names) => writeRival(record, field, value, names),
      isShown: index === 0,
      at,
    }))
  ),
  ...(record.contested ? [{ record, field: 'Deleted', write: () => 'Deleted on one device', isShown: false, at: record.contested.at }] : []),
];
