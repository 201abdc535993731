const ROWS_A_STATEMENT = 200;
// Long statements come in few lengths, so that a connection that keeps them prepared keeps few.
const ROWS_A_STEP = 25;

/** Yields [sql, params] for the rows as one table or several, whose columns are named column1, column2… */
export function* rowsAsTables(rows) {
  for (let done = 0; done < rows.length;) {
    const left = Math.min(rows.length - done, ROWS_A_STATEMENT);
    const batch = rows.slice(done, (done += left - (left % ROWS_A_STEP) || left));
    const tuple = `(${'?,'.repeat(batch[0].length - 1)}?)`;
    yield [`VALUES ${`${tuple},`.repeat(batch.length - 1)}${tuple}`, [].concat(...batch)];
  }
}
