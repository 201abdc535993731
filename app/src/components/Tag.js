import { memo } from 'react';
import styled from 'styled-components/native';
import Icon from './Icon';
import Text from './Text';

/** A small label of state. `tone` is 'accent', 'danger', 'warning' or 'muted'. */
const Tag = ({ label, icon, tone = 'accent' }) => (
  <Shape $tone={tone}>
    {icon && <Icon name={icon} size={14} tone={tone} />}
    <Text variant="caption" tone={tone}>
      {label}
    </Text>
  </Shape>
);

const Shape = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 10px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Tint`] ?? theme.colors.line};
`;

export default memo(Tag);
