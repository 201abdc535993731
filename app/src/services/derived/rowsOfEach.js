import isEqual from 'lodash/isEqual';
import { isLive } from '../../rules/documents/record';
import { forRows } from '../store/sql';

/**
 * The `update` of a table whose rows each come from one live record: `rowsOf(record, key)` gives them, each starting with the
 * columns of `primaryKey`. Only a record whose rows differ costs a statement.
 */
export const rowsOfEach =
  ({ table, columns = '', primaryKey, rowsOf }) =>
  async (tx, changes) => {
    const removed = [];
    const added = [];
    for (const { key, before, after } of changes) {
      const old = isLive(before) ? rowsOf(before, key) : [];
      const fresh = isLive(after) ? rowsOf(after, key) : [];
      if (old.length && isEqual(old, fresh)) continue;
      for (const row of old) removed.push(row.slice(0, primaryKey.length));
      for (const row of fresh) added.push(row);
    }
    // Without the inner SELECT, SQLite scans the whole table for a list of row values.
    await forRows(tx, removed, (values) => `DELETE FROM ${table} WHERE (${primaryKey}) IN (SELECT * FROM (${values}))`);
    await forRows(tx, added, (values) => `INSERT OR FAIL INTO ${table} ${columns} ${values}`);
  };
