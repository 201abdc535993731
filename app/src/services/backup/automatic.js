import { DAY_MS, HOUR_MS } from '../../rules/calendar/milliseconds';
import { holdsRecords } from '../../rules/documents/snapshot';
import { FAILURES_TO_WARN } from '../../rules/words/backupWords';
import { backoffMs } from '../../rules/words/syncStatus';
import { countRecords } from '../planner/records';
import { backUpNow } from './cloudBackups';
import { NO_FAILURE, noteCloudStatus, readCloudStatus } from './status';

const AFTER_REFUSAL_MS = 6 * HOUR_MS;

/** A mishap is tried again at the next sync. A whole planner is too much to send at each, once it keeps failing or was refused. */
const waitAfter = ({ failures, refused }) => {
  if (refused) return AFTER_REFUSAL_MS;
  return failures < FAILURES_TO_WARN ? 0 : backoffMs(failures);
};

/** A time far ahead was read from a wrong clock, and must hold nothing back. */
const isWithin = (ms, at, now) => Boolean(at) && Math.abs(now - at) < ms;

/**
 * For the end of a sync whose pull is complete, and never before: a device that lacks records must not push good backups out.
 * Both times are the server's, so the 24 hours count for the whole account. A failure is kept for Settings.
 */
export const backUpIfDue = async (store, session, { lastBackupAt, now, ...options }) => {
  if (isWithin(DAY_MS, lastBackupAt, now)) return noteCloudStatus(store, session, () => ({ lastAt: lastBackupAt, ...NO_FAILURE }));
  await noteCloudStatus(store, session, () => ({ lastAt: lastBackupAt }));
  const status = await readCloudStatus(store, session.userId);
  if (isWithin(waitAfter(status), status.failedAt, store.now()) || !holdsRecords(await countRecords(store))) return undefined;
  await backUpNow(store, session, options).catch(() => {});
};
