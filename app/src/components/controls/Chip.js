import styled from 'styled-components/native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

/** A small choice: a 'button', or a 'radio' or 'checkbox' with `checked`. */
const Chip = ({ label, checked, ...props }) => (
  <Shape aria-label={label} aria-checked={checked} $checked={checked} {...props}>
    {checked && <Icon name="check" size={16} tone="onAccent" />}
    <Text variant="label" tone={checked ? 'onAccent' : 'text'} numberOfLines={2}>
      {label}
    </Text>
  </Shape>
);

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  max-width: 100%;
  gap: 4px;
  padding: 4px 14px;
  border-radius: 22px;
  background-color: ${({ theme, $checked }) => ($checked ? theme.colors.accent : theme.colors.card)};
`;

export default Chip;
