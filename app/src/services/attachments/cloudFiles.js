// One document's way to the server and back. Each chunk is opened on the way, so a damaged one is neither sent nor kept.
import { t } from '@lingui/core/macro';
import range from 'lodash/range';
import uniq from 'lodash/uniq';
import { countChunks, SEALED_CHUNK_BYTES, sealedSize } from '../../rules/attachments/chunks';
import { Refusal } from '../../rules/refusal';
import { request } from '../cloud/http';
import { letOthersRun } from '../platform/letOthersRun';
import { readMeta, writeMeta } from '../store/meta';
import { blockOf, chunksIn, countBlocks } from './blocks';
import { CLOUD_LISTING, FILES_TOPIC, noteFiles, noteHeld, readHolding } from './holdings';
import { damagedHere, openerOf, readerOf } from './sealedFiles';
import { asTransfer, moveBlocks } from './transfers';

// A kill costs a download no more blocks than this.
const BLOCKS_A_NOTE = 16;

/** Brings `cloudFiles` up to date. */
export const askWhatCloudHas = async (store, session, { signal } = {}) => {
  const known = await readMeta(store, CLOUD_LISTING);
  const { ids, ...listing } = await request(session, 'get', '/files', { params: { tag: known?.tag }, signal });
  if (!ids) return;
  await store.transaction(async (tx) => {
    await tx.all('DELETE FROM cloudFiles');
    await tx.all('INSERT INTO cloudFiles SELECT value FROM json_each(?)', [JSON.stringify(ids)]);
    await writeMeta(tx, CLOUD_LISTING, listing);
    tx.announce(FILES_TOPIC);
  });
};

/** Sends the chunks that the server lacks. */
export const uploadFile = (store, session, attachment, { signal } = {}) =>
  asTransfer(store, attachment.file, 'uploading', async (onProgress) => {
    const { file } = attachment;
    const chunks = countChunks(file);
    const { missing } = await request(session, 'post', '/files', { body: { id: file.id, chunks, size: sealedSize(file) }, signal });
    const read = await readerOf(store, attachment);
    const [blocks, unsent] = [countBlocks(file), uniq(missing.map(blockOf))];
    let done = blocks - unsent.length;
    onProgress(done / blocks);
    await moveBlocks(store, unsent, async (index) => {
      const [first] = chunksIn(file, index);
      const { sealed } = await read(index);
      await request(session, 'post', `/files/${file.id}/${first}`, { bytes: sealed, params: { each: SEALED_CHUNK_BYTES }, signal });
      onProgress(++done / blocks);
    });
    // The tag no longer stands for the list, and a server that is put back from a copy may give it again.
    await store.transaction((tx) => writeMeta(tx, CLOUD_LISTING, undefined));
    await noteFiles(store, 'REPLACE INTO cloudFiles VALUES (?)', [file.id]);
  });

/** Fetches the chunks that this device lacks. */
export const fetchFile = (store, session, attachment, { signal } = {}) =>
  asTransfer(store, attachment.file, 'fetching', async (onProgress) => {
    const { name, file } = attachment;
    const blocks = countBlocks(file);
    const holding = await readHolding(store, file);
    if (holding.isWhole) return;
    if (!holding.isDamaged) await noteHeld(store, file, holding.held);
    const open = await openerOf(file);
    const arrived = new Set();
    // A damaged file stays marked so until all of it has been replaced.
    let [held, noted] = [holding.held, holding.isDamaged ? blocks - 1 : holding.held];
    onProgress(held / blocks);
    try {
      await moveBlocks(store, range(held, blocks), async (index) => {
        const chunks = chunksIn(file, index);
        const sealed = await request(session, 'get', `/files/${file.id}/${chunks[0]}`, {
          params: { count: chunks.length },
          givesBytes: true,
          signal,
        });
        if (!open(sealed, index)) throw new Refusal(t`“${name}” is damaged in the cloud. Attach it again on a device that has it.`);
        await letOthersRun();
        await store.vault.write(file.id, index, sealed);
        onProgress((holding.held + arrived.add(index).size) / blocks);
        while (arrived.has(held)) held++;
        if (held >= noted + BLOCKS_A_NOTE) await noteHeld(store, file, (noted = held));
      });
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      if (holding.isDamaged) throw damagedHere(attachment);
      throw new Refusal(t`“${name}” has not reached the cloud yet. Open the planner on the device that has it, and let it upload.`);
    } finally {
      if (held > noted) await noteHeld(store, file, held);
    }
  });
