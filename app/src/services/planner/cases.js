import orderBy from 'lodash/orderBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { DUE_KINDS } from '../../rules/items';
import { isInDoubt } from '../../rules/items/days';
import { squash } from '../../rules/words/text';
import { readAsJson } from '../store/sql';
import { firstReviewIn } from './deadlines/ticklers';
import { listDaysOf } from './diary/agenda';
import { addNote } from './notes';
import { listPhrases } from './records';

/** What a case's next event may be: an open item from the day bound to this on, or an overdue deadline. */
const IS_PENDING = `open = 1 AND (day >= ? OR agenda.entity IN (${DUE_KINDS.map((entity) => `'${entity}'`)}))`;

const HAS_NO_EVENT = `NOT EXISTS (SELECT 1 FROM agenda WHERE caseId = live.id AND ${IS_PENDING})`;

const TO_BE_REVIEWED = `(SELECT value FROM lookups WHERE kind = 'reviewInCase')`;

/** A condition on `live`: active cases with no next event, and no day of review. */
export const HAS_NOTHING_AHEAD = `entity = 'case' AND status = 'active' AND ${HAS_NO_EVENT} AND live.id NOT IN ${TO_BE_REVIEWED}`;

const WITH_NEXT = ['shown', `json_object('date', day, 'time', time, 'entity', entity)`, 'ifSitting'];

const SHOWN = '(SELECT shown FROM caseRows WHERE status = live.status AND id = live.id) AS shown';

const IN_COURT = `AND +live.key IN (SELECT key FROM lookups WHERE kind = 'court' AND value = ?)`;

// Walks the agenda forward and stops at the limit, so its cost does not grow with the planner. CROSS JOIN fixes that order.
// The plus keeps SQLite from compiling the statement a second time for the limit's value.
const withNextEvent = (inCourt) => `
  SELECT shown, next.day, next.time, next.entity, next.ifSitting FROM agenda next CROSS JOIN caseRows live ON live.id = next.caseId
  WHERE next.day >= ? AND next.open = 1 AND live.status = 'active'
    AND (next.day, next.key) = (SELECT day, key FROM agenda WHERE open = 1 AND caseId = next.caseId AND day >= ? ORDER BY day, time LIMIT 1)
    ${inCourt} ORDER BY next.day, next.time LIMIT +?`;

// Cases whose only open items are overdue deadlines.
const onlyOverdue = (inCourt) => `
  SELECT shown, substr(min(item.sortKey), 1, 10) AS day, '' AS time, item.entity, 0 AS ifSitting
  FROM live item CROSS JOIN caseRows live ON live.id = item.parentId
  WHERE item.entity = 'deadline' AND item.status = 'open' AND item.sortKey < ? AND live.status = 'active'
    AND NOT EXISTS (SELECT 1 FROM agenda WHERE open = 1 AND caseId = live.id AND day >= ?) ${inCourt} GROUP BY +item.parentId ORDER BY day LIMIT +?`;

const onlyToBeReviewed = (inCourt) => `
  SELECT ${SHOWN}, ${firstReviewIn('live.id')} AS reviewOn FROM live WHERE id IN ${TO_BE_REVIEWED} AND +status = 'active' AND ${HAS_NO_EVENT}
    ${inCourt} ORDER BY reviewOn, sortKey LIMIT +?`;

/** The soonest from the day bound to it twice, or else the longest overdue. */
const nextOf = (caseId, condition = '') => `FROM agenda WHERE caseId = ${caseId} ${condition} AND ${IS_PENDING} ORDER BY day < ?, day, time LIMIT 1`;

/** { item, date, time }, or null when the case has nothing ahead and nothing overdue. With an `entity`, only those count. */
export const getNextItem = async (db, { caseId, today, entity = null }) => {
  const source = nextOf('?', 'AND entity = coalesce(?, entity)');
  for (let passed = 0; ; passed++) {
    const next = await db.get(`SELECT data, day, time, ifSitting FROM (SELECT * ${source} OFFSET ?) JOIN records USING (key)`, [
      caseId,
      entity,
      today,
      today,
      passed,
    ]);
    if (!next) return null;
    const item = JSON.parse(next.data);
    if (!next.ifSitting || (await listDaysOf(db, item)).some(({ date }) => date === next.day)) return { item, date: next.day, time: next.time };
  }
};

/**
 * From rows [legalCase, next, ifSitting, reviewOn]. One is looked at again if its day lies in the middle of a trial, as the court may
 * be closed on it, or if its date may be disputed.
 */
const toResults = async (db, rows, today) => {
  const inReview = new Set((await db.all('SELECT parentId FROM live WHERE review = 1')).map(({ parentId }) => parentId));
  const results = [];
  // A case that is being written has no row to show yet.
  for (const [legalCase, listed, ifSitting, reviewOn] of rows.filter(([shown]) => shown)) {
    const found = listed && (ifSitting || inReview.has(legalCase.id)) && (await getNextItem(db, { caseId: legalCase.id, today }));
    const next = found
      ? { date: found.date, time: found.time, entity: found.item.entity, ...(isInDoubt(found.item) && { disputed: found.item }) }
      : listed;
    results.push(next ? { legalCase, next } : { legalCase, ...(reviewOn && { reviewOn }) });
  }
  return results;
};

