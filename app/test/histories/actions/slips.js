// Move to another case, Change kind and Merge.
import without from 'lodash/without';
import { changeKind } from '../../../src/services/planner/slips/changeKind';
import { mergePair, readPair } from '../../../src/services/planner/slips/merge';
import { moveToCase } from '../../../src/services/planner/slips/move';
import { undoSteps } from '../../../src/services/planner/slips/undo';
import { FORMATS } from '../papers';
import { doing, is, on, oneOf } from './picking';

const KINDS = ['hearing', 'meeting', 'deadline', 'personalEntry'];

const undoable = async (user, work, meaning) => {
  const steps = await user.write(work);
  return { ...meaning, undo: (later) => doing(later, (draft) => undoSteps(draft, steps)) };
};

const anotherThan = (id, entity, user) => {
  const other = user.pick((record) => record.entity === entity && record.id !== id);
  if (other) user.typed.others.push(`and ${other.id}`);
  return other;
};

export default {
  moveToCase: on(is('hearing', 'meeting', 'deadline', 'todo', 'note', 'ledgerEntry'), (shown, user) => {
    const caseId = anotherThan(shown.caseId ?? shown.parentId, 'case', user)?.id;
    const alone = user.choice % 2 === 0;
    return caseId && undoable(user, (draft) => moveToCase(draft, shown, { caseId, alone }), { goesOnIn: !alone && shown.seriesId });
  }),
  changeKind: on(is(...KINDS), (shown, user) => {
    const entity = oneOf(user, without(KINDS, shown.entity));
    user.typed.others.push(`to ${entity}`);
    const asked = { entity, caseId: shown.caseId ?? user.pick(is('case'))?.id, ...(entity === 'meeting' && { time: shown.time ?? '10:00' }) };
    return undoable(user, (draft) => changeKind(draft, shown, asked));
  }),
  merge: on(is('case', 'contact'), async ({ id, entity }, user) => {
    const otherId = anotherThan(id, entity, user)?.id;
    const pair = otherId && (await readPair(user.store, { id, otherId }));
    return pair && undoable(user, (draft) => mergePair(draft, pair, { taken: oneOf(user, [[], ['title', 'name']]), formats: FORMATS }));
  }),
};
