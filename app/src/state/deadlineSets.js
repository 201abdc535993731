import { Refusal } from '../rules/refusal';
import { CASE_COURT } from '../services/counts/courts';
import * as sets from '../services/planner/deadlines/sets';
import { action, queryHook } from './core/queries';

export const useSets = queryHook(sets.listSets, { reads: ['deadlineSet'] });

export const useLinesOfCase = queryHook(sets.readLinesOfCase, { once: true });

/** { planned }, or { refusal } in words. Without a `start`, neither. */
export const useSetPreview = queryHook(
  async (store, options) => {
    try {
      return options.start ? { planned: await sets.previewSet(store, options) } : {};
    } catch (error) {
      if (error instanceof Refusal) return { refusal: error.message };
      throw error;
    }
  },
  { reads: ['deadline', 'hearing', ...CASE_COURT] }
);

export const applySet = action(sets.applySet);

export const removeApplied = action(sets.removeApplied);
