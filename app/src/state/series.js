import { followersOf } from '../rules/calendar/repeats';
import * as series from '../services/planner/diary/series';
import { readSeries } from '../services/store/series';
import { action, queryHook } from './core/queries';

const reads = ['meeting', 'personalEntry'];

export const useMembers = queryHook(series.listSeries, { reads });

export const useSeries = queryHook(readSeries, { reads });

export const useFollowers = (item) => followersOf(item, useMembers(item.seriesId) ?? []);

export const undoRepeat = action(series.undoRepeat);

export const setRepeat = action(series.setRepeat);

export const setStates = action(series.setStates);

export const removeAll = action(series.removeAll);

export const undeleteAll = action(series.undeleteAll);
