// Documents in a backup file or an export.
import { sealedSize } from '../../rules/attachments/chunks';
import { BLOCK_BYTES, countBlocks } from './blocks';
import { noteHeld, readHolding } from './holdings';
import { readerOf, readFile } from './sealedFiles';

/** Whether the file is on this device and opens to its end. What has been written into a backup or a ZIP cannot be taken back. */
export const isSound = async (store, attachment) => {
  if (!(await readHolding(store, attachment.file)).isWhole) return false;
  try {
    await readFile(store, attachment, () => {});
    return true;
  } catch (error) {
    if (error.code !== 'damaged') throw error;
    return false;
  }
};

export const listSound = async (store) => {
  const sound = [];
  for (const attachment of await store.records('SELECT data FROM attachments WHERE deletedAt IS NULL AND isHere'))
    if (await isSound(store, attachment)) sound.push(attachment);
  return sound;
};

export const appendSealed = async (store, attachment, append) => {
  const read = await readerOf(store, attachment);
  for (let index = 0; index < countBlocks(attachment.file); index++) await append((await read(index)).sealed);
};

/** Takes into the vault what `appendSealed` wrote, unless the device has it. Its key comes only with its record, so it is checked when it is read. */
export const takeSealed = async (store, file, source) => {
  if ((await readHolding(store, file)).isWhole) return;
  const length = sealedSize({ size: BLOCK_BYTES });
  await noteHeld(store, file, 0);
  for (let index = 0; index < countBlocks(file); index++) await store.vault.write(file.id, index, await source.read(index * length, length));
  await noteHeld(store, file, countBlocks(file));
};
