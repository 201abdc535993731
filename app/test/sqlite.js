import Database from 'better-sqlite3';
import { openStore } from '../src/services/store/openStore';

/** The store's connection under Node, on real SQLite. */
export const connectSqlite = (file = ':memory:') => {
  const db = new Database(file);
  db.pragma('foreign_keys = OFF');
  const statements = new Map();
  const all = async (sql, params = []) => {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    const statement = statements.get(sql);
    if (statement.reader) return statement.all(params);
    statement.run(params);
    return [];
  };
  return { all, close: async () => db.close() };
};

export const openTestStore = ({ file, now } = {}) => openStore(connectSqlite(file), { now });
