// Where this store stands with the server: the `epoch` that its cursor `since` belongs to, the last head it was told (`known`), and
// when it last had everything (`syncedAt`). While a download is under way, it is `lacking` 'items', so that any day before
// `wholeFrom`, or with none any at all, may be incomplete, or only the 'rest': notes, ledger entries and contacts.
import { readMeta, writeMeta } from '../store/meta';

const POSITION = 'syncPosition';
const NOWHERE = { epoch: null, known: 0, since: 0, syncedAt: null, lacking: undefined, wholeFrom: undefined };

/** Announced when the position or the ChangeLog changes without a record changing. */
export const SYNC_TOPIC = 'sync';

export const readPosition = async (db) => (await readMeta(db, POSITION)) ?? NOWHERE;

/** Whether a download has yet to bring items of some day from `date` on. */
export const lacksDaysFrom = async (db, date) => {
  const { lacking, wholeFrom } = await readPosition(db);
  return lacking === 'items' && !(date >= wholeFrom);
};

export const movePosition = async (tx, changes) => {
  await writeMeta(tx, POSITION, { ...(await readPosition(tx)), ...changes });
  tx.announce(SYNC_TOPIC);
};

export const forgetPosition = (tx) => movePosition(tx, NOWHERE);

/** Makes the next pull bring the row with this version again. */
export const rewindBefore = async (tx, version) => movePosition(tx, { since: Math.min((await readPosition(tx)).since, version - 1) });

/** Records whose edits wait to be sent. Parked ones do not wait: they are in "Needs review". */
export const countWaiting = async (db) => (await db.get('SELECT count(*) AS count FROM changeLog WHERE parked IS NULL')).count;

/** Records with edits that the server lacks, parked or not. */
export const countUnsent = async (db) => (await db.get('SELECT count(*) AS count FROM changeLog')).count;
