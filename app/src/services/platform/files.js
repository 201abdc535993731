import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { FileSystem } from 'react-native-file-access';
import { Refusal } from '../../rules/refusal';
import { refuseIfLarger } from '../../rules/words/fileSize';
import { withOutgoingFiles } from './outgoing/files';

const unlessCancelled = (asking) =>
  asking.catch((error) => {
    if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
    return [];
  });

/** Lets the user choose a file, and gives what `work({ name, size, read(offset, length) })` makes of it; null on cancel. */
export const withPickedFile = async ({ maxBytes }, work) => {
  const [picked] = await unlessCancelled(pick());
  if (!picked) return null;
  const name = picked.name ?? 'file';
  refuseIfLarger({ name, size: picked.size }, maxBytes);

  const [copy] = await keepLocalCopy({ files: [{ uri: picked.uri, fileName: 'picked' }], destination: 'cachesDirectory' });
  if (copy.status !== 'success') throw new Refusal(`“${name}” could not be read: ${copy.copyError}`);
  const path = decodeURI(copy.localUri).replace(/^file:\/\//, '');
  try {
    // Some providers do not tell the picker a size.
    const { size } = await FileSystem.stat(path);
    refuseIfLarger({ name, size }, maxBytes);
    const read = async (offset, length) => {
      const available = Math.min(length, size - offset);
      return fromBase64(available > 0 ? await FileSystem.readFileChunk(path, offset, available, 'base64') : '');
    };
    return await work({ name, size, read });
  } finally {
    await FileSystem.unlink(path);
  }
};

/**
 * Lets the user keep a file: `bytes`, or all that `fill(append)` appends. False on cancel. As an outgoing file, its copy in the cache is
 * removed even when the app is killed meanwhile.
 */
export const saveFile = ({ name, type, bytes, fill = (append) => append(bytes) }) =>
  withOutgoingFiles([{ name, type, text: '' }], async ([{ path }]) => {
    try {
      await fill((piece) => FileSystem.appendFile(path, toBase64(piece), 'base64'));
      const [saved] = await unlessCancelled(saveDocuments({ sourceUris: [encodeURI(`file://${path}`)], fileName: name, mimeType: type, copy: true }));
      if (saved?.error) throw new Refusal(`“${name}” could not be saved: ${saved.error}`);
      return Boolean(saved);
    } finally {
      await FileSystem.unlink(path);
    }
  });
