// A block is the chunks in a row that this device reads, stores and sends at once. No other device knows of it.
import range from 'lodash/range';
import { CHUNK_BYTES, countChunks } from '../../rules/attachments/chunks';
import { CHUNKS_A_BLOCK } from './blockLength';

export const BLOCK_BYTES = CHUNKS_A_BLOCK * CHUNK_BYTES;

export const countBlocks = ({ size }) => Math.ceil(size / BLOCK_BYTES);

export const blockOf = (chunk) => Math.floor(chunk / CHUNKS_A_BLOCK);

export const chunksIn = (file, block) => range(block * CHUNKS_A_BLOCK, Math.min((block + 1) * CHUNKS_A_BLOCK, countChunks(file)));
