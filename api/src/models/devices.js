const { createHash, randomBytes, randomUUID } = require('node:crypto');
const { STATE } = require('./users');

const TOKEN = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})\.[\w-]{43}$/;

const hashToken = (token) => createHash('sha256').update(token).digest('base64url');

/** A token starts with its account's id, so that a deleted account can be told from an unknown token with no row kept for it. */
const accountOf = (token) => TOKEN.exec(token)?.[1];

/** The account's sync state, with the device's columns null when the token is not one of its own. */
const findWithUser = (db, token) =>
  db.one(
    `SELECT users.id, email, ${STATE}, code_doubt AS "codeDoubt",
       devices.id AS "deviceId", last_seen_at AS "lastSeenAt", revoked_because AS "revokedBecause"
     FROM users LEFT JOIN devices ON token_hash = $tokenHash AND user_id = users.id WHERE users.id = $userId AND erasing = 0`,
    { userId: accountOf(token), tokenHash: hashToken(token) }
  );

const list = (db, userId) =>
  db.all(
    `SELECT id, label, signed_in_at AS "signedInAt", last_seen_at AS "lastSeenAt" FROM devices
     WHERE user_id = $userId AND revoked_because IS NULL ORDER BY last_seen_at DESC, signed_in_at DESC`,
    { userId }
  );

/** The row stays, with a refusal's code, so that the device can say why it was signed out. */
const revoke = async (tx, revoked, because) => {
  for (const { id } of revoked) await tx.run('UPDATE devices SET revoked_because = $because WHERE id = $id', { id, because });
};

const signIn = async (tx, { userId, label, now, atMost }) => {
  await revoke(tx, (await list(tx, userId)).slice(atMost - 1), 'signed_out');
  const id = randomUUID();
  const token = `${userId}.${randomBytes(32).toString('base64url')}`;
  await tx.run(
    'INSERT INTO devices (id, user_id, token_hash, label, signed_in_at, last_seen_at) VALUES ($id, $userId, $tokenHash, $label, $now, $now)',
    { id, userId, tokenHash: hashToken(token), label, now }
  );
  return { id, token };
};

const markSeen = (tx, id, now) => tx.run('UPDATE devices SET last_seen_at = $now WHERE id = $id', { id, now });

const rename = (tx, id, label) => tx.run('UPDATE devices SET label = $label WHERE id = $id', { id, label });

const remove = (tx, id) => tx.run('DELETE FROM devices WHERE id = $id', { id });

module.exports = { accountOf, findWithUser, list, markSeen, remove, rename, revoke, signIn };
