import { getRecord } from '../services/records';
import { useToast } from './feedback';
import { action } from './store';

const putBack = action(async (draft, records, names) => {
  for (const before of records) {
    const now = await getRecord(draft, before.id);
    if (now) await draft.update(now, Object.fromEntries(names.map((name) => [name, before[name]])));
  }
});

/** `offerUndo(message, records, names)` says what was done, with an Undo that gives those values back to the records as they were. */
export const useUndoable = () => {
  const toast = useToast();
  return (message, records, names) => toast(message, { label: 'Undo', onPress: () => putBack(records, names) });
};
