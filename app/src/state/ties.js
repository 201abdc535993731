import { plural, t } from '@lingui/core/macro';
import difference from 'lodash/difference';
import { wallClockAt } from '../rules/calendar/dates';
import { CASE_COURT } from '../services/counts/courts';
import * as ties from '../services/planner/deadlines/ties';
import { getRecord } from '../services/planner/records';
import { useFormats } from './core/locale';
import { useGo } from './core/navigation';
import { action, queryHook, withStore } from './core/queries';
import { nameRecord } from './core/records';
import { useUndoable } from './ui/useUndoable';

export const ALL_IT_HANGS_ON = { reads: ['deadline', 'hearing', ...CASE_COURT] };

export const useTie = queryHook(ties.readTie, ALL_IT_HANGS_ON);

export const useIsOutOfStep = queryHook(ties.isOutOfStep, ALL_IT_HANGS_ON);

export const useOutOfStep = queryHook(ties.listOutOfStep, ALL_IT_HANGS_ON);

export const useTiedTo = queryHook(ties.listTiedTo, { reads: ['deadline', 'hearing'] });

/** What a form that counts opens with: { shown?, siblings, anchor, hearings, deadlines }, or null when the deadline `id` is gone. */
export const useStarts = queryHook(
  async (store, { id, caseId, anchorId }) => {
    const shown = id && (await getRecord(store, id));
    if (shown === null) return null;
    const from = shown ? { caseId: shown.caseId, anchorId: shown.count?.fromId, exceptId: id } : { caseId, anchorId };
    return {
      shown,
      siblings: shown?.count ? await ties.listSiblings(store, shown) : [],
      ...(await ties.listStarts(store, { ...from, today: wallClockAt().date })),
    };
  },
  { once: true }
);

const listOutOfStepKeys = withStore(ties.listOutOfStepKeys);

const useKeysAtFirst = queryHook(ties.listOutOfStepKeys, { once: true });

const areMoreThan = async (before) => difference(await listOutOfStepKeys(), before).length > 0;

/** { result, areMore }: what `change()` gives, and whether more deadlines are out of step after it. */
export const watchingTies = async (change) => {
  const before = await listOutOfStepKeys();
  const result = await change();
  return { result, areMore: await areMoreThan(before) };
};

/** For a form whose save may put deadlines out of step: it wraps `onSave`, and then leads to them if there are more than before. */
export const useReviewAfter = (save) => {
  const go = useGo();
  return {
    onSave: async (...args) => (await watchingTies(() => save(...args))).areMore,
    onSaved: (areMore) => (areMore ? go.replace('TiedDeadlines', {}) : go.back()),
    leadsOn: (areMore) => areMore,
  };
};

/** For a delete that may put deadlines out of step: what then leads to them, if there are more than when the screen opened. */
export const useReviewOnceDeleted = () => {
  const go = useGo();
  const before = useKeysAtFirst();
  return async () => ((await areMoreThan(before)) ? go.replace('TiedDeadlines', {}) : go.back());
};

const answerQuestion = action(ties.answerQuestion);

/** `answer(deadline, said)`, with Undo. */
export const useAnswerQuestion = () => {
  const offerUndo = useUndoable();
  return async (deadline, said) => {
    await answerQuestion(deadline, said);
    await offerUndo(t`Answer kept: ${{ name: await nameRecord(deadline.id) }}`, [deadline], ties.KEPT_VALUES);
  };
};

const moveInStep = action(async (draft, outOfSteps) => {
  for (const outOfStep of outOfSteps) await ties.moveInStep(draft, outOfStep);
});

const describeMoved = async (outOfSteps, formats) => {
  const [{ deadline, proposedDate }] = outOfSteps;
  const count = outOfSteps.length;
  if (count === 1) return t`Moved to ${{ date: formats.date(proposedDate) }}: ${{ name: await nameRecord(deadline.id) }}`;
  if (outOfSteps.some((each) => each.deadline.caseId !== deadline.caseId))
    return plural(count, { one: '# deadline moved, in several cases', other: '# deadlines moved, in several cases' });
  const name = await nameRecord(deadline.caseId);
  return plural(count, { one: `# deadline moved: ${name}`, other: `# deadlines moved: ${name}` });
};

/** `move(outOfSteps)` gives each its proposed date, with Undo. */
export const useMoveInStep = () => {
  const formats = useFormats();
  const offerUndo = useUndoable();
  return async (outOfSteps) => {
    await moveInStep(outOfSteps);
    const moved = outOfSteps.map((each) => each.deadline);
    await offerUndo(await describeMoved(outOfSteps, formats), moved, ties.MOVED_VALUES);
  };
};

const keepDate = action(ties.keepDate);

/** `keep(outOfStep)` leaves its deadline's date as it is, with Undo. */
export const useKeepDate = () => {
  const offerUndo = useUndoable();
  return async (outOfStep) => {
    const { deadline, working } = outOfStep;
    await keepDate(outOfStep);
    const name = await nameRecord(deadline.id);
    await offerUndo(working ? t`Date kept: ${name}` : t`Date kept, and no longer tied: ${name}`, [deadline], ties.KEPT_VALUES);
  };
};
