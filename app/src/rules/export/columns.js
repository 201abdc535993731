// The table of each kind of record, from its entity's description, so that no field is ever left out.
import { t } from '@lingui/core/macro';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import { momentKey, wallClockAt } from '../calendar/dates';
import { valuesOfField } from '../documents/record';
import { describeEntity, parentIdOf } from '../entities';
import { IMPORT_VALUES } from '../entities/parts/importable';
import { describeStory } from '../hearings/storyWords';
import { paymentsOf, unpaidOf } from '../money/fees';
import { describeCurrency } from '../money/money';
import { isSample } from '../sample';
import { titleOf, wordsFor } from '../words/fieldWords';
import { joinParts } from '../words/text';
import { PLACED_FIELDS } from './places';
import { HEADINGS, ID_HEADINGS, TABLE_NAMES, writeCode } from './words';

const FREE_STANDING = ['case', 'contact', 'personalEntry', 'header', 'preferences', 'closedDay', 'deadlineSet', 'device'];
const CODED = ['status', 'state', 'type'];
const MINUTES_KEPT = 1000;

export const tableName = (table) => TABLE_NAMES[table]();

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
  if (typeof value === 'boolean') return value ? t`Yes` : t`No`;
  if (Array.isArray(value) && value.every((member) => typeof member === 'string')) return value.join('; ');
  return typeof value === 'object' ? JSON.stringify(value) : value;
};

const paymentColumns = (column) => [
  { ...column, read: (entry) => plainly(paymentsOf(entry).map((payment) => `${payment.date} ${writeAmount({ ...entry, ...payment })}`)) },
  { ...column, heading: t`Still unpaid`, type: 'amount', read: (entry) => writeAmount({ ...entry, amountMinor: unpaidOf(entry) }) },
];

const takesOnly = (rule, example) => rule.safeParse(example).success && !rule.safeParse('words').success;

const columnsOfField = (entity, name, rule) => {
  const heading = HEADINGS[name]?.() ?? wordsFor(entity, name).label;
  const column = { name, heading, read: (record) => plainly(record[name]) };
  if (CODED.includes(name)) return { ...column, read: (record) => writeCode(record[name]) };
  if (name === 'amountMinor') return { ...column, type: 'amount', read: writeAmount };
  if (name === 'payments') return paymentColumns(column);
  if (/At$/.test(name) && takesOnly(rule, 1)) return { ...column, type: 'instant', read: (record) => writeInstant(record[name]) };
  if (ID_HEADINGS[name]) {
    const ids = { ...column, heading: ID_HEADINGS[name](), isBookkeeping: true };
    const read = (record, names) => plainly([record[name] ?? []].flat().flatMap((id) => names.get(id)?.title ?? []));
    return HEADINGS[name] ? [{ ...column, read }, ids] : ids;
  }
  if (takesOnly(rule, '2031-03-18')) return { ...column, type: 'date' };
  return takesOnly(rule, '09:30') ? { ...column, type: 'time' } : column;
};

const caseIdOf = (record, names) => record.caseId ?? names.get(parentIdOf(record))?.caseId ?? parentIdOf(record);

export const caseTitleOf = (record, names) => names.get(caseIdOf(record, names))?.title;

export const caseColumns = () => [
  { heading: t`Case`, read: caseTitleOf },
  { heading: t`Case number`, read: (record, names) => names.get(caseIdOf(record, names))?.number },
];

const idColumn = () => ({ heading: t`Planner ID`, isOwnId: true, read: ({ id }) => id });

/** [placed, later]. A field that is gone leaves an empty column in its place. */
const inPlaces = (entity, columns) => {
  if (!PLACED_FIELDS[entity]) return [columns, []];
  const later = [...columns];
  const take = (name) => {
    const at = later.findIndex((column) => column.name === name);
    return at < 0 ? { heading: HEADINGS[name](), read: () => undefined } : later.splice(at, 1)[0];
  };
  return [PLACED_FIELDS[entity].split(/\s+/).map(take), later];
};

