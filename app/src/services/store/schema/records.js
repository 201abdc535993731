const searchIndex = (entity, options = '') =>
  `CREATE VIRTUAL TABLE ${entity}Search USING fts5(words, content='', contentless_delete=1, detail=none, tokenize=ascii${options})`;

export default [
  `CREATE TABLE device (id TEXT NOT NULL, seq INTEGER NOT NULL DEFAULT 0, clockOffset INTEGER NOT NULL DEFAULT 0)`,
  `INSERT INTO device (id) VALUES (lower(hex(randomblob(8))))`,
  `CREATE TABLE meta (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID`,

  // `document` is the truth, and `version` the server's version that it builds on. All else here and below is derived from it.
  `CREATE TABLE records (
     key INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, entity TEXT NOT NULL, parentId TEXT, status TEXT, sortKey TEXT NOT NULL,
     deletedAt INTEGER, review INTEGER NOT NULL, version INTEGER NOT NULL, data TEXT NOT NULL, document TEXT NOT NULL)`,
  `CREATE VIEW live AS SELECT * FROM records WHERE deletedAt IS NULL`,
  `CREATE INDEX recordsByParent ON records (parentId, entity, deletedAt, sortKey) WHERE parentId IS NOT NULL`,
  `CREATE INDEX recordsByStatus ON records (entity, status, sortKey) WHERE status IS NOT NULL AND deletedAt IS NULL`,
  `CREATE INDEX recordsDeleted ON records (deletedAt) WHERE deletedAt IS NOT NULL`,
  `CREATE INDEX recordsToReview ON records (review) WHERE review = 1 AND deletedAt IS NULL`,

  // A row for each day that a hearing, meeting or deadline is shown on. `time` is '' when it has none on that day.
  `CREATE TABLE agenda (
     day TEXT NOT NULL, time TEXT NOT NULL, key INTEGER NOT NULL, entity TEXT NOT NULL, caseId TEXT NOT NULL,
     counted INTEGER NOT NULL, open INTEGER NOT NULL, continues INTEGER NOT NULL, PRIMARY KEY (day, time, key)) WITHOUT ROWID`,
  `CREATE INDEX agendaOpenByCase ON agenda (caseId, day, time, key) WHERE open = 1`,

  `CREATE TABLE lookups (kind TEXT NOT NULL, value TEXT NOT NULL, key INTEGER NOT NULL, PRIMARY KEY (kind, value, key)) WITHOUT ROWID`,
  `CREATE TABLE tallies (kind TEXT NOT NULL, scope TEXT NOT NULL, name TEXT NOT NULL, total INTEGER NOT NULL, PRIMARY KEY (kind, scope, name)) WITHOUT ROWID`,
  // Outside archived cases: hearings that are 'unreported' (on any day) or 'undated', and deadlines that may be 'outOfStep'.
  `CREATE TABLE watchList (key INTEGER PRIMARY KEY, list TEXT NOT NULL, sortKey TEXT NOT NULL)`,
  `CREATE INDEX watchListInOrder ON watchList (list, sortKey)`,
  searchIndex('case', ", prefix='1 2'"),
  searchIndex('contact', ", prefix='1'"),
  searchIndex('note'),
];
