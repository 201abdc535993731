import { isUndated } from '../../../src/rules/hearings';
import { listAttention, settleListed, snooze } from '../../../src/services/planner/attention';
import * as hearings from '../../../src/services/planner/hearings/hearings';
import { addNote } from '../../../src/services/planner/notes';
import { doing, is, isIn, on } from './picking';

const isScheduled = isIn('hearing', 'scheduled');
const LATER = '2100-01-01';

/** A trial may have sat its first day. */
const sat = (shown, { choice }) => shown.lastDate && choice % 2 === 1 && { satUntil: shown.date };

const postpone = (to) =>
  on(isScheduled, (shown, user) => {
    const reason = user.text();
    return doing(user, (draft) => hearings.postponeHearing(draft, shown, { ...to(user), ...sat(shown, user), reason }), {
      replaces: [shown.postponeReason],
      confirms: [shown],
      undo: (later) => doing(later, (draft) => hearings.undoPostponing(draft, shown), { replaces: [reason] }),
    });
  });

const concluding = (shown, replaced, typed) => ({
  replaces: [replaced],
  confirms: [shown],
  moves: Boolean(shown.nextHearing),
  undo: (user) => doing(user, (draft) => hearings.undoConclusion(draft, shown), { replaces: [typed], moves: true }),
});

const markHeld = (more) =>
  on(isScheduled, (shown, user) => {
    const said = { outcome: user.text(), ...sat(shown, user), ...more(user) };
    return doing(user, (draft) => hearings.markHeld(draft, shown, said), concluding(shown, shown.outcome, said.outcome));
  });

export default {
  postpone: postpone((user) => ({ date: user.date() })),
  postponeWithNoDate: postpone(() => ({})),
  setNewDate: on(isUndated, (shown, user) => doing(user, (draft) => hearings.setNewDate(draft, shown, { date: user.date() }))),
  noteOnNewDate: on(
    ({ previousId }) => previousId,
    (shown, user) => doing(user, (draft) => addNote(draft, shown, user.text()))
  ),
  withdrawNewDate: on(
    ({ postponedToId }) => postponedToId,
    ({ id }, user) => doing(user, (draft) => hearings.withdrawNewDate(draft, id))
  ),
  undoPostponement: on(isIn('hearing', 'postponed'), ({ id, postponeReason }, user) =>
    doing(user, (draft) => hearings.undoPostponement(draft, id), { replaces: [postponeReason] })
  ),

  markHeld: markHeld(() => ({})),
  markHeldWithNext: markHeld((user) => ({ next: { date: user.date() } })),
  cancelHearing: on(
    (record) => isScheduled(record) || isUndated(record),
    (shown, user) => {
      const reason = user.text();
      return doing(user, (draft) => hearings.cancelHearing(draft, shown, { reason }), concluding(shown, shown.cancelReason, reason));
    }
  ),
  reopenHearing: on(isIn('hearing', 'held', 'cancelled'), ({ id, state, cancelReason }, user) =>
    doing(user, (draft) => hearings.reopenHearing(draft, id, { withNext: user.choice % 2 === 0 }), {
      replaces: [state === 'cancelled' && cancelReason],
    })
  ),

  settleList: async (user) => {
    const chosen = { list: 'unreported', today: LATER };
    const ids = (await listAttention(user.store, { ...chosen, limit: 2 })).map(({ record }) => record.id);
    return doing(user, (draft) => settleListed(draft, { ...chosen, ids, as: user.choice % 2 ? 'held' : 'cancelled' }));
  },
  snooze: on(is('hearing', 'case', 'deadline'), ({ id }, user) => doing(user, (draft) => snooze(draft, [id], '2028-01-01'))),
};
