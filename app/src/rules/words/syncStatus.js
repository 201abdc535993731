import { plural, t } from '@lingui/core/macro';
import { MINUTE_MS } from '../calendar/milliseconds';
import { describeFailure } from './failures';
import { describeSize } from './fileSize';
import { numeral, percentOf } from './phrases';

const LONGEST_BACKOFF_MIN = 30;

/** 1, 2, 4 … 30 minutes. */
export const backoffMs = (failures) => Math.min(2 ** (failures - 1), LONGEST_BACKOFF_MIN) * MINUTE_MS;

const describeStep = ({ step, done: count, total }) => {
  const done = numeral(count);
  if (step === 'sending') return plural(total, { one: `Sending ${done} of # change`, other: `Sending ${done} of # changes` });
  if (step === 'saving')
    return total
      ? plural(total, { one: `Saving ${done} of # change`, other: `Saving ${done} of # changes` })
      : plural(count, { one: 'Saving # change', other: 'Saving # changes' });
  return total
    ? plural(total, { one: `Receiving ${done} of # change`, other: `Receiving ${done} of # changes` })
    : plural(count, { one: 'Receiving # change', other: 'Receiving # changes' });
};

const whileSyncing = (progress, movedBytes) => {
  const moved = movedBytes ? describeSize(movedBytes) : undefined;
  if (!progress) return { kind: 'syncing', text: moved ? t`Syncing: ${moved} so far` : t`Syncing…`, brief: moved };
  const { step, done, total } = progress;
  const doing = describeStep(progress);
  const text =
    moved && step !== 'saving' ? t({ message: `${doing}, ${moved} so far`, comment: 'As in: Receiving 300 changes, 2.1 MB so far' }) : doing;
  return { kind: 'syncing', text, brief: total ? percentOf(done, total) : (moved ?? numeral(done)) };
};

/**
 * `{ kind, text, brief? }`: what is true of sync now, as a sentence and in a word. "Up to date" needs a run to have succeeded
 * since the app was opened, and nothing to be left over. `held` counts records that sync can neither send nor read.
 */
export const describeSync = ({ account, online, asked, progress, movedBytes, error, succeeded, waiting, held }) => {
  const changesWaiting = plural(waiting, { one: '# change waiting', other: '# changes waiting' });
  const andWaiting = (text) => (waiting ? `${text} ${changesWaiting}.` : text);
  const count = waiting ? numeral(waiting) : undefined;

  if (!account) return { kind: 'none', text: t`Not signed in` };
  if (account.refused === 'account_deleted')
    return { kind: 'deleted', text: t`Sync has stopped, as this account was deleted. Your planner stays here.`, brief: t`No account` };
  if (account.refused) return { kind: 'refused', text: andWaiting(t`Sync has stopped until you sign in again.`), brief: t`Sign in` };
  if (asked || progress || movedBytes) return whileSyncing(progress, movedBytes);
  if (!online) return { kind: 'offline', text: waiting ? andWaiting(t`Offline.`) : t`Offline`, brief: count };
  if (error) return { kind: 'failed', text: andWaiting(describeFailure(error)), brief: t`Not synced` };
  if (waiting) return { kind: 'waiting', text: changesWaiting, brief: count };
  if (!succeeded) return whileSyncing();
  if (held)
    return {
      kind: 'held',
      text: plural(held, { one: '# record could not be synced. See Needs review.', other: '# records could not be synced. See Needs review.' }),
      brief: t`Not synced`,
    };
  return { kind: 'upToDate', text: t`Up to date` };
};
