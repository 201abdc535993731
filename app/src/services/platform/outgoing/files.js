// Files that are written only to be handed to the printer, a mail app, a viewer or the share sheet.
import { toBase64 } from '@exodus/bytes/base64.js';
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { v4 as uuid } from 'uuid';
import { safeName, splitName } from '../../../rules/attachments/fileTypes';
import { HOUR_MS } from '../../../rules/calendar/milliseconds';
import { oneAtATime } from '../../oneAtATime';
import { readSetting, writeSetting } from '../settings';

const ANDROID_READS_WITHIN_MS = HOUR_MS;

// { [path of a folder]: when it may go }. It is stored, so that a file is still removed when the app was closed meanwhile.
const SETTING = 'outgoingFiles';

const inTurn = oneAtATime();

const changeList = (change) => inTurn(async () => writeSetting(SETTING, await change((await readSetting(SETTING)) ?? {})));

const removeWhere = (isSpent) =>
  changeList(async (list) => {
    const spent = Object.keys(list).filter((path) => isSpent(path, list[path]));
    // The system may have emptied the cache by itself.
    for (const path of spent) if (await FileSystem.exists(path)) await FileSystem.unlink(path);
    return omit(list, spent);
  });

export const removeSpentFiles = () => removeWhere((_, until) => until <= Date.now());

const place = (folder, { name, type }) => {
  const [stem, extension] = splitName(name);
  const fileName = safeName(stem) + extension;
  return { type, name: fileName, path: `${folder}/${fileName}`, uri: `file://${folder}/${encodeURIComponent(fileName)}` };
};

/**
 * Writes `files` ({ name, type, text | base64 | fill(append) }) to the cache. Gives them `placed`, as [{ path, uri, name, type }], and
 * `remove()`. Without that call they wait for `removeSpentFiles`.
 */
export const writeOutgoingFiles = async (files) => {
  await removeSpentFiles();
  // An app that reads late must never find another client's file of the same name in its place.
  const folder = `${Dirs.CacheDir}/outgoing-${uuid()}`;
  const placed = files.map((file) => place(folder, file));
  await changeList((list) => ({ ...list, [folder]: Date.now() + ANDROID_READS_WITHIN_MS }));
  const remove = () => removeWhere((path) => path === folder);
  try {
    await FileSystem.mkdir(folder);
    for (const [index, { text = '', base64, fill }] of files.entries()) {
      const { path } = placed[index];
      await FileSystem.writeFile(path, base64 ?? text, base64 ? 'base64' : 'utf8');
      await fill?.((bytes) => FileSystem.appendFile(path, toBase64(bytes), 'base64'));
    }
  } catch (error) {
    await remove();
    throw error;
  }
  return { placed, remove };
};

/** Gives `handOver` the files, placed. iOS has read them when it answers. Android's apps may read them later. */
export const withOutgoingFiles = async (files, handOver) => {
  const { placed, remove } = await writeOutgoingFiles(files);
  let stillNeeded = false;
  try {
    const result = await handOver(placed);
    stillNeeded = Platform.OS === 'android';
    return result;
  } finally {
    if (!stillNeeded) await remove();
  }
};
