import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { remindersOf, summaryOf } from '../../rules/calendar/reminders';
import { createFormats } from '../../rules/words/formats';
import { currentLanguage, tagIn } from '../../rules/words/languages';
import { findNextOpenDay } from '../planner/diary/agenda';
import { readLocale } from '../platform/locale';
import { readSetting } from '../platform/settings';
import { loadItems, selectIds } from './items';
import { cancelReminders, listScheduled, nameChannel, notificationsAllowed, setReminders } from './notifier';

// Android holds 50 at most, and iOS 64.
const MOST_SCHEDULED = 50;
const MOST_EVENINGS = 14;

/** The device's settings that change what is scheduled. */
export const REMINDER_SETTINGS = ['appLock', 'eveningSummary'];

const loadCandidates = async (tx, now, scheduled) => {
  const nearest = await selectIds(
    tx,
    `SELECT id FROM reminders CROSS JOIN records USING (key) WHERE ringsAt > ? ORDER BY ringsAt LIMIT ${MOST_SCHEDULED}`,
    [momentKey(wallClockAt(now))]
  );
  return loadItems(tx, [...nearest, ...scheduled.flatMap(({ item }) => item?.id ?? [])]);
};

/** Each is written in advance, and again at every change, so it needs no run of the app on its own day. */
const listSummaries = async (store, now, wording) => {
  const time = (await readSetting('eveningSummary'))?.time;
  const summaries = [];
  for (let date = wallClockAt(now).date; time && summaries.length < MOST_EVENINGS;) {
    const next = await store.transaction((tx) => findNextOpenDay(tx, date));
    if (!next) break;
    summaries.push(summaryOf({ ...next, time }, wording));
    date = next.date;
  }
  return summaries;
};

/**
 * Makes the system's pending notifications the nearest reminders. With `thorough` it sets them all again, since Android goes on
 * listing alarms that a forced stop has cleared.
 */
export const scheduleReminders = async (store, { thorough }) => {
  const scheduled = await listScheduled();
  const now = Date.now();
  const locale = readLocale();
  const formats = createFormats({ ...locale, tag: tagIn(currentLanguage(), locale) });
  const wording = { formats, discreet: Boolean(await readSetting('appLock')) };
  const items = await store.transaction((tx) => loadCandidates(tx, now, scheduled));
  const reminders = [...items.flatMap((item) => remindersOf(item, wording)), ...(await listSummaries(store, now, wording))];
  const [ahead, past] = partition(reminders, ({ at }) => at > now);
  const nearest = sortBy(ahead, 'at').slice(0, MOST_SCHEDULED);
  const [wanted, pending] = [keyBy(nearest, 'id'), keyBy(scheduled, 'id')];
  const differs = (reminder) => !isEqual(reminder, pending[reminder.id]);

  // What cannot be set again must not stay in its old words.
  const allowed = await notificationsAllowed();
  await cancelReminders(scheduled.filter(({ id }) => !wanted[id] || (!allowed && differs(wanted[id]))));
  if (thorough) await nameChannel();
  if (!allowed) return;
  // A reminder still pending after its time was held back by the system, or jumped over by a flight east.
  const missed = past.filter(({ id }) => pending[id]);
  await setReminders([...missed, ...nearest.filter((reminder) => thorough || differs(reminder))]);
};
