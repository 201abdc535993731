import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import { KINDS } from '../../components/records/kinds';
import { plural } from '../../rules/words/text';
import { useFormats } from '../../state/core/locale';
import { useToday } from '../../state/core/today';
import GridText from './GridText';

/** The kinds that a cell counts, with their tones. */
export const COUNTED = { hearing: 'accent', meeting: 'text', deadline: 'danger' };

/** A day of the month grid, with the props that the calendar gives it. `marking` is that day's row of `countDays`. */
const MonthCell = ({ date, marking: counts = {}, onPress }) => {
  const formats = useFormats();
  const isToday = useToday() === date.dateString;
  const kinds = Object.keys(COUNTED).filter((entity) => counts[entity]);
  const holds = kinds.map((entity) => plural(counts[entity], entity)).join(', ') || 'nothing scheduled';
  return (
    <Cell $busy={kinds.length} onPress={() => onPress(date)}>
      <Picture role="img" aria-label={`${isToday ? 'Today, ' : ''}${formats.longDate(date.dateString)}: ${holds}`}>
        <DayNumber $isToday={isToday}>
          <GridText size={15} tone={isToday ? 'onAccent' : 'text'} centered>
            {date.day}
          </GridText>
        </DayNumber>
        {kinds.map((entity) => (
          <Count key={entity}>
            <Icon name={KINDS[entity].icon} size={13} tone={COUNTED[entity]} />
            <GridText tone={COUNTED[entity]}>{counts[entity]}</GridText>
          </Count>
        ))}
      </Picture>
    </Cell>
  );
};

const Cell = styled(Touchable)`
  flex-grow: 1;
  min-height: 80px;
  padding: 3px 0;
  border-radius: 10px;
  border: 1.5px solid ${({ theme }) => theme.colors.sheet};
  background-color: ${({ theme, $busy }) => ($busy ? theme.colors.accentTint : theme.colors.card)};
`;

// Bare numbers beside icons say nothing read aloud, so they are one picture, whose description names the button.
const Picture = styled.View`
  align-items: center;
`;

const DayNumber = styled.View`
  min-width: 26px;
  padding: 2px;
  border-radius: 13px;
  background-color: ${({ theme, $isToday }) => ($isToday ? theme.colors.accent : 'transparent')};
`;

const Count = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 2px;
`;

export default MonthCell;
