import { findRelatedCases, getNextItem, listCases, listTimeline, saveCase as save } from '../services/cases';
import { searchCases } from '../services/search';
import { useLimit } from './records';
import { action, queryHook } from './store';
import { useToday } from './today';

const PAGE = 50;

const useCasePage = queryHook(async (store, { typed, ...options }) => {
  if (typed) return { ...(await searchCases(store, { typed, ...options })), typed };
  const results = await listCases(store, options);
  return { results, more: results.length === options.limit };
});

/** The cases of a status, or those found by `search`: { results, typed, showMore }. `typed` is the search that the results answer. */
export const useCaseList = (status, search) => {
  const typed = search.trim();
  const [limit, showMore] = useLimit(PAGE, PAGE * 2, `${status} ${typed}`);
  const page = useCasePage({ status, typed, today: useToday(), limit });
  return { ...page, showMore: page?.more ? showMore : undefined };
};

export const useNextItem = queryHook(getNextItem);

export const useTimeline = queryHook(listTimeline);

export const useRelatedCases = queryHook(findRelatedCases);

export const saveCase = action(save);
