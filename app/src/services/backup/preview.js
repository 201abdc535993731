import sortBy from 'lodash/sortBy';
import { momentKey } from '../../rules/calendar/dates';
import { toRecord, valuesOfField } from '../../rules/documents/record';
import { applyPlan, planRestore } from '../../rules/documents/restore';
import { describeEntity } from '../../rules/entities';
import { loadSlots } from '../store/slots';
import { compareWithCopy } from './compare';
import { readCopy } from './copies';
import { planUndo } from './restore';

const MOST_NAMED = 100;
const MOST_CASES = 10;
const MOST_NOTES = 20;
const TRIAL = { by: 'preview', seq: Number.MAX_SAFE_INTEGER, at: 0 };

const fateOf = ({ stored }, plan) => {
  if (!stored || stored.deletedAt) return 'back';
  return plan.deleted?.[0] ? 'goes' : 'changes';
};

const recordAfter = (slot, plan) => toRecord({ ...slot, document: applyPlan(slot.document, plan, TRIAL) });

/** A dated item as it is and as it would be, if either is today or later. */
const upcomingChange = (slot, plan, fate, today) => {
  const { dateField } = describeEntity(slot.entity);
  // Most of a planner is past, and working out a record is dear.
  if (!dateField || ![slot.stored, valuesOfField(slot.entity, dateField, plan[dateField]?.[0] ?? null)].some((item) => item?.date >= today))
    return undefined;
  const before = fate === 'back' ? undefined : slot.stored;
  const after = fate === 'goes' ? undefined : recordAfter(slot, plan);
  const ahead = [before, after].filter((item) => item?.date >= today);
  return ahead.length ? { item: after ?? before, caseId: (after ?? before).caseId, before, soonest: ahead.map(momentKey).sort()[0] } : undefined;
};

/** A note whose words would be lost or replaced. */
const noteChange = ({ id, entity, stored }, plan, fate) =>
  entity === 'note' &&
  (fate === 'goes' || (fate === 'changes' && plan.text)) && { id, caseId: stored.parentId, before: stored.text, after: plan.text?.[0] };

/** Gives each change the title of its case. A note's `caseId` may be that of an item, which stands for the item's case. */
const nameCases = async (db, copy, changes) => {
  const parents = new Map(
    (
      await loadSlots(
        db,
        changes.flatMap(({ caseId }) => caseId ?? [])
      )
    ).map(({ id, stored }) => [id, stored.caseId])
  );
  const caseIdOf = ({ caseId }) => parents.get(caseId) ?? caseId;
  const unknown = new Set(changes.flatMap((change) => caseIdOf(change) ?? []));
  const titles = {};
  for (const { id, stored } of await loadSlots(db, [...unknown])) {
    titles[id] = stored.title;
    unknown.delete(id);
  }
  if (unknown.size) await readCopy(db, copy, (records) => records.forEach(({ id, values }) => unknown.has(id) && (titles[id] = values.title)));
  for (const change of changes) change.caseTitle = titles[caseIdOf(change)];
};

const newGroup = () => ({ counts: {}, cases: [], upcoming: [], upcomingCount: 0, notes: [], noteCount: 0 });

const preview = async (db, { copy, planFor }, today, onProgress) => {
  const fates = { back: newGroup(), changes: newGroup(), goes: newGroup() };
  let total = 0;
  const visit = (differences) => {
    total += differences.length;
    for (const { slot, plan } of differences) {
      const fate = fateOf(slot, plan);
      const group = fates[fate];
      group.counts[slot.entity] = (group.counts[slot.entity] ?? 0) + 1;
      if (slot.entity === 'case' && group.cases.length < MOST_CASES) group.cases.push(slot.stored?.title ?? plan.title?.[0]);
      const note = noteChange(slot, plan, fate);
      if (note && ++group.noteCount <= MOST_NOTES) group.notes.push(note);
      const change = upcomingChange(slot, plan, fate, today);
      if (!change) continue;
      group.upcoming.push(change);
      group.upcomingCount++;
    }
    for (const group of Object.values(fates)) group.upcoming = sortBy(group.upcoming, 'soonest').slice(0, MOST_NAMED);
  };
  const { summary, fingerprint } = await compareWithCopy(db, copy, { planFor, visit, onProgress });
  await nameCases(
    db,
    copy,
    Object.values(fates).flatMap(({ upcoming, notes }) => [...upcoming, ...notes])
  );
  return { summary, fingerprint, total, ...fates };
};

/**
 * What restoring a copy would do, having read all of it: `{ summary, fingerprint, total, back, changes, goes }`. The last three are
 * `{ counts, cases, upcomingCount, upcoming: [{ item, before, caseTitle }], noteCount, notes: [{ id, before, after, caseTitle }] }`,
 * with a few cases' titles, the soonest dates, and a few notes' text.
 */
export const previewRestore = (store, copy, today, { onProgress } = {}) => preview(store, { copy, planFor: planRestore }, today, onProgress);

export const previewUndo = async (store, today, { onProgress } = {}) => preview(store, await planUndo(store), today, onProgress);
