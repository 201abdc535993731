import styled from 'styled-components/native';
import Icon from '../Icon';
import Stack from '../layout/Stack';
import Text from '../Text';
import Touchable from './Touchable';

const ICONS = {
  switch: { on: 'toggle-switch', off: 'toggle-switch-off-outline', size: 44 },
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline', size: 26 },
};

/** A 'switch' or 'checkbox' whose whole line is the target. With a `name` and no `label`, it is the mark alone. */
const Toggle = ({ role = 'switch', label, name = label, hint, value, onChange, disabled }) => {
  const { on, off, size } = ICONS[role];
  return (
    <Line
      role={role}
      aria-label={name}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      $markFirst={role === 'checkbox'}>
      {Boolean(label) && (
        <Stack fill gap={2}>
          <Text>{label}</Text>
          {Boolean(hint) && (
            <Text variant="detail" tone="muted">
              {hint}
            </Text>
          )}
        </Stack>
      )}
      <Icon name={value ? on : off} size={size} tone={value ? 'accent' : 'muted'} />
    </Line>
  );
};

const Line = styled(Touchable)`
  flex-direction: ${({ $markFirst }) => ($markFirst ? 'row-reverse' : 'row')};
  align-items: center;
  justify-content: center;
  gap: 10px;
`;

export default Toggle;
