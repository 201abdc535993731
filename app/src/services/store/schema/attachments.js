export default [
  // The files in the vault. The first `held` of a file's chunks are there, so it is whole once that equals `chunks`.
  `CREATE TABLE heldFiles (
     id TEXT PRIMARY KEY, size INTEGER NOT NULL, chunks INTEGER NOT NULL, held INTEGER NOT NULL, damaged INTEGER NOT NULL,
     touchedAt INTEGER NOT NULL) WITHOUT ROWID`,
  // The files that the server had whole when it was last asked.
  `CREATE TABLE cloudFiles (id TEXT PRIMARY KEY) WITHOUT ROWID`,
];
