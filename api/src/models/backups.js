// A snapshot is complete once it has a summary. Until then, created_at is the time of its latest part.
const ABANDONED = 'summary IS NULL AND created_at <= $cutoff';

/** Complete and unfinished alike, newest first. */
const list = (db, userId) =>
  db.all(
    `SELECT id, created_at AS "createdAt", checked_at AS "checkedAt", parts, size, summary FROM backups
     WHERE user_id = $userId ORDER BY ordinal DESC`,
    { userId }
  );

const isComplete = (backup) => backup.summary !== null;

const addPart = async (tx, part) => {
  await tx.run(
    `INSERT INTO backups (user_id, id, parts, size, created_at, checked_at, summary, ordinal)
     VALUES ($userId, $id, $parts, $size, $at, $at, $summary, (SELECT COALESCE(MAX(ordinal), 0) + 1 FROM backups WHERE user_id = $userId))
     ON CONFLICT (user_id, id) DO UPDATE SET parts = $parts, size = $size, created_at = $at, checked_at = $at, summary = $summary, ordinal = excluded.ordinal`,
    { ...part, parts: part.part + 1 }
  );
  await tx.run('INSERT INTO backup_parts (user_id, backup_id, part, data) VALUES ($userId, $id, $part, $data)', part);
};

const findPart = (db, wanted) =>
  db.one(
    `SELECT id, part, parts, data FROM backups JOIN backup_parts ON backup_parts.user_id = backups.user_id AND backup_id = id
     WHERE backups.user_id = $userId AND id = $id AND part = $part AND summary IS NOT NULL`,
    wanted
  );

const markChecked = (tx, backup) => tx.run('UPDATE backups SET checked_at = $at WHERE user_id = $userId AND id = $id', backup);

const remove = async (tx, userId, removed) => {
  for (const { id } of removed) await tx.run('DELETE FROM backups WHERE user_id = $userId AND id = $id', { userId, id });
};

const usersWithAbandonedUploads = (db, cutoff) => db.all(`SELECT DISTINCT user_id AS id FROM backups WHERE ${ABANDONED}`, { cutoff });

const sweepAbandonedUploads = (tx, user, cutoff) => tx.run(`DELETE FROM backups WHERE user_id = $id AND ${ABANDONED}`, { id: user.id, cutoff });

module.exports = { addPart, findPart, isComplete, list, markChecked, remove, sweepAbandonedUploads, usersWithAbandonedUploads };
