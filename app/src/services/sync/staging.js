// A pull waits on disk until its last page is in. Beside the pages is its own place: { epoch, known, purgedThrough, from, since, count }.
import { readMeta, writeMeta } from '../store/meta';

const PULL = 'syncPull';

export const readStagedPull = (db) => readMeta(db, PULL);

export const dropStagedPull = async (tx) => {
  await writeMeta(tx, PULL, undefined);
  await tx.all('DELETE FROM stagedPages');
};

/** `rows` are `{ id, entity, version, text }`, with a null text for one that did not open. */
export const stagePage = async (tx, pull, rows) => {
  await writeMeta(tx, PULL, pull);
  if (!rows.length) return;
  // One document a line, so that they need no escaping. The app never writes a line break in one.
  const lines = rows.map(({ text }) => (text === null || text.includes('\n') ? '' : text));
  const heads = rows.map(({ id, entity, version }) => [id, entity, version]);
  await tx.all('INSERT INTO stagedPages (heads, documents) VALUES (?, ?)', [JSON.stringify(heads), lines.join('\n')]);
};

/** Takes the earliest page off the disk, which frees its room for the records. Gives its rows, or undefined when none is left. */
export const takeStagedPage = async (tx) => {
  const staged = await tx.get('SELECT page, heads, documents FROM stagedPages ORDER BY page LIMIT 1');
  if (!staged) return undefined;
  await tx.all('DELETE FROM stagedPages WHERE page = ?', [staged.page]);
  const lines = staged.documents.split('\n');
  return JSON.parse(staged.heads).map(([id, entity, version], index) => ({ id, entity, version, text: lines[index] }));
};
