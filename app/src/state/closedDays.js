import { readClosedDays } from '../services/planner/closedDays';
import { queryHook } from './core/queries';

export const useClosedDays = queryHook(readClosedDays, { reads: ['closedDay', 'preferences', 'case'] });
