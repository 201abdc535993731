const schema = ({ uuid, key, bytes }) => [
  // The latest format that a device has written to the account.
  'ALTER TABLE users ADD COLUMN format INTEGER NOT NULL DEFAULT 1',

  `CREATE TABLE files (
    user_id ${uuid} NOT NULL REFERENCES users ON DELETE CASCADE,
    id ${uuid} NOT NULL,
    chunks INTEGER NOT NULL,
    size INTEGER NOT NULL,
    held_chunks INTEGER NOT NULL DEFAULT 0,
    held_bytes INTEGER NOT NULL DEFAULT 0,
    completed_at BIGINT,
    unlisted_since BIGINT,
    PRIMARY KEY (user_id, id)
  )`,

  `CREATE TABLE file_chunks (
    user_id ${uuid} NOT NULL,
    file_id ${uuid} NOT NULL,
    part INTEGER NOT NULL,
    data ${bytes} NOT NULL,
    PRIMARY KEY (user_id, file_id, part),
    FOREIGN KEY (user_id, file_id) REFERENCES files (user_id, id) ON DELETE CASCADE
  )`,

  // A file may be listed before it is uploaded.
  `CREATE TABLE record_files (
    user_id ${uuid} NOT NULL,
    record_id ${key} NOT NULL,
    file_id ${uuid} NOT NULL,
    PRIMARY KEY (user_id, record_id, file_id),
    FOREIGN KEY (user_id, record_id) REFERENCES records (user_id, record_id) ON DELETE CASCADE
  )`,
  'CREATE INDEX records_by_file ON record_files (user_id, file_id)',

  `CREATE TABLE backup_files (
    user_id ${uuid} NOT NULL,
    backup_id ${uuid} NOT NULL,
    file_id ${uuid} NOT NULL,
    PRIMARY KEY (user_id, backup_id, file_id),
    FOREIGN KEY (user_id, backup_id) REFERENCES backups (user_id, id) ON DELETE CASCADE
  )`,
  'CREATE INDEX backups_by_file ON backup_files (user_id, file_id)',
];

const up = async (tx) => {
  for (const statement of schema(tx.dialect.types)) await tx.run(statement);
  await tx.dialect.skipCompression(tx, 'file_chunks', 'data');
};

module.exports = { name: '003-formats-and-files', up };
