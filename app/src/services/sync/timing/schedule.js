import debounce from 'lodash/debounce';
import { AppState } from 'react-native';
import { MINUTE_MS } from '../../../rules/calendar/milliseconds';
import { onSessionChange } from '../../cloud/session';
import { countWaiting, readPosition } from '../position';
import { purgeTombstones } from '../purge';
import { stopSync } from '../turns';
import { forgetActivity, noteActivity, onActivity, readActivity } from './activity';
import { watchConnection } from './connection';
import { listenForNews } from './news';
import { isBackingOff, syncThisDevice } from './thisDevice';

const EVERY_MS = MINUTE_MS;
const OUT_OF_SIGHT_EVERY_MS = 15 * MINUTE_MS;
// Long enough for the screen to be drawn first, and for the steps of one action to travel together.
const AFTER_EDIT_MS = 150;
const LONGEST_AFTER_EDIT_MS = 2000;

const ignore = () => {};

/**
 * Syncs while the app is open, until the function that it returns is called. The minute's run and those after an edit or news
 * wait for the backoff; a launch, a return and a reconnection are reasons to think that the failure is over.
 */
export const startSchedule = (store) => {
  let timer;
  let listening;
  let heardHead;
  let running = false;
  let wanted = false;
  let missed = false;
  let stopped = false;
  let inSight = AppState.currentState !== 'background';

  const sync = async () => {
    wanted = true;
    if (running) return;
    running = true;
    while (wanted && !stopped) {
      wanted = false;
      if (readActivity().online) await syncThisDevice(store, { isBehind }).catch(ignore);
    }
    running = false;
    planNext();
    if (missed) catchUp();
  };

  // It looks each minute during a backoff too, since "Sync now" or a background run may have ended it.
  const planNext = () => {
    clearTimeout(timer);
    const waitMs = isBackingOff() ? Math.min(readActivity().retryAt - Date.now(), EVERY_MS) : EVERY_MS;
    if (!stopped) timer = setTimeout(() => (isBackingOff() ? planNext() : sync()), inSight ? waitMs : OUT_OF_SIGHT_EVERY_MS);
  };

  /** It tells of any news once. */
  const isBehind = async () => {
    const head = heardHead;
    heardHead = undefined;
    return (head !== undefined && head !== (await readPosition(store)).since) || (await countWaiting(store)) > 0;
  };

  // Sync's own writes come this way too. A run that is under way may yet do what is needed, and looks again when it ends.
  const syncIfBehind = async () => {
    missed = running;
    if (!running && !isBackingOff() && (await isBehind())) sync();
  };
  const catchUp = () => syncIfBehind().catch(ignore);
  const afterEdit = debounce(catchUp, AFTER_EDIT_MS, { maxWait: LONGEST_AFTER_EDIT_MS });

  const onNews = (head) => {
    heardHead = head;
    catchUp();
  };

  const listen = async ({ signal }) => listenForNews({ since: (await readPosition(store)).since, signal, onNews });

  // Only while the app is in sight and sync is working. A wait that has given up starts again with the next run.
  const keepListening = () => {
    const { online, succeeded, error } = readActivity();
    if (stopped || !inSight || !online || !succeeded || error) {
      listening?.abort();
      listening = undefined;
    } else if (!listening) {
      const own = (listening = new AbortController());
      listen(own)
        .catch(ignore)
        .then(() => listening === own && (listening = undefined));
    }
  };

  const onOpening = () => {
    sync();
    // What a failure leaves is purged at the next opening.
    purgeTombstones(store).catch(ignore);
  };

  const appState = AppState.addEventListener('change', (state) => {
    inSight = state !== 'background';
    keepListening();
    planNext();
    if (state === 'active') onOpening();
    else afterEdit.flush();
  });

  const stops = [
    () => appState.remove(),
    onActivity(keepListening),
    watchConnection((online) => {
      const reconnected = online && !readActivity().online;
      noteActivity({ online });
      if (reconnected) sync();
    }),
    onSessionChange(() => {
      forgetActivity();
      sync();
    }),
    store.subscribe(afterEdit),
  ];
  onOpening();

  return () => {
    stopped = true;
    stops.forEach((stop) => stop());
    keepListening();
    afterEdit.cancel();
    clearTimeout(timer);
    stopSync(store);
  };
};
