import { t } from '@lingui/core/macro';
import map from 'lodash/map';
import { CountError } from '../../../rules/counting/checkCount.js';
import { questionsOf, tryCount, workOut } from '../../../rules/deadlines/courts';
import { isCountOf, START_FIELDS, withFirstHearing } from '../../../rules/deadlines/form';
import { describeCircle } from '../../../rules/deadlines/sets';
import { asSeenWith, faultOf, startOf } from '../../../rules/deadlines/ties';
import { describeFault } from '../../../rules/deadlines/words/faults';
import { isTied } from '../../../rules/entities/deadline';
import { Refusal } from '../../../rules/refusal';
import { anchorIdOf, findOutOfStep, fromFirstOfChain, getAnchor, withAnchors } from '../../counts/anchors';
import { readCourt } from '../../counts/courts';
import { IN_LIST } from '../../store/sql';
import { getRecord, listWithCases } from '../records';

const MOST_OFFERED = 12;

const listCounted = (db, caseId) =>
  db.records(
    `SELECT data FROM live WHERE parentId = ? AND entity = 'deadline' AND data ->> 'count' IS NOT NULL
     ORDER BY sortKey, id`,
    [caseId]
  );

/** The other deadlines of its case that are open and counted. */
export const listSiblings = async (db, { id, caseId }) => (await listCounted(db, caseId)).filter((other) => other.id !== id && !other.done);

/** [{ deadline, anchor }] for the deadlines, done ones too, that count from any hearing of this one's chain, or from one that does. */
export const listTiedTo = async (db, hearingId) => {
  const last = await getAnchor(db, hearingId);
  if (!last) return [];
  const counted = await withAnchors(db, await listCounted(db, last.caseId));
  const reached = new Set([last.id]);
  for (let known = 0; known < reached.size;) {
    known = reached.size;
    for (const { deadline, anchor } of counted) if (reached.has(anchor?.id)) reached.add(deadline.id);
  }
  return counted.filter(({ deadline }) => reached.has(deadline.id));
};

const outOfStepInChain = async (db, hearingId) => {
  const tied = await listTiedTo(db, hearingId);
  const legalCase = await getRecord(db, tied[0]?.deadline.caseId);
  return findOutOfStep(
    db,
    tied.map(({ deadline }) => ({ item: deadline, legalCase }))
  );
};

// With no day given, nothing counts as snoozed.
const AFTER_EVERY_DATE = '9';

const whereSnoozed = (snoozed) => `WHERE snoozedUntil ${snoozed ? '>' : '<='} ?`;

/**
 * What `findOutOfStep` gives, soonest first, for the whole planner or the chain of `hearingId`. Given `today`, the whole planner's
 * list leaves out those that are snoozed, or with `snoozed` holds only those.
 */
export const listOutOfStep = async (db, { hearingId, today = AFTER_EVERY_DATE, snoozed = false, limit = 100 } = {}) => {
  if (hearingId) return (await outOfStepInChain(db, hearingId)).slice(0, limit);
  const clause = `WHERE item.key IN (SELECT key FROM outOfStep ${whereSnoozed(snoozed)} ORDER BY sortKey, key LIMIT ?) ORDER BY item.sortKey, item.key`;
  return findOutOfStep(db, await listWithCases(db, clause, [today, limit]));
};

export const countOutOfStep = async (db, { today = AFTER_EVERY_DATE, snoozed = false } = {}) =>
  (await db.get(`SELECT count(*) AS count FROM outOfStep ${whereSnoozed(snoozed)}`, [today])).count;

export const listOutOfStepKeys = async (db) => map(await db.all('SELECT key FROM outOfStep'), 'key');

const outOfStepAmong = async (db, ids) =>
  new Set(map(await db.all(`SELECT id FROM records CROSS JOIN outOfStep USING (key) WHERE id ${IN_LIST}`, [JSON.stringify(ids)]), 'id'));

/** Marks the item of each of these listings that `isOutOfStep`. */
export const markOutOfStep = async (db, listings) => {
  const ids = await outOfStepAmong(db, map(listings, 'item.id'));
  return listings.map((listing) => (ids.has(listing.item.id) ? { ...listing, item: { ...listing.item, isOutOfStep: true } } : listing));
};

export const isOutOfStep = async (db, id) => (await outOfStepAmong(db, [id])).has(id);

/** { anchor, fault?, working? } of one deadline. While it is open and in step, `working` is how its count comes out today. */
export const readTie = async (db, id) => {
  const [listing] = await listWithCases(db, 'WHERE item.id = ?', [id]);
  if (!listing) return { anchor: null };
  const { item: deadline } = listing;
  const [[fault], anchor] = [await findOutOfStep(db, [listing]), await getAnchor(db, anchorIdOf(deadline))];
  const start = !fault && isTied(deadline) && listing.legalCase?.status !== 'archived' && startOf(deadline.count, anchor);
  return { anchor, fault, working: start ? tryCount(deadline.count, start, await readCourt(db, deadline.caseId), anchor).working : undefined };
};

