import { t } from '@lingui/core/macro';
import sortBy from 'lodash/sortBy';
import { datesFrom } from '../../../rules/calendar/dates';
import { requireRange } from '../../../rules/calendar/periods';
import { suitsMethod } from '../../../rules/counting/court.js';
import { METHODS } from '../../../rules/counting/methods/index.js';
import * as courts from '../../../rules/deadlines/courts';
import { currentLanguage } from '../../../rules/words/languages';
import { fold, wordsOf } from '../../../rules/words/text';
import { courtOfSetup, loadHolidays, readCourt, readSettings } from '../../counts/courts';
import { saveRecord } from '../records';

const LONGEST_CLOSING = 366;

/** [{ code, name }] of the regions that suit a method and have each word of `search`, the widest first. */
export const findRegions = async (_, { method, search }) => {
  const { nameOfRegion, REGION_CODES } = await loadHolidays();
  const wanted = wordsOf(search);
  const isFound = ({ code, name }) => wanted.every((word) => wordsOf(`${name} ${code}`).some((each) => each.startsWith(word)));
  const regions = REGION_CODES.filter((code) => suitsMethod(code, METHODS[method] ?? {})).map((code) => ({
    code,
    name: nameOfRegion(code, { language: currentLanguage() }),
  }));
  return sortBy(regions.filter(isFound), [({ code }) => code.split('-').length, ({ name }) => fold(name)]);
};

/** { [date]: { name, weekend } } for the days from `from` to `to` on which the court is closed. */
export const readClosedDays = async (db, { from, to, caseId }) => {
  const court = await readCourt(db, caseId);
  return Object.fromEntries(
    datesFrom(from, to)
      .map((date) => [date, courts.closedOn(date, court)])
      .filter(([, closed]) => closed)
  );
};

/** "Holidays for 2150 are not known", where that is so of the range. */
export const describeHolidayGap = async (db, { from, to, caseId }) => courts.describeHolidayGap([from, to], await readCourt(db, caseId));

/** { added, holidays, gap } of a year: the user's own days, for any court, and the usual court's holidays that they have not removed. */
export const readYear = async (db, year) => {
  const [from, to] = [`${year}-01-01`, `${year}-12-31`];
  const { preferences, closedDays } = await readSettings(db);
  const setup = courts.setupFor(null, { preferences, closedDays: closedDays.filter(({ kind }) => kind === 'open') });
  const court = await courtOfSetup(setup);
  return {
    year,
    added: closedDays.filter(({ date, lastDate = date }) => date <= to && lastDate >= from),
    holidays: datesFrom(from, to)
      .map((date) => ({ date, ...courts.closedOn(date, court) }))
      .filter(({ name, recess }) => name && !recess),
    region: court.calendar.region,
    gap: courts.describeHolidayGap([from], court),
  };
};

/** The titles of the active cases that the usual court's closed days do not reach. */
export const listCasesWithOwnRules = async (db) => {
  const { preferences } = await readSettings(db);
  const cases = await db.records(
    `SELECT data FROM live WHERE entity = 'case' AND status = 'active' AND data ->> 'countingMethod' IS NOT NULL ORDER BY sortKey`
  );
  return cases.filter((legalCase) => courts.hasOwnRules(legalCase, preferences)).map(({ title }) => title);
};

export const saveClosedDay = (draft, shown, values) => {
  requireRange(values, LONGEST_CLOSING, t`A range can be up to ${{ most: LONGEST_CLOSING }} days long.`);
  return saveRecord(draft, { entity: 'closedDay', shown }, { ...values, lastDate: values.lastDate > values.date ? values.lastDate : null });
};
