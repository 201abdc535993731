// Each parameter costs several calls into WebAssembly, so here the rows go as one. "WHERE true" lets ON CONFLICT follow.
export const rowsAsTable = (rows) => {
  const columns = rows[0].map((_, index) => `value ->> ${index} AS column${index + 1}`);
  return [`SELECT ${columns} FROM jsonb_each(?) WHERE true`, [JSON.stringify(rows)]];
};
