// What could drop out of sight. Each list is read from the store's indexes for the day given.
import { t } from '@lingui/core/macro';
import mapValues from 'lodash/mapValues';
import { questionsOf } from '../../rules/deadlines/courts';
import { Refusal } from '../../rules/refusal';
import { HAS_NOTHING_AHEAD } from './cases';
import { answerQuestion, listOutOfStep, snoozeDeadline } from './deadlines/ties';
import { acceptWhileAway, listWhileAway } from './diary/away';
import { concludeAll } from './hearings/hearings';
import { getRecords } from './records';

const hearings = (condition, order) => ({
  from: 'watchList',
  joins: 'CROSS JOIN live USING (key) LEFT JOIN live owner ON owner.id = live.parentId',
  owner: 'owner.data',
  snoozedUntil: 'snoozedUntil',
  condition,
  order,
});

// A case whose hearing is on one of the other lists is settled there.
const IS_WATCHED = `EXISTS (SELECT 1 FROM live item CROSS JOIN watchList USING (key) WHERE item.parentId = live.id AND item.entity = 'hearing')`;

const LISTS = {
  unreported: { ...hearings(`watchList.status = 'scheduled' AND endsOn < ?`, 'endsOn DESC'), takesDay: true },
  undated: hearings(`watchList.status = 'undated'`, 'endsOn'),
  idle: {
    from: 'live',
    joins: '',
    owner: 'NULL',
    snoozedUntil: `coalesce(data ->> 'snoozedUntil', '')`,
    condition: `${HAS_NOTHING_AHEAD} AND NOT ${IS_WATCHED}`,
    order: 'sortKey',
    takesDay: true,
  },
};

/** [clause, params] */
const whereIn = (list, today, snoozed) => {
  const { condition, snoozedUntil, takesDay } = LISTS[list];
  return [`WHERE ${condition} AND ${snoozedUntil} ${snoozed ? '>' : '<='} ?`, takesDay ? [today, today] : [today]];
};

const select = (db, columns, { list, today, snoozed, limit = -1 }) => {
  const { from, joins, order } = LISTS[list];
  const [where, params] = whereIn(list, today, snoozed);
  return db.all(`SELECT ${columns} FROM ${from} ${joins} ${where} ORDER BY ${order} LIMIT ?`, [...params, limit]);
};

/**
 * [{ record, legalCase }] of one `list`: 'unreported' (past hearings with no result), 'undated' (postponed with no date), 'idle'
 * (other active cases with nothing ahead), 'away' (what falls in an absence) or
 * 'outOfStep' (deadlines, each with what `listOutOfStep` says of it). With `snoozed`, it gives
 * the ones that are put off instead.
 */
export const listAttention = async (db, options) => {
  const { list, today, snoozed, limit = -1 } = options;
  if (list === 'away') {
    const listings = snoozed ? [] : await listWhileAway(db, today);
    return listings.slice(0, limit < 0 ? undefined : limit).map(({ item, legalCase }) => ({ record: item, legalCase }));
  }
  if (list === 'outOfStep') {
    const found = await listOutOfStep(db, { today, snoozed, limit });
    return found.map((outOfStep) => ({ record: outOfStep.deadline, legalCase: outOfStep.legalCase, outOfStep }));
  }
  const rows = await select(db, `live.data AS record, ${LISTS[list].owner} AS owner`, options);
  return rows.map((row) => ({ record: JSON.parse(row.record), legalCase: JSON.parse(row.owner) }));
};

/** How many each list holds, and in `total` how many cases they are of. */
export const countAttention = async (db, today) => {
  const caseIdsIn = async (from, where, params) =>
    JSON.parse(
      (await db.get(`SELECT json_group_array(coalesce(parentId, id)) AS ids FROM records WHERE key IN (SELECT key FROM ${from} ${where})`, params))
        .ids
    );
  const caseIds = {
    away: (await listWhileAway(db, today)).map(({ item }) => item.caseId),
    outOfStep: await caseIdsIn('outOfStep', 'WHERE snoozedUntil <= ?', [today]),
  };
  for (const list in LISTS) caseIds[list] = await caseIdsIn(LISTS[list].from, ...whereIn(list, today));
  return { ...mapValues(caseIds, 'length'), total: new Set(Object.values(caseIds).flat()).size };
};

/** The rows of a list that have these `ids`. One that was settled since it was chosen is no longer among them. */
export const listChosen = async (db, { list, today, ids }) => {
  const chosen = new Set(ids);
  return (await listAttention(db, { list, today })).filter(({ record }) => chosen.has(record.id));
};

const answerKinds = async (draft, rows, kind) => {
  const asked = rows.filter(({ outOfStep }) => questionsOf(outOfStep.working).includes('kind')).map(({ record }) => record);
  if (!asked.length) throw new Refusal(t`None of these asks for its kind of period.`);
  for (const deadline of asked) await answerQuestion(draft, deadline, { kind });
  return asked;
};

/** Makes the chosen hearings 'held' or 'cancelled', what falls in an absence 'accepted', or counts of unknown kind 'civil'. Returns them as they were. */
export const settleListed = async (draft, { as, ...chosen }) => {
  if (as === 'accepted') return acceptWhileAway(draft, chosen);
  const rows = await listChosen(draft, chosen);
  if (as === 'civil') return answerKinds(draft, rows, as);
  const records = rows.map(({ record }) => record);
  await concludeAll(draft, records, as);
  return records;
};

/** Keeps hearings, cases or deadlines off the lists until `date`, or with null brings them back. Returns them as they were. */
export const snooze = async (draft, ids, date) => {
  const records = Object.values(await getRecords(draft, ids));
  for (const record of records) {
    await (record.entity === 'deadline' ? snoozeDeadline(draft, record, date) : draft.update(record, { snoozedUntil: date }));
  }
  return records;
};
