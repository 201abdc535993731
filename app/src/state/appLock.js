import { useEffect, useRef, useState } from 'react';
import { APP_LOCK, watchAppLock } from '../services/platform/appLock';
import { useSetting } from './core/settings';
import { useToast } from './ui/feedback';

export { setAppLock } from '../services/platform/appLock';
export { CAN_LOCK } from '../services/platform/phoneLock';

export const useAppLockSetting = () => useSetting(APP_LOCK)[0];

/** `state` is 'open', 'locked' or 'away'. */
export const useAppLock = () => {
  const [state, setState] = useState('open');
  const toast = useToast();
  const watcher = useRef();
  useEffect(() => {
    watcher.current = watchAppLock({ show: setState, warn: toast });
    return watcher.current.stop;
  }, [toast]);
  // Not awaited: the button must stay ready, should a prompt never answer.
  const unlock = () => {
    watcher.current.unlock();
  };
  return { state, unlock };
};
