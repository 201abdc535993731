const { setTimeout: sleep } = require('node:timers/promises');
const records = require('./models/records');
const users = require('./models/users');

const PARTS_A_STEP = 4;
// Long enough for a process that waits for SQLite's lock to take it.
const BETWEEN_STEPS_MS = 5;

const removeSomeParts = (table, owner) => async (tx, userId) => {
  const some = `SELECT ${owner}, part FROM ${table} WHERE user_id = $userId LIMIT ${PARTS_A_STEP}`;
  return (await tx.all(`DELETE FROM ${table} WHERE user_id = $userId AND (${owner}, part) IN (${some}) RETURNING part`, { userId })).length;
};

const STEPS = [
  records.removeSome,
  removeSomeParts('backup_parts', 'backup_id'),
  removeSomeParts('checkpoint_parts', 'checkpoint_id'),
  removeSomeParts('file_chunks', 'file_id'),
];

/** Removes what a closed account holds, in transactions short enough to hold nobody up. If it is cut, the next purge goes on. */
const eraseAccount = async (db, userId) => {
  for (const removeSome of STEPS) while (await db.write((tx) => removeSome(tx, userId))) await sleep(BETWEEN_STEPS_MS);
  await db.write((tx) => users.erase(tx, userId));
  await db.emptyLog();
};

module.exports = { BETWEEN_STEPS_MS, eraseAccount };
