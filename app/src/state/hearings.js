import { t } from '@lingui/core/macro';
import { SAID_IN } from '../rules/hearings';
import { usualPhrases } from '../rules/hearings/phrases';
import { asPostponed } from '../rules/hearings/trials';
import { withLabel } from '../rules/words/phrases';
import { CASE_COURT } from '../services/counts/courts';
import { listOutOfStep } from '../services/planner/deadlines/ties';
import { listDaysOf } from '../services/planner/diary/agenda';
import { findPrevious, findWaiting, lastSitting, listCaseChains, listChain, listChainDates } from '../services/planner/hearings/chains';
import * as hearings from '../services/planner/hearings/hearings';
import * as listNumbers from '../services/planner/hearings/listNumbers';
import { moveSitting } from '../services/planner/hearings/sittings';
import { getRecord, listPhrases } from '../services/planner/records';
import { isDate } from './agenda';
import { useGo } from './core/navigation';
import { action, queryHook, withStore } from './core/queries';
import { nameRecord } from './core/records';
import { useToast } from './ui/feedback';

// Some may be one phrase in two spellings.
const PHRASES_READ = 10;

export const useChain = queryHook(listChain, { reads: ['hearing'] });
export const useChainDates = queryHook(listChainDates, { reads: ['hearing'] });
export const useCaseChains = queryHook(listCaseChains, { reads: ['hearing'] });
export const useWaiting = queryHook(findWaiting, { reads: ['hearing'] });
export const useLastSitting = queryHook(lastSitting, { once: true });

/** The days on which a trial sits. A hearing of one day has none. */
const listTrialDays = async (store, hearing) => (hearing?.lastDate ? (await listDaysOf(store, hearing)).map(({ date }) => date) : []);

export const useTrialDays = queryHook(async (store, id) => listTrialDays(store, await getRecord(store, id)), { reads: ['hearing', ...CASE_COURT] });

/** The last day that it would have if it were postponed to `date`, which may be half typed. */
export const useMovedLastDay = queryHook(
  async (store, id, date, satUntil) => {
    const hearing = id && isDate(date) && (await getRecord(store, id));
    return hearing && (await moveSitting(store, asPostponed(hearing, isDate(satUntil) && satUntil), { date })).lastDate;
  },
  { reads: ['hearing', ...CASE_COURT] }
);

/** What a form that records a hearing's fate opens with: { hearing, legalCase, previous, phrases, days }, or null when it is gone. */
export const useStepStart = queryHook(
  async (store, id) => {
    const hearing = await getRecord(store, id);
    if (!hearing) return null;
    const phrasesFor = async ([state, field]) => [
      state,
      usualPhrases(
        state,
        (await listPhrases(store, field, PHRASES_READ)).map(({ text }) => text)
      ),
    ];
    const [legalCase, previous, ...phrases] = await Promise.all([
      getRecord(store, hearing.caseId),
      findPrevious(store, [id]),
      ...Object.entries(SAID_IN).map(phrasesFor),
    ]);
    return { hearing, legalCase, previous: previous[id], phrases: Object.fromEntries(phrases), days: await listTrialDays(store, hearing) };
  },
  { once: true }
);

export const scheduleHearing = action(hearings.scheduleHearing);
export const editHearing = action(hearings.editHearing);
export const postponeHearing = action(hearings.postponeHearing);
export const setNewDate = action(hearings.setNewDate);
export const markHeld = action(hearings.markHeld);
export const cancelHearing = action(hearings.cancelHearing);
export const withdrawNewDate = action(hearings.withdrawNewDate);
export const undoPostponement = action(hearings.undoPostponement);
export const undoPostponing = action(hearings.undoPostponing);
export const reopenHearing = action(hearings.reopenHearing);
export const restoreOutcome = action(hearings.restoreOutcome);
export const undoConclusion = action(hearings.undoConclusion);

export const useListToNumber = queryHook(listNumbers.listToNumber, { once: true });
export const setListNumbers = action(listNumbers.setListNumbers);
export const undoListNumbers = action(listNumbers.undoListNumbers);

const findOutOfStep = withStore(listOutOfStep);

/**
 * For a form that moves or ends the hearing `id`. Its `onSave` returns what `announce({ message, undo, newId })` gives, and
 * `leaving` are the props with which it goes on to the tied deadlines when any is now out of step.
 */
export const useHearingStep = (id) => {
  const go = useGo();
  const toast = useToast();
  const announce = async ({ message, undo, newId } = {}) => {
    const also = newId && { label: t`Tell client`, route: 'TellClient', params: { hearingId: newId } };
    if (message) toast(withLabel(message, await nameRecord(id)), { label: t`Undo`, onPress: undo, about: [id, newId].filter(Boolean), also });
    return { isOutOfStep: (await findOutOfStep({ hearingId: id })).length > 0 };
  };
  const leadsOn = (result) => result?.isOutOfStep;
  return { announce, leaving: { leadsOn, onSaved: (result) => (leadsOn(result) ? go.replace('TiedDeadlines', { hearingId: id }) : go.back()) } };
};
