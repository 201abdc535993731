const schema = () => [
  // The latest format that a device has written to the account.
  'ALTER TABLE users ADD COLUMN format INTEGER NOT NULL DEFAULT 1',
];

const up = async (tx) => {
  for (const statement of schema(tx.dialect.types)) await tx.run(statement);
};

module.exports = { name: '003-formats-and-files', up };
