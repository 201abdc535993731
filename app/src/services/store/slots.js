// A slot is a document with its place in the store: { key, id, entity, version, document, stored }, where `stored` is the
// record as last saved. User actions, sync and restore all store documents through `saveSlots`.
import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';
import { documentFromText, documentToText } from '../../rules/documents/documentText';
import { toRecord } from '../../rules/documents/record';
import { describeEntity, parentIdOf } from '../../rules/entities';
import { DERIVATIONS, writeRulesOf } from '../derived';
import { forRows, IN_LIST } from './sql';
import { beginStint } from './stamps';

const [LINKS, UPDATES] = ['link', 'update'].map((step) => Object.values(DERIVATIONS).flatMap((derivation) => derivation[step] ?? []));

const slotsFrom = async (db, source, params) =>
  (await db.all(`SELECT key, id, entity, version, data, document FROM ${source}`, params)).map((row) => ({
    key: row.key,
    id: row.id,
    entity: row.entity,
    version: row.version,
    document: documentFromText(row.document),
    stored: JSON.parse(row.data),
  }));

/** Slots from a clause on `records`, tombstones included. */
export const selectSlots = (db, clause, params) => slotsFrom(db, `records ${clause}`, params);

export const loadSlots = async (db, ids) => (ids.length ? selectSlots(db, `WHERE id ${IN_LIST}`, [JSON.stringify(ids)]) : []);

/** Calls `visit` with the slots of `table` that meet `condition`, a few hundred at a time. */
export const forSlotsIn = async (db, table, condition, params, visit) => {
  for (let after = 0; ;) {
    const slots = await slotsFrom(db, `${table} WHERE key > ? AND ${condition} ORDER BY key LIMIT 200`, [after, ...params]);
    if (!slots.length) return;
    await visit(slots);
    after = slots[slots.length - 1].key;
  }
};

export const forSlots = (db, ...rest) => forSlotsIn(db, 'records', ...rest);

/** These slots and their descendants. */
export const selectFamily = async (db, roots) => {
  let members = roots;
  for (let parents = roots; parents.length; members = members.concat(parents))
    parents = await selectSlots(db, `WHERE parentId ${IN_LIST}`, [JSON.stringify(parents.map(({ id }) => id))]);
  return members;
};

/** Its parent and the record that it follows, neither of which may be deleted while it is live. */
export const idsAbove = (slot) => {
  const record = slot.stored ?? toRecord(slot);
  return [parentIdOf(record), writeRulesOf(record.entity).follows?.(record)].filter(Boolean);
};

const changeOf = (slot, after) => ({ key: slot.key, id: slot.id, entity: slot.entity, before: slot.stored, after, slot });

const rederive = (slot) => {
  const after = toRecord(slot);
  slot.entity = after.entity;
  return changeOf(slot, after);
};

/** To what is derived, a change of kind is one record that goes and another that comes. */
const byKind = (change) =>
  change.before && change.before.entity !== change.entity
    ? [
        { ...change, entity: change.before.entity, after: undefined },
        { ...change, before: undefined },
      ]
    : change;

const assignKeys = async (tx, slots) => {
  const added = slots.filter((slot) => !slot.key);
  if (!added.length) return;
  let { last } = await tx.get('SELECT coalesce(max(key), 0) AS last FROM records');
  for (const slot of added) slot.key = ++last;
};

/** The indexed columns that an edit can change. */
const placeOf = (record) => {
  const { status, sortKey } = describeEntity(record.entity);
  return [
    record.entity,
    parentIdOf(record) ?? null,
    status(record),
    sortKey(record),
    record.deletedAt ?? null,
    record.conflicts || record.contested ? 1 : 0,
  ];
};

const contentOf = ({ slot, after }) => [slot.version ?? 0, JSON.stringify(after), slot.text ?? documentToText(slot.document)];

const insertRows = (tx, changes) =>
  forRows(
    tx,
    changes.map((change) => [change.key, change.id, ...placeOf(change.after), ...contentOf(change)]),
    (values) => `INSERT OR FAIL INTO records ${values}`
  );

/** SQLite rewrites an index whenever its column is set, even to the same value, so those are set only where they changed. */
const updateRows = async (tx, changes) => {
  const update = (rows, columns) => forRows(tx, rows, (values) => `UPDATE OR FAIL records SET ${columns} FROM (${values}) WHERE key = column1`);
  await update(
    changes.map((change) => [change.key, ...contentOf(change)]),
    '(version, data, document) = (column2, column3, column4)'
  );
  await update(
    changes.filter(({ slot, after }) => !isEqual(placeOf(slot.stored), placeOf(after))).map(({ key, after }) => [key, ...placeOf(after)]),
    '(entity, parentId, status, sortKey, deletedAt, review) = (column2, column3, column4, column5, column6, column7)'
  );
};

/** Applies `changes` to the rows and to all that is derived from them. */
const applyChanges = async (tx, given) => {
  if (!given.length) return;
  const linked = [...given];
  const finishers = [];
  const include = async (ids) => {
    if (!ids.length) return;
    const included = new Set(linked.map(({ id }) => id));
    const missing = ids.filter((id) => !included.has(id));
    for (const change of (await loadSlots(tx, missing)).map(rederive)) {
      for (const finish of finishers) finish?.(change);
      linked.push(change);
    }
  };
  for (const link of LINKS) finishers.push(await link(tx, linked, include));
  const changes = linked.filter((change, index) => index < given.length || !isEqual(change.before, change.after));

  const [existing, added] = partition(
    changes.filter(({ after }) => after),
    ({ slot }) => slot.stored
  );
  await insertRows(tx, added);
  await updateRows(tx, existing);
  for (const update of UPDATES) await update(tx, changes);
  for (const { slot, entity, after } of changes) {
    slot.stored = after;
    tx.announce(entity, slot.id);
  }
};

/**
 * Stores documents with their rows and indexes. A slot is either freshly loaded in this transaction or new, with nothing `stored`.
 * A new one that was read from a `text` may bring it along, to be stored as it is.
 */
export const saveSlots = async (tx, slots) => {
  await assignKeys(tx, slots);
  await applyChanges(tx, slots.map(rederive).flatMap(byKind));
};

/**
 * The order of a push, chosen so that one cut short leaves nothing half told: notes, then other records, then those that end
 * something which another record carries on, then cases.
 */
const pushRank = ({ entity, stored }) => {
  if (entity === 'note') return 0;
  if (writeRulesOf(entity).isPushedLate?.(stored)) return 2;
  return entity === 'case' ? 3 : 1;
};

/** Adds saved slots to the ChangeLog under `seq`. A parked one gets another try. */
export const queueSlots = (tx, slots, { seq, at }) =>
  forRows(
    tx,
    slots.map((slot) => [slot.key, pushRank(slot), seq, at]),
    (values) => `REPLACE INTO changeLog (key, rank, seq, createdAt) ${values}`
  );

/** Removes records without trace or tombstone, so other devices are not told. */
export const forgetSlots = async (tx, slots) => {
  if (!slots.length) return;
  beginStint(tx.stint);
  const keys = JSON.stringify(slots.map(({ key }) => key));
  await tx.all(`DELETE FROM records WHERE key ${IN_LIST}`, [keys]);
  await applyChanges(
    tx,
    slots.map((slot) => changeOf(slot))
  );
  await tx.all(`DELETE FROM changeLog WHERE key ${IN_LIST}`, [keys]);
};
