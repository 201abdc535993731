import isEqual from 'lodash/isEqual';
import { sampleIds } from '../../rules/sample';
import { samplePractice } from '../../rules/samplePractice';
import { forgetSlots, loadSlots } from '../store/slots';
import { IN_LIST } from '../store/sql';
import { countRecords } from './records';

export const addSample = async (draft, today, currency) => {
  for (const [entity, values, options] of samplePractice(today, currency)) await draft.create(entity, values, options);
};

export const hasNoCasesOrContacts = async (db) => {
  const counts = await countRecords(db);
  return !counts.case && !counts.contact;
};

export const hasSample = async (db) => Boolean(await db.get(`SELECT 1 FROM live WHERE id ${IN_LIST}`, [JSON.stringify(sampleIds())]));

/** Whether the user has added to the sample or changed it: it was written in one action, and then holds another. */
export const hasWorkedInSample = async (db) => {
  const records = await db.records(
    `WITH RECURSIVE family (id, data) AS (
       SELECT id, data FROM records WHERE id ${IN_LIST}
       UNION ALL SELECT child.id, child.data FROM family JOIN records child ON child.parentId = family.id)
     SELECT data FROM family`,
    [JSON.stringify(sampleIds())]
  );
  return records.some(({ seen }) => !isEqual(seen, records[0].seen));
};

/** Leaves no tombstone, so nothing of the sample is ever synced. Only a backup file can have brought it into an account; there it is deleted. */
export const removeSample = async (draft) => {
  for (const slot of await loadSlots(draft, sampleIds())) {
    if (slot.version) await draft.remove(slot.id);
    else await forgetSlots(draft, await draft.family(slot));
  }
};
