import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Touchable from '../../components/controls/Touchable';
import Icon from '../../components/Icon';
import Stack from '../../components/layout/Stack';
import Text from '../../components/Text';
import { useGo } from '../../state/core/navigation';
import { useReviewCount } from '../../state/review';

const ReviewNotice = () => {
  const count = useReviewCount();
  const go = useGo();
  if (!count) return null;
  return (
    <Bar aria-label={t`Needs review ${count}`} onPress={() => go.open('NeedsReview')}>
      <Icon name="compare-horizontal" tone="danger" />
      <Stack fill>
        <Text variant="strong" tone="danger">{t`Needs review`}</Text>
      </Stack>
      <Badge>
        <Text variant="label" tone="onAdd">
          {count}
        </Text>
      </Badge>
    </Bar>
  );
};

const Bar = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.dangerTint};
`;

const Badge = styled.View`
  align-items: center;
  min-width: 26px;
  padding: 4px 8px;
  border-radius: 24px;
  background-color: ${({ theme }) => theme.colors.add};
`;

export default ReviewNotice;