const toRow = ({ shown, next = null, reviewOn }) => {
  const [date, time, entity, ifSitting] = JSON.parse(next) ?? [];
  return [JSON.parse(shown), date && { date, time, entity }, ifSitting, reviewOn];
};

const ORDERS = {
  title: (inCourt) => `live WHERE entity = 'case' AND status = ? ${inCourt} ORDER BY sortKey`,
  number: (inCourt) => `lookups CROSS JOIN live USING (key) WHERE kind = ? || 'ByNumber' ${inCourt} ORDER BY value`,
};

const inOrder = async (db, { status, order, today, limit }, inCourt, court) => {
  const rows = await db.all(
    `SELECT ${SHOWN}, (SELECT json_array(day, time, entity, ifSitting) ${nextOf('live.id', `AND live.status = 'active'`)}) AS next,
       ${firstReviewIn('live.id')} AS reviewOn FROM ${ORDERS[order](inCourt)} LIMIT ?`,
    [today, today, status, ...court, limit]
  );
  return toResults(db, rows.map(toRow), today);
};

/**
 * [{ legalCase, next?, reviewOn? }] of one `status`, and of one `court` if given, in the `order` 'title', 'number' or 'next'. The last is
 * for active cases: those only overdue, then by next event, by day of review, and those with nothing ahead. Each part is cut at `limit`.
 * A `legalCase` has only what a list shows: see derived/caseRows.js.
 */
export const listCases = async (db, { status, court, order = 'next', today, limit }) => {
  const [inCourt, courtKey] = court ? [IN_COURT, [squash(court)]] : ['', []];
  if (order !== 'next' || status !== 'active') {
    return inOrder(db, { status, order: order === 'next' ? 'title' : order, today, limit }, inCourt, courtKey);
  }
  const params = [today, today, ...courtKey, limit];
  const [overdue, ahead, toReview] = await Promise.all([
    readAsJson(db, WITH_NEXT, onlyOverdue(inCourt), params),
    readAsJson(db, WITH_NEXT, withNextEvent(inCourt), params),
    db.all(onlyToBeReviewed(inCourt), params.slice(1)),
  ]);
  const idle =
    ahead.length + toReview.length < limit
      ? await db.all(`SELECT ${SHOWN} FROM live WHERE ${HAS_NOTHING_AHEAD} ${inCourt} ORDER BY sortKey LIMIT ?`, [
          today,
          ...courtKey,
          limit - ahead.length - toReview.length,
        ])
      : [];
  const results = await toResults(db, [...overdue, ...ahead, ...[...toReview.slice(0, limit - ahead.length), ...idle].map(toRow)], today);
  // Only a trial's closed day can have put a case out of its place.
  return ahead.some(([, , ifSitting]) => ifSitting) ? sortBy(results, ['next.date', 'next.time']) : results;
};

/** The courts that cases name, most used first, each in its commonest spelling. */
export const listCourts = async (db) => uniqBy(await listPhrases(db, 'court'), ({ text }) => squash(text));

/** [{ record, date, time }] for all that has a date in a case, and its notes and its items' by when they were written. Latest first. */
export const listTimeline = async (db, { caseId, limit }) => {
  const latest = (condition, params) =>
    db.records(`SELECT data FROM records WHERE key IN (SELECT key FROM live WHERE ${condition} ORDER BY sortKey DESC LIMIT ?)`, [...params, limit]);
  // A note's sort key is an instant and an item's a wall clock, so the two meet only once the notes are in this device's zone.
  const [notes, dated] = await Promise.all([
    latest(`entity = 'note' AND parentId IN (SELECT ? UNION ALL SELECT id FROM live WHERE parentId = ?)`, [caseId, caseId]),
    latest(`parentId = ? AND entity NOT IN ('note', 'todo')`, [caseId]),
  ]);
  const lines = [
    ...notes.map((record) => ({ record, ...wallClockAt(record.createdAt) })),
    ...dated.map((record) => ({ record, date: record.date, time: record.time })),
  ];
  return orderBy(lines, [momentKey, 'record.createdAt'], ['desc', 'desc']).slice(0, limit);
};

/** Returns the case's id. Archiving has a step of its own, so a status of Archived is not saved here. */
export const saveCase = async (draft, shown, { note, status, ...values }) => {
  if (shown) {
    await draft.update(shown, status === 'active' ? { ...values, status, archivedAt: null } : values);
    return shown.id;
  }
  const id = await draft.create('case', values);
  await addNote(draft, { entity: 'case', id }, note);
  return id;
};
