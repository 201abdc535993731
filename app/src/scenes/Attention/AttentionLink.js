import styled from 'styled-components/native';
import Icon from '../../components/Icon';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { countLabel, useAttentionCounts } from '../../state/attention';
import { useGo } from '../../state/navigation';
import { useToday } from '../../state/today';

/** It holds its place whatever the count, which arrives after the day and must not shift it under a finger. */
const AttentionLink = () => {
  const go = useGo();
  const total = useAttentionCounts(useToday())?.total;
  const label = total === undefined ? 'Needs attention' : `Needs attention (${countLabel(total)})`;
  const tone = total ? 'warning' : 'muted';
  return (
    <Line aria-label={label} $tone={tone} onPress={() => go.open('NeedsAttention')}>
      <Icon name={total === 0 ? 'check-circle-outline' : 'alert-circle-outline'} size={20} tone={tone} />
      <Stack fill>
        <Text variant="label" tone={tone}>
          {label}
        </Text>
      </Stack>
      <Icon name="chevron-right" size={20} tone={tone} />
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: 4px 12px;
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`] ?? theme.colors.card};
`;

export default AttentionLink;
