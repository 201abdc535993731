import { t } from '@lingui/core/macro';
import { errorCodes, keepLocalCopy, pick, saveDocuments } from '@react-native-documents/picker';
import { Refusal } from '../../rules/refusal';
import { refuseIfLarger } from '../../rules/words/fileSize';
import { writeOutgoingFiles } from './outgoing/files';
import { PICKED, sourceAt, withPickersCopies } from './pickersCopies';

const unlessCancelled = (asking) =>
  asking.catch((error) => {
    if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
    return [];
  });

/** Lets the user choose a file, and gives what `work({ name, size, read(offset, length) })` makes of it; null on cancel. */
export const withPickedFile = ({ maxBytes }, work) =>
  withPickersCopies(async () => {
    const [picked] = await unlessCancelled(pick());
    if (!picked) return null;
    const name = picked.name ?? t({ message: 'file', comment: 'The name of a file that has none' });
    refuseIfLarger({ name, size: picked.size }, maxBytes);

    const [copy] = await keepLocalCopy({ files: [{ uri: picked.uri, fileName: PICKED }], destination: 'cachesDirectory' });
    if (copy.status !== 'success') throw new Refusal(t`“${name}” could not be read: ${{ cause: copy.copyError }}`);
    const file = { ...(await sourceAt(copy.localUri)), name };
    // Some providers do not tell the picker a size.
    refuseIfLarger(file, maxBytes);
    return work(file);
  });

/**
 * Lets the user keep a file: `bytes`, or all that `fill(append)` appends. False on cancel. As an outgoing file, its copy in the cache is
 * removed even when the app is killed meanwhile.
 */
export const saveFile = async ({ name, type, bytes, fill = (append) => append(bytes) }) => {
  const { placed, remove } = await writeOutgoingFiles([{ name, type, fill }]);
  try {
    const sourceUris = [placed[0].uri];
    const [saved] = await unlessCancelled(saveDocuments({ sourceUris, fileName: name, mimeType: type, copy: true }));
    if (saved?.error) throw new Refusal(t`“${name}” could not be saved: ${{ cause: saved.error }}`);
    return Boolean(saved);
  } finally {
    await remove();
  }
};

/** Only a browser has files dropped on it. */
export const watchDroppedFiles = () => () => {};
