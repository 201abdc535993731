import { t } from '@lingui/core/macro';
import { describeType, fileNameOf } from '../../rules/attachments/fileTypes';
import { Refusal } from '../../rules/refusal';
import { fetchFile } from './cloudFiles';
import { readHolding } from './holdings';
import { damagedHere, readFile } from './sealedFiles';

/**
 * A document as `{ name, type, size, fill(append) }`, to save, share or show. It is fetched first if need be, and again if it turns out
 * to be damaged here. `session` is null without an account.
 */
export const openAttachment = async (store, session, attachment, options) => {
  const { name, file } = attachment;
  const bringHere = async () => {
    const { isWhole, isDamaged } = await readHolding(store, file);
    if (isWhole) return;
    if (!session) throw isDamaged ? damagedHere(attachment) : new Refusal(t`“${name}” is not on this device. Sign in to fetch it from the cloud.`);
    await fetchFile(store, session, attachment, options);
  };
  await bringHere();
  return {
    name: fileNameOf(attachment),
    type: describeType(file).type,
    size: file.size,
    fill: (append) => readFile(store, attachment, append, bringHere),
  };
};
