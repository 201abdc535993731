const fs = require('node:fs');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { DatabaseSync } = require('@photostructure/sqlite');
const { DatabaseFailure } = require('../errors');
const { inTransaction, statements } = require('./statements');

const PATIENCE_MS = 30000;
const LOG_PATIENCE_MS = 10000;

const dialect = {
  types: { uuid: 'TEXT', key: 'TEXT', bytes: 'BLOB' },
  // A write transaction holds the whole file, so it needs no further lock.
  begin: 'BEGIN IMMEDIATE',
  forUpdate: '',
  lockSchema: async () => {},
  skipCompression: async () => {},
  tableOf: (columns, rows) => {
    const names = Object.keys(columns);
    return {
      sql: `(SELECT ${names.map((name, index) => `value ->> ${index} AS "${name}"`)} FROM jsonb_each($rows)) AS given`,
      values: { rows: JSON.stringify(rows.map((row) => names.map((name) => row[name]))) },
    };
  },
};

// SQLite copies each page that a push changes, to be able to undo that statement. `temp_store` keeps the copies off the disk.
const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'cache_size = -32000',
  'wal_autocheckpoint = 8000',
  'temp_store = MEMORY',
];

// By SQLite's own words, as the driver gives no code with every failure. A full disk is either of the first two, by where the write failed.
const BUSY = 'database is locked';
const REFUSALS = { 'database or disk is full': 'disk_full', 'disk I/O error': 'disk_full', [BUSY]: 'unavailable' };

/** The driver works on this thread, so waiting for another process's lock is done here, where other requests can go on meanwhile. */
const connect = (file) => {
  const db = new DatabaseSync(file);
  const prepared = new Map();
  const query = async (text, values) => {
    for (const start = Date.now(); ; await sleep(2)) {
      try {
        if (!prepared.has(text)) prepared.set(text, db.prepare(text.replaceAll('$', '?')));
        return prepared.get(text).all(...values);
      } catch (cause) {
        // These messages name tables and columns, and never a value.
        const { message } = cause;
        if (message !== BUSY || Date.now() - start > PATIENCE_MS) throw new DatabaseFailure(cause, message, REFUSALS[message]);
      }
    }
  };
  return { ...statements(dialect, query), close: () => db.close() };
};

/** Writes take turns on one connection. Reads have another, so that they see only what is committed. */
const openSqlite = async (dataDir) => {
  const file = path.join(dataDir, 'planner.sqlite');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // A file that exists is not opened here: closing it would drop the locks that this process holds on it.
  if (fs.existsSync(file)) for (const mode of [fs.constants.R_OK, fs.constants.W_OK]) fs.accessSync(file, mode);
  else fs.appendFileSync(file, '', { mode: 0o600 });

  const [reader, writer] = [connect(file), connect(file)];
  let queue = Promise.resolve();
  let hear;

  const inTurn = (work) => {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  };

  /** The write-ahead log keeps old pages, with what has been erased from them, until it is cut. A reader, such as a copy, delays that. */
  const emptyLog = async (patienceMs = LOG_PATIENCE_MS) => {
    const isBusy = async () => (await inTurn(() => writer.one('PRAGMA wal_checkpoint(TRUNCATE)'))).busy;
    for (const start = Date.now(); (await isBusy()) && Date.now() - start < patienceMs;) await sleep(50);
  };

  const close = async () => {
    // The driver really closes only once its statements are collected, so the file is made whole here.
    await emptyLog(0).catch(() => {});
    for (const connection of [reader, writer]) connection.close();
  };

  try {
    for (const connection of [writer, reader]) for (const pragma of PRAGMAS) await connection.run(`PRAGMA ${pragma}`);
  } catch (error) {
    await close();
    throw error;
  }
  return {
    dialect,
    all: reader.all,
    one: reader.one,
    write: (work) => inTurn(() => inTransaction(writer, work)),
    listen: async (listener) => (hear = listener),
    notify: (text) => hear(text),
    emptyLog,
    close,
  };
};

module.exports = { openSqlite };
