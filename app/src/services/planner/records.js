// What every feature needs of records. `db` is the store, a transaction or a draft.
import keyBy from 'lodash/keyBy';
import truncate from 'lodash/truncate';
import { describeEntity, parentIdOf } from '../../rules/entities';
import { fold, joinParts } from '../../rules/words/text';
import { IN_LIST } from '../store/sql';

/** A live record, or null. */
export const getRecord = async (db, id) => (await db.records('SELECT data FROM live WHERE id = ?', [id ?? null]))[0] ?? null;

const LONGEST_NAME = { length: 60, omission: '…' };

/** A record in a few words, followed by those that it lies under; '' when it is gone. */
export const nameWithCase = async (db, id) => {
  const record = id && (await getRecord(db, id));
  return record ? joinParts(truncate(describeEntity(record.entity).title(record), LONGEST_NAME), await nameWithCase(db, parentIdOf(record))) : '';
};

/** Live records by their ids. */
export const getRecords = async (db, ids) => keyBy(await db.records(`SELECT data FROM live WHERE id ${IN_LIST}`, [JSON.stringify(ids)]), 'id');

/** [{ item, legalCase }] from a clause on the live `item`. `legalCase` is null when the case is deleted or has not arrived. */
export const listWithCases = async (db, clause, params) =>
  (
    await db.all(`SELECT item.data AS item, owner.data AS owner FROM live item LEFT JOIN live owner ON owner.id = item.parentId ${clause}`, params)
  ).map((row) => ({ item: JSON.parse(row.item), legalCase: JSON.parse(row.owner) }));

export const listChildren = (db, { parentId, entity, limit = -1, newestFirst = false }) => {
  const order = newestFirst ? 'DESC' : 'ASC';
  return db.records(`SELECT data FROM live WHERE parentId = ? AND entity = ? ORDER BY sortKey ${order}, key ${order} LIMIT ?`, [
    parentId,
    entity,
    limit,
  ]);
};

export const countChildren = async (db, { parentId, entity }) =>
  (await db.get('SELECT count(*) AS count FROM live WHERE parentId = ? AND entity = ?', [parentId, entity])).count;

/** The records that an entity's `lookups` file under this kind and value. */
export const lookUp = (db, kind, value, limit = -1) =>
  db.records('SELECT data FROM lookups JOIN records USING (key) WHERE kind = ? AND value = ? ORDER BY sortKey LIMIT ?', [kind, value, limit]);

/** How many live records there are of each entity. */
export const countRecords = async (db) =>
  Object.fromEntries((await db.all(`SELECT name, total FROM tallies WHERE kind = 'count'`)).map(({ name, total }) => [name, total]));

// Most phrases are typed once, and need no sorting.
const PHRASES = `SELECT * FROM (SELECT name FROM tallies WHERE kind = 'phrase' AND scope = ? AND total > 1 ORDER BY total DESC, name LIMIT ?)
  UNION ALL SELECT name FROM tallies WHERE kind = 'phrase' AND scope = ? AND total = 1 LIMIT ?`;

/** What was typed before in a field, most used first. */
export const listPhrases = async (db, field, limit = 500) =>
  (await db.all(PHRASES, [field, limit, field, limit])).map(({ name }) => ({ text: name, folded: fold(name) }));

/** Updates `shown`, or adds a record when there is none. Returns the id. `rewrite` is that of the draft's `update`. */
export const saveRecord = async (draft, { entity, shown, parentId, rewrite }, values) => {
  if (!shown) return draft.create(entity, values, { parentId });
  await draft.update(shown, values, { rewrite });
  return shown.id;
};

/** Saves a record of which every device has the one, under the same `id`. `shown` is null when there was none. */
export const saveTheOnly = async (draft, { id, entity, shown }, values) => {
  if (shown) return draft.update(shown, values);
  // One that arrived meanwhile was never shown, so none of its values is replaced.
  if (await getRecord(draft, id)) return draft.update({ id, entity, seen: {} }, values);
  await draft.create(entity, values, { id });
};
