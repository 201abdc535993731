import styled from 'styled-components/native';
import DisputedTag from './DisputedTag';
import Figure from './Figure';

/** Income, expenditure and balance: a card for each currency. */
const Totals = ({ totals = [] }) =>
  totals.map(({ currency, income, expense, balance, disputed }) => (
    <Card key={currency}>
      <Figure label="Income" amountMinor={income} currency={currency} />
      <Figure label="Expenditure" amountMinor={expense} currency={currency} />
      <Figure label={totals.length > 1 ? `Balance in ${currency}` : 'Balance'} amountMinor={balance} currency={currency} variant="heading" />
      {disputed && <DisputedTag />}
    </Card>
  ));

const Card = styled.View`
  gap: 6px;
  padding: 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export default Totals;
