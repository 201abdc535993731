export default [
  `CREATE TABLE device (id TEXT NOT NULL, seq INTEGER NOT NULL DEFAULT 0, clockOffset INTEGER NOT NULL DEFAULT 0)`,
  `INSERT INTO device (id) VALUES (lower(hex(randomblob(8))))`,
  `CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,

  // `document` is the truth, and `version` the server's version that it builds on. The other columns are derived from it.
  `CREATE TABLE records (
     key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, entity TEXT NOT NULL, parentId TEXT, status TEXT, sortKey TEXT NOT NULL,
     deletedAt INTEGER, review INTEGER NOT NULL, version INTEGER NOT NULL, data TEXT NOT NULL, document TEXT NOT NULL)`,
];

export const recordsStep2 = [
  // The server's clock at the last sync.
  `ALTER TABLE device ADD COLUMN serverTime INTEGER NOT NULL DEFAULT 0`,
  // Documents that wait to be stored in `records` again, and any of which no record could be made: see rebuild.js.
  `CREATE TABLE underived (key INTEGER PRIMARY KEY, id TEXT NOT NULL, entity TEXT NOT NULL, version INTEGER NOT NULL, document TEXT NOT NULL)`,
  `CREATE TABLE unfit (id TEXT PRIMARY KEY, entity TEXT NOT NULL, version INTEGER NOT NULL, document TEXT NOT NULL)`,
  // The store's age (age.js) `since` when each tombstone has been counted.
  `CREATE TABLE ageing (key INTEGER PRIMARY KEY, deletedAt INTEGER NOT NULL, since INTEGER NOT NULL)`,
];
