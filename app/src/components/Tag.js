import { memo } from 'react';
import styled from 'styled-components/native';
import Icon from './Icon';
import Text from './Text';

/** A small label of state. `tone` is 'accent', 'danger', 'warning' or 'muted'. */
const Tag = ({ label, icon, tone = 'accent' }) => {
  // Danger is solid, so that it stands out on a card that is red already.
  const [fill, ink] = tone === 'danger' ? [tone, 'sheet'] : [`${tone}Tint`, tone];
  return (
    <Shape $fill={fill}>
      {icon && <Icon name={icon} size={14} tone={ink} />}
      <Text variant="caption" tone={ink}>
        {label}
      </Text>
    </Shape>
  );
};

const Shape = styled.View`
  flex-direction: row;
  align-items: center;
  align-self: flex-start;
  max-width: 100%;
  gap: 4px;
  padding: 3px 8px;
  border-radius: 10px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill] ?? theme.colors.line};
`;

export default memo(Tag);
