import * as device from '../services/device/controls';
import { refreshDevice } from '../services/device/refresh';
import { readSetting, writeSetting } from '../services/platform/settings';
import { queryHook, withStore } from './core/queries';
import { useDeviceAnswer } from './core/useFetched';

export { ON_PHONE, openSystemSettings, requestContactsAccess } from '../services/device/controls';

export const setSwitch = withStore(device.setSwitch);
export const retryOnDevice = withStore(refreshDevice);
export const linkCard = withStore(device.linkCard);
export const unlinkContact = withStore(device.unlinkContact);
export const useIsLinked = queryHook(device.isLinked, { reads: ['contact'] });

export const allowNotifications = withStore(device.allowNotifications);

/** The first reminder that the user sets is the moment to ask. After that only the user brings the question up. */
const allowedOrFirstAsked = async () => {
  if (await device.notificationsAllowed()) return true;
  if (await readSetting('notificationsAsked')) return false;
  await writeSetting('notificationsAsked', true);
  return allowNotifications();
};

/** [allowed, turnOn]; `allowed` is undefined at first. */
export const useNotifications = ({ askFirstTime }) => {
  const [allowed, lookAgain] = useDeviceAnswer(askFirstTime ? allowedOrFirstAsked : device.notificationsAllowed);
  const turnOn = async () => ((await allowNotifications()) ? lookAgain() : device.openSystemSettings());
  return [allowed, turnOn];
};

export const useAddressBook = () => useDeviceAnswer(device.browseAddressBook)[0];
