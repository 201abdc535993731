import { NavigationContext, CommonActions } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { useListWidth } from '../../components/layout/ListBesideDetail';
import Screen from '../../components/layout/Screen';
import { addDays, addMonths } from '../../rules/calendar/dates';
import { useAgendaPlace, usePage } from '../../state/agenda';
import { InListPane, useGo } from '../../state/core/navigation';
import Day from './Day';
import Dock from './Dock';
import Head from './Head';
import Month from './Month';
import Notices from './Notices';
import Swipe from './Swipe';
import WeekColumns from './WeekColumns';
import WeekPage from './WeekPage';

// From this width there is room for seven columns with names in them.
const WIDE = 600;

const TURNS = { day: addDays, week: (date, pages) => addDays(date, 7 * pages), month: addMonths };

const SHOW_A_DATE = ['AgendaDay', 'DailySheet', 'WeekSheet', 'AddItem'];

/** On a tablet, what is open beside the Agenda on its date goes with it to the next. Gives the name of the screen on top there. */
const useBeside = (date) => {
  const navigation = useContext(NavigationContext);
  const isTablet = useContext(InListPane);
  const followed = useRef(date);
  useEffect(() => {
    if (followed.current === date) return;
    followed.current = date;
    if (!isTablet) return;
    for (const { name, key } of navigation.getState().routes) {
      if (SHOW_A_DATE.includes(name)) navigation.dispatch({ ...CommonActions.setParams({ date }), source: key });
    }
  }, [date, isTablet, navigation]);
  return () => navigation.getState().routes.slice(-1)[0].name;
};

const Agenda = () => {
  const go = useGo();
  const isTablet = useContext(InListPane);
  const width = useListWidth();
  const wide = width >= WIDE;
  const { date, view, goTo } = useAgendaPlace();
  const page = usePage({ view, date, withTitles: wide });
  const topBeside = useBeside(date);

  const turn = (pages) => goTo(TURNS[view](date, pages));
  const changeView = (next) => {
    if (next === 'day' && topBeside() === 'AgendaDay') go.back();
    goTo(date, next);
  };
  const openDay = (day) => {
    goTo(day, isTablet ? view : 'day');
    if (isTablet && topBeside() !== 'AgendaDay') go.open('AgendaDay', { date: day });
  };
  const addItem = () => go.open('AddItem', { date });

  const Week = wide ? WeekColumns : WeekPage;
  const top = <Notices page={page} />;
  const spread = { page, width, wide, chosen: isTablet ? date : undefined, top, onOpenDay: openDay };
  // The title is that of the page on show, so that one day's items are never under another day's date.
  const head = <Head page={page} wide={wide} narrow={width < 375} onTurn={turn} onView={changeView} />;
  return (
    <Screen head={head} scroll={false}>
      <Swipe onTurn={turn}>
        {page?.view === 'day' && <Day page={page} top={top} onAdd={addItem} onOpenDay={goTo} />}
        {page?.view === 'week' && <Week {...spread} />}
        {page?.view === 'month' && <Month {...spread} />}
      </Swipe>
      <Dock view={view} date={date} onAdd={addItem} />
    </Screen>
  );
};

export default Agenda;
