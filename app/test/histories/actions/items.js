import { COURT_PREFERENCES_ID } from '../../../src/rules/entities/preferences';
import { archiveCase, listStillOpen, unarchiveCase } from '../../../src/services/planner/archive';
import { saveCourtPreferences } from '../../../src/services/planner/deadlines/closedDays';
import { saveDeadline, setDone } from '../../../src/services/planner/deadlines/deadlines';
import { applySet, removeApplied } from '../../../src/services/planner/deadlines/sets';
import { setDefaultCurrency } from '../../../src/services/planner/ledger';
import { markHeld, setMeetingState } from '../../../src/services/planner/diary/meetings';
import { makeCase, unmakeCase } from '../../../src/services/planner/diary/personalEntries';
import { keepDate, listOutOfStep, moveInStep, untie } from '../../../src/services/planner/deadlines/ties';
import { saveTodo, undateTodo } from '../../../src/services/planner/deadlines/todos';
import { dateOf, doing, is, isIn, on, oneOf } from './picking';

const takingBack = (work) => (user) => doing(user, work, { deletes: true });

export default {
  holdMeeting: on(isIn('meeting', 'scheduled'), (shown, user) =>
    doing(user, (draft) => markHeld(draft, shown, { minutes: user.text() }), { confirms: [shown] })
  ),
  cancelOrReopen: on(is('meeting', 'personalEntry'), (shown, user) =>
    doing(user, (draft) => setMeetingState(draft, shown, shown.state === 'scheduled' ? 'cancelled' : 'scheduled'), { confirms: [shown] })
  ),
  makeCase: on(is('personalEntry'), async (entry, user) => {
    const caseId = await user.write((draft) => makeCase(draft, entry, { title: user.text(), date: user.date(), time: '10:00', durationMin: 30 }));
    return { deletes: true, undo: takingBack((draft) => unmakeCase(draft, entry, caseId)) };
  }),

  tick: on(is('deadline', 'todo'), (shown, user) =>
    doing(user, (draft) => setDone(draft, shown, !shown.done), { confirms: shown.date && !shown.done ? [shown] : [] })
  ),
  dateTodo: on(is('todo'), async (shown, user) => {
    const deadlineId = await user.write((draft) => saveTodo(draft, { shown }, { description: shown.description, date: user.date() }));
    return { deletes: true, undo: takingBack((draft) => undateTodo(draft, { todoId: shown.id, deadlineId })) };
  }),

  addTiedDeadline: on(is('hearing', 'deadline'), ({ id, entity, caseId }, user) => {
    const count = { from: entity, fromId: id, amount: 1 + (user.choice % 20), unit: 'days', direction: 'forward' };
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
    doing(user, (draft) =>
      user.choice % 2
        ? setDefaultCurrency(draft, oneOf(user, ['EUR', 'GBP']))
        : saveCourtPreferences(draft, user.screen.live.get(COURT_PREFERENCES_ID), { weekend: oneOf(user, [[0], [5, 6]]) })
    ),

  toggleArchive: on(is('case'), async (shown, user) => {
    if (shown.status === 'archived') return doing(user, (draft) => unarchiveCase(draft, shown));
    const toClose = user.choice % 3 ? [] : await listStillOpen(user.store, shown.id);
    return doing(user, (draft) => archiveCase(draft, shown, toClose), { replaces: toClose.map(({ cancelReason }) => cancelReason) });
  }),
};
