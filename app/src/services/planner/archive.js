import sortBy from 'lodash/sortBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { isUndated } from '../../rules/hearings';
import { kindOf } from '../../rules/items';
import { requireAllUnder } from '../sync/position';
import { setDone } from './deadlines/deadlines';
import { setMeetingState } from './diary/meetings';
import { cancelHearing } from './hearings/hearings';

const CLOSERS = {
  hearing: cancelHearing,
  meeting: (draft, meeting) => setMeetingState(draft, meeting, 'cancelled'),
  deadline: (draft, deadline) => setDone(draft, deadline, true),
};

/** What archiving would leave open, by date: hearings and meetings still ahead or waiting for a date, and every open deadline. */
export const listStillOpen = async (store, caseId) => {
  const now = wallClockAt(store.now());
  // This morning's hearing may be the one that ended the case, and must not be cancelled.
  const isAhead = ({ date, time = '24:00' }) => momentKey({ date, time }) >= momentKey(now);
  const open = await store.records(`SELECT data FROM live WHERE parentId = ? AND status IN ('scheduled', 'undated', 'open')`, [caseId]);
  return sortBy(
    open.filter((item) => CLOSERS[item.entity] && (kindOf(item).staysDue || isUndated(item) || kindOf(item).daysOf(item).some(isAhead))),
    momentKey
  );
};

/** Archives the case and, in the same action, closes `toClose`: items of `listStillOpen`, as the user saw them. */
export const archiveCase = async (draft, shown, toClose = []) => {
  await requireAllUnder(draft, shown.id);
  for (const item of toClose) await CLOSERS[item.entity](draft, item);
  await draft.update(shown, { status: 'archived', archivedAt: draft.stamp.at });
};

export const unarchiveCase = (draft, shown) => draft.update(shown, { status: 'active', archivedAt: null });
