const { STATE } = require('./users');

// What a row costs beside its data, in keys and indexes. It counts towards the account's storage and a page's size.
const ROW_OVERHEAD = 150;
const COLUMNS = { recordId: 'text', entity: 'text', version: 'bigint', deletedAt: 'bigint', size: 'integer', data: 'text' };
// The condition on size is that of the index records_by_version.
const AFTER_CURSOR = 'user_id = $userId AND version > $since AND size > 0';
const TOMBSTONES = 'SELECT version FROM records WHERE user_id = $userId AND deleted_at IS NOT NULL';
const EXPIRED = 'deleted_at IS NOT NULL AND deleted_at <= $cutoff';

const sizeOf = (data) => data.length + ROW_OVERHEAD;

/**
 * `{ recordId, version, size }` for those of these records that are stored. Subqueries make it one index lookup a record: given a list
 * or a join, PostgreSQL reads the whole account for as long as its statistics call the account small.
 */
const findStored = (tx, userId, rows) => {
  const { sql, values } = tx.dialect.tableOf({ recordId: 'text' }, rows);
  const stored = (column) => `(SELECT ${column} FROM records WHERE user_id = $userId AND record_id = given."recordId")`;
  return tx.all(`SELECT "recordId", ${stored('version')} AS version, ${stored('size')} AS size FROM ${sql} WHERE ${stored('1')} = 1`, {
    ...values,
    userId,
  });
};

// "WHERE true" tells SQLite's parser that ON CONFLICT is not a join's condition.
const OR_REPLACE = `WHERE true ON CONFLICT (user_id, record_id) DO UPDATE SET
  entity = excluded.entity, version = excluded.version, deleted_at = excluded.deleted_at, size = excluded.size, data = excluded.data`;

/** One statement for the batch. A plain insert is quicker, and is all that a first upload needs. */
const store = (tx, userId, rows, { allNew }) => {
  const { sql, values } = tx.dialect.tableOf(COLUMNS, rows);
  return tx.run(
    `INSERT INTO records (user_id, record_id, entity, version, deleted_at, size, data)
     SELECT $userId, "recordId", entity, version, "deletedAt", size, data FROM ${sql} ${allNew ? '' : OR_REPLACE}`,
    { ...values, userId }
  );
};

/** The last version of a page. It is found from the index alone, so no data is read for it. */
const pageEnd = (wanted) => `(
  WITH next AS (SELECT version, size FROM records WHERE ${wanted} ORDER BY version LIMIT $maxRows),
    running AS (SELECT version, SUM(size) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - size AS earlier FROM next)
  SELECT MAX(version) FROM running WHERE earlier < $maxBytes)`;

/** Removes the earliest rows, which lie together on disk. Gives how many. */
const removeSome = async (tx, userId) => {
  const page = { userId, since: 0, maxRows: 1000, maxBytes: 4e6 };
  return (await tx.all(`DELETE FROM records WHERE ${AFTER_CURSOR} AND version <= ${pageEnd(AFTER_CURSOR)} RETURNING size`, page)).length;
};

const countAfter = async (db, cursor) =>
  (await db.one(`SELECT COUNT(*) AS count FROM (SELECT 1 FROM records WHERE ${AFTER_CURSOR} LIMIT $atMost) AS later`, cursor)).count;

/** All less the tombstones, as each of the two has an index. */
const countLive = async (db, userId) => {
  const count = (condition) => `(SELECT COUNT(*) FROM records WHERE ${condition})`;
  return (await db.one(`SELECT ${count(AFTER_CURSOR)} - ${count('user_id = $userId AND deleted_at IS NOT NULL')} AS live`, { userId, since: 0 }))
    .live;
};

/** The account's state and a page of its rows, in one statement so that they come from one snapshot. Gives nothing when the account is gone. */
const readPage = async (db, { userId, since, liveAfter, maxRows, maxBytes }) => {
  const wanted = since < liveAfter ? `${AFTER_CURSOR} AND (version > $liveAfter OR version IN (${TOMBSTONES}))` : AFTER_CURSOR;
  const found = await db.all(
    `SELECT ${STATE}, entity, record_id, deleted_at, version, data FROM users
     LEFT JOIN records ON ${wanted} AND version <= ${pageEnd(wanted)} WHERE id = $userId AND erasing = 0`,
    { userId, since, liveAfter, maxRows, maxBytes }
  );
  if (!found.length) return undefined;
  const rows = found
    .filter(({ version }) => version !== null)
    .map((row) => ({
      entity: row.entity,
      recordId: row.record_id,
      op: row.deleted_at === null ? 'upsert' : 'delete',
      version: row.version,
      data: row.data,
    }))
    .sort((a, b) => a.version - b.version);
  const full = rows.length === maxRows || rows.reduce((bytes, row) => bytes + sizeOf(row.data), 0) >= maxBytes;
  return { state: found[0], rows, more: full && rows.at(-1).version < found[0].head };
};

const usersWithExpiredTombstones = (db, cutoff) => db.all(`SELECT DISTINCT user_id AS id FROM records WHERE ${EXPIRED}`, { cutoff });

const purgeTombstones = async (tx, user, cutoff) => {
  const expired = `FROM records WHERE user_id = $id AND ${EXPIRED}`;
  const { through, bytes } = await tx.one(`SELECT MAX(version) AS through, SUM(size) AS bytes ${expired}`, { id: user.id, cutoff });
  await tx.run(`DELETE ${expired}`, { id: user.id, cutoff });
  await tx.run('UPDATE users SET purged_through = $purgedThrough, record_bytes = $recordBytes WHERE id = $id', {
    id: user.id,
    purgedThrough: Math.max(user.purgedThrough, through),
    recordBytes: user.recordBytes - bytes,
  });
};

module.exports = { countAfter, countLive, findStored, purgeTombstones, readPage, removeSome, sizeOf, store, usersWithExpiredTombstones };
