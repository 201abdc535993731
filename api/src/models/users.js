const { randomBytes } = require('node:crypto');
const { Refusal } = require('../errors');

const STATE = 'epoch, head, purged_through AS "purgedThrough", last_backup_at AS "lastBackupAt"';
const KEYS = `email, kdf_version AS "kdfVersion", sign_in_hash AS "signInHash", wrapped_key AS "wrappedKey",
  recovery_hash AS "recoveryHash", recovery_wrapped_key AS "recoveryWrappedKey"`;

const drawEpoch = () => randomBytes(8).toString('base64url');

const findByEmail = (db, email) => db.one(`SELECT id, ${KEYS} FROM users WHERE email = $email`, { email });

/** Runs `work(tx, user)` in a transaction that holds the account's lock. Every change to an account goes through here. */
const withLock = (db, id, work) =>
  db.write(async (tx) => {
    const user = await tx.one(`SELECT id, ${KEYS}, ${STATE}, record_bytes AS "recordBytes" FROM users WHERE id = $id ${tx.dialect.forUpdate}`, {
      id,
    });
    if (!user) throw new Refusal('account_deleted');
    return work(tx, user);
  });

/** False when the address is taken. */
const create = async (tx, user) => {
  await tx.run(
    `INSERT INTO users (id, email, kdf_version, sign_in_hash, wrapped_key, recovery_hash, recovery_wrapped_key, epoch, created_at)
     VALUES ($id, $email, $kdfVersion, $signInHash, $wrappedKey, $recoveryHash, $recoveryWrappedKey, $epoch, $now)
     ON CONFLICT (email) DO NOTHING`,
    { ...user, epoch: drawEpoch() }
  );
  return (await findByEmail(tx, user.email)).id === user.id;
};

const setPassword = (tx, user) =>
  tx.run('UPDATE users SET kdf_version = $kdfVersion, sign_in_hash = $signInHash, wrapped_key = $wrappedKey WHERE id = $id', user);

const setRecovery = (tx, user) =>
  tx.run('UPDATE users SET recovery_hash = $recoveryHash, recovery_wrapped_key = $recoveryWrappedKey WHERE id = $id', user);

const setLastBackup = (tx, id, at) => tx.run('UPDATE users SET last_backup_at = $at WHERE id = $id', { id, at });

const issueHead = async (tx, user) => {
  await tx.run('UPDATE users SET head = $head, record_bytes = $recordBytes WHERE id = $id', user);
  await tx.run('INSERT INTO heads (user_id, head) VALUES ($id, $head)', user);
};

/** A device in the current epoch that knows a head never issued has seen a history that this database has lost. */
const wasRolledBack = async (db, user, { epoch, known }) =>
  epoch === user.epoch &&
  known !== 0 &&
  known !== user.head &&
  !(await db.one('SELECT head FROM heads WHERE user_id = $id AND head = $known', { id: user.id, known }));

/** Under the lock: gives the user, in a new epoch if the device's position shows a rollback. */
const renewEpochIfRolledBack = async (tx, user, position) => {
  if (!(await wasRolledBack(tx, user, position))) return user;
  const renewed = { ...user, epoch: drawEpoch() };
  await tx.run('UPDATE users SET epoch = $epoch WHERE id = $id', renewed);
  return renewed;
};

const erase = (tx, id) => tx.run('DELETE FROM users WHERE id = $id', { id });

module.exports = {
  STATE,
  create,
  erase,
  findByEmail,
  issueHead,
  renewEpochIfRolledBack,
  setLastBackup,
  setPassword,
  setRecovery,
  wasRolledBack,
  withLock,
};
