import { MINUTE_MS } from '../calendar/milliseconds';
import { describeSize } from './fileSize';
import { plural } from './text';

const LONGEST_BACKOFF_MIN = 30;

/** 1, 2, 4 … 30 minutes. */
export const backoffMs = (failures) => Math.min(2 ** (failures - 1), LONGEST_BACKOFF_MIN) * MINUTE_MS;

const STEPS = { sending: 'Sending', receiving: 'Receiving', saving: 'Saving' };

const whileSyncing = (progress, movedBytes) => {
  const moved = movedBytes ? describeSize(movedBytes) : undefined;
  if (!progress) return { kind: 'syncing', text: moved ? `Syncing: ${moved} so far` : 'Syncing…', brief: moved };
  const { step, done, total } = progress;
  const amount = total ? `${done.toLocaleString('en')} of ${plural(total, 'change')}` : plural(done, 'change');
  const text = `${STEPS[step]} ${amount}${moved && step !== 'saving' ? `, ${moved} so far` : ''}`;
  return { kind: 'syncing', text, brief: total ? `${Math.floor((100 * done) / total)}%` : (moved ?? done.toLocaleString('en')) };
};

/**
 * `{ kind, text, brief? }`: what is true of sync now, as a sentence and in a word. "Up to date" needs a run to have succeeded
 * since the app was opened, and nothing to be left over. `held` counts records that sync can neither send nor read.
 */
export const describeSync = ({ account, online, asked, progress, movedBytes, error, succeeded, waiting, held }) => {
  const changesWaiting = `${plural(waiting, 'change')} waiting`;
  const andWaiting = (text) => (waiting ? `${text} ${changesWaiting}.` : text);
  const count = waiting ? waiting.toLocaleString('en') : undefined;

  if (!account) return { kind: 'none', text: 'Not signed in' };
  if (account.refused === 'account_deleted')
    return { kind: 'deleted', text: 'Sync has stopped, as this account was deleted. Your planner stays here.', brief: 'No account' };
  if (account.refused) return { kind: 'refused', text: andWaiting('Sync has stopped until you sign in again.'), brief: 'Sign in' };
  if (asked || progress || movedBytes) return whileSyncing(progress, movedBytes);
  if (!online) return { kind: 'offline', text: waiting ? andWaiting('Offline.') : 'Offline', brief: count };
  if (error) return { kind: 'failed', text: andWaiting(error), brief: 'Not synced' };
  if (waiting) return { kind: 'waiting', text: changesWaiting, brief: count };
  if (!succeeded) return whileSyncing();
  if (held) return { kind: 'held', text: `${plural(held, 'record')} could not be synced. See Needs review.`, brief: 'Not synced' };
  return { kind: 'upToDate', text: 'Up to date' };
};
