// What a user can find on a device. Every text that histories type is unique, and so is every date.
import { isLive } from '../../src/rules/documents/record';
import { describeEntity, parentIdOf } from '../../src/rules/entities';
import { listDeleted } from '../../src/services/planner/trash';

export const textsIn = (value) => JSON.stringify(value ?? null).match(/text-\d+\b/g) ?? [];

/** A record's date, and any that another device gave it. */
export const datesOf = (record) => {
  const { dateField } = describeEntity(record.entity);
  return dateField ? [record.date, ...(record.conflicts?.[dateField]?.map(({ value }) => value[0]) ?? [])] : [];
};

/** A text may be copied or moved to another record. A date is that of one record. */
export const dated = (id, date) => `${date} of ${id}`;

export const isText = (value) => value.startsWith('text');

/** A record's texts and dates, those of its conflicts included, and not what an invitation once said. */
export const valuesOf = (record) => [
  ...textsIn({ ...record, conflicts: { ...record.conflicts, fate: null }, dispute: null, invited: null, invitedTo: null }),
  ...datesOf(record).map((date) => dated(record.id, date)),
];

/** { live, shown, deleted }: records by id. `shown` is the live ones that can be reached, and `deleted` what can be brought back. */
export const readScreen = async ({ store }) => {
  const records = (await store.records('SELECT data FROM records')).filter(({ entity }) => entity !== 'device');
  const all = new Map(records.map((record) => [record.id, record]));
  const those = (test) => new Map([...all].filter(([, record]) => test(record)));
  const listed = records.some(({ deletedAt }) => deletedAt) ? (await listDeleted(store, 1000)).map(({ record }) => record.id) : [];

  const isShown = (record) => isLive(record) && (!parentIdOf(record) || isShown(all.get(parentIdOf(record))));
  const canReturn = (record) =>
    Boolean(record?.deletedAt) && (listed.includes(record.id) || canReturn(all.get(parentIdOf(record))) || canReturn(all.get(record.previousId)));
  return { live: those(isLive), shown: those(isShown), deleted: those(canReturn) };
};

export const valuesIn = (...groups) => new Set(groups.flatMap((records) => [...records.values()].flatMap(valuesOf)));
