import { t } from '@lingui/core/macro';
import { USUAL_ADVANCE_DAYS } from '../rules/deadlines/ticklers';
import { PREFERENCES_ID } from '../rules/entities/preferences';
import { CASE_COURT } from '../services/counts/courts';
import * as ticklers from '../services/planner/deadlines/ticklers';
import { useFormats } from './core/locale';
import { action, queryHook } from './core/queries';
import { nameRecord, useRecord } from './core/records';
import { useUndoable } from './ui/useUndoable';

/** { date, ticklers }. While the next day's are on their way, they are still the last's. */
export const useTicklers = queryHook(async (store, day) => ({ date: day.date, ticklers: await ticklers.listTicklers(store, day) }), {
  reads: ['deadline', 'todo', ...CASE_COURT],
});

export const useFirstReview = queryHook(ticklers.readFirstReview, { reads: ['case', 'todo'] });

export const useUsualAdvanceDays = () => useRecord(PREFERENCES_ID)?.advanceDays ?? USUAL_ADVANCE_DAYS;

const setAdvanceDone = action(ticklers.setAdvanceDone);

/** `tick(deadline, done)`, with Undo. */
export const useTickAdvance = () => {
  const offerUndo = useUndoable();
  return async (deadline, done) => {
    await setAdvanceDone(deadline, done);
    const name = await nameRecord(deadline.id);
    await offerUndo(done ? t`Advance date ticked: ${name}` : t`Advance date open again: ${name}`, [deadline], ['advanceDoneFor']);
  };
};

const setReviewOn = action(ticklers.setReviewOn);

/** `reviewOn(record, date)`, with Undo. With no date, the record has been reviewed. */
export const useReviewOn = () => {
  const formats = useFormats();
  const offerUndo = useUndoable();
  return async (record, date = null) => {
    await setReviewOn(record, date);
    const name = await nameRecord(record.id);
    await offerUndo(date ? t`Review on ${{ date: formats.date(date) }}: ${name}` : t`Reviewed: ${name}`, [record], ['reviewOn']);
  };
};
