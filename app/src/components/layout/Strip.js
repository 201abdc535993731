import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import Button from '../controls/Button';
import IconButton from '../controls/IconButton';
import Text from '../Text';

/** A passing message above the tabs, with its `offers` as buttons. The screen makes room for it, so it never covers a control. */
const Strip = ({ message, offers, onDismiss }) => (
  <Ground>
    <Line>
      <Message role="alert" variant="detail" tone="sheet" numberOfLines={4}>
        {message}
      </Message>
      <Offers>
        {offers.map((offer) => (
          <Button key={offer.label} compact {...offer} />
        ))}
        <IconButton icon="close" name={t`Dismiss`} tone="sheet" onPress={onDismiss} />
      </Offers>
    </Line>
  </Ground>
);

const Ground = styled.View`
  align-items: center;
  background-color: ${({ theme }) => theme.colors.text};
`;

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  width: 100%;
  max-width: 760px;
  gap: 4px;
  padding: 6px 4px 6px 16px;
`;

const Message = styled(Text)`
  flex: 1000 1 180px;
  padding: 4px 12px 4px 0;
`;

const Offers = styled.View`
  flex: 1 1 auto;
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 4px;
`;

export default Strip;
