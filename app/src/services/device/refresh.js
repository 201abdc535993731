// Keeps all that the planner puts on the device right: notifications, calendar, reminder list and address book.
import { explain } from '../../rules/refusal';
import { deviceStore } from '../store/deviceStore';
import { syncContacts } from './contactLinks';
import { listenToNotifications } from './notifier';
import { reconcileSection } from './reconcile';
import { scheduleReminders } from './reminders';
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
      await recordFailure(name, explain(error));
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

const notifications = job('notifications', ['case', 'meeting', 'deadline'], (store, ids) => scheduleReminders(store, { thorough: !ids }));

const JOBS = [
  notifications,
  job('calendarSync', ['case', 'hearing', 'meeting'], (store, ids) => reconcileSection(store, 'calendarSync', ids)),
  job('remindersSync', ['case', 'deadline'], (store, ids) => reconcileSection(store, 'remindersSync', ids)),
  job('contactsSync', ['contact'], syncContacts),
];

/** Goes through everything, or through the one job named. */
export const refreshDevice = (store, only) => Promise.all(JOBS.filter(({ name }) => !only || name === only).map(({ request }) => request(store)));

/** Follows one change of the store, whether an edit, a sync or a restore made it. */
export const followChange = (store, { topics, ids }) =>
  Promise.all(JOBS.filter((each) => each.topics.some((topic) => topics.has(topic))).map(({ request }) => request(store, ids)));

/** For the entry file, as these events also come with no screen. A reminder that is shown makes room for a later one. */
export const registerNotificationEvents = () => listenToNotifications(async () => notifications.request(await deviceStore(), []));
