import { t } from '@lingui/core/macro';
import Button from '../../components/controls/Button';
import Row from '../../components/layout/Row';
import DateBlock from '../../components/records/DateBlock';
import ItemFlags from '../../components/records/ItemFlags';
import Tag from '../../components/Tag';
import { describeEntity } from '../../rules/entities';
import { isOnStatement } from '../../rules/entities/ledgerEntry';
import { describeStanding, isInvoice, restOf, unpaidOf } from '../../rules/money/fees';
import { signedAmount } from '../../rules/money/money';
import { useGo } from '../../state/core/navigation';
import { useMoney } from '../../state/ledger';
import Figure from './Figure';

const EntryRow = ({ entry }) => {
  const go = useGo();
  const money = useMoney();
  const title = describeEntity(entry.entity).title(entry);
  return (
    <Row
      lead={<DateBlock date={entry.date} />}
      title={title}
      subtitle={entry.description && entry.category}
      detail={!isOnStatement(entry) && t`Kept off the statement`}
      footer={
        unpaidOf(entry) > 0 && (
          <Button compact label={t`Mark paid`} name={t`Mark paid: ${title}`} onPress={() => go.open('MarkPaid', { id: entry.id })} />
        )
      }
      onPress={() => go.open('LedgerEntryForm', { id: entry.id })}>
      <Figure
        label={entry.type === 'expense' ? t`Expense` : t`Income`}
        amountMinor={signedAmount(entry)}
        currency={entry.currency}
        variant="strong"
      />
      {isInvoice(entry) && <Tag tone={restOf(entry) ? 'warning' : 'muted'} label={describeStanding(entry, money)} />}
      <ItemFlags item={entry} />
    </Row>
  );
};

export default EntryRow;
