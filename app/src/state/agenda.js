import { atom, useAtom } from 'jotai';
import keyBy from 'lodash/keyBy';
import { useEffect } from 'react';
import { date as dateRule } from '../rules/entities/fields';
import { ITEM_KINDS } from '../rules/items';
import { countDays, readDay, readDayHolds } from '../services/planner/agenda';
import { readLoads } from '../services/planner/diary';
import { queryHook } from './core/queries';
import { useToday } from './core/today';

// Null stands for today, so that an agenda left on today follows midnight.
const chosenDateAtom = atom(null);
const viewAtom = atom('day');

export const isDate = (value) => dateRule.safeParse(value).success;

/** Where the Agenda is open: { date, view, goTo(date, view?) }. `view` is 'day' or 'month'. */
export const useAgendaPlace = () => {
  const today = useToday();
  const [chosen, choose] = useAtom(chosenDateAtom);
  const [view, setView] = useAtom(viewAtom);
  // A day that was chosen ahead of time becomes today too, and is followed from then on.
  useEffect(() => {
    if (chosen === today) choose(null);
  }, [chosen, today, choose]);
  const goTo = (date, nextView = view) => {
    if (!isDate(date)) return;
    choose(date === today ? null : date);
    setView(nextView);
  };
  return { date: chosen ?? today, view, goTo };
};

const DIARY = { reads: [...Object.keys(ITEM_KINDS), 'case', 'closedDay', 'preferences'] };

export const useDay = queryHook(readDay, DIARY);

export const useLoads = queryHook(readLoads, DIARY);

/** { first, countsByDay } for the month that runs from `first` to `last`. */
export const useMonth = queryHook(async (store, first, last) => ({ first, countsByDay: keyBy(await countDays(store, first, last), 'day') }));

export const useDayHolds = queryHook(readDayHolds, DIARY);
