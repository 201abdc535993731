import sortBy from 'lodash/sortBy';
import { momentKey } from '../../rules/calendar/dates';
import { toRecord } from '../../rules/documents/record';
import { applyPlan, planRestore, planUndo } from '../../rules/documents/restore';
import { describeEntity } from '../../rules/entities';
import { loadEntries } from '../store/entries';
import { compareWithCopy } from './compare';
import { readCopy } from './copies';
import { requireLastRestore } from './restore';

const MOST_NAMED = 100;
const MOST_CASES = 10;
const TRIAL = { by: 'preview', seq: Number.MAX_SAFE_INTEGER, at: 0 };

const fateOf = ({ stored }, plan) => {
  if (!stored || stored.deletedAt) return 'back';
  return plan.deleted?.[0] ? 'goes' : 'changes';
};

/** A dated item as it is and as it would be, if either is today or later. */
const upcomingChange = (entry, plan, fate, today) => {
  if (!describeEntity(entry.entity).dateField) return undefined;
  const before = fate === 'back' ? undefined : entry.stored;
  const after = fate === 'goes' ? undefined : toRecord({ ...entry, document: applyPlan(entry.document, plan, TRIAL) });
  const ahead = [before, after].filter((item) => item?.date >= today);
  return ahead.length ? { item: after ?? before, before, soonest: ahead.map(momentKey).sort()[0] } : undefined;
};

const caseTitlesOf = async (db, copy, changes) => {
  const unknown = new Set(changes.map(({ item }) => item.caseId));
  const titles = {};
  for (const { id, stored } of await loadEntries(db, [...unknown])) {
    titles[id] = stored.title;
    unknown.delete(id);
  }
  if (unknown.size) await readCopy(db, copy, (records) => records.forEach(({ id, values }) => unknown.has(id) && (titles[id] = values.title)));
  return titles;
};

const preview = async (db, copy, planFor, today) => {
  const fates = Object.fromEntries(['back', 'changes', 'goes'].map((fate) => [fate, { counts: {}, cases: [], upcoming: [], upcomingCount: 0 }]));
  let total = 0;
  const summary = await compareWithCopy(db, copy, planFor, (differences) => {
    total += differences.length;
    for (const { entry, plan } of differences) {
      const fate = fateOf(entry, plan);
      const group = fates[fate];
      group.counts[entry.entity] = (group.counts[entry.entity] ?? 0) + 1;
      if (entry.entity === 'case' && group.cases.length < MOST_CASES) group.cases.push(entry.stored?.title ?? plan.title?.[0]);
      const change = upcomingChange(entry, plan, fate, today);
      if (!change) continue;
      group.upcoming.push(change);
      group.upcomingCount++;
    }
    for (const group of Object.values(fates)) group.upcoming = sortBy(group.upcoming, 'soonest').slice(0, MOST_NAMED);
  });
  const named = Object.values(fates).flatMap(({ upcoming }) => upcoming);
  const titles = await caseTitlesOf(db, copy, named);
  for (const change of named) change.caseTitle = titles[change.item.caseId];
  return { summary, total, ...fates };
};

/**
 * What restoring a copy would do, having read all of it: `{ summary, total, back, changes, goes }`. Each of the last three is
 * `{ counts, cases, upcomingCount, upcoming: [{ item, before, caseTitle }] }`, with a few cases' titles and the soonest dates.
 */
export const previewRestore = (store, copy, today) => preview(store, copy, planRestore, today);

export const previewUndo = async (store, today) => {
  const { copy, stamp } = await requireLastRestore(store, store.now());
  return preview(store, copy, planUndo(stamp), today);
};
