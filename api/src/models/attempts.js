const { createHash } = require('node:crypto');

/** Starts the key of every count that concerns this address, whether or not it has an account. */
const accountPrefix = (email) => createHash('sha256').update(email).digest('hex');

const count = async (tx, attempt) => {
  await tx.run('DELETE FROM attempts WHERE key = $key AND resets_at <= $now', attempt);
  await tx.run(
    'INSERT INTO attempts (key, hits, resets_at) VALUES ($key, $hits, $resetsAt) ON CONFLICT (key) DO UPDATE SET hits = attempts.hits + $hits',
    attempt
  );
  return tx.one('SELECT hits, resets_at AS "resetsAt" FROM attempts WHERE key = $key', attempt);
};

const uncount = async (tx, key) => {
  await tx.run('UPDATE attempts SET hits = hits - 1 WHERE key = $key', { key });
  await tx.run('DELETE FROM attempts WHERE key = $key AND hits = 0', { key });
};

const forget = (tx, key) => tx.run('DELETE FROM attempts WHERE key = $key', { key });

const forgetAccount = (tx, email) => tx.run('DELETE FROM attempts WHERE key LIKE $pattern', { pattern: `${accountPrefix(email)}%` });

const forgetExpired = (tx, now) => tx.run('DELETE FROM attempts WHERE resets_at <= $now', { now });

module.exports = { accountPrefix, count, forget, forgetAccount, forgetExpired, uncount };
