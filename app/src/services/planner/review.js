// What sync could not settle by itself.
import { parentIdOf } from '../../rules/entities';
import { deviceRecordId } from '../../rules/entities/device';
import { ITEM_KINDS } from '../../rules/items';
import { readDeviceId } from '../store/stamps';
import { OPEN_ARRIVALS } from '../sync/arrivals';
import { KEPT_ASIDE } from '../sync/keptAside';
import { getRecords } from './records';

const DISPUTED = `records WHERE review = 1 AND deletedAt IS NULL AND data ->> '$.dispute.isAllAsked' IS NOT 1`;
const ITEMS = Object.keys(ITEM_KINDS).map((entity) => `'${entity}'`);
const PARKED = `changeLog CROSS JOIN records USING (key) WHERE parked > '' AND parked != '${KEPT_ASIDE}'`;

const countIn = async (db, sources) =>
  (await db.get(`SELECT ${sources.map((source) => `(SELECT count(*) FROM ${source})`).join(' + ')} AS count`)).count;

/** The records that sync can neither send nor read. */
export const countHeld = (db) => countIn(db, [PARKED, 'keptAside']);

export const countReview = (db) => countIn(db, [DISPUTED, OPEN_ARRIVALS, PARKED, 'keptAside']);

const withRecord = ({ data, ...row }) => ({ ...row, record: JSON.parse(data) });

const listMatters = async (db, limit) => {
  const rows = async (sql) => (await db.all(`${sql} LIMIT ?`, [limit])).map(withRecord);
  return [
    // Dates first: those are what a lawyer can miss.
    ...(await rows(`SELECT 'disputed' AS kind, id, data FROM ${DISPUTED} ORDER BY entity NOT IN (${ITEMS}), sortKey`)),
    ...(await rows(`SELECT 'arrival' AS kind, item.id, item.data FROM ${OPEN_ARRIVALS} ORDER BY item.sortKey`)),
    ...(await rows(`SELECT 'parked' AS kind, id, data, parked AS reason FROM ${PARKED}`)),
    ...(await rows(`SELECT 'unreadable' AS kind, id, data, keptAside.entity, reason FROM keptAside LEFT JOIN records USING (id)`)),
  ].slice(0, limit);
};

const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** The ids that a record's conflicts mention, such as the members of its sets. */
const idsNamedBy = ({ conflicts = {} }) => JSON.stringify(conflicts).match(UUID) ?? [];

const authorsOf = ({ conflicts = {}, contested }) => [...Object.values(conflicts).flat(), contested].map((edit) => edit?.by).filter(Boolean);

/**
 * The first `limit` matters to review, each `{ kind, id, record, reason?, entity? }`, where `kind` is 'disputed' (conflicts or a
 * contested delete), 'arrival', 'parked' or 'unreadable'. `related` holds the records and devices that they mention, by id.
 */
export const listReview = async (db, limit) => {
  const matters = await listMatters(db, limit);
  const records = matters.map(({ record }) => record).filter(Boolean);
  const ids = records.flatMap((record) => [parentIdOf(record), ...idsNamedBy(record), ...authorsOf(record).map(deviceRecordId)]);
  const related = await getRecords(db, ids);
  Object.assign(related, await getRecords(db, Object.values(related).map(parentIdOf)));
  return { matters, related, deviceId: await readDeviceId(db) };
};
