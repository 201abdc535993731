import { t } from '@lingui/core/macro';
import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash/escape';
import { Platform } from 'react-native';

const CHANNEL = { id: 'reminders', importance: AndroidImportance.HIGH, sound: 'default' };

/** Android's settings list the channel by this name. Creating it again renames it, and keeps what the user set. */
export const nameChannel = () => notifee.createChannel({ ...CHANNEL, name: t`Reminders` });

export const notificationsAllowed = async () =>
  (await notifee.getNotificationSettings()).authorizationStatus >= AuthorizationStatus.AUTHORIZED && !(await notifee.isChannelBlocked(CHANNEL.id));

export const requestNotifications = async () => {
  await notifee.requestPermission();
  return notificationsAllowed();
};

// Android reads a notification's text as HTML.
const asText = (text) => (Platform.OS === 'android' ? escape(text).replace(/\n/g, '<br>') : text);

const toNotification = (reminder) => ({
  id: reminder.id,
  title: asText(reminder.title),
  body: asText(reminder.body),
  data: { reminder: JSON.stringify(reminder) },
  android: {
    channelId: CHANNEL.id,
    smallIcon: 'ic_notification',
    onlyAlertOnce: true,
    pressAction: { id: 'default' },
    style: { type: AndroidStyle.BIGTEXT, text: asText(reminder.body) },
  },
  // Only a time-sensitive notification passes a Focus.
  ios: { sound: 'default', interruptionLevel: reminder.critical ? 'timeSensitive' : 'active' },
});

const toReminder = (notification) => JSON.parse(notification.data.reminder);

export const listScheduled = async () => (await notifee.getTriggerNotifications()).map(({ notification }) => toReminder(notification));

export const cancelReminders = async (reminders) => reminders.length && notifee.cancelTriggerNotifications(reminders.map(({ id }) => id));

/** Schedules each reminder, or shows it at once when its time has come. One with the same id is replaced. */
export const setReminders = async (reminders) => {
  if (!reminders.length) return;
  await nameChannel();
  // Android drops an exact alarm that it has no permission for.
  const exact = (await notifee.getNotificationSettings()).android?.alarm !== AndroidNotificationSetting.DISABLED;
  const alarmManager = { type: exact ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE };
  for (const reminder of reminders) {
    const notification = toNotification(reminder);
    if (reminder.at <= Date.now()) await notifee.displayNotification(notification);
    else await notifee.createTriggerNotification(notification, { type: TriggerType.TIMESTAMP, timestamp: reminder.at, alarmManager });
  }
};

const taps = { listener: null, waiting: null, lastId: null };

/** A tap that starts the app is reported twice, and before there is a screen to open. */
const reportTap = (notification) => {
  if (notification.id === taps.lastId) return;
  taps.lastId = notification.id;
  const reminder = toReminder(notification);
  if (taps.listener) taps.listener(reminder);
  else taps.waiting = reminder;
};

/** Calls `listener(reminder)` for each one that is tapped, the one that started the app included. */
export const onReminderTap = (listener) => {
  taps.listener = listener;
  if (taps.waiting) listener(taps.waiting);
  taps.waiting = null;
  notifee.getInitialNotification().then((initial) => initial && reportTap(initial.notification));
  return () => {
    taps.listener = null;
  };
};

export const listenToNotifications = (onDelivered) => {
  const handle = async ({ type, detail }) => {
    if (type === EventType.PRESS) reportTap(detail.notification);
    if (type === EventType.DELIVERED) await onDelivered();
  };
  notifee.onForegroundEvent(handle);
  notifee.onBackgroundEvent(handle);
};
