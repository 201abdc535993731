import * as closedDays from '../services/planner/closedDays';
import { action, queryHook, touches } from './core/queries';

const SETTINGS = ['closedDay', 'preferences'];

const changesCourt = (change, caseId) => SETTINGS.some((topic) => change.topics.has(topic)) || (Boolean(caseId) && touches(change, [caseId]));

const OF_ITS_CASE = { reads: (change, { caseId }) => changesCourt(change, caseId) };

export const useClosedDays = queryHook(closedDays.readClosedDays, OF_ITS_CASE);

/** The court of a case, or with no id the usual one: see rules/deadlines/courts.js. */
export const useCourt = queryHook(closedDays.readCourt, { reads: changesCourt });

export const useYear = queryHook(closedDays.readYear, { reads: SETTINGS });

export const useRegionName = queryHook(async (_, code, options) => (code ? (await closedDays.loadHolidays()).nameOfRegion(code, options) : ''), {
  reads: [],
});

export const useRegions = queryHook(closedDays.findRegions, { reads: [] });

export const saveClosedDay = action(closedDays.saveClosedDay);

export const saveCourtPreferences = action(closedDays.saveCourtPreferences);
