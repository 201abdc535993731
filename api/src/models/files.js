// A file is the sealed chunks of one document. Its `size` is declared first, and counts against the account from then on.
const ONE = 'user_id = $userId AND id = $id';
const ITS_CHUNKS = 'user_id = $userId AND file_id = $id';

// What a chunk costs beside its data, in keys and indexes.
const CHUNK_OVERHEAD = 100;
const CHUNKS_A_STEP = 8;

const listedIn = (table) => `EXISTS (SELECT 1 FROM ${table} WHERE user_id = files.user_id AND file_id = files.id)`;
const LISTED = `(${listedIn('record_files')} OR ${listedIn('backup_files')})`;
const EXPIRED = `unlisted_since <= $cutoff AND NOT ${LISTED}`;
const NEWLY_UNLISTED = `unlisted_since IS NULL AND NOT ${LISTED}`;

const costOf = ({ size, chunks }) => size + chunks * CHUNK_OVERHEAD;

/** The `bytes` that the account uses, with the `count` of its complete files and when the `latest` was completed. */
const readUsage = (db, userId) =>
  db.one(
    `SELECT COALESCE(SUM(size + chunks * ${CHUNK_OVERHEAD}), 0) AS bytes, COUNT(completed_at) AS count, COALESCE(MAX(completed_at), 0) AS latest
     FROM files WHERE user_id = $userId`,
    { userId }
  );

const listComplete = async (db, userId) =>
  (await db.all('SELECT id FROM files WHERE user_id = $userId AND completed_at IS NOT NULL', { userId })).map(({ id }) => id);

const find = (db, file) => db.one(`SELECT chunks, size, held_chunks AS "heldChunks", held_bytes AS "heldBytes" FROM files WHERE ${ONE}`, file);

/** Declaring a file again gives it its full time to be listed. */
const declare = (tx, file) =>
  tx.run(
    `INSERT INTO files (user_id, id, chunks, size) VALUES ($userId, $id, $chunks, $size)
     ON CONFLICT (user_id, id) DO UPDATE SET unlisted_since = NULL`,
    file
  );

const listHeld = async (db, file) => (await db.all(`SELECT part FROM file_chunks WHERE ${ITS_CHUNKS}`, file)).map(({ part }) => part);

/** Those that are there, from `chunk` to `last`. */
const findChunks = async (db, run) =>
  (await db.all(`SELECT data FROM file_chunks WHERE ${ITS_CHUNKS} AND part BETWEEN $chunk AND $last ORDER BY part`, run)).map(({ data }) => data);

/** False if the file has that chunk already. */
const addChunk = async (tx, chunk) =>
  Boolean(
    await tx.one(
      'INSERT INTO file_chunks (user_id, file_id, part, data) VALUES ($userId, $id, $chunk, $data) ON CONFLICT DO NOTHING RETURNING part',
      chunk
    )
  );

const setHeld = (tx, file) =>
  tx.run(`UPDATE files SET held_chunks = $heldChunks, held_bytes = $heldBytes, completed_at = $completedAt WHERE ${ONE}`, file);

const addListings = async (tx, table, userId, listings) => {
  if (!listings.length) return;
  const { sql, values } = tx.dialect.tableOf({ holder: table === 'record_files' ? 'text' : 'uuid', fileId: 'uuid' }, listings);
  const given = { ...values, userId };
  await tx.run(`INSERT INTO ${table} SELECT $userId, holder, "fileId" FROM ${sql} WHERE true ON CONFLICT DO NOTHING`, given);
  await tx.run(`UPDATE files SET unlisted_since = NULL WHERE user_id = $userId AND unlisted_since IS NOT NULL AND ${LISTED}`, given);
};

/** Each of these `{ recordId, files }` now lists those files and no others. Without `files`, it keeps its list. */
const listForRecords = async (tx, userId, pushed) => {
  const rows = pushed.filter(({ files }) => files);
  if (!rows.length) return;
  const { sql, values } = tx.dialect.tableOf({ recordId: 'text' }, rows);
  await tx.run(`DELETE FROM record_files WHERE user_id = $userId AND record_id IN (SELECT "recordId" FROM ${sql})`, { ...values, userId });
  const listings = rows.flatMap(({ recordId, files }) => files.map((fileId) => ({ holder: recordId, fileId })));
  await addListings(tx, 'record_files', userId, listings);
};

const listForBackup = (tx, userId, { id, files }) =>
  addListings(
    tx,
    'backup_files',
    userId,
    files.map((fileId) => ({ holder: id, fileId }))
  );

const usersWithNewlyUnlisted = (db) => db.all(`SELECT DISTINCT user_id AS id FROM files WHERE ${NEWLY_UNLISTED}`);

const markUnlisted = (tx, { id: userId }, at) =>
  tx.run(`UPDATE files SET unlisted_since = $at WHERE user_id = $userId AND ${NEWLY_UNLISTED}`, { userId, at });

const usersWithExpired = (db, cutoff) => db.all(`SELECT DISTINCT user_id AS id FROM files WHERE ${EXPIRED}`, { cutoff });

/** Removes a few chunks of one expired file, which is an unfinished upload from then on. Gives `{ more }`. */
const removeSomeExpired = async (tx, { id: userId }, cutoff) => {
  const expired = await tx.one(`SELECT id FROM files WHERE user_id = $userId AND ${EXPIRED} ORDER BY unlisted_since, id LIMIT 1`, { userId, cutoff });
  if (!expired) return { more: false };
  const file = { userId, id: expired.id };
  const some = `SELECT part FROM file_chunks WHERE ${ITS_CHUNKS} LIMIT ${CHUNKS_A_STEP}`;
  const removed = await tx.all(`DELETE FROM file_chunks WHERE ${ITS_CHUNKS} AND part IN (${some}) RETURNING length(data) AS bytes`, file);
  const { heldChunks, heldBytes } = await find(tx, file);
  const left = { heldChunks: heldChunks - removed.length, heldBytes: removed.reduce((rest, { bytes }) => rest - bytes, heldBytes) };
  await (removed.length ? setHeld(tx, { ...file, ...left }) : tx.run(`DELETE FROM files WHERE ${ONE}`, file));
  return { more: true };
};

module.exports = {
  addChunk,
  costOf,
  declare,
  find,
  findChunks,
  listComplete,
  listForBackup,
  listForRecords,
  listHeld,
  markUnlisted,
  readUsage,
  removeSomeExpired,
  setHeld,
  usersWithExpired,
  usersWithNewlyUnlisted,
};
