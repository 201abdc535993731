import { wallClockAt } from '../rules/calendar/dates';
import { plural } from '../rules/words/text';
import { getRecord } from '../services/planner/records';
import * as ties from '../services/planner/ties';
import { action, queryHook } from './core/queries';
import { useUndoable } from './ui/useUndoable';

export const useTiedHearing = queryHook(ties.getTiedHearing);

export const useTiedTo = queryHook(ties.listTiedTo);

export const useOutOfStep = queryHook(ties.listOutOfStep);

/** What a deadline's form opens with: { shown?, current, hearings }, or null when the deadline is gone. */
export const useDeadlineFormStart = queryHook(
  async (store, { id, ...options }) => {
    const shown = id && (await getRecord(store, id));
    if (shown === null) return null;
    const tie = shown && { caseId: shown.caseId, hearingId: shown.tiedHearingId };
    return { shown, ...(await ties.listTieChoices(store, { ...options, ...tie, today: wallClockAt().date })) };
  },
  { once: true }
);

const moveInStep = action(async (draft, outOfSteps) => {
  for (const outOfStep of outOfSteps) await ties.moveInStep(draft, outOfStep);
});

/** `move(outOfSteps)` gives each its proposed date, with Undo. */
export const useMoveInStep = () => {
  const offerUndo = useUndoable();
  return async (outOfSteps) => {
    await moveInStep(outOfSteps);
    const moved = outOfSteps.map(({ deadline }) => deadline);
    await offerUndo(`${plural(moved.length, 'deadline')} moved`, moved, ['date']);
  };
};

const untie = action(ties.untie);

/** `keep(deadline)` leaves its date as it is and ends its tie, with Undo. */
export const useKeepDate = () => {
  const offerUndo = useUndoable();
  return async (deadline) => {
    await untie(deadline);
    await offerUndo('Date kept, and no longer tied to the hearing', [deadline], ['tiedHearingId', 'tiedDays']);
  };
};
