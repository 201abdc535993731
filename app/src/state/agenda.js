import { atom, useAtom, useAtomValue, useStore } from 'jotai';
import { useEffect } from 'react';
import { addDays, addMonths, monthBounds, weekBounds } from '../rules/calendar/dates';
import { date as dateRule } from '../rules/entities/fields';
import { ITEM_KINDS } from '../rules/items';
import { CASE_COURT, COURT_SETTINGS } from '../services/counts/courts';
import { readDayHolds } from '../services/planner/diary/agenda';
import { readDayPage, readHoliday, readLoads, readMonth, readSpread } from '../services/planner/diary/diary';
import { lacksDaysFrom, SYNC_TOPIC } from '../services/sync/position';
import { useLocale } from './core/locale';
import { queryHook } from './core/queries';
import { useToday } from './core/today';

const DIARY = { reads: [...Object.keys(ITEM_KINDS), ...CASE_COURT, 'contact', 'todo'] };

// The most titles that a cell of the month has room for.
const TITLES_A_DAY = 6;

// Null stands for today, so that an agenda left on today follows midnight.
const chosenDateAtom = atom(null);
const viewAtom = atom('day');

/** Whether the Agenda keeps most of a tablet's width when something opens beside it. */
export const agendaSpreadsAtom = atom((get) => get(viewAtom) !== 'day');

export const isDate = (value) => dateRule.safeParse(value).success;

const TURNS = { day: addDays, week: (date, pages) => addDays(date, 7 * pages), month: addMonths };

/** { goTo(date, view?), turn(pages), show(view), dateAfter(pages) }, for what moves the Agenda but is not drawn again when it moves. */
export const useAgendaMoves = () => {
  const today = useToday();
  const { get, set } = useStore();
  const show = (view) => set(viewAtom, view);
  const goTo = (date, view) => {
    if (!isDate(date)) return;
    set(chosenDateAtom, date === today ? null : date);
    if (view) show(view);
  };
  const dateAfter = (pages) => TURNS[get(viewAtom)](get(chosenDateAtom) ?? today, pages);
  return { goTo, show, dateAfter, turn: (pages) => goTo(dateAfter(pages)) };
};

/** Where the Agenda is open: { date, view }. `view` is 'day', 'week' or 'month'. */
export const useAgendaPlace = () => {
  const today = useToday();
  const [chosen, choose] = useAtom(chosenDateAtom);
  // A day that was chosen ahead of time becomes today too, and is followed from then on.
  useEffect(() => {
    if (chosen === today) choose(null);
  }, [chosen, today, choose]);
  return { date: chosen ?? today, view: useAtomValue(viewAtom) };
};

const READERS = { day: readDayPage, week: readSpread, month: (store, range) => (range.each ? readSpread : readMonth)(store, range) };

const usePageOf = queryHook(async (store, view, options) => ({ view, ...(await READERS[view](store, options)) }), DIARY);

const rangeOf = ({ view, date, withTitles, today, firstWeekday }) => {
  if (view === 'day') return { date, today };
  const [from, to] = view === 'week' ? weekBounds(date, firstWeekday) : monthBounds(date);
  return { from, to, each: view === 'month' && withTitles ? TITLES_A_DAY : undefined };
};

/** A page of the Agenda, with the `view` that it answers. While the next is on its way, it is still the last. */
export const usePage = (place) => usePageOf(place.view, rangeOf({ ...place, today: useToday(), firstWeekday: useLocale().firstWeekday }));

export const readPageAhead = (place) => usePageOf.readAhead(place.view, rangeOf(place));

export const useHoliday = queryHook(readHoliday, { reads: COURT_SETTINGS });

export const useLoads = queryHook(readLoads, DIARY);

export const useDayHolds = queryHook(readDayHolds, DIARY);

/** Whether a download is under way that may yet add to a date, or to one after it. */
export const useIsIncomplete = queryHook(lacksDaysFrom, { reads: [SYNC_TOPIC] });
