const pg = require('pg');
const { DatabaseFailure } = require('../errors');
const { inTransaction, statements } = require('./statements');

const SCHEMA_LOCK = 7423001;
const CHANNEL = 'planner_news';
const RELISTEN_MS = 1000;

// Versions and times are milliseconds, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const dialect = {
  types: { uuid: 'UUID', key: 'TEXT COLLATE "C"', bytes: 'BYTEA' },
  begin: 'BEGIN',
  forUpdate: 'FOR UPDATE',
  lockSchema: (tx) => tx.run(`SELECT pg_advisory_xact_lock(${SCHEMA_LOCK})`),
  skipCompression: (tx, table, column) => tx.run(`ALTER TABLE ${table} ALTER COLUMN ${column} SET STORAGE EXTERNAL`),
  // One text a column, split at commas, which no id, number or base64 holds. PostgreSQL reads that faster than JSON, and empty is null.
  tableOf: (columns, rows) => {
    const names = Object.keys(columns);
    const arrays = names.map((name) => `CAST(string_to_array($${name}, ',', '') AS ${columns[name]}[])`);
    return {
      sql: `unnest(${arrays}) AS given (${names.map((name) => `"${name}"`)})`,
      values: Object.fromEntries(names.map((name) => [name, rows.map((row) => row[name]).join(',')])),
    };
  },
};

/** An error that PostgreSQL did not send is the connection's. Of its own, 53100 is a full disk, and 57P0… its shutting down or starting. */
const failure = (cause) => {
  if (!(cause instanceof pg.DatabaseError) || cause.code.startsWith('57P0')) return new DatabaseFailure(cause, cause.code, 'unavailable');
  return new DatabaseFailure(cause, cause.code, cause.code === '53100' ? 'disk_full' : undefined);
};

// A connection that breaks also fails its next statement, and the pool then replaces it.
const ignore = () => {};

/** Listens on a connection of its own, and on another whenever that is lost. Each new one calls `hear()`, as it may have missed something. */
const keepListening = async (settings, hear) => {
  let client, retry;
  let stopped = false;
  const connect = async () => {
    client = new pg.Client({ ...settings, keepAlive: true }).on('error', ignore).on('notification', ({ payload }) => hear(payload));
    client.once('end', () => (retry = stopped ? undefined : setTimeout(connect, RELISTEN_MS)));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      hear();
    } catch {
      await client.end();
    }
  };
  await connect();
  return () => {
    stopped = true;
    clearTimeout(retry);
    return client.end();
  };
};

const openPostgres = async (connectionString) => {
  // A process that hangs while it holds an account's lock must not keep it.
  const settings = { connectionString, connectionTimeoutMillis: 30000, idle_in_transaction_session_timeout: 60000 };
  const pool = new pg.Pool({ ...settings, max: 10 }).on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connected = async (work) => {
    const client = await pool.connect().catch((cause) => Promise.reject(new DatabaseFailure(cause, cause.code, 'unavailable')));
    let broken = false;
    const query = async (text, values) => {
      try {
        return (await client.query(text, values)).rows;
      } catch (cause) {
        const error = failure(cause);
        broken ||= error.refusal === 'unavailable';
        throw error;
      }
    };
    return work(statements(dialect, query)).finally(() => client.release(broken));
  };

  let stopListening;

  return {
    dialect,
    all: (sql, values) => connected((db) => db.all(sql, values)),
    one: (sql, values) => connected((db) => db.one(sql, values)),
    write: (work) => connected((tx) => inTransaction(tx, work)),
    listen: async (hear) => (stopListening = await keepListening(settings, hear)),
    // Apart from the write, as transactions that notify commit one at a time. If it is lost, a wait ends by itself.
    notify: (text) => pool.query('SELECT pg_notify($1, $2)', [CHANNEL, text]).catch(ignore),
    emptyLog: async () => {},
    close: () => Promise.all([stopListening?.(), pool.end()]),
  };
};

module.exports = { openPostgres };
