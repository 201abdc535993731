import { plural, t } from '@lingui/core/macro';
import truncate from 'lodash/truncate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../calendar/milliseconds';
import { ENTITIES } from '../entities';
import { describeFailure } from './failures';

export const FAILURES_TO_WARN = 3;
const OLD_CLOUD_BACKUP_MS = 3 * DAY_MS;
const OLD_FILE_MS = 7 * DAY_MS;
const EXCERPT = 200;

/** The server's clock may be a little ahead of this device's, and nothing was done in the future. */
export const ageOf = (at, now) => {
  const [minutes, hours, days, months, years] = [MINUTE_MS, HOUR_MS, DAY_MS, 30.4 * DAY_MS, 365 * DAY_MS].map((unit) =>
    Math.round((now - at) / unit)
  );
  if (now - at < 0.75 * MINUTE_MS) return t`a few seconds ago`;
  if (minutes < 45) return plural(minutes, { one: 'a minute ago', other: '# minutes ago' });
  if (hours < 22) return plural(hours, { one: 'an hour ago', other: '# hours ago' });
  if (days < 26) return plural(days, { one: 'a day ago', other: '# days ago' });
  if (months < 11) return plural(months, { one: 'a month ago', other: '# months ago' });
  return plural(years, { one: 'a year ago', other: '# years ago' });
};

/** "3 cases, 1 hearing" from counts by entity. */
export const describeCounts = (counts) => {
  const known = [...ENTITIES].filter(([entity]) => counts[entity]);
  const others = Object.entries(counts).reduce((sum, [entity, count]) => sum + (ENTITIES.has(entity) ? 0 : count), 0);
  const parts = known.map(([entity, { counted }]) => counted(counts[entity]));
  return [...parts, ...(others ? [plural(others, { one: '# other record', other: '# other records' })] : [])].join(', ');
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
    if (!fileSavedAt) return t`This device holds the only copy of your planner. Save a backup file, or create an account.`;
    return now - fileSavedAt > OLD_FILE_MS
      ? t`This device holds the only copy of all that you wrote since your last backup file. Save another.`
      : undefined;
  }
  const cause = cloud.error && describeFailure(cloud.error);
  if (cloud.refused) return t`The server did not take the last backup. ${cause} Save a backup file meanwhile.`;
  if (cloud.failures >= FAILURES_TO_WARN) return t`Backups keep failing. ${cause}`;
  if (!cloud.lastAt) return t`There is no cloud backup yet, so this device may hold the only copy. One is made at the next sync.`;
  return now - cloud.lastAt > OLD_CLOUD_BACKUP_MS ? t`The last backup is over three days old. Connect, and it is made at the next sync.` : undefined;
};
