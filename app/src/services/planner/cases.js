import { squash } from '../../rules/words/text';
import { addNote } from './notes';
import { lookUp } from './records';

// Walks the agenda forward and stops at the limit, so its cost does not grow with the planner. CROSS JOIN fixes that order.
// The plus keeps SQLite from compiling the statement a second time for the limit's value.
const WITH_NEXT_EVENT = `
  SELECT owner.data, next.day, next.time, next.entity FROM agenda next CROSS JOIN live owner ON owner.id = next.caseId
  WHERE next.day >= ? AND next.open = 1 AND owner.status = 'active'
    AND (next.day, next.key) = (SELECT day, key FROM agenda WHERE open = 1 AND caseId = next.caseId AND day >= ? ORDER BY day, time, key LIMIT 1)
  ORDER BY next.day, next.time, next.key LIMIT +?`;

/** A condition on `live`: active cases with no scheduled hearing or meeting, and no open deadline, from the day bound to it. */
export const HAS_NOTHING_AHEAD = `entity = 'case' AND status = 'active' AND NOT EXISTS (SELECT 1 FROM agenda WHERE open = 1 AND caseId = live.id AND day >= ?)`;

const byTitle = async (db, condition, params, limit) =>
  (await db.records(`SELECT data FROM live WHERE ${condition} ORDER BY sortKey LIMIT ?`, [...params, limit])).map((legalCase) => ({ legalCase }));

/** [{ legalCase, next? }]: active cases by their next event and then by title; archived ones by title. */
export const listCases = async (db, { status, today, limit }) => {
  if (status === 'archived') return byTitle(db, `entity = 'case' AND status = 'archived'`, [], limit);
  const ahead = (await db.all(WITH_NEXT_EVENT, [today, today, limit])).map(({ data, day, time, entity }) => ({
    legalCase: JSON.parse(data),
    next: { date: day, time, entity },
  }));
  return ahead.length < limit ? [...ahead, ...(await byTitle(db, HAS_NOTHING_AHEAD, [today], limit - ahead.length))] : ahead;
};

/** { item, date, time }, or null when the case has nothing ahead. */
export const getNextItem = async (db, { caseId, today }) => {
  const next = await db.get(
    `SELECT data, day, time FROM agenda JOIN records USING (key) WHERE open = 1 AND caseId = ? AND day >= ? ORDER BY day, time, key LIMIT 1`,
    [caseId, today]
  );
  return next ? { item: JSON.parse(next.data), date: next.day, time: next.time } : null;
};

/** Everything in a case, notes on its items included, latest first. */
export const listTimeline = (db, { caseId, limit }) =>
  db.records(
    `SELECT data FROM records WHERE key IN (
       SELECT key FROM live WHERE parentId IN (SELECT ? UNION ALL SELECT id FROM live WHERE parentId = ?) ORDER BY sortKey DESC LIMIT ?)
     ORDER BY sortKey DESC`,
    [caseId, caseId, limit]
  );

const MOST_NAMED = 3;

/** Other cases whose 'number', 'client' or 'opposingParty' is what was typed, whatever its case, accents and punctuation. */
export const findRelatedCases = async (db, { exceptId, filedUnder, typed }) =>
  (await lookUp(db, filedUnder, squash(typed), MOST_NAMED + 1)).filter(({ id }) => id !== exceptId).slice(0, MOST_NAMED);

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
