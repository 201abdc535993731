import { t } from '@lingui/core/macro';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import CaseTitle from '../../components/form/CaseTitle';
import FormScreen from '../../components/form/FormScreen';
import MomentField from '../../components/form/MomentField';
import Row from '../../components/layout/Row';
import Notice from '../../components/Notice';
import DateBlock from '../../components/records/DateBlock';
import Loaded from '../../components/records/Loaded';
import Text from '../../components/Text';
import { date } from '../../rules/entities/fields';
import { readAmount, writeAmount } from '../../rules/money/amounts';
import { unpaidOf } from '../../rules/money/fees';
import { titleOf } from '../../rules/words/fieldWords';
import { useLocale } from '../../state/core/locale';
import { useGo } from '../../state/core/navigation';
import { useShownRecord } from '../../state/core/records';
import { useToday } from '../../state/core/today';
import { markPaid, removePayment } from '../../state/ledger';
import { useToast } from '../../state/ui/feedback';
import AmountField from './AmountField';
import Figure from './Figure';

const schema = z.object({ date, amount: z.string() });

const DateNotice = ({ today }) =>
  useWatch({ name: 'date' }) > today && <Notice tone="warning" message={t`That day has not come yet. The payment will count at once.`} />;

const MarkPaid = ({ route }) => {
  const { id } = route.params;
  const go = useGo();
  const toast = useToast();
  const locale = useLocale();
  const today = useToday();
  const leave = (key) => {
    go.back();
    toast(t`Payment recorded`, { label: t`Undo`, about: [id], onPress: () => removePayment(id, key) });
  };
  return (
    <Loaded record={useShownRecord(id)}>
      {(entry) => (
        <FormScreen
          title={t`Mark paid`}
          schema={schema}
          initial={{ date: today, amount: writeAmount(unpaidOf(entry), entry.currency, locale) }}
          onSave={(typed) => markPaid(id, { date: typed.date, amountMinor: readAmount(typed.amount, entry.currency, locale) })}
          onSaved={leave}>
          <CaseTitle caseId={entry.caseId} />
          <Row lead={<DateBlock date={entry.date} />} title={titleOf(entry)}>
            <Figure label={t`Unpaid`} amountMinor={unpaidOf(entry)} currency={entry.currency} variant="strong" />
          </Row>
          <AmountField currency={entry.currency} />
          <MomentField name="date" label={t`Date`} />
          <DateNotice today={today} />
          <Text variant="detail" tone="muted">{t`A part payment leaves the rest unpaid.`}</Text>
        </FormScreen>
      )}
    </Loaded>
  );
};

export default MarkPaid;
