import truncate from 'lodash/truncate';
import * as deadlines from '../services/planner/deadlines';
import { getRecord } from '../services/planner/records';
import { action, queryHook, withStore } from './core/queries';
import { useUndoable } from './ui/useUndoable';

const WITH_CASES = { reads: ['deadline', 'case'] };

export const useCaseDeadlines = queryHook(deadlines.listCaseDeadlines, { reads: ['deadline'] });

export const useDeadlines = queryHook(deadlines.listDeadlines, WITH_CASES);

const countedHook = (list, count) =>
  queryHook(async (store, options) => {
    const [listings, total] = await Promise.all([list(store, options), count(store, options.today)]);
    return { listings, count: total };
  }, WITH_CASES);

export const useOverdue = countedHook(deadlines.listOverdue, deadlines.countOverdue);

export const useDueSoon = countedHook(deadlines.listDueSoon, deadlines.countDueSoon);

export const useWarnings = queryHook(deadlines.listWarnings, WITH_CASES);

export const seeWarning = action(deadlines.seeWarning, { overrideArchive: true });

export const saveDeadline = action(deadlines.saveDeadline);

const readRecord = withStore(getRecord);

/** "“File reply” in Smith v. Roe", as a toast names a deadline or a to-do. */
export const nameInCase = async ({ description, caseId }) => {
  const short = (text) => truncate(text, { length: 50, omission: '…' });
  const legalCase = await readRecord(caseId);
  return `“${short(description)}”${legalCase ? ` in ${short(legalCase.title)}` : ''}`;
};

const setDone = action(deadlines.setDone);

/** `tick(record, done)` for a deadline or a to-do, with Undo. */
export const useTick = () => {
  const offerUndo = useUndoable();
  return async (record, done) => {
    await setDone(record, done);
    await offerUndo(`${done ? 'Done' : 'Open again'}: ${await nameInCase(record)}`, [record], ['done']);
  };
};
