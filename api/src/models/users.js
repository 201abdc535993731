const { randomBytes } = require('node:crypto');
const { Refusal } = require('../errors');
const heads = require('./heads');

const STATE = 'format, epoch, head, purged_through AS "purgedThrough", last_backup_at AS "lastBackupAt"';
const KEYS = `email, kdf_version AS "kdfVersion", sign_in_hash AS "signInHash", wrapped_key AS "wrappedKey",
  recovery_hash AS "recoveryHash", recovery_wrapped_key AS "recoveryWrappedKey", code_doubt AS "codeDoubt"`;

const stateOf = ({ epoch, head, purgedThrough, lastBackupAt }, now) => ({ epoch, head, purgedThrough, lastBackupAt, now });

const drawEpoch = () => randomBytes(8).toString('base64url');

const findByEmail = (db, email) => db.one(`SELECT id, ${KEYS} FROM users WHERE email = $email`, { email });

/** Runs `work(tx, user)` in a transaction that holds the account's lock. Every change to an account goes through here. */
const withLock = (db, id, work) =>
  db.write(async (tx) => {
    const columns = `id, ${KEYS}, ${STATE}, record_bytes AS "recordBytes"`;
    const user = await tx.one(`SELECT ${columns} FROM users WHERE id = $id AND erasing = 0 ${tx.dialect.forUpdate}`, { id });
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
  tx.run('UPDATE users SET recovery_hash = $recoveryHash, recovery_wrapped_key = $recoveryWrappedKey, code_doubt = NULL WHERE id = $id', user);

const setCodeDoubt = (tx, id, doubt) => tx.run('UPDATE users SET code_doubt = $doubt WHERE id = $id', { id, doubt });

const setFormat = (tx, id, format) => tx.run('UPDATE users SET format = $format WHERE id = $id', { id, format });

const setLastBackup = (tx, id, at) => tx.run('UPDATE users SET last_backup_at = $at WHERE id = $id', { id, at });

const issueHead = async (tx, user) => {
  await tx.run('UPDATE users SET head = $head, record_bytes = $recordBytes WHERE id = $id', user);
  await heads.add(tx, user.id, user.head);
};

/** A device in the current epoch that knows a head never issued has seen a history that this database has lost. */
const wasRolledBack = async (db, user, { epoch, known }) =>
  epoch === user.epoch && known !== 0 && known !== user.head && !(await heads.wasIssued(db, user.id, known));

/** Under the lock: gives the user, in a new epoch if the device's position shows a rollback. */
const renewEpochIfRolledBack = async (tx, user, position) => {
  if (!(await wasRolledBack(tx, user, position))) return user;
  const renewed = { ...user, epoch: drawEpoch() };
  await tx.run('UPDATE users SET epoch = $epoch WHERE id = $id', renewed);
  return renewed;
};

/** From here on the account counts as deleted: its address is free, and no key is left that opens what is still to be erased. */
const close = (tx, id) =>
  tx.run(
    `UPDATE users SET erasing = 1, email = CAST(id AS TEXT), sign_in_hash = '', wrapped_key = '', recovery_hash = '', recovery_wrapped_key = ''
     WHERE id = $id`,
    { id }
  );

const listClosed = (db) => db.all('SELECT id FROM users WHERE erasing = 1');

const erase = (tx, id) => tx.run('DELETE FROM users WHERE id = $id', { id });

module.exports = {
  STATE,
  close,
  create,
  erase,
  findByEmail,
  issueHead,
  listClosed,
  renewEpochIfRolledBack,
  setCodeDoubt,
  setFormat,
  setLastBackup,
  setPassword,
  setRecovery,
  stateOf,
  wasRolledBack,
  withLock,
};
