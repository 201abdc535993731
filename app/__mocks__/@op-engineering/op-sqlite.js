// Real SQLite behind op-sqlite's interface. As with SQLCipher, a file opened with another key fails at its first statement.
import { connectSqlite } from '../../test/sqlite';

export const files = new Map();

export const isSQLCipher = () => true;

export const open = ({ name, encryptionKey, failOnCreate }) => {
  if (failOnCreate && !files.has(name)) throw new Error('[op-sqlite] could not open database');
  if (!files.has(name)) files.set(name, { encryptionKey, connection: connectSqlite() });
  const file = files.get(name);
  let closed = false;
  return {
    execute: async (sql, params) => {
      if (closed) throw new Error('[op-sqlite][execute] database is closed');
      if (file.encryptionKey !== encryptionKey) throw new Error('file is not a database');
      return { rows: await file.connection.all(sql, params) };
    },
    close: () => {
      closed = true;
    },
  };
};
