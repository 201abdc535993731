import BackgroundFetch from 'react-native-background-fetch';
import { transferOnThisDevice } from '../../attachments/schedule';
import { refreshDevice } from '../../device/refresh';
import { speakLanguage } from '../../platform/language';
import { deviceStore } from '../../store/deviceStore';
import { stopSync } from '../turns';
import { isBackingOff, syncThisDevice } from './thisDevice';

// The system allows 30 seconds. The rest of them are for the reminders and the calendar.
const SYNC_BUDGET_MS = 20000;

const EVERY_15_MINUTES = { minimumFetchInterval: 15, stopOnTerminate: false, startOnBoot: true, enableHeadless: true };

/** The system must hear the end of each task. A store that does not open is reported when the app next does. */
const finishing = (work) => (taskId) =>
  deviceStore()
    .then(work)
    .catch(() => {})
    .then(() => BackgroundFetch.finish(taskId));

const onWake = finishing(async (store) => {
  const endsAt = Date.now() + SYNC_BUDGET_MS;
  if (!isBackingOff()) await syncThisDevice(store, { budgetMs: SYNC_BUDGET_MS });
  // The phone's language may have changed since the store was opened.
  await speakLanguage();
  await refreshDevice(store);
  const budgetMs = endsAt - Date.now();
  if (budgetMs > 0) await transferOnThisDevice(store, { budgetMs });
});

const onTimeout = finishing(stopSync);

/** For the entry file: Android starts the app with no screen for these runs. */
export const registerBackgroundSync = () => BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) => (timeout ? onTimeout : onWake)(taskId));

/**
 * For when the app's screen starts, which on iOS it also does in the background. In one of Android's runs with no screen, this
 * would end that very run. iOS rejects when Background App Refresh is off, and the app then syncs whenever it is open.
 */
export const scheduleBackgroundSync = () => BackgroundFetch.configure(EVERY_15_MINUTES, onWake, onTimeout).catch(() => {});
