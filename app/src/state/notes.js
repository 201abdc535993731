import { listNotePreviews } from '../services/planner/notes';
import { queryHook } from './store';

export const useNotePreviews = queryHook(listNotePreviews);
