import { DAY_MS } from '../../rules/calendar/milliseconds';
import { markTime, sureAge } from '../store/age';
import { forgetSlots, queueSlots, selectFamily, selectSlots } from '../store/slots';
import { lastStamp } from '../store/stamps';
import { readOwner } from './ownership';

export const TOMBSTONE_MS = 90 * DAY_MS;

const ROOTS_A_TRANSACTION = 10;

/** A tombstone starts to age when this device first finds it, and again if it was deleted anew. */
const noteTombstones = async (tx, now, unsent) => {
  await tx.all(
    `DELETE FROM ageing WHERE NOT EXISTS (SELECT 1 FROM records WHERE key = ageing.key AND deletedAt = ageing.deletedAt) OR key IN (${unsent})`
  );
  await tx.all(`INSERT OR IGNORE INTO ageing SELECT key, deletedAt, ? FROM records WHERE deletedAt IS NOT NULL AND key NOT IN (${unsent})`, [
    await markTime(tx, now),
  ]);
};

// What lies under a deleted record goes with that one, and what lies under a contested one waits for the answer.
const EXPIRED = `WHERE key IN (SELECT key FROM ageing WHERE since <= ? AND deletedAt = records.deletedAt) AND deletedAt IS NOT NULL AND NOT EXISTS (
  SELECT 1 FROM records above WHERE above.id = records.parentId AND (above.deletedAt IS NOT NULL OR above.data -> 'contested' IS NOT NULL))
  LIMIT ${ROOTS_A_TRANSACTION}`;

const purgeSome = async (tx, before) => {
  const expired = await selectSlots(tx, EXPIRED, [before]);
  await forgetSlots(
    tx,
    (await selectFamily(tx, expired)).filter(({ stored }) => stored.deletedAt)
  );
  return expired.length;
};

/** Removes tombstones once 90 days have surely passed. While there is an account to tell, they count from when it was told. */
export const purgeTombstones = async (store) => {
  const age = await store.transaction(async (tx) => {
    const owner = await readOwner(tx);
    const hasAccount = Boolean(owner) && !owner.gone;
    await noteTombstones(tx, store.now(), hasAccount ? 'SELECT key FROM changeLog' : '');
    return sureAge(tx, store.now());
  });
  while (await store.transaction((tx) => purgeSome(tx, age - TOMBSTONE_MS)));
};

const PURGED_WHILE_CONTESTED = `WHERE +version BETWEEN 1 AND ? AND +deletedAt IS NOT NULL AND parentId IN (
  WITH contested AS (SELECT id FROM live WHERE review = 1 AND data -> 'contested' IS NOT NULL)
  SELECT id FROM contested UNION ALL SELECT id FROM records WHERE parentId IN contested)`;

/** The server cannot tell that a deletion waits for an answer, so what it has purged of one is sent again. */
export const resendContested = async (tx, purgedThrough, now) => {
  const purged = purgedThrough ? await selectSlots(tx, PURGED_WHILE_CONTESTED, [purgedThrough]) : [];
  if (purged.length) await queueSlots(tx, purged, await lastStamp(tx, now));
};
