// Once the epoch has changed, or a later tombstone is purged, a pull from `through` would no longer complete a checkpoint.
const USELESS = `(complete = 0 AND updated_at <= $cutoff) OR EXISTS (
  SELECT 1 FROM users WHERE users.id = user_id AND (users.epoch <> checkpoints.epoch OR purged_through > through))`;

/** At most one that is complete and one that is not. */
const list = (db, userId) => db.all('SELECT id, epoch, through, parts, size, complete FROM checkpoints WHERE user_id = $userId', { userId });

const isUsable = (checkpoint, user) => checkpoint.epoch === user.epoch && checkpoint.through >= user.purgedThrough;

const addPart = async (tx, part) => {
  await tx.run(
    `INSERT INTO checkpoints (user_id, id, epoch, through, parts, size, complete, updated_at)
     VALUES ($userId, $id, $epoch, $through, $parts, $size, $complete, $at)
     ON CONFLICT (user_id, id) DO UPDATE SET parts = $parts, size = $size, complete = $complete, updated_at = $at`,
    { ...part, parts: part.part + 1, complete: Number(part.last) }
  );
  await tx.run('INSERT INTO checkpoint_parts (user_id, checkpoint_id, part, data) VALUES ($userId, $id, $part, $data)', part);
};

const findPart = (db, wanted) =>
  db.one(
    `SELECT data FROM checkpoints JOIN checkpoint_parts ON checkpoint_parts.user_id = checkpoints.user_id AND checkpoint_id = id
     WHERE checkpoints.user_id = $userId AND id = $id AND part = $part AND complete = 1`,
    wanted
  );

const remove = async (tx, userId, removed) => {
  for (const { id } of removed) await tx.run('DELETE FROM checkpoints WHERE user_id = $userId AND id = $id', { userId, id });
};

const usersWithUseless = (db, cutoff) => db.all(`SELECT DISTINCT user_id AS id FROM checkpoints WHERE ${USELESS}`, { cutoff });

const sweepUseless = (tx, user, cutoff) => tx.run(`DELETE FROM checkpoints WHERE user_id = $id AND (${USELESS})`, { id: user.id, cutoff });

module.exports = { addPart, findPart, isUsable, list, remove, sweepUseless, usersWithUseless };
