// What a user can find on a device. Every text that histories type is unique, and so is every date.
import difference from 'lodash/difference';
import map from 'lodash/map';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import { documentFromText } from '../../src/rules/documents/documentText';
import { isLive, toRecord } from '../../src/rules/documents/record';
import { describeEntity, parentIdOf } from '../../src/rules/entities';
import { isWithdrawn } from '../../src/rules/hearings';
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

/** Whether it is a note in which the planner keeps what a merge or a change of kind left over. */
export const isQuoting = ({ entity, text, conflicts }) => entity === 'note' && ![text, ...map(conflicts?.text, 'value')].every(isText);

/** A record's texts and dates, those of its conflicts included, and not what an invitation once said or a working quotes. */
export const valuesOf = memoize((record) => [
  ...textsIn({
    ...record,
    conflicts: { ...record.conflicts, fate: null, counting: null },
    working: null,
    dispute: null,
    invited: null,
    invitedTo: null,
    ofSeries: null,
    seriesChanges: null,
  }),
  ...datesOf(record).map((date) => dated(record.id, date)),
]);
valuesOf.cache = new WeakMap();

/** The dates that a hearing has only where it is withdrawn. */
const withdrawnDatesIn = ({ edits }) =>
  difference(...partition(map(edits, 'values'), isWithdrawn).map((fates) => fates.flatMap(({ startsAt }) => startsAt?.[0] ?? [])));

const readRow = ({ id, entity, data, document }) => {
  const read = documentFromText(document);
  const [record, own] = [JSON.parse(data), { ...toRecord({ id, entity, document: read }), seen: read.seen }];
  const lines = Object.entries(read.history ?? {}).map((line) => JSON.stringify(line));
  // Nobody is asked when a withdrawn hearing would have been. Its rival dates are in its History.
  return {
    data,
    document,
    own,
    lines,
    withdrawnDates: own.entity === 'hearing' ? withdrawnDatesIn(read) : [],
    record: isWithdrawn(record) ? { ...record, conflicts: own.conflicts } : record,
  };
};

/** A row that has not changed since the device's last reading gives the same objects. */
const readRows = async ({ store, lastRead }) =>
  (await store.all(`SELECT id, entity, version, data, document FROM records WHERE entity != 'device'`)).map((row) => {
    const last = lastRead.get(row.id);
    if (last?.data !== row.data || last.document !== row.document) lastRead.set(row.id, readRow(row));
    return { ...lastRead.get(row.id), version: row.version };
  });

/**
 * { live, shown, deleted, own }: records by id. `shown` is the live ones that can be reached, and `deleted` what can be brought back.
 * `own` is all of them, without what they take from other records. `lines` has the History of each, and `unsent` the ids that the
 * server has never confirmed.
 */
const readAnew = async (device) => {
  const { store } = device;
  const rows = await readRows(device);
  const records = rows.map(({ record }) => record);
  const all = new Map(records.map((record) => [record.id, record]));
  const those = (test) => new Map([...all].filter(([, record]) => test(record)));
  const listed = records.some(({ deletedAt }) => deletedAt) ? (await listDeleted(store, 1000)).map(({ record }) => record.id) : [];

  const isShown = (record) => isLive(record) && (!parentIdOf(record) || isShown(all.get(parentIdOf(record))));
  const canReturn = (record) =>
    Boolean(record?.deletedAt) &&
    (listed.includes(record.id) ||
      [parentIdOf(record), record.previousId, isWithdrawn(record) && record.afterId].some((id) => canReturn(all.get(id))));
  return {
    live: those(isLive),
    shown: those((record) => isShown(record) && !record.mergedInto),
    deleted: those(canReturn),
    own: new Map(rows.map(({ own }) => [own.id, own])),
    unsent: new Set(rows.filter(({ version }) => !version).map(({ own }) => own.id)),
    withdrawnDates: new Map(rows.map(({ own, withdrawnDates }) => [own.id, withdrawnDates])),
    lines: new Map(rows.map(({ own, lines }) => [own.id, lines])),
  };
};

export const readScreen = async (device) => {
  const { changes } = await device.store.get('SELECT total_changes() AS changes');
  if (device.lastScreen?.changes !== changes) device.lastScreen = { ...(await readAnew(device)), changes };
  return device.lastScreen;
};

export const valuesIn = (...groups) => new Set(groups.flatMap((records) => [...records.values()].flatMap(valuesOf)));
