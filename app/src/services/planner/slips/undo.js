import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import { planRestore } from '../../../rules/documents/restore';
import { toSnapshotRecord } from '../../../rules/documents/snapshot';
import { getRecord } from '../records';

/**
 * Runs `work`, which changes `records` and may give the ids of others that it made. Returns the `steps` that `undoSteps` takes: for
 * each record its `id`, and the document fields that put it back, or none for one that was made.
 */
export const withUndo = async (draft, records, work) => {
  const before = [];
  for (const id of uniq(records.map((record) => record.id))) before.push(toSnapshotRecord(await draft.existing(id)));
  const madeIds = (await work()) ?? [];
  const steps = [];
  for (const wanted of before) {
    const slot = await draft.existing(wanted.id);
    const plan = planRestore(slot, wanted);
    if (plan) steps.push({ id: slot.id, entity: wanted.entity, seen: slot.document.seen, fields: mapValues(plan, ([winner]) => winner) });
  }
  return [...steps, ...madeIds.map((id) => ({ id }))];
};

/** A value that another device has given meanwhile is not replaced unseen, but comes up for review. */
export const undoSteps = async (draft, steps) => {
  const [changed, made] = partition(steps, 'fields');
  for (const { fields, ...shown } of changed) if (await getRecord(draft, shown.id)) await draft.relocate(shown, fields);
  for (const { id } of made) await draft.remove(id);
};
