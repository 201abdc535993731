// Real SQLite behind op-sqlite's interface. As with SQLCipher, a file opened with another key fails at its first statement.
import { connectSqlite } from '../../test/sqlite';

export const files = new Map();

export const isSQLCipher = () => true;

export const open = ({ name, encryptionKey }) => {
  if (!files.has(name)) files.set(name, { encryptionKey, connection: connectSqlite() });
  const file = files.get(name);
  return {
    execute: async (sql, params) => {
      if (file.encryptionKey !== encryptionKey) throw new Error('file is not a database');
      return { rows: await file.connection.all(sql, params) };
    },
    close: () => {},
  };
};
