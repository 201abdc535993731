import { useEffect } from 'react';
import { startTransfers } from '../../services/attachments/schedule';
import { startWithStore } from '../core/queries';

export const useTransfers = () => useEffect(() => startWithStore(startTransfers), []);
