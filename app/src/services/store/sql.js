import chunk from 'lodash/chunk';

// One statement for many rows: each statement is a round trip to the database's thread.
const ROWS_A_STATEMENT = 200;

/** Matches a list that is bound as one JSON parameter: `WHERE id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/** Runs `statement(values)` over all rows, where `values` is `VALUES (?, ?), (?, ?)…`. */
export const forRows = async (db, rows, statement) => {
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    const tuple = `(${'?,'.repeat(batch[0].length - 1)}?)`;
    await db.all(statement(`VALUES ${`${tuple},`.repeat(batch.length - 1)}${tuple}`), [].concat(...batch));
  }
};

/** The ways to read through a connection, whose `all(sql, params)` runs any one statement and gives its rows. */
export const readerOn = ({ all }) => ({
  all,
  get: async (sql, params) => (await all(sql, params))[0],
  /** For a query that selects `data`. */
  records: async (sql, params) => (await all(sql, params)).map((row) => JSON.parse(row.data)),
});
