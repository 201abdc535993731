// notifee over a notification centre in memory, behind the library's own checks of its arguments.
import { AndroidImportance, AndroidNotificationSetting, AndroidStyle } from '@notifee/react-native/dist/types/NotificationAndroid';
import { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
import { AlarmType, TriggerType } from '@notifee/react-native/dist/types/Trigger';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import { AppState, Platform } from 'react-native';

export { AlarmType, AndroidImportance, AndroidNotificationSetting, AndroidStyle, AuthorizationStatus, EventType, TriggerType };

const isAndroid = () => Platform.OS === 'android';
const handlers = {};

const emit = (type, notification) =>
  handlers[AppState.currentState === 'background' ? 'background' : 'foreground']?.({ type, detail: { notification } });

export const notificationCentre = {
  reset() {
    // `allowed` is null until the user has been asked, and `launchedBy` is the notification whose tap starts the app.
    Object.assign(this, { allowed: null, answer: true, exactAlarms: true, channelBlocked: false, launchedBy: null });
    Object.assign(this, { inFocus: false, channels: {}, pending: [], shown: [] });
  },
  /** Shows what has fallen due, unless a Focus holds it back. iOS tells an app that is not in front nothing of it. */
  async deliver() {
    for (const due of this.pending.filter(({ trigger }) => trigger.timestamp <= Date.now())) {
      this.pending = this.pending.filter((other) => other !== due);
      if (!this.inFocus || due.notification.ios.interruptionLevel === 'timeSensitive') this.shown.push(due.notification);
    }
    if (isAndroid() || AppState.currentState !== 'background') await emit(EventType.DELIVERED, this.shown.at(-1));
  },
  tap: (notification) => emit(EventType.PRESS, notification),
};
notificationCentre.reset();

const centre = notificationCentre;

const settings = () => {
  const unasked = centre.allowed === null && !isAndroid() ? AuthorizationStatus.NOT_DETERMINED : AuthorizationStatus.DENIED;
  const alarm = centre.exactAlarms ? AndroidNotificationSetting.ENABLED : AndroidNotificationSetting.DISABLED;
  return { authorizationStatus: centre.allowed ? AuthorizationStatus.AUTHORIZED : unasked, android: { alarm } };
};

/** Whether the system would keep it: it drops the rest without a word. */
const accepts = (notification) => {
  validateNotification(notification);
  if (isAndroid()) validateAndroidNotification(notification.android);
  return centre.allowed && (!isAndroid() || notification.android.channelId in centre.channels);
};

const cancel = (ids) => {
  centre.pending = centre.pending.filter(({ notification }) => !ids.includes(notification.id));
};

export default {
  getNotificationSettings: async () => settings(),
  requestPermission: async () => {
    centre.allowed ??= centre.answer;
    return settings();
  },
  createChannel: async ({ id, name }) => (centre.channels[id] = name),
  isChannelBlocked: async () => isAndroid() && centre.channelBlocked,
  getTriggerNotifications: async () => [...centre.pending],
  cancelTriggerNotifications: async (ids) => cancel(ids),
  createTriggerNotification: async (notification, trigger) => {
    const { alarmManager } = validateTrigger(trigger);
    const needsExact = isAndroid() && alarmManager?.type >= AlarmType.SET_EXACT;
    if (!accepts(notification) || (needsExact && !centre.exactAlarms)) return;
    cancel([notification.id]);
    if (centre.pending.length < (isAndroid() ? 50 : 64)) centre.pending.push({ notification, trigger });
  },
  displayNotification: async (notification) => accepts(notification) && centre.shown.push(notification),
  getInitialNotification: async () => {
    const notification = centre.launchedBy;
    centre.launchedBy = null;
    return notification && { notification };
  },
  onForegroundEvent: (handler) => {
    handlers.foreground = handler;
  },
  onBackgroundEvent: (handler) => {
    handlers.background = handler;
  },
};
