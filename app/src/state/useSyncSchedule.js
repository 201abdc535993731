import { useEffect } from 'react';
import { startSchedule } from '../services/sync/schedule';
import { startWithStore } from './store';

export const useSyncSchedule = () => useEffect(() => startWithStore(startSchedule), []);
