import { t } from '@lingui/core/macro';
import { LARGEST_FILE } from '../../rules/attachments/chunks';
import { fitName, judgeType, withSameExtension } from '../../rules/attachments/fileTypes';
import { photoPdf } from '../../rules/attachments/photoPdf';
import { withoutLocation } from '../../rules/attachments/pictures';
import { wallClockAt } from '../../rules/calendar/dates';
import { Refusal } from '../../rules/refusal';
import { refuseIfLarger } from '../../rules/words/fileSize';
import { dropFiles } from './holdings';
import { newFile, writeFile } from './sealedFiles';

/**
 * Attaches a source that has a `name`, and returns the record's id. The record is written last, so none is ever without its bytes.
 * `onProgress` hears the share that is done.
 */
export const attachFile = async (store, parentId, picked, { onProgress } = {}) => {
  refuseIfLarger(picked, LARGEST_FILE);
  if (!picked.size) throw new Refusal(t`“${{ name: picked.name }}” is empty, and was not attached.`);
  const type = await judgeType(picked);
  const source = await withoutLocation(picked, type);
  const attachment = { name: fitName(picked.name), file: newFile(source, type) };
  try {
    await writeFile(store, attachment, source, onProgress);
    return await store.write((draft) => draft.create('attachment', attachment, { parentId }));
  } catch (error) {
    // A full disk may have no room for the note until the chunks are gone. What this leaves is tidied later.
    await store.vault.remove(attachment.file.id).catch(() => {});
    await dropFiles(store, 'id = ?', [attachment.file.id]).catch(() => {});
    throw error;
  }
};

/** One photo stays a picture, and several become a PDF. */
export const attachPhotos = async (store, parentId, photos, options) => {
  const { date, time } = wallClockAt(store.now());
  const [source, extension] = photos.length > 1 ? [await photoPdf(photos), 'pdf'] : [photos[0], 'jpg'];
  return attachFile(store, parentId, { ...source, name: [t`Photo ${date} ${{ time: time.replace(':', '.') }}`, extension].join('.') }, options);
};

export const renameAttachment = (draft, shown, name) => draft.update(shown, { name: withSameExtension(name, shown.name) });
