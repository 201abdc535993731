import styled from 'styled-components/native';
import Text from '../../components/Text';
import { useMoney } from '../../state/ledger';

/** A label with its amount at the right, or under it when the two do not fit. */
const Figure = ({ label, amountMinor, currency, variant = 'body' }) => {
  const amount = useMoney()(amountMinor, currency);
  return (
    <Line accessible role="group" aria-label={`${label} ${amount}`}>
      <Text variant={variant === 'heading' ? 'strong' : 'detail'} tone={variant === 'heading' ? 'text' : 'muted'}>
        {label}
      </Text>
      <Text variant={variant}>{amount}</Text>
    </Line>
  );
};

const Line = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 12px;
`;

export default Figure;
