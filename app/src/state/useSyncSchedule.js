import { useEffect } from 'react';
import { startSchedule } from '../services/sync/schedule';
import { withStore } from './store';

export const useSyncSchedule = () =>
  useEffect(() => {
    const starting = withStore(startSchedule)();
    return () => {
      starting.then((stop) => stop());
    };
  }, []);
