import { HEADER_ID } from '../../rules/entities/header';
import { ACCOUNT_SETTING } from '../cloud/session';
import { getRecord } from '../planner/records';
import { readSetting } from '../platform/settings';
import { IN_LIST } from '../store/sql';
import { isPartial } from '../sync/position';
import { lastSyncedAt } from '../sync/timing/lastSynced';

/**
 * `read(tx, subject)` as `(store, subject)`, with what every paper shows; null when its subject is gone. It is read in a transaction,
 * so that half of a sync or a postponement is never printed.
 */
export const readPaper = (read) => (store, subject) =>
  store.transaction(async (tx) => {
    const own = await read(tx, subject);
    return (
      own && {
        ...own,
        header: await getRecord(tx, HEADER_ID),
        isIncomplete: await isPartial(tx),
        signedIn: Boolean(await readSetting(ACCOUNT_SETTING)),
        lastSyncedAt: await lastSyncedAt(tx),
        readAt: store.now(),
      }
    );
  });

/** The notes of these records, private ones included, oldest first. */
export const listNotes = (db, ids) =>
  db.records(`SELECT data FROM live WHERE parentId ${IN_LIST} AND entity = 'note' ORDER BY sortKey, id`, [JSON.stringify(ids)]);
