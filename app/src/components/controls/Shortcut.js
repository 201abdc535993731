import styled from 'styled-components/native';
import Icon from '../Icon';
import Text from '../Text';
import Touchable from './Touchable';

/** A button for a tight place: its icon over a small label. */
const Shortcut = ({ icon, label, name = label, ...props }) => (
  <Target aria-label={name} {...props}>
    {(isSlow) => (
      <>
        {isSlow ? <Spinner aria-hidden /> : <Icon name={icon} tone="accent" />}
        <Text variant="caption" tone="accent" centered>
          {label}
        </Text>
      </>
    )}
  </Target>
);

const Target = styled(Touchable)`
  align-items: center;
  justify-content: center;
  padding: 2px;
  border-radius: 12px;
`;

const Spinner = styled.ActivityIndicator.attrs(({ theme }) => ({ color: theme.colors.accent }))`
  height: 22px;
`;

export default Shortcut;
