// Files that are written only to be handed to the printer, a mail app, a viewer or the share sheet.
import { toBase64 } from '@exodus/bytes/base64.js';
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { HOUR_MS } from '../../../rules/calendar/milliseconds';
import { plainFileName } from '../../../rules/sheet/outgoing';
import { oneAtATime } from '../../oneAtATime';
import { readSetting, writeSetting } from '../settings';

const ANDROID_READS_WITHIN_MS = HOUR_MS;
const SPARE_BYTES = 10e6;

// { [path]: when it may go }. It is stored, so that a file is still removed when the app was closed meanwhile.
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

/** On iOS, appending to a full disk ends the app. */
const appendTo = (path) => async (bytes) => {
  if ((await FileSystem.df()).internal_free < bytes.length + SPARE_BYTES) throw new Error('No space left on device');
  await FileSystem.appendFile(path, toBase64(bytes), 'base64');
};

/**
 * Writes `files` ({ name, type, text | base64 | fill(append) }) to the cache. Gives them `placed`, as [{ path, name, type }], and
 * `remove()`. Without that call they wait for `removeSpentFiles`.
 */
export const writeOutgoingFiles = async (files) => {
  await removeSpentFiles();
  const placed = files.map(({ name, type }) => ({ type, name: plainFileName(name), path: `${Dirs.CacheDir}/${plainFileName(name)}` }));
  const paths = placed.map(({ path }) => path);
  await changeList((list) => ({ ...list, ...Object.fromEntries(paths.map((path) => [path, Date.now() + ANDROID_READS_WITHIN_MS])) }));
  const remove = () => removeWhere((path) => paths.includes(path));
  try {
    for (const [index, { text = '', base64, fill }] of files.entries()) {
      await FileSystem.writeFile(paths[index], base64 ?? text, base64 ? 'base64' : 'utf8');
      await fill?.(appendTo(paths[index]));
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
