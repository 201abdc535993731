const fs = require('node:fs');
const path = require('node:path');
const dialectModule = require('@vscode/sqlite3');
const { Sequelize } = require('sequelize');
const { statements } = require('./statements');

const dialect = {
  types: { uuid: 'TEXT', key: 'TEXT' },
  // A write transaction holds the whole file, so it needs no further lock.
  forUpdate: '',
  lockSchema: async () => {},
  skipCompression: async () => {},
  tableOf: (columns, rows) => ({
    sql: `(SELECT ${Object.keys(columns).map((name) => `value ->> '${name}' AS "${name}"`)} FROM json_each($rows)) AS given`,
    values: { rows: JSON.stringify(rows, Object.keys(columns)) },
  }),
};

const PRAGMAS = [
  'busy_timeout = 30000',
  'journal_mode = WAL',
  'synchronous = FULL',
  'secure_delete = ON',
  'cache_size = -32000',
  'wal_autocheckpoint = 8000',
];

/**
 * One connection reads and one writes. Sequelize's own transactions would open a connection each, with a cold cache and none of the
 * pragmas, and would fail rather than wait when many start together; so writes take turns on the one writer.
 */
const openSqlite = async (dataDir) => {
  const storage = path.join(dataDir, 'planner.sqlite');
  fs.mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Sequelize waits for ever on a file that it could not open, so that is tried first. The file is not opened here if it exists:
  // closing it would drop the locks that this process holds on it.
  if (fs.existsSync(storage)) for (const mode of [fs.constants.R_OK, fs.constants.W_OK]) fs.accessSync(storage, mode);
  else fs.appendFileSync(storage, '', { mode: 0o600 });

  const connections = [0, 1].map(() => new Sequelize({ dialect: 'sqlite', dialectModule, storage, logging: false }));
  const [reader, writer] = connections.map((connection) => statements(connection, dialect));
  let queue = Promise.resolve();

  const transact = async (work) => {
    await writer.run('BEGIN IMMEDIATE');
    try {
      const result = await work(writer);
      await writer.run('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and refuses to do so twice.
      await writer.run('ROLLBACK').catch(() => {});
      throw error;
    }
  };

  const write = (work) => {
    const result = queue.then(() => transact(work));
    queue = result.catch(() => {});
    return result;
  };

  const close = async () => {
    await queue;
    for (const connection of connections) await connection.close();
  };

  try {
    for (const connection of [writer, reader]) for (const pragma of PRAGMAS) await connection.run(`PRAGMA ${pragma}`);
  } catch (error) {
    await close();
    throw error;
  }
  return { dialect, all: reader.all, one: reader.one, write, close };
};

module.exports = { openSqlite };
