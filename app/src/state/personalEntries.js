import * as entries from '../services/planner/diary/personalEntries';
import { action, queryHook } from './core/queries';

export const useAbsences = queryHook(entries.listAbsences, { reads: ['personalEntry'] });

export const savePersonalEntry = action(entries.savePersonalEntry);
