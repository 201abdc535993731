import debounce from 'lodash/debounce';
import { onSessionChange } from '../cloud/session';
import { onForeground } from '../platform/foreground';
import { forgetActivity, noteActivity, readActivity } from './activity';
import { watchConnection } from './connection';
import { countWaiting } from './position';
import { purgeTombstones } from './purge';
import { isBackingOff, syncThisDevice } from './thisDevice';
import { stopSync } from './turns';

const EVERY_MS = 60000;
const AFTER_EDIT_MS = 2000;
const LONGEST_AFTER_EDIT_MS = 10000;

/**
 * Syncs while the app is open, until the function that it returns is called. The minute's run and the one after an edit wait
 * for the backoff; a launch, a return and a reconnection are reasons to think that the failure is over.
 */
export const startSchedule = (store) => {
  let timer;
  let running = false;
  let wanted = false;
  let stopped = false;

  const sync = async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted && !stopped) {
      wanted = false;
      if (readActivity().online) await syncThisDevice(store).catch(() => {});
    }
    running = false;
    planNext();
  };

  // It looks each minute during a backoff too, since "Sync now" or a background run may have ended it.
  const planNext = () => {
    clearTimeout(timer);
    const waitMs = isBackingOff() ? Math.min(readActivity().retryAt - Date.now(), EVERY_MS) : EVERY_MS;
    if (!stopped) timer = setTimeout(() => (isBackingOff() ? planNext() : sync()), waitMs);
  };

  // Sync's own writes come this way too, and a run that is under way may yet send the edits, or fail.
  const sendEdits = async () => {
    if (running) afterEdit();
    else if (!isBackingOff() && (await countWaiting(store))) sync();
  };
  const afterEdit = debounce(() => sendEdits().catch(() => {}), AFTER_EDIT_MS, { maxWait: LONGEST_AFTER_EDIT_MS });

  const onOpening = () => {
    sync();
    // What a failure leaves is purged at the next opening.
    purgeTombstones(store).catch(() => {});
  };

  const stops = [
    watchConnection((online) => {
      const reconnected = online && !readActivity().online;
      noteActivity({ online });
      if (reconnected) sync();
    }),
    onSessionChange(() => {
      forgetActivity();
      sync();
    }),
    onForeground(onOpening),
    store.subscribe(afterEdit),
  ];
  onOpening();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    afterEdit.cancel();
    clearTimeout(timer);
    stopSync(store);
  };
};
