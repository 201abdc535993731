import { DatabaseSync } from '@photostructure/sqlite';
import { openStore } from '../src/services/store/openStore';

const UNLOCK = 'PRAGMA journal_mode = DELETE; PRAGMA locking_mode = NORMAL; PRAGMA schema_version';

const vaults = new Map();

/** In memory. A store's file finds its own again. `files` has each one's chunks, for a test to harm. */
const vaultOf = (storeFile) => {
  const files = vaults.get(storeFile) ?? new Map();
  if (storeFile !== ':memory:') vaults.set(storeFile, files);
  return {
    files,
    read: async (id, index) => files.get(id)?.[index],
    write: async (id, index, bytes) => files.set(id, Object.assign(files.get(id) ?? [], { [index]: Uint8Array.from(bytes) })),
    list: async () => [...files.keys()],
    remove: async (id) => files.delete(id),
  };
};

/** The store's connection under Node, on real SQLite. */
export const connectSqlite = (file = ':memory:') => {
  const db = new DatabaseSync(file, { enableForeignKeyConstraints: false, timeout: 5000 });
  const statements = new Map();
  const all = async (sql, params = []) => {
    if (!statements.has(sql)) statements.set(sql, db.prepare(sql));
    return statements.get(sql).all(...params);
  };
  const close = async () => {
    if (!db.isOpen) return;
    if (db.isTransaction) db.exec('ROLLBACK');
    // The driver lets go of the file only when the statements are collected, so an exclusive lock is given up first.
    if (db.prepare('PRAGMA locking_mode').all()[0].locking_mode === 'exclusive') db.exec(UNLOCK);
    db.close();
  };
  return { all, close, vault: vaultOf(file) };
};

export const openTestStore = ({ file, now } = {}) => openStore(connectSqlite(file), { now });
