import Screen from '../../components/layout/Screen';
import { usePage } from '../../state/agenda';
import { useFormats } from '../../state/core/locale';
import Day from './Day';
import Dock from './Dock';

/** One day, beside a tablet's Week or Month. */
const AgendaDay = ({ route }) => {
  const formats = useFormats();
  const page = usePage({ view: 'day', date: route.params.date });
  const { date } = page ?? route.params;
  return (
    <Screen title={formats.longDate(date)} scroll={false}>
      {page && <Day page={page} />}
      <Dock view="day" date={date} />
    </Screen>
  );
};

export default AgendaDay;
