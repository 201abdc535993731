const attempts = require('./models/attempts');
const backups = require('./models/backups');
const records = require('./models/records');
const users = require('./models/users');

/** Removes old tombstones, abandoned uploads and spent rate limits. Any number of processes may run it at once. */
const purge = async ({ db, now, limits }) => {
  const sweep = async (findUsers, sweepUser, age) => {
    const cutoff = now() - age;
    for (const { id } of await findUsers(db, cutoff)) {
      try {
        await users.withLock(db, id, (tx, user) => sweepUser(tx, user, cutoff));
      } catch (error) {
        if (error.code !== 'account_deleted') throw error;
      }
    }
  };
  await sweep(records.usersWithExpiredTombstones, records.purgeTombstones, limits.tombstoneMs);
  await sweep(backups.usersWithAbandonedUploads, backups.sweepAbandonedUploads, limits.unfinishedBackupMs);
  await db.write((tx) => attempts.forgetExpired(tx, now()));
};

module.exports = { purge };
