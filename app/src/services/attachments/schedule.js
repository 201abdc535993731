import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { readSession } from '../cloud/session';
import { onForeground } from '../platform/foreground';
import { onSettingChange, readSetting } from '../platform/settings';
import { onActivity, readActivity } from '../sync/timing/activity';
import { isOnMobileData } from '../sync/timing/connection';
import { dropUnnamedFiles } from './holdings';
import { transferFiles, withoutTransfers } from './keepInStep';
import { awaitsUpload } from './lists';

/** The device setting. */
export const FETCH_ON_MOBILE_DATA = 'fetchOnMobileData';

const FIRST_RETRY_MS = 1000;

// A record arrives before its bytes, and the end of their upload is no news.
const ASK_AGAIN_MS = 2000;

const ignore = () => {};

const mayFetchAhead = async () => (await readSetting(FETCH_ON_MOBILE_DATA)) || !(await isOnMobileData());

/** It does nothing until a sync has shown that the planner belongs to the account that is signed in. */
export const transferOnThisDevice = async (store, { budgetMs } = {}) => {
  const session = await readSession();
  const { succeeded, online } = readActivity();
  if (session && !session.refused && succeeded && online) await transferFiles(store, session, { mayFetchAhead, budgetMs });
};

/** Calls `listener` after each sync that works, until the function that it returns is called. */
export const onSynced = (listener) => {
  let { syncs } = readActivity();
  return onActivity(() => {
    if (syncs === readActivity().syncs) return;
    ({ syncs } = readActivity());
    listener();
  });
};

/** Transfers documents after each sync, and soon after a cut, until the function that it returns is called. */
export const startTransfers = (store) => {
  let [running, wanted, stopped] = [false, false, false];
  let retryMs = FIRST_RETRY_MS;
  let timer;

  const run = async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted && !stopped) {
      wanted = false;
      clearTimeout(timer);
      try {
        await transferOnThisDevice(store);
        retryMs = FIRST_RETRY_MS;
        if ((await awaitsUpload(store)) && !stopped) timer = setTimeout(run, ASK_AGAIN_MS);
      } catch {
        // After a minute of this it waits for a sync that works.
        if (retryMs < MINUTE_MS && !stopped) timer = setTimeout(run, retryMs);
        retryMs *= 2;
      }
    }
    running = false;
  };

  const tidy = () => dropUnnamedFiles(store).catch(ignore);

  const stops = [onForeground(tidy), onSettingChange((name) => name === FETCH_ON_MOBILE_DATA && run()), onSynced(run)];
  tidy();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    clearTimeout(timer);
    withoutTransfers(store, ignore);
  };
};
