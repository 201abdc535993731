// Making a store's tables and preparing its statements costs more than running them, so one history's connections serve the next.
import { openStore } from '../../src/services/store/openStore';
import { connectSqlite } from '../sqlite';

const TABLES = `SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual') AND name NOT LIKE 'sqlite%schema'`;

const idle = [];

/** A connection to a new store, with the rows that each of its tables starts with. */
const connectBlank = async () => {
  const sqlite = connectSqlite();
  await openStore(sqlite);
  const blank = [];
  for (const { name } of await sqlite.all(TABLES)) blank.push([name, (await sqlite.all(`SELECT * FROM ${name}`)).map(Object.values)]);
  return { sqlite, blank };
};

const wipe = async ({ sqlite: { all, vault }, blank }) => {
  vault.files.clear();
  await all('BEGIN');
  for (const [table, rows] of blank) {
    await all(`DELETE FROM ${table}`);
    for (const row of rows) await all(`INSERT INTO ${table} VALUES (${row.map(() => '?')})`, row);
  }
  await all('COMMIT');
};

/** A connection to an empty store in memory. */
export const borrowConnection = async () => {
  let lent = idle.pop() ?? (await connectBlank());
  return {
    vault: lent.sqlite.vault,
    all: (sql, params) => lent.sqlite.all(sql, params),
    close: async () => {
      await wipe(lent);
      idle.push(lent);
      lent = undefined;
    },
  };
};
