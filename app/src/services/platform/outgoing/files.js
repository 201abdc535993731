// Files that are written only to be handed to the printer, a mail app or the share sheet.
import omit from 'lodash/omit';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import { HOUR_MS } from '../../../rules/calendar/milliseconds';
import { plainFileName } from '../../../rules/sheet/outgoing';
import { oneAtATime } from '../../oneAtATime';
import { readSetting, writeSetting } from '../settings';

const ANDROID_READS_WITHIN_MS = HOUR_MS;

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

/**
 * Writes `files` ({ name, type, text | base64 }) to the cache, and gives `handOver` their [{ path, name, type }]. iOS has read
 * them when it answers. Android's apps may read them later, so there they wait for `removeSpentFiles`.
 */
export const withOutgoingFiles = async (files, handOver) => {
  await removeSpentFiles();
  const placed = files.map(({ name, type }) => ({ type, name: plainFileName(name), path: `${Dirs.CacheDir}/${plainFileName(name)}` }));
  const paths = placed.map(({ path }) => path);
  await changeList((list) => ({ ...list, ...Object.fromEntries(paths.map((path) => [path, Date.now() + ANDROID_READS_WITHIN_MS])) }));
  let stillNeeded = false;
  try {
    for (const [index, { text, base64 }] of files.entries()) await FileSystem.writeFile(paths[index], base64 ?? text, base64 ? 'base64' : 'utf8');
    const result = await handOver(placed);
    stillNeeded = Platform.OS === 'android';
    return result;
  } finally {
    if (!stillNeeded) await removeWhere((path) => paths.includes(path));
  }
};
