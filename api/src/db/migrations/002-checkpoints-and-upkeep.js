const schema = ({ uuid }) => [
  // One row. `run` counts the server's starts, and `clock` is the time that the hourly purge believes.
  'CREATE TABLE server (run INTEGER NOT NULL, clock BIGINT)',
  'INSERT INTO server (run) VALUES (0)',

  // With `first_head`, a row stands for all the heads that one run issued from that one to its own.
  'ALTER TABLE heads ADD COLUMN run INTEGER NOT NULL DEFAULT 0',
  'ALTER TABLE heads ADD COLUMN first_head BIGINT',

  // Why a sign-in should ask for a new recovery code: it was used, or this is the id of a sign-up's device that was never heard from.
  'ALTER TABLE users ADD COLUMN code_doubt TEXT',
  'ALTER TABLE users ADD COLUMN erasing INTEGER NOT NULL DEFAULT 0',

  // Snapshots are ordered by this, as no clock can be trusted to.
  'ALTER TABLE backups ADD COLUMN ordinal BIGINT NOT NULL DEFAULT 0',
  'UPDATE backups SET ordinal = created_at',

  `CREATE TABLE checkpoints (
    user_id ${uuid} NOT NULL REFERENCES users ON DELETE CASCADE,
    id ${uuid} NOT NULL,
    epoch TEXT NOT NULL,
    through BIGINT NOT NULL,
    parts INTEGER NOT NULL,
    size BIGINT NOT NULL,
    complete INTEGER NOT NULL,
    updated_at BIGINT NOT NULL,
    PRIMARY KEY (user_id, id)
  )`,

  `CREATE TABLE checkpoint_parts (
    user_id ${uuid} NOT NULL,
    checkpoint_id ${uuid} NOT NULL,
    part INTEGER NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (user_id, checkpoint_id, part),
    FOREIGN KEY (user_id, checkpoint_id) REFERENCES checkpoints (user_id, id) ON DELETE CASCADE
  )`,
];

const up = async (tx) => {
  for (const statement of schema(tx.dialect.types)) await tx.run(statement);
  await tx.dialect.skipCompression(tx, 'checkpoint_parts', 'data');
};

module.exports = { name: '002-checkpoints-and-upkeep', up };
