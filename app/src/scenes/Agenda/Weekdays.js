import range from 'lodash/range';
import styled from 'styled-components/native';
import Stack from '../../components/layout/Stack';
import { addDays } from '../../rules/calendar/dates';
import { useFormats } from '../../state/core/locale';
import GridText from './GridText';

const A_SUNDAY = '2023-01-01';

/** The head of the month grid. Screen readers skip it, as each cell says its own weekday. */
const Weekdays = ({ firstDay }) => {
  const formats = useFormats();
  return (
    <Line aria-hidden>
      {range(firstDay, firstDay + 7).map((weekday) => (
        <Stack key={weekday} fill>
          <GridText tone="muted" centered>
            {formats.weekday(addDays(A_SUNDAY, weekday))}
          </GridText>
        </Stack>
      ))}
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  padding-bottom: 6px;
`;

export default Weekdays;
