import { followersOf } from '../rules/calendar/repeats';
import * as series from '../services/planner/diary/series';
import { action, queryHook } from './core/queries';

/** By its id; empty when there is none, and undefined while loading. */
export const useSeries = queryHook(series.listSeries, { reads: ['meeting', 'personalEntry'] });

export const useFollowers = (item) => followersOf(item, useSeries(item.seriesId) ?? []);

export const setRepeat = action(series.setRepeat);

export const setStates = action(series.setStates);

export const removeAll = action(series.removeAll);

export const undeleteAll = action(series.undeleteAll);
