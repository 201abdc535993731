import keyBy from 'lodash/keyBy';
import map from 'lodash/map';
import omit from 'lodash/omit';
import pickBy from 'lodash/pickBy';
import { addDays, instantOf } from '../../rules/calendar/dates';
import { titleFieldOf } from '../../rules/documents/kinds';
import { describeEntity } from '../../rules/entities';
import { quarterHourOf } from '../derived/history';
import { linesOfAll, readNamedIn } from '../planner/history';
import { getRecord, listChildren } from '../planner/records';
import { selectSlots } from '../store/slots';
import { IN_LIST } from '../store/sql';
import { readPaper } from './readPaper';

const MOST_LINES = 2000;

const linesBetween = async (db, start, end) => {
  const clause = 'WHERE key IN (SELECT key FROM historyIndex WHERE heading >= ? AND heading < ? ORDER BY heading LIMIT ?) ORDER BY sortKey, id';
  return linesOfAll(await selectSlots(db, clause, [quarterHourOf(start), quarterHourOf(end), MOST_LINES + 1]));
};

const OF_CASES = `WHERE key IN (SELECT key FROM records WHERE id ${IN_LIST} UNION SELECT key FROM records WHERE parentId ${IN_LIST}
  UNION SELECT key FROM historyIndex WHERE heading ${IN_LIST}) ORDER BY sortKey, id`;

/** An item without a title or a date that it was given in another case, after it `leftAt`. */
const asItLeft = ({ stored, document }, leftAt) => {
  const wasWritten = (field) => document.edits.some(({ at, values }) => at > leftAt && field in values);
  const title = titleFieldOf(stored.entity);
  return omit(stored, [wasWritten(title) && title, wasWritten(describeEntity(stored.entity).dateField) && 'date'].filter(Boolean));
};

/** `ids` are those of a case and of all that were merged into it. An item that has left it is followed up to its leaving. */
const linesOfCase = async (db, ids) => {
  const isOwn = (id) => ids.includes(id);
  const slots = await selectSlots(db, OF_CASES, Array(3).fill(JSON.stringify(ids)));
  const [lines, byId] = [linesOfAll(slots), keyBy(slots, 'id')];
  const leftAt = new Map(lines.filter(({ changes }) => changes.caseId?.slice(1).some(isOwn)).map(({ item, at }) => [item.id, at]));
  return lines.flatMap((line) => {
    const { item, at, changes } = line;
    if (item.entity === 'case') return changes.caseId.some(isOwn) ? line : [];
    if (isOwn(item.caseId)) return line;
    return at <= leftAt.get(item.id) ? { ...line, item: asItLeft(byId[item.id], leftAt.get(item.id)) } : [];
  });
};

/** The lines of History that were written in `period`, of the planner or of one case, whose paper names no other. */
export const readChanges = readPaper(async (db, { caseId, period }) => {
  const legalCase = caseId && (await getRecord(db, caseId));
  if (legalCase === null) return null;
  const [start, end] = [period.from, addDays(period.to, 1)].map((date) => instantOf({ date, time: '00:00' }));
  const caseIds = caseId && [caseId, ...map(await listChildren(db, { parentId: caseId, entity: 'case' }), 'id')];
  const found = (await (caseId ? linesOfCase(db, caseIds) : linesBetween(db, start, end))).filter(({ at }) => at >= start && at < end);
  const lines = found.slice(0, MOST_LINES);
  const related = pickBy(await readNamedIn(db, lines), ({ id, entity }) => !caseId || entity !== 'case' || caseIds.includes(id));
  return { legalCase, period, lines, related, isCut: found.length > MOST_LINES };
});
