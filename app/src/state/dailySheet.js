import { usePaperOutputs } from './papers';

export const useSheetOutputs = (date) => usePaperOutputs({ kind: 'day', date });
