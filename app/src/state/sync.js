import { useSyncExternalStore } from 'react';
import { describeSync } from '../rules/words/syncStatus';
import { ACCOUNT_SETTING } from '../services/cloud/session';
import { countHeld } from '../services/planner/review';
import { countWaiting, readPosition } from '../services/sync/position';
import { onActivity, readActivity } from '../services/sync/timing/activity';
import * as thisDevice from '../services/sync/timing/thisDevice';
import { queryHook, withStore } from './core/queries';
import { useSetting } from './core/settings';

const useQueue = queryHook(
  async (store, signedIn) =>
    signedIn ? { waiting: await countWaiting(store), held: await countHeld(store), lastSyncedAt: (await readPosition(store)).syncedAt } : undefined,
  { reads: (change, signedIn) => signedIn }
);

/** `{ kind, text, brief, lastSyncedAt, error }`; see rules/words/syncStatus.js. */
export const useSyncStatus = () => {
  const [account] = useSetting(ACCOUNT_SETTING);
  const activity = useSyncExternalStore(onActivity, readActivity);
  const queue = useQueue(Boolean(account));
  const facts = { account, ...activity, ...(queue ?? { waiting: 0, succeeded: false }) };
  return { ...describeSync(facts), lastSyncedAt: queue?.lastSyncedAt ?? null, error: activity.error };
};

const syncNow = withStore(thisDevice.syncNow);

export const useSyncNow = () => syncNow;
