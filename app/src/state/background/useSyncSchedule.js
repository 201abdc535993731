import { useEffect } from 'react';
import { startSchedule } from '../../services/sync/timing/schedule';
import { startWithStore } from '../core/queries';

export const useSyncSchedule = () => useEffect(() => startWithStore(startSchedule), []);
