import sortBy from 'lodash/sortBy';
import { rangesOf } from '../../rules/entities/personalEntry';

/** The Away entries that touch these days, by date. Each has a `lastDate`, and one whose dates are disputed is listed for each. */
export const listAbsences = async (db, { from, to }) => {
  const entries = await db.records(
    `SELECT data FROM records WHERE key IN (SELECT key FROM lookups WHERE kind = 'awayIn' AND value BETWEEN ? AND ?)`,
    [from.slice(0, 7), to.slice(0, 7)]
  );
  const absences = entries.flatMap((entry) => rangesOf(entry).map((range) => ({ ...entry, ...range })));
  return sortBy(
    absences.filter(({ date, lastDate }) => date <= to && lastDate >= from),
    ['date', 'id']
  );
};
