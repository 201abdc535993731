// A store belongs to the first account that it syncs with, and is sent to no other until `resetSync` hands it over.
import { forgetCloudFiles } from '../attachments/holdings';
import { CloudError } from '../cloud/http';
import { readMeta, writeMeta } from '../store/meta';
import { forSlots, queueSlots } from '../store/slots';
import { lastStamp } from '../store/stamps';
import { forgetPosition } from './position';
import { dropStagedPull } from './staging';

const OWNER = 'syncOwner';

/** `{ userId, email, gone }`, or undefined for a store that has never synced. */
export const readOwner = (db) => readMeta(db, OWNER);

const writeOwner = (tx, session) => writeMeta(tx, OWNER, session && { userId: session.userId, email: session.email });

export const claimStore = async (tx, session) => {
  const owner = await readOwner(tx);
  if (!owner || (owner.gone && owner.userId === session.userId)) await writeOwner(tx, session);
  else if (owner.userId !== session.userId) throw new CloudError('other_account', { data: { email: owner.email } });
};

/** The account was deleted, so what is deleted here no longer waits for it to be told. */
export const noteOwnerGone = (store, { userId }) =>
  store.transaction(async (tx) => {
    const owner = await readOwner(tx);
    if (owner?.userId !== userId || owner.gone) return;
    await writeMeta(tx, OWNER, { ...owner, gone: true });
    await forgetCloudFiles(tx);
  });

/** Forgets the server, queues every record, and gives the store to `session`, or to nobody. Call it inside `withoutSync`. */
export const resetSync = async (tx, session) => {
  await writeOwner(tx, session);
  await forgetPosition(tx);
  await forgetCloudFiles(tx);
  await dropStagedPull(tx);
  await tx.all('DELETE FROM keptAside');
  await tx.all('UPDATE records SET version = 0');
  const stamp = await lastStamp(tx, Date.now());
  await forSlots(tx, 'true', [], (slots) => queueSlots(tx, slots, stamp));
};
