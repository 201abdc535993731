import { t } from '@lingui/core/macro';
import * as deadlines from '../services/planner/deadlines/deadlines';
import { readDueSoon, readOverdue } from '../services/planner/deadlines/due';
import { useFormats } from './core/locale';
import { action, queryHook } from './core/queries';
import { nameRecord } from './core/records';
import { ALL_IT_HANGS_ON } from './ties';
import { useUndoable } from './ui/useUndoable';

const WITH_CASES = { reads: ['deadline', 'case'] };

export const useCaseDeadlines = queryHook(deadlines.listCaseDeadlines, { reads: ['deadline'] });

export const useDeadlines = queryHook(deadlines.listDeadlines, WITH_CASES);

export const useOverdue = queryHook(readOverdue, WITH_CASES);

export const useDueSoon = queryHook(readDueSoon, ALL_IT_HANGS_ON);

export const useWarnings = queryHook(deadlines.listWarnings, WITH_CASES);

export const seeWarning = action(deadlines.seeWarning, { overrideArchive: true });

export const saveDeadline = action(deadlines.saveDeadline);

const setDueDate = action(deadlines.setDueDate);

/** `redate(deadline, date)`, with Undo. */
export const useRedate = () => {
  const formats = useFormats();
  const offerUndo = useUndoable();
  return async (deadline, date) => {
    await setDueDate(deadline, date);
    await offerUndo(t`Moved to ${{ date: formats.date(date) }}: ${{ name: await nameRecord(deadline.id) }}`, [deadline], ['date', 'working']);
  };
};

const setDone = action(deadlines.setDone);

/** `tick(record, done)` for a deadline or a to-do, with Undo. */
export const useTick = () => {
  const offerUndo = useUndoable();
  return async (record, done) => {
    await setDone(record, done);
    const name = await nameRecord(record.id);
    await offerUndo(done ? t`Done: ${name}` : t`Open again: ${name}`, [record], ['done']);
  };
};
