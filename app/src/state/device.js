import { useCallback, useEffect, useState } from 'react';
import * as device from '../services/device/controls';
import { refreshDevice } from '../services/device/refresh';
import { onForeground } from '../services/platform/foreground';
import { readSetting, writeSetting } from '../services/platform/settings';
import { queryHook, withStore } from './core/queries';

export { ON_PHONE, openSystemSettings, requestContactsAccess } from '../services/device/controls';

export const setSwitch = withStore(device.setSwitch);
export const retryOnDevice = withStore(refreshDevice);
export const linkCard = withStore(device.linkCard);
export const unlinkContact = withStore(device.unlinkContact);
export const useIsLinked = queryHook(device.isLinked);

/** [answer, askAgain]. It also asks again on each return to the app, which may be a return from the system's settings. */
const useDeviceAnswer = (ask) => {
  const [{ answer, error }, setResult] = useState({});
  const askAgain = useCallback(
    () =>
      ask().then(
        (value) => setResult({ answer: value }),
        (failure) => setResult({ error: failure })
      ),
    [ask]
  );
  useEffect(() => {
    askAgain();
    return onForeground(askAgain);
  }, [askAgain]);
  if (error) throw error;
  return [answer, askAgain];
};

const allowNotifications = withStore(device.allowNotifications);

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
