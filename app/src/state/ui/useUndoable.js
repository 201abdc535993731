import { t } from '@lingui/core/macro';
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
    const about = before.map(({ id }) => id);
    const after = await readRecords(about);
    toast(message, { label: t`Undo`, about, onPress: () => putBack({ before, after }, names) });
  };
};
