import Segments from '../../components/controls/Segments';
import Screen from '../../components/layout/Screen';
import SyncDot from '../../components/SyncDot';
import { addDays, addMonths } from '../../rules/calendar/dates';
import { useAgendaPlace } from '../../state/agenda';
import { useGo } from '../../state/core/navigation';
import { useLargeText } from '../../state/ui/useLargeText';
import DateBar from './DateBar';
import Day from './Day';
import Month from './Month';
import Swipe from './Swipe';

const VIEWS = { day: 'Day', month: 'Month' };

const Agenda = () => {
  const go = useGo();
  const { date, view, goTo } = useAgendaPlace();
  const largeText = useLargeText();

  const turn = (pages) => goTo((view === 'day' ? addDays : addMonths)(date, pages));
  const addItem = () => go.open('AddItem', { date });

  const segments = <Segments name="View" options={VIEWS} value={view} onChange={(next) => goTo(date, next)} />;
  const dateBar = <DateBar onBand={!largeText} onTurn={turn} />;
  const actions = (
    <>
      <SyncDot />
      {!largeText && segments}
    </>
  );
  // With large text the date bar scrolls with the page, or the band would leave the page no room.
  const top = largeText && dateBar;
  return (
    <Screen title="Agenda" actions={actions} band={largeText ? segments : dateBar} add={{ name: 'Add to this day', onPress: addItem }} scroll={false}>
      <Swipe onTurn={turn}>
        {view === 'day' ? <Day date={date} top={top} onAdd={addItem} /> : <Month date={date} top={top} onChoose={(day) => goTo(day, 'day')} />}
      </Swipe>
    </Screen>
  );
};

export default Agenda;
