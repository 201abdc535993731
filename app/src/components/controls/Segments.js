import styled from 'styled-components/native';
import Text from '../Text';
import Touchable from './Touchable';

/** The pill in the band that switches between views. `options` is { value: label }. `onTouch(value)` comes before the finger lifts. */
const Segments = ({ name, options, value, onChange, onTouch, tight, style }) => (
  <Pill role="tablist" aria-label={name} style={style}>
    {Object.entries(options).map(([option, label]) => (
      <Segment
        key={option}
        role="tab"
        repeats
        aria-label={label}
        aria-selected={option === value}
        $selected={option === value}
        $tight={tight}
        onPressIn={() => onTouch?.(option)}
        onPress={() => onChange(option)}>
        <Text variant="label" tone={option === value ? 'pill' : 'onBand'} centered>
          {label}
        </Text>
      </Segment>
    ))}
  </Pill>
);

const Pill = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  border-radius: 22px;
  background-color: ${({ theme }) => theme.colors.pill};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  justify-content: center;
  padding: 0 ${({ $tight }) => ($tight ? 6 : 14)}px;
  border-radius: 22px;
  border: 3px solid ${({ theme }) => theme.colors.pill};
  background-color: ${({ theme, $selected }) => ($selected ? theme.colors.onBand : theme.colors.pill)};
`;

export default Segments;