/** What a form offers to count from, nearest to today first, and the `anchor` that `anchorId` leads to, which is always among them. */
export const listStarts = async (db, { caseId, anchorId, exceptId = null, today }) => {
  const anchor = await getAnchor(db, anchorId);
  const nearest = async (entity, statuses) => [
    ...(anchor?.entity === entity ? [anchor] : []),
    ...(await db.records(
      `SELECT data FROM live WHERE parentId = ? AND entity = ? AND +status ${IN_LIST} AND id IS NOT ? AND id IS NOT ?
       ORDER BY abs(julianday(sortKey) - julianday(?)) LIMIT ${MOST_OFFERED}`,
      [caseId, entity, JSON.stringify(statuses), anchor?.id ?? null, exceptId, today]
    )),
  ];
  const [hearings, deadlines] = await Promise.all([nearest('hearing', ['scheduled', 'held']), nearest('deadline', ['open', 'done'])]);
  return { anchor, hearings, deadlines };
};

/** The date that a count starts on, or a Refusal beside the field of its start. */
export const requireStart = async (db, count) => {
  const start = startOf(count, await getAnchor(db, count.fromId));
  if (start) return start;
  const message =
    count.from === 'hearing'
      ? t`That hearing has no date to count from. Choose another start.`
      : t`That deadline has no date to count from. Choose another start.`;
  throw new Refusal(message, START_FIELDS[count.from]);
};

/** Refuses a working that hangs on an open question, beside the field that asks it. */
export const requireAnswer = (working, fieldOf = (about) => about) => {
  const [about] = questionsOf(working);
  if (about) throw new Refusal(t`The date depends on this. Choose an answer.`, fieldOf(about));
};

/** What `work` gives, with a count that cannot be made refused beside its field. */
export const refusingFaults = (work) => {
  try {
    return work();
  } catch (error) {
    throw error instanceof CountError ? new Refusal(describeFault(error), error.field) : error;
  }
};

const refuseCircle = async (db, id, first) => {
  const met = new Set();
  for (let count = first; count?.from === 'deadline' && !met.has(count.fromId); count = (await getRecord(db, count.fromId))?.count) {
    if (count.fromId === id) throw new Refusal(describeCircle(), START_FIELDS.deadline);
    met.add(count.fromId);
  }
};

const UNTIED = { count: null, working: null };

/**
 * The values that store a form's `count` on a deadline that will be due on `date`. A form that changes neither leaves the tie as it
 * is, in step or not. A count in calendar days stays one until it is changed.
 */
export const valuesOfCount = async (db, { shown, caseId }, { count: typed, date }) => {
  if (!typed) return UNTIED;
  const anchor = shown && (await getAnchor(db, anchorIdOf(shown)));
  const isSame = isCountOf(typed, shown, anchor);
  const count = isSame ? shown.count : withFirstHearing(typed, shown);
  if (isSame && (date === shown.date || !startOf(count, anchor))) return {};
  await refuseCircle(db, shown?.id, count);
  const [start, court] = [await requireStart(db, count), await readCourt(db, shown?.caseId ?? caseId)];
  const from = await getAnchor(db, count.fromId);
  const working = refusingFaults(() => workOut(count, start, court, from));
  requireAnswer(working);
  return { ...UNTIED, count: await fromFirstOfChain(db, count, shown?.caseId ?? caseId), working: { ...asSeenWith(working, from), due: date } };
};

/** The values that settling or snoozing may change, for an Undo. */
export const MOVED_VALUES = ['date', 'count', 'working'];
export const KEPT_VALUES = Object.keys(UNTIED);
export const SNOOZED_VALUES = ['snoozedUntil', 'snoozedOver'];

/** Takes the proposed date. */
export const moveInStep = (draft, { deadline, proposedDate, working }) =>
  draft.update(deadline, {
    date: proposedDate,
    working: { ...working, due: proposedDate },
    ...(deadline.count.from === 'date' && { count: { ...deadline.count, start: working.start } }),
  });

/** Gives a count its `{ kind }` or `{ answer }`. If it then comes out on another day, that is proposed. */
export const answerQuestion = (draft, deadline, said) => draft.update(deadline, { count: { ...deadline.count, ...said } });

export const untie = (draft, deadline) => draft.update(deadline, UNTIED);

/** Leaves the date as it is. With a new working to overrule, the deadline stays tied; with none, it is untied. */
export const keepDate = (draft, { deadline, working }) =>
  working ? draft.update(deadline, { working: { ...working, due: deadline.date } }) : untie(draft, deadline);

/** Keeps an out-of-step deadline out of Needs attention until a date, or with null brings it back. */
export const snoozeDeadline = async (draft, deadline, until) => {
  const { fault } = await readTie(draft, deadline.id);
  if (fault?.proposedDate < deadline.date && fault.proposedDate <= until)
    throw new Refusal(t`By its count, “${{ description: deadline.description }}” is due by then. Decide it now, or choose an earlier day.`, 'until');
  await draft.update(deadline, { snoozedUntil: until, snoozedOver: until && fault ? faultOf(fault) : null });
};
