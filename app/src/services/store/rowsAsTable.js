/** [sql, params] for rows as a table, whose columns are named column1, column2… */
export const rowsAsTable = (rows) => {
  const tuple = `(${'?,'.repeat(rows[0].length - 1)}?)`;
  return [`VALUES ${`${tuple},`.repeat(rows.length - 1)}${tuple}`, [].concat(...rows)];
};
