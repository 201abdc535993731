export default [
  // One row for each record with unsent edits: a later edit supersedes the row, and the record's document is its payload.
  // `parked` says why it is not being sent.
  `CREATE TABLE changeLog (key INTEGER PRIMARY KEY, rank INTEGER NOT NULL, seq INTEGER NOT NULL, createdAt INTEGER NOT NULL, parked TEXT)`,
  `CREATE INDEX changeLogInOrder ON changeLog (parked, rank)`,
  `CREATE TABLE issuedSeqs (seq INTEGER PRIMARY KEY)`,

  // The pages of a pull that is under way, unsealed.
  `CREATE TABLE stagedPages (page INTEGER PRIMARY KEY, heads TEXT NOT NULL, documents TEXT NOT NULL)`,
  `CREATE TABLE keysOnServer (key INTEGER PRIMARY KEY)`,
  // Server rows that this device cannot read. `reason` is 'damaged' or 'newer'.
  `CREATE TABLE keptAside (id TEXT PRIMARY KEY, entity TEXT NOT NULL, version INTEGER NOT NULL, reason TEXT NOT NULL) WITHOUT ROWID`,
  // Items that one device added or changed while another archived their case.
  `CREATE TABLE arrivals (id TEXT PRIMARY KEY) WITHOUT ROWID`,
];

export const syncStep2 = [
  `DROP TABLE keysOnServer`,
  // While a pull from 0 is applied: the local records that it has not brought yet.
  `CREATE TABLE unconfirmed (id TEXT PRIMARY KEY) WITHOUT ROWID`,
];

export const syncStep3 = [
  // They matter only to edits that are still unsent: see upgrade/clones.js.
  `INSERT INTO meta SELECT 'issuedSeqs', (SELECT json_group_array(seq) FROM issuedSeqs)
     WHERE EXISTS (SELECT 1 FROM issuedSeqs) AND EXISTS (SELECT 1 FROM changeLog)`,
  `DROP TABLE issuedSeqs`,
];
