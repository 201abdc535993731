import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { remindersOf } from '../../rules/calendar/reminders';
import { createFormats } from '../../rules/words/formats';
import { readLocale } from '../platform/locale';
import { REMINDS, REMINDS_AT } from '../store/schema/device';
import { loadItems, selectIds } from './items';
import { cancelReminders, listScheduled, notificationsAllowed, setReminders } from './notifier';

// Android holds 50 at most, and iOS 64.
const MOST_SCHEDULED = 50;

const loadCandidates = async (tx, now, scheduled) => {
  const nearest = await selectIds(
    tx,
    `SELECT id FROM records INDEXED BY recordsByReminder WHERE ${REMINDS} AND ${REMINDS_AT} > ? ORDER BY ${REMINDS_AT} LIMIT ${MOST_SCHEDULED}`,
    [`${momentKey(wallClockAt(now))}:00`]
  );
  // The index knows only the winner of a conflicting date.
  const inConflict = await selectIds(tx, `SELECT id FROM records INDEXED BY recordsToReview WHERE review = 1 AND ${REMINDS}`);
  return loadItems(tx, [...nearest, ...inConflict, ...scheduled.map(({ item }) => item.id)]);
};

/**
 * Makes the system's pending notifications the nearest reminders. With `thorough` it sets them all again, since Android goes on
 * listing alarms that a forced stop has cleared.
 */
export const scheduleReminders = async (store, { thorough }) => {
  const scheduled = await listScheduled();
  const now = Date.now();
  const formats = createFormats(readLocale());
  const items = await store.transaction((tx) => loadCandidates(tx, now, scheduled));
  const [ahead, past] = partition(
    items.flatMap((item) => remindersOf(item, formats)),
    ({ at }) => at > now
  );
  const nearest = sortBy(ahead, 'at').slice(0, MOST_SCHEDULED);
  const [wanted, pending] = [keyBy(nearest, 'id'), keyBy(scheduled, 'id')];

  await cancelReminders(scheduled.filter(({ id }) => !wanted[id]));
  if (!(await notificationsAllowed())) return;
  // A reminder still pending after its time was held back by the system, or jumped over by a flight east.
  const missed = past.filter(({ id }) => pending[id]);
  await setReminders([...missed, ...nearest.filter((reminder) => thorough || !isEqual(reminder, pending[reminder.id]))]);
};
