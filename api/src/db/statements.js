const { QueryTypes } = require('sequelize');

// SQLite refuses a value that the statement does not name, and callers pass whole objects.
const named = (sql, values) => Object.fromEntries(Array.from(sql.matchAll(/\$(\w+)/g), ([, name]) => [name, values[name]]));

/** The three calls that models make, on one connection or in one transaction, with the dialect's own phrases. */
const statements = (sequelize, dialect, transaction) => {
  const query = (type, sql, values = {}) => sequelize.query(sql, { type, transaction, bind: named(sql, values) });
  return {
    dialect,
    all: (sql, values) => query(QueryTypes.SELECT, sql, values),
    one: async (sql, values) => (await query(QueryTypes.SELECT, sql, values))[0],
    run: (sql, values) => query(QueryTypes.RAW, sql, values),
  };
};

module.exports = { statements };
