import { listDeleted } from '../services/trash';
import { queryHook } from './store';

export const useDeleted = queryHook(listDeleted);
