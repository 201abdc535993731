import filter from 'lodash/filter';
import max from 'lodash/max';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import { momentKey, wallClockAt } from '../../rules/calendar/dates';
import { isUndated } from '../../rules/hearings';
import { kindOf } from '../../rules/items';
import { sittingDays } from '../../rules/items/days';
import { requireAllUnder } from '../sync/position';
import { readClosedDays } from './deadlines/closedDays';
import { setDone } from './deadlines/deadlines';
import { setMeetingState } from './diary/meetings';
import { cancelHearing, concludeAll } from './hearings/hearings';
import { getCaseTotals } from './ledger';
import { getRecords } from './records';

const CLOSERS = {
  hearing: (draft, hearing) =>
    hearing.closesAs === 'held' ? concludeAll(draft, [hearing], 'held') : cancelHearing(draft, hearing, { satUntil: hearing.satUntil }),
  meeting: (draft, meeting) => setMeetingState(draft, meeting, 'cancelled'),
  deadline: (draft, deadline) => setDone(draft, deadline, true),
  todo: (draft, todo) => setDone(draft, todo, true),
};

/** This morning's hearing may be the one that ended the case, and must not be cancelled. Nor may the days that a trial has sat. */
const closingOf = async (store, item) => {
  if (item.entity === 'todo' || kindOf(item).staysDue) return { closesAs: 'done' };
  if (isUndated(item)) return { closesAs: 'cancelled' };
  const now = wallClockAt(store.now());
  const closed = item.lastDate ? await readClosedDays(store, { from: item.date, to: item.lastDate, caseId: item.caseId }) : {};
  const [ahead, past] = partition(
    sittingDays(kindOf(item).daysOf(item), closed),
    ({ date, time = '24:00' }) => momentKey({ date, time }) >= momentKey(now)
  );
  if (!ahead.length) return kindOf(item).inCourt && { closesAs: 'held' };
  return { closesAs: 'cancelled', satUntil: max(past.map(({ date }) => date).filter((date) => item.date <= date && date < item.lastDate)) };
};

/**
 * What archiving would leave open, by date: hearings and meetings still ahead, hearings that wait for a date or a result, and every
 * open deadline, and then to-dos. Each says what it `closesAs`.
 */
export const listStillOpen = async (store, caseId) => {
  const open = await store.records(`SELECT data FROM live WHERE parentId = ? AND status IN ('scheduled', 'undated', 'open')`, [caseId]);
  const items = [];
  for (const item of open) if (CLOSERS[item.entity]) items.push({ ...item, ...(await closingOf(store, item)) });
  return sortBy(filter(items, 'closesAs'), (item) => item.date && momentKey(item));
};

/** { cases, items, balances }: those of these cases that are still active, and all that archiving them would leave. */
export const readLooseEnds = async (store, caseIds) => {
  const ends = { cases: sortBy(filter(await getRecords(store, caseIds), { status: 'active' }), 'title'), items: [], balances: [] };
  for (const { id } of ends.cases) {
    ends.items.push(...(await listStillOpen(store, id)));
    for (const totals of await getCaseTotals(store, id)) if (totals.balance || totals.unpaid) ends.balances.push({ ...totals, caseId: id });
  }
  return ends;
};

/** Archives the case and, in the same action, closes `toClose`: items of `listStillOpen`, as the user saw them. */
export const archiveCase = async (draft, shown, toClose = []) => {
  await requireAllUnder(draft, shown.id);
  for (const item of toClose) await CLOSERS[item.entity](draft, item);
  await draft.update(shown, { status: 'archived', archivedAt: draft.stamp.at });
};

export const archiveCases = async (draft, shownCases, toClose) => {
  for (const shown of shownCases) await archiveCase(draft, shown, filter(toClose, { caseId: shown.id }));
};

export const unarchiveCase = (draft, shown) => draft.update(shown, { status: 'active', archivedAt: null });
