import * as entries from '../services/planner/personalEntries';
import { queryHook } from './core/queries';

export const useAbsences = queryHook(entries.listAbsences, { reads: ['personalEntry'] });
