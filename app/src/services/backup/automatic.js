import { DAY_MS } from '../../rules/calendar/milliseconds';
import { holdsRecords } from '../../rules/documents/snapshot';
import { countRecords } from '../planner/records';
import { backUpNow } from './cloudBackups';
import { noteCloudStatus } from './status';

/**
 * For the end of a sync whose pull is complete, and never before: a device that lacks records must not push good backups out.
 * Both times are the server's, so the 24 hours count for the whole account. A failure is kept for Settings, and the next sync tries again.
 */
export const backUpIfDue = async (store, session, { lastBackupAt, now, signal }) => {
  const due = lastBackupAt === null || now - lastBackupAt >= DAY_MS;
  await noteCloudStatus(store, session, () => (due ? { lastAt: lastBackupAt } : { lastAt: lastBackupAt, failures: 0, error: undefined }));
  if (due && holdsRecords(await countRecords(store))) await backUpNow(store, session, { signal }).catch(() => {});
};
