const { STATE } = require('./users');

// What a row costs beside its data, in keys and indexes. It counts towards the account's storage and a page's size.
const ROW_OVERHEAD = 150;
const COLUMNS = { recordId: 'text', entity: 'text', version: 'bigint', deletedAt: 'bigint', size: 'integer', data: 'text' };
const AFTER_CURSOR = 'user_id = $userId AND version > 0 AND version > $since';
const EXPIRED = 'deleted_at IS NOT NULL AND deleted_at <= $cutoff';

const sizeOf = (data) => data.length + ROW_OVERHEAD;

/** `{ recordId, version, size }` for those of these records that are stored, by one index lookup each whatever the planner believes. */
const findStored = async (tx, userId, recordIds) => {
  const column = (name) => `(SELECT ${name} FROM records WHERE user_id = $userId AND record_id = given."recordId")`;
  const given = tx.dialect.tableFromJson('$given', { recordId: 'text' });
  const rows = await tx.all(
    `SELECT "recordId", ${column('version')} AS version, ${column('size')} AS size FROM ${given} WHERE ${column('1')} IS NOT NULL`,
    { userId, given: JSON.stringify(recordIds.map((recordId) => ({ recordId }))) }
  );
  return rows;
};

// "WHERE true" tells SQLite's parser that ON CONFLICT is not a join's condition.
const store = (tx, userId, rows) =>
  tx.run(
    `INSERT INTO records (user_id, record_id, entity, version, deleted_at, size, data)
     SELECT $userId, "recordId", entity, version, "deletedAt", size, data FROM ${tx.dialect.tableFromJson('$rows', COLUMNS)} WHERE true
     ON CONFLICT (user_id, record_id) DO UPDATE SET
       entity = excluded.entity, version = excluded.version, deleted_at = excluded.deleted_at, size = excluded.size, data = excluded.data`,
    { userId, rows: JSON.stringify(rows) }
  );

/**
 * The account's state and a page of its rows, in one statement so that they come from one snapshot. The page's end is found from the
 * index alone, so no data is read that is not sent. Gives nothing when the account is gone.
 */
const readPage = async (db, { userId, since, maxRows, maxBytes }) => {
  const found = await db.all(
    `WITH next AS (SELECT version, size FROM records WHERE ${AFTER_CURSOR} ORDER BY version LIMIT $maxRows),
       running AS (SELECT version, SUM(size) OVER (ORDER BY version ROWS UNBOUNDED PRECEDING) - size AS earlier FROM next)
     SELECT ${STATE}, entity, record_id, deleted_at, version, data FROM users
     LEFT JOIN records ON ${AFTER_CURSOR} AND version <= (SELECT MAX(version) FROM running WHERE earlier < $maxBytes)
     WHERE id = $userId`,
    { userId, since, maxRows, maxBytes }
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

module.exports = { findStored, purgeTombstones, readPage, sizeOf, store, usersWithExpiredTombstones };
