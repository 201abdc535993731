import { plural, t } from '@lingui/core/macro';
import { describeEntity } from '../rules/entities';
import { ITEM_KINDS } from '../rules/items';
import { Refusal } from '../rules/refusal';
import { CASE_COURT } from '../services/counts/courts';
import * as attention from '../services/planner/attention';
import { SNOOZED_VALUES } from '../services/planner/deadlines/ties';
import { useFormats } from './core/locale';
import { action, queryHook, withStore } from './core/queries';
import { nameRecord } from './core/records';
import { useMoveInStep } from './ties';
import { useUndoable } from './ui/useUndoable';

const reads = [...Object.keys(ITEM_KINDS), 'todo', ...CASE_COURT, 'contact'];

export const useAttentionCounts = queryHook(attention.countAttention, { reads });
export const useAttentionList = queryHook(attention.listAttention, { reads });

export const listAttention = withStore(attention.listAttention);

const listChosen = withStore(attention.listChosen);
const settleListed = action(attention.settleListed);
const snooze = action(attention.snooze);

const countAll = ([{ entity }, ...others]) => {
  const count = others.length + 1;
  return others.every((other) => other.entity === entity)
    ? describeEntity(entity).counted(count)
    : plural(count, { one: '# item', other: '# items' });
};

/** One record by its name, and several by their number. */
const nameAll = (records) => (records.length === 1 ? nameRecord(records[0].id) : countAll(records));

/** `snoozeUntil(ids, date)`, or with null brings them back; with Undo. */
export const useSnooze = () => {
  const formats = useFormats();
  const offerUndo = useUndoable();
  return async (ids, date) => {
    const before = await snooze(ids, date);
    if (!before.length) return;
    const name = await nameAll(before);
    await offerUndo(date ? t`Put off until ${{ date: formats.date(date) }}: ${name}` : t`Brought back: ${name}`, before, SNOOZED_VALUES);
  };
};

const SETTLED = {
  accepted: { report: (name) => t`Accepted: ${name}`, changes: ['acceptedAway'] },
  civil: { report: (name) => t`Answer kept: ${name}`, changes: ['count'] },
  held: { report: (name) => t`Marked held: ${name}`, changes: ['state'] },
  cancelled: { report: (name) => t`Cancelled: ${name}`, changes: ['state', 'wasUndated'] },
};

/** `settle({ list, today, ids, as })`, with Undo. Deadlines are 'moved' to their proposed dates, where they have one. */
export const useSettle = () => {
  const offerUndo = useUndoable();
  const moveInStep = useMoveInStep();
  return async (chosen) => {
    if (chosen.as === 'moved') {
      const movable = (await listChosen(chosen)).map(({ outOfStep }) => outOfStep).filter(({ proposedDate }) => proposedDate);
      if (!movable.length) throw new Refusal(t`None of these has a date to move to. Settle each from its own row.`);
      return moveInStep(movable);
    }
    const before = await settleListed(chosen);
    const { report, changes } = SETTLED[chosen.as];
    return before.length && offerUndo(report(await nameAll(before)), before, changes);
  };
};
