import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';
import { describeEntity } from '../../../rules/entities';
import { rangesOf } from '../../../rules/entities/personalEntry';
import { checkPersonalEntry, timedOrWholeDays } from '../../../rules/personalEntries';
import { saveRecord } from '../records';
import { saveInSeries } from './series';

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

/** Returns what `saveInSeries` does. */
export const savePersonalEntry = async (draft, shown, { repeat, ...values }) => {
  const own = timedOrWholeDays(omit(values, 'state', describeEntity('personalEntry').quiet));
  checkPersonalEntry(own);
  return saveInSeries(draft, shown, { ...own, repeat }, (one) => saveRecord(draft, { entity: 'personalEntry', shown }, one));
};
