import { findRelatedCases, getNextItem, listCases, listTimeline, saveCase as save } from '../services/planner/cases';
import { searchCases } from '../services/planner/search';
import { action, queryHook } from './core/queries';
import { pagedHook } from './core/records';
import { useToday } from './core/today';

const readPage = async (store, { typed, ...options }) => {
  if (typed) return { ...(await searchCases(store, { typed, ...options })), typed };
  const results = await listCases(store, options);
  return { results, more: results.length === options.limit };
};

const usePages = pagedHook(readPage, 50, 100);

/** The cases of a status, or those found by `search`: { results, typed, showMore }. `typed` is the search that the results answer. */
export const useCaseList = (status, search) => {
  const typed = search.trim();
  return usePages(`${status} ${typed}`, { status, typed, today: useToday() });
};

export const useNextItem = queryHook(getNextItem);

export const useTimeline = queryHook(listTimeline);

export const useRelatedCases = queryHook(findRelatedCases);

export const saveCase = action(save);
