import uniqBy from 'lodash/uniqBy';
import { findClientContact } from '../services/papers/clients';
import * as cases from '../services/planner/cases';
import { findConflicts, findSameNumber } from '../services/planner/relatedCases';
import { searchCases } from '../services/planner/search';
import { readStanding } from '../services/planner/standing';
import { action, queryHook } from './core/queries';
import { pagedHook } from './core/records';
import { useToday } from './core/today';

const readPage = async (store, { typed, everyMatch, ...options }) => {
  if (!typed) {
    const results = await cases.listCases(store, options);
    return { results, more: results.length >= options.limit };
  }
  const { results, more } = await searchCases(store, { typed, ...options });
  const inCases = results.filter(({ legalCase }) => legalCase);
  return { results: everyMatch ? results : uniqBy(inCases, 'legalCase.id'), more, typed };
};

const usePages = pagedHook(readPage, 30, 100);

/**
 * The cases of a status, or those found by `search`: { results, typed, showMore }. `typed` is the search that the results answer.
 * `options` may have the `court` and `order` of `listCases`, and `everyMatch` for a result for each find rather than for each case.
 */
export const useCaseList = (status, search, options) => {
  const typed = search.trim();
  return usePages(JSON.stringify([status, typed, options]), { ...options, status, typed, today: useToday() });
};

export const readCasesAhead = (options) => usePages.readAhead({ ...options, typed: '' });

export const useCourts = queryHook(cases.listCourts, { reads: ['case'] });

export const useStanding = queryHook(async (store, options) => ({
  ...(await readStanding(store, options)),
  clientContact: await findClientContact(store, options.caseId),
}));

export const useTimeline = queryHook(cases.listTimeline);

export const useSameNumber = queryHook(findSameNumber, { reads: ['case'] });

export const useConflicts = queryHook(findConflicts, { reads: ['case', 'contact'] });

export const saveCase = action(cases.saveCase);
