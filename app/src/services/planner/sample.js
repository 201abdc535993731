import isEqual from 'lodash/isEqual';
import { sampleIds, samplePractice } from '../../rules/samplePractice';
import { forgetEntries, loadEntries } from '../store/entries';
import { countRecords } from './records';

export const addSample = async (draft, today, currency) => {
  for (const [entity, values, options] of samplePractice(today, currency)) await draft.create(entity, values, options);
};

export const hasNoCasesOrContacts = async (db) => {
  const counts = await countRecords(db);
  return !counts.case && !counts.contact;
};

/** { present, changed }. An edit anywhere in a case marks the case itself, so the cases and contacts tell for all. */
export const inspectSample = async (db) => {
  const entries = await loadEntries(db, sampleIds());
  return {
    present: entries.some(({ stored }) => !stored.deletedAt),
    changed: entries.some(({ document }) => document.edits.length > 1 || !isEqual(document.seen, entries[0].document.seen)),
  };
};

/** Leaves no tombstone, so nothing of the sample is ever synced. Only a backup file can have brought it into an account; there it is deleted. */
export const removeSample = async (draft) => {
  for (const entry of await loadEntries(draft, sampleIds())) {
    if (entry.version) await draft.remove(entry.id);
    else await forgetEntries(draft, await draft.family(entry));
  }
};
