import * as meetings from '../services/planner/diary/meetings';
import { action, queryHook } from './core/queries';
import { useToday } from './core/today';

const useMeetingsFrom = queryHook(meetings.listCaseMeetings, { reads: ['meeting'] });

export const useCaseMeetings = (page) => useMeetingsFrom({ ...page, today: useToday() });

export const saveMeeting = action(meetings.saveMeeting);

export const markHeld = action(meetings.markHeld);

/** The contacts with these ids, by name. A deleted one is left out, and is back when it is. */
export const useAttendees = queryHook(meetings.listAttendees, { reads: ['contact'] });
