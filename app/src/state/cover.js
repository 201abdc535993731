import { plural } from '@lingui/core/macro';
import { listCovered, listCoverNotes } from '../services/papers/coverSheet';
import { listOpenBetween } from '../services/planner/diary/agenda';
import * as away from '../services/planner/diary/away';
import { action, queryHook } from './core/queries';
import { useUndoable } from './ui/useUndoable';

export const useOpenBetween = queryHook(listOpenBetween);

export const useToHandOver = queryHook(away.listToHandOver);

export const useCovered = queryHook(listCovered, { reads: ['hearing', 'case'] });

export const useCoverNotes = queryHook(listCoverNotes, { reads: ['hearing', 'case', 'note'] });

const coverHearings = action(away.coverHearings);

/** `cover(hearings, contact)`, with Undo. */
export const useCover = () => {
  const offerUndo = useUndoable();
  return async (hearings, contact) => {
    await coverHearings(hearings, contact.id);
    const [{ name }, count] = [contact, hearings.length];
    await offerUndo(plural(count, { one: `Covered by ${name}: # hearing`, other: `Covered by ${name}: # hearings` }), hearings, ['coveredById']);
  };
};
