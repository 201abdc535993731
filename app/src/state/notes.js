import { listNotePreviews } from '../services/notes';
import { queryHook } from './store';

export const useNotePreviews = queryHook(listNotePreviews);
