// Keeps all that the planner puts on the device right: notifications, calendar, reminder list and address book.
import { ITEM_KINDS } from '../../rules/items';
import { failureOf } from '../../rules/words/failures';
import { COURT_SETTINGS } from '../counts/courts';
import { deviceStore } from '../store/deviceStore';
import { syncContacts } from './contactLinks';
import { listenToNotifications } from './notifier';
import { reconcileSection } from './reconcile';
import { REMINDER_SETTINGS, scheduleReminders } from './reminders';
import { SECTIONS } from './sections';
import { lastFailure, recordFailure } from './switches';

/**
 * Runs `work(store, ids)` one run at a time; requests that come meanwhile join the next. No ids means every record, as does a run
 * after a failure. A failure is kept for Settings to show, and never thrown.
 */
const job = (name, topics, work) => {
  let running = Promise.resolve();
  let next;

  const run = async (request) => {
    const failedBefore = await lastFailure(name);
    if (next === request) next = undefined;
    try {
      await work(request.store, request.ids && !failedBefore ? [...request.ids] : undefined);
      await recordFailure(name, undefined);
    } catch (error) {
      await recordFailure(name, failureOf(error));
    }
  };

  const request = (store, ids) => {
    if (next?.store !== store) {
      const queued = (next = { store, ids: new Set() });
      running = running.then(() => run(queued)).catch(() => {});
    }
    if (!ids) next.ids = null;
    ids?.forEach((id) => next.ids?.add(id));
    return running;
  };

  return { name, topics, request };
};

const notifications = job('notifications', ['case', ...Object.keys(ITEM_KINDS), ...COURT_SETTINGS], (store, ids) =>
  scheduleReminders(store, { thorough: !ids })
);

const sectionJob = (name, topics) => job(name, ['case', ...SECTIONS[name].entities, ...topics], (store, ids) => reconcileSection(store, name, ids));

const JOBS = [
  notifications,
  sectionJob('calendarSync', COURT_SETTINGS),
  sectionJob('remindersSync', []),
  job('contactsSync', ['contact'], syncContacts),
];

/** Goes through everything, or through the one job named. */
export const refreshDevice = (store, only) => Promise.all(JOBS.filter(({ name }) => !only || name === only).map(({ request }) => request(store)));

/** Follows one change of the store, whether an edit, a sync or a restore made it. */
export const followChange = (store, { topics, ids }) => {
  const changed = COURT_SETTINGS.some((topic) => topics.has(topic)) ? undefined : ids;
  return Promise.all(JOBS.filter((each) => each.topics.some((topic) => topics.has(topic))).map(({ request }) => request(store, changed)));
};

/** Follows a change of one of the device's own settings. */
export const followSetting = (store, name) => REMINDER_SETTINGS.includes(name) && notifications.request(store, []);

/** For the entry file, as these events also come with no screen. A reminder that is shown makes room for a later one. */
export const registerNotificationEvents = () => listenToNotifications(async () => notifications.request(await deviceStore(), []));
