// Small values that belong to this store and change in its transactions. They are never synced or backed up.

export const readMeta = async (db, name) => {
  const row = await db.get('SELECT value FROM meta WHERE name = ?', [name]);
  return row && JSON.parse(row.value);
};

export const writeMeta = (tx, name, value) =>
  value === undefined ? tx.all('DELETE FROM meta WHERE name = ?', [name]) : tx.all('REPLACE INTO meta VALUES (?, ?)', [name, JSON.stringify(value)]);
