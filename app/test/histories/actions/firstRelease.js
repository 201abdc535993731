// What the user of a device that is still on release 1.0.0 does, through that release's own code.
import { successorIdOf } from '../../../src/rules/hearings/links';
import { firstRelease } from '../../firstRelease';
import { FORMS } from './forms';
import { dateOf, doing, is, isIn, on } from './picking';

const isKnown = is('case', 'hearing', 'meeting', 'deadline', 'note', 'contact', 'ledgerEntry');

/** An action on a record as that release shows it. */
const onOwn = (test, act) =>
  on(isKnown, async (_, user) => {
    const shown = await user.device.get(user.pick(test)?.id);
    return shown && test(shown) && act(shown, user);
  });

const update = (shown, user, changes, replaced) => doing(user, (draft) => draft.update(shown, changes), { replaces: [replaced] });

export default {
  addHearing: onOwn(is('case'), ({ id }, user) =>
    doing(user, (draft) => draft.create('hearing', { date: user.date(), room: user.text() }, { parentId: id }))
  ),
  addNote: onOwn(is('case', 'hearing', 'meeting', 'deadline'), (parent, user) =>
    doing(user, (draft) => firstRelease().addNote(draft, parent, user.text()))
  ),
  editText: onOwn(isKnown, (shown, user) => update(shown, user, { [FORMS[shown.entity].text]: user.text() }, shown[FORMS[shown.entity].text])),
  editDate: onOwn(
    (record) => isIn('hearing', 'scheduled')(record) || is('meeting', 'deadline')(record),
    (shown, user) => update(shown, user, { date: user.date() }, dateOf(shown))
  ),
  // That release uses a deleted successor's id again, and so overwrites it.
  postpone: onOwn(
    isIn('hearing', 'scheduled'),
    async (shown, user) =>
      !(await user.store.get('SELECT 1 FROM records WHERE id = ?', [successorIdOf(shown.id)])) &&
      doing(user, (draft) => firstRelease().postponeHearing(draft, shown, { date: user.date(), reason: user.text() }), {
        replaces: [shown.postponeReason],
      })
  ),
  markHeldWithNext: onOwn(isIn('hearing', 'scheduled'), (shown, user) =>
    doing(user, (draft) => firstRelease().markHeld(draft, shown, { outcome: user.text(), next: { date: user.date() } }), {
      replaces: [shown.outcome],
    })
  ),
  remove: onOwn(isKnown, ({ id }, user) => doing(user, (draft) => draft.remove(id), { deletes: true })),
};
