const { setTimeout: sleep } = require('node:timers/promises');
const { BETWEEN_STEPS_MS, eraseAccount } = require('./erase');
const attempts = require('./models/attempts');
const backups = require('./models/backups');
const checkpoints = require('./models/checkpoints');
const files = require('./models/files');
const heads = require('./models/heads');
const records = require('./models/records');
const users = require('./models/users');

const LONGEST_STEP_MS = 6 * 60 * 60 * 1000;

/** Removes what has expired by `time`, and finishes erasures that were cut. Any number of processes may run it at once. */
const purge = async ({ db, now, limits }, time = now()) => {
  const sweep = async (findUsers, sweepUser, cutoff) => {
    for (const { id } of await findUsers(db, cutoff)) {
      try {
        while ((await users.withLock(db, id, (tx, user) => sweepUser(tx, user, cutoff)))?.more) await sleep(BETWEEN_STEPS_MS);
      } catch (error) {
        if (error.code !== 'account_deleted') throw error;
      }
    }
  };
  for (const { id } of await users.listClosed(db)) await eraseAccount(db, id);
  await sweep(records.usersWithExpiredTombstones, records.purgeTombstones, time - limits.tombstoneMs);
  await sweep(heads.usersWithOldHeads, heads.foldOldHeads, time - limits.tombstoneMs);
  await sweep(backups.usersWithAbandonedUploads, backups.sweepAbandonedUploads, time - limits.unfinishedBackupMs);
  await sweep(checkpoints.usersWithUseless, checkpoints.sweepUseless, time - limits.unfinishedBackupMs);
  // By the clock itself, as `time` may lag behind it.
  await sweep(files.usersWithNewlyUnlisted, files.markUnlisted, now());
  await sweep(files.usersWithExpired, files.removeSomeExpired, time - limits.unlistedFileMs);
  await db.write((tx) => attempts.forgetExpired(tx, now()));
  await db.emptyLog();
};

/** For the unattended purge, whose time follows the clock only by a few hours at each call: a clock that is far ahead erases nothing. */
const purgeWarily = async (context) => {
  const time = await context.db.write(async (tx) => {
    const { clock } = await tx.one(`SELECT clock FROM server ${tx.dialect.forUpdate}`);
    const believed = Math.min(context.now(), (clock ?? Infinity) + LONGEST_STEP_MS);
    await tx.run('UPDATE server SET clock = $believed', { believed });
    return clock === null ? 0 : believed;
  });
  await purge(context, time);
};

module.exports = { purge, purgeWarily };
