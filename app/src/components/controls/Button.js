import { createContext, useContext } from 'react';
import { ActivityIndicator } from 'react-native';
import styled, { useTheme } from 'styled-components/native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

const KINDS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentTint', tone: 'accent' },
  danger: { fill: 'dangerTint', tone: 'danger' },
  plain: { tone: 'accent' },
  onBand: { fill: 'pill', tone: 'onBand' },
};

/** Closes the menu that a Button is a line of. */
export const CloseMenu = createContext(null);

/** `name` is what a screen reader says, when the label alone would not be enough. */
const Button = ({ label, name = label, icon, kind = 'secondary', compact, onPress, ...props }) => {
  const { fill, tone } = KINDS[kind];
  const closeMenu = useContext(CloseMenu);
  const Form = closeMenu ? MenuLine : Shape;
  const press = () => {
    closeMenu?.();
    return onPress();
  };
  const { colors } = useTheme();
  return (
    <Form aria-label={name} $fill={fill} $compact={compact} onPress={press} {...props}>
      {(isSlow) => (
        <>
          {isSlow ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
          <Text variant={compact && !closeMenu ? 'label' : 'strong'} tone={tone} centered>
            {label}
          </Text>
        </>
      )}
    </Form>
  );
};

const Shape = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  padding: ${({ $compact }) => ($compact ? '8px 12px' : '13px 18px')};
  border-radius: 12px;
  background-color: ${({ theme, $fill }) => theme.colors[$fill] ?? 'transparent'};
`;

const MenuLine = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 14px;
  padding: 13px 2px;
`;

export default Button;
