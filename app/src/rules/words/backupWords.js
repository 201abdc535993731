import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import truncate from 'lodash/truncate';
import { DAY_MS } from '../calendar/milliseconds';
import { ENTITIES } from '../entities';
import { plural } from './text';

dayjs.extend(relativeTime);

export const FAILURES_TO_WARN = 3;
const OLD_CLOUD_BACKUP_MS = 3 * DAY_MS;
const OLD_FILE_MS = 7 * DAY_MS;
const EXCERPT = 200;

/** The server's clock may be a little ahead of this device's, and nothing was done in the future. */
export const ageOf = (at, now) => dayjs(Math.min(at, now)).from(now);

/** "3 cases, 1 hearing" from counts by entity. */
export const describeCounts = (counts) => {
  const known = [...ENTITIES].filter(([entity]) => counts[entity]);
  const others = Object.entries(counts).reduce((sum, [entity, count]) => sum + (ENTITIES.has(entity) ? 0 : count), 0);
  const parts = known.map(([entity, { label }]) => plural(counts[entity], label, `${label.replace(/y$/, 'ie')}s`));
  return [...parts, ...(others ? [plural(others, 'other record')] : [])].join(', ');
};

/** A few lines of a text, from just before the place where it parts from `other`. */
export const excerpt = (text, other = '') => {
  let same = 0;
  while (same < text.length && text[same] === other[same]) same++;
  const start = same > EXCERPT / 2 ? text.lastIndexOf(' ', same - EXCERPT / 4) + 1 || same : 0;
  return `${start ? '…' : ''}${truncate(text.slice(start), { length: EXCERPT, omission: '…' })}`;
};

/** What Settings should warn of, if anything. */
export const backupWarning = ({ signedIn, status: { cloud, fileSavedAt, hasRecords }, now }) => {
  if (!hasRecords) return undefined;
  if (!signedIn) {
    if (!fileSavedAt) return 'This device holds the only copy of your planner. Save a backup file, or create an account.';
    return now - fileSavedAt > OLD_FILE_MS
      ? 'This device holds the only copy of all that you wrote since your last backup file. Save another.'
      : undefined;
  }
  if (cloud.refused) return `The server did not take the last backup. ${cloud.error} Save a backup file meanwhile.`;
  if (cloud.failures >= FAILURES_TO_WARN) return `Backups keep failing. ${cloud.error}`;
  if (!cloud.lastAt) return 'There is no cloud backup yet, so this device may hold the only copy. One is made at the next sync.';
  return now - cloud.lastAt > OLD_CLOUD_BACKUP_MS ? 'The last backup is over three days old. Connect, and it is made at the next sync.' : undefined;
};
