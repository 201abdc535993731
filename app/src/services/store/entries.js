// An entry is a document with its place in the store: { key, id, entity, version, document, stored }, where `stored` is the
// record as last saved. User actions, sync and restore all store documents through `saveEntries`.
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import { documentFromText, documentToText } from '../../rules/documents/documentText';
import { toRecord } from '../../rules/documents/record';
import { describeEntity } from '../../rules/entities';
import { linkChains } from './chains';
import { updateIndexes } from './indexes';
import { forRows, IN_LIST } from './sql';

/** Entries from a clause on `records`, tombstones included. */
export const selectEntries = async (db, clause, params) =>
  (await db.all(`SELECT key, id, entity, version, data, document FROM records ${clause}`, params)).map((row) => ({
    key: row.key,
    id: row.id,
    entity: row.entity,
    version: row.version,
    document: documentFromText(row.document),
    stored: JSON.parse(row.data),
  }));

export const loadEntries = async (db, ids) => (ids.length ? selectEntries(db, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]) : []);

/** Calls `visit` with the entries that meet `condition`, a thousand at a time. */
export const forEntries = async (db, condition, params, visit) => {
  for (let after = 0; ;) {
    const entries = await selectEntries(db, `WHERE key > ? AND ${condition} ORDER BY key LIMIT 1000`, [after, ...params]);
    if (!entries.length) return;
    await visit(entries);
    after = entries[entries.length - 1].key;
  }
};

const withRecord = (entry) => ({ entry, record: toRecord(entry) });

const assignKeys = async (tx, entries) => {
  const added = entries.filter((entry) => !entry.key);
  if (!added.length) return;
  let { last } = await tx.get('SELECT coalesce(max(key), 0) AS last FROM records');
  for (const entry of added) entry.key = ++last;
};

/** The indexed columns that an edit can change. */
const placeOf = (record) => {
  const { status, sortKey } = describeEntity(record.entity);
  return [status(record), sortKey(record), record.deletedAt ?? null, record.conflicts || record.contested ? 1 : 0];
};

const contentOf = ({ entry, record }) => [entry.version ?? 0, JSON.stringify(record), entry.text ?? documentToText(entry.document)];

const insertRows = (tx, changes) =>
  forRows(
    tx,
    changes.map(({ entry, record }) => [
      entry.key,
      entry.id,
      entry.entity,
      entry.document.parent ?? null,
      ...placeOf(record),
      ...contentOf({ entry, record }),
    ]),
    (values) => `INSERT OR FAIL INTO records ${values}`
  );

/** SQLite rewrites an index whenever its column is set, even to the same value, so those are set only where they changed. */
const updateRows = async (tx, changes) => {
  const update = (rows, columns) => forRows(tx, rows, (values) => `UPDATE OR FAIL records SET ${columns} FROM (${values}) WHERE key = column1`);
  await update(
    changes.map((change) => [change.entry.key, ...contentOf(change)]),
    '(version, data, document) = (column2, column3, column4)'
  );
  await update(
    changes
      .filter(({ entry, record }) => !isEqual(placeOf(entry.stored), placeOf(record)))
      .map(({ entry, record }) => [entry.key, ...placeOf(record)]),
    '(status, sortKey, deletedAt, review) = (column2, column3, column4, column5)'
  );
};

/** Applies `changes` ({ entry, record }, with no record for one that goes) to the rows and all that is derived from them. */
const applyChanges = async (tx, changes) => {
  const all = await linkChains(tx, changes, async (ids) => (await loadEntries(tx, ids)).map(withRecord));
  const kept = all.filter(({ record }) => record);
  const [existing, added] = partition(kept, ({ entry }) => entry.stored);
  await insertRows(tx, added);
  await updateRows(tx, existing);
  await updateIndexes(tx, all);
  for (const { entry, record } of all) {
    entry.stored = record;
    tx.announce(entry.entity, entry.id);
  }
};

/**
 * Stores documents with their rows and indexes. An entry is either freshly loaded in this transaction or new, with no `key`.
 * A new one that was read from a `text` may bring it along, to be stored as it is.
 */
export const saveEntries = async (tx, entries) => {
  await assignKeys(tx, entries);
  await applyChanges(tx, entries.map(withRecord));
};

/**
 * The order of a push, chosen so that one cut short leaves nothing half told: a hearing ends only once the one that replaces it is
 * on the server, and a case vouches for its items only once they are.
 */
const pushRank = ({ entity, stored }) => {
  if (entity === 'note') return 0;
  if (entity === 'hearing' && (stored.state === 'postponed' || stored.deletedAt)) return 2;
  return entity === 'case' ? 3 : 1;
};

/** Adds saved entries to the ChangeLog under `seq`. A parked one gets another try. */
export const queueEntries = (tx, entries, { seq, at }) =>
  forRows(
    tx,
    entries.map((entry) => [entry.key, pushRank(entry), seq, at]),
    (values) => `REPLACE INTO changeLog (key, rank, seq, createdAt) ${values}`
  );

/** Removes records without trace or tombstone, so other devices are not told. */
export const forgetEntries = async (tx, entries) => {
  const keys = JSON.stringify(entries.map(({ key }) => key));
  await tx.all(`DELETE FROM records WHERE key ${IN_LIST}`, [keys]);
  await applyChanges(
    tx,
    entries.map((entry) => ({ entry }))
  );
  await tx.all(`DELETE FROM changeLog WHERE key ${IN_LIST}`, [keys]);
};
