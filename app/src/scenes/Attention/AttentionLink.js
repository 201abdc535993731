import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Text from '../../components/Text';
import { countLabel, useAttentionCounts } from '../../state/attention';
import { useGo } from '../../state/core/navigation';
import { useToday } from '../../state/core/today';

// Room for the longest count, on two lines at worst.
const WIDTH = 160;

/** It holds its place whatever the count, which arrives after the day and must not shift it under a finger. */
const AttentionLink = () => {
  const go = useGo();
  const { fontScale } = useWindowDimensions();
  const total = useAttentionCounts(useToday())?.total;
  const label = total === undefined ? 'Needs attention' : `Needs attention (${countLabel(total)})`;
  const tone = total ? 'warning' : 'muted';
  return (
    <Line aria-label={label} $tone={tone} $scale={fontScale} onPress={() => go.open('NeedsAttention')}>
      <Icon name={total === 0 ? 'check-circle-outline' : 'alert-circle-outline'} size={20} tone={tone} />
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  width: ${({ theme, $scale }) => WIDTH * $scale * theme.textScale}px;
  max-width: 100%;
  flex-grow: 100;
  gap: 6px;
  padding: 4px 8px;
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`] ?? theme.colors.card};
`;

export default AttentionLink;
