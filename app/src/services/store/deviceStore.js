import { catchUpSearch } from '../derived/search';
import { letOthersRun } from '../platform/letOthersRun';
import { readSetting, writeSetting } from '../platform/settings';
import { readPosition } from '../sync/position';
import { connect } from './connection';
import { openStore } from './openStore';

let opening;
let onProgress;

const storeNumber = async () => (await readSetting('storeNumber')) ?? 1;

/** So that a search seldom has to. A download is let through first. */
const indexWhenIdle = (store) => {
  let isWaiting = false;
  const index = async () => {
    if (isWaiting) return;
    isWaiting = true;
    await letOthersRun();
    isWaiting = false;
    if (!(await readPosition(store)).lacking) await catchUpSearch(store);
  };
  // A store that was closed meanwhile catches up when it is next opened.
  const listener = () => index().catch(() => {});
  store.subscribe(listener);
  listener();
};

const open = async () => {
  const store = await openStore(await connect(`planner-${await storeNumber()}.sqlite`), { onProgress: (progress) => onProgress?.(progress) });
  indexWhenIdle(store);
  return store;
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
