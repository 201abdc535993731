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

/** `name` is what a screen reader says, when the label alone would not be enough. */
const Button = ({ label, name = label, icon, kind = 'secondary', compact, ...props }) => {
  const { fill, tone } = KINDS[kind];
  const { colors } = useTheme();
  return (
    <Shape aria-label={name} $fill={fill} $compact={compact} {...props}>
      {(busy) => (
        <>
          {busy ? <ActivityIndicator aria-hidden color={colors[tone]} /> : icon && <Icon name={icon} size={20} tone={tone} />}
          <Text variant={compact ? 'label' : 'strong'} tone={tone} centered>
            {label}
          </Text>
        </>
      )}
    </Shape>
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

export default Button;
