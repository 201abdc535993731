import styled from 'styled-components/native';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Text from '../Text';

/** A passing message above the tabs, with at most one offer. The screen makes room for it, so it never covers a control. */
const Strip = ({ message, label, onPress, onDismiss }) => (
  <Ground>
    <Line>
      <Message role="alert" variant="detail" tone="sheet" numberOfLines={4}>
        {message}
      </Message>
      {Boolean(label) && <Button compact label={label} onPress={onPress} />}
      <IconButton icon="close" name="Dismiss" tone="sheet" onPress={onDismiss} />
    </Line>
  </Ground>
);

const Ground = styled.View`
  align-items: center;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Line = styled.View`
  flex-direction: row;
  align-items: center;
  width: 100%;
  max-width: 760px;
  gap: 4px;
  padding: 6px 4px 6px 16px;
`;

const Message = styled(Text)`
  flex: 1;
`;

export default Strip;
