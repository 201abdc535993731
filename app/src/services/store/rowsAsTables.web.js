import chunk from 'lodash/chunk';

const ROWS_A_STATEMENT = 2000;

// Each parameter costs several calls into WebAssembly, so here the rows go as one. "WHERE true" lets ON CONFLICT follow.
export function* rowsAsTables(rows) {
  for (const batch of chunk(rows, ROWS_A_STATEMENT)) {
    const columns = batch[0].map((_, index) => `value ->> ${index} AS column${index + 1}`);
    yield [`SELECT ${columns} FROM jsonb_each(?) WHERE true`, [JSON.stringify(batch)]];
  }
}
