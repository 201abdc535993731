// Invitations, and what is done to a whole series.
import { addDays } from '../../../src/rules/calendar/dates';
import { followersOf } from '../../../src/rules/calendar/repeats';
import { leaveUntold, prepareInvitation, recordInvitation } from '../../../src/services/papers/invitations';
import { listSeries, removeAll, setRepeat, setStates, undeleteAll, undoRepeat } from '../../../src/services/planner/diary/series';
import { doing, is, on, oneOf } from './picking';

const SENDING = { locale: { tag: 'en-GB' }, deviceZone: 'Europe/London' };

/** An action on one of a series and those that follow it. */
const fromHereOn = (act) =>
  on(
    ({ seriesId }) => seriesId,
    async (shown, user) => act([shown, ...followersOf(shown, await listSeries(user.store, shown.seriesId))], user)
  );

export default {
  invite: on(is('meeting'), async (shown, user) => {
    const { sent } = await prepareInvitation(user.store, shown, SENDING);
    return doing(user, (draft) => recordInvitation(draft, shown.id, sent));
  }),
  leaveUntold: on(
    ({ invited, invitedTo }) => invited && invitedTo,
    (shown, user) => doing(user, (draft) => leaveUntold(draft, shown, shown.invited.people))
  ),

  changeRepeat: on(is('meeting', 'personalEntry'), async (shown, user) => {
    const rule = { repeat: user.choice % 6 ? 'weekly' : 'fortnightly', repeatUntil: addDays(shown.date, oneOf(user, [0, 7, 21, 35])) };
    const done = await user.write((draft) => setRepeat(draft, shown.id, rule));
    const meaning = { deletes: true, moves: true, revives: true };
    return { ...meaning, undo: (later) => doing(later, (draft) => undoRepeat(draft, done), meaning) };
  }),
  cancelSeries: fromHereOn((items, user) =>
    doing(user, (draft) => setStates(draft, items, 'cancelled'), { confirms: items, goesOnIn: items[0].seriesId })
  ),
  removeSeries: fromHereOn((items, user) => {
    const ids = items.map(({ id }) => id);
    return doing(user, (draft) => removeAll(draft, ids), {
      deletes: true,
      undo: (later) => doing(later, (draft) => undeleteAll(draft, ids), { revives: true }),
    });
  }),
};
