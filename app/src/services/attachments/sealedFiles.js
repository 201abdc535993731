// A file is sealed once, with a key of its own. The same chunks lie in the vault, on the server and in a backup file.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { t } from '@lingui/core/macro';
import { v4 as uuid } from 'uuid';
import { CHUNK_BYTES, contextOfChunk, SEALED_CHUNK_BYTES } from '../../rules/attachments/chunks';
import { joinSources, sourceOf } from '../../rules/attachments/sources';
import { Refusal } from '../../rules/refusal';
import { randomBytes, sealerFor } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';
import { BLOCK_BYTES, chunksIn, countBlocks } from './blocks';
import { noteDamaged, noteHeld } from './holdings';

const join = (pieces) => joinSources(pieces.map(sourceOf)).read(0, Infinity);

/** What `change(bytes, context)` gives for each chunk of a block. All have this `length` but the last, which has the rest. */
const mapChunks = (file, block, bytes, length, change) =>
  chunksIn(file, block).map((chunk, at, all) =>
    change(bytes.subarray(at * length, at + 1 < all.length ? (at + 1) * length : bytes.length), contextOfChunk(file, chunk))
  );

export const damagedHere = ({ name }) =>
  Object.assign(new Refusal(t`“${name}” is damaged on this device. Nothing else is affected.`), { code: 'damaged' });

export const newFile = ({ size }, type) => ({ id: uuid(), key: toBase64(randomBytes(32)), size, type });

export const writeFile = async (store, { name, file }, source, onProgress) => {
  const { sealBytes } = await sealerFor(fromBase64(file.key));
  const blocks = countBlocks(file);
  await noteHeld(store, file, 0);
  for (let index = 0; index < blocks; index++) {
    const length = Math.min(BLOCK_BYTES, file.size - index * BLOCK_BYTES);
    const bytes = await source.read(index * BLOCK_BYTES, length);
    if (bytes.length !== length) throw new Refusal(t`“${name}” changed while it was being read. Attach it again.`);
    await letOthersRun();
    await store.vault.write(file.id, index, await join(mapChunks(file, index, bytes, CHUNK_BYTES, sealBytes)));
    onProgress?.((index + 1) / blocks);
  }
  await noteHeld(store, file, blocks);
};

/** Gives `open(sealed, index)`, which gives a block's plain chunks, or null when one is missing or has been changed. */
export const openerOf = async (file) => {
  const { unsealBytes } = await sealerFor(fromBase64(file.key));
  return (sealed, index) => {
    try {
      return mapChunks(file, index, sealed, SEALED_CHUNK_BYTES, unsealBytes);
    } catch {
      return null;
    }
  };
};

/** Gives `read(index)` for the `{ sealed, plain }` of each block in the vault. A file with one that does not open is noted as damaged. */
export const readerOf = async (store, attachment) => {
  const open = await openerOf(attachment.file);
  return async (index) => {
    const sealed = await store.vault.read(attachment.file.id, index);
    const plain = open(sealed, index);
    await letOthersRun();
    if (plain) return { sealed, plain };
    await noteDamaged(store, attachment.file);
    throw damagedHere(attachment);
  };
};

/** Hands a document's bytes to `append`, a block at a time. After `mend()`, if there is one, a damaged block is read once more. */
export const readFile = async (store, attachment, append, mend) => {
  const read = await readerOf(store, attachment);
  for (let index = 0; index < countBlocks(attachment.file); index++) {
    const { plain } = await read(index).catch((error) => (mend ? mend().then(() => read(index)) : Promise.reject(error)));
    await append(await join(plain));
  }
};
