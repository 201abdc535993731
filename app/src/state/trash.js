import { listDeleted } from '../services/planner/trash';
import { queryHook } from './core/queries';

export const useDeleted = queryHook(listDeleted);
