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

/**
 * The rows of `query` as arrays of `values`, each of which is SQL that gives JSON and is never null. They leave SQLite as one text,
 * which costs a third less than an object for each row.
 */
export const readAsJson = async (db, values, query, params) => {
  const { rows } = await db.get(`SELECT group_concat(format('[${values.map(() => '%s')}]', ${values})) AS rows FROM (${query})`, params);
  return rows ? JSON.parse(`[${rows}]`) : [];
};

/** Whether a document could have caused this error. So could a fault in the code, but not a full disk or a closed store. */
export const mayBeUnfit = ({ name, message }) => ['TypeError', 'RangeError'].includes(name) || /constraint|\bbind/i.test(message);

/** Runs `attempt(false)`, and if that may have met an unfit document, `attempt(true)`, which is to use `storeWarily`. That costs time. */
export const warilyIfNeeded = (attempt) => attempt(false).catch((error) => (mayBeUnfit(error) ? attempt(true) : Promise.reject(error)));

/** Calls `store(rows)`, halving the rows until it has found those that fail. It throws the failure of any but one that `isUnfit`. */
export const storeWarily = async (tx, rows, { store, isUnfit, onUnfit }) => {
  await tx.all('SAVEPOINT wary');
  try {
    await store(rows);
  } catch (error) {
    if (!mayBeUnfit(error) || !rows.some(isUnfit)) throw error;
    await tx.all('ROLLBACK TO wary');
    const half = rows.length / 2;
    if (rows.length === 1) await onUnfit(rows[0]);
    else for (const part of [rows.slice(0, half), rows.slice(half)]) await storeWarily(tx, part, { store, isUnfit, onUnfit });
  }
  await tx.all('RELEASE wary');
};
