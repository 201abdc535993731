import { getRecords } from '../../services/planner/records';
import * as undo from '../../services/planner/undo';
import { action, withStore } from '../core/queries';
import { useToast } from './feedback';

const readRecords = withStore(getRecords);
const putBack = action(undo.putBack);

/** `offerUndo(message, records, names)` says what was done, with an Undo that gives those values back to the records as they were. */
export const useUndoable = () => {
  const toast = useToast();
  return async (message, before, names) => {
    const after = await readRecords(before.map(({ id }) => id));
    toast(message, { label: 'Undo', onPress: () => putBack({ before, after }, names) });
  };
};
