import { ITEM_KINDS } from '../rules/items';
import { readHistory } from '../services/planner/history';
import { queryHook } from './core/queries';

export const useHistory = queryHook(readHistory, { reads: [...Object.keys(ITEM_KINDS), 'todo', 'case'] });
