import { catchUpSearch } from '../derived/search';
import { letOthersRun } from '../platform/letOthersRun';
import { readPosition } from '../sync/position';
import { openStore } from './openStore';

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

/** `openStore`, for the app: its search index keeps itself up to date. */
export const openPlanner = async (connection, options) => {
  const store = await openStore(connection, options);
  indexWhenIdle(store);
  return store;
};
