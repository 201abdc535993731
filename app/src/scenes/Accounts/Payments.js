import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Field from '../../components/form/Field';
import Row from '../../components/layout/Row';
import { describeStanding, paymentsOf } from '../../rules/money/fees';
import { useFormats } from '../../state/core/locale';
import { addPayment, removePayment, useMoney } from '../../state/ledger';
import { useToast } from '../../state/ui/feedback';

/** What has been paid on an entry, if anything. */
const Payments = ({ entry }) => {
  const money = useMoney();
  const formats = useFormats();
  const toast = useToast();
  const payments = paymentsOf(entry);
  if (!payments.length) return null;

  const remove = async ({ key }) => {
    await removePayment(entry.id, key);
    toast(t`Payment removed`, { label: t`Undo`, about: [entry.id], onPress: () => addPayment(entry.id, key) });
  };
  return (
    <Field label={t`Payments`} hint={describeStanding(entry, money)}>
      {payments.map((payment) => (
        <Row
          key={payment.key}
          title={money(payment.amountMinor, entry.currency)}
          detail={formats.date(payment.date)}
          trailing={
            <Button
              compact
              kind="plain"
              label={t`Remove`}
              name={t`Remove ${{ amount: money(payment.amountMinor, entry.currency) }} paid on ${{ date: formats.date(payment.date) }}`}
              onPress={() => remove(payment)}
            />
          }
        />
      ))}
    </Field>
  );
};

export default Payments;
