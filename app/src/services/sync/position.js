// Where this store stands with the server: the `epoch` that its cursor `since` belongs to, the last head it was told (`known`), and
// when it last had everything (`syncedAt`). While a download is under way, it is `lacking` 'items', so that any day before
// `wholeFrom`, or with none any at all, may be incomplete, or only the 'rest': notes, ledger entries and contacts.
import { t } from '@lingui/core/macro';
import { Refusal } from '../../rules/refusal';
import { readMeta, writeMeta } from '../store/meta';

const POSITION = 'syncPosition';
const REBUILD = 'rebuild';
const NOWHERE = { epoch: null, known: 0, since: 0, syncedAt: null, lacking: undefined, wholeFrom: undefined };

/** Announced when the position or the ChangeLog changes without a record changing. */
export const SYNC_TOPIC = 'sync';

export const readPosition = async (db) => (await readMeta(db, POSITION)) ?? NOWHERE;

/** How far a rebuild has come, if one is under way. It says what is `lacking` as a position does. */
export const readRebuild = (db) => readMeta(db, REBUILD);

export const writeRebuild = async (tx, rebuild) => {
  await writeMeta(tx, REBUILD, rebuild);
  tx.announce(SYNC_TOPIC);
};

/** What has yet to bring some of the planner: an 'update', a 'download', or null. */
export const whyPartial = async (db) => {
  const [rebuild, { lacking }] = await Promise.all([readRebuild(db), readPosition(db)]);
  return (rebuild && 'update') ?? (lacking && 'download') ?? null;
};

export const isPartial = async (db) => Boolean(await whyPartial(db));

const notYetWhole = () => new Refusal(t`This device has not downloaded all of your planner yet. Let sync finish, then try again.`);

/** For whatever takes this store for the whole planner: a backup, a restore, an export or an import. */
export const requireWhole = async (db) => {
  if (await isPartial(db)) throw notYetWhole();
};

/** For whatever acts on a record and all under it. A first download brings a record before its notes, and a case before its past. */
export const requireAllUnder = async (db, id) => {
  const { lacking, syncedAt } = await readPosition(db);
  if (lacking && !syncedAt && (await db.get('SELECT 1 FROM records WHERE id = ? AND version > 0', [id]))) throw notYetWhole();
};

/** Whether a download or a rebuild has yet to bring items of some day from `date` on. */
export const lacksDaysFrom = async (db, date) => {
  const places = await Promise.all([readRebuild(db), readPosition(db)]);
  return places.some((place) => place?.lacking === 'items' && !(date >= place.wholeFrom));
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
