import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import styled from 'styled-components/native';
import Text from '../../components/Text';
import Letterhead from './Letterhead';

const HeaderPreview = () => (
  <Card role="group" aria-label={t`Header preview`}>
    <Letterhead values={useWatch()}>
      <Text tone="muted" centered>{t`Your header appears here as you type.`}</Text>
    </Letterhead>
  </Card>
);

const Card = styled.View`
  min-height: 112px;
  justify-content: center;
  padding: 14px 16px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.card};
`;

export default HeaderPreview;
