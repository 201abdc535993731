import * as deadlines from '../services/planner/deadlines';
import { action, queryHook } from './core/queries';
import { outlastDoubleTap } from './ui/outlastDoubleTap';
import { useUndoable } from './ui/useUndoable';

export const useCaseDeadlines = queryHook(deadlines.listCaseDeadlines);

export const useOverdue = queryHook(async (store, options) => {
  const [entries, count] = await Promise.all([deadlines.listOverdue(store, options), deadlines.countOverdue(store, options.today)]);
  return { entries, count };
});

export const saveDeadline = action(deadlines.saveDeadline);

const setDone = action(deadlines.setDone);

/** `tick(deadline, done)`, with Undo. */
export const useTick = () => {
  const offerUndo = useUndoable();
  return async (deadline, done) => {
    await outlastDoubleTap();
    await setDone(deadline, done);
    await offerUndo(done ? 'Deadline done' : 'Deadline open again', [deadline], ['done']);
  };
};
