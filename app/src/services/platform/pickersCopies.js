// The file picker, the photo picker and the camera each leave plain copies of what they hand over, and do not report all of them.
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';

/** What a picked file is called, in the folder that the picker makes for it. */
export const PICKED = 'picked';

const PICKERS_FOLDER = /^[\da-f-]{36}$/i;
const ANDROID_PHOTO = /^rn_image_picker_lib_temp_/;
const IOS_PHOTO_OR_INBOX = /^[\dA-F-]{36}\.(jpg|png|gif)$|-Inbox$/;

let inUse = 0;

const removeIn = async (folder, isCopy) => {
  for (const name of await FileSystem.ls(folder)) if ((await isCopy(name)) && !inUse) await FileSystem.unlink(`${folder}/${name}`);
};

export const removePickersCopies = async () => {
  const cache = Dirs.CacheDir;
  await removeIn(cache, (name) => ANDROID_PHOTO.test(name) || (PICKERS_FOLDER.test(name) && FileSystem.exists(`${cache}/${name}/${PICKED}`)));
  if (Platform.OS === 'ios') await removeIn(Dirs.DocumentDir.replace(/Documents$/, 'tmp'), (name) => IOS_PHOTO_OR_INBOX.test(name));
};

/** The copies stay for as long as `work` takes. One that cannot be removed then goes at the next return to the app. */
export const withPickersCopies = async (work) => {
  inUse++;
  try {
    return await work();
  } finally {
    inUse--;
    await removePickersCopies().catch(() => {});
  }
};

/** `{ size, read(offset, length) }` of a file:// address. */
export const sourceAt = async (uri) => {
  const path = decodeURI(uri).replace(/^file:\/\//, '');
  const { size } = await FileSystem.stat(path);
  const read = async (offset, length) => {
    // Android pads a read past the end with zeros.
    const available = Math.min(length, size - offset);
    return fromBase64(available > 0 ? await FileSystem.readFileChunk(path, offset, available, 'base64') : '');
  };
  return { size, read };
};
