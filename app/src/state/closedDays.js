import { currentLanguage } from '../rules/words/languages';
import { COURT_SETTINGS, loadHolidays, readCourt } from '../services/counts/courts';
import * as closedDays from '../services/planner/deadlines/closedDays';
import { savePreferences } from '../services/planner/preferences';
import { action, queryHook, touches } from './core/queries';

const changesCourt = (change, caseId) => COURT_SETTINGS.some((topic) => change.topics.has(topic)) || (Boolean(caseId) && touches(change, [caseId]));

/** The court of a case, or with no id the usual one: see rules/deadlines/courts.js. */
export const useCourt = queryHook(readCourt, { reads: changesCourt });

export const useYear = queryHook(closedDays.readYear, { reads: COURT_SETTINGS });

export const useCasesWithOwnRules = queryHook(closedDays.listCasesWithOwnRules, { once: true });

export const useRegionName = queryHook(
  async (_, code, options) => (code ? (await loadHolidays()).nameOfRegion(code, { ...options, language: currentLanguage() }) : ''),
  {
    reads: [],
  }
);

export const useHolidayNames = queryHook(async (_, code) => (code ? (await loadHolidays()).holidayNamesOf(code) : {}), { reads: [] });

export const useRegions = queryHook(closedDays.findRegions, { reads: [] });

export const saveClosedDay = action(closedDays.saveClosedDay);

export const saveCourtPreferences = action(savePreferences);
