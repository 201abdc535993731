import keyBy from 'lodash/keyBy';
import range from 'lodash/range';
import { StyleSheet, View } from 'react-native';
// The package's index would bring its agenda, timeline and list views into the launch as well.
import Calendar from 'react-native-calendars/src/calendar';
import { addDays } from '../../rules/calendar/dates';
import { nameOfDay } from '../../rules/calendar/load';
import { useFormats, useLocale } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import GridText from './GridText';

const A_SUNDAY = '2023-01-01';

const GRID_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, dayContainer: { flex: 1, minWidth: 0 } },
};

/** Screen readers skip it, as each cell says its own weekday. */
const Weekdays = ({ firstDay }) => {
  const formats = useFormats();
  return (
    <View aria-hidden style={styles.weekdays}>
      {range(firstDay, firstDay + 7).map((weekday) => (
        <GridText key={weekday} tone="muted" centered style={styles.weekday}>
          {formats.weekday(addDays(A_SUNDAY, weekday))}
        </GridText>
      ))}
    </View>
  );
};

/**
 * One month of `readLoads`' days. Each is drawn by `Cell`, whose `marking` is its day with { name, isToday, isChosen } and all of
 * `shared`, so that a cell reads nothing itself and is drawn again only when its own day changes.
 */
const MonthGrid = ({ days, chosen, Cell, shared, onChoose }) => {
  const formats = useFormats();
  const today = useToday();
  const { firstWeekday } = useLocale();
  const first = days[0].date;
  const markings = days.map((day) => ({
    ...day,
    ...shared,
    isToday: day.date === today,
    isChosen: day.date === chosen,
    name: nameOfDay(day, { formats, today }),
  }));
  return (
    <Calendar
      key={first}
      current={first}
      firstDay={firstWeekday}
      theme={GRID_THEME}
      hideExtraDays
      disableMonthChange
      customHeader={Weekdays}
      dayComponent={Cell}
      markedDates={keyBy(markings, 'date')}
      onDayPress={({ dateString }) => onChoose(dateString)}
    />
  );
};

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: 4 },
  weekday: { flex: 1 },
});

export default MonthGrid;
