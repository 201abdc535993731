export default [
  // The sealed parts of the safety copy, and of a backup that is about to be restored.
  `CREATE TABLE backupParts (copy TEXT NOT NULL, part INTEGER NOT NULL, data TEXT NOT NULL, PRIMARY KEY (copy, part))`,
];
