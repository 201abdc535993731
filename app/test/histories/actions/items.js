import { PREFERENCES_ID } from '../../../src/rules/entities/preferences';
import { archiveCase, listStillOpen, unarchiveCase } from '../../../src/services/planner/archive';
import { saveCase } from '../../../src/services/planner/cases';
import { savePreferences } from '../../../src/services/planner/preferences';
import { saveDeadline, seeWarning, setDone, setDueDate } from '../../../src/services/planner/deadlines/deadlines';
import { getRecords } from '../../../src/services/planner/records';
import { applySet, removeApplied } from '../../../src/services/planner/deadlines/sets';
import { setDefaultCurrency } from '../../../src/services/planner/ledger';
import { markHeld, setMeetingState } from '../../../src/services/planner/diary/meetings';
import { makeCase } from '../../../src/services/planner/slips/changeKind';
import { undoSteps } from '../../../src/services/planner/slips/undo';
import { keepDate, listOutOfStep, moveInStep, untie } from '../../../src/services/planner/deadlines/ties';
import { saveTodo } from '../../../src/services/planner/deadlines/todos';
import { putBack } from '../../../src/services/planner/undo';
import { dateOf, doing, is, isIn, on, oneOf } from './picking';

const COURT_RULES = [
  { countingMethod: 'us-federal', countingRegion: 'US' },
  { countingMethod: 'england-wales', countingRegion: 'GB-ENG' },
];

// There is only one record of preferences, so saving them brings back any that a restore deleted.
const savingRules = (user, work) => doing(user, work, { revives: true });

const takingBack = (work) => (user) => doing(user, work, { deletes: true });

export default {
  holdMeeting: on(isIn('meeting', 'scheduled'), (shown, user) =>
    doing(user, (draft) => markHeld(draft, shown, { minutes: user.text() }), { confirms: [shown] })
  ),
  cancelOrReopen: on(is('meeting', 'personalEntry'), (shown, user) =>
    doing(user, (draft) => setMeetingState(draft, shown, shown.state === 'scheduled' ? 'cancelled' : 'scheduled'), { confirms: [shown] })
  ),
  makeCase: on(is('personalEntry'), async (entry, user) => {
    const { steps } = await user.write((draft) => makeCase(draft, entry, { title: user.text(), date: user.date(), time: '10:00', durationMin: 30 }));
    return { moves: true, undo: (later) => doing(later, (draft) => undoSteps(draft, steps), { deletes: true, moves: true }) };
  }),

  tick: on(is('deadline', 'todo'), (shown, user) =>
    doing(user, (draft) => setDone(draft, shown, !shown.done), { confirms: shown.date && !shown.done ? [shown] : [] })
  ),
  redate: on(is('deadline'), async (shown, user) => {
    const date = user.date();
    await user.write((draft) => setDueDate(draft, shown, date));
    const change = { before: [shown], after: await getRecords(user.store, [shown.id]) };
    const meaning = { replaces: [dateOf({ ...shown, date })], confirms: [shown] };
    return { replaces: [dateOf(shown)], undo: (later) => doing(later, (draft) => putBack(draft, change, ['date', 'working']), meaning) };
  }),
  seeWarning: on(is('deadline'), (item, user) => doing(user, (draft) => seeWarning(draft, { item, warning: `${item.date} 7` }))),
  dateTodo: on(is('todo'), async (shown, user) => {
    const { steps } = await user.write((draft) => saveTodo(draft, { shown }, { description: shown.description, date: user.date() }));
    return { moves: true, undo: (later) => doing(later, (draft) => undoSteps(draft, steps), { deletes: true, moves: true }) };
  }),

  addTiedDeadline: on(is('hearing', 'deadline'), ({ id, entity, caseId }, user) => {
    const count = { from: entity, fromId: id, amount: 1 + (user.choice % 20), unit: oneOf(user, ['days', 'court-days']), direction: 'forward' };
    return doing(user, (draft) => saveDeadline(draft, { caseId }, { description: user.text(), date: user.date(), count }));
  }),
  settleTie: async (user) => {
    const [fault] = await listOutOfStep(user.store);
    if (!fault) return undefined;
    if (fault.proposedDate && user.choice % 2) return doing(user, (draft) => moveInStep(draft, fault), { replaces: [dateOf(fault.deadline)] });
    return doing(user, (draft) => (user.choice % 3 ? keepDate(draft, fault) : untie(draft, fault.deadline)));
  },
  applySet: on(is('deadlineSet'), async (set, user) => {
    const hearing = user.pick(is('hearing'));
    if (!hearing) return undefined;
    const ids = await user.write((draft) => applySet(draft, { set, caseId: hearing.caseId, start: { from: 'hearing', fromId: hearing.id } }));
    return { undo: takingBack((draft) => removeApplied(draft, ids)) };
  }),
  setPreferences: (user) =>
    savingRules(user, (draft) =>
      user.choice % 2
        ? setDefaultCurrency(draft, oneOf(user, ['EUR', 'GBP']))
        : savePreferences(draft, user.screen.live.get(PREFERENCES_ID), { weekend: oneOf(user, [[0], [5, 6]]) })
    ),
  chooseCourtRules: on(is('case'), (shown, user) =>
    savingRules(user, (draft) =>
      user.choice % 2
        ? saveCase(draft, shown, oneOf(user, COURT_RULES))
        : savePreferences(draft, user.screen.live.get(PREFERENCES_ID), oneOf(user, COURT_RULES))
    )
  ),

  toggleArchive: on(is('case'), async (shown, user) => {
    if (shown.status === 'archived') return doing(user, (draft) => unarchiveCase(draft, shown));
    const toClose = user.choice % 3 ? [] : await listStillOpen(user.store, shown.id);
    return doing(user, (draft) => archiveCase(draft, shown, toClose), { replaces: toClose.map(({ cancelReason }) => cancelReason) });
  }),
};
