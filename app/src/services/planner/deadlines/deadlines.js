import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { addDays } from '../../../rules/calendar/dates';
import { workOut } from '../../../rules/deadlines/courts';
import { pendingWarning, SOON_DAYS, WARNING_DAYS } from '../../../rules/deadlines/critical';
import { companionsOf } from '../../../rules/deadlines/namedPeriods';
import { correctedLike } from '../../../rules/deadlines/sameTrigger';
import { fromFirstOfChain } from '../../counts/anchors';
import { readCourt } from '../../counts/courts';
import { saveWithNotes } from '../notes';
import { listOpenFirst } from '../openFirst';
import { listWithCases } from '../records';
import { applySet } from './sets';
import { listSiblings, requireStart, valuesOfCount } from './ties';

// Ticking writes the date again, so that a new date given on another device meanwhile comes up for review rather than lying done.
const rewrittenOnTick = (shown, done) => (done && !shown?.done ? ['dueDate'] : []);

/** Ticks a deadline, or a to-do, which has no date to write. */
export const setDone = (draft, shown, done) => draft.update(shown, { done }, { rewrite: rewrittenOnTick(shown, done) });

const addCompanions = async (draft, { caseId, count, companions }, values) => {
  const lines = companionsOf(count, (await readCourt(draft, caseId)).method).filter(({ period }) => companions.includes(period));
  await applySet(draft, {
    set: { lines },
    caseId,
    start: pick(count, 'from', 'start', 'fromId'),
    shared: pick(values, 'reminderOffsetMin', 'advanceDays'),
  });
};

/** Their dates stay, so one that now comes out otherwise is out of step. */
const passOnCorrection = async (draft, shown, count, ids) => {
  for (const other of await listSiblings(draft, shown)) {
    const corrected = ids.includes(other.id) && correctedLike(other, shown.count, count);
    if (corrected)
      await draft.update(other, {
        count: await fromFirstOfChain(draft, corrected.start === other.count.start ? corrected : omit(corrected, 'fromId'), other.caseId),
      });
  }
};

/**
 * Adds a deadline or updates `shown`. Its `count` may be null for none; left out, its tie stays as it is. `companions` are the ids of
 * periods to add from the same trigger, and `alsoCorrected` those of the deadlines that take over a correction of what they share with it.
 */
export const saveDeadline = async (draft, { shown, caseId }, { count, companions, alsoCorrected, ...values }) => {
  if (alsoCorrected) await passOnCorrection(draft, shown, count, alsoCorrected);
  if (companions) await addCompanions(draft, { caseId, count, companions }, values);
  const tie = count !== undefined && (await valuesOfCount(draft, { shown, caseId }, { count, date: values.date }));
  return saveWithNotes(draft, { entity: 'deadline', shown, caseId, rewrite: rewrittenOnTick(shown, values.done) }, { ...values, ...tie });
};

/** Gives a deadline that is in step another date. That overrules its count. */
export const setDueDate = async (draft, shown, date) => {
  const { count, working } = shown;
  const seen = count && (working ?? workOut(count, await requireStart(draft, count), await readCourt(draft, shown.caseId)));
  await draft.update(shown, { date, ...(seen && { working: { ...seen, due: date } }) });
};

export const listCaseDeadlines = (db, page) => listOpenFirst(db, page, { status: 'open' });

const OVERDUE = `item.entity = 'deadline' AND item.status = 'open' AND item.sortKey < ?`;

/** [{ item, legalCase }], the most recently missed first. */
export const listOverdue = (db, { today, limit }) =>
  listWithCases(db, `WHERE ${OVERDUE} ORDER BY item.sortKey DESC, item.id DESC LIMIT ?`, [today, limit]);

export const countOverdue = async (db, today) => (await db.get(`SELECT count(*) AS count FROM live item WHERE ${OVERDUE}`, [today])).count;

/** Open critical deadlines due after `from` and by `to`, soonest first. */
export const listCritical = (db, from, to) =>
  listWithCases(
    db,
    `WHERE item.key IN (SELECT key FROM lookups WHERE kind = 'critical' AND value > ? AND value <= ?) ORDER BY item.sortKey, item.id`,
    [from, to]
  );

const SOON = `item.entity = 'deadline' AND item.status = 'open' AND item.sortKey >= ? AND item.sortKey < ?`;

const soonAfter = (today) => [addDays(today, 1), addDays(today, SOON_DAYS.usual + 1)];

const listCriticalBeyondSoon = (db, today) => listCritical(db, addDays(today, SOON_DAYS.usual), addDays(today, SOON_DAYS.critical));

/** [{ item, legalCase }], soonest first: the open deadlines of the 14 days after `today`, and the critical ones of the 90. */
export const listDueSoon = async (db, { today, limit = -1 }) => {
  const near = await listWithCases(db, `WHERE ${SOON} ORDER BY item.sortKey, item.id LIMIT ?`, [...soonAfter(today), limit]);
  return near.length === limit ? near : [...near, ...(await listCriticalBeyondSoon(db, today))].slice(0, limit < 0 ? undefined : limit);
};

export const countDueSoon = async (db, today) => {
  const [near, critical] = await Promise.all([
    db.get(`SELECT count(*) AS count FROM live item WHERE ${SOON}`, soonAfter(today)),
    listCriticalBeyondSoon(db, today),
  ]);
  return near.count + critical.length;
};

/** [{ item, legalCase, warning }] for the critical deadlines whose latest warning has not been seen. */
export const listWarnings = async (db, today) =>
  (await listCritical(db, today, addDays(today, WARNING_DAYS[0])))
    .map((listing) => ({ ...listing, warning: pendingWarning(listing.item, today) }))
    .filter(({ warning }) => warning);

export const seeWarning = (draft, { item, warning }) => draft.update(item, { warningSeen: warning });

/** Every open deadline, soonest first, or every done one, latest first. */
export const listDeadlines = (db, { status, limit }) => {
  const order = status === 'open' ? 'ASC' : 'DESC';
  return listWithCases(db, `WHERE item.entity = 'deadline' AND item.status = ? ORDER BY item.sortKey ${order}, item.id ${order} LIMIT ?`, [
    status,
    limit,
  ]);
};