/**
 * [{ heading, type?, read(record, names) }]. `type` is 'date', 'time', 'instant' or 'amount', whose values are text too. `names` has
 * the `nameOf` each record that may be referred to. What the planner keeps for itself follows what the user typed.
 */
export const columnsOf = (entity) => {
  const { fields, quiet, parentKey } = describeEntity(entity);
  const all = Object.entries(fields).flatMap(([name, rule]) => (IMPORT_VALUES.includes(name) ? [] : columnsOfField(entity, name, rule)));
  const sorted = sortBy(all, ({ name, isBookkeeping }) => Boolean(isBookkeeping) || quiet.includes(name));
  const [placed, later] = inPlaces(entity, sorted);
  const hasParent = !FREE_STANDING.includes(entity);
  const isOnAnything = parentKey !== 'caseId';
  return [
    ...(hasParent ? caseColumns() : []),
    ...(isOnAnything
      ? [{ heading: t({ message: 'On', context: 'the record that a note is on' }), read: (record, names) => names.get(parentIdOf(record))?.title }]
      : []),
    ...placed,
    { heading: t({ message: 'Added', context: 'when it was added' }), type: 'instant', read: ({ createdAt }) => writeInstant(createdAt) },
    { heading: t`Last changed`, type: 'instant', read: ({ updatedAt }) => writeInstant(updatedAt) },
    { heading: t`Needs review`, read: ({ conflicts, contested }) => (conflicts || contested ? t`Yes` : undefined) },
    { heading: t`Sample`, read: (record, names) => (isSample({ id: caseIdOf(record, names) ?? record.id }) ? t`Yes` : undefined) },
    idColumn(),
    ...(hasParent ? [{ heading: isOnAnything ? t`On ID` : t`Case ID`, read: parentIdOf }] : []),
    ...later,
  ];
};

/** What other records' rows and events say of this one. */
export const nameOf = (record) => ({
  title: record.date ? `${titleOf(record)}, ${momentKey(record)}` : titleOf(record),
  ...(record.entity === 'case' ? { number: record.number, court: record.court } : { caseId: record.caseId, date: record.date, time: record.time }),
});

export const conflictColumns = () => [
  { heading: t`Kind of record`, read: ({ record }) => describeEntity(record.entity).name() },
  { heading: t`Record`, read: ({ record }) => nameOf(record).title },
  { heading: t`Case`, read: ({ record }, names) => caseTitleOf(record, names) },
  { heading: t`Field`, read: ({ nameField }) => nameField() },
  { heading: t`Value`, read: ({ write }, names) => write(names) },
  { heading: t`Shown`, read: ({ isShown }) => plainly(isShown) },
  { heading: t({ message: 'Written', context: 'when it was written' }), type: 'instant', read: ({ at }) => writeInstant(at) },
  { ...idColumn(), read: ({ record }) => record.id },
];

export const PLAIN_FORMATS = { date: String, time: String, moment: momentKey };

const writeRival = (record, field, value, names) => {
  const { entity } = record;
  if (field === 'fate') return joinParts(...Object.values(describeStory(record, value, PLAIN_FORMATS)));
  const [, memberId] = field.split('.');
  if (memberId) {
    const name = names.get(memberId)?.title ?? memberId;
    return value ? t`With ${name}` : t`Without ${name}`;
  }
  const values = valuesOfField(entity, field, value);
  const said = columnsOf(entity).filter(({ name }) => name in values);
  return said.map(({ read }) => read(values, names)).join(' ');
};

/** The rows of `conflictColumns`: every value on which devices disagree, the one that is shown first. */
export const conflictsOf = (record) => [
  ...Object.entries(record.conflicts ?? {}).flatMap(([field, rivals]) =>
    rivals.map(({ value, at }, index) => ({
      record,
      nameField: () => (field === 'fate' ? t`What happened` : wordsFor(record.entity, field).label),
      write: (names) => writeRival(record, field, value, names),
      isShown: index === 0,
      at,
    }))
  ),
  ...(record.contested
    ? [{ record, nameField: () => t`Deleted`, write: () => t`Deleted on one device`, isShown: false, at: record.contested.at }]
    : []),
];
