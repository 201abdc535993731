import { t } from '@lingui/core/macro';
import attempt from 'lodash/attempt';
import { useController } from 'react-hook-form';
import Input from '../../components/controls/Input';
import Field from '../../components/form/Field';
import { readAmount } from '../../rules/money/amounts';
import { useLocale } from '../../state/core/locale';
import { useMoney } from '../../state/ledger';

/** The form's `amount`, as typed, with how it is being read or why it cannot be. */
const AmountField = ({ currency }) => {
  const money = useMoney();
  const { field, fieldState } = useController({ name: 'amount' });
  const read = attempt(readAmount, field.value, currency, useLocale());
  const isRead = Number.isInteger(read);
  const error = !isRead && (field.value.trim() || fieldState.invalid) ? read : fieldState.error;
  return (
    <Field label={t`Amount`} hint={isRead ? t`Read as ${{ amount: money(read, currency) }}` : t`In ${currency}`} error={error}>
      <Input
        ref={field.ref}
        name={t`Amount`}
        inputMode="decimal"
        invalid={Boolean(error)}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
};

export default AmountField;
