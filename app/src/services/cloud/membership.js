// How this device joins and leaves an account, and what happens to its planner when it does.
import { NOT_BACKED_UP } from '../../rules/documents/snapshot';
import { readSetting } from '../platform/settings';
import { noteOwnerGone, readOwner, resetSync } from '../sync/ownership';
import { withoutSync } from '../sync/turns';
import { endToken, eraseAccount } from './cloudAccount';
import { removeData } from './removeData';
import { ACCOUNT_SETTING, dropSession, saveSession } from './session';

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

/** Signs this device in. Another account's records go into this one only if `choice` is 'copy', and are removed if it is 'remove'. */
export const enterAccount = (store, session, choice) =>
  withoutSync(store, async () => {
    const owner = await readOwner(store);
    if (choice === 'copy') await store.transaction((tx) => resetSync(tx, session));
    else if (choice === 'remove') await removeData(store, session);
    else if (owner && owner.userId !== session.userId && !(await findOtherOwner(store, session.userId))) await removeData(store, session);
    const former = await readSetting(ACCOUNT_SETTING);
    await saveSession(session);
    abandon(former);
  });

/** The planner and its unsent edits stay, unless `removing`. */
export const leaveAccount = (store, { removing = false } = {}) =>
  withoutSync(store, async () => {
    const session = await readSetting(ACCOUNT_SETTING);
    if (session?.refused === 'account_deleted') await noteOwnerGone(store, session);
    if (removing) await removeData(store);
    await dropSession();
    abandon(session);
  });

export const deleteAccount = (store, session) =>
  withoutSync(store, async () => {
    await eraseAccount(session);
    await noteOwnerGone(store, session);
    await dropSession();
  });
