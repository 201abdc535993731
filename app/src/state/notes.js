import { listNotePreviews } from '../services/planner/notes';
import { queryHook } from './core/queries';

export const useNotePreviews = queryHook(listNotePreviews);
