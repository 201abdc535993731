const { StartError } = require('../errors');
const { migrate } = require('./migrate');
const { openPostgres } = require('./postgres');
const { openSqlite } = require('./sqlite');

/**
 * Gives `{ all, one, write, notify, listen, emptyLog, close }`. Each read is one statement, and so one snapshot. Every change goes through
 * `write(async (tx) => …)`, which is one durable transaction. `notify(text)` reaches the function given to `listen`.
 */
const openDatabase = async ({ databaseUrl, dataDir }) => {
  let db;
  try {
    db = await (databaseUrl ? openPostgres(databaseUrl) : openSqlite(dataDir));
    await migrate(db);
    return db;
  } catch (error) {
    await db?.close();
    const place = databaseUrl ? 'the database in DATABASE_URL' : `the data folder ${dataDir} (DATA_DIR)`;
    throw new StartError(`Cannot use ${place}: ${error.message || error.code}.`, { cause: error });
  }
};

module.exports = { openDatabase };
