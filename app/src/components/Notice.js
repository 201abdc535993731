import styled from 'styled-components/native';
import Icon from './Icon';
import Stack from './layout/Stack';
import Text from './Text';

const ICONS = { accent: 'information-outline', warning: 'alert-outline', danger: 'alert-circle-outline' };

/** A message in the flow of a screen. The children are its buttons. */
const Notice = ({ message, tone = 'accent', children }) => (
  <Shape $tone={tone}>
    <Icon name={ICONS[tone]} size={20} tone={tone} />
    <Stack fill>
      <Text role={tone === 'danger' ? 'alert' : 'status'} variant="detail" tone={tone}>
        {message}
      </Text>
      {children && <Stack row>{children}</Stack>}
    </Stack>
  </Shape>
);

const Shape = styled.View`
  flex-direction: row;
  align-items: flex-start;
  gap: 10px;
  padding: 12px;
  border-radius: 12px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`]};
`;

export default Notice;
