// What could drop out of sight. Each list is read from the store's indexes for the day given.
import sum from 'lodash/sum';
import { checkTie, faultOf } from '../../rules/counting/ties';
import { HAS_NOTHING_AHEAD } from './cases';
import { getRecord } from './records';
import { getTiedHearing, listOutOfStep } from './ties';

/** Counting stops past this, so that a large backlog costs no more than a small one. */
export const MOST_COUNTED = 99;

const hearings = (condition) => `
  FROM watchList CROSS JOIN live USING (key) LEFT JOIN live owner ON owner.id = live.parentId WHERE ${condition}`;

const LISTS = {
  unreported: {
    source: hearings(`list = 'unreported' AND watchList.sortKey < ?`),
    params: (today) => [today],
    owner: 'owner.data',
    order: 'watchList.sortKey DESC',
  },
  undated: { source: hearings(`list = 'undated'`), params: () => [], owner: 'owner.data', order: 'watchList.sortKey' },
  idle: { source: `FROM live WHERE ${HAS_NOTHING_AHEAD}`, params: (today) => [today], owner: 'NULL', order: 'sortKey' },
};

const select = (db, columns, { list, today, putOff = false, limit }) => {
  const { source, params, order } = LISTS[list];
  return db.all(
    `SELECT ${columns} ${source} AND coalesce(json_extract(live.data, '$.snoozedUntil'), '') ${putOff ? '>' : '<='} ?
     ORDER BY ${order} LIMIT ?`,
    [...params(today), today, limit]
  );
};

/**
 * [{ record, legalCase }] of one `list`: 'unreported' (past hearings with no outcome), 'undated' (postponed with no date) or 'idle'
 * (active cases with nothing ahead). With `putOff`, it gives the ones that are put off instead.
 */
export const listAttention = async (db, options) =>
  (await select(db, `live.data AS record, ${LISTS[options.list].owner} AS owner`, options)).map((row) => ({
    record: JSON.parse(row.record),
    legalCase: JSON.parse(row.owner),
  }));

/** How many each list holds, with `outOfStep` deadlines and the `total`. A list's count is exact up to MOST_COUNTED. */
export const countAttention = async (db, today) => {
  const counts = {};
  for (const list in LISTS) counts[list] = (await select(db, '1', { list, today, limit: MOST_COUNTED + 1 })).length;
  counts.outOfStep = (await listOutOfStep(db, { today, limit: MOST_COUNTED + 1 })).length;
  return { ...counts, total: sum(Object.values(counts)) };
};

/** Keeps a hearing, case or out-of-step deadline off the lists until `date`, or with null brings it back. */
export const putOffUntil = async (draft, id, date) => {
  const record = await getRecord(draft, id);
  if (!record) return;
  const fault = date && record.tiedHearingId && checkTie(record, await getTiedHearing(draft, record.tiedHearingId));
  await draft.update(record, { snoozedUntil: date, snoozedOver: fault && faultOf(fault) });
};
