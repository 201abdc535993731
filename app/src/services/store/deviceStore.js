import { readSetting, writeSetting } from '../platform/settings';
import { connect } from './connection';

let opening;
let onProgress;

const storeNumber = async () => (await readSetting('storeNumber')) ?? 1;

// The code that uses the database loads while the database starts, which in a browser is a quarter of the launch.
const open = async () => {
  const [connection, { openPlanner }, { deviceLabel }] = await Promise.all([
    connect(`planner-${await storeNumber()}.sqlite`),
    import('./openPlanner'),
    import('../cloud/deviceName'),
  ]);
  return openPlanner(connection, { deviceLabel: deviceLabel(), onProgress: (progress) => onProgress?.(progress) });
};

/** This device's store, opened once for the screens and for background runs. `onProgress` is that of `openStore`. */
export const deviceStore = (options) => {
  onProgress = options?.onProgress ?? onProgress;
  opening ??= open().catch((error) => {
    opening = undefined;
    throw error;
  });
  return opening;
};

/** Starts an empty store under the next name. The old file and its key stay as they are. */
export const setStoreAside = async () => {
  await (await opening)?.close();
  await writeSetting('storeNumber', (await storeNumber()) + 1);
  opening = undefined;
};
