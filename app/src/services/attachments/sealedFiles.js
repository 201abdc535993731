// A file is sealed once, with a key of its own. The same chunks lie in the vault, on the server and in a backup file.
import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { t } from '@lingui/core/macro';
import { v4 as uuid } from 'uuid';
import { CHUNK_BYTES, contextOfChunk, countChunks } from '../../rules/attachments/chunks';
import { Refusal } from '../../rules/refusal';
import { randomBytes, sealerFor } from '../cloud/sealing';
import { letOthersRun } from '../platform/letOthersRun';
import { noteDamaged, noteHeld } from './holdings';

export const damagedHere = ({ name }) =>
  Object.assign(new Refusal(t`“${name}” is damaged on this device. Nothing else is affected.`), { code: 'damaged' });

export const newFile = ({ size }, type) => ({ id: uuid(), key: toBase64(randomBytes(32)), size, type });

export const writeFile = async (store, { name, file }, source, onProgress) => {
  const { sealBytes } = await sealerFor(fromBase64(file.key));
  const chunks = countChunks(file);
  await noteHeld(store, file, 0);
  for (let index = 0; index < chunks; index++) {
    const length = Math.min(CHUNK_BYTES, file.size - index * CHUNK_BYTES);
    const bytes = await source.read(index * CHUNK_BYTES, length);
    if (bytes.length !== length) throw new Refusal(t`“${name}” changed while it was being read. Attach it again.`);
    await letOthersRun();
    await store.vault.write(file.id, index, sealBytes(bytes, contextOfChunk(file, index)));
    onProgress?.((index + 1) / chunks);
  }
  await noteHeld(store, file, chunks);
};

/** Gives `open(sealed, index)`, which gives a chunk's plain bytes, or null when it is missing or has been changed. */
export const openerOf = async (file) => {
  const { unsealBytes } = await sealerFor(fromBase64(file.key));
  return (sealed, index) => {
    try {
      return unsealBytes(sealed, contextOfChunk(file, index));
    } catch {
      return null;
    }
  };
};

/** Gives `read(index)` for the `{ sealed, plain }` of each chunk in the vault. A file with one that does not open is noted as damaged. */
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

/** Hands a document's bytes to `append`, a chunk at a time. After `mend()`, if there is one, a damaged chunk is read once more. */
export const readFile = async (store, attachment, append, mend) => {
  const read = await readerOf(store, attachment);
  for (let index = 0; index < countChunks(attachment.file); index++) {
    const { plain } = await read(index).catch((error) => (mend ? mend().then(() => read(index)) : Promise.reject(error)));
    await append(plain);
  }
};
