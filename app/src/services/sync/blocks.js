// Rows ({ id, entity, version, text }) are unsealed, staged, packed and applied a block at a time, which is little enough work that
// a phone's screen stays alive, and whose garbage is collected young.
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { deflateSync, inflateSync } from 'fflate';

export const ROWS_A_BLOCK = 200;
const CHARACTERS_A_BLOCK = 80000;

export const inBlocks = (rows, lengthOf) => {
  const blocks = [];
  let characters = Infinity;
  for (const row of rows) {
    if (characters >= CHARACTERS_A_BLOCK || blocks[blocks.length - 1].length === ROWS_A_BLOCK) {
      blocks.push([]);
      characters = 0;
    }
    blocks[blocks.length - 1].push(row);
    characters += lengthOf(row);
  }
  return blocks;
};

/** [heads, documents]. One document a line, so that they need no escaping: the app never writes a line break in one. */
export const rowsToBlock = (rows) => [
  JSON.stringify(rows.map(({ id, entity, version }) => [id, entity, version])),
  rows.map(({ text }) => (text.includes('\n') ? '' : text)).join('\n'),
];

export const blockToRows = (heads, documents) => {
  const lines = documents.split('\n');
  return JSON.parse(heads).map(([id, entity, version], index) => ({ id, entity, version, text: lines[index] }));
};

export const packBlock = (rows) => deflateSync(utf8fromString(rowsToBlock(rows).join('\n')), { level: 3 });

export const unpackBlock = (bytes) => {
  const text = utf8toString(inflateSync(bytes));
  const end = text.indexOf('\n');
  return blockToRows(text.slice(0, end), text.slice(end + 1));
};
