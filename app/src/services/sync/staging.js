// A pull waits on disk, in blocks, until all of it is in. Beside the blocks is its own place:
//   { epoch, known, purgedThrough, from, since, count, checkpoint?, isComplete?, done?, lastKeyBefore? }
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import sortBy from 'lodash/sortBy';
import { PACE } from '../platform/pace';
import { readMeta, writeMeta } from '../store/meta';
import { inBlocks } from '../store/steps';
import { blockToRows, rowsToBlock, unpackBlock } from './pull/blocks';

const PULL = 'syncPull';

/** The order in which blocks are applied: a checkpoint's current cases, the rows that came one by one, and its other two stages. */
export const TURNS = { current: -1, rows: 0, lateRows: 1, past: 2, rest: 3 };

/** The turn of each of a checkpoint's stages. */
export const TURN_OF_STAGE = [TURNS.current, TURNS.past, TURNS.rest];
const PAGES_A_TURN = 1e9;

export const readStagedPull = (db) => readMeta(db, PULL);

export const writeStagedPull = (tx, pull) => writeMeta(tx, PULL, pull);

export const dropStagedPull = async (tx) => {
  await writeMeta(tx, PULL, undefined);
  for (const table of ['stagedPages', 'unconfirmed']) await tx.all(`DELETE FROM ${table}`);
};

const stage = (tx, turn, heads, documents) =>
  tx.all('INSERT INTO stagedPages SELECT max(coalesce((SELECT max(page) FROM stagedPages WHERE page < ?) + 1, ?), ?), ?, ?', [
    (turn + 1) * PAGES_A_TURN,
    turn * PAGES_A_TURN,
    turn * PAGES_A_TURN,
    heads,
    documents,
  ]);

/** `rows` are `{ id, entity, version, text }`, with an empty text for one that did not open. */
export const stageRows = async (tx, turn, rows) => {
  for (const block of inBlocks(rows, ({ text }) => text.length)) await stage(tx, turn, ...rowsToBlock(block));
};

/** A checkpoint's block stays packed, and so has no heads. */
export const stagePacked = (tx, turn, bytes) => stage(tx, turn, '', toBase64(bytes));

/** The turn of the next block, or undefined when none is left. */
export const nextTurn = async (tx) => {
  const { page } = await tx.get('SELECT min(page) AS page FROM stagedPages');
  return page === null ? undefined : Math.floor(page / PAGES_A_TURN);
};

const TAKE = `DELETE FROM stagedPages WHERE page IN (SELECT page FROM stagedPages WHERE page < ? ORDER BY page LIMIT ${PACE}) RETURNING *`;

/** Takes the next blocks of this turn off the disk, which frees their room for the records, and gives the last row of each record. */
export const takeStagedRows = async (tx, turn) => {
  const blocks = sortBy(await tx.all(TAKE, [(turn + 1) * PAGES_A_TURN]), 'page');
  const rows = blocks.flatMap(({ heads, documents }) => (heads ? blockToRows(heads, documents) : unpackBlock(fromBase64(documents))));
  return [...new Map(rows.map((row) => [row.id, row])).values()];
};
