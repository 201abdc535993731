// A block of rows ({ id, entity, version, text }) as it is staged, and as it is packed in a checkpoint.
import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';
import { Deflate, inflateSync } from 'fflate';
import sumBy from 'lodash/sumBy';
import { PACK_AS_IT_COMES } from '../../../rules/packing';
import { letOthersRun } from '../../platform/letOthersRun';

/** [heads, documents]. One document a line, so that they need no escaping: the app never writes a line break in one. */
export const rowsToBlock = (rows) => [
  JSON.stringify(rows.map(({ id, entity, version }) => [id, entity, version])),
  rows.map(({ text }) => (text.includes('\n') ? '' : text)).join('\n'),
];

export const blockToRows = (heads, documents) => {
  const lines = documents.split('\n');
  return JSON.parse(heads).map(([id, entity, version], index) => ({ id, entity, version, text: lines[index] }));
};

// Compressing a whole block would hold a phone's thread too long.
const BYTES_A_SLICE = 24000;

const joinBytes = (pieces) => {
  const bytes = new Uint8Array(sumBy(pieces, 'length'));
  let offset = 0;
  for (const piece of pieces) {
    bytes.set(piece, offset);
    offset += piece.length;
  }
  return bytes;
};

const packBlock = async (rows) => {
  const bytes = utf8fromString(rowsToBlock(rows).join('\n'));
  const pieces = [];
  const deflate = new Deflate({ ...PACK_AS_IT_COMES, level: 3 }, (piece) => pieces.push(piece));
  for (let at = 0; at < bytes.length; at += BYTES_A_SLICE) {
    await letOthersRun();
    deflate.push(bytes.subarray(at, at + BYTES_A_SLICE), at + BYTES_A_SLICE >= bytes.length);
  }
  return joinBytes(pieces);
};

export const unpackBlock = (bytes) => {
  const text = utf8toString(inflateSync(bytes));
  const end = text.indexOf('\n');
  return blockToRows(text.slice(0, end), text.slice(end + 1));
};

// A checkpoint's part is a date (10 bytes), then frames: the block's stage (1 byte), its rows (1), its length (4) and the packed block.
const DATE_BYTES = 10;
const HEAD_BYTES = 6;

export const toFrame = async (rows, stage) => {
  const packed = await packBlock(rows);
  const frame = new Uint8Array(HEAD_BYTES + packed.length);
  frame.set([stage, rows.length]);
  new DataView(frame.buffer).setUint32(2, packed.length);
  frame.set(packed, HEAD_BYTES);
  return frame;
};

export const toPart = (date, frames) => joinBytes([utf8fromString(date), ...frames]);

/** { date, blocks: [{ stage, count, packed }] } */
export const readPart = (bytes) => {
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const blocks = [];
  for (let at = DATE_BYTES, end; at < bytes.length; at = end) {
    end = at + HEAD_BYTES + view.getUint32(at + 2);
    blocks.push({ stage: bytes[at], count: bytes[at + 1], packed: bytes.subarray(at + HEAD_BYTES, end) });
  }
  return { date: utf8toString(bytes.subarray(0, DATE_BYTES)), blocks };
};
