import { DAY_MS } from '../../rules/calendar/milliseconds';
import { forgetSlots, selectSlots } from '../store/slots';
import { readOwner } from './ownership';

export const TOMBSTONE_MS = 90 * DAY_MS;

/**
 * Removes tombstones after their 90 days, counted from the deletion or, if later, from when the server stored it. In a store
 * that has ever synced, a deletion that was not sent yet stays until it is.
 */
export const purgeTombstones = (store) =>
  store.transaction(async (tx) => {
    const { before } = await tx.get('SELECT ? + clockOffset AS before FROM device', [store.now() - TOMBSTONE_MS]);
    const sent = (await readOwner(tx)) ? 'AND key NOT IN (SELECT key FROM changeLog)' : '';
    for (;;) {
      const expired = await selectSlots(tx, `WHERE deletedAt <= ? AND version <= ? ${sent} LIMIT 1000`, [before, before]);
      if (!expired.length) return;
      await forgetSlots(tx, expired);
    }
  });
