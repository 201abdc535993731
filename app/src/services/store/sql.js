import { rowsAsTables } from './rowsAsTables';

/** Announced in place of an id. */
export const EVERY_ID = Symbol('every id');

/** Matches a list that is bound as one JSON parameter: `WHERE id ${IN_LIST}`. */
export const IN_LIST = 'IN (SELECT value FROM json_each(?))';

/**
 * Runs `statement(values)` over all rows, where `values` stands for a batch of them, as each statement is a round trip to the
 * database's thread. Write `OR FAIL` in it: without that SQLite copies every page that it touches, to undo that one statement,
 * although any error here undoes the whole transaction.
 */
export const forRows = async (db, rows, statement) => {
  for (const [table, params] of rowsAsTables(rows)) await db.all(statement(table), params);
};

/** The ways to read through a connection, whose `all(sql, params)` runs any one statement and gives its rows. */
export const readerOn = ({ all }) => ({
  all,
  get: async (sql, params) => (await all(sql, params))[0],
  /** For a query that selects `data`. */
  records: async (sql, params) => (await all(sql, params)).map((row) => JSON.parse(row.data)),
});

/** A well-formed document can still hold what no record can, such as a hearing without a date. A module that did not load is no such fault. */
export const isUnfit = ({ name, message }) =>
  (['TypeError', 'RangeError'].includes(name) && !/\bmodule\b/.test(message)) || /constraint|\bbind/i.test(message);

/** Calls `store(rows)`, halving the rows until it has found those that are unfit. */
export const storeWarily = async (tx, rows, { store, onUnfit }) => {
  await tx.all('SAVEPOINT wary');
  try {
    await store(rows);
  } catch (error) {
    if (!isUnfit(error)) throw error;
    await tx.all('ROLLBACK TO wary');
    const half = rows.length / 2;
    if (rows.length === 1) await onUnfit(rows[0]);
    else for (const part of [rows.slice(0, half), rows.slice(half)]) await storeWarily(tx, part, { store, onUnfit });
  }
  await tx.all('RELEASE wary');
};
