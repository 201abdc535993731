import groupBy from 'lodash/groupBy';
import { HEADER_ID } from '../../rules/entities/header';
import { readDay } from '../planner/agenda';
import { listOverdue } from '../planner/deadlines';
import { getRecord, getRecords } from '../planner/records';
import { IN_LIST } from '../store/sql';
import { lastSyncedAt } from '../sync/lastSynced';

/** By hearing: the one that was postponed to it, or else its case's last before `date` that was not cancelled. */
const findPrevious = async (db, hearings, date) => {
  const rows = await db.all(
    `SELECT hearing.id, earlier.data FROM records hearing JOIN records earlier ON earlier.key = coalesce(
       (SELECT key FROM live WHERE id = hearing.data ->> 'previousId'),
       (SELECT key FROM live WHERE parentId = hearing.parentId AND entity = 'hearing' AND sortKey < ? AND +status != 'cancelled'
          AND id != hearing.id ORDER BY sortKey DESC LIMIT 1))
     WHERE hearing.id ${IN_LIST}`,
    [date, JSON.stringify(hearings.map(({ id }) => id))]
  );
  return Object.fromEntries(rows.map(({ id, data }) => [id, JSON.parse(data)]));
};

const listNotes = async (db, items) =>
  groupBy(
    await db.records(`SELECT data FROM live WHERE parentId ${IN_LIST} AND entity = 'note' ORDER BY parentId, sortKey, key`, [
      JSON.stringify(items.map(({ id }) => id)),
    ]),
    'parentId'
  );

/** All that a day's sheet shows. It is read in a transaction, so that half of a sync or a postponement is never printed. */
export const readSheetDay = (store, date) =>
  store.transaction(async (tx) => {
    const { entries } = await readDay(tx, date);
    const items = entries.map(({ item }) => item);
    const hearings = items.filter(({ entity }) => entity === 'hearing');
    const attendeeIds = items.flatMap((item) => item.attendeeIds ?? []);
    return {
      date,
      entries,
      previous: await findPrevious(tx, hearings, date),
      notes: await listNotes(tx, items),
      contacts: await getRecords(tx, attendeeIds),
      header: await getRecord(tx, HEADER_ID),
      lastSyncedAt: await lastSyncedAt(tx),
      readAt: store.now(),
    };
  });

/** Whether an overdue deadline is missing from the sheet of `date`. Those due on that very day are on it. */
export const leavesOutOverdue = async (db, { date, today }) => {
  const [latest] = await listOverdue(db, { today, limit: 1 });
  if (latest?.item.date !== date) return Boolean(latest);
  return (await listOverdue(db, { today: date, limit: 1 })).length > 0;
};
