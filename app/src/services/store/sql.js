import { rowsAsTable } from './rowsAsTable';

// One statement for many rows: each statement is a round trip to the database's thread.
const ROWS_A_STATEMENT = 200;
// Long statements come in few lengths, so that a connection that keeps them prepared keeps few.
const ROWS_A_STEP = 25;

/** Matches a list that is bound as one JSON parameter: `WHERE id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Runs `statement(values)` over all rows, where `values` stands for a batch of them. Write `OR FAIL` in a bulk statement: without
 * it SQLite copies every page that it touches, to undo that one statement, although any error here undoes the whole transaction.
 */
export const forRows = async (db, rows, statement) => {
  for (let done = 0; done < rows.length;) {
    const left = Math.min(rows.length - done, ROWS_A_STATEMENT);
    const batch = rows.slice(done, (done += left - (left % ROWS_A_STEP) || left));
    const [table, params] = rowsAsTable(batch);
    await db.all(statement(table), params);
  }
};

/** The ways to read through a connection, whose `all(sql, params)` runs any one statement and gives its rows. */
export const readerOn = ({ all }) => ({
  all,
  get: async (sql, params) => (await all(sql, params))[0],
  /** For a query that selects `data`. */
  records: async (sql, params) => (await all(sql, params)).map((row) => JSON.parse(row.data)),
});
