import union from 'lodash/union';
import { ALL_TIME } from '../../rules/calendar/periods';
import { isOnStatement } from '../../rules/entities/ledgerEntry';
import { listEntries } from '../planner/ledger';
import { getRecord } from '../planner/records';
import { readMeta, writeMeta } from '../store/meta';
import { approvalsOf } from './approvals';
import { findClientContact } from './clients';
import { readPaper } from './readPaper';

const listSendable = async (db, caseId, period) => (await listEntries(db, { caseId, period })).filter(isOnStatement).reverse();

/** It has the `entries` of all time, the earliest first, as what is due hangs on those outside its period too. None is kept off. */
export const readStatement = readPaper(async (db, { caseId, period, today, localeTag }) => {
  const legalCase = await getRecord(db, caseId);
  if (!legalCase) return null;
  return { legalCase, period, today, localeTag, clientContact: await findClientContact(db, caseId), entries: await listSendable(db, caseId) };
});

/** Those of the period, and the earlier ones that are in what it brings forward. */
export const upToEndOf = (period) => period && { ...period, from: ALL_TIME.from };

/** Whether the user has, on this device, approved every entry that this statement counts. */
export const isApproved = async (db, { caseId, period }) => {
  const approved = new Set(await readMeta(db, approvalsOf(caseId)));
  return (await listSendable(db, caseId, upToEndOf(period))).every(({ id }) => approved.has(id));
};

export const approveEntries = (store, caseId, entries) =>
  store.transaction(async (tx) => {
    const ids = entries.filter(isOnStatement).map(({ id }) => id);
    await writeMeta(tx, approvalsOf(caseId), union(await readMeta(tx, approvalsOf(caseId)), ids));
  });
