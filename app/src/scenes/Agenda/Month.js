import upperFirst from 'lodash/upperFirst';
import { ScrollView } from 'react-native';
// The package's index would bring its agenda, timeline and list views into the launch as well.
import Calendar from 'react-native-calendars/src/calendar';
import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import { ADD_BUTTON_CLEARANCE } from '../../components/layout/Page';
import Stack from '../../components/layout/Stack';
import { KINDS } from '../../components/records/kinds';
import Text from '../../components/Text';
import { monthBounds } from '../../rules/calendar/dates';
import { useMonth } from '../../state/agenda';
import { useFormats, useLocale } from '../../state/core/locale';
import AttentionLink from '../Attention/AttentionLink';
import ReviewNotice from '../Review/ReviewNotice';
import SampleNotice from '../Sample/SampleNotice';
import MonthCell, { COUNTED } from './MonthCell';
import { SCROLLS_ONLY_DOWN } from './Swipe';
import Weekdays from './Weekdays';

const GRID_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
  'stylesheet.calendar.main': { container: {}, dayContainer: { flex: 1 } },
};

const Month = ({ date, top, onChoose }) => {
  const formats = useFormats();
  const { firstWeekday } = useLocale();
  // The grid waits for its counts, so that it is drawn once.
  const { first, countsByDay } = useMonth(...monthBounds(date)) ?? {};
  if (!first) return null;

  return (
    <ScrollView tabIndex={0} style={SCROLLS_ONLY_DOWN}>
      <Content gap={14}>
        <SampleNotice />
        {top}
        <Text role="heading" variant="heading">
          {formats.monthAndYear(first)}
        </Text>
        <Grid>
          <Calendar
            key={first}
            current={first}
            firstDay={firstWeekday}
            theme={GRID_THEME}
            hideExtraDays
            disableMonthChange
            customHeader={Weekdays}
            dayComponent={MonthCell}
            markedDates={countsByDay}
            onDayPress={({ dateString }) => onChoose(dateString)}
          />
        </Grid>
        <Stack row gap={14}>
          {Object.entries(COUNTED).map(([entity, tone]) => (
            <Stack key={entity} row gap={4}>
              <Icon name={KINDS[entity].icon} size={16} tone={tone} />
              <Text variant="detail" tone={tone}>
                {upperFirst(entity)}s
              </Text>
            </Stack>
          ))}
        </Stack>
        <ReviewNotice />
        <Stack row>
          <AttentionLink />
        </Stack>
      </Content>
    </ScrollView>
  );
};

const Content = styled(Stack)`
  padding: 16px 16px ${ADD_BUTTON_CLEARANCE}px;
`;

// Seven targets of 44 points need nearly all of a 320-point screen.
const Grid = styled.View`
  margin: -4px -11px 0;
`;

export default Month;
