// How this device joins and leaves an account, and what happens to its planner when it does.
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { withoutTransfers } from '../attachments/keepInStep';
import { readSetting } from '../platform/settings';
import { noteOwnerGone, readOwner, resetSync } from '../sync/ownership';
import { movePosition, readPosition, requireWhole } from '../sync/position';
import { applyStagedPull } from '../sync/pull/apply';
import { withoutSync } from '../sync/turns';
import { endToken, eraseAccount } from './cloudAccount';
import { removeData } from './removeData';
import { ACCOUNT_SETTING, dropSession, saveSession } from './session';

const withoutCloud = (store, work) => withoutSync(store, () => withoutTransfers(store, work));

/** Signing out must work offline, so it does not wait. A token that this misses stays in the account's list of devices. */
export const abandon = (session) => {
  if (session) endToken(session).catch(() => {});
};

/** The `{ userId, email }` of the account whose records this device holds, unless that is `userId`'s. Deleted records count. */
export const findOtherOwner = async (db, userId) => {
  const owner = await readOwner(db);
  const isOther = owner && owner.userId !== userId;
  return isOther && (await db.get('SELECT 1 FROM records WHERE entity != ? LIMIT 1', [NOT_BACKED_UP])) ? owner : undefined;
};

const awaitFirstDownload = async (tx) => {
  const { syncedAt, lacking = 'items' } = await readPosition(tx);
  if (!syncedAt) await movePosition(tx, { lacking });
};

/** For a download that cannot be finished: what has come in counts as the planner. */
export const stopAwaitingDownload = (store) =>
  withoutCloud(store, async () => {
    await applyStagedPull({ store, onProgress: () => {} });
    await store.transaction((tx) => movePosition(tx, { lacking: undefined, wholeFrom: undefined }));
  });

/** Signs this device in. Another account's records go into this one only if `choice` is 'copy', and are removed if it is 'remove'. */
export const enterAccount = (store, session, choice) =>
  withoutCloud(store, async () => {
    const owner = await readOwner(store);
    if (choice === 'copy') await store.transaction((tx) => resetSync(tx, session));
    else if (choice === 'remove') await removeData(store, session);
    else if (owner && owner.userId !== session.userId && !(await findOtherOwner(store, session.userId))) await removeData(store, session);
    // Only a sign-up has a code to confirm, and its account is empty.
    if (!session.codeUnconfirmed) await store.transaction(awaitFirstDownload);
    const former = await readSetting(ACCOUNT_SETTING);
    await saveSession(session);
    abandon(former);
  });

/** The planner and its unsent edits stay, unless `removing`. */
export const leaveAccount = (store, { removing = false } = {}) =>
  withoutCloud(store, async () => {
    const session = await readSetting(ACCOUNT_SETTING);
    if (session?.refused === 'account_deleted') await noteOwnerGone(store, session);
    if (removing) await removeData(store);
    await dropSession();
    abandon(session);
  });

export const deleteAccount = (store, session) =>
  withoutCloud(store, async () => {
    await requireWhole(store);
    await eraseAccount(session);
    await noteOwnerGone(store, session);
    await dropSession();
  });
