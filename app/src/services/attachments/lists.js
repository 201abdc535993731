import { addDays, wallClockAt } from '../../rules/calendar/dates';
import { MINUTE_MS } from '../../rules/calendar/milliseconds';
import { IN_CHAIN } from '../planner/hearings/chains';
import { readMeta } from '../store/meta';
import { CLOUD_LISTING } from './holdings';

const DAYS_AHEAD = 14;

// On either side of now, as two devices' clocks differ.
const JUST_MS = 3 * MINUTE_MS;

/** The parameters of `NEAR`. */
export const daysAhead = (store) => {
  const today = wallClockAt(store.now()).date;
  return [today, addDays(today, DAYS_AHEAD), today];
};

// The attachments of cases with something in the days ahead, or overdue, each with the first such `day`.
const NEAR = `
  WITH near (caseId, day) AS MATERIALIZED (
    SELECT caseId, min(day) FROM (
      SELECT caseId, day FROM agenda WHERE day BETWEEN ? AND ? AND counted
      UNION ALL SELECT caseId, day FROM agenda INDEXED BY agendaOpenByCase WHERE open = 1 AND day < ? AND entity = 'deadline') GROUP BY caseId),
  parents (parent, day) AS MATERIALIZED (SELECT * FROM near UNION ALL SELECT id, day FROM near CROSS JOIN live ON parentId = caseId)
  SELECT attachments.*, day FROM parents CROSS JOIN attachments ON parentId = parent WHERE deletedAt IS NULL`;

export const listToFetchAhead = (store) =>
  store.records(`SELECT data FROM (${NEAR}) WHERE isInCloud AND NOT isHere ORDER BY day, sortKey DESC`, daysAhead(store));

/** Of `heldFiles`. The server keeps a file only while a record there lists it, so that record must have been sent too. */
export const FREEABLE = `id IN (SELECT file FROM attachments WHERE isInCloud AND key NOT IN (SELECT key FROM changeLog))
  AND id NOT IN (SELECT file FROM (${NEAR}))`;

const selectPlaced = async (db, clause, params) =>
  (await db.all(`SELECT data, isHere, isInCloud, isDamaged FROM attachments WHERE deletedAt IS NULL AND ${clause}`, params)).map(
    ({ data, isHere, isInCloud, isDamaged }) => ({
      ...JSON.parse(data),
      place: { isHere: Boolean(isHere), isInCloud: Boolean(isInCloud), isDamaged: Boolean(isDamaged) },
    })
  );

/** A live attachment with the `place` of its bytes, or null. */
export const getAttachment = async (db, id) => (await selectPlaced(db, 'id = ?', [id]))[0] ?? null;

const ON_OR_UNDER = `parentId IN (SELECT id FROM live WHERE id ${IN_CHAIN} UNION ALL SELECT id FROM live WHERE parentId = ?)`;

/** `{ items, count }`: the attachments of a record, of its chain and of its children, latest first. */
export const listAttachments = async (db, { parentId, limit }) => {
  const [items, { count }] = await Promise.all([
    selectPlaced(db, `${ON_OR_UNDER} ORDER BY sortKey DESC, key DESC LIMIT ?`, [parentId, parentId, limit]),
    db.get(`SELECT count(*) AS count FROM live WHERE entity = 'attachment' AND ${ON_OR_UNDER}`, [parentId, parentId]),
  ]);
  return { items, count };
};

const listNames = async (db, condition) =>
  (await db.records(`SELECT data FROM attachments WHERE ${condition} ORDER BY deletedAt, sortKey DESC`)).map(({ name }) => name);

export const listLacking = (db) => listNames(db, 'deletedAt IS NULL AND NOT isHere');

/** Those in Recently deleted come last: another device could bring them back, but not their bytes. */
export const listOnlyHere = (db) => listNames(db, 'isHere AND NOT isInCloud');

/** Whether another device has just attached a document whose bytes have yet to reach the cloud. */
export const awaitsUpload = async (store) =>
  Boolean(
    await store.get(`SELECT 1 FROM attachments WHERE deletedAt IS NULL AND NOT isHere AND NOT isInCloud AND data ->> 'createdAt' BETWEEN ? AND ?`, [
      store.now() - JUST_MS,
      store.now() + JUST_MS,
    ])
  );

export const hasAttachments = async (db) => Boolean(await db.get('SELECT 1 FROM attachments LIMIT 1'));

/** `{ bytes, freeable, cloud: { bytes, limit }? }`, or null for a planner without documents. */
export const readSpace = async (store) => {
  if (!(await hasAttachments(store))) return null;
  const sum = (condition) => `(SELECT coalesce(sum(size * held / chunks), 0) FROM heldFiles WHERE ${condition})`;
  const onDevice = await store.get(`SELECT ${sum('true')} AS bytes, ${sum(FREEABLE)} AS freeable`, daysAhead(store));
  return { ...onDevice, cloud: await readMeta(store, CLOUD_LISTING) };
};
