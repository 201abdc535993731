import styled from 'styled-components/native';
import Icon from './Icon';
import Text from './Text';

/** What a screen shows when it has nothing else. The children are the ways on. */
const Empty = ({ icon, title, message, children }) => (
  <Centre>
    <Disc>
      <Icon name={icon} size={34} tone="accent" />
    </Disc>
    <Text variant="heading" centered>
      {title}
    </Text>
    {Boolean(message) && (
      <Text tone="muted" centered>
        {message}
      </Text>
    )}
    {children}
  </Centre>
);

const Centre = styled.View`
  align-items: center;
  align-self: center;
  width: 100%;
  max-width: 420px;
  gap: 12px;
  padding: 32px 8px;
`;

const Disc = styled.View`
  padding: 18px;
  border-radius: 40px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export default Empty;
