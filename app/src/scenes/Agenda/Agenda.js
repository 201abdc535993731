import { NavigationContext, CommonActions } from '@react-navigation/native';
import { memo, useContext, useEffect, useRef } from 'react';
import AgendaNotices from '../../components/AgendaNotices';
import Doubts from '../../components/calendar/Doubts';
import EvictionNotice from '../../components/EvictionNotice';
import { useListWidth } from '../../components/layout/ListBesideDetail';
import Screen from '../../components/layout/Screen';
import { useAgendaMoves, useAgendaPlace, usePage } from '../../state/agenda';
import { InListPane, useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';
import ReviewNotice from '../Review/ReviewNotice';
import SampleNotice from '../Sample/SampleNotice';
import Day from './Day';
import Dock from './Dock';
import Head from './Head';
import Month from './Month';
import Swipe from './Swipe';
import { readHeadingsAhead } from './useReadAhead';
import WeekColumns from './WeekColumns';
import WeekPage from './WeekPage';

// From this width there is room for seven columns with names in them.
const WIDE = 600;
const NARROW = 375;

const SHOW_A_DATE = ['AgendaDay', 'DailySheet', 'WeekSheet', 'AddItem'];

const topRouteOf = (navigation) => navigation.getState().routes.slice(-1)[0].name;

/** On a tablet, what is open beside the Agenda on its date goes with it to the next. A day beside the Day view closes. */
const useFollowBeside = (date, view) => {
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
  useEffect(() => {
    if (view === 'day' && topRouteOf(navigation) === 'AgendaDay') navigation.goBack();
  }, [view, navigation]);
};

/** What heads every page, when there is anything to say. */
const Notices = ({ page: { gap } }) => (
  <>
    <SampleNotice />
    <Doubts gap={gap} />
    <EvictionNotice />
    <AgendaNotices />
    <ReviewNotice />
  </>
);

// Memoised, so that the page that is being left is not drawn once more while the next is read.
const Page = memo(({ page, width, chosen }) => {
  const go = useGo();
  const { goTo } = useAgendaMoves();
  const navigation = useContext(NavigationContext);
  const isTablet = useContext(InListPane);
  const openDay = (date) => {
    goTo(date, isTablet ? undefined : 'day');
    if (isTablet && topRouteOf(navigation) !== 'AgendaDay') go.open('AgendaDay', { date });
  };
  const wide = width >= WIDE;
  const Shown = { day: Day, week: wide ? WeekColumns : WeekPage, month: Month }[page.view];
  return <Shown page={page} width={width} wide={wide} chosen={chosen} top={<Notices page={page} />} onOpenDay={openDay} />;
});

const Agenda = () => {
  const isTablet = useContext(InListPane);
  const width = useListWidth();
  const { date, view } = useAgendaPlace();
  const today = useToday();
  const { turn } = useAgendaMoves();
  const page = usePage({ view, date, withTitles: width >= WIDE });
  useFollowBeside(date, view);
  useEffect(() => {
    if (view === 'day') readHeadingsAhead(date, today);
  }, [view, date, today]);

  // The title is that of the page on show, so that one day's items are never under another day's date.
  const head = <Head page={page} wide={width >= WIDE} narrow={width < NARROW} />;
  return (
    <Screen head={head} scroll={false}>
      <Swipe onTurn={turn}>{page && <Page page={page} width={width} chosen={isTablet && page.view !== 'day' ? date : undefined} />}</Swipe>
      <Dock view={view} date={date} whole />
    </Screen>
  );
};

export default Agenda;
