import { listCaseNotePreviews, listNotePreviews } from '../services/planner/notes';
import { queryHook } from './core/queries';

export const useNotePreviews = queryHook(listNotePreviews);

export const useCaseNotePreviews = queryHook(listCaseNotePreviews);
