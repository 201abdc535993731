const pg = require('pg');
const { Sequelize } = require('sequelize');
const { statements } = require('./statements');

const SCHEMA_LOCK = 7423001;

// Versions and times are milliseconds, far below 2^53.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

const dialect = {
  types: { uuid: 'UUID', key: 'TEXT COLLATE "C"' },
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

const openPostgres = async (url) => {
  const sequelize = new Sequelize(url, {
    dialectModule: pg,
    logging: false,
    pool: { max: 10, acquire: 30000 },
    // A process that hangs while it holds an account's lock must not keep it.
    dialectOptions: { connectionTimeoutMillis: 10000, idle_in_transaction_session_timeout: 60000 },
  });
  const { all, one } = statements(sequelize, dialect);
  const write = (work) => sequelize.transaction((transaction) => work(statements(sequelize, dialect, transaction)));
  return { dialect, all, one, write, close: () => sequelize.close() };
};

module.exports = { openPostgres };
