const schema = ({ uuid, key }) => [
  `CREATE TABLE users (
    id ${uuid} PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    kdf_version INTEGER NOT NULL,
    sign_in_hash TEXT NOT NULL,
    wrapped_key TEXT NOT NULL,
    recovery_hash TEXT NOT NULL,
    recovery_wrapped_key TEXT NOT NULL,
    epoch TEXT NOT NULL,
    head BIGINT NOT NULL DEFAULT 0,
    purged_through BIGINT NOT NULL DEFAULT 0,
    record_bytes BIGINT NOT NULL DEFAULT 0,
    last_backup_at BIGINT,
    created_at BIGINT NOT NULL
  )`,

  `CREATE TABLE devices (
    id ${uuid} PRIMARY KEY,
    user_id ${uuid} NOT NULL REFERENCES users ON DELETE CASCADE,
    token_hash ${key} NOT NULL UNIQUE,
    label TEXT NOT NULL,
    signed_in_at BIGINT NOT NULL,
    last_seen_at BIGINT NOT NULL,
    revoked_because TEXT
  )`,
  'CREATE INDEX devices_by_user ON devices (user_id)',

  // No foreign key: PostgreSQL would check it for each row of a push, which already holds the user's lock.
  `CREATE TABLE records (
    user_id ${uuid} NOT NULL,
    record_id ${key} NOT NULL,
    entity TEXT NOT NULL,
    version BIGINT NOT NULL,
    deleted_at BIGINT,
    size INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, record_id)
  )`,
  // Every size is above 0. The condition keeps this index for pulls: with no statistics yet on a new account, PostgreSQL could
  // pick it to look up one record, and read the whole account for each.
  'CREATE INDEX records_by_version ON records (user_id, version, size) WHERE size > 0',
  'CREATE INDEX tombstones ON records (user_id, deleted_at) WHERE deleted_at IS NOT NULL',

  `CREATE TABLE heads (
    user_id ${uuid} NOT NULL REFERENCES users ON DELETE CASCADE,
    head BIGINT NOT NULL,
    PRIMARY KEY (user_id, head)
  )`,

  `CREATE TABLE backups (
    user_id ${uuid} NOT NULL REFERENCES users ON DELETE CASCADE,
    id ${uuid} NOT NULL,
    parts INTEGER NOT NULL,
    size BIGINT NOT NULL,
    created_at BIGINT NOT NULL,
    checked_at BIGINT NOT NULL,
    summary TEXT,
    PRIMARY KEY (user_id, id)
  )`,

  `CREATE TABLE backup_parts (
    user_id ${uuid} NOT NULL,
    backup_id ${uuid} NOT NULL,
    part INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, backup_id, part),
    FOREIGN KEY (user_id, backup_id) REFERENCES backups (user_id, id) ON DELETE CASCADE
  )`,

  `CREATE TABLE attempts (
    key ${key} PRIMARY KEY,
    hits INTEGER NOT NULL,
    resets_at BIGINT NOT NULL
  )`,
];

const up = async (tx) => {
  for (const statement of schema(tx.dialect.types)) await tx.run(statement);
  // Ciphertext does not compress, and trying is slow.
  for (const table of ['records', 'backup_parts']) await tx.dialect.skipCompression(tx, table, 'data');
};

module.exports = { name: '001-accounts-records-backups', up };
