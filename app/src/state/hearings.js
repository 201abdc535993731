import { lastSitting, listCaseChains, listChain } from '../services/planner/hearingChains';
import * as hearings from '../services/planner/hearings';
import { listOutOfStep } from '../services/planner/ties';
import { useGo } from './core/navigation';
import { action, queryHook, withStore } from './core/queries';

export const useChain = queryHook(listChain);
export const useCaseChains = queryHook(listCaseChains);
export const useLastSitting = queryHook(lastSitting, { once: true });

export const scheduleHearing = action(hearings.scheduleHearing);
export const editHearing = action(hearings.editHearing);
export const postponeHearing = action(hearings.postponeHearing);
export const setNewDate = action(hearings.setNewDate);
export const markHeld = action(hearings.markHeld);
export const cancelHearing = action(hearings.cancelHearing);
export const withdrawNewDate = action(hearings.withdrawNewDate);
export const undoPostponement = action(hearings.undoPostponement);
export const reopenHearing = action(hearings.reopenHearing);
export const undoConclusion = action(hearings.undoConclusion);

const findOutOfStep = withStore(listOutOfStep);

/** Leaves a form that moved or ended a hearing: to its tied deadlines when any is now out of step, otherwise back. */
export const useLeaveMovedHearing = (hearingId) => {
  const go = useGo();
  return async () => ((await findOutOfStep({ hearingId })).length ? go.replace('TiedDeadlines', { hearingId }) : go.back());
};
