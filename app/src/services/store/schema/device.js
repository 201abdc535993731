// The ids of the device's own stores mean nothing elsewhere, so they live here and are never synced or backed up.
export default [
  // What was written to a calendar or reminder list. An item has one event for each of its dates, told apart by `mark`.
  `CREATE TABLE deviceEntries (
     section TEXT NOT NULL, recordId TEXT NOT NULL, mark TEXT NOT NULL, entryId TEXT NOT NULL, day TEXT NOT NULL, written TEXT NOT NULL,
     PRIMARY KEY (section, recordId, mark)) WITHOUT ROWID`,
  // `seen` is what the planner and the address book each held when they were last compared.
  `CREATE TABLE deviceContacts (recordId TEXT PRIMARY KEY, cardId TEXT NOT NULL UNIQUE, seen TEXT NOT NULL) WITHOUT ROWID`,
];
