// A pull waits on disk until its last page is in. Beside the pages is its own place: { epoch, known, purgedThrough, from, since, count }.
import chunk from 'lodash/chunk';
import { readMeta, writeMeta } from '../store/meta';

const PULL = 'syncPull';
// Pages are stored and applied in parts this small, whose garbage is collected young and never swells the heap.
const ROWS_A_PART = 200;

export const readStagedPull = (db) => readMeta(db, PULL);

export const dropStagedPull = async (tx) => {
  await writeMeta(tx, PULL, undefined);
  await tx.all('DELETE FROM stagedPages');
};

/** `rows` are `{ id, entity, version, text }`, with a null text for one that did not open. */
export const stagePage = async (tx, pull, rows) => {
  await writeMeta(tx, PULL, pull);
  for (const part of chunk(rows, ROWS_A_PART)) {
    // One document a line, so that they need no escaping. The app never writes a line break in one.
    const lines = part.map(({ text }) => (text === null || text.includes('\n') ? '' : text));
    const heads = part.map(({ id, entity, version }) => [id, entity, version]);
    await tx.all('INSERT INTO stagedPages (heads, documents) VALUES (?, ?)', [JSON.stringify(heads), lines.join('\n')]);
  }
};

/** Takes the earliest part off the disk, which frees its room for the records. Gives its rows, or undefined when none is left. */
export const takeStagedPage = async (tx) => {
  const staged = await tx.get('SELECT page, heads, documents FROM stagedPages ORDER BY page LIMIT 1');
  if (!staged) return undefined;
  await tx.all('DELETE FROM stagedPages WHERE page = ?', [staged.page]);
  const lines = staged.documents.split('\n');
  return JSON.parse(staged.heads).map(([id, entity, version], index) => ({ id, entity, version, text: lines[index] }));
};
