import { useCallback, useEffect, useState } from 'react';
import { hideSplash, relaunch } from '../../services/platform/launch';
import { claimStorage } from '../../services/platform/storage';
import { deviceStore, setStoreAside, storeToShow } from '../../services/store/deviceStore';
import { cache } from './cache';

/** Opens the store: { ready }, the { progress } of an upgrade, or { error }, with the two ways on from an error. */
export const useLaunch = () => {
  const [outcome, setOutcome] = useState({});

  const open = useCallback(async () => {
    cache.clear();
    const onProgress = (progress) => {
      setOutcome((last) => (last.ready ? last : { progress }));
      hideSplash();
    };
    try {
      await claimStorage();
      await storeToShow({ onProgress });
      setOutcome({ ready: true });
      await deviceStore();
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
