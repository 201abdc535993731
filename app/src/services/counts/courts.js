import memoize from 'lodash/memoize';
import { courtFrom, setupFor } from '../../rules/deadlines/courts';
import { PREFERENCES_ID } from '../../rules/entities/preferences';

/** The entities that decide the usual court's rules and closed days, and those that decide a case's. */
export const COURT_SETTINGS = ['closedDay', 'preferences'];
export const CASE_COURT = ['case', ...COURT_SETTINGS];

/** The holidays and names of every region, which a launch does not wait for. */
export const loadHolidays = () => import('../../rules/counting/regions.js');

export const readSettings = async (db, caseId = null) => {
  const records = await db.records(
    `SELECT data FROM live WHERE id IN (?, ?) UNION ALL SELECT data FROM live WHERE entity = 'closedDay' AND status = 'added'`,
    [PREFERENCES_ID, caseId]
  );
  const of = (kind) => records.filter(({ entity }) => entity === kind);
  return { preferences: of('preferences')[0], legalCase: of('case')[0], closedDays: of('closedDay') };
};

export const courtOfSetup = async (setup) => courtFrom(setup, setup.region ? await loadHolidays() : undefined);

/** The court of a case, or with no `caseId` the usual one. */
export const readCourt = async (db, caseId) => {
  const { legalCase, ...settings } = await readSettings(db, caseId);
  return courtOfSetup(setupFor(legalCase, settings));
};

/** `await courtOf(legalCase)`, for many cases at the cost of one read. */
export const readCourts = async (db) => {
  const settings = await readSettings(db);
  return memoize(
    (legalCase) => courtOfSetup(setupFor(legalCase, settings)),
    (legalCase) => `${legalCase?.countingMethod} ${legalCase?.countingRegion}`
  );
};
