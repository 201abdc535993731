import { speakLanguage } from '../platform/language';
import { readSetting, writeSetting } from '../platform/settings';
import { connect } from './connection';

let opening;
let readable;
let onProgress;

const storeNumber = async () => (await readSetting('storeNumber')) ?? 1;

// The code that uses the database loads while the database starts, which in a browser is a quarter of the launch.
const open = async (onReadable) => {
  const [connection, { openPlanner }, { deviceLabel }] = await Promise.all([
    connect(`planner-${await storeNumber()}.sqlite`),
    import('./openPlanner'),
    import('../cloud/deviceName'),
    speakLanguage(),
  ]);
  return openPlanner(connection, { deviceLabel: deviceLabel(), onReadable, onProgress: (progress) => onProgress?.(progress) });
};

/** This device's store, opened once for the screens and for background runs. */
export const deviceStore = () => {
  if (opening) return opening;
  readable = new Promise((onReadable) => {
    opening = open(onReadable).catch((error) => {
      opening = undefined;
      throw error;
    });
  });
  return opening;
};

/** The same, or sooner one that can only be read and still lacks the past. It and `onProgress` are those of `openStore`. */
export const storeToShow = (options) => {
  onProgress = options?.onProgress ?? onProgress;
  return Promise.race([deviceStore(), readable]);
};

/** Starts an empty store under the next name. The old file and its key stay as they are. */
export const setStoreAside = async () => {
  await (await opening)?.close();
  await writeSetting('storeNumber', (await storeNumber()) + 1);
  opening = undefined;
};
