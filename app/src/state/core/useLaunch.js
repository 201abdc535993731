import { useCallback, useEffect, useState } from 'react';
import { hideSplash, relaunch } from '../../services/platform/launch';
import { claimStorage } from '../../services/platform/storage';
import { deviceStore, setStoreAside } from '../../services/store/deviceStore';
import { cache } from './cache';

/** Opens the store: { ready }, the { progress } of an upgrade, or { error }, with the two ways on from an error. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState({});

  const open = useCallback(async () => {
    cache.clear();
    const onProgress = (progress) => {
      setOutcome({ progress });
      hideSplash();
    };
    try {
      await claimStorage();
      await deviceStore({ onProgress });
      setOutcome({ ready: true });
    } catch (error) {
      setOutcome({ error });
    }
    hideSplash();
  }, []);

  useEffect(() => {
    open();
  }, [open]);

  const retry = () => relaunch(open);
  const setAside = async () => {
    await setStoreAside();
    await retry();
  };
  return { ...outcome, retry, setAside };
};
