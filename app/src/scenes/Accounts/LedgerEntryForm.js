import { t } from '@lingui/core/macro';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import CaseTitle from '../../components/form/CaseTitle';
import ChoiceField from '../../components/form/ChoiceField';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import TextField from '../../components/form/TextField';
import ToggleField from '../../components/form/ToggleField';
import DeleteButton from '../../components/records/DeleteButton';
import Loaded from '../../components/records/Loaded';
import { describeEntity } from '../../rules/entities';
import { readAmount, writeAmount } from '../../rules/money/amounts';
import { paymentsOf } from '../../rules/money/fees';
import { useLocale } from '../../state/core/locale';
import { useRecord, useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { readCurrencyAhead, saveEntry, useDefaultCurrency } from '../../state/ledger';
import Corrections from '../Slips/Corrections';
import AmountField from './AmountField';
import CurrencyRow from './CurrencyRow';
import Payments from './Payments';

const schema = describeEntity('ledgerEntry').schema.omit({ amountMinor: true, payments: true }).extend({ amount: z.string() });

const SWITCHES = { unpaid: false, offStatement: false };

const types = () => [
  { value: 'income', label: t`Income` },
  { value: 'expense', label: t`Expense` },
];

const AmountFields = () => {
  const { field: currency } = useController({ name: 'currency' });
  return (
    <>
      <AmountField currency={currency.value} />
      <CurrencyRow label={t`Currency`} value={currency.value} onChange={currency.onChange} />
    </>
  );
};

/** Once something is paid on an entry, its payments say whether it is unpaid. */
const PaymentFields = ({ id }) => {
  const entry = useRecord(id);
  const type = useWatch({ name: 'type' });
  if (entry && paymentsOf(entry).length) return <Payments entry={entry} />;
  return type === 'income' && <ToggleField name="unpaid" label={t`Unpaid`} hint={t`Billed, and not yet received`} />;
};

/** `{ id }` edits an entry; `{ caseId }` adds one. */
const LedgerEntryForm = ({ route }) => {
  const { id, caseId } = route.params;
  const locale = useLocale();
  const shown = useShownRecord(id);
  const currency = useDefaultCurrency();
  const blank = { date: useToday(), type: 'income', currency, amount: '', ...SWITCHES };

  const save = ({ amount, ...values }) => saveEntry({ shown, caseId }, { ...values, amountMinor: readAmount(amount, values.currency, locale) });

  return (
    <Loaded record={id ? shown : currency && blank}>
      {(entry) => (
        <FormScreen
          title={shown ? t`Edit entry` : t`New entry`}
          schema={schema}
          initial={shown ? { ...SWITCHES, ...shown, amount: writeAmount(shown.amountMinor, shown.currency, locale) } : entry}
          onSave={save}>
          <CaseTitle caseId={shown?.caseId ?? caseId} />
          <ChoiceField name="type" label={t`Type`} options={types()} />
          <AmountFields />
          <PaymentFields id={id} />
          <MomentField name="date" label={t`Date`} />
          <TextField name="category" label={t`Category`} placeholder={t`Fee, court fee, travel…`} suggest />
          <TextField name="description" label={t`Description`} multiline />
          <ToggleField name="offStatement" label={t`Keep off the statement`} />
          {shown && <Corrections record={shown} />}
          {shown && <DeleteButton record={shown} />}
        </FormScreen>
      )}
    </Loaded>
  );
};

LedgerEntryForm.readAhead = readCurrencyAhead;

export default LedgerEntryForm;
