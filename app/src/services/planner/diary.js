import keyBy from 'lodash/keyBy';
import { datesFrom } from '../../rules/calendar/dates';
import { sumUpDay } from '../../rules/calendar/load';
import { countDays } from './agenda';
import { readClosedDays } from './closedDays';
import { listAbsences } from './personalEntries';

/** { from, to, days }, with each day as `sumUpDay` gives it. `caseId` picks that case's closed days; `exceptId` is not counted. */
export const readLoads = async (db, { from, to, caseId, exceptId }) => {
  const [counts, closedDays, absences] = await Promise.all([
    countDays(db, from, to, exceptId),
    readClosedDays(db, { from, to, caseId }),
    listAbsences(db, { from, to }),
  ]);
  const rows = keyBy(counts, 'day');
  const others = absences.filter(({ id }) => id !== exceptId);
  return { from, to, days: datesFrom(from, to).map((date) => sumUpDay({ date, row: rows[date], closed: closedDays[date], absences: others })) };
};
