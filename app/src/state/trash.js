import { listDeleted } from '../services/planner/trash';
import { queryHook } from './store';

export const useDeleted = queryHook(listDeleted);
