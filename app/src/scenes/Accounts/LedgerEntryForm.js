import attempt from 'lodash/attempt';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import Input from '../../components/controls/Input';
import CaseTitle from '../../components/form/CaseTitle';
import ChoiceField from '../../components/form/ChoiceField';
import Field from '../../components/form/Field';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import TextField from '../../components/form/TextField';
import DeleteButton from '../../components/records/DeleteButton';
import Loaded from '../../components/records/Loaded';
import { describeEntity } from '../../rules/entities';
import { readAmount, writeAmount } from '../../rules/money/amounts';
import { useLocale } from '../../state/core/locale';
import { saveRecord, useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { useDefaultCurrency, useMoney } from '../../state/ledger';
import Corrections from '../Slips/Corrections';
import CurrencyRow from './CurrencyRow';

const entity = 'ledgerEntry';
const schema = describeEntity(entity).schema.omit({ amountMinor: true }).extend({ amount: z.string() });

const TYPES = [
  { value: 'income', label: 'Income' },
  { value: 'expense', label: 'Expense' },
];

/** The amount, with how it is being read or why it cannot be, and its currency. */
const AmountFields = () => {
  const money = useMoney();
  const { field: currency } = useController({ name: 'currency' });
  const { field, fieldState } = useController({ name: 'amount' });
  const read = attempt(readAmount, field.value, currency.value, useLocale());
  const isRead = Number.isInteger(read);
  const error = !isRead && (field.value.trim() || fieldState.invalid) ? read : undefined;
  return (
    <>
      <Field label="Amount" hint={isRead ? `Read as ${money(read, currency.value)}` : `In ${currency.value}`} error={error}>
        <Input
          ref={field.ref}
          name="Amount"
          inputMode="decimal"
          invalid={Boolean(error)}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      </Field>
      <CurrencyRow label="Currency" value={currency.value} onChange={currency.onChange} />
    </>
  );
};

/** `{ id }` edits an entry; `{ caseId }` adds one. */
const LedgerEntryForm = ({ route }) => {
  const { id, caseId } = route.params;
  const locale = useLocale();
  const shown = useShownRecord(id);
  const currency = useDefaultCurrency();
  const blank = { date: useToday(), type: 'income', currency, amount: '' };

  const save = ({ amount, ...values }) =>
    saveRecord({ entity, shown, parentId: caseId }, { ...values, amountMinor: readAmount(amount, values.currency, locale) });

  return (
    <Loaded record={id ? shown : currency && blank}>
      {(entry) => (
        <FormScreen
          title={shown ? 'Edit entry' : 'New entry'}
          schema={schema}
          initial={shown ? { ...shown, amount: writeAmount(shown.amountMinor, shown.currency, locale) } : entry}
          onSave={save}>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          <ChoiceField name="type" label="Type" options={TYPES} />
          <AmountFields />
          <MomentField name="date" label="Date" />
          <TextField name="category" label="Category" placeholder="Fee, court fee, travel…" suggest />
          <TextField name="description" label="Description" multiline />
          {shown && <Corrections record={shown} />}
          {shown && <DeleteButton record={shown} />}
        </FormScreen>
      )}
    </Loaded>
  );
};

export default LedgerEntryForm;
