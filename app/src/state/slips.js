import { t } from '@lingui/core/macro';
import * as kinds from '../services/planner/slips/changeKind';
import * as merge from '../services/planner/slips/merge';
import * as move from '../services/planner/slips/move';
import * as undo from '../services/planner/slips/undo';
import { action, queryHook, withStore } from './core/queries';
import { useToast } from './ui/feedback';

export const planMove = withStore(move.planMove);

export const moveToCase = action(move.moveToCase);

export const useKindChange = queryHook(kinds.planKindChange);

export const changeKind = action(kinds.changeKind);

export const makeCase = action(kinds.makeCase);

export const useShownPair = queryHook(merge.readPair, { once: true });

export const mergePair = action(merge.mergePair);

const undoSteps = action(undo.undoSteps);

/** `offerUndo(message, steps)` says what was put right, with an Undo. */
export const useSlipUndo = () => {
  const toast = useToast();
  return (message, steps) => toast(message, { label: t`Undo`, about: steps.map(({ id }) => id), onPress: () => undoSteps(steps) });
};
