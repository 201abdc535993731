// Undoing a restore takes back what it wrote, but nothing that has been worked on since, and nothing that such work stands on.
import groupBy from 'lodash/groupBy';
import isEmpty from 'lodash/isEmpty';
import pickBy from 'lodash/pickBy';
import { describeEntity, parentIdOf } from '../entities';
import { isTombstone } from './document';
import { documentAsKind } from './kinds';
import { CLOSING_FIELDS, planRestore, SEQS_OF_A_RESTORE } from './restore';

/** Whether a field says that a record exists, where and when it is, or what became of it. */
const isFate = (entity, field) =>
  ['deleted', 'parent'].includes(field) || field === describeEntity(entity).dateField || CLOSING_FIELDS.includes(field);

/**
 * From each record whose fate was changed later, to all whose fate is one decision with it: the other hearings of its chain, the
 * parent that a live one needs, and the children of one that stays deleted.
 */
const spread = (fates) => {
  const all = [...fates.values()];
  const [followers, children] = [groupBy(all, 'leader'), groupBy(all, 'parent')];
  const spared = new Set(all.filter(({ changedLater }) => changedLater));
  for (const { id, parent, leader, live } of spared) {
    const family = live ? [fates.get(parent)].filter((above) => above?.goes) : (children[id] ?? []).filter((below) => !below.live);
    for (const tied of [fates.get(leader), ...(followers[id] ?? []), ...family]) if (tied) spared.add(tied);
  }
  return new Set([...spared].map(({ id }) => id));
};

/** For the restore stamped `{ by, seq }`. `survey` must see every `(slot, wanted)` of the safety copy before `plan` is asked for any. */
export const undoPlanner = ({ by, seq }) => {
  const fates = new Map();
  let spared;

  const isAsRestored = ({ entity, document }, wanted, field) => {
    const named = wanted && wanted.entity !== entity ? documentAsKind(document, wanted.entity) : document;
    const edits = named.edits.filter((edit) => field in edit.values);
    return edits.length > 0 && edits.every((edit) => edit.by === by && edit.seq <= seq && edit.seq > seq - SEQS_OF_A_RESTORE);
  };

  const survey = (slot, wanted) => {
    const fields = Object.keys((slot && planRestore(slot, wanted)) ?? {}).filter((field) => isFate(slot.entity, field));
    if (!fields.length) return;
    const { id, document, stored } = slot;
    const changedLater = fields.some((field) => !isAsRestored(slot, wanted, field));
    const leader = stored.previousId ?? stored.afterId;
    fates.set(id, { id, parent: parentIdOf(stored), leader, live: !isTombstone(document), goes: !wanted, changedLater });
  };

  const plan = (slot, wanted) => {
    spared ??= spread(fates);
    if (!slot || spared.has(slot.id)) return undefined;
    const fields = pickBy(planRestore(slot, wanted), (_, field) => isAsRestored(slot, wanted, field));
    return isEmpty(fields) ? undefined : fields;
  };

  return { survey, plan };
};
