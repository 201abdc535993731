import Screen from '../../components/layout/Screen';
import { useAgendaPlace, usePage } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import Day from './Day';
import Dock from './Dock';

/** One day, beside a tablet's Week or Month. */
const AgendaDay = ({ route }) => {
  const go = useGo();
  const formats = useFormats();
  const { goTo } = useAgendaPlace();
  const page = usePage({ view: 'day', date: route.params.date });
  const { date } = page ?? route.params;
  return (
    <Screen title={formats.longDate(date)} scroll={false}>
      {page && <Day page={page} onAdd={() => go.open('AddItem', { date })} onOpenDay={goTo} />}
      <Dock view="day" date={date} />
    </Screen>
  );
};

export default AgendaDay;
