import attempt from 'lodash/attempt';
import { useController, useWatch } from 'react-hook-form';
import TextField from '../../components/form/TextField';
import { readAmount } from '../../rules/money/amounts';
import { useLocale } from '../../state/core/locale';
import { useMoney } from '../../state/ledger';
import CurrencyRow from './CurrencyRow';

/** The amount, with how it is being read, and its currency. */
const AmountFields = () => {
  const money = useMoney();
  const { field: currency } = useController({ name: 'currency' });
  const read = attempt(readAmount, useWatch({ name: 'amount' }), currency.value, useLocale());
  const hint = Number.isInteger(read) ? `Read as ${money(read, currency.value)}` : `In ${currency.value}`;
  return (
    <>
      <TextField name="amount" label="Amount" inputMode="decimal" hint={hint} />
      <CurrencyRow label="Currency" value={currency.value} onChange={currency.onChange} />
    </>
  );
};

export default AmountFields;
