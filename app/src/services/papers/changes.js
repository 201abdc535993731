import pickBy from 'lodash/pickBy';
import { addDays, instantOf } from '../../rules/calendar/dates';
import { quarterHourOf } from '../derived/history';
import { linesOfAll, readNamedIn } from '../planner/history';
import { getRecord } from '../planner/records';
import { selectSlots } from '../store/slots';
import { readPaper } from './readPaper';

const MOST_LINES = 2000;

const linesBetween = async (db, start, end) => {
  const clause = 'WHERE key IN (SELECT key FROM historyIndex WHERE heading >= ? AND heading < ? ORDER BY heading LIMIT ?) ORDER BY sortKey, id';
  return linesOfAll(await selectSlots(db, clause, [quarterHourOf(start), quarterHourOf(end), MOST_LINES + 1]));
};

/** An item that has left the case is followed up to its leaving. */
const linesOfCase = async (db, caseId) => {
  const clause =
    'WHERE key IN (SELECT key FROM records WHERE parentId = ? UNION SELECT key FROM historyIndex WHERE heading = ?) ORDER BY sortKey, id';
  const lines = linesOfAll(await selectSlots(db, clause, [caseId, caseId]));
  const leftAt = new Map(lines.filter(({ changes }) => changes.caseId?.includes(caseId, 1)).map(({ item, at }) => [item.id, at]));
  return lines.filter(({ item, at }) => item.caseId === caseId || at <= leftAt.get(item.id));
};

/** The lines of History that were written in `period`, of the planner or of one case, whose paper names no other. */
export const readChanges = readPaper(async (db, { caseId, period }) => {
  const legalCase = caseId && (await getRecord(db, caseId));
  if (legalCase === null) return null;
  const [start, end] = [period.from, addDays(period.to, 1)].map((date) => instantOf({ date, time: '00:00' }));
  const found = (await (caseId ? linesOfCase(db, caseId) : linesBetween(db, start, end))).filter(({ at }) => at >= start && at < end);
  const lines = found.slice(0, MOST_LINES);
  const related = pickBy(await readNamedIn(db, lines), ({ id, entity }) => !caseId || entity !== 'case' || id === caseId);
  return { legalCase, period, lines, related, isCut: found.length > MOST_LINES };
});
