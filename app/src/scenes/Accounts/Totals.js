import { t } from '@lingui/core/macro';
import styled from 'styled-components/native';
import DisputedTag from './DisputedTag';
import Figure from './Figure';

/** Income, expenditure, balance and what is unpaid, in one currency. `variant` is that of the balance. */
export const Figures = ({ currency, income, expense, balance, unpaid, disputed, namesCurrency, variant }) => (
  <>
    <Figure label={t({ message: 'Income', context: 'of many entries' })} amountMinor={income} currency={currency} />
    <Figure label={t`Expenditure`} amountMinor={expense} currency={currency} />
    <Figure label={namesCurrency ? t`Balance in ${currency}` : t`Balance`} amountMinor={balance} currency={currency} variant={variant} />
    {unpaid && <Figure label={t`Unpaid`} amountMinor={unpaid} currency={currency} />}
    {disputed && <DisputedTag />}
  </>
);

/** A card for each currency. */
const Totals = ({ totals = [] }) =>
  totals.map((figures) => (
    <TotalsCard key={figures.currency}>
      <Figures {...figures} namesCurrency={totals.length > 1} variant="heading" />
    </TotalsCard>
  ));

export const TotalsCard = styled.View`
  gap: 6px;
  padding: 14px;
  border-radius: 16px;
  background-color: ${({ theme }) => theme.colors.accentTint};
`;

export default Totals;
