import { lastTickIn } from '../rules/history/lines';
import { ITEM_KINDS } from '../rules/items';
import { readHistory } from '../services/planner/history';
import { queryHook } from './core/queries';

export const useHistory = queryHook(readHistory, { reads: [...Object.keys(ITEM_KINDS), 'todo', 'case'] });

/** When a done deadline was ticked, if that is known. */
export const useDoneAt = ({ id, done }) => {
  const { lines = [] } = useHistory(id) ?? {};
  return done ? lastTickIn(lines)?.at : undefined;
};
